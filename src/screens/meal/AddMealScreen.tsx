export function AddMealScreen() {
  return null;
}
