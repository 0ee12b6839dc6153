import { getJournalPrefix } from '../src/store/storageKeys';
import { buildMeal } from '../src/testing/recordBuilders';
import { getTextBox } from './support/mealScreens';
import { openApp } from './support/openApp';
import { expect, getButton, openTab, test } from './support/test';
import { createTestUser } from './support/testUser';
import { writeStoredValue } from './support/writeStoredValue';

const currentDate = new Date().toISOString().slice(0, 10);

test(
  'a meal logged offline is pending, then reaches a second device',
  { tag: '@acceptance-9' },
  async ({ page, secondPage }) => {
    const user = await createTestUser();
    await openApp(secondPage, user);
    await expect(secondPage.getByText('Nothing logged yet')).toBeVisible();
    await openApp(page, user);
    await expect(page.getByText('Nothing logged yet')).toBeVisible();
    await page.context().setOffline(true);

    await getButton(page, 'Add meal').click();
    await getButton(page, 'Log manually').click();
    await getTextBox(page, 'Name').fill('Lentil soup');
    await getTextBox(page, 'kcal').fill('320');
    await getButton(page, 'Done').click();
    await getButton(page, 'Save').click();
    await expect(
      getButton(page, /^Lentil soup, 320 kcal.*Waiting to sync$/),
    ).toBeVisible();
    await page.context().setOffline(false);

    const syncedMeal = /^Lentil soup, 320 kcal, [^,]*$/;
    await expect(getButton(page, syncedMeal)).toBeVisible();
    await expect(getButton(secondPage, syncedMeal)).toBeVisible();
  },
);

test('a failed first download shows no empty journal and is retried', async ({
  page,
}) => {
  const user = await createTestUser({ meals: [buildMeal({ localDate: currentDate })] });
  await page.route('**/sync', (route) => route.abort());
  await openApp(page, user);
  await expect(page.getByText('Couldn’t get your journal')).toBeVisible();
  await expect(page.getByText('Nothing logged yet')).toBeHidden();

  await page.unroute('**/sync');

  await expect(getButton(page, /^Egg, 143 kcal/)).toBeVisible();
});

test('a corrupt month is announced and comes back', async ({ page }) => {
  const user = await createTestUser({ meals: [buildMeal({ localDate: '2025-01-15' })] });
  await openApp(page, user);
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await writeStoredValue(
    page,
    `${getJournalPrefix(user.account.id)}meals:2025-01`,
    '{"vers',
  );

  await page.reload();

  await expect(page.getByText(/your meals from January 2025/)).toBeVisible();
  await getButton(page, 'Got it').click();
  await openTab(page, 'Journal');
  await expect(getButton(page, /^Egg, 143 kcal/)).toBeVisible();
});
