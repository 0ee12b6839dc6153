import type { Profile } from './records';
import {
  areTargetsAllowed,
  type SuggestionInput,
  suggestTargets,
} from './targetSuggestion';

function buildInput(
  profile: Partial<Profile>,
  overrides: Partial<SuggestionInput> = {},
): SuggestionInput {
  return {
    profile: { sex: 'female', heightCm: 165, pregnantOrBreastfeeding: false, ...profile },
    weightKg: 60,
    birthYear: 1997,
    currentYear: 2027,
    ...overrides,
  };
}

describe('suggestTargets', () => {
  it.each([
    ['female', 30, 165, 60, 'light', [1815, 96, 222, 61]],
    ['male', 40, 180, 80, 'high', [2984, 128, 394, 99]],
    ['unspecified', 50, 170, 70, 'sedentary', [1721, 112, 189, 57]],
    ['female', 30, 165, 60, 'moderate', [2046, 96, 262, 68]],
  ] as const)(
    'suggests targets for %s, %d years, %d cm, %d kg, %s',
    (sex, age, heightCm, weightKg, activity, [kcal, proteinG, carbsG, fatG]) => {
      const actual = suggestTargets(
        buildInput({ sex, heightCm, activity }, { weightKg, birthYear: 2027 - age }),
      );

      expect(actual).toMatchObject({ targets: { kcal, proteinG, carbsG, fatG } });
    },
  );

  it('uses the factor 1.2 without an activity level', () => {
    const actual = suggestTargets(buildInput({}));

    expect(actual).toMatchObject({ activityFactor: 1.2, activity: undefined });
  });

  it('is unavailable during pregnancy or breastfeeding', () => {
    const actual = suggestTargets(buildInput({ pregnantOrBreastfeeding: true }));

    expect(actual).toEqual({ status: 'pregnantOrBreastfeeding' });
  });

  it.each([
    ['sex', buildInput({ sex: undefined })],
    ['height', buildInput({ heightCm: undefined })],
    ['weight', buildInput({}, { weightKg: undefined })],
    ['birthYear', buildInput({}, { birthYear: undefined })],
  ])('names a missing %s', (field, input) => {
    const expected = { status: 'incomplete', missingFields: [field] };

    expect(suggestTargets(input)).toEqual(expected);
  });

  it('suggests no negative target for an extreme profile', () => {
    const input = buildInput({ heightCm: 50 }, { weightKg: 25, birthYear: 1930 });

    expect(suggestTargets(input)).toEqual({ status: 'outOfRange' });
  });
});

describe('areTargetsAllowed', () => {
  it.each([
    ['suggested', true, false],
    ['manual', true, true],
    ['suggested', false, true],
  ] as const)(
    'for %s targets with pregnantOrBreastfeeding %s is %s',
    (source, pregnantOrBreastfeeding, expected) => {
      const actual = areTargetsAllowed(
        { kcal: 2000, source },
        { pregnantOrBreastfeeding },
      );

      expect(actual).toBe(expected);
    },
  );
});
