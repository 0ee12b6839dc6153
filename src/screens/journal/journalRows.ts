import type { LocalDate } from '../../domain/dates';
import { sumMealNutrients, type Nutrients } from '../../domain/nutrition';
import type { Meal, MealType, Stored } from '../../domain/records';
import { normalizeSearchText, parseSearchTerms } from '../../domain/search';
import type { FavoriteNames } from '../../hooks/useFavoriteNames';
import type { MealMonth } from '../../store/journalHooks';
import { memoizeByReference } from '../../domain/memoize';

export interface DayRow {
  type: 'day';
  key: string;
  date: LocalDate;
  /** The whole day's totals, whatever the filter hides. */
  totals: Nutrients;
}

export interface MealEntryRow {
  type: 'meal';
  key: string;
  meal: Stored<Meal>;
  isFirst: boolean;
  isLast: boolean;
}

export type JournalRow = DayRow | MealEntryRow;

export interface JournalFilter {
  query: string;
  mealType?: MealType;
}

interface IndexedDay {
  row: DayRow;
  /** Newest first. */
  entries: { meal: Stored<Meal>; searchText: string }[];
}

/** Groups a month by day, newest first. An edit rebuilds the index of its own month only. */
export const getMonthIndex = memoizeByReference((month: MealMonth): IndexedDay[] => {
  const mealsByDate = new Map<LocalDate, Stored<Meal>[]>();
  for (const meal of month.meals) {
    mealsByDate.set(meal.localDate, [meal, ...(mealsByDate.get(meal.localDate) ?? [])]);
  }
  return Array.from(mealsByDate, ([date, meals]): IndexedDay => ({
    row: { type: 'day', key: date, date, totals: sumMealNutrients(meals) },
    entries: meals.map((meal) => ({
      meal,
      searchText: normalizeSearchText(
        [meal.sourceText, ...meal.items.map((item) => item.name)].join('\n'),
      ),
    })),
  })).reverse();
});

function createMatcher({ query, mealType }: JournalFilter, favoriteNames: FavoriteNames) {
  const terms = parseSearchTerms(query);
  // A meal is titled by its favorite, so that name is searched too.
  const titles = new Map(
    Array.from(favoriteNames, ([id, name]) => [id, normalizeSearchText(name)]),
  );
  return ({ meal, searchText }: IndexedDay['entries'][number]) =>
    (mealType === undefined || meal.mealType === mealType) &&
    terms.every(
      (term) => searchText.includes(term) || titles.get(meal.favoriteId)?.includes(term),
    );
}

/** Lists the rows of the newest `maxDayCount` days that have a matching meal. */
export function listJournalRows(
  months: readonly MealMonth[],
  filter: JournalFilter,
  favoriteNames: FavoriteNames,
  maxDayCount: number,
): { rows: JournalRow[]; hasMore: boolean } {
  const matchesFilter = createMatcher(filter, favoriteNames);
  const rows: JournalRow[] = [];
  let dayCount = 0;
  for (const month of months) {
    for (const day of getMonthIndex(month)) {
      const entries = day.entries.filter(matchesFilter);
      if (entries.length === 0) continue;
      if (dayCount === maxDayCount) return { rows, hasMore: true };
      dayCount += 1;
      rows.push(
        day.row,
        ...entries.map(({ meal }, index): MealEntryRow => ({
          type: 'meal',
          key: meal.id,
          meal,
          isFirst: index === 0,
          isLast: index === entries.length - 1,
        })),
      );
    }
  }
  return { rows, hasMore: false };
}
