import type { Unsubscribe } from './device';

/** The daily local notification. */
export interface Reminders {
  /** Shows the system prompt if necessary, and resolves to true when granted. */
  requestPermission(): Promise<boolean>;
  /** Reads the permission without a prompt. */
  hasPermission(): Promise<boolean>;
  /** Replaces the schedule, so at most one exists. `time` is a local `HH:mm`. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Calls `listener` once per tap on the reminder, including the tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}
