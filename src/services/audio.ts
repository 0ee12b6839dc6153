export interface RecorderStatus {
  /** False once the system has interrupted the recording. */
  isRecording: boolean;
  durationMs: number;
  /** The input level in dBFS, from -160 (silence) to 0. Absent when not measured. */
  levelDb?: number;
}

export interface RecordingFile {
  uri: string;
  contentType: string;
}

export interface Recorder {
  start(): Promise<void>;
  getStatus(): RecorderStatus;
  /** Ends the recording and releases the microphone. Call it once per `start`. */
  stop(): Promise<RecordingFile>;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
}

export interface Player {
  play(): void;
  pause(): void;
  release(): void;
}

export interface AudioService {
  /** Shows the system prompt if necessary, and resolves to true when granted. */
  requestMicrophonePermission(): Promise<boolean>;
  /** A hook, because expo-audio releases a recorder when its component unmounts. */
  useRecorder(): Recorder;
  readRecording(uri: string): Promise<ArrayBuffer>;
  removeRecording(uri: string): Promise<void>;
  createPlayer(uri: string, onStatusChange: (status: PlaybackStatus) => void): Player;
}
