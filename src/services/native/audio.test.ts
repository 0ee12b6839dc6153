import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';

import { createAudioService } from './audio';
import { recordingFiles } from './recordingFiles';

const mockRecorder = {
  uri: 'file:///recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  getStatus: () => ({ isRecording: true, durationMillis: 1500, metering: -30 }),
};
const mockPlayer = {
  addListener: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(),
};

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: () => mockRecorder,
  createAudioPlayer: () => mockPlayer,
}));

jest.mock('expo-keep-awake', () => ({ useKeepAwake: () => {} }));

const audio = createAudioService(recordingFiles);
const renderRecorder = () => renderHook(audio.useRecorder).result.current;

beforeEach(() => jest.resetAllMocks());

test('records a new metered m4a file', async () => {
  await renderRecorder().start();

  expect(mockRecorder.prepareToRecordAsync).toHaveBeenCalledWith({
    extension: '.m4a',
    isMeteringEnabled: true,
  });
  expect(mockRecorder.record).toHaveBeenCalled();
});

test('does not record until the audio session allows it', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('session in use'));

  await expect(renderRecorder().start()).rejects.toThrow('session in use');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    allowsRecording: true,
    playsInSilentMode: true,
  });
  expect(mockRecorder.record).not.toHaveBeenCalled();
});

test('reports the duration and the input level', () => {
  const expected = { isRecording: true, durationMs: 1500, levelDb: -30 };

  expect(renderRecorder().getStatus()).toEqual(expected);
});

test('returns the file and restores speaker playback on stop', async () => {
  const actual = await renderRecorder().stop();

  expect(actual).toEqual({ uri: 'file:///recording.m4a', contentType: 'audio/mp4' });
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
  });
});

test('rewinds when playback finishes', () => {
  const onStatusChange = jest.fn();
  audio.createPlayer('file:///recording.m4a', onStatusChange);
  const [, emitStatus] = mockPlayer.addListener.mock.calls[0];

  emitStatus({ didJustFinish: true, playing: true, currentTime: 5 });

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(onStatusChange).toHaveBeenCalledWith({ isPlaying: false, positionMs: 0 });
});

test('deletes a recording file', async () => {
  const file = new File(Paths.cache, 'recording.m4a');
  file.create();

  await audio.removeRecording(file.uri);

  expect(file.exists).toBe(false);
});
