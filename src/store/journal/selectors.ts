import { SINGLETON_ID } from '../../domain/ids';
import {
  DEFAULT_PROFILE,
  DEFAULT_TARGETS,
  type Favorite,
  type Meal,
  type Profile,
  type Stored,
  type Targets,
  type WeightEntry,
} from '../../domain/records';
import { areTargetsAllowed } from '../../domain/targetSuggestion';
import { memoizeByReference } from '../../domain/memoize';
import type { RecordContents, RecordType } from './journalRecord';
import type { JournalState } from './journalState';
import {
  findRecord,
  getMonthPartitionKey,
  listEntries,
  listPartitions,
  type Partition,
  type Partitions,
} from './partitions';

// Everything derived from a partition is cached by its identity, so an edit recomputes
// one month and leaves the references of all other months unchanged.

export interface MealMonth {
  /** `YYYY-MM`. */
  month: string;
  /** Oldest first. */
  readonly meals: Stored<Meal>[];
}

const NO_RECORDS: Partition = [];

const compareText = (left: string, right: string) =>
  Number(left > right) - Number(left < right);

/** A partition holds one record type, which its key names but its static type does not. */
function listLiveRecords<Content>(partition: Partition): Stored<Content>[] {
  return partition.filter((record) => !record.deletedAt) as Stored<Content>[];
}

export const listMonthMeals = memoizeByReference((partition: Partition) =>
  listLiveRecords<Meal>(partition).sort(
    (left, right) =>
      compareText(left.localDate, right.localDate) ||
      Date.parse(left.eatenAt) - Date.parse(right.eatenAt) ||
      compareText(left.id, right.id),
  ),
);

export function selectRecord<Type extends RecordType>(
  state: JournalState,
  type: Type,
  id: string = SINGLETON_ID,
): Stored<RecordContents[Type]> | undefined {
  const record = findRecord(state.partitions, type, id);
  return record?.deletedAt
    ? undefined
    : (record as Stored<RecordContents[Type]> | undefined);
}

export function selectProfile(state: JournalState): Profile {
  return selectRecord(state, 'profiles') ?? DEFAULT_PROFILE;
}

/** Targets suggested on one device are void once another has synced a pregnancy. */
export function selectTargets(state: JournalState): Targets {
  const targets = selectRecord(state, 'targets') ?? DEFAULT_TARGETS;
  return areTargetsAllowed(targets, selectProfile(state)) ? targets : DEFAULT_TARGETS;
}

/** Filters `keys` to the months from `startDate` to `endDate`. */
export function filterMonthKeys(
  keys: readonly string[],
  startDate: string,
  endDate: string,
) {
  const startKey = getMonthPartitionKey(startDate);
  const endKey = getMonthPartitionKey(endDate);
  return keys.filter((key) => key >= startKey && key <= endKey);
}

/** Both dates are inclusive. Oldest first. */
export function selectMealsInRange(
  state: JournalState,
  startDate: string,
  endDate: string,
) {
  return filterMonthKeys(Object.keys(state.partitions), startDate, endDate)
    .sort()
    .flatMap((key) => listMonthMeals(state.partitions[key] ?? NO_RECORDS))
    .filter((meal) => meal.localDate >= startDate && meal.localDate <= endDate);
}

const getMealMonth = memoizeByReference((partition: Partition): MealMonth | undefined => {
  const localDate = partition.find((record) => !record.deletedAt)?.localDate;
  if (!localDate) return undefined;
  return {
    month: localDate.slice(0, 7),
    // A getter, so that listing the months does not sort the meals of each.
    get meals() {
      return listMonthMeals(partition);
    },
  };
});

const listMealMonths = memoizeByReference((partitions: Partitions) =>
  listPartitions(partitions, 'meals')
    .flatMap((partition) => getMealMonth(partition) ?? [])
    .sort((left, right) => compareText(right.month, left.month)),
);

/** The loaded months that have meals, newest first. */
export function selectMealMonths(state: JournalState): MealMonth[] {
  return listMealMonths(state.partitions);
}

/** Oldest first. */
export function listWeights(
  weightPartitions: readonly Partition[],
): Stored<WeightEntry>[] {
  return weightPartitions
    .flatMap((partition) => listLiveRecords<WeightEntry>(partition))
    .sort((left, right) => compareText(left.date, right.date));
}

const listFavorites = memoizeByReference(listLiveRecords<Favorite>);

export function selectFavorites(state: JournalState): Stored<Favorite>[] {
  return listFavorites(state.partitions.favorites ?? NO_RECORDS);
}

const listFavoriteMeals = memoizeByReference((partition: Partition) =>
  listLiveRecords<Meal>(partition).filter((meal) => meal.favoriteId),
);

const getFavoriteUses = memoizeByReference((partitions: Partitions) => {
  const lastUses: Record<string, string> = {};
  const meals = listPartitions(partitions, 'meals').flatMap(listFavoriteMeals);
  for (const { favoriteId = '', eatenAt } of meals) {
    if (eatenAt > (lastUses[favoriteId] ?? '')) lastUses[favoriteId] = eatenAt;
  }
  return lastUses;
});

/** Maps a favorite's ID to the `eatenAt` of the latest meal logged from it. */
export function selectFavoriteUses(state: JournalState): Record<string, string> {
  return getFavoriteUses(state.partitions);
}

const listUnsyncedRecords = memoizeByReference((partition: Partition) =>
  partition.filter((record) => record.syncState !== 'synced'),
);

const listUnsyncedEntries = memoizeByReference((partitions: Partitions) =>
  listEntries(partitions, listUnsyncedRecords),
);

/** The pending and the rejected records. */
export function selectUnsyncedEntries(state: JournalState) {
  return listUnsyncedEntries(state.partitions);
}
