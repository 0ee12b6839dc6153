import * as Notifications from 'expo-notifications';

import { strings } from '../../i18n';
import type { Reminders } from '../reminders';

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

// On iOS this resolves without an effect.
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: strings.device.reminderChannel,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createReminders(): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 and later show no prompt until a channel exists.
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async schedule(time) {
      await createChannel();
      // A request replaces the one with the same identifier.
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: {
          title: strings.device.reminderTitle,
          body: strings.device.reminderBody,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour: Number(time.slice(0, 2)),
          minute: Number(time.slice(3)),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
    subscribeToTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse | null) => {
        if (response?.notification.request.identifier !== REMINDER_ID) return;
        // Otherwise the next subscriber would receive the same tap.
        Notifications.clearLastNotificationResponse();
        listener();
      };
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
