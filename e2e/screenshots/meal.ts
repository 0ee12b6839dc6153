import { createMealTime } from '../../src/domain/dates';
import { buildMeal, buildMealItem } from '../../src/testing/recordBuilders';
import { captureScreen } from '../support/captureScreen';
import { estimateMeal, getTextBox } from '../support/mealScreens';
import { openApp } from '../support/openApp';
import { expect, getButton, test } from '../support/test';
import { createTestUser, pushRecords } from '../support/testUser';

const MEAL_TEXT = 'Two eggs, a slice of toast with butter and a small latte';
const LONG_NAME =
  'Slow-roasted pork belly with caramelized apples, braised red cabbage and gravy';

test('Add meal', async ({ page, context }) => {
  await openApp(page, await createTestUser({ hasSampleJournal: true }));
  await getButton(page, 'Add meal').click();
  await page.getByRole('radio', { name: 'Breakfast' }).click();
  await getTextBox(page).fill(MEAL_TEXT);
  await captureScreen(page, 'meal-add');

  await context.setOffline(true);
  await expect(page.getByText('Internet needed')).toBeVisible();
  await captureScreen(page, 'meal-add-offline');
});

test('a first estimate that is cancelled, then fails', async ({ page }) => {
  const user = await createTestUser({ hasAiConsent: false });
  await openApp(page, user);
  await getButton(page, 'Add meal').click();
  await captureScreen(page, 'meal-add-empty');

  await getTextBox(page).fill(MEAL_TEXT);
  await getButton(page, 'Estimate').click();
  await captureScreen(page, 'meal-consent');

  await page.route('**/estimate', () => undefined, { times: 1 });
  await getButton(page, 'Allow').click();
  await captureScreen(page, 'meal-estimating');

  await getButton(page, 'Cancel').click();
  await user.api.put('/dev/stand-ins', { estimator: 'fail' });
  await getButton(page, 'Estimate').click();
  await expect(page.getByText('Couldn’t estimate')).toBeVisible();
  await captureScreen(page, 'meal-add-failed');
});

test('Review and the item editor', async ({ page }) => {
  await openApp(page, await createTestUser());
  await estimateMeal(page, MEAL_TEXT);
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'meal-review');

  await getButton(page, /^Edit Egg/).click();
  await getTextBox(page, 'kcal').fill('200');
  await captureScreen(page, 'meal-item');

  await getButton(page, 'Done').click();
  await getButton(page, 'Save as favorite').click();
  await captureScreen(page, 'meal-favorite-name');

  await page.reload();
  await getButton(page, 'Add meal').click();
  await captureScreen(page, 'meal-add-unsaved');
});

test('manual logging', async ({ page }) => {
  await openApp(page, await createTestUser({ hasSampleJournal: true }));
  await getButton(page, 'Add meal').click();
  await getButton(page, 'Log manually').click();
  await getButton(page, 'Done').click();
  await captureScreen(page, 'meal-item-errors');

  await getTextBox(page, 'Name').fill('rice');
  await expect(page.getByText('USDA')).toBeVisible();
  await captureScreen(page, 'meal-item-suggestions');

  await getButton(page, /rice.*kcal$/i)
    .first()
    .click();
  await captureScreen(page, 'meal-item-portions');
});

test('Meal detail', async ({ page }) => {
  const mealTime = createMealTime(new Date());
  const longItems = Array.from({ length: 30 }, () =>
    buildMealItem({ name: LONG_NAME, kcal: 1234.5, proteinG: 102, carbsG: 88, fatG: 54 }),
  );
  const meals = [
    buildMeal({ ...mealTime, sourceText: 'two eggs' }),
    buildMeal({ ...mealTime, mealType: 'dinner', items: longItems }),
  ];
  await openApp(page, await createTestUser({ meals }));
  await getButton(page, /^Egg,/).click();
  await captureScreen(page, 'meal-detail');

  await getButton(page, /^Date and time/).click();
  await captureScreen(page, 'meal-detail-time');

  await getButton(page, 'Done').click();
  await getButton(page, 'Delete meal').click();
  await captureScreen(page, 'meal-detail-delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Slow-roasted/).click();
  await captureScreen(page, 'meal-detail-long');
});

test('a changed portion of a meal that another phone deletes', async ({ page }) => {
  const meal = buildMeal(createMealTime(new Date()));
  const user = await createTestUser({ meals: [meal] });
  await openApp(page, user);
  await getButton(page, /^Egg,/).click();
  await getButton(page, /^Edit Egg/).click();
  await getTextBox(page, 'Portion').fill('3 large');
  await captureScreen(page, 'meal-item-portion-changed');

  await getButton(page, 'Done').click();
  await pushRecords(user.api, {
    meals: [{ id: meal.id, localDate: meal.localDate, deletedAt: new Date() }],
  });
  await expect(page.getByText('deleted on another phone')).toBeVisible();
  await captureScreen(page, 'meal-detail-deleted-elsewhere');
});

test('a meal that is gone', async ({ page }) => {
  const meal = buildMeal(createMealTime(new Date()));
  const user = await createTestUser({ meals: [meal] });
  await openApp(page, user);
  await getButton(page, /^Egg,/).click();
  await pushRecords(user.api, {
    meals: [{ id: meal.id, localDate: meal.localDate, deletedAt: new Date() }],
  });
  await expect(page.getByText('This meal is gone')).toBeVisible();
  await captureScreen(page, 'meal-detail-gone');
});

test('Add meal for an earlier day, with an overlong text', async ({ page }) => {
  await openApp(page, await createTestUser());
  await getButton(page, 'Pick a day').click();
  await page.getByLabel('Date', { exact: true }).fill('2026-12-24');
  await getButton(page, 'Show day').click();
  await getButton(page, 'Add meal').click();
  await getTextBox(page).fill(`${MEAL_TEXT}. `.repeat(18));
  await captureScreen(page, 'meal-add-too-long');
});
