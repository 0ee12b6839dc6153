import * as SecureStore from 'expo-secure-store';

import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createTokenStorage } from './tokenStorage';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key: string) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) =>
    mockKeychain.set(key, value),
  ),
  deleteItemAsync: jest.fn(async (key: string) => mockKeychain.delete(key)),
}));

beforeEach(() => mockKeychain.clear());

test('returns the token after a restart', async () => {
  const storage = createFakeStorage();
  await createTokenStorage(storage).setToken('token-1');

  expect(await createTokenStorage(storage).getToken()).toBe('token-1');
});

test('discards a token that survived a reinstallation', async () => {
  await createTokenStorage(createFakeStorage()).setToken('token-1');

  const actual = await createTokenStorage(createFakeStorage()).getToken();

  expect(actual).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('returns null after the token is removed', async () => {
  const tokenStorage = createTokenStorage(createFakeStorage());
  await tokenStorage.setToken('token-1');

  await tokenStorage.removeToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('writes a token that is readable while the phone is locked', async () => {
  await createTokenStorage(createFakeStorage()).setToken('token-1');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('mealjot.token', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('rejects on a keychain error and keeps the token', async () => {
  const tokenStorage = createTokenStorage(createFakeStorage());
  await tokenStorage.setToken('token-1');
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('locked'));

  await expect(tokenStorage.getToken()).rejects.toThrow('locked');
  expect(await tokenStorage.getToken()).toBe('token-1');
});
