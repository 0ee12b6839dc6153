import { ApiError } from '../api/ApiError';
import { calculateRetryDelayMs } from './backoff';

export type SyncPhase = 'idle' | 'syncing' | 'error';

interface SyncSchedulerOptions {
  run: () => Promise<void>;
  canRun: () => boolean;
  onPhaseChange: (phase: SyncPhase) => void;
  signal: AbortSignal;
}

/**
 * Returns a function that requests a run. Runs never overlap: requests during a run lead
 * to one more. A failed run is retried with backoff until `signal` aborts.
 */
export function createSyncScheduler(options: SyncSchedulerOptions): () => void {
  const { run, canRun, onPhaseChange, signal } = options;
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  async function runWhileRequested(): Promise<void> {
    let phase: SyncPhase = 'idle';
    isRunning = true;
    onPhaseChange('syncing');
    while (isRequested && canRun() && !signal.aborted) {
      isRequested = false;
      clearTimeout(retryTimer);
      try {
        await run();
        failureCount = 0;
        phase = 'idle';
      } catch (error) {
        phase = 'error';
        scheduleRetry(error);
      }
    }
    isRunning = false;
    if (!signal.aborted) onPhaseChange(phase);
  }

  function scheduleRetry(error: unknown): void {
    if (signal.aborted) return;
    const retryAfterSeconds =
      error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
    const delayMs = Math.max(
      calculateRetryDelayMs(++failureCount),
      retryAfterSeconds * 1000,
    );
    retryTimer = setTimeout(requestRun, delayMs);
  }

  function requestRun(): void {
    isRequested = true;
    if (!isRunning && canRun() && !signal.aborted) void runWhileRequested();
  }

  return requestRun;
}
