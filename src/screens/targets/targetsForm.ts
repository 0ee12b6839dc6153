import { z } from 'zod';

import { NUTRIENTS, type Macro, type Nutrients } from '../../domain/nutrition';
import { LIMITS } from '../../domain/records';
import {
  createOptionalTypedNumberSchema,
  formatTypedNumber,
} from '../../domain/typedNumbers';
import { strings } from '../../i18n';
import type { Formatters } from '../../i18n/formatters';

export type TargetsFormValues = Record<keyof Nutrients, string>;

export function createTargetsFormValues(
  targets: Partial<Nutrients>,
  languageTag: string,
): TargetsFormValues {
  return {
    kcal: formatTypedNumber(targets.kcal, languageTag),
    proteinG: formatTypedNumber(targets.proteinG, languageTag),
    carbsG: formatTypedNumber(targets.carbsG, languageTag),
    fatG: formatTypedNumber(targets.fatG, languageTag),
  };
}

export function createTargetsFormSchema(
  languageTag: string,
  { formatNumber }: Formatters,
) {
  const { targetKcal, targetMacroGrams } = LIMITS;
  const createMacroSchema = (macro: Macro) =>
    createOptionalTypedNumberSchema({
      languageTag,
      range: targetMacroGrams,
      isInteger: true,
      message: strings.targets.invalidGrams(
        strings.common.macros[macro],
        formatNumber(targetMacroGrams.min),
        formatNumber(targetMacroGrams.max),
      ),
    });
  return z.object({
    kcal: createOptionalTypedNumberSchema({
      languageTag,
      range: targetKcal,
      isInteger: true,
      message: strings.targets.invalidKcal(
        formatNumber(targetKcal.min),
        formatNumber(targetKcal.max),
      ),
    }),
    proteinG: createMacroSchema('proteinG'),
    carbsG: createMacroSchema('carbsG'),
    fatG: createMacroSchema('fatG'),
  });
}

export function areTargetsEqual(
  left: Partial<Nutrients>,
  right: Partial<Nutrients>,
): boolean {
  return NUTRIENTS.every((field) => left[field] === right[field]);
}
