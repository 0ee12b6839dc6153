import fc from 'fast-check';

import { addDays } from '../src/domain/dates';
import { MEAL_TYPES, type Meal } from '../src/domain/records';
import { buildMeal, buildMealItem } from '../src/testing/recordBuilders';
import { openSettingsRow } from './support/accountActions';
import { exportCsvRows, readOutputs, sumCsvKcal } from './support/journalOutputs';
import { estimateMeal } from './support/mealScreens';
import { openApp } from './support/openApp';
import { expect, getButton, openTab, test } from './support/test';
import { createTestUser } from './support/testUser';

const DATE = '2026-03-11';
const NOON = `${DATE}T12:00:00Z`;

/** The value that `readOutputs` reports when every output shows `kcal`. */
const inEveryOutput = (kcal: number) => ({
  today: kcal,
  journal: kcal,
  trends: kcal,
  csv: kcal,
  pdf: kcal,
  widget: kcal,
});

function buildMealWithKcal(localDate: string, ...itemKcals: number[]): Meal {
  return buildMeal({
    localDate,
    items: itemKcals.map((kcal) => buildMealItem({ kcal })),
  });
}

/** Meals on `DATE` and the two days before it, with calories in thirds, as after scaling. */
function generateMeals(): Meal[] {
  const itemKcal = fc.integer({ min: 0, max: 900 }).map((thirds) => thirds / 3);
  const meal = fc.record({
    dayOffset: fc.integer({ min: -2, max: 0 }),
    mealType: fc.constantFrom(...MEAL_TYPES),
    itemKcals: fc.array(itemKcal, { minLength: 1, maxLength: 4 }),
  });
  return fc
    .sample(meal, { seed: 8, numRuns: 18, unbiased: true })
    .map(({ dayOffset, mealType, itemKcals }) => ({
      ...buildMealWithKcal(addDays(DATE, dayOffset), ...itemKcals),
      mealType,
    }));
}

test(
  'the CSV of three days has a row per item, and its sums match the daily totals',
  { tag: '@acceptance-10' },
  async ({ page, context }) => {
    const dates = [addDays(DATE, -2), addDays(DATE, -1), DATE] as const;
    const meals = [
      buildMealWithKcal(dates[0], 143, 79),
      buildMealWithKcal(dates[1], 214.5, 100.25),
      buildMealWithKcal(dates[1], 500),
      buildMealWithKcal(dates[2], 640),
    ];
    await page.clock.install({ time: NOON });
    await openApp(page, await createTestUser({ meals }));
    await openTab(page, 'Journal');
    await expect(getButton(page, 'Mon, Mar 9, 222 kcal')).toBeVisible();
    await expect(getButton(page, 'Yesterday, 815 kcal')).toBeVisible();
    await expect(getButton(page, 'Today, 640 kcal')).toBeVisible();
    await context.setOffline(true);
    await openSettingsRow(page, /^Export/);

    const rows = await exportCsvRows(page);

    expect(rows).toHaveLength(6);
    expect(dates.map((date) => sumCsvKcal(rows, date))).toEqual([222, 815, 640]);
  },
);

test('every output agrees on the total of a generated journal', async ({ page }) => {
  const meals = generateMeals();
  const expectedKcal = meals
    .filter((meal) => meal.localDate === DATE)
    .flatMap((meal) => meal.items)
    .reduce((sum, item) => sum + item.kcal, 0);
  await page.clock.install({ time: NOON });
  await openApp(page, await createTestUser({ meals }));

  const actual = await readOutputs(page, DATE);

  expect(actual.kcal).toEqual(inEveryOutput(Math.round(expectedKcal)));
});

const TIME_ZONE_CASES = [
  { timezoneId: 'Pacific/Pago_Pago', time: `${DATE}T23:50:00-11:00` },
  { timezoneId: 'Pacific/Kiritimati', time: `${DATE}T00:10:00+14:00` },
];

for (const { timezoneId, time } of TIME_ZONE_CASES) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test(`a meal logged at ${time} is on that day in every output`, async ({ page }) => {
      await page.clock.install({ time });
      await openApp(page, await createTestUser());
      await estimateMeal(page);
      await getButton(page, 'Save').click();

      const actual = await readOutputs(page, DATE);

      expect(actual).toMatchObject({ kcal: inEveryOutput(222), widgetDate: DATE });
    });
  });
}

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a dinner logged in Tokyo keeps its day and time in every output', async ({
    page,
  }) => {
    const meal = buildMeal({
      eatenAt: `${DATE}T10:00:00.000Z`,
      localDate: DATE,
      utcOffsetMinutes: 540,
    });
    await page.clock.install({ time: `${DATE}T15:00:00-07:00` });
    await openApp(page, await createTestUser({ meals: [meal] }));
    await expect(getButton(page, /^Egg, 143 kcal, 7:00\sPM/)).toBeVisible();

    const actual = await readOutputs(page, DATE);

    expect(actual).toMatchObject({
      kcal: inEveryOutput(143),
      widgetDate: DATE,
      csvRows: [{ date: DATE, time: '19:00' }],
      reportText: expect.stringMatching(/7:00\sPM/),
    });
  });
});
