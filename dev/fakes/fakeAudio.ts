import type { AudioService, RecorderStatus } from '../../src/services/audio';
import type { GetStandInSettings } from '../standInSettings';

export interface FakeAudio extends AudioService {
  /** The URIs of the recordings that have not been removed. */
  recordingUris: Set<string>;
  isMicrophoneOpen(): boolean;
  /** Changes what the current and later recorders report. */
  setRecorderStatus(status: Partial<RecorderStatus>): void;
}

export function createFakeAudio(getSettings: GetStandInSettings): FakeAudio {
  const recordingUris = new Set<string>();
  let status: RecorderStatus = { isRecording: true, durationMs: 5000, levelDb: -20 };
  let isMicrophoneOpen = false;
  let recordingCount = 0;

  return {
    recordingUris,
    isMicrophoneOpen: () => isMicrophoneOpen,
    setRecorderStatus(changes) {
      status = { ...status, ...changes };
    },
    requestMicrophonePermission: async () =>
      getSettings().microphonePermission === 'granted',
    async startRecording() {
      recordingCount += 1;
      const uri = `file:///cache/recording-${recordingCount}.m4a`;
      recordingUris.add(uri);
      isMicrophoneOpen = true;
      return {
        getStatus: () => status,
        async stop() {
          isMicrophoneOpen = false;
          return { uri, contentType: 'audio/mp4' };
        },
      };
    },
    readRecording: async () => new ArrayBuffer(16),
    removeRecording: async (uri) => void recordingUris.delete(uri),
    createPlayer: (_uri, onStatusChange) => ({
      play: () => onStatusChange({ isPlaying: true, positionMs: 0 }),
      pause: () => onStatusChange({ isPlaying: false, positionMs: 0 }),
      release: () => {},
    }),
  };
}
