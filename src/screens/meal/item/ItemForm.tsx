import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Food } from '../../../api/foods';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { strings } from '../../../i18n';
import { AmountFields } from './AmountFields';
import { FoodSuggestions, type Suggestion } from './FoodSuggestions';
import { PortionChips } from './PortionChips';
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
  // Suggestions read the whole journal, which a quick change of a number does not need.
  const [hasFocusedName, setHasFocusedName] = useState(false);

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
        onFocus={() => setHasFocusedName(true)}
        onChangeText={(name) => {
          setSearchText(name);
          itemForm.handleNameChange();
        }}
      />
      {(hasFocusedName || searchText !== '') && (
        <FoodSuggestions searchText={searchText} onSelect={selectSuggestion} />
      )}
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
