import { MealRowSkeleton } from '../../components/nutrition/MealRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { MenuGroup } from '../../components/ui/MenuGroup';
import type { LocalDate } from '../../domain/dates';
import { MEAL_TYPES } from '../../domain/records';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useSelectedDayStore } from '../../navigation/selectedDay';
import { useMealsInRange } from '../../store/journalHooks';
import { MealSection } from './MealSection';

/** The meals of `date`, grouped by meal type. */
export function DayMeals({ date }: { date: LocalDate }) {
  const navigation = useAppNavigation();
  const selectedDayStore = useSelectedDayStore();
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
