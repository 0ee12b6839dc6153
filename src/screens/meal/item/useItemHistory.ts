import { useEffect, useState } from 'react';

import {
  buildItemHistory,
  indexMonthItems,
  type ItemHistory,
} from '../../../domain/itemHistory';
import { processInSlices } from '../../../hooks/processInSlices';
import { useAllMeals } from '../../../store/journalHooks';

const RECENT_MONTH_COUNT = 2;

/** The items of the recent months at once, and of all months when those are indexed. */
export function useItemHistory(): ItemHistory {
  const { months, isLoaded } = useAllMeals();
  const [isIndexed, setIsIndexed] = useState(false);

  useEffect(() => {
    if (!isLoaded || months.length <= RECENT_MONTH_COUNT) return;
    return processInSlices(months, indexMonthItems, () => setIsIndexed(true));
  }, [months, isLoaded]);

  return buildItemHistory(isIndexed ? months : months.slice(0, RECENT_MONTH_COUNT));
}
