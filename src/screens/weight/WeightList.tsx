import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/ui/SectionHeader';
import type { Stored, WeightEntry } from '../../domain/records';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { WeightRow } from './WeightRow';
import { WeightSummary } from './WeightSummary';

interface WeightListProps {
  /** Oldest first. */
  entries: readonly Stored<WeightEntry>[];
  latest: WeightEntry;
  onEdit: (entry: WeightEntry) => void;
}

/** Memoized so that opening the form does not redraw the chart and the rows. */
export const WeightList = memo(function WeightList({
  entries,
  latest,
  onEdit,
}: WeightListProps) {
  const currentDate = useCurrentDate();
  const weightFormatter = useWeightFormatter();
  const rows = useMemo(
    () =>
      entries
        .map((entry, index) => ({ entry, previousEntry: entries[index - 1] }))
        .reverse(),
    [entries],
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ entry }) => entry.date}
      // A new entry must appear at the top, not above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <WeightSummary entries={entries} latest={latest} />
          <SectionHeader title={strings.weight.history} />
        </View>
      }
      renderItem={({ item, index }) => (
        <WeightRow
          {...item}
          isFirst={index === 0}
          currentDate={currentDate}
          weightFormatter={weightFormatter}
          onPress={onEdit}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.block, marginBottom: spacing.sm },
});
