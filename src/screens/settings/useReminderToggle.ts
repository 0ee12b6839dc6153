import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '../../components/ui/toast';
import { useJournalActions, usePreferences } from '../../store/journalHooks';
import { useNotificationPermission } from './useNotificationPermission';

/** The reminder is on when `reminderEnabled` is set and this device has permission. */
export function useReminderToggle() {
  const { reminderEnabled } = usePreferences();
  const { savePreferences } = useJournalActions();
  const { isGranted, requestPermission } = useNotificationPermission();

  const {
    mutate,
    variables: requestedValue,
    isSuccess,
  } = useMutation({
    async mutationFn(isOn: boolean) {
      if (isOn && !(await requestPermission())) return;
      await savePreferences({ reminderEnabled: isOn });
    },
    onError: showErrorToast,
  });

  return {
    isOn: reminderEnabled && isGranted !== false,
    isDenied: isGranted === false && (reminderEnabled || (isSuccess && requestedValue)),
    setIsOn: (isOn: boolean) => mutate(isOn),
  };
}
