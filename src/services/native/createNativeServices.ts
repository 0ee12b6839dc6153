import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppConfig } from '../config';
import { createServerBilling } from '../serverBilling';
import type { Services } from '../services';
import { appleSignIn } from './appleSignIn';
import { createAudioService } from './audio';
import { requestCameraPermission } from './cameraPermission';
import { DateTimePicker } from './DateTimePicker';
import { documents } from './documents';
import { haptics } from './haptics';
import { createAppLifecycle } from './lifecycle';
import { readDeviceLocale } from './locale';
import { createNetwork } from './network';
import { photoFiles } from './photoFiles';
import { createPhotoPicker } from './photoPicker';
import { recordingFiles, removeAllRecordings } from './recordingFiles';
import { createReminders } from './reminders';
import { screenReader } from './screenReader';
import { systemSettings } from './systemSettings';
import { createTokenStorage } from './tokenStorage';
import { widget } from './widget';

export function createNativeServices(config: AppConfig): Services {
  // A recording outlives its screen only if the process was killed. A failure here must not
  // stop the launch, and the next one tries again.
  removeAllRecordings().catch(() => {});

  return {
    config,
    locale: readDeviceLocale(),
    storage: AsyncStorage,
    tokenStorage: createTokenStorage(AsyncStorage),
    network: createNetwork(config.apiUrl),
    lifecycle: createAppLifecycle(),
    createBilling: createServerBilling,
    reminders: createReminders(),
    widget,
    photoPicker: createPhotoPicker(requestCameraPermission),
    photoFiles,
    audio: createAudioService(recordingFiles),
    documents,
    appleSignIn,
    DateTimePicker,
    systemSettings,
    haptics,
    screenReader,
  };
}
