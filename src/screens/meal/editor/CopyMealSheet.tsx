import { DateTimeSheet } from '../../../components/ui/DateTimeSheet';
import {
  addDays,
  createMealTime,
  getClockTime,
  getEndOfDay,
  toInstant,
  toLocalDate,
} from '../../../domain/dates';
import type { Meal } from '../../../domain/records';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { strings } from '../../../i18n';
import { useQuickLog } from '../useQuickLog';

interface CopyMealSheetProps {
  isOpen: boolean;
  meal: Meal;
  onClose: () => void;
}

/** Logs a copy of `meal` on a chosen day, at the same clock time. */
export function CopyMealSheet({ isOpen, meal, onClose }: CopyMealSheetProps) {
  const logMeal = useQuickLog();
  const currentDate = useCurrentDate();
  const initialDate = addDays(currentDate, meal.localDate === currentDate ? -1 : 0);

  function copyMeal(value: Date) {
    const mealTime = createMealTime(toInstant(toLocalDate(value), getClockTime(meal)));
    void logMeal(meal, { mealTime });
  }

  return (
    <DateTimeSheet
      isOpen={isOpen}
      title={strings.meal.detail.copy}
      mode="date"
      value={toInstant(initialDate)}
      maximumDate={getEndOfDay(currentDate)}
      confirmLabel={strings.meal.detail.copyConfirm}
      onConfirm={copyMeal}
      onClose={onClose}
    />
  );
}
