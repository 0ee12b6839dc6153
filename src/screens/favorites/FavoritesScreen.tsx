import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { showErrorToast, showToast } from '../../components/ui/toast';
import { searchFavorites } from '../../domain/favoriteSearch';
import type { Favorite } from '../../domain/records';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useFavorites, useJournalActions } from '../../store/journalHooks';
import { spacing } from '../../theme/tokens';
import { useQuickLog } from '../meal/useQuickLog';
import { FavoriteOptions } from './FavoriteOptions';
import { FavoriteRow } from './FavoriteRow';

/**
 * Returns the favorites with the usage that they had when the screen opened. Otherwise a
 * logged favorite would move to the top, and a double tap would log its neighbor.
 */
function useFavoritesInStableOrder() {
  const favorites = useFavorites();
  const [lastUses] = useState(
    () => new Map(favorites.map(({ id, lastUsedAt }) => [id, lastUsedAt])),
  );
  return favorites.map((favorite) => ({
    ...favorite,
    lastUsedAt: lastUses.get(favorite.id),
  }));
}

export function FavoritesScreen({ route, navigation }: ScreenProps<'Favorites'>) {
  const pickFor = route.params?.pickFor;
  const favorites = useFavoritesInStableOrder();
  const { saveFavorite, deleteFavorite } = useJournalActions();
  const logMeal = useQuickLog();
  const [query, setQuery] = useState('');
  const [optionsFavoriteId, setOptionsFavoriteId] = useState<string>();
  const optionsFavorite = favorites.find(({ id }) => id === optionsFavoriteId);
  const matches = searchFavorites(favorites, query);
  const text = strings.favorites;

  async function logFavorite(favorite: Favorite) {
    const isLogged = await logMeal(favorite, pickFor);
    if (isLogged && pickFor) navigation.popToTop();
  }

  function deleteWithUndo(favorite: Favorite) {
    const undo = () => saveFavorite(favorite).catch(showErrorToast);
    const action = { label: strings.common.undo, onPress: undo };
    deleteFavorite(favorite.id).then(
      () => showToast({ message: text.deleted(favorite.name), action }),
      showErrorToast,
    );
  }

  const header = <ScreenHeader title={pickFor ? text.pickerTitle : text.title} />;

  if (favorites.length === 0) {
    const action = pickFor
      ? { label: text.empty.pickerAction, onPress: navigation.goBack }
      : { label: text.empty.action, onPress: () => navigation.navigate('AddMeal') };
    return (
      <Screen header={header}>
        <EmptyState {...text.empty} icon="star" iconColor="fat" action={action} />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          label={text.search}
          value={query}
          onChangeText={setQuery}
          autoFocus={!!pickFor}
        />
        {matches.length > 0 && (
          <SectionHeader
            title={query ? text.results : text.recentlyUsed}
            detail={text.tapToLog}
          />
        )}
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item: favorite }) => (
          <FavoriteRow
            // The key keeps a recycled cell from inheriting an open swipe.
            key={favorite.id}
            favorite={favorite}
            onLog={() => logFavorite(favorite)}
            onDelete={() => deleteWithUndo(favorite)}
            onOpenOptions={() => setOptionsFavoriteId(favorite.id)}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            {...text.noResults}
            icon="search"
            action={{ label: text.noResults.action, onPress: () => setQuery('') }}
          />
        }
      />
      {optionsFavorite && (
        <FavoriteOptions
          favorite={optionsFavorite}
          onDelete={() => deleteWithUndo(optionsFavorite)}
          onClose={() => setOptionsFavoriteId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    gap: spacing.block,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  list: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
