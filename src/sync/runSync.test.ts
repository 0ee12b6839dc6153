import {
  buildPullResponse,
  createPushHandler,
  createTestApp,
  restartTestApp,
} from '../testing/createTestApp';
import { buildMeal } from '../testing/recordBuilders';

const meal = buildMeal({ localDate: '2020-01-10' });
const olderRemoteMeal = {
  ...meal,
  sourceText: 'remote',
  updatedAt: '2020-01-10T08:00:00.000Z',
};
const error = {
  code: 'invalid_request' as const,
  message: 'too large',
  fields: ['items.0.kcal'],
};

async function startWithPendingMeal() {
  const app = await createTestApp();
  await app.actions.saveMeal(meal);
  return app;
}

test('a pending meal in a month that start-up skips is pushed', async () => {
  const app = await restartTestApp(await startWithPendingMeal());

  await app.sync();

  expect(app.server.requests[1]?.data).toEqual({
    deviceId: expect.any(String),
    meals: [{ ...meal, updatedAt: expect.any(String) }],
  });
});

test('a pull does not replace a newer pending edit', async () => {
  const app = await startWithPendingMeal();
  app.server.respond('GET /sync', buildPullResponse({ meals: [olderRemoteMeal] }));

  await app.sync();

  expect(await app.listAllMeals()).toMatchObject([
    { sourceText: '', syncState: 'synced' },
  ]);
});

async function startWithSyncedMeal() {
  const app = await createTestApp();
  app.server.respond('GET /sync', buildPullResponse({ meals: [olderRemoteMeal] }));
  await app.sync();
  app.services.storage.writtenKeys.length = 0;
  return app;
}

test('a pulled meal that equals the stored one is not written again', async () => {
  const app = await startWithSyncedMeal();
  const reorderedMeal = Object.fromEntries(Object.entries(olderRemoteMeal).reverse());
  app.server.respond('GET /sync', buildPullResponse({ meals: [reorderedMeal] }));

  await app.sync();

  expect(app.services.storage.writtenKeys.join()).not.toContain('meals:2020-01');
});

test('a pulled meal with the same time and other contents replaces the stored one', async () => {
  const app = await startWithSyncedMeal();
  const tieWinner = { ...olderRemoteMeal, sourceText: 'other device' };
  app.server.respond('GET /sync', buildPullResponse({ meals: [tieWinner] }));

  await app.sync();

  expect(await app.listAllMeals()).toMatchObject([{ sourceText: 'other device' }]);
});

test('a superseded edit is replaced by the winner', async () => {
  const app = await startWithPendingMeal();
  const winner = { ...meal, sourceText: 'winner', updatedAt: '2099-01-01T00:00:00.000Z' };
  app.server.respond('POST /sync', createPushHandler({ status: 'superseded', winner }));

  await app.sync();

  expect(await app.listAllMeals()).toEqual([{ ...winner, syncState: 'synced' }]);
});

test('a rejected meal stays visible with its reason', async () => {
  const app = await startWithPendingMeal();
  app.server.respond('POST /sync', createPushHandler({ status: 'rejected', error }));

  await app.sync();

  expect(await app.listAllMeals()).toMatchObject([
    { syncState: 'rejected', rejection: error },
  ]);
});

test('a rejected meal is not sent again and blocks no other', async () => {
  const app = await startWithPendingMeal();
  app.server.respond('POST /sync', createPushHandler({ status: 'rejected', error }));
  await app.sync();
  const otherMeal = buildMeal();
  await app.actions.saveMeal(otherMeal);

  await app.sync();

  expect(app.server.requests.at(-1)?.data).toMatchObject({ meals: [otherMeal] });
});

test('the cursor does not advance when the pulled records cannot be stored', async () => {
  const app = await createTestApp();
  jest
    .spyOn(app.services.storage, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));
  app.server.respond('GET /sync', () => buildPullResponse({ meals: [olderRemoteMeal] }));

  await expect(app.sync()).rejects.toThrow('disk full');

  expect((await restartTestApp(app)).getState().progress.cursor).toBeUndefined();
});

test('the sign-in page of a Wi-Fi network is not taken for a pull', async () => {
  const app = await createTestApp();
  await app.sync();
  app.server.respond('GET /sync', { data: '<html>' });

  await expect(app.sync()).rejects.toThrow();

  expect(app.getState().progress.cursor).toBe('c1');
});
