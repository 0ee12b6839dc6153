import { buildMeal, buildMealItem } from '../testing/recordBuilders';
import { DEFAULT_TARGETS } from './records';
import { buildWidgetSnapshot } from './widgetSnapshot';

const DATE = '2027-01-10';

describe('buildWidgetSnapshot', () => {
  it('rounds the sum, not each item', () => {
    const item = buildMealItem({ kcal: 100.4 });
    const meals = [buildMeal({ localDate: DATE, items: [item, item] })];

    expect(buildWidgetSnapshot(DATE, meals, DEFAULT_TARGETS).kcal.eaten).toBe(201);
  });

  it('counts only the meals of its date', () => {
    const meals = [
      buildMeal({ localDate: '2027-01-09' }),
      buildMeal({ localDate: DATE }),
    ];

    expect(buildWidgetSnapshot(DATE, meals, DEFAULT_TARGETS).kcal.eaten).toBe(143);
  });

  it('serializes an empty day with a subset of targets as the widgets decode it', () => {
    const expected = {
      date: DATE,
      kcal: { eaten: 0, energyShare: 1 },
      protein: { eaten: 0, target: 115, energyShare: 0 },
      carbs: { eaten: 0, energyShare: 0 },
      fat: { eaten: 0, energyShare: 0 },
    };

    const actual = buildWidgetSnapshot(DATE, [], { proteinG: 115, source: 'manual' });

    expect(JSON.stringify(actual)).toBe(JSON.stringify(expected));
  });
});
