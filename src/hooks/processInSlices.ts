const SLICE_DURATION_MS = 8;

/**
 * Calls `processItem` for each item in short tasks, so that input and rendering run in between.
 * Returns a function that cancels the remaining work.
 */
export function processInSlices<Item>(
  items: readonly Item[],
  processItem: (item: Item) => unknown,
  onComplete?: () => void,
): () => void {
  const remainingItems = [...items];
  const interval = setInterval(() => {
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    while (remainingItems.length > 0 && performance.now() < deadlineMs) {
      processItem(remainingItems.shift() as Item);
    }
    if (remainingItems.length > 0) return;
    clearInterval(interval);
    onComplete?.();
  }, 0);
  return () => clearInterval(interval);
}
