import { useCallback } from 'react';

import type { LocalDate } from '../domain/dates';
import { useAppNavigation } from './routes';

/** Returns a function that shows `date` on the Today tab. */
export function useDayNavigation(currentDate: LocalDate) {
  const navigation = useAppNavigation();
  return useCallback(
    (date: LocalDate) =>
      navigation.navigate('Tabs', {
        screen: 'Today',
        // Without a date, the tab follows the current day past midnight.
        params: { date: date === currentDate ? undefined : date },
      }),
    [navigation, currentDate],
  );
}
