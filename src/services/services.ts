import type { AxiosInstance } from 'axios';

import type { AppleSignIn } from './appleSignIn';
import type { AudioService } from './audio';
import type { Billing } from './billing';
import type { AppConfig } from './config';
import type { DateTimePickerComponent } from './dateTimePicker';
import type {
  AppLifecycle,
  DeviceLocale,
  Documents,
  Haptics,
  Network,
  ScreenReader,
  SystemSettings,
  Widget,
} from './device';
import type { PhotoFiles, PhotoPicker } from './photos';
import type { Reminders } from './reminders';
import type { KeyValueStorage, TokenStorage } from './storage';

/** Everything that the app needs from the device. Each entry point supplies one set. */
export interface Services {
  config: AppConfig;
  locale: DeviceLocale;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: Network;
  lifecycle: AppLifecycle;
  /** A factory, because billing calls the server with the session's HTTP client. */
  createBilling: (client: AxiosInstance) => Billing;
  reminders: Reminders;
  widget: Widget;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  audio: AudioService;
  documents: Documents;
  appleSignIn: AppleSignIn;
  DateTimePicker: DateTimePickerComponent;
  systemSettings: SystemSettings;
  haptics: Haptics;
  screenReader: ScreenReader;
}
