import { View } from 'react-native';

import { Divider } from '../../components/ui/Divider';
import { Icon } from '../../components/ui/Icon';
import { NumberText, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { LocalDate } from '../../domain/dates';
import type { Stored, WeightEntry } from '../../domain/records';
import type { WeightFormatter } from '../../domain/units';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';

interface WeightRowProps {
  entry: Stored<WeightEntry>;
  /** The next older entry; absent in the last row. */
  previousEntry: WeightEntry | undefined;
  isFirst: boolean;
  currentDate: LocalDate;
  weightFormatter: WeightFormatter;
  onPress: (entry: WeightEntry) => void;
}

/** The rows together form one card, because a recycling list cannot wrap them in one. */
export function WeightRow({
  entry,
  previousEntry,
  isFirst,
  currentDate,
  weightFormatter,
  onPress,
}: WeightRowProps) {
  const styles = useStyles();
  const dateText = useFormatters().formatRelativeDate(entry.date, currentDate);
  const weightText = weightFormatter.formatWeight(entry.kg);
  const changeText =
    previousEntry && weightFormatter.formatChange(previousEntry.kg, entry.kg);
  const isPending = entry.syncState === 'pending';

  return (
    <View style={[styles.cell, isFirst && styles.first, !previousEntry && styles.last]}>
      {!isFirst && <Divider />}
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
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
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
}));
