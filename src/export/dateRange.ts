import { addDays, type LocalDate } from '../domain/dates';

/** Both dates are included. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export const RANGE_PRESETS = ['week', 'month', 'quarter', 'year', 'all'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const PRESET_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 };

/**
 * `all` spans `currentDate` and `entryDates`, which can lie after it: a meal keeps its
 * date when the phone travels west.
 */
export function getPresetRange(
  preset: RangePreset,
  currentDate: LocalDate,
  entryDates: readonly LocalDate[],
): DateRange {
  if (preset !== 'all') {
    return {
      start: addDays(currentDate, 1 - PRESET_DAY_COUNTS[preset]),
      end: currentDate,
    };
  }
  const dates = [currentDate, ...entryDates].sort();
  return { start: dates[0] ?? currentDate, end: dates.at(-1) ?? currentDate };
}

/** Sets one end of `range`, and moves the other end along when `date` passes it. */
export function setRangeEnd(
  range: DateRange,
  rangeEnd: keyof DateRange,
  date: LocalDate,
): DateRange {
  const changed = { ...range, [rangeEnd]: date };
  return changed.start <= changed.end ? changed : { start: date, end: date };
}
