import { fireEvent, screen } from '@testing-library/react-native';

import type { StandInSettings } from '../../../dev/standInSettings';
import type { Account } from '../../api/apiTypes';
import { buildAuthResponse } from '../../testing/createTestStores';
import { pressButton } from '../../testing/mealScreens';
import { renderApp } from '../../testing/renderApp';

/** Opens the Paywall as a free user does, by pressing Record. */
async function openPaywall(
  standIns: Partial<StandInSettings> = {},
  serverAccount: Partial<Account> = {},
) {
  const app = await renderApp({ route: { name: 'AddMeal' }, aiConsent: true, standIns });
  app.server.respond('GET /account', { data: buildAuthResponse(serverAccount).account });
  app.server.respond('POST /dev/billing', {});
  await pressButton('Record');
  await screen.findByRole('heading', { name: 'Mealjot Pro' });
  return app;
}

test('buys the selected plan, then starts the recording that was asked for', async () => {
  const { server } = await openPaywall();
  fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

  await pressButton('Subscribe');

  expect(await screen.findByText('Say what you ate')).toBeOnTheScreen();
  const purchase = server.requests.find(({ route }) => route === 'POST /dev/billing');
  expect(purchase?.data).toEqual({ action: 'grant', plan: 'monthly' });
});

test('closing the Paywall starts no recording', async () => {
  const { services } = await openPaywall();
  await screen.findByRole('radio', { name: /Yearly/ });

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  expect(services.audio.isMicrophoneOpen()).toBe(false);
});

test.each([
  { standIns: { purchase: 'refused' }, button: 'Subscribe', expected: /store declined/ },
  {
    standIns: { purchase: 'cancelled' },
    button: 'Subscribe',
    expected: /Purchase cancelled/,
  },
  {
    standIns: { restore: 'nothing' },
    button: 'Restore',
    expected: /no active subscription/,
  },
] as const)('explains the outcome $standIns', async ({ standIns, button, expected }) => {
  await openPaywall(standIns);
  await screen.findByRole('radio', { name: /Yearly/ });

  await pressButton(button);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('offers no purchase when the store has no plans', async () => {
  await openPaywall({ plans: 'none' });

  expect(await screen.findByText(/No plans are on sale/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('names the date on which the subscription expired', async () => {
  const expiresAt = new Date(2026, 11, 24, 12).toISOString();

  await openPaywall({}, { entitlement: { pro: false, plan: 'yearly', expiresAt } });

  expect(await screen.findByText(/ended on Dec 24, 2026/)).toBeOnTheScreen();
});

test('offers no second purchase when the server already has a subscription', async () => {
  await openPaywall({}, { entitlement: { pro: true } });

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});
