import { MAX_RECORDING_DURATION_MS, type Recording } from '../../domain/recording';
import type { Recorder } from '../../services/audio';
import type { AppLifecycle } from '../../services/device';

const SAMPLE_INTERVAL_MS = 80;

export type RecordingProgress = Pick<Recording, 'durationMs' | 'levelsDb'>;

export interface RecordingSession {
  /** Resolves once the recorder has stopped, whatever the reason. */
  result: Promise<Recording>;
  /** Safe to call repeatedly, and before the recorder has started. */
  stop(): void;
}

/** Records until `stop`, the time limit, a system interruption or the app leaving the screen. */
export function startRecordingSession(
  recorder: Recorder,
  lifecycle: AppLifecycle,
  onProgress: (progress: RecordingProgress) => void,
): RecordingSession {
  // A stopped recorder reports a duration of 0, so the last sample is kept here.
  let progress: RecordingProgress = { durationMs: 0, levelsDb: [] };
  let end: (reason: Recording['endReason']) => void;
  const ended = new Promise<Recording['endReason']>((resolve) => (end = resolve));

  function sampleRecorder() {
    const { isRecording, durationMs, levelDb } = recorder.getStatus();
    if (!isRecording) return end('interruption');
    const { levelsDb } = progress;
    progress = {
      durationMs,
      levelsDb: levelDb === undefined ? levelsDb : [...levelsDb, levelDb],
    };
    onProgress(progress);
    // The next sample would come after the limit.
    if (durationMs + SAMPLE_INTERVAL_MS >= MAX_RECORDING_DURATION_MS) end('timeLimit');
  }

  async function record(): Promise<Recording> {
    await recorder.start();
    const intervalId = setInterval(sampleRecorder, SAMPLE_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe((isForeground) => {
      if (!isForeground) end('interruption');
    });
    const endReason = await ended;
    clearInterval(intervalId);
    unsubscribe();
    return { ...(await recorder.stop()), ...progress, endReason };
  }

  return { result: record(), stop: () => end('user') };
}
