import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

const SETTINGS_ROUTE = { name: 'Tabs', params: { screen: 'Settings' } } as const;
const REMINDER_ON = { reminderEnabled: true, reminderTime: '08:30' };

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const getToggle = () => screen.getByRole('switch', { name: 'Daily reminder' });

function waitForSchedule({ services }: RenderedApp, expected: string | null) {
  return waitFor(() => expect(services.reminders.getScheduledTime()).toBe(expected));
}

test('turning the reminder on schedules it', async () => {
  const app = await renderApp({ route: SETTINGS_ROUTE });

  fireEvent.press(getToggle());

  await waitForSchedule(app, '20:00');
});

test('turning the reminder off cancels it', async () => {
  const app = await renderApp({ route: SETTINGS_ROUTE, preferences: REMINDER_ON });
  await waitForSchedule(app, '08:30');

  fireEvent.press(getToggle());

  await waitForSchedule(app, null);
});

test('a new time replaces the schedule', async () => {
  const app = await renderApp({ route: SETTINGS_ROUTE, preferences: REMINDER_ON });
  fireEvent.press(screen.getByRole('button', { name: /Reminder time/ }));
  fireEvent(screen.getByLabelText('Time'), 'change', new Date(2027, 0, 10, 7, 5));

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  await waitForSchedule(app, '07:05');
});

test('a device that denies a synced reminder shows it as off and pushes nothing', async () => {
  const { services } = await renderApp({
    route: SETTINGS_ROUTE,
    preferences: REMINDER_ON,
    standIns: { notificationPermission: 'denied' },
  });

  await waitFor(() => expect(services.reminders.calls).toEqual(['requestPermission']));

  expect(getToggle()).not.toBeChecked();
  expect(screen.getByText('All changes synced')).toBeOnTheScreen();
});

test('a permission granted in the system settings restores the reminder', async () => {
  const app = await renderApp({
    preferences: REMINDER_ON,
    standIns: { notificationPermission: 'denied' },
  });
  await waitFor(() =>
    expect(app.services.reminders.calls).toContain('requestPermission'),
  );
  act(() => app.services.lifecycle.setForeground(false));
  app.services.settings.notificationPermission = 'granted';

  act(() => app.services.lifecycle.setForeground(true));

  await waitForSchedule(app, '08:30');
});

test('signing out cancels the reminder', async () => {
  const app = await renderApp({ preferences: REMINDER_ON });
  await waitForSchedule(app, '08:30');

  await act(() => app.stores.session.signOut());

  await waitForSchedule(app, null);
});

test('a tap on the reminder opens Add meal', async () => {
  const { services } = await renderApp({ preferences: REMINDER_ON });

  await act(async () => services.reminders.simulateTap());

  expect(screen.getByRole('button', { name: 'Log manually' })).toBeOnTheScreen();
});
