import type { Page } from '@playwright/test';

import { openSettingsRow } from '../support/accountActions';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { buildWeightRecord, COMPLETE_PROFILE } from '../support/progressData';
import { expect, getButton, openTab, test } from '../support/test';
import { createTestUser, pushRecords } from '../support/testUser';

const getField = (page: Page, name: string) => page.getByRole('textbox', { name });

async function openTrends(page: Page) {
  await openTab(page, 'Trends');
  await expect(page.getByRole('heading', { name: 'Trends', exact: true })).toBeVisible();
}

test('onboarding', async ({ page }) => {
  await openApp(page, await createTestUser({ isOnboarded: false }));
  await page.getByRole('radio', { name: 'Female' }).click();
  await captureScreen(page, 'onboarding-1-sex');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'lb and ft' }).click();
  await getField(page, 'Height (ft)').fill('5');
  await getField(page, 'Height (in)').fill('15');
  await getField(page, 'Weight (lb)').fill('140');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-2-measurements-error');
  await getField(page, 'Height (in)').fill('5');
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Lightly active' }).click();
  await captureScreen(page, 'onboarding-3-activity');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-4-pregnancy');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-5-notice');
  await getButton(page, 'I understand').click();
  await captureScreen(page, 'onboarding-6-targets');
});

test('targets and profile', async ({ page }) => {
  await openApp(
    page,
    await createTestUser({ hasSampleJournal: true, profiles: [COMPLETE_PROFILE] }),
  );
  await openSettingsRow(page, /^Daily targets/);
  await captureScreen(page, 'targets');
  await getField(page, 'Fat (g)').fill('5000');
  await getButton(page, 'Save targets').click();
  await captureScreen(page, 'targets-error');
  await getButton(page, 'Suggest').click();
  await captureScreen(page, 'targets-suggested');
  await getButton(page, 'Save targets').click();
  await openSettingsRow(page, /^Profile/);
  await page.getByRole('switch', { name: 'Pregnant or breastfeeding' }).click();
  await captureScreen(page, 'profile-pregnant');
  await getButton(page, 'Save profile').click();
  await openSettingsRow(page, /^Daily targets/);
  await captureScreen(page, 'targets-pregnant');
});

test('a new account', async ({ page }) => {
  await openApp(page, await createTestUser());
  await openTrends(page);
  await captureScreen(page, 'trends-empty');
  await getButton(page, 'Add weight').click();
  await captureScreen(page, 'weight-empty');
  await getButton(page, 'Add weight').click();
  await getField(page, 'Weight (kg)').fill('7');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'weight-form-error');
  await getField(page, 'Weight (kg)').fill('72');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'weight-1-entry');
  await getButton(page, 'Back').click();
  await openSettingsRow(page, /^Daily targets/);
  await captureScreen(page, 'targets-incomplete');
  await getButton(page, 'Open profile').click();
  await captureScreen(page, 'profile-empty');
});

test('trends', async ({ page }) => {
  await openApp(page, await createTestUser({ hasSampleJournal: true }));
  await openTrends(page);
  await captureScreen(page, 'trends');
  await getButton(page, 'Previous week').click();
  await captureScreen(page, 'trends-previous-week');
  await page.getByText('Give or take').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trends-burn');
  await getButton(page, 'History').click();
  await captureScreen(page, 'weight');
});

test('five weights', async ({ page }) => {
  const weights = [
    buildWeightRecord(40, 73.4),
    buildWeightRecord(33, 73.1),
    buildWeightRecord(29, 73.3),
    buildWeightRecord(9, 72.2),
    buildWeightRecord(0, 72),
  ];
  await openApp(page, await createTestUser({ weights }));
  await openSettingsRow(page, /^Weight/);
  await captureScreen(page, 'weight-5-entries');
  await getButton(page, /^Today, 72\.0 kg/).click();
  await captureScreen(page, 'weight-form-edit');
});

test('1,000 weights', async ({ page }) => {
  const weights = Array.from({ length: 1000 }, (_, daysAgo) =>
    buildWeightRecord(
      daysAgo,
      78 + daysAgo / 90 + 2 * Math.sin(daysAgo / 60) + 0.8 * Math.sin(daysAgo ** 2),
    ),
  );
  const user = await createTestUser();
  await pushRecords(user.api, { weights: weights.slice(0, 500) });
  await pushRecords(user.api, { weights: weights.slice(500) });
  await openApp(page, user);
  await openSettingsRow(page, /^Weight/);
  await captureScreen(page, 'weight-1000-entries-quarter');
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'weight-1000-entries-all');
});
