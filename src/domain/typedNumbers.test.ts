import fc from 'fast-check';

import { LIMITS } from './records';
import {
  createOptionalTypedNumberSchema,
  createTypedNumberSchema,
  formatTypedNumber,
  parseTypedNumber,
  preserveUneditedValue,
} from './typedNumbers';

const FUZZ_OPTIONS = { seed: 20270110, numRuns: 500 };
const languageTags = fc.constantFrom(
  'en-US',
  'de-DE',
  'fr-FR',
  'de-CH',
  'ar-EG',
  'hi-IN',
);

describe('parseTypedNumber', () => {
  it.each([
    ['12,5', 'en-US', 12.5],
    ['12.5', 'en-US', 12.5],
    ['12,5', 'de-DE', 12.5],
    ['12.5', 'de-DE', 12.5],
    [' 12.5 ', 'en-US', 12.5],
    ['.5', 'en-US', 0.5],
    ['12.', 'en-US', 12],
    ['1,200', 'en-US', 1200],
    ['1.200', 'de-DE', 1200],
    ['1.200', 'en-US', 1.2],
    ['1,200', 'de-DE', 1.2],
    ['0,125', 'en-US', 0.125],
    ['1,200.5', 'de-DE', 1200.5],
    ['1.200,5', 'en-US', 1200.5],
    ['1 200,5', 'fr-FR', 1200.5],
    ['1’200', 'de-CH', 1200],
    ['١٢٫٥', 'ar-EG', 12.5],
    ['１２．５', 'ja-JP', 12.5],
  ])('parses %j in %s as %d', (text, languageTag, expected) => {
    expect(parseTypedNumber(text, languageTag)).toBe(expected);
  });

  it.each(['', '.', 'abc', '-5', '1e3', '0x10', 'Infinity', '1.2.3', '1,200,5', '1 2'])(
    'rejects %j',
    (text) => {
      expect(parseTypedNumber(text, 'en-US')).toBeUndefined();
    },
  );

  it('returns a finite non-negative number or undefined for any text', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'0123456789.,- e٣'), maxLength: 400 }),
    );
    fc.assert(
      fc.property(texts, languageTags, (text, languageTag) => {
        const actual = parseTypedNumber(text, languageTag) ?? 0;
        expect(Number.isFinite(actual) && actual >= 0).toBe(true);
      }),
      FUZZ_OPTIONS,
    );
  });

  it('parses what the locale itself prints', () => {
    fc.assert(
      fc.property(fc.nat(999_999), languageTags, (tenths, languageTag) => {
        const expected = tenths / 10;
        const text = new Intl.NumberFormat(languageTag).format(expected);
        expect(parseTypedNumber(text, languageTag)).toBe(expected);
      }),
      FUZZ_OPTIONS,
    );
  });
});

describe('formatTypedNumber', () => {
  it.each([
    [1200, 'en-US', '1200'],
    [214.5, 'de-DE', '214,5'],
    [12.649, 'en-US', '12.6'],
    [undefined, 'en-US', ''],
  ])('formats %p in %s as %j', (value, languageTag, expected) => {
    expect(formatTypedNumber(value, languageTag)).toBe(expected);
  });
});

describe('typed number schemas', () => {
  const rules = { languageTag: 'en-US', range: LIMITS.itemKcal, message: '0 to 5,000' };

  it.each(['abc', '-5', '1e3', '5001', ''])('reports the range for %j', (text) => {
    const actual = createTypedNumberSchema(rules).safeParse(text).error?.issues;
    expect(actual).toMatchObject([{ message: '0 to 5,000' }]);
  });

  it.each([
    ['0', 0],
    ['5,000', 5000],
  ])('accepts the bound %j', (text, expected) => {
    expect(createTypedNumberSchema(rules).parse(text)).toBe(expected);
  });

  it('gives undefined for a blank optional field', () => {
    expect(createOptionalTypedNumberSchema(rules).parse(' ')).toBeUndefined();
  });

  it('rounds an integer field', () => {
    expect(createTypedNumberSchema({ ...rules, isInteger: true }).parse('60,6')).toBe(61);
  });
});

describe('preserveUneditedValue', () => {
  it('keeps any stored value through an untouched field', () => {
    const values = fc.double({ min: 0, max: 5000, noNaN: true });
    fc.assert(
      fc.property(values, languageTags, (expected, languageTag) => {
        const text = formatTypedNumber(expected, languageTag);
        const typedValue = parseTypedNumber(text, languageTag);
        expect(preserveUneditedValue(typedValue, expected)).toBe(expected);
      }),
      FUZZ_OPTIONS,
    );
  });

  it('takes an edited value', () => {
    expect(preserveUneditedValue(12.7, 12.649)).toBe(12.7);
  });
});

test.each([
  ['2.100', 'en-US'],
  ['2,100', 'de-DE'],
])('an integer field reads %j in %s as 2100', (text, languageTag) => {
  const range = { min: 1, max: 10000 };
  const schema = createTypedNumberSchema({
    languageTag,
    range,
    message: '',
    isInteger: true,
  });

  expect(schema.parse(text)).toBe(2100);
});
