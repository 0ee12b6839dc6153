import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAuthResponse } from '../../testing/createTestStores';
import { fillField } from '../../testing/mealScreens';
import { renderApp } from '../../testing/renderApp';

const CURRENT_YEAR = new Date().getFullYear();
const VALID_VALUES = {
  email: 'ann@example.com',
  password: 'long enough',
  birthYear: '1990',
};

const openSignUp = () => renderApp({ account: null, route: { name: 'SignUp' } });
const pressButton = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name }));
const createRefusal = (status: number, code: string) => ({ status, data: { code } });

function submitForm(overrides: Partial<typeof VALID_VALUES> = {}) {
  const { email, password, birthYear } = { ...VALID_VALUES, ...overrides };
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.changeText(screen.getByLabelText('Year of birth'), birthYear);
  pressButton('Create account');
}

test.each([
  [{ email: 'ann' }, /Enter an email address/],
  [{ password: 'short' }, 'Use at least 8 characters.'],
  [{ password: 'é'.repeat(37) }, /Use at most 72 characters/],
  [{ birthYear: '90' }, /Enter a four-digit year/],
  [{ birthYear: String(CURRENT_YEAR - 17) }, 'Mealjot is for adults aged 18 and over.'],
])('refuses %j without a request', async (values, expected) => {
  const { server } = await openSignUp();

  submitForm(values);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('creates no account for someone who is not 18 yet', async () => {
  const { server } = await openSignUp();
  server.respond('POST /auth/signup', createRefusal(422, 'age_confirmation_required'));
  submitForm({ birthYear: String(CURRENT_YEAR - 18) });

  fireEvent.press(await screen.findByRole('button', { name: 'Not yet' }));

  expect(await screen.findByText(/for adults aged 18 and over/)).toBeOnTheScreen();
  expect(server.requests).toHaveLength(1);
});

test('offers sign-in with the email that is already taken', async () => {
  const { server } = await openSignUp();
  server.respond('POST /auth/signup', createRefusal(409, 'email_taken'));
  submitForm();

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in instead' }));

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ann@example.com');
});

test('withdraws the offer of sign-in when the email changes', async () => {
  const { server } = await openSignUp();
  server.respond('POST /auth/signup', createRefusal(409, 'email_taken'));
  submitForm();
  await screen.findByRole('button', { name: 'Sign in instead' });

  await fillField('Email', 'other@example.com');

  expect(screen.queryByRole('button', { name: 'Sign in instead' })).toBeNull();
});

test('sends the same values again after a network failure', async () => {
  const { server, stores } = await openSignUp();
  submitForm();
  await screen.findByText(/Couldn’t reach Mealjot/);
  server.respond('POST /auth/signup', { data: buildAuthResponse() });

  pressButton('Create account');

  await waitFor(() => expect(stores.session.store.getState().status).toBe('signedIn'));
  expect(server.requests[1]?.data).toEqual({ ...VALID_VALUES, birthYear: 1990 });
});

test('reveals the password on request', async () => {
  await openSignUp();

  pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
