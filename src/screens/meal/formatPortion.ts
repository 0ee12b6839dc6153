import type { ItemAmounts } from '../../domain/portions';
import { isWeightInGrams } from '../../domain/portionText';
import type { Formatters } from '../../i18n/formatters';

/** Returns "2 large · 100 g", or whichever part the item has. */
export function formatPortion(
  { portionText, grams }: ItemAmounts,
  { formatGrams }: Formatters,
): string {
  if (grams === undefined) return portionText;
  if (portionText === '' || isWeightInGrams(portionText)) return formatGrams(grams);
  return `${portionText} · ${formatGrams(grams)}`;
}
