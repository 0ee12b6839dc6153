import type { PhotoFiles, PhotoPicker } from '../../src/services/photos';
import type { GetStandInSettings } from '../standInSettings';

export function createFakePhotoPicker(getSettings: GetStandInSettings): PhotoPicker {
  return {
    requestCameraPermission: async () => getSettings().cameraPermission === 'granted',
    pickPhoto: async (source) => `file:///cache/${source}.jpg`,
    getPendingPhoto: async () => null,
  };
}

export interface FakePhotoFiles extends PhotoFiles {
  /** The bytes by `photoPath`. `save` stores an empty JPEG; a test may set other bytes. */
  files: Map<string, ArrayBuffer>;
}

export function createFakePhotoFiles(): FakePhotoFiles {
  const files = new Map<string, ArrayBuffer>();
  return {
    files,
    save: async (photoPath) => {
      files.set(photoPath, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9).buffer);
    },
    getUri: async (photoPath) =>
      files.has(photoPath) ? `file:///photos/${photoPath}` : null,
    read: async (photoPath) => files.get(photoPath) ?? null,
    remove: async (photoPath) => void files.delete(photoPath),
    list: async () => [...files.keys()],
    clear: async () => files.clear(),
  };
}
