import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Food } from '../../../api/foods';
import { KcalText } from '../../../components/nutrition/KcalText';
import { Icon } from '../../../components/ui/Icon';
import { MenuGroup } from '../../../components/ui/MenuGroup';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { WrappingRow } from '../../../components/ui/WrappingRow';
import type { ItemAmounts } from '../../../domain/portions';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSelectionHandler } from '../../../hooks/useSelectionHandler';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { formatPortion } from '../formatPortion';
import { calculateFoodAmounts } from './foodAmounts';
import { useFoodSuggestions, type FoodSuggestionResults } from './useFoodSuggestions';

export interface Suggestion {
  id: string;
  name: string;
  amounts: ItemAmounts;
  /** Absent for one of the user's own items. */
  food?: Food;
}

interface FoodSuggestionsProps {
  searchText: string;
  onSelect: (suggestion: Suggestion) => void;
}

function getNote({ pastItems, foods, catalogStatus }: FoodSuggestionResults) {
  const { catalogCredit, catalogOffline, catalogError, noMatches } = strings.meal.item;
  if (foods.length > 0) return catalogCredit;
  if (catalogStatus === 'offline') return catalogOffline;
  if (catalogStatus === 'error') return catalogError;
  return catalogStatus === 'success' && pastItems.length === 0 ? noMatches : undefined;
}

export const FoodSuggestions = memo(function FoodSuggestions({
  searchText,
  onSelect,
}: FoodSuggestionsProps) {
  const results = useFoodSuggestions(searchText);
  const suggestions: Suggestion[] = [
    ...results.pastItems.map((item) => ({
      id: item.name,
      name: item.name,
      amounts: item,
    })),
    ...results.foods.map((food) => ({
      id: food.id,
      name: food.name,
      amounts: calculateFoodAmounts(food, food.defaultPortion),
      food,
    })),
  ];
  const note = getNote(results);
  return (
    <>
      {suggestions.length > 0 && (
        <MenuGroup>
          {suggestions.map((suggestion) => (
            <SuggestionRow
              key={suggestion.id}
              suggestion={suggestion}
              onSelect={onSelect}
            />
          ))}
        </MenuGroup>
      )}
      {!!note && (
        <Text variant="small" color="textMuted" style={styles.note}>
          {note}
        </Text>
      )}
    </>
  );
});

interface SuggestionRowProps extends Pick<FoodSuggestionsProps, 'onSelect'> {
  suggestion: Suggestion;
}

function SuggestionRow({ suggestion, onSelect }: SuggestionRowProps) {
  const formatters = useFormatters();
  const selectSuggestion = useSelectionHandler(onSelect);
  const { name, amounts, food } = suggestion;
  const portion = formatPortion(amounts, formatters);
  const origin = food ? undefined : strings.meal.item.loggedBefore;
  return (
    <Touchable
      label={[name, portion, formatters.formatKcal(amounts.kcal), origin]
        .filter(Boolean)
        .join(', ')}
      onPress={() => selectSuggestion(suggestion)}
      style={styles.row}
    >
      <Icon
        name={food ? 'search' : 'time-outline'}
        color={food ? 'textMuted' : 'primary'}
        size={17}
      />
      <WrappingRow trailing={<KcalText kcal={amounts.kcal} />}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {portion !== '' && (
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {portion}
          </Text>
        )}
      </WrappingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  note: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
