import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

const openSignIn = () =>
  renderApp({
    account: null,
    route: { name: 'SignIn', params: { email: 'ann@example.com' } },
  });

test.each([
  [
    { status: 401, data: { code: 'invalid_credentials' } },
    /email and password don’t match/,
  ],
  [
    { status: 429, data: { code: 'rate_limited' }, headers: { 'retry-after': '900' } },
    /Try again in 15 minutes/,
  ],
])('explains the refusal %j and keeps the input', async (response, expected) => {
  const { server } = await openSignIn();
  server.respond('POST /auth/login', response);
  fireEvent.changeText(screen.getByLabelText('Password'), 'my password');

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('my password');
});

test('shows a wrong reset code beside its field', async () => {
  const { server } = await openSignIn();
  server.respond('POST /auth/password-reset', { status: 202 });
  server.respond('POST /auth/password-reset/confirm', {
    status: 400,
    data: { code: 'invalid_reset_code' },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Forgot password?' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');
  fireEvent.changeText(screen.getByLabelText('New password'), 'new password');

  fireEvent.press(screen.getByRole('button', { name: 'Save password' }));

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});
