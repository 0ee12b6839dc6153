import type { Page } from '@playwright/test';

import { buildFavorite, buildMeal } from '../src/testing/recordBuilders';
import {
  changeItemKcal,
  estimateMeal,
  getTextBox,
  SAMPLE_MEAL_TEXT,
} from './support/mealScreens';
import { openApp } from './support/openApp';
import { expect, getButton, openTab, test } from './support/test';
import { createTestUser, pullRecords, type TestUser } from './support/testUser';

const getTotal = (page: Page, kcal: number) =>
  page.getByRole('group', { name: `${kcal} kcal total` });

const fetchAccount = async ({ api }: TestUser) => (await api.get('/account')).data;

test(
  'a free account gets an estimate, which spends the free one',
  { tag: '@acceptance-2' },
  async ({ page }) => {
    const user = await createTestUser({ hasAiConsent: false });
    await openApp(page, user);

    await estimateMeal(page);
    await getButton(page, 'Allow').click();

    await expect(getButton(page, /^Edit Egg, .*143 kcal/)).toContainText('P 13 g');
    expect(await fetchAccount(user)).toMatchObject({ freeEstimateUsed: true });
  },
);

test(
  'a failed estimate keeps the text and the free estimate',
  { tag: '@acceptance-4' },
  async ({ page }) => {
    const user = await createTestUser();
    await user.api.put('/dev/stand-ins', { estimator: 'fail' });
    await openApp(page, user);

    await estimateMeal(page);

    await expect(
      page.getByText('Couldn’t estimate — try again or log manually'),
    ).toBeVisible();
    await expect(getTextBox(page)).toHaveValue(SAMPLE_MEAL_TEXT);
    expect(await fetchAccount(user)).toMatchObject({ freeEstimateUsed: false });
  },
);

test(
  'a corrected item changes the total and the Today ring',
  { tag: '@acceptance-5' },
  async ({ page }) => {
    await openApp(
      page,
      await createTestUser({ targets: [{ kcal: 2000, source: 'manual' }] }),
    );
    await estimateMeal(page);
    await changeItemKcal(page, 'Egg', '150');
    await expect(getTotal(page, 229)).toBeVisible();

    await changeItemKcal(page, 'Egg', '200');
    await expect(getTotal(page, 279)).toBeVisible();
    await getButton(page, 'Save').click();

    await expect(page.getByLabel('1,721 kcal left')).toBeVisible();
  },
);

test(
  'a starred meal is found in Favorites and logged with identical items',
  { tag: '@acceptance-7' },
  async ({ page }) => {
    const meal = buildMeal({ localDate: '2026-12-01' });
    const user = await createTestUser({ meals: [meal] });
    await openApp(page, user);
    await openTab(page, 'Journal');
    await getButton(page, /^Egg, 143 kcal/).click();
    await getButton(page, 'Save as favorite').click();
    await getTextBox(page, 'Favorite name').fill('Usual breakfast');
    await getButton(page, 'Save favorite').click();
    await getButton(page, 'Back').click();

    await getButton(page, 'Favorites').click();
    await page.getByLabel('Search by meal or food').fill('usual');
    await getButton(page, /^Log Usual breakfast/).click();
    await getButton(page, 'Back').click();
    await openTab(page, 'Today');

    await expect(getButton(page, /^Usual breakfast, 143 kcal/)).toHaveCount(1);
    const expected = { items: [{ ...meal.items[0], id: expect.any(String) }] };
    await expect
      .poll(() => pullRecords(user))
      .toMatchObject({ meals: [expected, expected] });
  },
);

test('a corrected estimate survives a restart', async ({ page }) => {
  await openApp(page, await createTestUser());
  await estimateMeal(page);
  await changeItemKcal(page, 'Egg', '200');

  await page.reload();
  await getButton(page, 'Add meal').click();
  await expect(getTextBox(page)).toHaveValue(SAMPLE_MEAL_TEXT);
  await getButton(page, /^Continue with/).click();

  await expect(getTotal(page, 279)).toBeVisible();
});

