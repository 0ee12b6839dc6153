import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale, below which long words start to break. */
const MIN_SCALED_WIDTH = 220;

/** Whether the text is so large for this window that a row should omit its decoration. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
