import type { Page } from '@playwright/test';

import { createMealTime } from '../src/domain/dates';
import { MEAL_TYPES } from '../src/domain/records';
import { buildFavorite, buildMeal } from '../src/testing/recordBuilders';
import { getTextBox, SAMPLE_MEAL_TEXT } from './support/mealScreens';
import { openApp } from './support/openApp';
import { expect, getButton, test } from './support/test';
import { createTestUser, type TestUserOptions } from './support/testUser';

/** Opens Today, and returns an object that counts the taps that the page receives. */
async function openTodayWithTapCounter(page: Page, options: TestUserOptions = {}) {
  const counter = { tapCount: 0 };
  await page.exposeFunction('recordTap', () => counter.tapCount++);
  await page.addInitScript('addEventListener("pointerdown", () => recordTap(), true)');
  await openApp(page, await createTestUser(options));
  return counter;
}

test('a frequent meal takes 2 taps', async ({ page }) => {
  const lastWeek = createMealTime(new Date(Date.now() - 7 * 86_400_000));
  const meals = MEAL_TYPES.map((mealType) => buildMeal({ ...lastWeek, mealType }));
  const counter = await openTodayWithTapCounter(page, { meals });

  await getButton(page, 'Add meal').click();
  await getButton(page, 'Log Egg, 143 kcal').click();

  await expect(getButton(page, /^Egg, 143 kcal/)).toBeVisible();
  expect(counter.tapCount).toBe(2);
});

test('a typed meal takes 3 taps', async ({ page }) => {
  const counter = await openTodayWithTapCounter(page);

  await getButton(page, 'Add meal').click();
  await expect(getTextBox(page)).toBeFocused();
  await page.keyboard.type(SAMPLE_MEAL_TEXT);
  await getButton(page, 'Estimate').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Egg and toast, 222 kcal/)).toBeVisible();
  expect(counter.tapCount).toBe(3);
});

test('a favorite found by search takes 3 taps', async ({ page }) => {
  const favorites = [buildFavorite(), buildFavorite({ name: 'Friday pizza' })];
  const counter = await openTodayWithTapCounter(page, { favorites });

  await getButton(page, 'Add meal').click();
  await getButton(page, 'From favorites').click();
  await expect(page.getByLabel('Search by meal or food')).toBeFocused();
  await page.keyboard.type('pizza');
  await getButton(page, /^Log /).click();

  await expect(getButton(page, /^Friday pizza, 143 kcal/)).toBeVisible();
  expect(counter.tapCount).toBe(3);
});

test('logging a meal on Today again takes 2 taps', async ({ page }) => {
  const meals = [buildMeal(createMealTime(new Date()))];
  const counter = await openTodayWithTapCounter(page, { meals });

  await getButton(page, /^Egg, 143 kcal/).click();
  await getButton(page, 'Re-log today').click();

  await expect(getButton(page, /^Egg, 143 kcal/)).toHaveCount(2);
  expect(counter.tapCount).toBe(2);
});
