import { startTransition, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that gets `onLayout`; 0 until it is measured. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  return {
    width,
    // A chart mounts with its width, in a render that input can interrupt.
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      startTransition(() => setWidth(layout.width)),
  };
}
