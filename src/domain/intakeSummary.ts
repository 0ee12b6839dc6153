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
  meals: Meal[];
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
  const mealsByDate = new Map(
    listDates(startDate, endDate).map((date): [LocalDate, Meal[]] => [date, []]),
  );
  for (const meal of meals) mealsByDate.get(meal.localDate)?.push(meal);

  const days = Array.from(mealsByDate, ([date, dayMeals]) => ({
    date,
    meals: dayMeals,
    totals: dayMeals.length > 0 ? sumMealNutrients(dayMeals) : undefined,
  }));
  const loggedTotals = days.flatMap((day) => day.totals ?? []);
  const loggedDayCount = loggedTotals.length;
  const average =
    loggedDayCount > 0
      ? scaleNutrients(sumNutrients(loggedTotals), 1 / loggedDayCount)
      : undefined;
  return { days, loggedDayCount, average };
}
