import { scaleNutrients } from './nutrition';
import { calculatePortionRatio, scalePortionText } from './portionText';
import type { MealItem } from './records';

/** The fields of an item that change with its size. */
export type ItemAmounts = Omit<MealItem, 'id' | 'name'>;

/**
 * An item's amounts during editing. `current` is always derived from `baseline`, so that
 * intermediate values, such as 0 g while typing, lose nothing.
 */
export interface PortionEdit {
  baseline: ItemAmounts;
  /** The product of the multipliers applied to `baseline`. */
  factor: number;
  current: ItemAmounts;
  /** A portion text that the user typed already describes the new size. */
  isPortionTextTyped: boolean;
  /** The portion text that the numbers still describe, after only that text was typed. */
  previousPortionText?: string;
  languageTag: string;
}

function scaleAmounts(amounts: ItemAmounts, factor: number, languageTag: string) {
  return {
    ...scaleNutrients(amounts, factor),
    portionText: scalePortionText(amounts.portionText, factor, languageTag),
    grams: amounts.grams && amounts.grams * factor,
  };
}

export function startPortionEdit(amounts: ItemAmounts, languageTag: string): PortionEdit {
  const current = scaleAmounts(amounts, 1, languageTag);
  return {
    baseline: current,
    factor: 1,
    current,
    isPortionTextTyped: false,
    languageTag,
  };
}

/** Scales to `grams`. Without grams on either side, only the grams change. */
export function changeGrams(edit: PortionEdit, grams: number | undefined): PortionEdit {
  const { baseline, factor, languageTag } = edit;
  const nextFactor =
    baseline.grams && grams !== undefined ? grams / baseline.grams : factor;
  const current = { ...scaleAmounts(baseline, nextFactor, languageTag), grams };
  if (edit.isPortionTextTyped) current.portionText = edit.current.portionText;
  return { ...edit, current, previousPortionText: undefined };
}

/** Sets typed `changes` without scaling; later scaling starts from the result. */
export function changeAmounts(
  edit: PortionEdit,
  changes: Partial<Omit<ItemAmounts, 'grams'>>,
): PortionEdit {
  return {
    ...startPortionEdit({ ...edit.current, ...changes }, edit.languageTag),
    isPortionTextTyped: edit.isPortionTextTyped || 'portionText' in changes,
    previousPortionText:
      'portionText' in changes
        ? (edit.previousPortionText ?? edit.current.portionText)
        : undefined,
  };
}

export function multiplyPortion(edit: PortionEdit, multiplier: number): PortionEdit {
  const { languageTag } = edit;
  const hasTypedGrams =
    edit.current.grams !== scaleAmounts(edit.baseline, edit.factor, languageTag).grams;
  const start = hasTypedGrams ? changeAmounts(edit, {}) : edit;
  const factor = start.factor * multiplier;
  const current = scaleAmounts(start.baseline, factor, languageTag);
  return { ...start, factor, current, previousPortionText: undefined };
}

/**
 * Returns the edit whose numbers match a typed change of quantity, such as `2 large` to
 * `3 large`, or undefined when there is no such change.
 */
export function scaleToTypedPortion(edit: PortionEdit): PortionEdit | undefined {
  const { current, previousPortionText = '', languageTag } = edit;
  const { portionText } = current;
  const ratio = calculatePortionRatio(previousPortionText, portionText, languageTag);
  if (ratio === undefined || ratio === 1) return undefined;
  const amounts = { ...scaleAmounts(current, ratio, languageTag), portionText };
  return startPortionEdit(amounts, languageTag);
}
