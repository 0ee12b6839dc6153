import { useEffect, useState } from 'react';

import { processInSlices } from '../../hooks/processInSlices';
import type { FavoriteNames } from '../../hooks/useFavoriteNames';
import type { MealMonth } from '../../store/journalHooks';
import { getMonthIndex, listJournalRows, type JournalFilter } from './journalRows';
import { useGradualRows } from './useGradualRows';

const DAYS_PER_PAGE = 30;

export function useJournalRows(
  months: readonly MealMonth[],
  filter: JournalFilter,
  favoriteNames: FavoriteNames,
) {
  const [paging, setPaging] = useState({ filter, dayCount: DAYS_PER_PAGE });
  const dayCount = paging.filter === filter ? paging.dayCount : DAYS_PER_PAGE;
  const { rows, hasMore } = listJournalRows(months, filter, favoriteNames, dayCount);
  const { revealedRows, isComplete } = useGradualRows(rows);

  // Indexes ahead, so that the first keystroke of a search does not index ten years.
  useEffect(() => {
    if (isComplete) return processInSlices(months, getMonthIndex);
  }, [months, isComplete]);

  return {
    rows: revealedRows,
    isEmpty: rows.length === 0,
    loadNextPage: () => {
      if (hasMore && isComplete)
        setPaging({ filter, dayCount: dayCount + DAYS_PER_PAGE });
    },
  };
}
