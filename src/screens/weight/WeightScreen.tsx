import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import type { WeightEntry } from '../../domain/records';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { strings } from '../../i18n';
import { useWeights } from '../../store/journalHooks';
import { spacing } from '../../theme/tokens';
import { WeightRow } from './WeightRow';
import { WeightSheet } from './WeightSheet';
import { WeightSummary } from './WeightSummary';

export function WeightScreen() {
  const entries = useWeights();
  const currentDate = useCurrentDate();
  const weightFormatter = useWeightFormatter();
  const [editor, setEditor] = useState<{ entry?: WeightEntry }>();
  const rows = useMemo(
    () =>
      entries
        .map((entry, index) => ({ entry, previousEntry: entries[index - 1] }))
        .reverse(),
    [entries],
  );
  const latest = entries.at(-1);

  return (
    <Screen
      header={<ScreenHeader title={strings.weight.title} />}
      footer={<Button label={strings.weight.add} onPress={() => setEditor({})} />}
      isScrollable={!latest}
    >
      {latest ? (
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
              onPress={(entry) => setEditor({ entry })}
            />
          )}
        />
      ) : (
        <EmptyState icon="scale" iconColor="protein" {...strings.weight.empty} />
      )}
      {editor && (
        <WeightSheet entry={editor.entry} onClose={() => setEditor(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  header: { gap: spacing.block, marginBottom: spacing.sm },
});
