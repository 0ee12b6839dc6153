import { memo } from 'react';

import { DayRing } from '../../components/nutrition/DayRing';
import { NumberText, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { LocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useSelectionHandler } from '../../hooks/useSelectionHandler';
import { strings } from '../../i18n';
import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/tokens';

interface DayButtonProps {
  date: LocalDate;
  currentDate: LocalDate;
  /** Undefined when the day has no meal. */
  kcal: number | undefined;
  targetKcal: number | undefined;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

export const DayButton = memo(function DayButton({
  date,
  currentDate,
  kcal,
  targetKcal,
  isSelected,
  onSelect,
}: DayButtonProps) {
  const styles = useStyles();
  const { formatDate, formatKcal } = useFormatters();
  const selectDate = useSelectionHandler(onSelect);
  const intake = kcal === undefined ? strings.today.nothingLogged : formatKcal(kcal);
  return (
    <Touchable
      label={`${formatDate(date, 'long')}, ${intake}`}
      role="radio"
      aria-checked={isSelected}
      // After westward travel, a meal can lie on a day that has not begun here.
      disabled={date > currentDate && kcal === undefined}
      onPress={() => selectDate(date)}
      style={[styles.day, isSelected && styles.selected]}
    >
      <Text
        variant="tab"
        color={date === currentDate ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDate(date, 'weekdayInitial')}
      </Text>
      <DayRing size={34} strokeWidth={3} kcal={kcal ?? 0} targetKcal={targetKcal}>
        <NumberText variant="captionStrong" maxFontSizeMultiplier={1.2}>
          {Number(date.slice(-2))}
        </NumberText>
      </DayRing>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 7,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.primaryTint },
}));
