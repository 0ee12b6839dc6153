import {
  startTransition,
  useCallback,
  useDeferredValue,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Food } from '../../../api/foods';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { strings } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { AmountFields } from './AmountFields';
import { FoodSuggestions, type Suggestion } from './FoodSuggestions';
import { PortionChips } from './PortionChips';
import { useItemForm, type ItemFormOptions, type ItemFormState } from './useItemForm';

interface ItemFormProps extends ItemFormOptions {
  /** Called only when every field is valid; `onEdit` has already reported the item. */
  onDone: () => void;
}

export function ItemForm({ onDone, ...options }: ItemFormProps) {
  const itemForm = useItemForm(options);
  return (
    <>
      <NameSearch itemForm={itemForm} autoFocus={!options.initialItem}>
        <AmountFields itemForm={itemForm} />
      </NameSearch>
      <Button label={strings.common.done} onPress={itemForm.form.handleSubmit(onDone)} />
    </>
  );
}

interface NameSearchProps {
  itemForm: ItemFormState;
  autoFocus: boolean;
  /** The other fields. A keystroke does not render them, and focusing one ends the search. */
  children: ReactNode;
}

function NameSearch({ itemForm, autoFocus, children }: NameSearchProps) {
  const { form } = itemForm;
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const [food, setFood] = useState<Food>();
  // Suggestions read the whole journal, which a quick change of a number does not need.
  const [hasFocusedName, setHasFocusedName] = useState(false);

  const selectSuggestion = useCallback(
    (suggestion: Suggestion) => {
      Keyboard.dismiss();
      setSearchText('');
      setFood(suggestion.food);
      itemForm.fillFields(suggestion.amounts, suggestion.name);
    },
    [itemForm],
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={strings.meal.item.name}
        placeholder={strings.meal.item.namePlaceholder}
        autoFocus={autoFocus}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('kcal')}
        onFocus={() => startTransition(() => setHasFocusedName(true))}
        onChangeText={(name) => {
          setSearchText(name);
          itemForm.handleNameChange();
        }}
      />
      {(hasFocusedName || searchText !== '') && (
        <FoodSuggestions searchText={deferredSearchText} onSelect={selectSuggestion} />
      )}
      {food && searchText === '' && (
        <PortionChips
          food={food}
          amounts={itemForm.amounts}
          onSelect={itemForm.fillFields}
        />
      )}
      <View style={styles.fields} onFocus={() => setSearchText('')}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
