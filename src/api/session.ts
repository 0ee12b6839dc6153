import type { ApiClient } from './apiClient';
import type { Account, AuthResponse } from './apiTypes';

export async function fetchAccount(api: ApiClient): Promise<Account> {
  return (await api.get<Account>('/account')).data;
}

export async function renewToken(api: ApiClient): Promise<AuthResponse> {
  return (await api.post<AuthResponse>('/auth/refresh')).data;
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.post('/auth/logout');
}
