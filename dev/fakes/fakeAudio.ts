import type { AudioService, Recorder, RecorderStatus } from '../../src/services/audio';
import type { GetStandInSettings } from '../standInSettings';

export interface FakeAudio extends AudioService {
  /** The URIs of the recordings that have not been removed. */
  recordingUris: Set<string>;
  isMicrophoneOpen(): boolean;
  /** Changes what the recorder reports. */
  setRecorderStatus(status: Partial<RecorderStatus>): void;
}

export function createFakeAudio(getSettings: GetStandInSettings): FakeAudio {
  const recordingUris = new Set<string>();
  let status: RecorderStatus = { isRecording: true, durationMs: 5000, levelDb: -20 };
  let isMicrophoneOpen = false;
  let recordingCount = 0;
  const getCurrentUri = () => `file:///cache/recording-${recordingCount}.m4a`;

  const recorder: Recorder = {
    async start() {
      recordingCount += 1;
      recordingUris.add(getCurrentUri());
      isMicrophoneOpen = true;
    },
    getStatus: () => status,
    async stop() {
      isMicrophoneOpen = false;
      return { uri: getCurrentUri(), contentType: 'audio/mp4' };
    },
  };

  return {
    recordingUris,
    isMicrophoneOpen: () => isMicrophoneOpen,
    setRecorderStatus(changes) {
      status = { ...status, ...changes };
    },
    requestMicrophonePermission: async () =>
      getSettings().microphonePermission === 'granted',
    useRecorder: () => recorder,
    readRecording: async () => new ArrayBuffer(16),
    removeRecording: async (uri) => void recordingUris.delete(uri),
    createPlayer: (_uri, onStatusChange) => ({
      play: () => onStatusChange({ isPlaying: true, positionMs: 0 }),
      pause: () => onStatusChange({ isPlaying: false, positionMs: 0 }),
      release: () => {},
    }),
  };
}
