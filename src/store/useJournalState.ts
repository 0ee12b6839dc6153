import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { Journal } from './journal/Journal';
import { createEmptyJournalState, type JournalState } from './journal/journalState';
import { filterMonthKeys } from './journal/selectors';
import { useStores } from './StoreProvider';

const SIGNED_OUT_STORE = createStore(() => createEmptyJournalState(''));

export function useJournal(): Journal | undefined {
  return useStore(useStores().session.store, (state) => state.accountData?.journal);
}

/** Without an account, `selector` gets an empty journal. */
export function useJournalState<Value>(selector: (state: JournalState) => Value): Value {
  return useStore(useJournal()?.store ?? SIGNED_OUT_STORE, selector);
}

/** Loads the months from `startDate` to `endDate`, and returns whether they are loaded. */
export function useLoadedMonths(startDate = '0000-01', endDate = '9999-12'): boolean {
  const journal = useJournal();

  useEffect(() => {
    if (!journal) return;
    const keys = filterMonthKeys(
      journal.store.getState().unloadedKeys,
      startDate,
      endDate,
    );
    // A failed read is reported through `unreadableKeys`.
    journal.loadPartitions(keys).catch(() => undefined);
  }, [journal, startDate, endDate]);

  return useJournalState(
    (state) => filterMonthKeys(state.unloadedKeys, startDate, endDate).length === 0,
  );
}
