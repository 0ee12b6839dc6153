import { DEFAULT_TARGETS } from '../domain/records';
import { buildMeal, buildMealItem } from '../testing/recordBuilders';
import type { ReportData } from './reportData';
import { createReportHtml } from './reportHtml';

function createReport(overrides: Partial<ReportData>): string {
  return createReportHtml({
    range: { start: '2027-01-04', end: '2027-01-10' },
    meals: [buildMeal()],
    weights: [],
    targets: DEFAULT_TARGETS,
    units: 'metric',
    locale: { languageTag: 'en-US', uses24HourClock: true },
    ...overrides,
  });
}

function getReportText(overrides: Partial<ReportData>): string {
  return createReport(overrides)
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

const buildMealOf = (localDate: string, kcal: number) =>
  buildMeal({ localDate, items: [buildMealItem({ kcal })] });

test('prints markup in a name or portion literally', () => {
  const item = buildMealItem({ name: '<b>soup</b>', portionText: '<i>1 & ½' });

  const actual = createReport({ meals: [buildMeal({ items: [item] })] });

  expect(actual).toContain('>&lt;b&gt;soup&lt;/b&gt;<');
  expect(actual).toContain('>&lt;i&gt;1 &amp; ½<');
});

test('lists a day with its meals, items and total', () => {
  const meals = [buildMeal(), buildMeal({ mealType: 'snack' })];
  const expected = [
    'Sunday, January 10, 2027 Grams kcal Protein g Carbs g Fat g',
    'Breakfast 08:00 143 13 1 10 Egg 2 large 100 143 13 1 10',
    'Snack 08:00 143 13 1 10 Egg 2 large 100 143 13 1 10',
    'Day total 286 25 1 19',
  ].join(' ');

  expect(getReportText({ meals })).toContain(expected);
});

test('averages over the logged days only', () => {
  const meals = [buildMealOf('2027-01-04', 1000), buildMealOf('2027-01-10', 2000)];

  const actual = getReportText({ meals });

  expect(actual).toContain('Days logged: 2 of 7');
  expect(actual).toContain('Calories 1,500 kcal per logged day');
});

test('compares the average with each target that is set', () => {
  const targets = { kcal: 2100, fatG: 5, source: 'manual' } as const;
  const expected = 'Calories 2,100 kcal 143 kcal −1,957 kcal Fat 5 g 10 g +5 g';

  expect(getReportText({ targets })).toContain(expected);
});

test('says when no targets are set', () => {
  expect(getReportText({})).toContain('No targets are set.');
});

test('lists weights in the chosen units, with the change', () => {
  const weights = [
    { date: '2027-01-04', kg: 73 },
    { date: '2027-01-10', kg: 72 },
  ];

  const actual = getReportText({ weights, units: 'imperial' });

  expect(actual).toContain('160.9 lb to 158.7 lb (−2.2 lb)');
  expect(actual).toContain('Jan 4, 2027 160.9 lb Jan 10, 2027 158.7 lb');
});

test('charts a long range by week', () => {
  const range = { start: '2026-01-11', end: '2027-01-10' };

  expect(createReport({ range }).match(/<rect/g)).toHaveLength(53);
});

const water = buildMealItem({ kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 });
const weightOn = (date: string) => ({ date, kg: 72 });

test.each<[string, Partial<ReportData>]>([
  ['only water', { meals: [buildMeal({ items: [water] })] }],
  ['one weight and no meals', { meals: [], weights: [weightOn('2027-01-04')] }],
  ['an unchanged weight', { weights: [weightOn('2027-01-04'), weightOn('2027-01-05')] }],
])('prints only finite numbers for %s', (_, overrides) => {
  expect(createReport(overrides)).not.toMatch(/NaN|Infinity|undefined/);
});
