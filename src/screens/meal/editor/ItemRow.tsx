import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { KcalText } from '../../../components/nutrition/KcalText';
import { MacroLine } from '../../../components/nutrition/MacroLine';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { WrappingRow } from '../../../components/ui/WrappingRow';
import { calculateMacroKcal } from '../../../domain/nutrition';
import type { MealItem } from '../../../domain/records';
import { useFormatters } from '../../../hooks/useFormatters';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { formatPortion } from '../formatPortion';

interface ItemRowProps {
  item: MealItem;
  onPress: (item: MealItem) => void;
}

export const ItemRow = memo(function ItemRow({ item, onPress }: ItemRowProps) {
  const formatters = useFormatters();
  const portion = formatPortion(item, formatters);
  const hasNoValues = !item.grams && item.kcal === 0 && calculateMacroKcal(item) === 0;
  const description = [item.name, portion, formatters.formatKcal(item.kcal)]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      label={strings.meal.editor.editItem(description)}
      onPress={() => onPress(item)}
      style={styles.row}
    >
      <WrappingRow trailing={<KcalText kcal={item.kcal} />}>
        <Text variant="bodyStrong">{item.name}</Text>
        {portion !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {portion}
          </Text>
        )}
        {hasNoValues ? (
          <Text variant="small" color="warning">
            {strings.meal.editor.needsValues}
          </Text>
        ) : (
          <MacroLine macros={item} />
        )}
      </WrappingRow>
      <Icon name="chevron-forward" color="textMuted" size={16} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
