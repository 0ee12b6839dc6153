import type { Meal, Targets } from '../domain/records';
import type { KeyValueStorage } from '../services/storage';
import { createEmptyJournalState, type JournalState } from './journal/journalState';
import { getMonthPartitionKey, getPartitionSchema } from './journal/partitions';
import { selectMealsInRange, selectTargets } from './journal/selectors';
import { decodeValue } from './storageFormat';
import { getJournalPrefix } from './storageKeys';
import { readStoredSession } from './storedSession';

export interface StoredDay {
  meals: Meal[];
  targets: Targets;
}

/**
 * Reads one day straight from storage, for code that runs without the app, such as the
 * widget's background task. It never writes. Resolves to undefined when signed out.
 */
export async function readStoredDay(
  storage: KeyValueStorage,
  date: string,
): Promise<StoredDay | undefined> {
  const session = await readStoredSession(storage);
  if (!session) return undefined;

  const readPartition = async (key: string) => {
    const text = await storage.getItem(getJournalPrefix(session.account.id) + key);
    return decodeValue(text, getPartitionSchema(key)) ?? [];
  };
  const monthKey = getMonthPartitionKey(date);
  const state: JournalState = {
    ...createEmptyJournalState(''),
    partitions: {
      [monthKey]: await readPartition(monthKey),
      targets: await readPartition('targets'),
      profiles: await readPartition('profiles'),
    },
  };
  return {
    meals: selectMealsInRange(state, date, date),
    targets: selectTargets(state),
  };
}
