import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getOpenJournal } from '../../testing/createTestStores';
import { buildMeal } from '../../testing/recordBuilders';
import { renderApp } from '../../testing/renderApp';

const SETTINGS_ROUTE = { name: 'Tabs', params: { screen: 'Settings' } } as const;

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

test('shows the latest weight in the units that are chosen', async () => {
  await renderApp({ route: SETTINGS_ROUTE, weights: [{ date: '2027-01-04', kg: 72 }] });
  pressButton('Units, Metric');

  fireEvent.press(screen.getByRole('radio', { name: /Imperial/ }));

  expect(await screen.findByText('158.7 lb')).toBeOnTheScreen();
});

test('applies the appearance to native views at once', async () => {
  const { services } = await renderApp({ route: SETTINGS_ROUTE });
  pressButton('Appearance, System');

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  await waitFor(() => expect(services.systemSettings.getColorScheme()).toBe('dark'));
});

test('offers Pro again when it expires while the app is in the background', async () => {
  const expiresAtMs = Date.now() + 3_600_000;
  const entitlement = { pro: true, expiresAt: new Date(expiresAtMs).toISOString() };
  const { services } = await renderApp({
    route: SETTINGS_ROUTE,
    account: { entitlement },
  });
  act(() => services.lifecycle.setForeground(false));
  jest.spyOn(Date, 'now').mockReturnValue(expiresAtMs + 1);

  act(() => services.lifecycle.setForeground(true));

  expect(screen.getByText('Get Mealjot Pro')).toBeOnTheScreen();
});

test('withdraws the AI consent', async () => {
  await renderApp({ route: SETTINGS_ROUTE, aiConsent: true });

  fireEvent.press(screen.getByRole('switch', { name: 'AI estimates' }));

  expect(await screen.findByText('Nothing is sent to the AI service')).toBeOnTheScreen();
});

test('links a subscriber to the store page', async () => {
  const entitlement = {
    pro: true,
    plan: 'yearly',
    expiresAt: '2099-01-10T12:00:00Z',
  } as const;
  const { services } = await renderApp({
    route: SETTINGS_ROUTE,
    account: { entitlement },
  });

  pressButton('Manage subscription');

  expect(services.systemSettings.openedUrls).toEqual([
    services.config.manageSubscriptionUrl,
  ]);
});

test('sign-out warns that a typed meal will be discarded', async () => {
  await renderApp({ route: SETTINGS_ROUTE });
  pressButton('Add meal');
  fireEvent.changeText(await screen.findByLabelText('What did you eat?'), 'soup');
  pressButton('Close');

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(
    await screen.findByText(/haven’t saved yet will be discarded/),
  ).toBeOnTheScreen();
});

test('About opens the configured privacy policy', async () => {
  const { services } = await renderApp({ route: { name: 'About' } });

  pressButton('Privacy Policy');

  expect(services.systemSettings.openedUrls).toEqual([services.config.privacyUrl]);
});

test('the sync status names a rejected record and the reason', async () => {
  const { stores } = await renderApp({ route: { name: 'SyncStatus' } });
  const record = {
    ...buildMeal({ localDate: '2027-01-04' }),
    updatedAt: '2027-01-04T08:00:00.000Z',
    syncState: 'rejected' as const,
    rejection: {
      code: 'invalid_request',
      message: 'too large',
      fields: ['items.0.kcal'],
    },
  };

  await act(() =>
    getOpenJournal(stores).update(() => ({ entries: [{ type: 'meals', record }] })),
  );

  const name = /^Meal · Jan 4, 2027, The calorie value wasn’t accepted/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a failed account deletion is shown and keeps the session', async () => {
  const { stores } = await renderApp({ route: { name: 'DeleteAccount' } });
  pressButton('Delete my account');

  pressButton('Delete forever');

  expect(await screen.findByText(/Couldn’t reach Mealjot/)).toBeOnTheScreen();
  expect(stores.session.store.getState().status).toBe('signedIn');
});
