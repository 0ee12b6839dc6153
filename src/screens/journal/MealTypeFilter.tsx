import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { MEAL_TYPES, type MealType } from '../../domain/records';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';

interface MealTypeFilterProps {
  value: MealType | undefined;
  onChange: (value: MealType | undefined) => void;
}

export function MealTypeFilter({ value, onChange }: MealTypeFilterProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={strings.journal.filter}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...MEAL_TYPES].map((mealType) => (
        <Chip
          key={mealType ?? 'all'}
          label={mealType ? strings.common.mealTypes[mealType] : strings.journal.allTypes}
          isSelected={mealType === value}
          onPress={() => onChange(mealType)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.block,
    paddingBottom: spacing.xs,
  },
});
