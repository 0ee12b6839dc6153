import type { Food, FoodPortion } from '../../../api/foods';
import { scaleNutrients } from '../../../domain/nutrition';
import type { ItemAmounts } from '../../../domain/portions';

export function calculateFoodAmounts(food: Food, portion: FoodPortion): ItemAmounts {
  return {
    ...scaleNutrients(food.per100g, portion.grams / 100),
    portionText: portion.text,
    grams: portion.grams,
  };
}
