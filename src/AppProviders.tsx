import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './services/services';
import { ServicesProvider } from './services/ServicesContext';
import { StoreProvider } from './store/StoreProvider';

type AppProvidersProps = ComponentProps<typeof StoreProvider> & { services: Services };

export function AppProviders({ services, stores, children }: AppProvidersProps) {
  return (
    <ServicesProvider services={services}>
      <StoreProvider stores={stores}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>{children}</KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesProvider>
  );
}
