import { getWeightId, SINGLETON_ID } from '../../domain/ids';
import {
  consentSchema,
  favoriteSchema,
  mealSchema,
  preferencesSchema,
  profileSchema,
  targetsSchema,
  weightEntrySchema,
  type Favorite,
  type Meal,
  type Preferences,
  type Profile,
  type Targets,
  type WeightEntry,
} from '../../domain/records';
import type { Journal } from './Journal';
import {
  createTombstone,
  stampEdit,
  type Entry,
  type RecordContents,
  type RecordType,
} from './journalRecord';
import type { JournalState } from './journalState';
import { findRecord } from './partitions';
import { filterMonthKeys, selectMealsInRange, selectRecord } from './selectors';

type Edit = (state: JournalState, nowMs: number) => Entry[];

function createSave<Type extends RecordType>(
  type: Type,
  id: string,
  content: RecordContents[Type],
): Edit {
  return (state, nowMs) => {
    const metadata = stampEdit(findRecord(state.partitions, type, id), nowMs);
    return [{ type, record: { ...content, id, ...metadata } }];
  };
}

function createDeletion(type: RecordType, id: string): Edit {
  return (state, nowMs) => {
    const previous = selectRecord(state, type, id);
    return previous ? [{ type, record: createTombstone(previous, nowMs) }] : [];
  };
}

/**
 * The user's edits. Each shows at once, and rejects without changing anything when its
 * input breaks a field rule or the write fails.
 */
export function createJournalActions(
  getJournal: () => Journal,
  defaultPreferences: Preferences,
) {
  async function applyEdits(...edits: Edit[]): Promise<void> {
    const journal = getJournal();
    await journal.update((state) => {
      const nowMs = journal.options.getDeviceTimeMs() + state.progress.clockOffsetMs;
      return { entries: edits.flatMap((edit) => edit(state, nowMs)) };
    });
    journal.store.setState(({ editCount }) => ({ editCount: editCount + 1 }));
  }

  return {
    async saveMeal(meal: Meal) {
      await applyEdits(createSave('meals', meal.id, mealSchema.parse(meal)));
    },
    async deleteMeal(id: string) {
      await applyEdits(createDeletion('meals', id));
    },
    async saveFavorite(favorite: Favorite) {
      await applyEdits(
        createSave('favorites', favorite.id, favoriteSchema.parse(favorite)),
      );
    },
    async deleteFavorite(id: string) {
      await applyEdits(createDeletion('favorites', id));
    },
    /** Replaces any entry on `entry.date`, and deletes the one on another `previousDate`. */
    async saveWeight(entry: WeightEntry, previousDate: string = entry.date) {
      await applyEdits(
        createSave('weights', getWeightId(entry.date), weightEntrySchema.parse(entry)),
        ...(previousDate === entry.date
          ? []
          : [createDeletion('weights', getWeightId(previousDate))]),
      );
    },
    async deleteWeight(date: string) {
      await applyEdits(createDeletion('weights', getWeightId(date)));
    },
    async saveTargets(targets: Targets) {
      await applyEdits(createSave('targets', SINGLETON_ID, targetsSchema.parse(targets)));
    },
    async saveProfile(profile: Profile) {
      await applyEdits(
        createSave('profiles', SINGLETON_ID, profileSchema.parse(profile)),
      );
    },
    async savePreferences(changes: Partial<Preferences>) {
      await applyEdits((state, nowMs) => {
        const current = selectRecord(state, 'preferences') ?? defaultPreferences;
        const preferences = preferencesSchema.parse({ ...current, ...changes });
        return createSave('preferences', SINGLETON_ID, preferences)(state, nowMs);
      });
    },
    async saveAiConsent(aiProcessingAllowed: boolean) {
      const consent = consentSchema.parse({ aiProcessingAllowed });
      await applyEdits(createSave('consents', SINGLETON_ID, consent));
    },
    /** Both dates are inclusive. Resolves to the meals, oldest first. */
    async loadMealsInRange(startDate: string, endDate: string) {
      const journal = getJournal();
      const { unloadedKeys } = journal.store.getState();
      await journal.loadPartitions(filterMonthKeys(unloadedKeys, startDate, endDate));
      return selectMealsInRange(journal.store.getState(), startDate, endDate);
    },
  };
}

export type JournalActions = ReturnType<typeof createJournalActions>;
