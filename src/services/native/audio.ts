import {
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type AudioRecorder,
} from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo } from 'react';

import type { AudioService, PlaybackStatus, Player, Recorder } from '../audio';

// LOW_QUALITY records AMR in a 3gp container on Android, which transcribers reject.
const RECORDING_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
const PLAYBACK_UPDATE_INTERVAL_MS = 100;

export interface RecordingFiles {
  contentType: string;
  read(uri: string): Promise<ArrayBuffer>;
  remove(uri: string): Promise<void>;
}

function createRecorder(recorder: AudioRecorder, contentType: string): Recorder {
  return {
    async start() {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      // Without options, iOS would record over the previous file.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
    },
    getStatus() {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      return { isRecording, durationMs: durationMillis, levelDb: metering };
    },
    async stop() {
      await recorder.stop();
      const { uri } = recorder;
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      if (!uri) throw new Error('The audio recorder stopped without a file URI');
      return { uri, contentType };
    },
  };
}

function createPlayer(
  uri: string,
  onStatusChange: (status: PlaybackStatus) => void,
): Player {
  const player = createAudioPlayer(
    { uri },
    { updateInterval: PLAYBACK_UPDATE_INTERVAL_MS },
  );
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish) {
      // expo-audio stays at the end of the file, where play() would do nothing.
      player.pause();
      void player.seekTo(0);
      onStatusChange({ isPlaying: false, positionMs: 0 });
    } else {
      onStatusChange({
        isPlaying: status.playing,
        positionMs: status.currentTime * 1000,
      });
    }
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    release() {
      subscription.remove();
      player.release();
    },
  };
}

export function createAudioService(files: RecordingFiles): AudioService {
  return {
    requestMicrophonePermission: async () =>
      (await requestRecordingPermissionsAsync()).granted,
    useRecorder: function useRecorder() {
      // The screen lock would interrupt a long recording.
      useKeepAwake(undefined, { suppressDeactivateWarnings: true });
      const recorder = useAudioRecorder(RECORDING_OPTIONS);
      return useMemo(() => createRecorder(recorder, files.contentType), [recorder]);
    },
    readRecording: files.read,
    removeRecording: files.remove,
    createPlayer,
  };
}
