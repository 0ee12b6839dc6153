import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { addDays, DAYS_PER_WEEK, getWeekStart } from '../../domain/dates';
import { summarizeIntake } from '../../domain/intakeSummary';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useSelectionHandler } from '../../hooks/useSelectionHandler';
import { strings } from '../../i18n';
import { useDaySelection, useSelectedDate } from '../../navigation/selectedDay';
import { useServices } from '../../services/ServicesContext';
import { useMealsInRange, useTargets } from '../../store/journalHooks';
import { spacing } from '../../theme/tokens';
import { DayButton } from './DayButton';

const SWIPE_DISTANCE = 24;

/** The week of the selected day. A horizontal swipe moves by one week. */
export function WeekStrip() {
  const currentDate = useCurrentDate();
  const selectedDate = useSelectedDate();
  const selectDate = useDaySelection();
  const { kcal: targetKcal } = useTargets();
  const start = getWeekStart(selectedDate, useServices().locale.firstWeekday);
  const end = addDays(start, DAYS_PER_WEEK - 1);
  const { days } = summarizeIntake(useMealsInRange(start, end).meals, start, end);
  const selectSwipedDate = useSelectionHandler(selectDate);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => {
      const date = addDays(selectedDate, -Math.sign(translationX) * DAYS_PER_WEEK);
      selectSwipedDate(date < currentDate ? date : currentDate);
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
            onSelect={selectDate}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ strip: { flexDirection: 'row', gap: spacing.xs } });
