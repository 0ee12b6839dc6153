import { StyleSheet, View } from 'react-native';

import { CardSlice } from '../../components/ui/CardSlice';
import { Icon } from '../../components/ui/Icon';
import { NumberText, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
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

  return (
    <CardSlice isFirst={isFirst} isLast={!previousEntry}>
      <Touchable
        label={[dateText, weightText, changeText, isPending && strings.common.pendingSync]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onPress(entry)}
        style={styles.row}
      >
        <Text variant="bodyStrong" style={styles.date}>
          {dateText}
        </Text>
        {isPending && <Icon name="cloud-upload-outline" color="textMuted" size={14} />}
        <View style={styles.figures}>
          <NumberText variant="caption" color="textMuted">
            {changeText}
          </NumberText>
          <NumberText variant="bodyStrong">{weightText}</NumberText>
        </View>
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
  date: { flex: 1 },
  figures: {
    maxWidth: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
});
