import { z } from 'zod';

import type { Range } from './records';

/** The zero of each digit set that a phone keypad can produce, besides ASCII. */
const NATIVE_ZERO_CODES = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040, 0xff10];

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its group separator, the decimal separator and the fraction. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s'’٬])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;
const MAX_TEXT_LENGTH = 32;

const decimalSeparators = new Map<string, string>();

// Cached because constructing an Intl formatter is slow on Hermes.
function getDecimalSeparator(languageTag: string): string {
  const separator =
    decimalSeparators.get(languageTag) ??
    (new Intl.NumberFormat(languageTag).format(1.5).includes(',') ? ',' : '.');
  decimalSeparators.set(languageTag, separator);
  return separator;
}

function convertToAscii(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = NATIVE_ZERO_CODES.find((zero) => code >= zero && code <= zero + 9);
  if (zeroCode !== undefined) return String(code - zeroCode);
  return character.replace(/[٫．]/, '.').replace('，', ',');
}

function parseGroupedNumber(
  text: string,
  languageTag: string,
  isInteger: boolean,
): number | undefined {
  const [, integerPart, groupSeparator, decimalSeparator, fraction = ''] =
    GROUPED_PATTERN.exec(text) ?? [];
  if (integerPart === undefined || groupSeparator === decimalSeparator) return undefined;
  // `1,200` alone is ambiguous: it is a decimal where the locale writes decimals that way.
  const isDecimal =
    DECIMAL_PATTERN.test(text) && groupSeparator === getDecimalSeparator(languageTag);
  if (isDecimal && !isInteger) return undefined;
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}

/**
 * Parses a non-negative number with a decimal point or comma and optional digit groups.
 * Returns `undefined` for any other `text`, including an empty one. With `isInteger`,
 * `2.100` and `2,100` are 2100 in every locale.
 */
export function parseTypedNumber(
  text: string,
  languageTag: string,
  isInteger = false,
): number | undefined {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return undefined;
  const asciiText = Array.from(trimmedText, convertToAscii).join('');
  return (
    parseGroupedNumber(asciiText, languageTag, isInteger) ??
    (DECIMAL_PATTERN.test(asciiText) ? Number(asciiText.replace(',', '.')) : undefined)
  );
}

/** Formats `value` as the text of an input field: no digit groups, no trailing zeros. */
export function formatTypedNumber(
  value: number | undefined,
  languageTag: string,
  fractionDigits = 1,
): string {
  if (value === undefined) return '';
  const roundedValue = Math.round(value * 10 ** fractionDigits) / 10 ** fractionDigits;
  return String(roundedValue).replace('.', getDecimalSeparator(languageTag));
}

export interface TypedNumberRules {
  languageTag: string;
  range: Range;
  /** Shown for any invalid text, so it should name `range`. */
  message: string;
  /** Rounds the parsed value to an integer before the range check. */
  isInteger?: boolean;
}

/** A form field whose input is typed text and whose output is a number in `range`. */
export function createTypedNumberSchema(rules: TypedNumberRules) {
  return createOptionalTypedNumberSchema(rules).pipe(z.number(rules.message));
}

/** As `createTypedNumberSchema`, but a blank field gives `undefined`. */
export function createOptionalTypedNumberSchema(rules: TypedNumberRules) {
  const { languageTag, range, message, isInteger } = rules;
  return z.string().transform((text, context): number | undefined => {
    if (text.trim() === '') return undefined;
    const parsedValue = parseTypedNumber(text, languageTag, isInteger) ?? NaN;
    const value = isInteger ? Math.round(parsedValue) : parsedValue;
    if (value >= range.min && value <= range.max) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/**
 * Returns `storedValue` when `typedValue` is just its rounded display, so that saving an
 * untouched field loses no precision.
 */
export function preserveUneditedValue<Value extends number | undefined>(
  typedValue: Value,
  storedValue: number | undefined,
  fractionDigits = 1,
): Value | number {
  const isUnedited =
    storedValue !== undefined &&
    typedValue === Number(formatTypedNumber(storedValue, 'en', fractionDigits));
  return isUnedited ? storedValue : typedValue;
}
