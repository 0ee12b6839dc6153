import * as Notifications from 'expo-notifications';

import { createReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const mocked = jest.mocked(Notifications);
const buildResponse = (identifier: string) =>
  ({ notification: { request: { identifier } } }) as Notifications.NotificationResponse;

beforeEach(() => jest.resetAllMocks());

test('creates the Android channel before it requests the permission', async () => {
  mocked.requestPermissionsAsync.mockImplementation(
    async () =>
      ({ granted: mocked.setNotificationChannelAsync.mock.calls.length > 0 }) as never,
  );

  expect(await createReminders().requestPermission()).toBe(true);
});

test('reports a denied permission', async () => {
  mocked.requestPermissionsAsync.mockResolvedValue({ granted: false } as never);

  expect(await createReminders().requestPermission()).toBe(false);
});

test('schedules a daily trigger under the identifier that cancel removes', async () => {
  const reminders = createReminders();

  await reminders.schedule('08:05');
  await reminders.cancel();

  expect(mocked.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      identifier: 'daily-reminder',
      trigger: { type: 'daily', hour: 8, minute: 5, channelId: 'reminders' },
    }),
  );
  expect(mocked.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
});

test('delivers and consumes the tap that launched the app', () => {
  mocked.getLastNotificationResponse.mockReturnValue(buildResponse('daily-reminder'));
  const listener = jest.fn();

  createReminders().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(mocked.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  { identifier: 'daily-reminder', expected: 1 },
  { identifier: 'other', expected: 0 },
])('delivers $expected taps for notification $identifier', ({ identifier, expected }) => {
  const listener = jest.fn();
  createReminders().subscribeToTaps(listener);
  const [emitResponse] = mocked.addNotificationResponseReceivedListener.mock.calls[0]!;

  emitResponse(buildResponse(identifier));

  expect(listener).toHaveBeenCalledTimes(expected);
});
