import type { Reminders } from '../../src/services/reminders';
import type { GetStandInSettings } from '../standInSettings';

export interface FakeReminders extends Reminders {
  /** The calls so far: `requestPermission`, `schedule HH:mm` or `cancel`. */
  calls: string[];
  getScheduledTime(): string | null;
  simulateTap(): void;
}

export function createFakeReminders(getSettings: GetStandInSettings): FakeReminders {
  const calls: string[] = [];
  const tapListeners = new Set<() => void>();
  let scheduledTime: string | null = null;
  const hasPermission = async () => getSettings().notificationPermission === 'granted';

  return {
    calls,
    hasPermission,
    getScheduledTime: () => scheduledTime,
    simulateTap: () => tapListeners.forEach((listener) => listener()),
    requestPermission() {
      calls.push('requestPermission');
      return hasPermission();
    },
    async schedule(time) {
      calls.push(`schedule ${time}`);
      scheduledTime = time;
    },
    async cancel() {
      calls.push('cancel');
      scheduledTime = null;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
