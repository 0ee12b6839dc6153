const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential, with jitter so that devices do not return together after an outage. */
export function calculateRetryDelayMs(
  failureCount: number,
  random = Math.random(),
): number {
  const ceilingMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (ceilingMs * (1 + random)) / 2;
}
