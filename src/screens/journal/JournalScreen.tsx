import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { useFavoriteNames } from '../../hooks/useFavoriteNames';
import { useValueWhileFocused } from '../../hooks/useValueWhileFocused';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAllMeals } from '../../store/journalHooks';
import { spacing } from '../../theme/tokens';
import { JournalList } from './JournalList';
import type { JournalFilter } from './journalRows';
import { MealTypeFilter } from './MealTypeFilter';

const NO_FILTER: JournalFilter = { query: '' };

export function JournalScreen() {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState(NO_FILTER);
  const { months, isLoaded } = useValueWhileFocused(useAllMeals());
  const favoriteNames = useFavoriteNames();
  // The list follows in a render of lower priority, so that typing does not wait for it.
  const listFilter = useDeferredValue(filter);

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
      <JournalList
        months={months}
        isLoaded={isLoaded}
        favoriteNames={favoriteNames}
        filter={listFilter}
        onClearFilter={() => setFilter(NO_FILTER)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
