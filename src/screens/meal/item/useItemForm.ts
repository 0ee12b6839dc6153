import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import { NUTRIENTS, type Nutrients } from '../../../domain/nutrition';
import {
  changeAmounts,
  changeGrams,
  multiplyPortion,
  scaleToTypedPortion,
  startPortionEdit,
  type ItemAmounts,
  type PortionEdit,
} from '../../../domain/portions';
import { mealItemSchema, type MealItem } from '../../../domain/records';
import { formatTypedNumber } from '../../../domain/typedNumbers';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { createItemFormSchema, type ItemFormTexts } from './itemFormSchema';

const AMOUNT_FIELDS = ['portionText', 'grams', ...NUTRIENTS] as const;
type AmountField = (typeof AMOUNT_FIELDS)[number];

const EMPTY_AMOUNTS = { portionText: '', kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };

export interface ItemFormOptions {
  itemId: string;
  /** Absent for a new item. */
  initialItem?: MealItem;
  /** Called after each edit, without an item while a field is invalid. */
  onEdit: (item: MealItem | undefined) => void;
}

/** The fields hold rounded text; `edit` holds the exact amounts behind that text. */
export function useItemForm({ itemId, initialItem, onEdit }: ItemFormOptions) {
  const { languageTag } = useServices().locale;
  const formatters = useFormatters();
  const schema = useMemo(
    () => createItemFormSchema(languageTag, formatters),
    [languageTag, formatters],
  );
  const formatAmount = (amount: string | number | undefined) =>
    typeof amount === 'string' ? amount : formatTypedNumber(amount, languageTag);

  const [edit, setEdit] = useState(() =>
    startPortionEdit(initialItem ?? EMPTY_AMOUNTS, languageTag),
  );
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: Object.fromEntries(
      schema.keyof().options.map((field) => [field, formatAmount(initialItem?.[field])]),
    ) as ItemFormTexts,
  });

  function parseItem(amounts: ItemAmounts): MealItem | undefined {
    const values = schema.safeParse(form.getValues()).data;
    if (!values) return undefined;
    const item = { ...values, id: itemId };
    // An exact amount just past its limit displays as the limit, which then applies.
    return mealItemSchema.safeParse({ ...item, ...amounts }).data ?? item;
  }

  function applyEdit(nextEdit: PortionEdit, fieldsToWrite: readonly AmountField[] = []) {
    for (const field of fieldsToWrite) {
      form.setValue(field, formatAmount(nextEdit.current[field]), {
        shouldValidate: true,
      });
    }
    setEdit(nextEdit);
    onEdit(parseItem(nextEdit.current));
  }

  const listChangedFields = ({ current }: PortionEdit) =>
    AMOUNT_FIELDS.filter((field) => current[field] !== edit.current[field]);

  const applyScaledEdit = (nextEdit: PortionEdit) =>
    applyEdit(nextEdit, listChangedFields(nextEdit));
  const typedPortionEdit = scaleToTypedPortion(edit);

  return {
    form,
    amounts: edit.current,
    handleNameChange: () => applyEdit(edit),
    handlePortionTextChange: (portionText: string) =>
      applyEdit(changeAmounts(edit, { portionText })),
    handleGramsChange(text: string) {
      const nextEdit = changeGrams(edit, schema.shape.grams.safeParse(text).data);
      applyEdit(
        nextEdit,
        listChangedFields(nextEdit).filter((field) => field !== 'grams'),
      );
    },
    handleNutrientChange(field: keyof Nutrients, text: string) {
      const value = schema.shape[field].safeParse(text).data ?? 0;
      applyEdit(changeAmounts(edit, { [field]: value }));
    },
    setKcal: (kcal: number) => applyEdit(changeAmounts(edit, { kcal }), ['kcal']),
    multiplyAmounts: (multiplier: number) =>
      applyScaledEdit(multiplyPortion(edit, multiplier)),
    /** Absent unless the typed portion has another quantity than the numbers describe. */
    scaleToPortion: typedPortionEdit && (() => applyScaledEdit(typedPortionEdit)),
    fillFields(amounts: ItemAmounts, name = form.getValues('name')) {
      form.setValue('name', name, { shouldValidate: true });
      applyEdit(startPortionEdit(amounts, languageTag), AMOUNT_FIELDS);
    },
  };
}

export type ItemFormState = ReturnType<typeof useItemForm>;
