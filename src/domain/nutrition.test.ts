import { calculateMacroShares, sumMealNutrients } from './nutrition';

const egg = { kcal: 72, proteinG: 6, carbsG: 0.5, fatG: 5 };
const toast = { kcal: 79, proteinG: 2, carbsG: 15, fatG: 1 };

test('totals are the sum of the items of every meal', () => {
  const actual = sumMealNutrients([{ items: [egg, toast] }, { items: [egg] }]);

  expect(actual).toEqual({ kcal: 223, proteinG: 14, carbsG: 16, fatG: 11 });
});

test('macro shares are weighted by energy', () => {
  const actual = calculateMacroShares({ proteinG: 9, carbsG: 9, fatG: 8 });

  expect(actual).toEqual({ proteinG: 0.25, carbsG: 0.25, fatG: 0.5 });
});

test('water has macro shares of zero, not NaN', () => {
  const water = { proteinG: 0, carbsG: 0, fatG: 0 };

  expect(calculateMacroShares(water)).toEqual(water);
});
