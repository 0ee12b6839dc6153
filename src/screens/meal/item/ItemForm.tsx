import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Food } from '../../../api/foods';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { strings } from '../../../i18n';
import { AmountFields } from './AmountFields';
import { FoodSuggestions, type Suggestion } from './FoodSuggestions';
import { PortionChips } from './PortionChips';
import { useFoodSuggestions } from './useFoodSuggestions';
import { useItemForm, type ItemFormOptions } from './useItemForm';

interface ItemFormProps extends ItemFormOptions {
  /** Called only when every field is valid; `onEdit` has already reported the item. */
  onDone: () => void;
}

export function ItemForm({ onDone, ...options }: ItemFormProps) {
  const itemForm = useItemForm(options);
  const { form } = itemForm;
  const [searchText, setSearchText] = useState('');
  const [food, setFood] = useState<Food>();
  const suggestionResults = useFoodSuggestions(searchText);

  function selectSuggestion(suggestion: Suggestion) {
    Keyboard.dismiss();
    setSearchText('');
    setFood(suggestion.food);
    itemForm.fillFields(suggestion.amounts, suggestion.name);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={strings.meal.item.name}
        placeholder={strings.meal.item.namePlaceholder}
        autoFocus={!options.initialItem}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('kcal')}
        onChangeText={(name) => {
          setSearchText(name);
          itemForm.handleNameChange();
        }}
      />
      <FoodSuggestions results={suggestionResults} onSelect={selectSuggestion} />
      {food && searchText === '' && (
        <PortionChips
          food={food}
          amounts={itemForm.amounts}
          onSelect={itemForm.fillFields}
        />
      )}
      <AmountFields itemForm={itemForm} onFocus={() => setSearchText('')} />
      <Button label={strings.common.done} onPress={form.handleSubmit(onDone)} />
    </>
  );
}
