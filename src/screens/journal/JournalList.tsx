import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { MealRowSkeleton } from '../../components/nutrition/MealRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { TAB_CONTENT_INSET } from '../../components/ui/Screen';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import type { FavoriteNames } from '../../hooks/useFavoriteNames';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useDayNavigation } from '../../navigation/selectedDay';
import { useTargets, type MealMonth } from '../../store/journalHooks';
import { spacing } from '../../theme/tokens';
import { DayHeader } from './DayHeader';
import type { JournalFilter, JournalRow } from './journalRows';
import { MealCell } from './MealCell';
import { useJournalRows } from './useJournalRows';

interface JournalListProps {
  months: readonly MealMonth[];
  isLoaded: boolean;
  favoriteNames: FavoriteNames;
  filter: JournalFilter;
  onClearFilter: () => void;
}

/** The height of rows to render beyond the viewport. FlashList's default varies by platform. */
const DRAW_DISTANCE = 250;

const getRowKey = (row: JournalRow) => row.key;
// A cell that is recycled within one meal type keeps its icon tile.
const getRowType = (row: JournalRow) => (row.type === 'day' ? 'day' : row.meal.mealType);

export function JournalList({
  months,
  isLoaded,
  favoriteNames,
  filter,
  onClearFilter,
}: JournalListProps) {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const { kcal: targetKcal } = useTargets();
  const { rows, isEmpty, loadNextPage } = useJournalRows(months, filter, favoriteNames);
  const listRef = useRef<FlashListRef<JournalRow>>(null);
  const { empty, noResults } = strings.journal;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  const openDay = useDayNavigation();
  const openMeal = (mealId: string) => navigation.navigate('MealDetail', { mealId });
  const renderRow = ({ item: row }: { item: JournalRow }) =>
    row.type === 'day' ? (
      <DayHeader
        row={row}
        currentDate={currentDate}
        targetKcal={targetKcal}
        onPress={openDay}
      />
    ) : (
      <MealCell
        meal={row.meal}
        isFirst={row.isFirst}
        isLast={row.isLast}
        favoriteName={favoriteNames.get(row.meal.favoriteId)}
        onPress={openMeal}
      />
    );

  const emptyState =
    months.length === 0 ? (
      <EmptyState
        icon="book"
        title={empty.title}
        message={empty.message}
        action={{
          label: empty.action,
          icon: 'add',
          onPress: () => navigation.navigate('AddMeal'),
        }}
      />
    ) : (
      <EmptyState
        icon="search"
        title={noResults.title}
        message={noResults.message}
        action={{ label: noResults.action, onPress: onClearFilter }}
      />
    );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // New meals arrive at the top and must be visible there.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListEmptyComponent={isLoaded && isEmpty ? emptyState : null}
      ListFooterComponent={isLoaded ? null : MealRowSkeleton}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingBottom: TAB_CONTENT_INSET,
  },
});
