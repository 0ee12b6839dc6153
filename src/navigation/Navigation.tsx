import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';

import { OverlayHost } from '../components/ui/OverlayHost';
import { SyncGate } from '../screens/sync/SyncGate';
import { useTheme } from '../theme/theme';
import { RootNavigator } from './RootNavigator';

export function Navigation({ initialState }: { initialState?: InitialState }) {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <SyncGate>
          <RootNavigator />
        </SyncGate>
      </OverlayHost>
    </NavigationContainer>
  );
}
