import { useServices } from '../services/ServicesContext';

/** Wraps `onSelect` with the light haptic that accompanies a selection. */
export function useSelectionHandler<Value>(onSelect: (value: Value) => void) {
  const { haptics } = useServices();
  return (value: Value) => {
    haptics.notifySelection();
    onSelect(value);
  };
}
