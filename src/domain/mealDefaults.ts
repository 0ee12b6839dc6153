import {
  createMealTime,
  toInstant,
  toLocalDate,
  type ClockTime,
  type LocalDate,
  type MealTime,
} from './dates';
import type { MealType } from './records';

const TYPICAL_TIMES: Record<MealType, ClockTime> = {
  breakfast: { hour: 8, minute: 0 },
  lunch: { hour: 12, minute: 30 },
  snack: { hour: 15, minute: 30 },
  dinner: { hour: 19, minute: 0 },
};

export function getDefaultMealType(now: Date): MealType {
  const hour = now.getHours();
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 15) return 'lunch';
  if (hour >= 17 && hour < 22) return 'dinner';
  return 'snack';
}

/** Returns `now` for today, and the typical time of `mealType` for any other `date`. */
export function getDefaultMealTime(
  date: LocalDate,
  mealType: MealType,
  now: Date,
): MealTime {
  const isToday = date === toLocalDate(now);
  return createMealTime(isToday ? now : toInstant(date, TYPICAL_TIMES[mealType]));
}
