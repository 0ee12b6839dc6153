import { useMemo } from 'react';

import type { LocalDate } from '../../domain/dates';
import { type IntakeSummary, summarizeIntake } from '../../domain/intakeSummary';
import { useValueWhileFocused } from '../../hooks/useValueWhileFocused';
import { useMealsInRange } from '../../store/journalHooks';

/** Returns undefined while a month of the range is still being read from storage. */
export function useIntakeSummary(
  startDate: LocalDate,
  endDate: LocalDate,
): IntakeSummary | undefined {
  const { meals, isLoaded } = useMealsInRange(startDate, endDate);
  const summary = useMemo(
    () => (isLoaded ? summarizeIntake(meals, startDate, endDate) : undefined),
    [isLoaded, meals, startDate, endDate],
  );
  return useValueWhileFocused(summary);
}
