import { useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { durationsMs } from '../theme/tokens';

/** Returns a ref whose text gets the screen reader's focus when `isActive` becomes true. */
export function useScreenReaderFocus(isActive: boolean) {
  const { screenReader } = useServices();
  const textRef = useRef<Text>(null);
  useEffect(() => {
    if (!isActive) return;
    // A view cannot take the focus until its entering animation has brought it on screen.
    const timeoutId = setTimeout(() => {
      if (textRef.current) screenReader.moveFocus(textRef.current);
    }, durationsMs.long);
    return () => clearTimeout(timeoutId);
  }, [isActive, screenReader]);
  return textRef;
}
