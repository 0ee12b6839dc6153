import { hasErrorCode } from '../api/ApiError';
import type { ApiSchemas } from '../api/apiTypes';
import { uploadPhoto } from '../api/photoUpload';
import type { Entry } from '../store/journal/journalRecord';
import { selectUnsyncedEntries } from '../store/journal/selectors';
import { getJournalPrefix } from '../store/storageKeys';
import type { SyncContext } from './syncContext';

interface UploadOutcome {
  /** The entries that have no photo left to upload. */
  readyEntries: Entry[];
  /** One result for each meal whose photo the server will never accept. */
  rejections: ApiSchemas['PushResult'][];
  uploadedPaths: string[];
  /** A temporary failure. It holds back only the meals with a photo to upload. */
  error?: unknown;
}

/**
 * Uploads each photo whose file is on the device, even if an estimate uploaded it
 * before: the server removes a photo that no meal has referred to in time.
 */
export async function uploadPhotos(
  { api, photoFiles, signal }: SyncContext,
  entries: Entry[],
): Promise<UploadOutcome> {
  const outcome: UploadOutcome = { readyEntries: [], rejections: [], uploadedPaths: [] };
  const hasPhotos = entries.some(({ record }) => record.photoPath);
  const remainingPaths = new Set(hasPhotos ? await photoFiles.list() : []);

  for (const entry of entries) {
    const { id, photoPath } = entry.record;
    try {
      if (photoPath && remainingPaths.has(photoPath)) {
        if (outcome.error) continue;
        await uploadPhoto(api, photoFiles, photoPath, signal);
        remainingPaths.delete(photoPath);
        outcome.uploadedPaths.push(photoPath);
      }
      outcome.readyEntries.push(entry);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_photo', 'payload_too_large', 'invalid_request')) {
        outcome.rejections.push({
          type: entry.type,
          id,
          status: 'rejected',
          error: { code: 'invalid_photo', message: error.message, fields: ['photoPath'] },
        });
      } else {
        outcome.error = error;
      }
    }
  }
  return outcome;
}

/** Removes the files among `photoPaths` that no draft or unsynced meal refers to. */
export async function removeUnusedPhotos(
  { journal, photoFiles }: Pick<SyncContext, 'journal' | 'photoFiles'>,
  photoPaths: readonly string[],
): Promise<void> {
  if (photoPaths.length === 0) return;

  // A draft, or the journal of an account whose session expired, may refer to a photo.
  // A path is a UUID, so finding it in their stored text needs no knowledge of formats.
  const { storage, accountId } = journal.options;
  const otherKeys = (await storage.getAllKeys()).filter(
    (key) => !key.startsWith(getJournalPrefix(accountId)),
  );
  const otherValues = await storage.multiGet(otherKeys);
  const unsyncedEntries = selectUnsyncedEntries(await journal.readState());

  for (const photoPath of photoPaths) {
    const isInUse =
      unsyncedEntries.some(({ record }) => record.photoPath === photoPath) ||
      otherValues.some(([, text]) => text?.includes(photoPath));
    if (!isInUse) await photoFiles.remove(photoPath);
  }
}
