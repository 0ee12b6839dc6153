import { Appearance, Linking } from 'react-native';

import type { SystemSettings } from '../device';

export const systemSettings: SystemSettings = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  setColorScheme(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};
