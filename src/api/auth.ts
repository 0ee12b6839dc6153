import type { ApiClient } from './apiClient';
import type { ApiSchemas, AuthResponse } from './apiTypes';

export async function signUp(api: ApiClient, body: ApiSchemas['SignUpRequest']) {
  return (await api.post<AuthResponse>('/auth/signup', body)).data;
}

export async function signIn(api: ApiClient, body: ApiSchemas['LogInRequest']) {
  return (await api.post<AuthResponse>('/auth/login', body)).data;
}

export async function signInWithApple(
  api: ApiClient,
  body: ApiSchemas['AppleSignInRequest'],
) {
  return (await api.post<AuthResponse>('/auth/apple', body)).data;
}

export async function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/password-reset', { email });
}

export async function confirmPasswordReset(
  api: ApiClient,
  body: ApiSchemas['PasswordResetConfirmation'],
) {
  return (await api.post<AuthResponse>('/auth/password-reset/confirm', body)).data;
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete('/account');
}
