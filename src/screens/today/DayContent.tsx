import { useDeferredValue } from 'react';

import { useSelectedDate } from '../../navigation/selectedDay';
import { DayMeals } from './DayMeals';
import { DayTotalsCard } from './DayTotalsCard';

/** The selected day's totals and meals. They follow the header in an interruptible render. */
export function DayContent() {
  const date = useDeferredValue(useSelectedDate());
  return (
    <>
      <DayTotalsCard date={date} />
      <DayMeals date={date} />
    </>
  );
}
