import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_REGULAR_HEIGHT = 700;

/** Whether Add has to shrink its controls to keep the frequent meals in view. */
export function useIsCompactLayout(): boolean {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height } = useWindowDimensions();
  return isKeyboardVisible || height < MIN_REGULAR_HEIGHT;
}
