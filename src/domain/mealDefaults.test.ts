import { getClockTime } from './dates';
import { getDefaultMealTime, getDefaultMealType } from './mealDefaults';

describe('getDefaultMealType', () => {
  it.each([
    [3, 'snack'],
    [4, 'breakfast'],
    [10, 'breakfast'],
    [11, 'lunch'],
    [15, 'snack'],
    [17, 'dinner'],
    [22, 'snack'],
  ])('at %d:30 returns %s', (hour, expected) => {
    expect(getDefaultMealType(new Date(2027, 0, 10, hour, 30))).toBe(expected);
  });
});

describe('getDefaultMealTime', () => {
  const now = new Date(2027, 0, 10, 8, 10);

  it('uses the current time today', () => {
    expect(getDefaultMealTime('2027-01-10', 'dinner', now).eatenAt).toBe(
      now.toISOString(),
    );
  });

  it('uses the typical time of the meal type on another day', () => {
    const actual = getDefaultMealTime('2027-01-09', 'dinner', now);
    expect([actual.localDate, getClockTime(actual)]).toEqual([
      '2027-01-09',
      { hour: 19, minute: 0 },
    ]);
  });
});
