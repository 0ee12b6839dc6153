import type { UnitSystem } from '../../domain/records';
import { formatTypedNumber, type TypedNumberRules } from '../../domain/typedNumbers';
import {
  convertToKg,
  getDisplayWeight,
  getWeightRange,
  WEIGHT_UNIT_SYMBOLS,
} from '../../domain/units';
import { strings } from '../../i18n';

/** How a weight is typed in `units`; shared by the weight form and the profile form. */
export function createWeightField(units: UnitSystem, languageTag: string) {
  const range = getWeightRange(units);
  const unitSymbol = WEIGHT_UNIT_SYMBOLS[units];
  const rules: TypedNumberRules = {
    languageTag,
    range,
    message: strings.weight.invalid(
      formatTypedNumber(range.min, languageTag),
      formatTypedNumber(range.max, languageTag),
      unitSymbol,
    ),
  };
  // 25 kg rounds to 55.1 lb, which is below `range`.
  const getFieldValue = (kg: number) => Math.max(getDisplayWeight(kg, units), range.min);
  return {
    rules,
    label: strings.weight.fieldLabel(unitSymbol),
    formatText: (kg: number | undefined) =>
      formatTypedNumber(kg && getFieldValue(kg), languageTag),
    /** Keeps `storedKg` when `weight` is its rounded display, so no precision is lost. */
    resolveKg: (weight: number, storedKg: number | undefined) =>
      storedKg !== undefined && weight === getFieldValue(storedKg)
        ? storedKg
        : convertToKg(weight, units),
  };
}
