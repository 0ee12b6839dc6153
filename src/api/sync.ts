import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './apiTypes';

export async function fetchChanges(
  api: ApiClient,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<ApiSchemas['PullResponse']> {
  const response = await api.get<ApiSchemas['PullResponse']>('/sync', {
    params: { since: cursor },
    signal,
  });
  return response.data;
}

export async function sendChanges(
  api: ApiClient,
  request: ApiSchemas['PushRequest'],
  signal: AbortSignal,
): Promise<ApiSchemas['PushResult'][]> {
  const response = await api.post<ApiSchemas['PushResponse']>('/sync', request, {
    signal,
  });
  return response.data.results;
}
