import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DayRing } from '../../components/nutrition/DayRing';
import { NumberText, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '../../domain/dates';
import { summarizeIntake } from '../../domain/intakeSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useSelectionHandler } from '../../hooks/useSelectionHandler';
import { strings } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useMealsInRange, useTargets } from '../../store/journalHooks';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';

interface WeekStripProps {
  selectedDate: LocalDate;
  currentDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

const SWIPE_DISTANCE = 24;

/** The week of `selectedDate`. A horizontal swipe moves by one week. */
export function WeekStrip({ selectedDate, currentDate, onSelectDate }: WeekStripProps) {
  const styles = useStyles();
  const { formatDate, formatKcal } = useFormatters();
  const { kcal: targetKcal } = useTargets();
  const start = getWeekStart(selectedDate, useServices().locale.firstWeekday);
  const end = addDays(start, DAYS_PER_WEEK - 1);
  const { days } = summarizeIntake(useMealsInRange(start, end).meals, start, end);
  const selectDate = useSelectionHandler(onSelectDate);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      const date = addDays(selectedDate, -Math.sign(translationX) * DAYS_PER_WEEK);
      selectDate(date < currentDate ? date : currentDate);
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View role="radiogroup" aria-label={strings.today.week} style={styles.strip}>
        {days.map(({ date, totals }, weekdayIndex) => {
          const isSelected = date === selectedDate;
          const intake = totals ? formatKcal(totals.kcal) : strings.today.nothingLogged;
          return (
            <Touchable
              key={weekdayIndex}
              label={`${formatDate(date, 'long')}, ${intake}`}
              role="radio"
              aria-checked={isSelected}
              // After westward travel, a meal can lie on a day that has not begun here.
              disabled={date > currentDate && !totals}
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
              <DayRing
                size={34}
                strokeWidth={3}
                kcal={totals?.kcal ?? 0}
                targetKcal={targetKcal}
              >
                <NumberText variant="captionStrong" maxFontSizeMultiplier={1.2}>
                  {Number(date.slice(-2))}
                </NumberText>
              </DayRing>
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 7,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.primaryTint },
}));
