import { selectFavorites } from '../store/journal/selectors';
import { useJournalState } from '../store/useJournalState';

export type FavoriteNames = ReadonlyMap<string | undefined, string>;

/** Maps a favorite's ID to its name, which titles the meals logged from it. */
export function useFavoriteNames(): FavoriteNames {
  const favorites = useJournalState(selectFavorites);
  return new Map(favorites.map(({ id, name }) => [id, name]));
}
