import { createId } from '../domain/ids';
import type { Favorite, Meal, MealItem } from '../domain/records';

export function buildMealItem(overrides: Partial<MealItem> = {}): MealItem {
  return {
    id: createId(),
    name: 'Egg',
    portionText: '2 large',
    grams: 100,
    kcal: 143,
    proteinG: 12.6,
    carbsG: 0.7,
    fatG: 9.5,
    ...overrides,
  };
}

/** Builds a breakfast at 08:00 UTC on `overrides.localDate`. */
export function buildMeal(overrides: Partial<Meal> = {}): Meal {
  const localDate = overrides.localDate ?? '2027-01-10';
  return {
    id: createId(),
    eatenAt: `${localDate}T08:00:00.000Z`,
    localDate,
    utcOffsetMinutes: 0,
    mealType: 'breakfast',
    sourceText: '',
    inputMode: 'manual',
    items: [buildMealItem()],
    ...overrides,
  };
}

export function buildFavorite(overrides: Partial<Favorite> = {}): Favorite {
  return {
    id: createId(),
    name: 'Usual breakfast',
    items: [buildMealItem()],
    createdAt: '2027-01-01T08:00:00.000Z',
    ...overrides,
  };
}
