import { startTransition, useEffect, useState } from 'react';

/** The first step measures the list, and the second gives FlashList its row heights. */
const ROW_COUNT_BY_STEP = [0, 2, 8];

/**
 * Passes `rows` to a new list in steps, each an interruptible render. Given all at once,
 * FlashList renders and measures a whole screenful in one task.
 */
export function useGradualRows<Row>(rows: readonly Row[]) {
  const [stepIndex, setStepIndex] = useState(0);
  const rowCount = ROW_COUNT_BY_STEP[stepIndex];
  const isComplete = rowCount === undefined;

  useEffect(() => {
    if (!isComplete) startTransition(() => setStepIndex(stepIndex + 1));
  }, [stepIndex, isComplete]);

  return { revealedRows: isComplete ? rows : rows.slice(0, rowCount), isComplete };
}
