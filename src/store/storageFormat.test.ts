import { createFaultyServices, createTestApp } from '../testing/createTestApp';
import storageV1 from './__fixtures__/storage-v1.json';
import { listPartitions } from './journal/partitions';
import { listWeights, selectFavorites, selectRecord } from './journal/selectors';
import { FORMAT_VERSION } from './storageFormat';
import { SESSION_KEY } from './storageKeys';

const FIXTURES = [{ version: 1, values: storageV1 }];

async function openStoredValues(values: Record<string, unknown>) {
  const services = createFaultyServices();
  await services.tokenStorage.setToken('stored-token');
  await Promise.all(
    Object.entries(values).map(([key, value]) =>
      services.storage.setItem(key, JSON.stringify(value)),
    ),
  );
  return createTestApp({ account: null }, services);
}

test('the current format version has a fixture', () => {
  expect(FIXTURES.map(({ version }) => version)).toContain(FORMAT_VERSION);
});

test.each(FIXTURES)(
  'opens data stored in format version $version',
  async ({ values }) => {
    const app = await openStoredValues(values);

    const meals = await app.listAllMeals();
    const state = app.getState();
    const actual = {
      session: app.session.store.getState(),
      progress: state.progress,
      meals,
      favorites: selectFavorites(state),
      weights: listWeights(listPartitions(state.partitions, 'weights')),
      targets: selectRecord(state, 'targets'),
      profile: selectRecord(state, 'profiles'),
      preferences: selectRecord(state, 'preferences'),
      consent: selectRecord(state, 'consents'),
    };

    expect(actual).toMatchObject({
      session: { status: 'signedIn', account: { entitlement: { pro: true } } },
      progress: { clockOffsetMs: -1200, corruptPartitionKeys: [] },
      meals: [{ syncState: 'pending', items: [{ name: 'Phở', kcal: 480.5 }] }],
      favorites: [{ name: 'Usual breakfast', rejection: { fields: ['name'] } }],
      weights: [{ date: '2026-01-08', kg: 64.3 }],
      targets: { kcal: 1815 },
      profile: { heightCm: 165 },
      preferences: { reminderTime: '20:30' },
      consent: { aiProcessingAllowed: true },
    });
  },
);

test('data from a newer format version is unreadable, not discarded', async () => {
  const app = await openStoredValues({
    [SESSION_KEY]: { version: FORMAT_VERSION + 1, data: {} },
  });

  expect(app.session.store.getState().status).toBe('unreadable');
});
