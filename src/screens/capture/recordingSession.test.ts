import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { startRecordingSession } from './recordingSession';

async function startSession() {
  const { audio, lifecycle } = createFakeServices();
  audio.setRecorderStatus({ durationMs: 7000, levelDb: -25 });
  const session = startRecordingSession(audio.useRecorder(), lifecycle, () => {});
  await jest.advanceTimersByTimeAsync(100);
  return { audio, lifecycle, session };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('returns the sampled recording and releases the microphone on stop', async () => {
  const { audio, session } = await startSession();

  session.stop();

  expect(await session.result).toMatchObject({
    durationMs: 7000,
    levelsDb: [-25],
    endReason: 'user',
  });
  expect(audio.isMicrophoneOpen()).toBe(false);
});

test('stops before the recording exceeds 60 seconds', async () => {
  const { audio, session } = await startSession();

  audio.setRecorderStatus({ durationMs: 59_950 });
  await jest.advanceTimersByTimeAsync(100);

  expect(await session.result).toMatchObject({
    durationMs: 59_950,
    endReason: 'timeLimit',
  });
});

test('keeps the recording when the system interrupts it', async () => {
  const { audio, session } = await startSession();

  audio.setRecorderStatus({ isRecording: false, durationMs: 0 });
  await jest.advanceTimersByTimeAsync(100);

  expect(await session.result).toMatchObject({
    durationMs: 7000,
    endReason: 'interruption',
  });
});

test('keeps the recording when the app moves to the background', async () => {
  const { lifecycle, session } = await startSession();

  lifecycle.setForeground(false);

  expect(await session.result).toMatchObject({
    durationMs: 7000,
    endReason: 'interruption',
  });
});

test('releases the microphone when stop precedes the start of the recorder', async () => {
  const { audio, lifecycle } = createFakeServices();
  const session = startRecordingSession(audio.useRecorder(), lifecycle, () => {});

  session.stop();
  await session.result;

  expect(audio.isMicrophoneOpen()).toBe(false);
});
