import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayRing } from '../../components/nutrition/DayRing';
import { KcalText } from '../../components/nutrition/KcalText';
import { MacroLine } from '../../components/nutrition/MacroLine';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import type { DayRow } from './journalRows';

interface DayHeaderProps {
  row: DayRow;
  currentDate: LocalDate;
  targetKcal: number | undefined;
  onPress: (date: LocalDate) => void;
}

export const DayHeader = memo(function DayHeader({
  row: { date, totals },
  currentDate,
  targetKcal,
  onPress,
}: DayHeaderProps) {
  const { formatRelativeDate, formatKcal } = useFormatters();
  const title = formatRelativeDate(date, currentDate);
  return (
    <Touchable
      label={`${title}, ${formatKcal(totals.kcal)}`}
      onPress={() => onPress(date)}
      style={styles.header}
    >
      <View style={styles.line}>
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        <KcalText kcal={totals.kcal} />
        {targetKcal !== undefined && (
          <DayRing size={26} strokeWidth={4} kcal={totals.kcal} targetKcal={targetKcal} />
        )}
      </View>
      <MacroLine macros={totals} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: 10, paddingHorizontal: 2 },
  line: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
