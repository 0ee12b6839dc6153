import type { MealSource } from './mealCopies';
import type { Favorite, Meal, MealItem, MealType } from './records';
import { normalizeSearchText } from './search';

export const FREQUENT_MEAL_WINDOW_DAYS = 42;
const FREQUENT_MEAL_COUNT = 3;

/** Meals of the same foods count as one, whatever their order, spelling case or portions. */
function getFoodsKey(items: readonly MealItem[]): string {
  return items
    .map((item) => normalizeSearchText(item.name))
    .sort()
    .join('\n');
}

/**
 * Returns the favorites or meals most often logged as `mealType`; the more recent wins a
 * tie. `recentMeals` is ordered oldest first.
 */
export function findFrequentMeals(
  recentMeals: readonly Meal[],
  favorites: readonly Favorite[],
  mealType: MealType,
): MealSource[] {
  const favoritesById = new Map(favorites.map((favorite) => [favorite.id, favorite]));
  const favoritesByFoods = new Map(
    favorites.map((favorite) => [getFoodsKey(favorite.items), favorite]),
  );
  const groups = new Map<string, { source: MealSource; count: number }>();
  for (const meal of recentMeals.filter((meal) => meal.mealType === mealType).reverse()) {
    const foodsKey = getFoodsKey(meal.items);
    const favorite =
      favoritesById.get(meal.favoriteId ?? '') ?? favoritesByFoods.get(foodsKey);
    const key = favorite?.id ?? foodsKey;
    const group = groups.get(key) ?? { source: favorite ?? meal, count: 0 };
    groups.set(key, { ...group, count: group.count + 1 });
  }
  return [...groups.values()]
    .map((group, recencyRank) => ({ ...group, recencyRank }))
    .sort((a, b) => b.count - a.count || a.recencyRank - b.recencyRank)
    .slice(0, FREQUENT_MEAL_COUNT)
    .map((group) => group.source);
}
