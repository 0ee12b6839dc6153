import { useMemo, useState } from 'react';

import type { LocalDate } from '../../domain/dates';
import {
  getPresetRange,
  setRangeEnd,
  type DateRange,
  type RangePreset,
} from '../../export/dateRange';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useAllMeals, useWeights } from '../../store/journalHooks';

export type ExportRange = ReturnType<typeof useExportRange>;

/** The dates to export: a preset, or a custom range once either end has been set. */
export function useExportRange() {
  const currentDate = useCurrentDate();
  const { months, isLoaded } = useAllMeals();
  const weights = useWeights();
  const [selection, setSelection] = useState<RangePreset | DateRange>('week');

  const entryDates = useMemo(() => {
    const outerMeals = [months[0], months.at(-1)].flatMap((month) => month?.meals ?? []);
    return [
      ...outerMeals.map((meal) => meal.localDate),
      ...weights.map(({ date }) => date),
    ];
  }, [months, weights]);

  const isPreset = typeof selection === 'string';
  const range = isPreset ? getPresetRange(selection, currentDate, entryDates) : selection;
  return {
    range,
    /** False while older months, which can extend the `all` preset, are being read. */
    isFinal: isLoaded || selection !== 'all',
    preset: isPreset ? selection : undefined,
    latestDate: getPresetRange('all', currentDate, entryDates).end,
    selectPreset: (preset: RangePreset) => setSelection(preset),
    selectDate: (rangeEnd: keyof DateRange, date: LocalDate) =>
      setSelection(setRangeEnd(range, rangeEnd, date)),
  };
}
