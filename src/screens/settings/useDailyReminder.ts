import { useEffect } from 'react';
import { z } from 'zod';

import { showErrorToast } from '../../components/ui/toast';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { defineAccountValue } from '../../store/accountValue';
import { usePreferences } from '../../store/journalHooks';
import { useStores } from '../../store/StoreProvider';
import { createTaskQueue } from '../../store/taskQueue';
import { useNotificationPermission } from './useNotificationPermission';

const HAS_REQUESTED_PERMISSION = defineAccountValue(
  'hasRequestedNotificationPermission',
  z.boolean(),
);

// Keeps a slow `schedule` from completing after the `cancel` that follows it.
const queueScheduleChange = createTaskQueue();

/**
 * Keeps the device's one reminder in line with the preferences, and opens Add meal when it
 * is tapped. Mount it in the root navigator: without an account the default preferences
 * apply, which cancels the reminder at sign-out.
 */
export function useDailyReminder(): void {
  const { reminders } = useServices();
  const { session } = useStores();
  const navigation = useAppNavigation();
  const { reminderEnabled, reminderTime, disclaimerAcceptedAt } = usePreferences();
  const { isGranted, requestPermission } = useNotificationPermission();
  const canAddMeal = disclaimerAcceptedAt !== undefined;

  useEffect(() => {
    if (reminderEnabled && !isGranted) return;
    queueScheduleChange(() =>
      reminderEnabled ? reminders.schedule(reminderTime) : reminders.cancel(),
    ).catch(showErrorToast);
  }, [reminders, reminderEnabled, reminderTime, isGranted]);

  // A reminder that was turned on elsewhere needs this device's permission too.
  useEffect(() => {
    async function requestPermissionOnce() {
      const storage = session.store.getState().accountData?.storage;
      if (!storage || (await storage.read(HAS_REQUESTED_PERMISSION))) return;
      await storage.write(HAS_REQUESTED_PERMISSION, true);
      await requestPermission();
    }
    if (reminderEnabled && isGranted === false)
      requestPermissionOnce().catch(showErrorToast);
  }, [session, reminderEnabled, isGranted, requestPermission]);

  useEffect(() => {
    if (!canAddMeal) return;
    return reminders.subscribeToTaps(() =>
      navigation.navigate('AddMeal', undefined, { pop: true }),
    );
  }, [reminders, navigation, canAddMeal]);
}
