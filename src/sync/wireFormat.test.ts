import type { Entry } from '../store/journal/journalRecord';
import { buildMeal, buildMealItem } from '../testing/recordBuilders';
import { encodeChanges, splitIntoBatches } from './wireFormat';

function buildEntries(count: number, meal = buildMeal()): Entry[] {
  const record = { ...meal, updatedAt: meal.eatenAt, syncState: 'pending' as const };
  return Array.from({ length: count }, () => ({ type: 'meals', record }));
}

test('a batch holds at most 500 records', () => {
  const actual = [...splitIntoBatches(buildEntries(1001))].map((batch) => batch.length);

  expect(actual).toEqual([500, 500, 1]);
});

test('a batch of the largest meals stays under 4 MB', () => {
  const item = buildMealItem({ name: '卵'.repeat(80), portionText: '卵'.repeat(80) });
  const entries = buildEntries(100, buildMeal({ items: Array(100).fill(item) }));

  const byteCounts = [...splitIntoBatches(entries)].map(
    (batch) => new TextEncoder().encode(JSON.stringify(encodeChanges(batch))).length,
  );

  expect(Math.max(...byteCounts)).toBeLessThan(4_000_000);
});
