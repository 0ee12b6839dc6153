import { useEffect, useRef, useState } from 'react';

import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { NumberText } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getMeanAmplitudes, type Recording } from '../../domain/recording';
import { strings } from '../../i18n';
import type { PlaybackStatus, Player } from '../../services/audio';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { formatDuration } from './formatDuration';
import { Waveform } from './Waveform';

const BAR_COUNT = 34;

export function RecordingPlayer({ recording }: { recording: Recording }) {
  const { audio } = useServices();
  const styles = useStyles();
  const playerRef = useRef<Player>(undefined);
  const [{ isPlaying, positionMs }, setStatus] = useState<PlaybackStatus>({
    isPlaying: false,
    positionMs: 0,
  });
  const hasStarted = isPlaying || positionMs > 0;

  useEffect(() => () => playerRef.current?.release(), []);

  function togglePlayback() {
    playerRef.current ??= audio.createPlayer(recording.uri, setStatus);
    if (isPlaying) playerRef.current.pause();
    else playerRef.current.play();
  }

  return (
    <Card style={styles.card}>
      <Touchable
        label={strings.capture.transcript[isPlaying ? 'pause' : 'play']}
        style={styles.button}
        onPress={togglePlayback}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} color="onPrimary" />
      </Touchable>
      <Waveform
        amplitudes={getMeanAmplitudes(recording.levelsDb, BAR_COUNT)}
        height={34}
        progress={hasStarted ? positionMs / recording.durationMs : 1}
        style={styles.waveform}
      />
      <NumberText variant="caption" color="textMuted">
        {formatDuration(hasStarted ? positionMs : recording.durationMs)}
      </NumberText>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.block,
    paddingVertical: spacing.block,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  waveform: { flex: 1 },
}));
