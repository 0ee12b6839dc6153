// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { DevApp } from './DevApp';
import { loadStandInSettings } from './standInSettingsStore';

// Each set of services loads on its own platform only: native modules throw in a browser.
async function createServices() {
  if (Platform.OS === 'web') {
    return (await import('./preview/createPreviewServices')).createPreviewServices();
  }
  return (await import('./createPhoneServices')).createPhoneServices();
}

const LazyDevApp = lazy(async () => {
  await loadStandInSettings();
  const services = await createServices();
  return { default: () => <DevApp services={services} /> };
});

registerRootComponent(() => (
  <Suspense>
    <LazyDevApp />
  </Suspense>
));
