import { buildFavorite, buildMeal, buildMealItem } from '../testing/recordBuilders';
import { findFrequentMeals } from './frequentMeals';

const buildMealOf = (...names: string[]) =>
  buildMeal({ items: names.map((name) => buildMealItem({ name })) });

describe('findFrequentMeals', () => {
  it('returns the three most frequent, the more recent first in a tie', () => {
    const meals = ['Oats', 'Oats', 'Toast', 'Yogurt', 'Bagel'].map((name) =>
      buildMealOf(name),
    );
    const actual = findFrequentMeals(meals, [], 'breakfast');
    expect(actual.map(({ items }) => items[0]?.name)).toEqual([
      'Oats',
      'Bagel',
      'Yogurt',
    ]);
  });

  it('represents meals of the same foods by the latest', () => {
    const expected = buildMealOf('toast', 'EGG');
    const meals = [buildMealOf('Egg', 'Toast'), expected];
    expect(findFrequentMeals(meals, [], 'breakfast')).toEqual([expected]);
  });

  it('ignores other meal types', () => {
    expect(findFrequentMeals([buildMeal()], [], 'dinner')).toEqual([]);
  });

  it('counts linked meals and meals of the same foods toward a favorite', () => {
    const expected = buildFavorite();
    const meals = [
      buildMealOf('Egg'),
      { ...buildMealOf('Jam'), favoriteId: expected.id },
    ];
    expect(findFrequentMeals(meals, [expected], 'breakfast')).toEqual([expected]);
  });

  it('falls back to the meal when its favorite was deleted', () => {
    const expected = buildMeal({ favoriteId: buildFavorite().id });
    expect(findFrequentMeals([expected], [], 'breakfast')).toEqual([expected]);
  });
});
