import type { ComponentType } from 'react';

/** The fields of `POST /auth/apple`. `nonce` is the raw value whose hash Apple signed. */
export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
}

export interface AppleButtonProps {
  colorScheme: 'light' | 'dark';
  height: number;
  cornerRadius: number;
  onPress: () => void;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
  /** The system's full-width "Continue with Apple" button, which Apple's guidelines require. */
  Button: ComponentType<AppleButtonProps>;
}
