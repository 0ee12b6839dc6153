import { z } from 'zod';

import type { Macro } from '../../../domain/nutrition';
import { createTextSchema, LIMITS, type Range } from '../../../domain/records';
import {
  createOptionalTypedNumberSchema,
  createTypedNumberSchema,
} from '../../../domain/typedNumbers';
import { strings } from '../../../i18n';
import type { Formatters } from '../../../i18n/formatters';

export function createItemFormSchema(languageTag: string, { formatNumber }: Formatters) {
  const { nameError, portionError, numberError, grams } = strings.meal.item;
  const { itemNameLength, portionTextLength } = LIMITS;
  const createRules = (label: string, range: Range) => ({
    languageTag,
    range,
    message: numberError(label, formatNumber(range.min), formatNumber(range.max)),
  });
  const createMacroSchema = (macro: Macro) =>
    createOptionalTypedNumberSchema(
      createRules(strings.common.macros[macro], LIMITS.itemMacroGrams),
    ).transform((value) => value ?? 0);

  return z.object({
    name: createTextSchema(
      itemNameLength,
      nameError(itemNameLength.min, itemNameLength.max),
    ),
    portionText: createTextSchema(portionTextLength, portionError(portionTextLength.max)),
    grams: createOptionalTypedNumberSchema(createRules(grams, LIMITS.itemGrams)),
    kcal: createTypedNumberSchema(createRules(strings.common.kcal, LIMITS.itemKcal)),
    proteinG: createMacroSchema('proteinG'),
    carbsG: createMacroSchema('carbsG'),
    fatG: createMacroSchema('fatG'),
  });
}

export type ItemFormTexts = z.input<ReturnType<typeof createItemFormSchema>>;
