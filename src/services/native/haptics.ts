import * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from '../device';

// A device without a vibrator rejects; feedback must never fail the action it accompanies.
const ignoreError = () => {};

export const haptics: Haptics = {
  notifySelection() {
    ExpoHaptics.selectionAsync().catch(ignoreError);
  },
  notifySuccess() {
    ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success).catch(
      ignoreError,
    );
  },
};
