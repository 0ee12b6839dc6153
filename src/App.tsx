import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';

import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';
import type { Services } from './services/services';
import { createStores } from './store/createStores';
import { fontAssets } from './theme/typography';

// The splash screen stays until the stored appearance is known, so the theme never flashes.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [stores] = useState(() => createStores(services));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <AppProviders services={services} stores={stores}>
      {(areFontsLoaded || fontError) && <AppContent onReady={SplashScreen.hide} />}
    </AppProviders>
  );
}
