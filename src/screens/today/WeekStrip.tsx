import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '../../domain/dates';
import { summarizeIntake } from '../../domain/intakeSummary';
import { useSelectionHandler } from '../../hooks/useSelectionHandler';
import { strings } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useMealsInRange, useTargets } from '../../store/journalHooks';
import { spacing } from '../../theme/tokens';
import { DayButton } from './DayButton';

interface WeekStripProps {
  selectedDate: LocalDate;
  currentDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

const SWIPE_DISTANCE = 24;

/** The week of `selectedDate`. A horizontal swipe moves by one week. */
export function WeekStrip({ selectedDate, currentDate, onSelectDate }: WeekStripProps) {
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
        {days.map(({ date, totals }, weekdayIndex) => (
          <DayButton
            key={weekdayIndex}
            date={date}
            currentDate={currentDate}
            kcal={totals?.kcal}
            targetKcal={targetKcal}
            isSelected={date === selectedDate}
            onSelect={onSelectDate}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', gap: spacing.xs } });
