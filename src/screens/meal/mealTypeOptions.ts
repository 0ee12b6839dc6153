import { MEAL_TYPE_ICONS } from '../../components/nutrition/appearance';
import { MEAL_TYPES } from '../../domain/records';
import { strings } from '../../i18n';

export const MEAL_TYPE_OPTIONS = MEAL_TYPES.map((value) => ({
  value,
  label: strings.common.mealTypes[value],
  icon: MEAL_TYPE_ICONS[value].icon,
  iconColor: MEAL_TYPE_ICONS[value].color,
}));
