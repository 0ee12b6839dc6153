import type { LocalDate } from './dates';
import { calculateMacroShares, type Macro, sumMealNutrients } from './nutrition';
import type { Meal, Targets } from './records';

export interface NutrientProgress {
  eaten: number;
  target?: number;
  /** The share of the day's energy, from 0 to 1; drawn in place of a missing target. */
  energyShare: number;
}

/** Decoded by widgets/ios/Snapshot.swift and by WidgetSnapshot.kt in widgets/android. */
export interface WidgetSnapshot {
  /** The widget shows zeros on any other day. */
  date: LocalDate;
  kcal: NutrientProgress;
  protein: NutrientProgress;
  carbs: NutrientProgress;
  fat: NutrientProgress;
}

export function buildWidgetSnapshot(
  date: LocalDate,
  meals: readonly Meal[],
  targets: Targets,
): WidgetSnapshot {
  const totals = sumMealNutrients(meals.filter((meal) => meal.localDate === date));
  const shares = calculateMacroShares(totals);
  const buildMacroProgress = (macro: Macro): NutrientProgress => ({
    eaten: Math.round(totals[macro]),
    target: targets[macro],
    energyShare: shares[macro],
  });
  return {
    date,
    kcal: { eaten: Math.round(totals.kcal), target: targets.kcal, energyShare: 1 },
    protein: buildMacroProgress('proteinG'),
    carbs: buildMacroProgress('carbsG'),
    fat: buildMacroProgress('fatG'),
  };
}
