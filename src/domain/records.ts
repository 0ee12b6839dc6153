import { z } from 'zod';

/** Field limits. server/openapi.yaml declares the same values for the server. */
export const LIMITS = {
  itemCount: { min: 1, max: 100 },
  itemNameLength: { min: 1, max: 80 },
  portionTextLength: { min: 0, max: 80 },
  sourceTextLength: { min: 0, max: 1000 },
  favoriteNameLength: { min: 1, max: 80 },
  itemKcal: { min: 0, max: 5000 },
  itemGrams: { min: 0, max: 5000 },
  itemMacroGrams: { min: 0, max: 5000 },
  weightKg: { min: 25, max: 350 },
  heightCm: { min: 50, max: 275 },
  targetKcal: { min: 1, max: 10000 },
  targetMacroGrams: { min: 0, max: 2000 },
} as const;

export interface Range {
  min: number;
  max: number;
}

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
const INPUT_MODES = ['text', 'photo', 'voice', 'manual', 'favorite'] as const;
export const SEXES = ['female', 'male', 'unspecified'] as const;
export const ACTIVITY_LEVELS = ['sedentary', 'light', 'moderate', 'high'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Counts Unicode code points, as the server does; `length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Text without NUL (PostgreSQL cannot store it), trimmed, with a length in `range`. */
export function createTextSchema(range: Range, message?: string) {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', '').trim())
    .refine(
      (text) => {
        const length = countCodePoints(text);
        return length >= range.min && length <= range.max;
      },
      message ?? `length must be ${range.min} to ${range.max} code points`,
    );
}

const createNumberSchema = ({ min, max }: Range) => z.number().min(min).max(max);

const idSchema = z.guid();
const timestampSchema = z.iso.datetime({ offset: true });
const localDateSchema = z.iso.date();

export const mealItemSchema = z.object({
  id: idSchema,
  name: createTextSchema(LIMITS.itemNameLength),
  portionText: createTextSchema(LIMITS.portionTextLength),
  grams: createNumberSchema(LIMITS.itemGrams).optional(),
  kcal: createNumberSchema(LIMITS.itemKcal),
  proteinG: createNumberSchema(LIMITS.itemMacroGrams),
  carbsG: createNumberSchema(LIMITS.itemMacroGrams),
  fatG: createNumberSchema(LIMITS.itemMacroGrams),
});

const itemsSchema = z
  .array(mealItemSchema)
  .min(LIMITS.itemCount.min)
  .max(LIMITS.itemCount.max);

export const mealSchema = z.object({
  id: idSchema,
  eatenAt: timestampSchema,
  localDate: localDateSchema,
  /** Minutes east of UTC where the meal was logged: 540 in Tokyo. */
  utcOffsetMinutes: z.int(),
  mealType: z.enum(MEAL_TYPES),
  sourceText: createTextSchema(LIMITS.sourceTextLength),
  inputMode: z.enum(INPUT_MODES),
  photoPath: z.string().optional(),
  favoriteId: idSchema.optional(),
  items: itemsSchema,
});

export const favoriteSchema = z.object({
  id: idSchema,
  name: createTextSchema(LIMITS.favoriteNameLength),
  items: itemsSchema,
  createdAt: timestampSchema,
});

export const weightEntrySchema = z.object({
  date: localDateSchema,
  kg: createNumberSchema(LIMITS.weightKg),
});

export const targetsSchema = z.object({
  kcal: createNumberSchema(LIMITS.targetKcal).int().optional(),
  proteinG: createNumberSchema(LIMITS.targetMacroGrams).int().optional(),
  carbsG: createNumberSchema(LIMITS.targetMacroGrams).int().optional(),
  fatG: createNumberSchema(LIMITS.targetMacroGrams).int().optional(),
  source: z.enum(['manual', 'suggested']),
});

export const profileSchema = z.object({
  sex: z.enum(SEXES).optional(),
  heightCm: createNumberSchema(LIMITS.heightCm).optional(),
  activity: z.enum(ACTIVITY_LEVELS).optional(),
  pregnantOrBreastfeeding: z.boolean(),
});

export const preferencesSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  appearance: z.enum(APPEARANCES),
  reminderEnabled: z.boolean(),
  /** `HH:mm`. */
  reminderTime: z.iso.time({ precision: -1 }),
  disclaimerAcceptedAt: timestampSchema.optional(),
});

export const consentSchema = z.object({ aiProcessingAllowed: z.boolean() });

export type MealType = (typeof MEAL_TYPES)[number];
export type InputMode = (typeof INPUT_MODES)[number];
export type Sex = (typeof SEXES)[number];
export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type Appearance = (typeof APPEARANCES)[number];

export type MealItem = z.infer<typeof mealItemSchema>;
export type Meal = z.infer<typeof mealSchema>;
export type Favorite = z.infer<typeof favoriteSchema>;
export type WeightEntry = z.infer<typeof weightEntrySchema>;
export type Targets = z.infer<typeof targetsSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;
export type Consent = z.infer<typeof consentSchema>;

export type SyncState = 'pending' | 'synced' | 'rejected';

/** Why the server refused a record. */
export interface Rejection {
  code: string;
  message: string;
  fields?: string[];
}

export interface SyncMetadata {
  id: string;
  updatedAt: string;
  syncState: SyncState;
  rejection?: Rejection;
}

/** A record as the journal store returns it. */
export type Stored<Content> = Content & SyncMetadata;

export const DEFAULT_TARGETS: Targets = { source: 'manual' };
export const DEFAULT_PROFILE: Profile = { pregnantOrBreastfeeding: false };
export const DEFAULT_PREFERENCES: Preferences = {
  units: 'metric',
  appearance: 'system',
  reminderEnabled: false,
  reminderTime: '20:00',
};
