import { getKcalHint } from './kcalHint';

describe('getKcalHint', () => {
  it.each([
    [120, undefined],
    [80, undefined],
    [121, 100],
    [79, 100],
    [0, 100],
  ])('for %d kcal beside macros of 100 kcal returns %p', (kcal, expected) => {
    expect(getKcalHint({ kcal, proteinG: 6, carbsG: 10, fatG: 4 })).toBe(expected);
  });

  it.each([0, 300])('gives no hint for %d kcal without macros', (kcal) => {
    expect(getKcalHint({ kcal, proteinG: 0, carbsG: 0, fatG: 0 })).toBeUndefined();
  });

  it('gives no hint once the rounded hint is applied', () => {
    expect(getKcalHint({ kcal: 1, proteinG: 0.35, carbsG: 0, fatG: 0 })).toBeUndefined();
  });
});