test('a free estimate whose response was lost arrives after a restart', async ({
  page,
}) => {
  const user = await createTestUser();
  await openApp(page, user);
  // The request reaches the server, and its response is never delivered.
  await page.route('**/estimate', (route) => void route.fetch(), { times: 1 });
  await estimateMeal(page);
  await expect.poll(() => fetchAccount(user)).toMatchObject({ freeEstimateUsed: true });

  await page.reload();
  await getButton(page, 'Add meal').click();
  await expect(page.getByText('Estimates need Pro')).toBeVisible();
  await getButton(page, 'Estimate').click();

  await expect(getTotal(page, 222)).toBeVisible();
});

test('a meal added while Today shows yesterday is saved there', async ({ page }) => {
  await openApp(page, await createTestUser());
  const yesterday = await page.evaluate(() => {
    const date = new Date();
    date.setDate(date.getDate() - 1);
    return date.toLocaleDateString('sv');
  });
  await getButton(page, 'Pick a day').click();
  await page.getByLabel('Date', { exact: true }).fill(yesterday);
  await getButton(page, 'Show day').click();

  await estimateMeal(page);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await expect(getButton(page, /^Egg and toast, 222 kcal/)).toBeVisible();
});

test('a focused day picker selects a day after a resize', async ({ page }) => {
  await openApp(page, await createTestUser());
  await getButton(page, 'Pick a day').click();
  await page.getByLabel('Date', { exact: true }).fill('2020-03-04');

  await page.setViewportSize({ width: 320, height: 240 });
  await getButton(page, 'Show day').click();

  await expect(page.getByRole('heading', { name: 'Wed, Mar 4, 2020' })).toBeVisible();
});

test('Add left open overnight logs to the new day', async ({ page }) => {
  await page.clock.install({ time: '2027-01-05T19:00:00Z' });
  await openApp(page, await createTestUser());
  await getButton(page, 'Add meal').click();
  await getTextBox(page).fill(SAMPLE_MEAL_TEXT);

  await page.clock.fastForward('13:00:00');
  await expect(page.getByRole('radio', { name: 'Breakfast' })).toBeChecked();
  await getButton(page, 'Estimate').click();

  await expect(getButton(page, /^Date and time: Today, 8:0/)).toBeVisible();
});

test('a double tap on Save stores one meal', async ({ page }) => {
  await openApp(page, await createTestUser());
  await estimateMeal(page);

  // Both clicks reach the button before the screen can close.
  await getButton(page, 'Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getButton(page, /^Egg and toast, 222 kcal/)).toHaveCount(1);
});

test('a double tap on an item’s Done does not press the button below', async ({
  page,
}) => {
  await openApp(page, await createTestUser());
  await estimateMeal(page);
  await getButton(page, /^Edit Egg,/).click();

  await getButton(page, 'Done').dblclick({ delay: 30 });
  await changeItemKcal(page, 'Egg', '200');

  await expect(getTotal(page, 279)).toBeVisible();
});

test('editing a meal logged from a favorite leaves the favorite', async ({ page }) => {
  await openApp(page, await createTestUser({ favorites: [buildFavorite()] }));
  await getButton(page, 'Add meal').click();
  await getButton(page, 'From favorites').click();
  await getButton(page, /^Log Usual breakfast/).click();

  await getButton(page, /^Usual breakfast, 143 kcal/).click();
  await changeItemKcal(page, 'Egg', '160');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Usual breakfast, 160 kcal/)).toBeVisible();
  await getButton(page, 'Add meal').click();
  await expect(getButton(page, 'Log Usual breakfast, 143 kcal')).toBeVisible();
});

test('a catalog food fills the item for the chosen portion', async ({ page }) => {
  await openApp(page, await createTestUser());
  await getButton(page, 'Add meal').click();
  await getButton(page, 'Log manually').click();

  await getTextBox(page, 'Name').pressSequentially('banana');
  await getButton(page, /^Banana, 1 /).click();
  await page.getByRole('radio', { name: '100 g' }).click();

  await expect(getTextBox(page, 'Grams')).toHaveValue('100');
  await expect(getTextBox(page, 'kcal')).toHaveValue('89');
});
