import type { MealItem } from './records';
import { matchesSearchTerms, normalizeSearchText, parseSearchTerms } from './search';

interface HistoryMeal {
  items: readonly MealItem[];
  updatedAt: string;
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

// A save replaces one month's array, so only that month is indexed again.
const entriesByMonth = new WeakMap<readonly HistoryMeal[], HistoryEntry[]>();

function mergeEntry(entries: Map<string, HistoryEntry>, entry: HistoryEntry) {
  const existing = entries.get(entry.normalizedName);
  if (!existing) {
    entries.set(entry.normalizedName, entry);
    return;
  }
  const latest = entry.updatedAtMs >= existing.updatedAtMs ? entry : existing;
  entries.set(entry.normalizedName, { ...latest, count: existing.count + entry.count });
}

function indexMonth(meals: readonly HistoryMeal[]): HistoryEntry[] {
  const cachedEntries = entriesByMonth.get(meals);
  if (cachedEntries) return cachedEntries;
  const entries = new Map<string, HistoryEntry>();
  for (const meal of meals) {
    const updatedAtMs = Date.parse(meal.updatedAt);
    for (const item of meal.items) {
      const normalizedName = normalizeSearchText(item.name);
      mergeEntry(entries, { normalizedName, item, updatedAtMs, count: 1 });
    }
  }
  const monthEntries = [...entries.values()];
  entriesByMonth.set(meals, monthEntries);
  return monthEntries;
}

export function buildItemHistory(
  months: readonly { meals: readonly HistoryMeal[] }[],
): ItemHistory {
  const entries = new Map<string, HistoryEntry>();
  for (const { meals } of months) {
    indexMonth(meals).forEach((entry) => mergeEntry(entries, entry));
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
  const exactMatches: MealItem[] = [];
  const prefixMatches: MealItem[] = [];
  const otherMatches: MealItem[] = [];
  for (const { normalizedName: name, item } of history) {
    if (!matchesSearchTerms(name, terms)) continue;
    if (name === phrase) exactMatches.push(item);
    else if (name.startsWith(phrase) || name.includes(` ${phrase}`))
      prefixMatches.push(item);
    else otherMatches.push(item);
  }
  return exactMatches.concat(prefixMatches, otherMatches).slice(0, limit);
}
