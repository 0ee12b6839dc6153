import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Recording } from '../../domain/recording';
import { useServices } from '../../services/ServicesContext';
import { startRecordingSession, type RecordingProgress } from './recordingSession';

export interface RecordingHandlers {
  onFinish: (recording: Recording) => void;
  onCancel: () => void;
  onFailure: () => void;
}

/** Records from mount. One handler is called, after the microphone has been released. */
export function useRecordingSession({
  onFinish,
  onCancel,
  onFailure,
}: RecordingHandlers) {
  const { audio, lifecycle } = useServices();
  const recorder = audio.useRecorder();
  const [progress, setProgress] = useState<RecordingProgress>({
    durationMs: 0,
    levelsDb: [],
  });
  const stopRef = useRef(() => {});
  const isCancelledRef = useRef(false);

  const handleResult = useEffectEvent(async (recording: Recording) => {
    if (!isCancelledRef.current) return onFinish(recording);
    await audio.removeRecording(recording.uri);
    onCancel();
  });
  const handleError = useEffectEvent(() =>
    isCancelledRef.current ? onCancel() : onFailure(),
  );

  useEffect(() => {
    const session = startRecordingSession(recorder, lifecycle, setProgress);
    session.result
      .then((recording) => handleResult(recording))
      .catch(() => handleError());
    stopRef.current = session.stop;
    return () => {
      isCancelledRef.current = true;
      session.stop();
    };
  }, [recorder, lifecycle]);

  return {
    ...progress,
    finishRecording: () => stopRef.current(),
    cancelRecording() {
      isCancelledRef.current = true;
      stopRef.current();
    },
  };
}
