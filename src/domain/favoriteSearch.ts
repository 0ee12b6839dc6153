import type { Favorite } from './records';
import { matchesSearchTerms, normalizeSearchText, parseSearchTerms } from './search';

type UsedFavorite = Favorite & { lastUsedAt?: string };

const getActivityTime = (favorite: UsedFavorite) =>
  Date.parse(favorite.lastUsedAt ?? favorite.createdAt);

/** Returns the favorites whose name and item names match `query`, most recently used first. */
export function searchFavorites<Entry extends UsedFavorite>(
  favorites: readonly Entry[],
  query: string,
): Entry[] {
  const terms = parseSearchTerms(query);
  return favorites
    .filter((favorite) => {
      const names = [favorite, ...favorite.items].map(({ name }) => name);
      return matchesSearchTerms(normalizeSearchText(names.join('\n')), terms);
    })
    .sort((left, right) => getActivityTime(right) - getActivityTime(left));
}
