import { listDates, type LocalDate } from './dates';
import {
  type Nutrients,
  scaleNutrients,
  sumMealNutrients,
  sumNutrients,
} from './nutrition';
import type { Meal } from './records';

export interface DailyIntake {
  date: LocalDate;
  /** Absent on a day without meals. */
  totals?: Nutrients;
}

export interface IntakeSummary {
  days: DailyIntake[];
  loggedDayCount: number;
  /** The mean over logged days; absent when there are none. */
  average?: Nutrients;
}

/** Summarizes the `meals` from `startDate` to `endDate`, both included. */
export function summarizeIntake(
  meals: readonly Meal[],
  startDate: LocalDate,
  endDate: LocalDate,
): IntakeSummary {
  const days = listDates(startDate, endDate).map((date): DailyIntake => {
    const dayMeals = meals.filter((meal) => meal.localDate === date);
    return dayMeals.length > 0 ? { date, totals: sumMealNutrients(dayMeals) } : { date };
  });
  const loggedTotals = days.flatMap((day) => day.totals ?? []);
  const loggedDayCount = loggedTotals.length;
  const average =
    loggedDayCount > 0
      ? scaleNutrients(sumNutrients(loggedTotals), 1 / loggedDayCount)
      : undefined;
  return { days, loggedDayCount, average };
}
