import type { Page } from '@playwright/test';

import { buildMeal } from '../src/testing/recordBuilders';
import { openSettingsRow, switchToImperial } from './support/accountActions';
import { openApp } from './support/openApp';
import { expect, getButton, openTab, test } from './support/test';
import { createTestUser } from './support/testUser';

const readStorage = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('a denied permission reverts the reminder toggle and shows a note', async ({
  page,
}) => {
  await openApp(page, await createTestUser(), { notificationPermission: 'denied' });
  await openTab(page, 'Settings');
  const toggle = page.getByRole('switch', { name: 'Daily reminder' });

  await toggle.click();

  await expect(page.getByText('Notifications are off.')).toBeVisible();
  await expect(toggle).not.toBeChecked();
});

test('sign-out with pending changes gives the count and can be cancelled', async ({
  page,
  context,
}) => {
  await openApp(page, await createTestUser());
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await context.setOffline(true);
  await switchToImperial(page);

  await getButton(page, 'Sign out').click();
  await expect(
    page.getByRole('heading', { name: '1 change hasn’t synced' }),
  ).toBeVisible();
  await getButton(page, 'Cancel').click();

  await expect(page.getByText('1 change waiting to sync')).toBeVisible();
});

test('deleting the account clears this phone and a second one', async ({
  page,
  secondPage,
}) => {
  const user = await createTestUser({ meals: [buildMeal()] });
  await openApp(secondPage, user);
  await expect(secondPage.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect(await readStorage(secondPage)).toContain(user.account.id);
  await openApp(page, user);
  await openSettingsRow(page, 'Delete account');

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete forever').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(getButton(secondPage, 'Create account')).toBeVisible();
  await expect.poll(() => readStorage(secondPage)).not.toContain(user.account.id);
});
