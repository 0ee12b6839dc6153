import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  LIMITS,
  type Profile,
  profileSchema,
  type UnitSystem,
} from '../../domain/records';
import {
  createOptionalTypedNumberSchema,
  formatTypedNumber,
  preserveUneditedValue,
} from '../../domain/typedNumbers';
import { convertToCm, convertToFeetAndInches, INCHES_PER_FOOT } from '../../domain/units';
import { strings } from '../../i18n';
import { createWeightField } from '../weight/weightField';

/** What onboarding asks and the Profile screen edits. */
export interface ProfileAnswers {
  profile: Profile;
  weightKg: number | undefined;
}

export interface ProfileFormValues extends Omit<Profile, 'heightCm'> {
  height: { cm: string; feet: string; inches: string };
  weight: string;
}

export type ProfileControl = Control<ProfileFormValues, unknown, ProfileAnswers>;

export interface ProfileFormOptions {
  units: UnitSystem;
  languageTag: string;
}

export function createProfileFormValues(
  { profile, weightKg }: ProfileAnswers,
  { units, languageTag }: ProfileFormOptions,
): ProfileFormValues {
  const { sex, activity, pregnantOrBreastfeeding, heightCm } = profile;
  const imperialHeight = heightCm ? convertToFeetAndInches(heightCm) : undefined;
  return {
    sex,
    activity,
    pregnantOrBreastfeeding,
    height: {
      cm: formatTypedNumber(heightCm, languageTag),
      feet: formatTypedNumber(imperialHeight?.feet, languageTag),
      inches: formatTypedNumber(imperialHeight?.inches, languageTag),
    },
    weight: createWeightField(units, languageTag).formatText(weightKg),
  };
}

function createMetricHeightSchema(languageTag: string, storedCm: number | undefined) {
  const range = LIMITS.heightCm;
  const message = strings.profile.invalidHeightCm(range.min, range.max);
  return z
    .object({
      cm: createOptionalTypedNumberSchema({ languageTag, range, message }),
      feet: z.string(),
      inches: z.string(),
    })
    .transform(({ cm }) => preserveUneditedValue(cm, storedCm));
}

/** Accepts feet with inches below 12, or inches alone, such as 71. */
function createImperialHeightSchema(languageTag: string, storedCm: number | undefined) {
  const message = strings.profile.invalidHeightImperial;
  const range = { min: 0, max: Infinity };
  const partSchema = createOptionalTypedNumberSchema({ languageTag, range, message });
  const stored = storedCm ? convertToFeetAndInches(storedCm) : undefined;

  return z
    .object({ cm: z.string(), feet: partSchema, inches: partSchema })
    .transform((typed, context) => {
      if (typed.feet === undefined && typed.inches === undefined) return undefined;
      const { feet = 0, inches = 0 } = typed;
      if (feet === stored?.feet && inches === stored.inches) return storedCm;

      const heightCm = convertToCm({ feet, inches });
      const hasValidParts =
        Number.isInteger(feet) && (feet === 0 || inches < INCHES_PER_FOOT);
      if (hasValidParts && profileSchema.shape.heightCm.safeParse(heightCm).success) {
        return heightCm;
      }
      context.addIssue({ code: 'custom', message, path: ['feet'] });
      return z.NEVER;
    });
}

/** A measurement that still shows its value from `stored` keeps its full precision. */
export function createProfileFormSchema(
  stored: ProfileAnswers,
  { units, languageTag }: ProfileFormOptions,
): z.ZodType<ProfileAnswers, ProfileFormValues> {
  const weightField = createWeightField(units, languageTag);
  const createHeightSchema =
    units === 'metric' ? createMetricHeightSchema : createImperialHeightSchema;

  return profileSchema
    .omit({ heightCm: true })
    .extend({
      height: createHeightSchema(languageTag, stored.profile.heightCm),
      weight: createOptionalTypedNumberSchema(weightField.rules),
    })
    .transform(({ height, weight, ...choices }) => ({
      profile: { ...choices, heightCm: height },
      weightKg: weight && weightField.resolveKg(weight, stored.weightKg),
    }));
}
