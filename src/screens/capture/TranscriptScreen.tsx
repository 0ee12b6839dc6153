import { useEffect, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { countCodePoints } from '../../domain/records';
import {
  requestDiscardConfirmation,
  useDiscardConfirmation,
} from '../../hooks/useDiscardConfirmation';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { RecordingPlayer } from './RecordingPlayer';
import { TranscriptField } from './TranscriptField';
import { transcriptResult, type TranscriptResult } from './transcriptResult';
import { TranscriptStatus } from './TranscriptStatus';
import { useTranscription } from './useTranscription';

export function TranscriptScreen({ navigation, route }: ScreenProps<'Transcript'>) {
  const { recording, maxLength } = route.params;
  const { audio } = useServices();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const transcription = useTranscription(recording);
  const [editedText, setEditedText] = useState<string>();
  const hasEdits = editedText !== undefined;
  const { skipConfirmation } = useDiscardConfirmation(hasEdits);
  const text = strings.capture.transcript;

  const transcript =
    editedText ?? (transcription.status === 'ready' ? transcription.text : '');
  const trimmedTranscript = transcript.trim();
  const excessLength = countCodePoints(trimmedTranscript) - maxLength;

  // The file is in the cache directory, which the system purges if this removal fails.
  useEffect(
    () => () => void audio.removeRecording(recording.uri).catch(() => {}),
    [audio, recording.uri],
  );

  function returnResult(result: TranscriptResult) {
    // The second press of a double tap would also close the screen below.
    if (!navigation.isFocused()) return;
    transcriptResult.set(result);
    skipConfirmation();
    navigation.goBack();
  }

  async function recordAgain() {
    if (hasEdits && !(await requestDiscardConfirmation())) return;
    returnResult({ action: 'recordAgain' });
  }

  const isSilent = transcription.status === 'silent';
  const footer = (
    <>
      {transcription.status === 'failed' && (
        <Button label={strings.common.tryAgain} onPress={transcription.retry} />
      )}
      {transcription.status !== 'failed' && !isSilent && (
        <Button
          label={text.use}
          disabled={trimmedTranscript === '' || excessLength > 0}
          onPress={() => returnResult({ action: 'use', text: trimmedTranscript })}
        />
      )}
      {!isKeyboardVisible && (
        <Button
          label={text.recordAgain}
          variant={isSilent ? 'primary' : 'secondary'}
          onPress={recordAgain}
        />
      )}
      {isSilent && transcription.retry && (
        <Button
          label={text.transcribeAnyway}
          variant="secondary"
          onPress={transcription.retry}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={text.title} />} footer={footer}>
      {recording.endReason !== 'user' && (
        <Banner message={text.endReasons[recording.endReason]} />
      )}
      <RecordingPlayer recording={recording} />
      {transcription.status === 'ready' ? (
        <TranscriptField
          value={transcript}
          excessLength={excessLength}
          onChange={setEditedText}
        />
      ) : (
        <TranscriptStatus transcription={transcription} />
      )}
    </Screen>
  );
}
