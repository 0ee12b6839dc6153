import { useRef } from 'react';

import { showErrorToast, showToast } from '../../components/ui/toast';
import { toLocalDate, type LocalDate, type MealTime } from '../../domain/dates';
import { createMealFrom, isFavorite, type MealSource } from '../../domain/mealCopies';
import { getDefaultMealTime, getDefaultMealType } from '../../domain/mealDefaults';
import type { MealType } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { formatMealTitle } from '../../i18n/mealTitle';
import { useServices } from '../../services/ServicesContext';
import { useJournalActions } from '../../store/journalHooks';

const DOUBLE_TAP_WINDOW_MS = 700;

interface QuickLogTarget {
  /** Defaults to today. */
  date?: LocalDate;
  /** Defaults to a meal's own type, and to the time of day for a favorite. */
  mealType?: MealType;
  /** Replaces `date` and the default time. */
  mealTime?: MealTime;
}

/**
 * Returns a function that logs a copy of a favorite or a meal and offers Undo. It resolves
 * to false after a failed write, and for the second tap of a double tap.
 */
export function useQuickLog() {
  const { saveMeal, deleteMeal } = useJournalActions();
  const { haptics } = useServices();
  const { formatRelativeDate } = useFormatters();
  const blockedSourceIdsRef = useRef(new Set<string>());

  function formatMessage(source: MealSource, date: LocalDate, today: LocalDate): string {
    const title = isFavorite(source) ? source.name : formatMealTitle(source.items);
    const { logged, loggedFor } = strings.meal.quickLog;
    return date === today
      ? logged(title)
      : loggedFor(title, formatRelativeDate(date, today));
  }

  async function saveCopy(source: MealSource, target: QuickLogTarget): Promise<void> {
    const now = new Date();
    const today = toLocalDate(now);
    const mealType =
      target.mealType ?? (isFavorite(source) ? getDefaultMealType(now) : source.mealType);
    const mealTime =
      target.mealTime ?? getDefaultMealTime(target.date ?? today, mealType, now);
    const meal = createMealFrom(source, mealType, mealTime);
    await saveMeal(meal);
    haptics.notifySuccess();
    showToast({
      message: formatMessage(source, meal.localDate, today),
      action: {
        label: strings.common.undo,
        onPress: () => deleteMeal(meal.id).catch(showErrorToast),
      },
    });
  }

  return function logMeal(source: MealSource, target: QuickLogTarget = {}) {
    const blockedSourceIds = blockedSourceIdsRef.current;
    if (blockedSourceIds.has(source.id)) return Promise.resolve(false);
    blockedSourceIds.add(source.id);
    return saveCopy(source, target)
      .then(() => true)
      .catch((error) => {
        showErrorToast(error);
        return false;
      })
      .finally(() =>
        setTimeout(() => blockedSourceIds.delete(source.id), DOUBLE_TAP_WINDOW_MS),
      );
  };
}
