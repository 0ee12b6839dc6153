import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../device';

export const screenReader: ScreenReader = {
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
