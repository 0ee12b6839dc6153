import { setWidgetData } from '@bittingz/expo-widgets';
import { applicationId } from 'expo-application';
import { Platform } from 'react-native';

import type { Widget } from '../device';

function writeSnapshot(json: string): void {
  if (Platform.OS === 'android') {
    setWidgetData(json, applicationId);
  } else {
    setWidgetData(json);
  }
}

export const widget: Widget = {
  writeSnapshot,
  // The library has no removal call; the widgets treat an empty string as no snapshot.
  clearSnapshot: () => writeSnapshot(''),
};
