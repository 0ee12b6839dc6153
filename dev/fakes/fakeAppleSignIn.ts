import type { AppleSignIn } from '../../src/services/appleSignIn';
import type { GetStandInSettings } from '../standInSettings';

/** The credential is not signed by Apple, so a real server refuses it. */
export function createFakeAppleSignIn(
  getSettings: GetStandInSettings,
  Button: AppleSignIn['Button'],
): AppleSignIn {
  return {
    isAvailable: async () => getSettings().appleButton === 'shown',
    requestCredential: async () => ({
      identityToken: 'fake-identity-token',
      authorizationCode: 'fake-authorization-code',
      nonce: 'fake-nonce',
    }),
    Button,
  };
}
