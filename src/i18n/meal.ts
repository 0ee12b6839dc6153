export const mealStrings = {};
