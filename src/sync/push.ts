import type { ApiSchemas } from '../api/apiTypes';
import { sendChanges } from '../api/sync';
import {
  isPending,
  type Entry,
  type JournalRecord,
} from '../store/journal/journalRecord';
import { findRecord } from '../store/journal/partitions';
import { selectUnsyncedEntries } from '../store/journal/selectors';
import { measureRoundTrip, synchronizeClock } from './clockSkew';
import { removeUnusedPhotos, uploadPhotos } from './photoSync';
import type { SyncContext } from './syncContext';
import { decodeRecord, encodeChanges, splitIntoBatches } from './wireFormat';

type PushResult = ApiSchemas['PushResult'];

/** Returns the record to store, or undefined when `sent` stays pending. */
function applyResult(
  sent: JournalRecord,
  result?: PushResult,
): JournalRecord | undefined {
  if (result?.status === 'accepted') {
    return { ...sent, syncState: 'synced', priorUpdatedAts: undefined };
  }
  if (result?.winner) return decodeRecord(result.winner);
  if (result?.error && result.error.code !== 'clock_skew') {
    return { ...sent, syncState: 'rejected', rejection: result.error };
  }
  return undefined;
}

function storeResults(
  { journal }: SyncContext,
  sentEntries: Entry[],
  results: PushResult[],
) {
  const resultsByKey = new Map(
    results.map((result) => [result.type + result.id, result]),
  );
  return journal.update(({ partitions }) => ({
    entries: sentEntries.flatMap(({ type, record: sent }) => {
      // An edit made since the record was read stays pending for the next run.
      if (findRecord(partitions, type, sent.id) !== sent) return [];
      const record = applyResult(sent, resultsByKey.get(type + sent.id));
      return record ? [{ type, record }] : [];
    }),
  }));
}

/** Resolves to true when the server rejected a timestamp, which is then corrected. */
async function pushEntries(context: SyncContext, entries: Entry[]): Promise<boolean> {
  const { api, journal, signal } = context;
  const { deviceId } = journal.store.getState().progress;
  for (const batch of splitIntoBatches(entries)) {
    const { response: results, roundTrip } = await measureRoundTrip(journal, () =>
      sendChanges(api, { deviceId, ...encodeChanges(batch) }, signal),
    );
    await storeResults(context, batch, results);

    const serverTime = results.find(({ error }) => error?.serverTime)?.error?.serverTime;
    if (serverTime) {
      await synchronizeClock(journal, serverTime, roundTrip);
      return true;
    }
  }
  return false;
}

async function pushPendingEntries(context: SyncContext): Promise<boolean> {
  const entries = selectUnsyncedEntries(await context.journal.readState()).filter(
    ({ record }) => isPending(record),
  );
  const { readyEntries, rejections, uploadedPaths, error } = await uploadPhotos(
    context,
    entries,
  );
  await storeResults(context, entries, rejections);
  const hasClockSkew = await pushEntries(context, readyEntries);
  await removeUnusedPhotos(context, uploadedPaths);
  if (error) throw error;
  return hasClockSkew;
}

/** Sends every pending record, and a meal's photo before the meal. */
export async function pushChanges(context: SyncContext): Promise<void> {
  if (!(await pushPendingEntries(context))) return;
  if (await pushPendingEntries(context)) {
    throw new Error('server reported clock_skew again after the correction');
  }
}
