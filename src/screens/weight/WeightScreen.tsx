export function WeightScreen() {
  return null;
}
