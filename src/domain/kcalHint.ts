import { calculateMacroKcal, type Nutrients } from './nutrition';

const MAX_RELATIVE_DIFFERENCE = 0.2;

/**
 * Returns the rounded kcal of the macros when `nutrients.kcal` is more than 20% away from
 * it. An item without macros gets no hint, because logging kcal alone is valid.
 */
export function getKcalHint(nutrients: Nutrients): number | undefined {
  const macroKcal = calculateMacroKcal(nutrients);
  const hintKcal = Math.round(macroKcal);
  const isMismatch =
    Math.abs(nutrients.kcal - macroKcal) > macroKcal * MAX_RELATIVE_DIFFERENCE &&
    Math.round(nutrients.kcal) !== hintKcal;
  return hintKcal > 0 && isMismatch ? hintKcal : undefined;
}
