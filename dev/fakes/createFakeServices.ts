import type { AxiosInstance } from 'axios';

import type { DeviceLocale } from '../../src/services/device';
import type { Services } from '../../src/services/services';
import { standInSettingsSchema, type StandInSettings } from '../standInSettings';
import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { createFakeAudio } from './fakeAudio';
import { createFakeBilling } from './fakeBilling';
import { FakeAppleButton, FakeDateTimePicker } from './fakeComponents';
import { FAKE_CONFIG } from './fakeConfig';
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
    appleSignIn: createFakeAppleSignIn(getSettings, FakeAppleButton),
    DateTimePicker: FakeDateTimePicker,
    systemSettings: createFakeSystemSettings(),
    haptics: { notifySelection() {}, notifySuccess() {} },
    screenReader: { moveFocus() {} },
  } satisfies Services;

  return { ...services, settings };
}
