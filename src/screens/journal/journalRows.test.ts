import { buildMeal, buildMealItem } from '../../testing/recordBuilders';
import { listJournalRows } from './journalRows';

const soup = buildMeal({
  localDate: '2026-12-31',
  items: [buildMealItem({ name: 'Phở' })],
});
const breakfast = buildMeal({ localDate: '2027-01-02', favoriteId: 'favorite-id' });
const dinner = buildMeal({
  localDate: '2027-01-02',
  mealType: 'dinner',
  sourceText: 'Omelette',
});
const months = [
  { month: '2027-01', meals: [breakfast, dinner] },
  { month: '2026-12', meals: [soup] },
];
const favoriteNames = new Map([['favorite-id', 'Usual breakfast']]);

function listRowKeys(filter, maxDayCount = 30) {
  return listJournalRows(months, filter, favoriteNames, maxDayCount).rows.map(
    ({ key }) => key,
  );
}

test('lists days and their meals newest first', () => {
  const expected = ['2027-01-02', dinner.id, breakfast.id, '2026-12-31', soup.id];

  expect(listRowKeys({ query: '' })).toEqual(expected);
});

test.each([
  ['an item name', 'pho', soup],
  ['the meal text', 'OMELETTE', dinner],
  ['the favorite name', 'usual egg', breakfast],
])('finds a meal by %s', (_field, query, expected) => {
  expect(listRowKeys({ query })).toEqual([expected.localDate, expected.id]);
});

test('filters by meal type', () => {
  expect(listRowKeys({ query: '', mealType: 'dinner' })).toEqual([
    '2027-01-02',
    dinner.id,
  ]);
});

test('a filtered day keeps the totals of all its meals', () => {
  const { rows } = listJournalRows(months, { query: 'omelette' }, favoriteNames, 30);

  expect(rows[0].totals.kcal).toBe(286);
});

test('a page ends after maxDayCount days', () => {
  expect(listRowKeys({ query: '' }, 1)).toEqual(['2027-01-02', dinner.id, breakfast.id]);
});
