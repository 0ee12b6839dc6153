import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import { transcribeRecording } from '../../api/transcribe';
import { isSilent, type Recording } from '../../domain/recording';
import { useServices } from '../../services/ServicesContext';
import { useApi, useIsOnline } from '../../store/sessionHooks';
import { useProGate } from '../paywall/useProGate';

export type Transcription =
  | { status: 'loading' | 'offline' }
  | { status: 'ready'; text: string }
  /** `retry` is absent once the server has confirmed the silence. */
  | { status: 'silent'; retry?: () => void }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Sends the recording when the phone is online. A retry sends the same file again. */
export function useTranscription(recording: Recording): Transcription {
  const { audio } = useServices();
  const api = useApi();
  const isOnline = useIsOnline();
  const { showPaywall } = useProGate();
  // Transcribers invent words for silence, so a silent recording is sent only on request.
  const [isWithheld, setIsWithheld] = useState(() => isSilent(recording.levelsDb));

  async function requestTranscript(signal: AbortSignal): Promise<string> {
    const bytes = await audio.readRecording(recording.uri);
    const sendRequest = () =>
      transcribeRecording(api, bytes, recording.contentType, signal);
    try {
      return await sendRequest();
    } catch (error) {
      if (hasErrorCode(error, 'subscription_required') && (await showPaywall())) {
        return sendRequest();
      }
      throw error;
    }
  }

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['transcript', recording.uri],
    queryFn: ({ signal }) => requestTranscript(signal),
    enabled: isOnline && !isWithheld,
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });

  if (data !== undefined) return { status: 'ready', text: data };
  if (isWithheld) return { status: 'silent', retry: () => setIsWithheld(false) };
  if (!isOnline) return { status: 'offline' };
  if (isFetching || !error) return { status: 'loading' };
  if (hasErrorCode(error, 'no_speech')) return { status: 'silent' };
  return { status: 'failed', error, retry: () => void refetch() };
}
