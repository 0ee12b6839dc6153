import { createAudioService } from '../../src/services/native/audio';
import { readBuildConfig } from '../../src/services/native/buildConfig';
import { createAppLifecycle } from '../../src/services/native/lifecycle';
import { createPhotoPicker } from '../../src/services/native/photoPicker';
import type { Services } from '../../src/services/services';
import { createFakeAppleSignIn } from '../fakes/fakeAppleSignIn';
import { createFakeBilling } from '../fakes/fakeBilling';
import { FAKE_CONFIG } from '../fakes/fakeConfig';
import { createFakeReminders } from '../fakes/fakeReminders';
import { getStandInSettings } from '../standInSettingsStore';
import {
  browserDocuments,
  browserSystemSettings,
  createBrowserNetwork,
  readBrowserLocale,
} from './browserDevice';
import {
  browserPhotoFiles,
  browserRecordingFiles,
  browserStorage,
  browserTokenStorage,
  browserWidget,
} from './browserStorage';
import { installPageStyles } from './pageStyles';
import { PreviewAppleButton } from './PreviewAppleButton';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';

/** The browser preview: the real adapters where Expo supports the web, else stand-ins. */
export function createPreviewServices(): Services {
  installPageStyles();
  const audio = createAudioService(browserRecordingFiles);

  return {
    config: readBuildConfig({ ...FAKE_CONFIG, apiUrl: window.location.origin }),
    locale: readBrowserLocale(),
    storage: browserStorage,
    tokenStorage: browserTokenStorage,
    network: createBrowserNetwork(),
    lifecycle: createAppLifecycle(),
    createBilling: (client) => createFakeBilling(client, getStandInSettings),
    reminders: createFakeReminders(getStandInSettings),
    widget: browserWidget,
    photoPicker: createPhotoPicker(
      async () => getStandInSettings().cameraPermission === 'granted',
    ),
    photoFiles: browserPhotoFiles,
    audio: {
      ...audio,
      requestMicrophonePermission: async () =>
        getStandInSettings().microphonePermission === 'granted' &&
        audio.requestMicrophonePermission(),
    },
    documents: browserDocuments,
    appleSignIn: createFakeAppleSignIn(getStandInSettings, PreviewAppleButton),
    DateTimePicker: PreviewDateTimePicker,
    systemSettings: browserSystemSettings,
    haptics: { notifySelection() {}, notifySuccess() {} },
    screenReader: { moveFocus() {} },
  };
}
