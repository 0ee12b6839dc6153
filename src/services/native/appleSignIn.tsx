import * as AppleAuthentication from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';

import type { AppleButtonProps, AppleCredential, AppleSignIn } from '../appleSignIn';

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED'
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  const nonce = Crypto.randomUUID();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      // The token carries only the hash, so it cannot be used without the raw nonce.
      nonce: await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential has no identityToken or authorizationCode');
    }
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

function AppleButton({ colorScheme, height, cornerRadius, onPress }: AppleButtonProps) {
  const { BLACK, WHITE } = AppleAuthentication.AppleAuthenticationButtonStyle;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={cornerRadius}
      style={{ width: '100%', height }}
      onPress={onPress}
    />
  );
}

export const appleSignIn: AppleSignIn = {
  isAvailable: () => AppleAuthentication.isAvailableAsync(),
  requestCredential,
  Button: AppleButton,
};
