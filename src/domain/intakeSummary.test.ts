import { buildMeal, buildMealItem } from '../testing/recordBuilders';
import { summarizeIntake } from './intakeSummary';

function buildDayMeal(localDate: string, kcal: number) {
  return buildMeal({ localDate, items: [buildMealItem({ kcal, proteinG: kcal / 10 })] });
}

describe('summarizeIntake', () => {
  it('divides averages by the three logged days, not by seven', () => {
    const meals = [
      buildDayMeal('2027-01-04', 1000),
      buildDayMeal('2027-01-04', 800),
      buildDayMeal('2027-01-06', 2100),
      buildDayMeal('2027-01-10', 2400),
    ];

    const actual = summarizeIntake(meals, '2027-01-04', '2027-01-10');

    expect(actual).toMatchObject({
      loggedDayCount: 3,
      average: { kcal: expect.closeTo(2100), proteinG: expect.closeTo(210) },
    });
  });

  it('has no average when the meals lie outside the range', () => {
    const meals = [buildDayMeal('2027-01-03', 500), buildDayMeal('2027-01-11', 500)];

    expect(summarizeIntake(meals, '2027-01-04', '2027-01-10').average).toBeUndefined();
  });

  it('counts a day with only water as logged', () => {
    const meals = [buildDayMeal('2027-01-04', 0)];

    expect(summarizeIntake(meals, '2027-01-04', '2027-01-10').loggedDayCount).toBe(1);
  });

  it('groups a meal by its local date, not by its UTC date', () => {
    const meal = buildMeal({
      localDate: '2027-01-04',
      eatenAt: '2027-01-05T10:50:00.000Z',
      utcOffsetMinutes: -660,
    });

    const actual = summarizeIntake([meal], '2027-01-04', '2027-01-05');

    expect(actual.days.map((day) => day.totals?.kcal)).toEqual([143, undefined]);
  });
});
