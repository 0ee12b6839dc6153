import type { Route } from '@playwright/test';

import type { ApiSchemas } from '../../src/api/apiTypes';
import { openSettingsRow, switchToImperial } from '../support/accountActions';
import { captureScreen } from '../support/captureScreen';
import { estimateMeal } from '../support/mealScreens';
import { openApp } from '../support/openApp';
import { expect, getButton, openTab, test } from '../support/test';
import { createTestUser } from '../support/testUser';

// The app sends only valid records, so the rejection is stubbed.
function rejectPushedMeals(route: Route) {
  if (route.request().method() !== 'POST') return route.fallback();
  const { meals = [] } = route.request().postDataJSON() as ApiSchemas['PushRequest'];
  const error = {
    code: 'invalid_request',
    message: 'too large',
    fields: ['items.0.kcal'],
  };
  const results = meals.map(({ id }) => ({
    type: 'meals',
    id,
    status: 'rejected',
    error,
  }));
  return route.fulfill({ json: { results } });
}

test('Settings of a subscriber', async ({ page }) => {
  const preferences = [{ reminderEnabled: true }];
  await openApp(
    page,
    await createTestUser({ isPro: true, hasSampleJournal: true, preferences }),
  );
  await openTab(page, 'Settings');
  await expect(page.getByText('All changes synced')).toBeVisible();
  await captureScreen(page, 'settings');

  await getButton(page, /^Reminder time/).click();
  await captureScreen(page, 'settings-reminder-time');
  await getButton(page, 'Done').click();

  await getButton(page, /^Appearance/).click();
  await captureScreen(page, 'settings-appearance');
  await page.getByRole('radio', { name: 'System' }).click();

  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await getButton(page, 'Sync').click();
  await captureScreen(page, 'settings-sync');
});

test('Settings of a free account, offline', async ({ page, context }) => {
  await openApp(page, await createTestUser(), { notificationPermission: 'denied' });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await getButton(page, /^Get Mealjot Pro/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-reminder-denied');

  await context.setOffline(true);
  await switchToImperial(page);
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out-warning');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Sync').click();
  await captureScreen(page, 'settings-sync-offline');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete-offline');
});

test('a rejected record and an expired session', async ({ page }) => {
  const user = await createTestUser();
  await page.route('/sync', rejectPushedMeals);
  await openApp(page, user);
  await estimateMeal(page);
  await getButton(page, 'Save').click();
  await openSettingsRow(page, /1 change couldn’t sync/);
  await captureScreen(page, 'settings-sync-rejected');
  await getButton(page, 'Back').click();

  await user.api.post('/auth/logout');
  await expect(page.getByText('Sign in again to sync')).toBeVisible();
  await captureScreen(page, 'settings-expired');

  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'auth-sign-in-expired');
});

test('About and account deletion', async ({ page }) => {
  await openApp(page, await createTestUser());
  await openSettingsRow(page, /^About/);
  await captureScreen(page, 'settings-about');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete');

  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'settings-delete-confirmation');
});

test('Export', async ({ page }) => {
  await openApp(page, await createTestUser({ hasSampleJournal: true }));
  await openSettingsRow(page, /^Export/);
  await captureScreen(page, 'export');

  await getButton(page, /^To,/).click();
  await page.getByLabel('Date', { exact: true }).fill('2020-01-06');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'export-empty');
});
