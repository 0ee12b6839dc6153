import { ScrollView, StyleSheet, View } from 'react-native';

import type { Food } from '../../../api/foods';
import { Chip } from '../../../components/ui/Chip';
import type { ItemAmounts } from '../../../domain/portions';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { calculateFoodAmounts } from './foodAmounts';

interface PortionChipsProps {
  food: Food;
  amounts: ItemAmounts;
  onSelect: (amounts: ItemAmounts) => void;
}

/** The household portions of a catalog food, the default first. */
export function PortionChips({ food, amounts, onSelect }: PortionChipsProps) {
  const portions = [
    food.defaultPortion,
    ...food.portions.filter(({ text }) => text !== food.defaultPortion.text),
  ];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View
        role="radiogroup"
        aria-label={strings.meal.item.portions}
        style={styles.chips}
      >
        {portions.map((portion, index) => (
          <Chip
            key={index}
            label={portion.text}
            isSelected={
              portion.text === amounts.portionText && portion.grams === amounts.grams
            }
            onPress={() => onSelect(calculateFoodAmounts(food, portion))}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.screen, marginVertical: -3 },
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: 3,
  },
});
