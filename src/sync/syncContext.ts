import type { ApiClient } from '../api/apiClient';
import type { PhotoFiles } from '../services/photos';
import type { Journal } from '../store/journal/Journal';

export interface DownloadProgress {
  receivedCount: number;
  remainingCount: number;
}

/** What one sync run works with. */
export interface SyncContext {
  api: ApiClient;
  journal: Journal;
  photoFiles: PhotoFiles;
  /** Aborted when the session ends, so that no request goes out under the next one. */
  signal: AbortSignal;
  onDownloadProgress?: (progress: DownloadProgress) => void;
}
