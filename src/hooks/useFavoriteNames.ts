import { useMemo } from 'react';

import { useFavorites } from '../store/journalHooks';

export type FavoriteNames = ReadonlyMap<string | undefined, string>;

/** Maps a favorite's ID to its name, which titles the meals logged from it. */
export function useFavoriteNames(): FavoriteNames {
  const favorites = useFavorites();
  return useMemo(() => new Map(favorites.map(({ id, name }) => [id, name])), [favorites]);
}
