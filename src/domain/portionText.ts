import { countCodePoints, LIMITS } from './records';
import { formatTypedNumber, parseTypedNumber } from './typedNumbers';

const FRACTIONS = new Map([
  ['⅛', 1 / 8],
  ['¼', 1 / 4],
  ['⅓', 1 / 3],
  ['½', 1 / 2],
  ['⅔', 2 / 3],
  ['¾', 3 / 4],
]);

/** Singular and plural forms of the units that change with their quantity. */
const UNIT_FORMS = [
  ...['bar', 'bottle', 'bowl', 'can', 'cup', 'fillet', 'handful', 'mug', 'packet', 'pat']
    .concat(['piece', 'plate', 'portion', 'scoop', 'serving', 'slice', 'stick', 'strip'])
    .concat(['tablespoon', 'teaspoon', 'wedge'])
    .map((unit) => [unit, `${unit}s`]),
  ['glass', 'glasses'],
  ['sandwich', 'sandwiches'],
];

const GLYPH_PATTERN = /^(?:(\d+) ?)?([⅛¼⅓½⅔¾])/;
const SLASH_PATTERN = /^(?:(\d+) )?(\d+)\/([1-9]\d*)/;
const DECIMAL_PATTERN = /^(?:\d+(?:[.,]\d+)*|[.,]\d+)/;
/** Follows a number that is not a quantity: `2% milk`, `12-inch`, `2-3 slices`. */
const NON_QUANTITY_PATTERN = /^(?:\s*[%–-]|\s+to\s+\d|[/"”])/;
const METRIC_UNIT_PATTERN = /^\s*(?:[km]?g|grams?|[cdm]?l)\b/i;

function parseQuantity(text: string, languageTag: string) {
  const glyph = GLYPH_PATTERN.exec(text);
  if (glyph) {
    const value = Number(glyph[1] ?? 0) + (FRACTIONS.get(glyph[2] ?? '') ?? 0);
    return { value, length: glyph[0].length };
  }
  const slash = SLASH_PATTERN.exec(text);
  if (slash) {
    const value = Number(slash[1] ?? 0) + Number(slash[2]) / Number(slash[3]);
    return { value, length: slash[0].length };
  }
  const decimal = DECIMAL_PATTERN.exec(text)?.[0] ?? '';
  return { value: parseTypedNumber(decimal, languageTag), length: decimal.length };
}

function formatQuantity(value: number, unitText: string, languageTag: string): string {
  const integerPart = Math.floor(value);
  const [glyph] =
    [...FRACTIONS].find(([, fraction]) => Math.abs((value % 1) - fraction) < 0.005) ?? [];
  if (glyph && !METRIC_UNIT_PATTERN.test(unitText)) return `${integerPart || ''}${glyph}`;
  return formatTypedNumber(value, languageTag, value < 1 ? 2 : 1);
}

function inflectUnit(unitText: string, isPlural: boolean): string {
  return unitText.replace(
    /[a-z]+/i,
    (word) =>
      UNIT_FORMS.find((forms) => forms.includes(word))?.[isPlural ? 1 : 0] ?? word,
  );
}

/** Multiplies the leading quantity of `text`. A text without one is returned unchanged. */
export function scalePortionText(text: string, factor: number, languageTag: string) {
  const { value, length } = parseQuantity(text, languageTag);
  const unitText = text.slice(length);
  if (factor === 1 || value === undefined || NON_QUANTITY_PATTERN.test(unitText)) {
    return text;
  }
  const quantity = value * factor;
  const scaledText =
    formatQuantity(quantity, unitText, languageTag) +
    inflectUnit(unitText, quantity >= 1.05);
  return countCodePoints(scaledText) <= LIMITS.portionTextLength.max ? scaledText : text;
}

function normalizeUnit(unitText: string): string {
  return inflectUnit(unitText.toLowerCase(), false).trim().replace(/s$/, '');
}

/** Returns the quantity of `toText` over that of `fromText`, if both have the same unit. */
export function calculatePortionRatio(
  fromText: string,
  toText: string,
  languageTag: string,
): number | undefined {
  const from = parseQuantity(fromText, languageTag);
  const to = parseQuantity(toText, languageTag);
  const unitText = toText.slice(to.length);
  const hasSameUnit =
    normalizeUnit(fromText.slice(from.length)) === normalizeUnit(unitText);
  if (!from.value || !to.value || !hasSameUnit || NON_QUANTITY_PATTERN.test(unitText)) {
    return undefined;
  }
  return to.value / from.value;
}

/** Whether `text` is a bare weight such as `150 g`, which would repeat the item's grams. */
export function isWeightInGrams(text: string): boolean {
  return /^[\d.,]+\s*(?:g|grams?)$/i.test(text);
}
