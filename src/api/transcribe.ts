import type { ApiClient } from './apiClient';
import type { ApiSchemas } from './apiTypes';

export async function transcribeRecording(
  api: ApiClient,
  bytes: ArrayBuffer,
  contentType: string,
  signal: AbortSignal,
): Promise<string> {
  const response = await api.post<ApiSchemas['Transcript']>('/transcribe', bytes, {
    headers: { 'Content-Type': contentType },
    signal,
  });
  return response.data.text;
}
