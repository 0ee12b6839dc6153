import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type {
  Favorite,
  Meal,
  Preferences,
  Profile,
  Stored,
  Targets,
  WeightEntry,
} from '../domain/records';
import { createJournalActions, type JournalActions } from './journal/journalActions';
import { listPartitions } from './journal/partitions';
import {
  listWeights,
  selectFavorites,
  selectFavoriteUses,
  selectMealMonths,
  selectMealsInRange,
  selectProfile,
  selectRecord,
  selectTargets,
  type MealMonth,
} from './journal/selectors';
import { useStores } from './StoreProvider';
import { useJournal, useJournalState, useLoadedMonths } from './useJournalState';

export type { MealMonth };

export type FavoriteWithUsage = Stored<Favorite> & { lastUsedAt?: string };

/** Both dates are inclusive. Oldest first. */
export function useMealsInRange(startDate: string, endDate: string) {
  const isLoaded = useLoadedMonths(startDate, endDate);
  const meals = useJournalState(
    useShallow((state) => selectMealsInRange(state, startDate, endDate)),
  );
  return useMemo(() => ({ meals, isLoaded }), [meals, isLoaded]);
}

export function useDayMeals(date: string): Stored<Meal>[] {
  return useMealsInRange(date, date).meals;
}

export function useMeal(id: string): Stored<Meal> | undefined {
  return useJournalState((state) => selectRecord(state, 'meals', id));
}

/** Newest month first. A month keeps its identity until one of its meals changes. */
export function useAllMeals(): { months: MealMonth[]; isLoaded: boolean } {
  const isLoaded = useLoadedMonths();
  const months = useJournalState(useShallow(selectMealMonths));
  return useMemo(() => ({ months, isLoaded }), [months, isLoaded]);
}

export function useFavorites(): FavoriteWithUsage[] {
  const favorites = useJournalState(selectFavorites);
  const lastUses = useJournalState(useShallow(selectFavoriteUses));
  return useMemo(
    () =>
      favorites.map((favorite) => ({ ...favorite, lastUsedAt: lastUses[favorite.id] })),
    [favorites, lastUses],
  );
}

/** Oldest first. */
export function useWeights(): Stored<WeightEntry>[] {
  const partitions = useJournalState(
    useShallow((state) => listPartitions(state.partitions, 'weights')),
  );
  return useMemo(() => listWeights(partitions), [partitions]);
}

export function useTargets(): Targets {
  return useJournalState(selectTargets);
}

export function useProfile(): Profile {
  return useJournalState(selectProfile);
}

export function usePreferences(): Preferences {
  const { defaultPreferences } = useStores();
  return (
    useJournalState((state) => selectRecord(state, 'preferences')) ?? defaultPreferences
  );
}

/** Undefined until the user has answered. */
export function useAiConsent(): boolean | undefined {
  return useJournalState((state) => selectRecord(state, 'consents')?.aiProcessingAllowed);
}

/** The actions stay bound to their account, so a late Undo cannot write to the next one. */
export function useJournalActions(): JournalActions {
  const { defaultPreferences } = useStores();
  const journal = useJournal();
  return useMemo(
    () =>
      createJournalActions(() => {
        if (!journal) throw new Error('a journal action was called without an account');
        return journal;
      }, defaultPreferences),
    [journal, defaultPreferences],
  );
}
