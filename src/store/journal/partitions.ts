import { z } from 'zod';

import { memoizeByReference } from '../../domain/memoize';
import {
  compareVersions,
  type Entry,
  type JournalRecord,
  type RecordType,
} from './journalRecord';

/** The records under one storage key, tombstones included. */
export type Partition = readonly JournalRecord[];

/** Keyed by `meals:YYYY-MM`, `weights:YYYY`, or else the record type. */
export type Partitions = Readonly<Record<string, Partition>>;

const metadataSchema = z.looseObject({
  id: z.string(),
  updatedAt: z.string().refine((text) => !Number.isNaN(Date.parse(text))),
  syncState: z.enum(['pending', 'synced', 'rejected']),
});
const tombstoneSchema = metadataSchema.extend({ deletedAt: z.string() });
const favoriteSchema = metadataSchema.extend({ items: z.array(z.unknown()) });
const mealSchema = favoriteSchema.extend({ localDate: z.string(), eatenAt: z.string() });
const weightSchema = metadataSchema.extend({ date: z.string(), kg: z.number() });

// These check the structure only. Field rules apply when a record is saved, so that a
// record from an app with other limits is not mistaken for corruption.
const PARTITION_SCHEMAS: Partial<Record<RecordType, z.ZodType<Partition>>> = {
  meals: z.array(z.union([mealSchema, tombstoneSchema])),
  favorites: z.array(z.union([favoriteSchema, tombstoneSchema])),
  weights: z.array(z.union([weightSchema, tombstoneSchema])),
};
const singletonPartitionSchema = z.array(metadataSchema);

export function getPartitionSchema(partitionKey: string): z.ZodType<Partition> {
  return PARTITION_SCHEMAS[getPartitionType(partitionKey)] ?? singletonPartitionSchema;
}

export function getMonthPartitionKey(localDate: string): string {
  return `meals:${localDate.slice(0, 7)}`;
}

export function getPartitionKey({ type, record }: Entry): string {
  if (record.localDate) return getMonthPartitionKey(record.localDate);
  if (record.date) return `${type}:${record.date.slice(0, 4)}`;
  return type;
}

export function getPartitionType(partitionKey: string): RecordType {
  return partitionKey.split(':')[0] as RecordType;
}

/** The month or year of a partition; undefined for a type that has one partition. */
export function getPartitionPeriod(partitionKey: string): string | undefined {
  return partitionKey.split(':')[1];
}

const indexById = memoizeByReference(
  (partition: Partition) => new Map(partition.map((record) => [record.id, record])),
);

const groupByType = memoizeByReference((partitions: Partitions) => {
  const groups: Partial<Record<RecordType, Partition[]>> = {};
  for (const [key, partition] of Object.entries(partitions)) {
    (groups[getPartitionType(key)] ??= []).push(partition);
  }
  return groups;
});

export function listPartitions(partitions: Partitions, type: RecordType): Partition[] {
  return groupByType(partitions)[type] ?? [];
}

export function findRecord(
  partitions: Partitions,
  type: RecordType,
  id: string,
): JournalRecord | undefined {
  for (const partition of listPartitions(partitions, type)) {
    const record = indexById(partition).get(id);
    if (record) return record;
  }
  return undefined;
}

/** Lists the records that `select` returns for each partition. */
export function listEntries(
  partitions: Partitions,
  select: (partition: Partition) => Partition = (partition) => partition,
): Entry[] {
  return Object.entries(partitions).flatMap(([key, partition]) => {
    const type = getPartitionType(key);
    return select(partition).map((record) => ({ type, record }));
  });
}

/**
 * Puts `entries` into `partitions`. `upserted` holds the partitions that gain a record,
 * `pruned` those that lose one because it moved to another month.
 */
export function applyEntries(partitions: Partitions, entries: readonly Entry[]) {
  const recordsByKey = new Map<string, Map<string, JournalRecord>>();
  const movedRecords: { key: string; id: string }[] = [];

  for (const entry of entries) {
    const { type, record } = entry;
    const key = getPartitionKey(entry);
    const records = recordsByKey.get(key) ?? new Map(indexById(partitions[key] ?? []));
    recordsByKey.set(key, records.set(record.id, record));

    const previous = findRecord(partitions, type, record.id);
    const previousKey = previous ? getPartitionKey({ type, record: previous }) : key;
    if (previousKey !== key) movedRecords.push({ key: previousKey, id: record.id });
  }

  const upserted: Record<string, Partition> = {};
  for (const [key, records] of recordsByKey) upserted[key] = [...records.values()];

  const pruned: Record<string, Partition> = {};
  for (const { key, id } of movedRecords) {
    const partition = pruned[key] ?? upserted[key] ?? partitions[key] ?? [];
    pruned[key] = partition.filter((record) => record.id !== id);
  }
  return { upserted, pruned };
}

/**
 * Adds a partition read from storage. An interrupted move leaves a meal in two months;
 * the later copy is kept, and `staleKeys` names the partitions that lost a copy.
 */
export function addLoadedPartition(
  partitions: Partitions,
  key: string,
  loaded: Partition,
) {
  const type = getPartitionType(key);
  const laterRecords = loaded.filter((record) => {
    const duplicate = findRecord(partitions, type, record.id);
    return !duplicate || compareVersions(record, duplicate) > 0;
  });
  const { pruned } = applyEntries(
    partitions,
    laterRecords.map((record) => ({ type, record })),
  );
  return {
    partitions: { ...partitions, ...pruned, [key]: laterRecords },
    staleKeys: [
      ...Object.keys(pruned),
      ...(laterRecords.length < loaded.length ? [key] : []),
    ],
  };
}
