import { addDays, countDaysBetween, type LocalDate } from './dates';
import type { WeightEntry } from './records';
import { fitLine } from './statistics';

/** The standard deviation of the Gaussian kernel. */
const BANDWIDTH_DAYS = 7;
const KERNEL_RADIUS_DAYS = 3 * BANDWIDTH_DAYS;
const MIN_CHART_ENTRY_COUNT = 5;

export const DEFAULT_CHART_DAY_COUNT = 90;

export interface WeightTrendPoint extends WeightEntry {
  /** Days since the first entry. */
  dayOffset: number;
  trendKg: number;
}

/**
 * Smooths `entries` (oldest first) by local linear regression. Unlike a moving average,
 * it does not lag behind a steady change, and it accepts irregular dates.
 */
export function calculateWeightTrend(
  entries: readonly WeightEntry[],
): WeightTrendPoint[] {
  const firstDate = entries[0]?.date ?? '';
  const points = entries.map(({ date, kg }) => ({
    date,
    kg,
    dayOffset: countDaysBetween(firstDate, date),
  }));

  return points.map((point, index) => {
    // Dates are unique, so an entry within the radius is at most that many indexes away.
    const neighbors = points
      .slice(Math.max(0, index - KERNEL_RADIUS_DAYS), index + KERNEL_RADIUS_DAYS + 1)
      .filter(
        ({ dayOffset }) => Math.abs(dayOffset - point.dayOffset) <= KERNEL_RADIUS_DAYS,
      )
      .map(({ dayOffset, kg }) => {
        const x = dayOffset - point.dayOffset;
        return { x, y: kg, weight: Math.exp(-0.5 * (x / BANDWIDTH_DAYS) ** 2) };
      });
    return { ...point, trendKg: fitLine(neighbors).intercept };
  });
}

/**
 * Selects from `entries` (oldest first) those of the `dayCount` days up to `endDate`,
 * plus earlier ones up to a total of five.
 */
export function selectChartEntries(
  entries: readonly WeightEntry[],
  endDate: LocalDate,
  dayCount = DEFAULT_CHART_DAY_COUNT,
): WeightEntry[] {
  const startDate = addDays(endDate, 1 - dayCount);
  const entriesUntilEnd = entries.filter(({ date }) => date <= endDate);
  const inRangeCount = entriesUntilEnd.filter(({ date }) => date >= startDate).length;
  return entriesUntilEnd.slice(-Math.max(inRangeCount, MIN_CHART_ENTRY_COUNT));
}
