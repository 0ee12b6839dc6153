import type { PhotoFiles } from '../services/photos';
import type { ApiClient } from './apiClient';

/** Idempotent. Does nothing when the photo's file is not on this device. */
export async function uploadPhoto(
  api: ApiClient,
  photoFiles: PhotoFiles,
  photoPath: string,
  signal?: AbortSignal,
): Promise<void> {
  const bytes = await photoFiles.read(photoPath);
  if (!bytes) return;
  await api.post('/photos', bytes, {
    params: { photoPath },
    headers: { 'Content-Type': 'image/jpeg' },
    signal,
  });
}
