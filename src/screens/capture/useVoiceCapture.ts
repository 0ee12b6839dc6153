import { useState } from 'react';

import type { Recording } from '../../domain/recording';
import { LIMITS } from '../../domain/records';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useProGate } from '../paywall/useProGate';
import { transcriptResult } from './transcriptResult';

interface VoiceCaptureOptions {
  ensureConsent: () => Promise<boolean>;
  /** The code points already typed, which count toward the meal text's limit. */
  typedLength: number;
  onTranscript: (text: string) => void;
}

type VoiceStatus = 'idle' | 'authorizing' | 'recording' | 'denied' | 'failed';

export type VoiceCapture = ReturnType<typeof useVoiceCapture>;

/** The voice flow: Pro, consent, permission, the recording sheet, then the transcript. */
export function useVoiceCapture({
  ensureConsent,
  typedLength,
  onTranscript,
}: VoiceCaptureOptions) {
  const { audio } = useServices();
  const navigation = useAppNavigation();
  const { ensurePro } = useProGate();
  const [status, setStatus] = useState<VoiceStatus>('idle');

  async function startRecording() {
    setStatus('authorizing');
    try {
      if (!(await ensurePro()) || !(await ensureConsent())) return setStatus('idle');
      setStatus((await audio.requestMicrophonePermission()) ? 'recording' : 'denied');
    } catch {
      setStatus('failed');
    }
  }

  async function reviewRecording(recording: Recording) {
    setStatus('idle');
    const separatorLength = typedLength > 0 ? 1 : 0;
    const maxLength = LIMITS.sourceTextLength.max - typedLength - separatorLength;
    navigation.navigate('Transcript', { recording, maxLength });
    const result = await transcriptResult.waitForReturn(navigation);
    if (result?.action === 'use') onTranscript(result.text);
    if (result?.action === 'recordAgain') setStatus('recording');
  }

  return {
    status,
    startRecording,
    reviewRecording,
    handleCancel: () => setStatus('idle'),
    handleFailure: () => setStatus('failed'),
  };
}
