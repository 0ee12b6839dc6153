import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAuthResponse } from '../../testing/createTestStores';
import { renderApp } from '../../testing/renderApp';

const CREDENTIAL = {
  identityToken: 'fake-identity-token',
  authorizationCode: 'fake-authorization-code',
  nonce: 'fake-nonce',
};

const openWelcome = () =>
  renderApp({ account: null, standIns: { appleButton: 'shown' } });

async function pressAppleButton() {
  const button = await screen.findByRole('button', { name: 'Continue with Apple' });
  await act(async () => fireEvent.press(button));
}

async function openBirthYearSheet() {
  const app = await openWelcome();
  app.server.respond('POST /auth/apple', {
    status: 422,
    data: { code: 'birth_year_required' },
  });
  await pressAppleButton();
  fireEvent.changeText(await screen.findByLabelText('Year of birth'), '1990');
  return app;
}

test('is absent where the system does not offer it', async () => {
  await renderApp({ account: null });

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Continue with Apple')).toBeNull();
});

test('signs in to an existing account with the credential and its nonce', async () => {
  const { server, stores } = await openWelcome();
  server.respond('POST /auth/apple', { data: buildAuthResponse() });

  await pressAppleButton();

  await waitFor(() => expect(stores.session.store.getState().status).toBe('signedIn'));
  expect(server.requests[0]?.data).toEqual(CREDENTIAL);
});

test('creates a new account with the same credential and a birth year', async () => {
  const { server, stores } = await openBirthYearSheet();
  server.respond('POST /auth/apple', { data: buildAuthResponse() });

  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));

  await waitFor(() => expect(stores.session.store.getState().status).toBe('signedIn'));
  expect(server.requests[1]?.data).toEqual({ ...CREDENTIAL, birthYear: 1990 });
});

test('closes the birth year sheet when the credential has expired', async () => {
  const { server } = await openBirthYearSheet();
  server.respond('POST /auth/apple', {
    status: 401,
    data: { code: 'invalid_apple_token' },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));

  expect(await screen.findByText(/Apple couldn’t confirm/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Year of birth')).toBeNull();
});
