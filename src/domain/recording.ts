export const MAX_RECORDING_DURATION_MS = 60_000;

/** A temporary voice recording. */
export interface Recording {
  uri: string;
  contentType: string;
  durationMs: number;
  /** The input level in dBFS, sampled at a fixed interval. */
  levelsDb: number[];
  endReason: 'user' | 'timeLimit' | 'interruption';
}

/** Speech at arm's length peaks well above this level; a muted microphone stays below. */
const SILENCE_THRESHOLD_DB = -55;
const FULL_SCALE_DB = -10;

/** A recording without measurements is not known to be silent. */
export function isSilent(levelsDb: readonly number[]): boolean {
  return levelsDb.length > 0 && Math.max(...levelsDb) < SILENCE_THRESHOLD_DB;
}

/** Maps dBFS to an amplitude from 0 to 1. */
function normalizeLevel(levelDb: number): number {
  const amplitude =
    (levelDb - SILENCE_THRESHOLD_DB) / (FULL_SCALE_DB - SILENCE_THRESHOLD_DB);
  return Math.min(1, Math.max(0, amplitude));
}

/** Returns the latest `count` amplitudes, padded with leading zeros. */
export function getRecentAmplitudes(
  levelsDb: readonly number[],
  count: number,
): number[] {
  const amplitudes = levelsDb.slice(-count).map(normalizeLevel);
  return [...Array<number>(count - amplitudes.length).fill(0), ...amplitudes];
}

/** Divides the recording into `count` intervals and returns the mean amplitude of each. */
export function getMeanAmplitudes(levelsDb: readonly number[], count: number): number[] {
  const intervalLength = levelsDb.length / count;
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor(index * intervalLength);
    const end = Math.max(start + 1, Math.floor((index + 1) * intervalLength));
    const amplitudes = levelsDb.slice(start, end).map(normalizeLevel);
    return amplitudes.reduce((sum, amplitude) => sum + amplitude, 0) / (end - start);
  });
}
