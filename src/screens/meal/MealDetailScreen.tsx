export function MealDetailScreen() {
  return null;
}
