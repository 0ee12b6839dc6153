import { useEffect, useState } from 'react';

import { processInSlices } from '../../hooks/processInSlices';
import type { FavoriteNames } from '../../hooks/useFavoriteNames';
import type { MealMonth } from '../../store/journalHooks';
import { getMonthIndex, listJournalRows, type JournalFilter } from './journalRows';

const DAYS_PER_PAGE = 30;

export function useJournalRows(
  months: readonly MealMonth[],
  filter: JournalFilter,
  favoriteNames: FavoriteNames,
) {
  const [paging, setPaging] = useState({ filter, dayCount: DAYS_PER_PAGE });
  const dayCount = paging.filter === filter ? paging.dayCount : DAYS_PER_PAGE;
  const { rows, hasMore } = listJournalRows(months, filter, favoriteNames, dayCount);

  // Indexes ahead, so that the first keystroke of a search does not index ten years.
  useEffect(() => processInSlices(months, getMonthIndex), [months]);

  return {
    rows,
    loadNextPage: () => {
      if (hasMore) setPaging({ filter, dayCount: dayCount + DAYS_PER_PAGE });
    },
  };
}
