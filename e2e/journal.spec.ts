import { addDays, listDates } from '../src/domain/dates';
import { buildFavorite, buildMeal, buildMealItem } from '../src/testing/recordBuilders';
import { openApp } from './support/openApp';
import { expect, getButton, openTab, test } from './support/test';
import { createTestUser } from './support/testUser';

test('Today moves to the new day at midnight', async ({ page }) => {
  await page.clock.install({ time: '2026-03-09T23:58:00Z' });
  await openApp(page, await createTestUser());
  await expect(page.getByText('Monday, March 9', { exact: true })).toBeVisible();

  await page.clock.fastForward('03:00');

  await expect(page.getByText('Tuesday, March 10', { exact: true })).toBeVisible();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a dinner logged in Tokyo keeps its day and clock time', async ({ page }) => {
    const meal = buildMeal({
      eatenAt: '2026-03-09T10:00:00.000Z',
      localDate: '2026-03-09',
      utcOffsetMinutes: 540,
    });
    await openApp(page, await createTestUser({ meals: [meal] }));

    await openTab(page, 'Journal');

    await expect(getButton(page, /^Mon, Mar 9/)).toBeVisible();
    await expect(getButton(page, /^Egg, 143 kcal, 7:00\sPM/)).toBeVisible();
  });

  test('the week of a daylight-saving change has seven distinct days', async ({
    page,
  }) => {
    await page.clock.install({ time: '2026-03-14T20:00:00Z' });

    await openApp(page, await createTestUser());

    const expected = ['S8', 'M9', 'T10', 'W11', 'T12', 'F13', 'S14'];
    await expect(page.getByRole('radio')).toHaveText(expected);
  });
});

test('scrolling the Journal reaches days beyond the first page', async ({ page }) => {
  const dates = listDates('2026-01-01', addDays('2026-01-01', 69));
  const meals = dates.map((localDate) => buildMeal({ localDate }));
  await openApp(page, await createTestUser({ meals }));
  await openTab(page, 'Journal');
  await getButton(page, /^Wed, Mar 11/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, /^Thu, Jan 1,/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('swiping a favorite reveals Delete and does not log it', async ({ page }) => {
  const user = await createTestUser({ favorites: [buildFavorite()] });
  await openApp(page, user);
  await openTab(page, 'Journal');
  await getButton(page, 'Favorites').click();

  await getButton(page, /^Log Usual breakfast/).hover();
  await page.mouse.down();
  await page.mouse.move(30, 240, { steps: 10 });
  await page.mouse.up();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No favorites yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Your journal is empty')).toBeVisible();
});

test('the Journal keeps its scroll position while a meal is open', async ({ page }) => {
  const items = [buildMealItem({ name: 'Oldest meal' })];
  const meals = [
    buildMeal({ localDate: '2026-01-01', items }),
    ...listDates('2026-01-02', '2026-01-20').map((localDate) => buildMeal({ localDate })),
  ];
  await openApp(page, await createTestUser({ meals }));
  await openTab(page, 'Journal');
  await getButton(page, /^Tue, Jan 20/).hover();
  await page.mouse.wheel(0, 5000);
  await expect(getButton(page, /^Thu, Jan 1,/)).toBeInViewport();

  await getButton(page, /^Oldest meal/).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Thu, Jan 1,/)).toBeInViewport();
});
