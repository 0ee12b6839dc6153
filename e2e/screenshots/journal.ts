import { buildMeal, buildMealItem } from '../../src/testing/recordBuilders';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { expect, getButton, openTab, test } from '../support/test';
import { createTestUser } from '../support/testUser';

const currentDate = new Date().toISOString().slice(0, 10);
const targets = [{ kcal: 2100, proteinG: 115, carbsG: 253, fatG: 70, source: 'manual' }];

function buildTodayMeal(...items: Parameters<typeof buildMealItem>[0][]) {
  return buildMeal({ localDate: currentDate, items: items.map(buildMealItem) });
}

test('Today and the Journal with meals', async ({ page }) => {
  await openApp(page, await createTestUser({ hasSampleJournal: true }));
  await expect(page.getByText('kcal left')).toBeVisible();
  await captureScreen(page, 'today');

  await getButton(page, 'Pick a day').click();
  await captureScreen(page, 'today-pick-day');
  await getButton(page, 'Show day').click();

  await openTab(page, 'Journal');
  await captureScreen(page, 'journal');

  await page.getByRole('searchbox').fill('durian');
  await captureScreen(page, 'journal-no-results');

  await getButton(page, 'Show all meals').click();
  await getButton(page, /^Yesterday/).click();
  await captureScreen(page, 'today-past-day');
});

test('favorites', async ({ page }) => {
  await openApp(page, await createTestUser({ hasSampleJournal: true }));
  await openTab(page, 'Journal');
  await getButton(page, 'Favorites').click();
  await captureScreen(page, 'favorites');

  await getButton(page, /^Log /).nth(1).hover();
  await page.mouse.down();
  await page.mouse.move(30, 330, { steps: 10 });
  await page.mouse.up();
  await captureScreen(page, 'favorites-swipe');

  await getButton(page, 'Options for Usual breakfast').click();
  await captureScreen(page, 'favorites-options');

  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'favorites-undo');

  await page.getByRole('searchbox', { name: 'Search by meal or food' }).fill('durian');
  await captureScreen(page, 'favorites-no-results');
});

test('empty states', async ({ page }) => {
  await openApp(page, await createTestUser({ targets }));
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await captureScreen(page, 'today-empty');

  await openTab(page, 'Journal');
  await captureScreen(page, 'journal-empty');

  await getButton(page, 'Favorites').click();
  await captureScreen(page, 'favorites-empty');
});

test('Today with a meal logged offline', async ({ page, context }) => {
  await openApp(page, await createTestUser({ meals: [buildTodayMeal({})], targets }));
  await getButton(page, /^Egg,/).click();
  await context.setOffline(true);
  await getButton(page, 'Re-log today').click();
  await expect(getButton(page, /Waiting to sync/)).toBeVisible();
  await captureScreen(page, 'today-pending');
});

test('Today without targets', async ({ page }) => {
  const meals = [
    buildTodayMeal({}, { name: 'Toast', kcal: 158, proteinG: 5, carbsG: 30, fatG: 2 }),
  ];
  await openApp(page, await createTestUser({ meals }));
  await expect(page.getByText('kcal eaten')).toBeVisible();
  await captureScreen(page, 'today-no-targets');
});

test('Today over its target', async ({ page }) => {
  const meals = [
    buildTodayMeal({ name: 'Pizza', kcal: 2250, proteinG: 96, carbsG: 262, fatG: 91 }),
  ];
  await openApp(page, await createTestUser({ meals, targets }));
  await expect(page.getByText('kcal over')).toBeVisible();
  await captureScreen(page, 'today-over-target');
});

test('Today with long names and five-digit totals', async ({ page }) => {
  const name = 'Slow-roasted pork shoulder with crackling, apple sauce and potatoes';
  const item = { name, kcal: 4800, proteinG: 380, carbsG: 420, fatG: 178 };
  await openApp(
    page,
    await createTestUser({ meals: [buildTodayMeal(item, item, item)], targets }),
  );
  await expect(page.getByText('kcal over')).toBeVisible();
  await captureScreen(page, 'today-long-content');
});
