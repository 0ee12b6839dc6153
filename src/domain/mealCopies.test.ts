import { buildFavorite, buildMeal, buildMealItem } from '../testing/recordBuilders';
import { changeMealTime, createMealFrom, haveEqualItems } from './mealCopies';

const TOKYO_DINNER = {
  eatenAt: '2027-01-10T10:00:00.000Z',
  localDate: '2027-01-10',
  utcOffsetMinutes: 540,
};

describe('createMealFrom', () => {
  it('links a meal to the favorite that it copies', () => {
    const favorite = buildFavorite();
    expect(createMealFrom(favorite, 'dinner', TOKYO_DINNER)).toMatchObject({
      ...TOKYO_DINNER,
      mealType: 'dinner',
      inputMode: 'favorite',
      favoriteId: favorite.id,
      items: [{ name: 'Egg', kcal: 143 }],
    });
  });

  it('gives the copy of a meal new IDs', () => {
    const meal = buildMeal();
    const actual = createMealFrom(meal, 'dinner', TOKYO_DINNER);
    expect(actual.id).not.toBe(meal.id);
    expect(actual.items[0]?.id).not.toBe(meal.items[0]?.id);
  });

  it('keeps the text and the photo of a meal', () => {
    const expected = { sourceText: 'ramen', photoPath: 'ramen.jpg' };
    expect(createMealFrom(buildMeal(expected), 'dinner', TOKYO_DINNER)).toMatchObject(
      expected,
    );
  });
});

describe('haveEqualItems', () => {
  it.each([
    ['other IDs', [buildMealItem()], true],
    ['another kcal value', [buildMealItem({ kcal: 1 })], false],
    ['an extra item', [buildMealItem(), buildMealItem()], false],
  ])('for %s', (_, items, expected) => {
    expect(haveEqualItems([buildMealItem()], items)).toBe(expected);
  });
});

describe('changeMealTime', () => {
  it('reads the new time on the clock of the original time zone', () => {
    expect(changeMealTime(TOKYO_DINNER, '2027-01-09', { hour: 7, minute: 30 })).toEqual({
      eatenAt: '2027-01-08T22:30:00.000Z',
      localDate: '2027-01-09',
      utcOffsetMinutes: 540,
    });
  });
});
