import { useDeferredValue } from 'react';

import { MealRowSkeleton } from '../../components/nutrition/MealRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { MEAL_TYPES } from '../../domain/records';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useSelectedDate, useSelectedDayStore } from '../../navigation/selectedDay';
import { useMealsInRange } from '../../store/journalHooks';
import { MealSection } from './MealSection';

/** The meals of the selected day, grouped by meal type. */
export function DayMeals() {
  const navigation = useAppNavigation();
  const selectedDayStore = useSelectedDayStore();
  // The ring answers a change of day first, and the meals follow in an interruptible render.
  const date = useDeferredValue(useSelectedDate());
  const { meals, isLoaded } = useMealsInRange(date, date);
  const { empty } = strings.today;

  if (meals.length > 0) {
    return MEAL_TYPES.map((mealType) => {
      const typeMeals = meals.filter((meal) => meal.mealType === mealType);
      if (typeMeals.length === 0) return null;
      return <MealSection key={mealType} mealType={mealType} meals={typeMeals} />;
    });
  }
  if (!isLoaded) {
    return (
      <MenuGroup>
        <MealRowSkeleton />
        <MealRowSkeleton />
      </MenuGroup>
    );
  }
  return (
    <EmptyState
      icon="restaurant"
      title={empty.title}
      message={empty.message}
      action={{
        label: empty.action,
        icon: 'add',
        onPress: () => navigation.navigate('AddMeal', selectedDayStore.getState()),
      }}
    />
  );
}
