import {
  convertToCm,
  convertToFeetAndInches,
  convertToKg,
  createWeightFormatter,
  getDisplayWeight,
  getWeightRange,
} from './units';

describe('weight', () => {
  it('reads back every 0.1 lb step from 55.2 to 771.6 as typed', () => {
    const expected = Array.from({ length: 7165 }, (_, index) => (552 + index) / 10);

    const actual = expected.map((pounds) =>
      getDisplayWeight(convertToKg(pounds, 'imperial'), 'imperial'),
    );

    expect(actual).toEqual(expected);
  });

  it('uses the international pound', () => {
    expect(convertToKg(100, 'imperial')).toBeCloseTo(45.359237, 9);
  });

  it.each([
    ['metric', { min: 25, max: 350 }],
    ['imperial', { min: 55.2, max: 771.6 }],
  ] as const)('has a %s range inside 25 to 350 kg', (units, expected) => {
    expect(getWeightRange(units)).toEqual(expected);
  });
});

describe('height', () => {
  it('reads back 5 ft 11 in as typed', () => {
    const expected = { feet: 5, inches: 11 };

    const actual = convertToFeetAndInches(convertToCm(expected));

    expect(actual).toEqual(expected);
  });

  it('carries into feet instead of showing 5 ft 12 in', () => {
    expect(convertToFeetAndInches(182.8)).toEqual({ feet: 6, inches: 0 });
  });
});

describe('createWeightFormatter', () => {
  it.each([
    ['metric', 'en-US', '72.0 kg'],
    ['metric', 'de-DE', '72,0 kg'],
    ['imperial', 'en-US', '158.7 lb'],
  ] as const)('formats 72 kg in %s units for %s', (units, languageTag, expected) => {
    expect(createWeightFormatter(units, languageTag).formatWeight(72)).toBe(expected);
  });

  it.each([
    [72.2, 72, '−0.2'],
    [72.6, 72.7, '+0.1'],
    [72.04, 71.96, '0.0'],
  ])('formats the change from %d to %d kg as %s', (fromKg, toKg, expected) => {
    const actual = createWeightFormatter('metric', 'en-US').formatChange(fromKg, toKg);

    expect(actual).toBe(expected);
  });
});
