import { useRef, useState } from 'react';

import { showErrorToast } from '../../components/ui/toast';

/** Runs one action at a time, so that a double tap acts once, and shows its failure. */
export function useExclusiveAction() {
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showErrorToast(error);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning };
}
