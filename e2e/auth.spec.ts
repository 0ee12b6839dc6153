import type { APIRequestContext } from '@playwright/test';

import { createId } from '../src/domain/ids';
import { submitSignIn, submitSignUp, switchToImperial } from './support/accountActions';
import { getTextBox } from './support/mealScreens';
import { openApp } from './support/openApp';
import { expect, getButton, test } from './support/test';
import { createTestUser } from './support/testUser';

const CURRENT_YEAR = new Date().getUTCFullYear();

const createEmail = () => `${createId()}@mealjot.test`;

async function readResetCode(request: APIRequestContext, email: string): Promise<string> {
  const fetchMail = () => request.get('/dev/mail', { params: { to: email } });
  await expect.poll(async () => (await fetchMail()).status()).toBe(200);
  const { text } = (await (await fetchMail()).json()) as { text: string };
  return text.match(/\d{6}/)?.[0] ?? '';
}

test(
  'a 16-year-old is blocked and gets no account',
  { tag: '@acceptance-1' },
  async ({ page, request }) => {
    const email = createEmail();
    await openApp(page);
    await getButton(page, 'Create account').click();

    await submitSignUp(page, email, CURRENT_YEAR - 16);

    await expect(page.getByText('Mealjot is for adults aged 18 and over.')).toBeVisible();
    const data = { email, password: 'a long password' };
    expect((await request.post('/auth/login', { data })).status()).toBe(401);
  },
);

test('someone who turned 18 this year confirms it and reaches Today', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Create account').click();
  await submitSignUp(page, createEmail(), CURRENT_YEAR - 18);
  await expect(page.getByRole('heading', { name: 'Are you 18 yet?' })).toBeVisible();

  await getButton(page, 'Yes, I’m 18').click();
  await getButton(page, 'Skip').click();
  await getButton(page, 'I understand').click();

  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});

test('sign-in ignores the case of the email and spaces around it', async ({ page }) => {
  const user = await createTestUser();
  await openApp(page);
  await getButton(page, 'Sign in').click();

  await submitSignIn(page, ` ${user.email.toUpperCase()} `, user.password);

  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});

test('an emailed code sets a new password and signs in', async ({ page, request }) => {
  const { email } = await createTestUser();
  await openApp(page);
  await getButton(page, 'Sign in').click();
  await getTextBox(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();

  await getTextBox(page, '6-digit code').fill(await readResetCode(request, email));
  await getTextBox(page, 'New password').fill('a new password');
  await getButton(page, 'Save password').click();

  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  const data = { email, password: 'a new password' };
  await expect(await request.post('/auth/login', { data })).toBeOK();
});

test('a change made during an expired session syncs after sign-in', async ({ page }) => {
  const user = await createTestUser();
  await openApp(page, user);
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await user.api.post('/auth/logout');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await switchToImperial(page);

  await getButton(page, 'Sign in').click();
  await expect(getTextBox(page, 'Email')).toHaveValue(user.email);
  await submitSignIn(page, user.email, user.password);

  await expect(page.getByText('All changes synced')).toBeVisible();
  await expect(getButton(page, 'Units, Imperial')).toBeVisible();
});
