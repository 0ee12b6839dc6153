import { buildMeal, buildMealItem } from '../src/testing/recordBuilders';
import { openSettingsRow } from './support/accountActions';
import { openApp } from './support/openApp';
import { buildWeightRecord, COMPLETE_PROFILE, getPastDate } from './support/progressData';
import { expect, getButton, openTab, test } from './support/test';
import { createTestUser, pullRecords } from './support/testUser';

/** The light theme's `ringEnd`, as the browser serializes it. */
const BAR_COLOR = 'rgb(22, 163, 74)';

test(
  'pregnancy disables Suggest with a reason and keeps manual targets editable',
  { tag: '@acceptance-8' },
  async ({ page }) => {
    const user = await createTestUser({
      profiles: [{ ...COMPLETE_PROFILE, pregnantOrBreastfeeding: true }],
      weights: [buildWeightRecord(0, 60)],
    });
    await openApp(page, user);

    await openSettingsRow(page, /^Daily targets/);

    await expect(getButton(page, 'Suggest')).toBeDisabled();
    await expect(page.getByText('aren’t suggested during pregnancy')).toBeVisible();
    await page.getByLabel('Calories (kcal)').fill('2,300');
    await getButton(page, 'Save targets').click();
    await expect
      .poll(() => pullRecords(user))
      .toMatchObject({ targets: [{ kcal: 2300, source: 'manual' }] });
  },
);

test(
  'Trends draws five weights as five points in pounds',
  { tag: '@acceptance-12' },
  async ({ page }) => {
    const user = await createTestUser({
      preferences: [{ units: 'imperial' }],
      weights: [
        buildWeightRecord(200, 75),
        buildWeightRecord(30, 73),
        buildWeightRecord(20, 73.5),
        buildWeightRecord(10, 72.5),
        buildWeightRecord(0, 72),
      ],
    });
    await openApp(page, user);

    await openTab(page, 'Trends');

    const chart = page.getByRole('img', {
      name: /5 entries, from 165\.3 lb .* to 158\.7 lb/,
    });
    await expect(chart.locator('circle')).toHaveCount(5);
    await expect(chart.getByText('160', { exact: true })).toBeVisible();
  },
);

test('onboarding shows once per account, not once per phone', async ({
  page,
  secondPage,
}) => {
  const user = await createTestUser({ isOnboarded: false });
  await openApp(page, user);

  await getButton(page, 'Skip').click();
  await getButton(page, 'I understand').click();
  await expect
    .poll(() => pullRecords(user))
    .toMatchObject({ preferences: [{ disclaimerAcceptedAt: expect.any(String) }] });
  await openApp(secondPage, user);

  await expect(secondPage.getByText('Nothing logged yet')).toBeVisible();
});

test('a double tap on Continue advances onboarding by one step', async ({ page }) => {
  await openApp(page, await createTestUser({ isOnboarded: false }));

  await getButton(page, 'Continue').dblclick({ delay: 30 });

  await expect(page.getByRole('progressbar', { name: 'Step 2 of 5' })).toBeVisible();
});

test('turning on pregnancy clears suggested targets and says so', async ({ page }) => {
  const user = await createTestUser({
    profiles: [COMPLETE_PROFILE],
    targets: [{ kcal: 1815, proteinG: 96, source: 'suggested' }],
  });
  await openApp(page, user);
  await openSettingsRow(page, /^Profile/);

  await page.getByRole('switch', { name: 'Pregnant or breastfeeding' }).click();
  await getButton(page, 'Save profile').click();

  await expect(page.getByText('Your suggested targets were cleared')).toBeVisible();
  await expect
    .poll(async () => (await pullRecords(user)).targets)
    .toEqual([
      { id: expect.any(String), updatedAt: expect.any(String), source: 'manual' },
    ]);
});

test('a weight added offline reaches the server after reconnecting', async ({ page }) => {
  const user = await createTestUser();
  await openApp(page, user);
  await openSettingsRow(page, /^Weight/);
  await getButton(page, 'Add weight').click();
  await page.context().setOffline(true);

  await page.getByLabel('Weight (kg)').fill('72,4');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Today, 72.4 kg, Waiting to sync')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => pullRecords(user)).toMatchObject({ weights: [{ kg: 72.4 }] });
});

test('a calorie bar opens its day on the second tap', async ({ page }) => {
  await openApp(page, await createTestUser({ hasSampleJournal: true }));
  await openTab(page, 'Trends');
  await getButton(page, 'Previous week').click();
  const bar = getButton(page, /^Wednesday, .* kcal$/);
  const [, date = ''] =
    /^(Wednesday, \w+ \d+)/.exec((await bar.getAttribute('aria-label')) ?? '') ?? [];

  await bar.click();
  await expect(page.getByText(/^Wed, .* · .* kcal$/)).toBeVisible();
  await bar.click();

  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(page.getByRole('radio', { name: date, checked: true })).toBeVisible();
});

test('Today opened from Trends still moves on at midnight', async ({ page }) => {
  await page.clock.install({ time: '2027-01-05T23:00:00Z' });
  const meals = [buildMeal({ localDate: '2027-01-05' })];
  await openApp(page, await createTestUser({ meals }));
  await openTab(page, 'Trends');
  await getButton(page, 'Open day').click();

  await page.clock.fastForward('02:00:00');

  await expect(page.getByText('Wednesday, January 6')).toBeVisible();
});

test('a bar at the target is centered on its day and ends at the target line', async ({
  page,
}) => {
  const user = await createTestUser({
    meals: [
      buildMeal({ localDate: getPastDate(0), items: [buildMealItem({ kcal: 2000 })] }),
    ],
    targets: [{ kcal: 2000, source: 'manual' }],
  });
  await openApp(page, user);

  await openTab(page, 'Trends');

  const chart = page.getByRole('group', { name: /^Calories by day/ });
  const bar = await chart
    .locator(`[style*="background-color: ${BAR_COLOR}"]`)
    .first()
    .boundingBox();
  const column = await getButton(page, /, 2,000 kcal$/).boundingBox();
  const targetLine = await chart.locator('svg').last().boundingBox();
  expect(bar!.x + bar!.width / 2).toBeCloseTo(column!.x + column!.width / 2, 0);
  expect(bar!.y).toBeCloseTo(targetLine!.y, 0);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('forms saved untouched change no record', async ({ page }) => {
    const user = await createTestUser({
      profiles: [{ ...COMPLETE_PROFILE, heightCm: 180.34 }],
      weights: [buildWeightRecord(3, 72.121187)],
      targets: [{ kcal: 2100, proteinG: 115, source: 'suggested' }],
    });
    const { profiles, weights, targets } = await pullRecords(user);
    await openApp(page, user);

    await openSettingsRow(page, /^Profile/);
    await expect(page.getByLabel('Height (cm)')).toHaveValue('180,3');
    await getButton(page, 'Save profile').click();
    await openSettingsRow(page, /^Daily targets/);
    await getButton(page, 'Save targets').click();
    await openSettingsRow(page, /^Weight/);
    await getButton(page, /, 72,1 kg$/).click();
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();

    await expect(page.getByText('All changes synced').first()).toBeVisible();
    expect(await pullRecords(user)).toMatchObject({ profiles, weights, targets });
  });
});
