import {
  createMealTime,
  serializeClockTime,
  toInstant,
  type ClockTime,
  type LocalDate,
  type MealTime,
} from './dates';
import { createId } from './ids';
import type { Favorite, Meal, MealItem, MealType } from './records';

/** What a meal can be logged again from. */
export type MealSource = Favorite | Meal;

const COMPARED_ITEM_FIELDS = [
  'name',
  'portionText',
  'grams',
  'kcal',
  'proteinG',
  'carbsG',
  'fatG',
] as const;

export function isFavorite(source: MealSource): source is Favorite {
  return 'name' in source;
}

const copyItems = (items: readonly MealItem[]) =>
  items.map((item) => ({ ...item, id: createId() }));

/** Compares everything but the item IDs. */
export function haveEqualItems(first: readonly MealItem[], second: readonly MealItem[]) {
  return (
    first.length === second.length &&
    first.every((item, index) =>
      COMPARED_ITEM_FIELDS.every((field) => item[field] === second[index]?.[field]),
    )
  );
}

export function createMealFrom(
  source: MealSource,
  mealType: MealType,
  mealTime: MealTime,
): Meal {
  const meal = { ...mealTime, id: createId(), mealType, items: copyItems(source.items) };
  if (isFavorite(source)) {
    return { ...meal, sourceText: '', inputMode: 'favorite', favoriteId: source.id };
  }
  const { sourceText, inputMode, photoPath, favoriteId } = source;
  return { ...meal, sourceText, inputMode, photoPath, favoriteId };
}

export function createFavorite(
  name: string,
  items: readonly MealItem[],
  now: Date,
): Favorite {
  return { id: createId(), name, items: copyItems(items), createdAt: now.toISOString() };
}

/** Sets the day and the clock time as read where the meal was eaten. */
export function changeMealTime(
  { eatenAt, utcOffsetMinutes }: MealTime,
  localDate: LocalDate,
  time: ClockTime,
): MealTime {
  // In the phone's own time zone the offset follows daylight-saving changes.
  if (createMealTime(new Date(eatenAt)).utcOffsetMinutes === utcOffsetMinutes) {
    return createMealTime(toInstant(localDate, time));
  }
  const instant = new Date(`${localDate}T${serializeClockTime(time)}:00Z`);
  instant.setUTCMinutes(instant.getUTCMinutes() - utcOffsetMinutes);
  return { eatenAt: instant.toISOString(), localDate, utcOffsetMinutes };
}

/** Compares the fields that the meal editor can change. */
export function areMealsEqual(first: Meal, second: Meal): boolean {
  return (
    first.eatenAt === second.eatenAt &&
    first.mealType === second.mealType &&
    first.photoPath === second.photoPath &&
    haveEqualItems(first.items, second.items)
  );
}
