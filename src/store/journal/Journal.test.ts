import { createTestApp, restartTestApp } from '../../testing/createTestApp';
import { buildAuthResponse } from '../../testing/createTestStores';
import { buildMeal, buildMealItem } from '../../testing/recordBuilders';
import { getJournalPrefix } from '../storageKeys';
import { listPartitions } from './partitions';
import { listWeights, selectRecord } from './selectors';

const PREFIX = getJournalPrefix(buildAuthResponse().account.id);
const january = buildMeal({ localDate: '2020-01-31' });
const february = buildMeal({ localDate: '2020-02-15' });

async function startWithStoredMonths() {
  return restartTestApp(await createTestApp({ meals: [january, february] }));
}

describe('saving', () => {
  test('a saved meal survives a restart as pending', async () => {
    const app = await createTestApp();
    await app.actions.saveMeal(january);

    const actual = await (await restartTestApp(app)).listAllMeals();

    expect(actual).toMatchObject([{ ...january, syncState: 'pending' }]);
  });

  test('a save writes only its month', async () => {
    const app = await createTestApp({ meals: [january, february] });

    await app.actions.saveMeal(buildMeal({ localDate: '2020-02-16' }));

    expect(app.services.storage.writtenKeys).toEqual([`${PREFIX}meals:2020-02`]);
  });

  test('a save into a month that is not loaded keeps its other meals', async () => {
    const app = await startWithStoredMonths();

    await app.actions.saveMeal(buildMeal({ localDate: '2020-02-16' }));

    expect(await (await restartTestApp(app)).listAllMeals()).toHaveLength(3);
  });

  test('a failed write rejects and restores the previous version', async () => {
    const app = await createTestApp({ meals: [january] });
    app.services.storage.faults.remainingWriteCount = 0;

    await expect(
      app.actions.saveMeal({ ...january, mealType: 'snack' }),
    ).rejects.toThrow();

    expect(await app.listAllMeals()).toMatchObject([january]);
  });

  test.each([
    ['no items', []],
    ['5,001 kcal', [buildMealItem({ kcal: 5001 })]],
    ['NaN grams', [buildMealItem({ grams: NaN })]],
    ['a blank name', [buildMealItem({ name: ' \0 ' })]],
    ['a name of 81 emoji', [buildMealItem({ name: '🍳'.repeat(81) })]],
  ])('a meal with %s is refused and writes nothing', async (_description, items) => {
    const app = await createTestApp();

    await expect(app.actions.saveMeal(buildMeal({ items }))).rejects.toThrow();

    expect(app.services.storage.writtenKeys).toEqual([]);
  });

  test('a deleted meal leaves none of its contents in storage', async () => {
    const app = await createTestApp({ meals: [january] });

    await app.actions.deleteMeal(january.id);

    expect(await app.services.storage.getItem(`${PREFIX}meals:2020-01`)).not.toContain(
      'Egg',
    );
  });

  test('saving a deleted meal again restores it', async () => {
    const app = await createTestApp({ meals: [january] });
    await app.actions.deleteMeal(january.id);

    await app.actions.saveMeal(january);

    expect(await app.listAllMeals()).toMatchObject([january]);
  });

  test('a meal moved to another month leaves the old one', async () => {
    const app = await createTestApp({ meals: [january] });

    await app.actions.saveMeal({ ...january, localDate: '2020-02-01' });

    expect(await app.services.storage.getItem(`${PREFIX}meals:2020-01`)).not.toContain(
      january.id,
    );
  });

  test('changing the date of a weight leaves one entry', async () => {
    const app = await createTestApp({ weights: [{ date: '2020-12-31', kg: 70 }] });

    await app.actions.saveWeight({ date: '2021-01-01', kg: 70 }, '2020-12-31');

    const actual = listWeights(listPartitions(app.getState().partitions, 'weights'));
    expect(actual).toMatchObject([{ date: '2021-01-01' }]);
  });

  test('concurrent preference changes are both kept', async () => {
    const app = await createTestApp();

    await Promise.all([
      app.actions.savePreferences({ units: 'imperial' }),
      app.actions.savePreferences({ appearance: 'dark' }),
    ]);

    const actual = selectRecord(app.getState(), 'preferences');
    expect(actual).toMatchObject({ units: 'imperial', appearance: 'dark' });
  });
});

describe('loading', () => {
  test('start-up reads the current month and leaves older ones', async () => {
    const localDate = new Date().toISOString().slice(0, 10);
    const meals = [january, buildMeal({ localDate })];

    const app = await restartTestApp(await createTestApp({ meals }));

    expect(app.getState().unloadedKeys).toEqual(['meals:2020-01']);
  });

  test('a month that cannot be read is never overwritten', async () => {
    const app = await startWithStoredMonths();
    app.services.storage.faults.unreadableKeySuffix = 'meals:2020-02';

    await expect(
      app.actions.saveMeal(buildMeal({ localDate: '2020-02-16' })),
    ).rejects.toThrow();

    expect(app.services.storage.writtenKeys).toEqual([]);
  });

  test.each(['{"version":1,"data":[{"id', '', '{"version":1,"data":[{"id":"a"}]}'])(
    'the other months open beside the corrupt value %j',
    async (text) => {
      const app = await startWithStoredMonths();
      await app.services.storage.setItem(`${PREFIX}meals:2020-01`, text);

      const actual = await app.listAllMeals();

      expect(actual).toMatchObject([february]);
      expect(app.getState().progress.corruptPartitionKeys).toEqual(['meals:2020-01']);
    },
  );

  test('a corrupt month is copied to a backup key', async () => {
    const app = await startWithStoredMonths();
    const { storage } = app.services;
    await storage.setItem(`${PREFIX}meals:2020-01`, 'corrupt');

    await app.listAllMeals();

    expect(await storage.multiGet(await storage.getAllKeys())).toContainEqual([
      expect.stringContaining(':backup:meals:2020-01:'),
      'corrupt',
    ]);
  });
});
