import type { AxiosInstance } from 'axios';

import type { AppleSignIn } from '../../src/services/appleSignIn';
import type { AppConfig } from '../../src/services/config';
import type { DeviceLocale } from '../../src/services/device';
import type { Services } from '../../src/services/services';
import { standInSettingsSchema, type StandInSettings } from '../standInSettings';
import { createFakeAudio } from './fakeAudio';
import { createFakeBilling } from './fakeBilling';
import { FakeAppleButton, FakeDateTimePicker } from './fakeComponents';
import {
  createFakeDocuments,
  createFakeLifecycle,
  createFakeNetwork,
  createFakeSystemSettings,
  createFakeWidget,
} from './fakeDevice';
import { createFakePhotoFiles, createFakePhotoPicker } from './fakePhotos';
import { createFakeReminders } from './fakeReminders';
import { createFakeStorage, createFakeTokenStorage } from './fakeStorage';

export const FAKE_CONFIG: AppConfig = {
  apiUrl: 'http://127.0.0.1:8080',
  termsUrl: 'https://mealjot.test/terms',
  privacyUrl: 'https://mealjot.test/privacy',
  manageSubscriptionUrl: 'https://mealjot.test/subscription',
  aiProviderName: 'Example AI',
  appVersion: '1.0.0',
};

/** In-memory services for tests. `settings` stays mutable, for a change during a test. */
export function createFakeServices(initialSettings: Partial<StandInSettings> = {}) {
  const settings = standInSettingsSchema.parse(initialSettings);
  const getSettings = () => settings;
  const locale: DeviceLocale = {
    languageTag: 'en-US',
    firstWeekday: 1,
    uses24HourClock: false,
    defaultUnits: 'metric',
  };
  const appleSignIn: AppleSignIn = {
    isAvailable: async () => settings.appleButton === 'shown',
    requestCredential: async () => ({
      identityToken: 'fake-identity-token',
      authorizationCode: 'fake-authorization-code',
      nonce: 'fake-nonce',
    }),
    Button: FakeAppleButton,
  };

  const services = {
    config: { ...FAKE_CONFIG },
    locale,
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
    network: createFakeNetwork(),
    lifecycle: createFakeLifecycle(),
    createBilling: (client: AxiosInstance) => createFakeBilling(client, getSettings),
    reminders: createFakeReminders(getSettings),
    widget: createFakeWidget(),
    photoPicker: createFakePhotoPicker(getSettings),
    photoFiles: createFakePhotoFiles(),
    audio: createFakeAudio(getSettings),
    documents: createFakeDocuments(),
    appleSignIn,
    DateTimePicker: FakeDateTimePicker,
    systemSettings: createFakeSystemSettings(),
    haptics: { notifySelection() {}, notifySuccess() {} },
  } satisfies Services;

  return { ...services, settings };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
