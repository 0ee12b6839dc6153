import type { ApiSchemas } from '../api/apiTypes';
import {
  RECORD_TYPES,
  type Entry,
  type JournalRecord,
  type RecordType,
} from '../store/journal/journalRecord';

type WireRecord = NonNullable<ApiSchemas['Changes'][RecordType]>[number];

const MAX_BATCH_RECORD_COUNT = 500;
const MAX_BATCH_BYTES = 4_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function decodeRecord(record: WireRecord): JournalRecord {
  return { ...record, syncState: 'synced' };
}

export function decodeChanges(changes: ApiSchemas['Changes']): Entry[] {
  return RECORD_TYPES.flatMap((type) =>
    (changes[type] ?? []).map((record) => ({ type, record: decodeRecord(record) })),
  );
}

export function encodeChanges(entries: readonly Entry[]): ApiSchemas['Changes'] {
  const changes: Partial<Record<RecordType, object[]>> = {};
  for (const { type, record } of entries) {
    const { syncState, rejection, priorUpdatedAts, ...wireRecord } = record;
    (changes[type] ??= []).push(wireRecord);
  }
  return changes as ApiSchemas['Changes'];
}

/** Splits `entries` into batches within the server's limits for one push. */
export function* splitIntoBatches(entries: readonly Entry[]): Generator<Entry[]> {
  let batch: Entry[] = [];
  let batchBytes = 0;
  for (const entry of entries) {
    const entryBytes = JSON.stringify(entry.record).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    if (
      batch.length === MAX_BATCH_RECORD_COUNT ||
      batchBytes + entryBytes > MAX_BATCH_BYTES
    ) {
      yield batch;
      batch = [];
      batchBytes = 0;
    }
    batch.push(entry);
    batchBytes += entryBytes;
  }
  if (batch.length > 0) yield batch;
}
