import Papa from 'papaparse';

import type { MealItem } from '../domain/records';
import { buildMeal, buildMealItem } from '../testing/recordBuilders';
import { createJournalCsv } from './journalCsv';

function exportItem(overrides: Partial<MealItem>) {
  const csv = createJournalCsv([buildMeal({ items: [buildMealItem(overrides)] })]);
  return Papa.parse<Record<string, string>>(csv, { header: true }).data;
}

test('writes a byte order mark, the header and one row per item', () => {
  const toast = buildMealItem({ name: 'Toast', portionText: '', grams: undefined });
  const expected = [
    '\uFEFFdate,time,meal_type,item,portion,grams,kcal,protein_g,carbs_g,fat_g',
    '2027-01-10,08:00,breakfast,"Egg","2 large",100,143,12.6,0.7,9.5',
    '2027-01-10,08:00,breakfast,"Toast","",,143,12.6,0.7,9.5',
  ].join('\r\n');

  const actual = createJournalCsv([buildMeal({ items: [buildMealItem(), toast] })]);

  expect(actual).toBe(expected);
});

test.each(['Mac, "extra" cheese', 'Phở', 'Soup\nwith bread', 'Rice; beans'])(
  'keeps %j in one cell',
  (name) => {
    expect(exportItem({ name })).toMatchObject([{ item: name, portion: '2 large' }]);
  },
);

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '=1+\n1'])(
  'marks the name and portion %j as text',
  (text) => {
    const expected = [{ item: `'${text}`, portion: `'${text}` }];

    expect(exportItem({ name: text, portionText: text })).toMatchObject(expected);
  },
);

test('rounds a scaled value to two decimals', () => {
  expect(exportItem({ kcal: 143 / 3 })).toMatchObject([{ kcal: '47.67' }]);
});

test('writes the date and clock time of the place where the meal was eaten', () => {
  const meal = buildMeal({
    eatenAt: '2027-01-09T10:10:00.000Z',
    localDate: '2027-01-10',
    utcOffsetMinutes: 14 * 60,
  });

  expect(createJournalCsv([meal])).toContain('\r\n2027-01-10,00:10,');
});
