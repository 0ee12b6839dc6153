import { z } from 'zod';

import {
  buildErrorResponse,
  createTestApp,
  restartTestApp,
} from '../testing/createTestApp';
import { buildAuthResponse } from '../testing/createTestStores';
import { buildMeal } from '../testing/recordBuilders';
import { defineAccountValue } from './accountValue';
import { readStoredDay } from './storedDay';

const meal = buildMeal();
const otherAccount = {
  ...buildAuthResponse({ id: 'other-account' }),
  token: 'other-token',
};

async function startExpiredApp() {
  const app = await createTestApp({ meals: [meal] });
  app.server.respond('GET /account', buildErrorResponse(401, 'unauthorized'));
  await expect(app.session.refreshAccount()).rejects.toMatchObject({
    code: 'unauthorized',
  });
  await app.session.restore();
  return app;
}

test('an expired session keeps its journal across a restart', async () => {
  const app = await restartTestApp(await startExpiredApp());

  expect(app.session.store.getState().status).toBe('expired');
  expect(await app.listAllMeals()).toMatchObject([meal]);
});

test('a wrong password does not expire the session', async () => {
  const app = await createTestApp();
  app.server.respond('POST /auth/login', buildErrorResponse(401, 'invalid_credentials'));

  await expect(app.session.api.post('/auth/login')).rejects.toThrow();

  expect(app.session.store.getState().status).toBe('signedIn');
});

test('an expired account finds its journal again after another account was used', async () => {
  const app = await startExpiredApp();
  await app.session.start(otherAccount);
  await app.session.signOut();

  await app.session.start(buildAuthResponse());

  expect(await app.listAllMeals()).toMatchObject([meal]);
});

test('an interrupted account switch leaves no token beside the previous journal', async () => {
  const app = await createTestApp({ meals: [meal] });
  app.services.storage.faults.remainingWriteCount = 0;

  await expect(app.session.start(otherAccount)).rejects.toThrow();

  expect((await restartTestApp(app)).session.store.getState().token).toBeUndefined();
});

test('a response to the previous session is dropped', async () => {
  const app = await createTestApp();
  app.server.respond('GET /account', async () => {
    await app.session.start(otherAccount);
    return buildErrorResponse(401, 'account_deleted');
  });

  await expect(app.session.refreshAccount()).rejects.toMatchObject({ code: 'cancelled' });

  expect(app.session.store.getState().status).toBe('signedIn');
});

test('signing out offline removes all data, the token, photos and exports', async () => {
  const { session, services } = await createTestApp({ meals: [meal] });
  await services.photoFiles.save('photo.jpg', 'file:///photo.jpg');
  await services.documents.shareCsv('journal.csv', 'date');

  await session.signOut();

  expect(await services.storage.getAllKeys()).toEqual([]);
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(await services.photoFiles.list()).toEqual([]);
  expect(services.documents.sharedFiles).toEqual([]);
});

test('signing out revokes the session with its token', async () => {
  const app = await createTestApp();

  await app.session.signOut();

  expect(app.server.requests).toMatchObject([
    { route: 'POST /auth/logout', authorization: 'Bearer test-token' },
  ]);
});

test('a value written after sign-out is not stored', async () => {
  const { session, services } = await createTestApp();
  const accountStorage = session.store.getState().accountData?.storage;
  await session.signOut();

  await accountStorage?.write(defineAccountValue('note', z.string()), 'late');

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('a token older than a day is renewed and stored', async () => {
  const app = await createTestApp();
  app.session.store.setState({ tokenIssuedAtMs: Date.now() - 25 * 60 * 60 * 1000 });
  app.server.respond('POST /auth/refresh', {
    data: { ...buildAuthResponse(), token: 'renewed' },
  });

  await app.session.refreshAccount();

  expect((await restartTestApp(app)).session.store.getState().token).toBe('renewed');
});

test('the fetched entitlement is cached for the next start', async () => {
  const app = await createTestApp();
  const expected = buildAuthResponse({
    entitlement: { pro: true, plan: 'monthly' },
  }).account;
  app.server.respond('GET /account', { data: expected });

  await app.session.refreshAccount();

  expect((await restartTestApp(app)).session.store.getState().account).toEqual(expected);
});

test('a keychain read failure is not a sign-out', async () => {
  const { services } = await createTestApp();
  jest
    .spyOn(services.tokenStorage, 'getToken')
    .mockRejectedValueOnce(new Error('locked'));
  const { session } = await restartTestApp({ services });
  expect(session.store.getState().status).toBe('unreadable');

  await session.restore();

  expect(session.store.getState().status).toBe('signedIn');
});

test('the stored day holds the meals and targets of the signed-in account', async () => {
  const meals = [meal, buildMeal({ localDate: '2027-01-11' })];
  const app = await createTestApp({ meals, targets: { kcal: 2100, source: 'manual' } });

  const actual = await readStoredDay(app.services.storage, meal.localDate);

  expect(actual).toMatchObject({ meals: [meal], targets: { kcal: 2100 } });
});
