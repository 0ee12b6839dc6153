import type { Page } from '@playwright/test';

import type { StandInSettings } from '../../dev/standInSettings';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { expect, getButton, test } from '../support/test';
import { createTestUser, type TestUser } from '../support/testUser';

async function openPaywall(
  page: Page,
  standIns: Partial<StandInSettings>,
  user?: TestUser,
) {
  await openApp(page, user ?? (await createTestUser()), standIns);
  await getButton(page, 'Add meal').click();
  await getButton(page, 'Record').click();
  await expect(page.getByRole('heading', { name: 'Mealjot Pro' })).toBeVisible();
}

test('plans', async ({ page }) => {
  await openPaywall(page, { purchase: 'refused' });
  await expect(getButton(page, 'Subscribe')).toBeEnabled();
  await captureScreen(page, 'paywall-plans');

  await getButton(page, 'Subscribe').click();
  await captureScreen(page, 'paywall-refused');

  await getButton(page, 'Restore').click();
  await captureScreen(page, 'paywall-nothing-to-restore');
});

test('expired, then cancelled', async ({ page }) => {
  const user = await createTestUser({ isPro: true });
  const { data: account } = await user.api.post('/dev/billing', { action: 'expire' });
  await openPaywall(page, { purchase: 'cancelled' }, { ...user, account });
  await captureScreen(page, 'paywall-expired');

  await getButton(page, 'Subscribe').click();
  await captureScreen(page, 'paywall-cancelled');
});

test('purchasing', async ({ page }) => {
  await openPaywall(page, { purchase: 'slow' });
  await getButton(page, 'Subscribe').click();
  await captureScreen(page, 'paywall-purchasing');
});

test('loading', async ({ page }) => {
  await openPaywall(page, { plans: 'slow' });
  await captureScreen(page, 'paywall-loading');
});

test('failed', async ({ page }) => {
  await openPaywall(page, { plans: 'fail' });
  await captureScreen(page, 'paywall-failed');
});

test('no plans, offline, then subscribed elsewhere', async ({ page }) => {
  const user = await createTestUser();
  await openPaywall(page, { plans: 'none' }, user);
  await captureScreen(page, 'paywall-no-plans');

  await page.context().setOffline(true);
  await captureScreen(page, 'paywall-offline');

  await user.api.post('/dev/billing', { action: 'grant' });
  await page.context().setOffline(false);
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'paywall-subscribed');
});
