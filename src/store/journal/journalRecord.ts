import type {
  Consent,
  Favorite,
  Meal,
  Preferences,
  Profile,
  SyncMetadata,
  Targets,
  WeightEntry,
} from '../../domain/records';

/** The content of each record type, keyed by the name of its array in `/sync`. */
export interface RecordContents {
  meals: Meal;
  favorites: Favorite;
  weights: WeightEntry;
  targets: Targets;
  profiles: Profile;
  preferences: Preferences;
  consents: Consent;
}

export type RecordType = keyof RecordContents;

export const RECORD_TYPES: readonly RecordType[] = [
  'meals',
  'favorites',
  'weights',
  'targets',
  'profiles',
  'preferences',
  'consents',
];

/** The fields that storage and sync read. They pass all other content through. */
export interface JournalRecord extends SyncMetadata {
  deletedAt?: string;
  localDate?: string;
  date?: string;
  photoPath?: string;
  /** `updatedAt` of each version that this unsynced edit replaces. */
  priorUpdatedAts?: string[];
}

export interface Entry {
  type: RecordType;
  record: JournalRecord;
}

export function isPending(record: JournalRecord): boolean {
  return record.syncState === 'pending';
}

export function markPending(record: JournalRecord): JournalRecord {
  return { ...record, syncState: 'pending', rejection: undefined };
}

/** Positive when `left` is the later version. */
export function compareVersions(left: JournalRecord, right: JournalRecord): number {
  return Date.parse(left.updatedAt) - Date.parse(right.updatedAt);
}

/** The metadata of a local edit, which is later than `previous` whatever `nowMs` is. */
export function stampEdit(previous: JournalRecord | undefined, nowMs: number) {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : nowMs;
  return {
    updatedAt: new Date(Math.max(nowMs, earliestMs)).toISOString(),
    syncState: 'pending' as const,
    priorUpdatedAts: previous && [
      ...(previous.priorUpdatedAts ?? []),
      previous.updatedAt,
    ],
  };
}

export function createTombstone(previous: JournalRecord, nowMs: number): JournalRecord {
  const { id, localDate, date } = previous;
  const metadata = stampEdit(previous, nowMs);
  return { id, localDate, date, ...metadata, deletedAt: metadata.updatedAt };
}
