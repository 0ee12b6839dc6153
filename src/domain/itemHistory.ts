import { memoizeByReference } from './memoize';
import type { MealItem } from './records';
import { matchesSearchTerms, normalizeSearchText, parseSearchTerms } from './search';

interface HistoryMeal {
  items: readonly MealItem[];
  updatedAt: string;
}

interface HistoryMonth {
  meals: readonly HistoryMeal[];
}

interface HistoryEntry {
  normalizedName: string;
  /** The most recently saved item of this name. */
  item: MealItem;
  updatedAtMs: number;
  count: number;
}

/** One entry per distinct item name, most often logged first. */
export type ItemHistory = readonly HistoryEntry[];

function mergeEntry(
  entries: Map<string, HistoryEntry>,
  key: string,
  entry: HistoryEntry,
) {
  const existing = entries.get(key);
  if (!existing) {
    entries.set(key, { ...entry });
    return;
  }
  existing.count += entry.count;
  if (entry.updatedAtMs >= existing.updatedAtMs) {
    existing.item = entry.item;
    existing.updatedAtMs = entry.updatedAtMs;
  }
}

/**
 * Groups by the name as written, so that each distinct name is normalized once. A save
 * replaces one month, so only that month is indexed again.
 */
export const indexMonthItems = memoizeByReference(
  ({ meals }: HistoryMonth): HistoryEntry[] => {
    const entries = new Map<string, HistoryEntry>();
    for (const meal of meals) {
      const updatedAtMs = Date.parse(meal.updatedAt);
      for (const item of meal.items) {
        const normalizedName =
          entries.get(item.name)?.normalizedName ?? normalizeSearchText(item.name);
        mergeEntry(entries, item.name, { normalizedName, item, updatedAtMs, count: 1 });
      }
    }
    return [...entries.values()];
  },
);

export function buildItemHistory(months: readonly HistoryMonth[]): ItemHistory {
  const entries = new Map<string, HistoryEntry>();
  for (const month of months) {
    indexMonthItems(month).forEach((entry) =>
      mergeEntry(entries, entry.normalizedName, entry),
    );
  }
  return [...entries.values()].sort(
    (a, b) => b.count - a.count || b.updatedAtMs - a.updatedAtMs,
  );
}

/** Ranks the exact name, then names with a word that starts with `query`, then the rest. */
export function searchItemHistory(
  history: ItemHistory,
  query: string,
  limit: number,
): MealItem[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];
  const phrase = terms.join(' ');
  const laterWordPrefix = ` ${phrase}`;
  const matchers: ((name: string) => boolean)[] = [
    (name) => name === phrase,
    (name) => name.startsWith(phrase) || name.includes(laterWordPrefix),
    (name) => matchesSearchTerms(name, terms),
  ];
  const matches = new Set<MealItem>();
  for (const isMatch of matchers) {
    for (const entry of history) {
      if (matches.size === limit) break;
      if (isMatch(entry.normalizedName)) matches.add(entry.item);
    }
  }
  return [...matches];
}
