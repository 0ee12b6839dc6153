import { Chip } from '../../components/ui/Chip';
import { strings } from '../../i18n';
import { RecordingSheet } from './RecordingSheet';
import type { VoiceCapture } from './useVoiceCapture';

interface RecordButtonProps {
  capture: VoiceCapture;
  disabled?: boolean;
}

export function RecordButton({ capture, disabled }: RecordButtonProps) {
  return (
    <>
      <Chip
        label={strings.capture.voice.button}
        icon="mic-outline"
        disabled={disabled || capture.status === 'authorizing'}
        onPress={capture.startRecording}
      />
      {capture.status === 'recording' && (
        <RecordingSheet
          onFinish={capture.reviewRecording}
          onCancel={capture.handleCancel}
          onFailure={capture.handleFailure}
        />
      )}
    </>
  );
}
