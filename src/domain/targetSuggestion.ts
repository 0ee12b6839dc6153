import { KCAL_PER_GRAM, type Nutrients } from './nutrition';
import {
  type ActivityLevel,
  type Profile,
  type Sex,
  type Targets,
  targetsSchema,
} from './records';

const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  high: 1.725,
};

/** The Mifflin-St Jeor constants; `unspecified` is the mean of the other two. */
const SEX_CONSTANTS_KCAL: Record<Sex, number> = {
  female: -161,
  male: 5,
  unspecified: -78,
};

export const PROTEIN_GRAMS_PER_KG = 1.6;
export const FAT_ENERGY_SHARE = 0.3;

export type SuggestionField = 'sex' | 'height' | 'weight' | 'birthYear';

export interface SuggestionInput {
  profile: Profile;
  weightKg: number | undefined;
  birthYear: number | undefined;
  currentYear: number;
}

export interface AvailableSuggestion {
  status: 'available';
  targets: Nutrients;
  restingKcal: number;
  activityFactor: number;
  /** Absent when the profile has no activity level and the lowest factor applies. */
  activity?: ActivityLevel;
  age: number;
  heightCm: number;
  weightKg: number;
}

export type TargetSuggestion =
  | AvailableSuggestion
  | { status: 'pregnantOrBreastfeeding' }
  | { status: 'incomplete'; missingFields: SuggestionField[] }
  /** The inputs are valid one by one, but the formula yields an invalid target. */
  | { status: 'outOfRange' };

function listMissingFields({ profile, weightKg, birthYear }: SuggestionInput) {
  const values: [SuggestionField, unknown][] = [
    ['sex', profile.sex],
    ['height', profile.heightCm],
    ['weight', weightKg],
    ['birthYear', birthYear],
  ];
  return values.filter(([, value]) => value === undefined).map(([field]) => field);
}

function divideEnergy(kcal: number, weightKg: number): Nutrients {
  const proteinG = PROTEIN_GRAMS_PER_KG * weightKg;
  const fatKcal = kcal * FAT_ENERGY_SHARE;
  const carbsKcal = kcal - fatKcal - proteinG * KCAL_PER_GRAM.proteinG;
  return {
    kcal: Math.round(kcal),
    proteinG: Math.round(proteinG),
    carbsG: Math.round(carbsKcal / KCAL_PER_GRAM.carbsG),
    fatG: Math.round(fatKcal / KCAL_PER_GRAM.fatG),
  };
}

/** Suggests maintenance targets: Mifflin-St Jeor resting energy times activity. */
export function suggestTargets(input: SuggestionInput): TargetSuggestion {
  const { profile, weightKg, birthYear, currentYear } = input;
  const { sex, heightCm, activity } = profile;
  if (profile.pregnantOrBreastfeeding) {
    return { status: 'pregnantOrBreastfeeding' };
  }
  if (!sex || !heightCm || !weightKg || !birthYear) {
    return { status: 'incomplete', missingFields: listMissingFields(input) };
  }

  const age = currentYear - birthYear;
  const restingKcal = 10 * weightKg + 6.25 * heightCm - 5 * age + SEX_CONSTANTS_KCAL[sex];
  const activityFactor = ACTIVITY_FACTORS[activity ?? 'sedentary'];
  const targets = divideEnergy(restingKcal * activityFactor, weightKg);
  if (!targetsSchema.safeParse({ ...targets, source: 'suggested' }).success) {
    return { status: 'outOfRange' };
  }
  return {
    status: 'available',
    targets,
    restingKcal,
    activityFactor,
    activity,
    age,
    heightCm,
    weightKg,
  };
}

/** False for suggested targets during pregnancy or breastfeeding; manual ones stay. */
export function areTargetsAllowed(targets: Targets, profile: Profile): boolean {
  return !(profile.pregnantOrBreastfeeding && targets.source === 'suggested');
}
