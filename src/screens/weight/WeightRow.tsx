import { StyleSheet, View } from 'react-native';

import { CardSlice } from '../../components/ui/CardSlice';
import { Icon } from '../../components/ui/Icon';
import { NumberText, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { WrappingRow } from '../../components/ui/WrappingRow';
import type { LocalDate } from '../../domain/dates';
import type { Stored, WeightEntry } from '../../domain/records';
import type { WeightFormatter } from '../../domain/units';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';

interface WeightRowProps {
  entry: Stored<WeightEntry>;
  /** The next older entry; absent in the last row. */
  previousEntry: WeightEntry | undefined;
  isFirst: boolean;
  currentDate: LocalDate;
  weightFormatter: WeightFormatter;
  onPress: (entry: WeightEntry) => void;
}

export function WeightRow({
  entry,
  previousEntry,
  isFirst,
  currentDate,
  weightFormatter,
  onPress,
}: WeightRowProps) {
  const dateText = useFormatters().formatRelativeDate(entry.date, currentDate);
  const weightText = weightFormatter.formatWeight(entry.kg);
  const changeText =
    previousEntry && weightFormatter.formatChange(previousEntry.kg, entry.kg);
  const isPending = entry.syncState === 'pending';
  const figures = (
    <View style={styles.figures}>
      {isPending && <Icon name="cloud-upload-outline" color="textMuted" size={14} />}
      {!!changeText && (
        <NumberText variant="caption" color="textMuted">
          {changeText}
        </NumberText>
      )}
      <NumberText variant="bodyStrong">{weightText}</NumberText>
    </View>
  );

  return (
    <CardSlice isFirst={isFirst} isLast={!previousEntry}>
      <Touchable
        label={[dateText, weightText, changeText, isPending && strings.common.pendingSync]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onPress(entry)}
        style={styles.row}
      >
        <WrappingRow trailing={figures}>
          <Text variant="bodyStrong">{dateText}</Text>
        </WrappingRow>
        <Icon name="chevron-forward" color="textMuted" size={16} />
      </Touchable>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  figures: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
