import { DEFAULT_PROFILE } from '../../domain/records';
import { createProfileFormSchema, createProfileFormValues } from './profileForm';

const NO_ANSWERS = { profile: DEFAULT_PROFILE, weightKg: undefined };
const IMPERIAL = { units: 'imperial', languageTag: 'en-US' } as const;

function parseImperial(feet: string, inches: string, weight = '') {
  return createProfileFormSchema(NO_ANSWERS, IMPERIAL).safeParse({
    pregnantOrBreastfeeding: false,
    height: { cm: '', feet, inches },
    weight,
  });
}

describe('profile form', () => {
  it.each([
    ['metric', 'de-DE', 180.34, 72.121187],
    ['imperial', 'de-DE', 165, 72],
    ['imperial', 'en-US', 50, 25],
    ['imperial', 'en-US', 275, 350],
  ] as const)(
    'changes nothing when untouched in %s units and %s, at %d cm and %d kg',
    (units, languageTag, heightCm, weightKg) => {
      const expected = { profile: { ...DEFAULT_PROFILE, heightCm }, weightKg };
      const values = createProfileFormValues(expected, { units, languageTag });

      const actual = createProfileFormSchema(expected, { units, languageTag }).parse(
        values,
      );

      expect(actual).toEqual(expected);
    },
  );

  it('reads back 5 ft 11 in and 158.7 lb as typed', () => {
    const answers = parseImperial('5', '11', '158,7').data!;

    expect(createProfileFormValues(answers, IMPERIAL)).toMatchObject({
      height: { feet: '5', inches: '11' },
      weight: '158.7',
    });
  });

  it.each([
    ['6', '', 182.88],
    ['', '71', 180.34],
  ])('accepts "%s" ft "%s" in', (feet, inches, expected) => {
    expect(parseImperial(feet, inches).data?.profile.heightCm).toBeCloseTo(expected);
  });

  it.each([
    ['5', '12'],
    ['5.5', ''],
    ['180', ''],
    ['', '5'],
    ['abc', '5'],
  ])('refuses "%s" ft "%s" in and names the range', (feet, inches) => {
    expect(parseImperial(feet, inches).error?.issues[0]?.message).toMatch(
      /1 ft 8 in to 9 ft/,
    );
  });

  it.each(['55.1', '771.7', '-5', '1e2'])(
    'refuses %s lb and names the range',
    (weight) => {
      const expected = 'Enter a weight from 55.2 to 771.6 lb.';

      expect(parseImperial('', '', weight).error?.issues[0]?.message).toBe(expected);
    },
  );
});
