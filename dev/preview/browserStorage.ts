import { clear, createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { Widget } from '../../src/services/device';
import type { RecordingFiles } from '../../src/services/native/audio';
import type { PhotoFiles } from '../../src/services/photos';
import type { KeyValueStorage, TokenStorage } from '../../src/services/storage';

const TOKEN_KEY = 'mealjot.dev.token';
const WIDGET_KEY = 'mealjot.dev.widget';

/** IndexedDB, because a journal of several years exceeds the localStorage quota. */
export const browserStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys]);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiRemove: (requestedKeys) => delMany([...requestedKeys]),
};

export const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const browserWidget: Widget = {
  writeSnapshot: (json) => localStorage.setItem(WIDGET_KEY, json),
  clearSnapshot: () => localStorage.removeItem(WIDGET_KEY),
};

const readUri = async (uri: string) => (await fetch(uri)).arrayBuffer();

const photoStore = createStore('mealjot-photos', 'photos');
const readPhoto = async (photoPath: string) =>
  (await get<ArrayBuffer>(photoPath, photoStore)) ?? null;

export const browserPhotoFiles: PhotoFiles = {
  save: async (photoPath, sourceUri) =>
    set(photoPath, await readUri(sourceUri), photoStore),
  async getUri(photoPath) {
    const bytes = await readPhoto(photoPath);
    return bytes && URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
  },
  read: readPhoto,
  remove: (photoPath) => del(photoPath, photoStore),
  list: () => keys<string>(photoStore),
  clear: () => clear(photoStore),
};

/** expo-audio records a browser's WebM into an object URL. */
export const browserRecordingFiles: RecordingFiles = {
  contentType: 'audio/webm',
  read: readUri,
  remove: async (uri) => URL.revokeObjectURL(uri),
};
