export const MACROS = ['proteinG', 'carbsG', 'fatG'] as const;
export const NUTRIENTS = ['kcal', ...MACROS] as const;

export type Macro = (typeof MACROS)[number];
export type Macros = Record<Macro, number>;

export interface Nutrients extends Macros {
  kcal: number;
}

export const KCAL_PER_GRAM: Macros = { proteinG: 4, carbsG: 4, fatG: 9 };

/** The one function that derives totals; no total is stored. */
export function sumNutrients(entries: readonly Nutrients[]): Nutrients {
  const totals = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 };
  for (const entry of entries) {
    totals.kcal += entry.kcal;
    totals.proteinG += entry.proteinG;
    totals.carbsG += entry.carbsG;
    totals.fatG += entry.fatG;
  }
  return totals;
}

export function sumMealNutrients(
  meals: readonly { items: readonly Nutrients[] }[],
): Nutrients {
  return sumNutrients(meals.map((meal) => sumNutrients(meal.items)));
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return {
    kcal: nutrients.kcal * factor,
    proteinG: nutrients.proteinG * factor,
    carbsG: nutrients.carbsG * factor,
    fatG: nutrients.fatG * factor,
  };
}

export function calculateMacroKcal(macros: Macros): number {
  return MACROS.reduce((sum, macro) => sum + macros[macro] * KCAL_PER_GRAM[macro], 0);
}

/** Returns `value / total`, or 0 when `total` is 0. */
export function calculateRatio(value: number, total: number): number {
  return total > 0 ? value / total : 0;
}

/** Returns each macro's share of the energy, from 0 to 1. */
export function calculateMacroShares(macros: Macros): Macros {
  const totalKcal = calculateMacroKcal(macros);
  const getShare = (macro: Macro) =>
    calculateRatio(macros[macro] * KCAL_PER_GRAM[macro], totalKcal);
  return {
    proteinG: getShare('proteinG'),
    carbsG: getShare('carbsG'),
    fatG: getShare('fatG'),
  };
}
