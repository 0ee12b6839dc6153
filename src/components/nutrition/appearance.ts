import type { Macro } from '../../domain/nutrition';
import type { MealType } from '../../domain/records';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../ui/Icon';

export const MACRO_COLORS: Record<Macro, ColorName> = {
  proteinG: 'protein',
  carbsG: 'carbs',
  fatG: 'fat',
};

export const MEAL_TYPE_ICONS: Record<MealType, { icon: IconName; color: ColorName }> = {
  breakfast: { icon: 'cafe', color: 'fat' },
  lunch: { icon: 'sunny', color: 'primary' },
  dinner: { icon: 'moon', color: 'protein' },
  snack: { icon: 'nutrition', color: 'carbs' },
};
