import { signInAsync } from 'expo-apple-authentication';

import { appleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm: string, data: string) => `${algorithm}(${data})`,
}));

test('gives Apple the hashed nonce and returns the raw one', async () => {
  const credential = { identityToken: 'token', authorizationCode: 'code' };
  jest.mocked(signInAsync).mockResolvedValue(credential as never);

  const actual = await appleSignIn.requestCredential();

  expect(signInAsync).toHaveBeenCalledWith({
    requestedScopes: [1],
    nonce: 'SHA-256(raw-nonce)',
  });
  expect(actual).toEqual({ ...credential, nonce: 'raw-nonce' });
});

test('returns null when the user cancels', async () => {
  const error = Object.assign(new Error('cancelled'), { code: 'ERR_REQUEST_CANCELED' });
  jest.mocked(signInAsync).mockRejectedValue(error);

  expect(await appleSignIn.requestCredential()).toBeNull();
});

test('rejects a credential without an identity token', async () => {
  jest.mocked(signInAsync).mockResolvedValue({ identityToken: null } as never);

  await expect(appleSignIn.requestCredential()).rejects.toThrow('identityToken');
});
