import { useEffect, useMemo, useState } from 'react';

import type { FavoriteNames } from '../../hooks/useFavoriteNames';
import type { MealMonth } from '../../store/journalHooks';
import { getMonthIndex, listJournalRows, type JournalFilter } from './journalRows';

const DAYS_PER_PAGE = 30;

/** Indexes one month per task, so that the first keystroke does not index ten years. */
function useBackgroundIndexing(months: readonly MealMonth[]): void {
  useEffect(() => {
    const remainingMonths = [...months];
    const interval = setInterval(() => {
      const month = remainingMonths.shift();
      if (month) getMonthIndex(month);
      else clearInterval(interval);
    }, 0);
    return () => clearInterval(interval);
  }, [months]);
}

export function useJournalRows(
  months: readonly MealMonth[],
  filter: JournalFilter,
  favoriteNames: FavoriteNames,
) {
  const [paging, setPaging] = useState({ filter, dayCount: DAYS_PER_PAGE });
  const dayCount = paging.filter === filter ? paging.dayCount : DAYS_PER_PAGE;
  const { rows, hasMore } = useMemo(
    () => listJournalRows(months, filter, favoriteNames, dayCount),
    [months, filter, favoriteNames, dayCount],
  );
  useBackgroundIndexing(months);

  return {
    rows,
    loadNextPage: () => {
      if (hasMore) setPaging({ filter, dayCount: dayCount + DAYS_PER_PAGE });
    },
  };
}
