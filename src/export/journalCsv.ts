import Papa from 'papaparse';

import { getClockTime, serializeClockTime } from '../domain/dates';
import type { Meal } from '../domain/records';

const COLUMNS = [
  'date',
  'time',
  'meal_type',
  'item',
  'portion',
  'grams',
  'kcal',
  'protein_g',
  'carbs_g',
  'fat_g',
];

// Quoted even without a comma, because some locales split cells on semicolons.
const QUOTED_COLUMNS = COLUMNS.map((column) => ['item', 'portion'].includes(column));

// Without it, Excel on Windows reads the file in the system code page.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses multi-line text and the full-width signs.
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;

/** Not three decimals: a spreadsheet in German reads `47.667` as 47667. */
function roundToHundredth(value: number): number {
  return Math.round(value * 100) / 100;
}

function createItemRows(meal: Meal) {
  const time = serializeClockTime(getClockTime(meal));
  return meal.items.map((item) => [
    meal.localDate,
    time,
    meal.mealType,
    item.name,
    item.portionText,
    item.grams === undefined ? undefined : roundToHundredth(item.grams),
    roundToHundredth(item.kcal),
    roundToHundredth(item.proteinG),
    roundToHundredth(item.carbsG),
    roundToHundredth(item.fatG),
  ]);
}

/** Returns a header and one row per item, in the order of `meals`. */
export function createJournalCsv(meals: readonly Meal[]): string {
  const rows = Papa.unparse(meals.flatMap(createItemRows), {
    quotes: QUOTED_COLUMNS,
    escapeFormulae: FORMULA_START,
  });
  return `${BYTE_ORDER_MARK}${COLUMNS.join(',')}\r\n${rows}`;
}
