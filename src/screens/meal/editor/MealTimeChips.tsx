import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEAL_TYPE_ICONS } from '../../../components/nutrition/appearance';
import { Chip } from '../../../components/ui/Chip';
import { DateTimeSheet } from '../../../components/ui/DateTimeSheet';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import {
  getClockTime,
  getEndOfDay,
  toClockTime,
  toInstant,
  toLocalDate,
} from '../../../domain/dates';
import { changeMealTime } from '../../../domain/mealCopies';
import type { Meal } from '../../../domain/records';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { MEAL_TYPE_OPTIONS } from '../mealTypeOptions';

interface MealTimeChipsProps {
  meal: Meal;
  onChange: (changes: Partial<Meal>) => void;
}

/** The meal type and the date and time, each opening its picker. */
export function MealTimeChips({ meal, onChange }: MealTimeChipsProps) {
  const [openPicker, setOpenPicker] = useState<'mealType' | 'time'>();
  const currentDate = useCurrentDate();
  const { formatRelativeDate, formatMealTime } = useFormatters();
  const { icon, color } = MEAL_TYPE_ICONS[meal.mealType];
  const typeLabel = strings.common.mealTypes[meal.mealType];
  const timeLabel = `${formatRelativeDate(meal.localDate, currentDate)}, ${formatMealTime(meal)}`;
  // The picker works in the phone's time zone, so it gets the meal's own clock reading.
  const pickerValue = toInstant(meal.localDate, getClockTime(meal));
  const closePicker = () => setOpenPicker(undefined);

  function changeTime(value: Date) {
    if (value.getTime() === pickerValue.getTime()) return;
    onChange(changeMealTime(meal, toLocalDate(value), toClockTime(value)));
  }

  return (
    <View style={styles.row}>
      <Chip
        hasMenu
        icon={icon}
        iconColor={color}
        label={typeLabel}
        accessibilityLabel={`${strings.meal.mealType}: ${typeLabel}`}
        onPress={() => setOpenPicker('mealType')}
      />
      <Chip
        hasMenu
        icon="time-outline"
        label={timeLabel}
        accessibilityLabel={`${strings.meal.editor.dateAndTime}: ${timeLabel}`}
        onPress={() => setOpenPicker('time')}
      />
      <OptionSheet
        isOpen={openPicker === 'mealType'}
        title={strings.meal.mealType}
        options={MEAL_TYPE_OPTIONS}
        value={meal.mealType}
        onChange={(mealType) => onChange({ mealType })}
        onClose={closePicker}
      />
      <DateTimeSheet
        isOpen={openPicker === 'time'}
        title={strings.meal.editor.dateAndTime}
        mode="datetime"
        value={pickerValue}
        maximumDate={getEndOfDay(
          meal.localDate > currentDate ? meal.localDate : currentDate,
        )}
        onConfirm={changeTime}
        onClose={closePicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
