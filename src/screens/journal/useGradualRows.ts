import { startTransition, useEffect, useState } from 'react';

const ROWS_PER_RENDER = 3;
/** Fills a tall phone and the list's draw distance. */
const GRADUAL_ROW_COUNT = 15;

/**
 * Passes the first screenful of `rows` to a new list a few at a time. Given all at once,
 * FlashList renders and measures them in one task that input cannot interrupt.
 */
export function useGradualRows<Row>(rows: readonly Row[]) {
  const [rowCount, setRowCount] = useState(0);
  const isComplete = rowCount > GRADUAL_ROW_COUNT;

  useEffect(() => {
    if (!isComplete) startTransition(() => setRowCount(rowCount + ROWS_PER_RENDER));
  }, [rowCount, isComplete]);

  return { revealedRows: isComplete ? rows : rows.slice(0, rowCount), isComplete };
}
