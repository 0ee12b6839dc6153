import { addDays, countDaysBetween, type LocalDate } from './dates';
import type { DailyIntake } from './intakeSummary';
import type { Range, WeightEntry } from './records';
import { calculateMedian, fitLine } from './statistics';

export const KCAL_PER_KG = 7700;
export const WINDOW_DAY_COUNT = 28;
export const MIN_COMPLETE_DAY_COUNT = 14;
export const MIN_WEIGHT_SPAN_DAYS = 14;

/** A day below either threshold counts as partly logged. */
const MIN_COMPLETE_DAY_KCAL = 800;
const MIN_COMPLETE_DAY_MEDIAN_SHARE = 0.6;

/** The assumed standard deviation of a weight entry around the true weight. */
const SCALE_NOISE_KG = 0.7;
const PLAUSIBLE_KCAL: Range = { min: 800, max: 7000 };

export interface MeasuredExpenditure {
  status: 'measured';
  kcal: number;
  /** The part of the error that scale noise causes. */
  standardErrorKcal: number;
  averageIntakeKcal: number;
  trendKgPerDay: number;
  completeDayCount: number;
  partialDayCount: number;
}

export interface InsufficientData {
  status: 'insufficientData';
  completeDayCount: number;
  partialDayCount: number;
  weightSpanDays: number;
}

export type EnergyExpenditure =
  | MeasuredExpenditure
  | InsufficientData
  /** The result is outside the human range, as after a mistyped weight. */
  | { status: 'implausible' };

/** The window ends yesterday, because today's meals are not all logged yet. */
export function getExpenditureWindow(currentDate: LocalDate) {
  return {
    startDate: addDays(currentDate, -WINDOW_DAY_COUNT),
    endDate: addDays(currentDate, -1),
  };
}

/**
 * Estimates daily energy expenditure as intake minus the energy stored as weight.
 * `days` covers `getExpenditureWindow(currentDate)`; `weights` is oldest first.
 */
export function estimateEnergyExpenditure(
  days: readonly Pick<DailyIntake, 'totals'>[],
  weights: readonly WeightEntry[],
  currentDate: LocalDate,
): EnergyExpenditure {
  const loggedKcal = days.flatMap((day) => day.totals?.kcal ?? []);
  const thresholdKcal = Math.max(
    MIN_COMPLETE_DAY_KCAL,
    MIN_COMPLETE_DAY_MEDIAN_SHARE * calculateMedian(loggedKcal),
  );
  const completeKcal = loggedKcal.filter((kcal) => kcal >= thresholdKcal);
  const completeDayCount = completeKcal.length;
  const partialDayCount = loggedKcal.length - completeDayCount;

  // Today's weight is included: it reflects the intake up to yesterday.
  const { startDate } = getExpenditureWindow(currentDate);
  const points = weights
    .filter(({ date }) => date >= startDate && date <= currentDate)
    .map(({ date, kg }) => ({ x: countDaysBetween(startDate, date), y: kg, weight: 1 }));
  const weightSpanDays = (points.at(-1)?.x ?? 0) - (points[0]?.x ?? 0);

  if (
    completeDayCount < MIN_COMPLETE_DAY_COUNT ||
    weightSpanDays < MIN_WEIGHT_SPAN_DAYS
  ) {
    return {
      status: 'insufficientData',
      completeDayCount,
      partialDayCount,
      weightSpanDays,
    };
  }

  const { slope, xSumOfSquares } = fitLine(points);
  const averageIntakeKcal =
    completeKcal.reduce((sum, kcal) => sum + kcal, 0) / completeDayCount;
  const kcal = averageIntakeKcal - slope * KCAL_PER_KG;
  if (kcal < PLAUSIBLE_KCAL.min || kcal > PLAUSIBLE_KCAL.max) {
    return { status: 'implausible' };
  }
  return {
    status: 'measured',
    kcal,
    standardErrorKcal: (SCALE_NOISE_KG / Math.sqrt(xSumOfSquares)) * KCAL_PER_KG,
    averageIntakeKcal,
    trendKgPerDay: slope,
    completeDayCount,
    partialDayCount,
  };
}
