import { MealRowSkeleton } from '../../components/nutrition/MealRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { MenuGroup } from '../../components/ui/MenuGroup';
import type { LocalDate } from '../../domain/dates';
import { sumMealNutrients } from '../../domain/nutrition';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useSelectedDayStore } from '../../navigation/selectedDay';
import { useMealsInRange } from '../../store/journalHooks';
import { DayMeals } from './DayMeals';
import { DayTotalsCard } from './DayTotalsCard';

/** The totals and the meals of `date`. */
export function DayContent({ date }: { date: LocalDate }) {
  const navigation = useAppNavigation();
  const selectedDayStore = useSelectedDayStore();
  const { meals, isLoaded } = useMealsInRange(date, date);
  const { empty } = strings.today;
  return (
    <>
      <DayTotalsCard totals={sumMealNutrients(meals)} />
      <DayMeals meals={meals} />
      {meals.length === 0 && !isLoaded && (
        <MenuGroup>
          <MealRowSkeleton />
          <MealRowSkeleton />
        </MenuGroup>
      )}
      {meals.length === 0 && isLoaded && (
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
      )}
    </>
  );
}
