import { LIMITS, type Range, type UnitSystem } from './records';

const KG_PER_POUND = 0.45359237;
const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export const WEIGHT_UNIT_SYMBOLS = { metric: 'kg', imperial: 'lb' } as const;

export interface FeetAndInches {
  feet: number;
  inches: number;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Converts `kg` to the weight unit of `units`, unrounded. */
export function convertFromKg(kg: number, units: UnitSystem): number {
  return units === 'metric' ? kg : kg / KG_PER_POUND;
}

/** Converts `weight`, in the weight unit of `units`, to kg, unrounded. */
export function convertToKg(weight: number, units: UnitSystem): number {
  return units === 'metric' ? weight : weight * KG_PER_POUND;
}

/** The weight as the user sees it: in the unit of `units`, with one decimal. */
export function getDisplayWeight(kg: number, units: UnitSystem): number {
  return roundToTenth(convertFromKg(kg, units));
}

/** The valid weights in `units`, rounded inwards so that both ends convert to valid kg. */
export function getWeightRange(units: UnitSystem): Range {
  return {
    min: Math.ceil(convertFromKg(LIMITS.weightKg.min, units) * 10) / 10,
    max: Math.floor(convertFromKg(LIMITS.weightKg.max, units) * 10) / 10,
  };
}

/** Rounds the total before splitting it, so that `inches` is always below 12. */
export function convertToFeetAndInches(heightCm: number): FeetAndInches {
  const totalInches = roundToTenth(heightCm / CM_PER_INCH);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundToTenth(totalInches % INCHES_PER_FOOT),
  };
}

export function convertToCm({ feet, inches }: FeetAndInches): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

export interface WeightFormatter {
  unitSymbol: string;
  /** `72.0` */
  formatValue(kg: number): string;
  /** `72.0 kg` */
  formatWeight(kg: number): string;
  /** `−0.2`, `+0.1` or `0.0`: the difference between the two displayed values. */
  formatChange(fromKg: number, toKg: number): string;
}

export function createWeightFormatter(
  units: UnitSystem,
  languageTag: string,
): WeightFormatter {
  const unitSymbol = WEIGHT_UNIT_SYMBOLS[units];
  const numberFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const formatValue = (kg: number) => numberFormat.format(getDisplayWeight(kg, units));
  return {
    unitSymbol,
    formatValue,
    formatWeight: (kg) => `${formatValue(kg)} ${unitSymbol}`,
    formatChange(fromKg, toKg) {
      const change = getDisplayWeight(toKg, units) - getDisplayWeight(fromKg, units);
      // Hermes on iOS lacks the `signDisplay` option.
      const sign = change < 0 ? '−' : '+';
      return `${change === 0 ? '' : sign}${numberFormat.format(Math.abs(change))}`;
    },
  };
}
