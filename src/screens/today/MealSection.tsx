import { memo } from 'react';
import { shallow } from 'zustand/shallow';

import { MealRow } from '../../components/nutrition/MealRow';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { sumMealNutrients } from '../../domain/nutrition';
import type { Meal, MealType, Stored } from '../../domain/records';
import { useFavoriteNames } from '../../hooks/useFavoriteNames';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

interface MealSectionProps {
  mealType: MealType;
  meals: Stored<Meal>[];
}

function hasEqualProps(previous: MealSectionProps, next: MealSectionProps) {
  return previous.mealType === next.mealType && shallow(previous.meals, next.meals);
}

/** The meals of one type. A save renders only the section that it changes. */
export const MealSection = memo(function MealSection({
  mealType,
  meals,
}: MealSectionProps) {
  const navigation = useAppNavigation();
  const { formatKcal } = useFormatters();
  const favoriteNames = useFavoriteNames();
  const openMeal = (mealId: string) => navigation.navigate('MealDetail', { mealId });

  return (
    <MenuGroup
      title={strings.common.mealTypes[mealType]}
      detail={formatKcal(sumMealNutrients(meals).kcal)}
    >
      {meals.map((meal, index) => (
        <MealRow
          // Keying by index updates the rows in place when the day changes.
          key={index}
          meal={meal}
          favoriteName={favoriteNames.get(meal.favoriteId)}
          onPress={openMeal}
        />
      ))}
    </MenuGroup>
  );
}, hasEqualProps);
