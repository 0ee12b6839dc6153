import stringifySorted from 'fast-json-stable-stringify';

import { hasErrorCode } from '../api/ApiError';
import { fetchChanges } from '../api/sync';
import {
  compareVersions,
  markPending,
  type Entry,
  type JournalRecord,
} from '../store/journal/journalRecord';
import { findRecord, listEntries, type Partitions } from '../store/journal/partitions';
import { measureRoundTrip, synchronizeClock } from './clockSkew';
import type { SyncContext } from './syncContext';
import { decodeChanges } from './wireFormat';

/** Returns the record to store, or undefined to leave `local` as it is. */
function resolveConflict(local: JournalRecord | undefined, remote: JournalRecord) {
  if (!local) return remote;
  const order = compareVersions(local, remote);
  if (order < 0) return remote;
  // An unsynced edit with an equal time goes to the server, which breaks the tie.
  if (local.syncState !== 'synced') return undefined;
  // A synced version that is later than the server's is one that the server has lost.
  if (order > 0) return markPending(local);
  // A pull returns this device's own pushes, which need no second write and no render.
  return stringifySorted(local) === stringifySorted(remote) ? undefined : remote;
}

function mergeRemoteEntries(partitions: Partitions, remoteEntries: Entry[]): Entry[] {
  return remoteEntries.flatMap(({ type, record: remote }) => {
    const record = resolveConflict(findRecord(partitions, type, remote.id), remote);
    return record ? [{ type, record }] : [];
  });
}

async function pullPages({ api, journal, signal, onDownloadProgress }: SyncContext) {
  let receivedCount = 0;
  for (let hasMore = true; hasMore;) {
    const { cursor } = journal.store.getState().progress;
    const { response: page, roundTrip } = await measureRoundTrip(journal, () =>
      fetchChanges(api, cursor, signal),
    );
    // A Wi-Fi sign-in page answers 200 too.
    if (typeof page.cursor !== 'string') throw new Error('pull response has no cursor');

    await synchronizeClock(journal, page.serverTime, roundTrip);
    const remoteEntries = decodeChanges(page);
    await journal.update(({ partitions }) => ({
      entries: mergeRemoteEntries(partitions, remoteEntries),
      progress: page.cursor === cursor ? undefined : { cursor: page.cursor },
    }));

    receivedCount += remoteEntries.length;
    onDownloadProgress?.({ receivedCount, remainingCount: page.remainingCount });
    hasMore = page.hasMore;
  }
}

/** Stores everything that changed on the server since the stored cursor. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { journal } = context;
  try {
    await pullPages(context);
  } catch (error) {
    if (!hasErrorCode(error, 'resync_required', 'invalid_cursor')) throw error;
    // The server was restored from a backup, so any record may be missing there.
    await journal.update(({ partitions }) => ({
      entries: listEntries(partitions).map(({ type, record }) => ({
        type,
        record: markPending(record),
      })),
      progress: { cursor: undefined, isFullPullRequired: false },
    }));
    await pullPages(context);
  }

  // The old cursor is presented first, because only it can reveal a restore.
  if (journal.store.getState().progress.isFullPullRequired) {
    await journal.update(() => ({
      progress: { cursor: undefined, isFullPullRequired: false },
    }));
    await pullPages(context);
  }
}
