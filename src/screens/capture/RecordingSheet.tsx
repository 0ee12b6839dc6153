import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { NumberText } from '../../components/ui/Text';
import { getRecentAmplitudes, MAX_RECORDING_DURATION_MS } from '../../domain/recording';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { formatDuration } from './formatDuration';
import { useRecordingSession, type RecordingHandlers } from './useRecordingSession';
import { Waveform } from './Waveform';

const BAR_COUNT = 48;
const WARNING_DURATION_MS = MAX_RECORDING_DURATION_MS - 10_000;

/** Records for as long as it is mounted. */
export function RecordingSheet(handlers: RecordingHandlers) {
  const { durationMs, levelsDb, finishRecording, cancelRecording } =
    useRecordingSession(handlers);
  const text = strings.capture.voice;

  return (
    <Sheet
      isOpen
      isTitleCentered
      title={text.title}
      subtitle={text.subtitle}
      onClose={cancelRecording}
    >
      <Waveform
        amplitudes={getRecentAmplitudes(levelsDb, BAR_COUNT)}
        height={72}
        style={styles.waveform}
      />
      <View
        accessible
        role="timer"
        aria-label={text.elapsed(
          Math.round(durationMs / 1000),
          MAX_RECORDING_DURATION_MS / 1000,
        )}
        style={styles.timer}
      >
        <NumberText
          variant="figure"
          color={durationMs >= WARNING_DURATION_MS ? 'warning' : 'text'}
        >
          {formatDuration(durationMs)}
        </NumberText>
        <NumberText variant="caption" color="textMuted">
          / {formatDuration(MAX_RECORDING_DURATION_MS)}
        </NumberText>
      </View>
      <Button label={strings.common.done} icon="stop" onPress={finishRecording} />
      <Button
        label={strings.common.cancel}
        variant="secondary"
        onPress={cancelRecording}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  waveform: { marginHorizontal: spacing.xl },
  timer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
