import type { HostInstance } from 'react-native';

export type Unsubscribe = () => void;

export interface DeviceLocale {
  /** A BCP 47 tag such as `en-US`. */
  languageTag: string;
  /** 0 is Sunday, as in `Date.getDay` and date-fns' `weekStartsOn`. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  uses24HourClock: boolean;
  defaultUnits: 'metric' | 'imperial';
}

export interface Network {
  /** The last known state. An unknown state counts as online. */
  isOnline(): boolean;
  /** Calls `listener` on each change, not on subscription. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` on each change, not on subscription. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Widget {
  writeSnapshot(json: string): void;
  clearSnapshot(): void;
}

export interface Documents {
  /** Opens the share sheet for a UTF-8 file. `fileName` includes the extension. */
  shareCsv(fileName: string, content: string): Promise<void>;
  /** Prints `html` to a PDF file and opens the share sheet for it. */
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Deletes the last exported file, which otherwise stays until the next export. */
  clear(): Promise<void>;
}

export interface SystemSettings {
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Applies the appearance to native views such as pickers and the keyboard. */
  setColorScheme(appearance: 'system' | 'light' | 'dark'): void;
}

export interface Haptics {
  notifySelection(): void;
  notifySuccess(): void;
}

export interface ScreenReader {
  /** Moves the VoiceOver or TalkBack cursor to `view`. Does nothing when both are off. */
  moveFocus(view: HostInstance): void;
}
