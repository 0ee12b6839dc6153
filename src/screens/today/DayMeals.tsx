import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { MealRow } from '../../components/nutrition/MealRow';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { sumMealNutrients } from '../../domain/nutrition';
import { MEAL_TYPES, type Meal, type Stored } from '../../domain/records';
import { useFavoriteNames } from '../../hooks/useFavoriteNames';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

/** One day's meals, grouped by meal type. */
export function DayMeals({ meals }: { meals: Stored<Meal>[] }) {
  const navigation = useAppNavigation();
  const { formatKcal } = useFormatters();
  const favoriteNames = useFavoriteNames();
  const openMeal = useCallback(
    (mealId: string) => navigation.navigate('MealDetail', { mealId }),
    [navigation],
  );

  return MEAL_TYPES.map((mealType) => {
    const typeMeals = meals.filter((meal) => meal.mealType === mealType);
    if (typeMeals.length === 0) return null;
    return (
      <View key={mealType} style={styles.section}>
        <SectionHeader
          title={strings.common.mealTypes[mealType]}
          detail={formatKcal(sumMealNutrients(typeMeals).kcal)}
        />
        <MenuGroup>
          {typeMeals.map((meal, index) => (
            <MealRow
              // Keying by index updates the rows in place when the day changes.
              key={index}
              meal={meal}
              favoriteName={favoriteNames.get(meal.favoriteId)}
              onPress={openMeal}
            />
          ))}
        </MenuGroup>
      </View>
    );
  });
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
