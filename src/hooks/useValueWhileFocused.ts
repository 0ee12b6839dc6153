import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

/**
 * Follows `value` at low priority while the screen is focused, and keeps the last one while it
 * is not, so that a hidden screen does not render for each save. `value` must keep its identity
 * between renders.
 */
export function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && lastValue !== value) setLastValue(value);
  return useDeferredValue(lastValue);
}
