import { submitSignIn, submitSignUp } from '../support/accountActions';
import { captureScreen } from '../support/captureScreen';
import { getTextBox } from '../support/mealScreens';
import { openApp } from '../support/openApp';
import { expect, getButton, test } from '../support/test';
import { createTestUser } from '../support/testUser';

const CURRENT_YEAR = new Date().getUTCFullYear();

test('Welcome and Apple sign-in', async ({ page }) => {
  // The dev server has no Apple credentials, so this response is stubbed.
  await page.route('/auth/apple', (route) =>
    route.fulfill({ status: 422, json: { code: 'birth_year_required' } }),
  );
  await openApp(page, undefined, { appleButton: 'shown' });
  await expect(getButton(page, 'Continue with Apple')).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await getButton(page, 'Continue with Apple').click();
  await expect(getTextBox(page, 'Year of birth')).toBeVisible();
  await captureScreen(page, 'auth-apple-birth-year');
});

test('sign-up', async ({ page }) => {
  const { email: takenEmail } = await createTestUser();
  await openApp(page);
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'auth-sign-up');

  await submitSignUp(page, 'you@example.com', CURRENT_YEAR - 16);
  await captureScreen(page, 'auth-sign-up-underage');

  await submitSignUp(page, takenEmail, 1990);
  await expect(getButton(page, 'Sign in instead')).toBeVisible();
  await captureScreen(page, 'auth-sign-up-email-taken');

  await submitSignUp(page, 'you@example.com', CURRENT_YEAR - 18);
  await expect(getButton(page, 'Not yet')).toBeVisible();
  await captureScreen(page, 'auth-sign-up-age-question');
});

test('sign-in and password reset', async ({ page, context }) => {
  const { email } = await createTestUser();
  await openApp(page, undefined, { appleButton: 'shown' });
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, email, 'a wrong password');
  await expect(page.getByText('don’t match')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-refused');

  await getButton(page, 'Forgot password?').click();
  await context.setOffline(true);
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'auth-reset-offline');

  await context.setOffline(false);
  await getButton(page, 'Send code').click();
  await expect(getTextBox(page, '6-digit code')).toBeVisible();
  await captureScreen(page, 'auth-reset-code');
});
