import { StyleSheet, View } from 'react-native';

import { MealRowSkeleton } from '../../../components/nutrition/MealRow';
import { MenuGroup } from '../../../components/ui/MenuGroup';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { addDays, type LocalDate } from '../../../domain/dates';
import {
  findFrequentMeals,
  FREQUENT_MEAL_WINDOW_DAYS,
} from '../../../domain/frequentMeals';
import { isFavorite, type MealSource } from '../../../domain/mealCopies';
import type { MealType } from '../../../domain/records';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { useValueWhileFocused } from '../../../hooks/useValueWhileFocused';
import { strings } from '../../../i18n';
import { formatItemNames, formatMealTitle } from '../../../i18n/mealTitle';
import { useAppNavigation } from '../../../navigation/routes';
import { useFavorites, useMealsInRange } from '../../../store/journalHooks';
import { spacing } from '../../../theme/tokens';
import { useQuickLog } from '../useQuickLog';
import { MealShortcutRow } from './MealShortcutRow';

export function FrequentMeals({
  date,
  mealType,
}: {
  date: LocalDate;
  mealType: MealType;
}) {
  const navigation = useAppNavigation();
  const logMeal = useQuickLog();
  const { formatRelativeDate } = useFormatters();
  const currentDate = useCurrentDate();
  const favorites = useFavorites();
  const { meals, isLoaded } = useValueWhileFocused(
    useMealsInRange(addDays(currentDate, -FREQUENT_MEAL_WINDOW_DAYS), currentDate),
  );
  // Ranking a partly loaded range would reorder the rows during a tap.
  const sources = isLoaded ? findFrequentMeals(meals, favorites, mealType) : [];
  const text = strings.meal.add;

  async function logAndClose(source: MealSource) {
    if (await logMeal(source, { date, mealType })) navigation.popToTop();
  }

  function getRowProps(source: MealSource) {
    return isFavorite(source)
      ? ({
          title: source.name,
          detail: formatItemNames(source.items),
          icon: 'star',
          iconColor: 'fat',
        } as const)
      : ({
          title: formatMealTitle(source.items),
          detail: formatRelativeDate(source.localDate, currentDate),
          icon: 'time-outline',
          iconColor: 'textMuted',
        } as const);
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={text.frequentMeals}
        action={
          <TextButton
            isCompact
            label={text.fromFavorites}
            onPress={() =>
              navigation.navigate('Favorites', { pickFor: { date, mealType } })
            }
          />
        }
      />
      <MenuGroup>
        {!isLoaded && <MealRowSkeleton />}
        {isLoaded && sources.length === 0 && (
          <Text variant="caption" color="textMuted" style={styles.note}>
            {text.noFrequentMeals(strings.common.mealTypes[mealType])}
          </Text>
        )}
        {sources.map((source) => (
          <MealShortcutRow
            key={source.id}
            {...getRowProps(source)}
            items={source.items}
            actionIcon="add"
            formatLabel={text.logMeal}
            onPress={() => logAndClose(source)}
          />
        ))}
      </MenuGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  note: { paddingVertical: spacing.lg },
});
