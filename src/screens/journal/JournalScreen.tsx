import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ComponentProps,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { MealRowSkeleton } from '../../components/nutrition/MealRow';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { useFavoriteNames } from '../../hooks/useFavoriteNames';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAllMeals } from '../../store/journalHooks';
import { spacing } from '../../theme/tokens';
import { JournalList } from './JournalList';
import type { JournalFilter } from './journalRows';
import { MealTypeFilter } from './MealTypeFilter';

type ListProps = Omit<ComponentProps<typeof JournalList>, 'onClearFilter'>;

const NO_FILTER: JournalFilter = { query: '' };

export function JournalScreen() {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const { months, isLoaded } = useAllMeals();
  const favoriteNames = useFavoriteNames();
  // The list follows in a render of lower priority, so that opening the tab, typing and a
  // save on another screen do not wait for it.
  const listProps = useDeferredValue<ListProps | null>(
    useMemo(
      () => ({ months, isLoaded, favoriteNames, filter }),
      [months, isLoaded, favoriteNames, filter],
    ),
    null,
  );
  const clearFilter = useCallback(() => setFilter(NO_FILTER), []);

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title={strings.journal.title}
          action={
            <IconButton
              icon="star-outline"
              label={strings.journal.favorites}
              onPress={() => navigation.navigate('Favorites')}
            />
          }
        />
      }
    >
      <View style={styles.inset}>
        <SearchField
          label={strings.journal.search}
          value={filter.query}
          onChangeText={(query) => setFilter({ ...filter, query })}
        />
      </View>
      <MealTypeFilter
        value={filter.mealType}
        onChange={(mealType) => setFilter({ ...filter, mealType })}
      />
      {listProps ? (
        <JournalList {...listProps} onClearFilter={clearFilter} />
      ) : (
        <View style={styles.inset}>
          <MealRowSkeleton />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
