import { expect, test as baseTest } from '@playwright/test';

import { selectRecord } from '../../src/store/journal/selectors';
import { getJournalPrefix } from '../../src/store/storageKeys';
import {
  buildFavorite,
  buildMeal,
  buildMealItem,
} from '../../src/testing/recordBuilders';
import {
  createDevicePair,
  DAY_MS,
  reliableTransport,
  syncInOrder,
  TestDevice,
  type Transport,
} from './TestDevice';

const test = baseTest.extend<{ devices: Awaited<ReturnType<typeof createDevicePair>> }>({
  devices: async ({ baseURL }, provide) =>
    provide(await createDevicePair(String(baseURL))),
});

/** Delivers every request, and calls `afterPush` before a push's response arrives. */
function interceptPushes(afterPush: () => Promise<'lost' | void>): Transport {
  return async (route, send) => {
    const response = await send();
    return (route === 'POST /sync' ? await afterPush() : undefined) ?? response;
  };
}

async function syncAndLosePushResponse(device: TestDevice): Promise<void> {
  device.transport = interceptPushes(async () => 'lost');
  await expect(device.sync()).rejects.toMatchObject({ code: 'network' });
  device.transport = reliableTransport;
}

/** Lets the real clock advance, so that the next edit is later than the previous one. */
const advanceClock = () => new Promise((resolve) => setTimeout(resolve, 5));

test('weights entered for one date on two offline devices become the later one', async ({
  devices: { first, second },
}) => {
  await first.actions.saveWeight({ date: '2027-01-10', kg: 70 });
  await advanceClock();
  await second.actions.saveWeight({ date: '2027-01-10', kg: 71 });

  await syncInOrder(second, first, second);

  expect(first.listWeights()).toMatchObject([{ kg: 71 }]);
  expect(second.listWeights()).toMatchObject([{ kg: 71 }]);
});

test('an edit made while its meal is being pushed syncs', async ({
  devices: { first, second },
}) => {
  const meal = buildMeal();
  await first.actions.saveMeal(meal);
  first.transport = interceptPushes(() =>
    first.actions.saveMeal({ ...meal, sourceText: 'edited' }),
  );
  await first.sync();
  first.transport = reliableTransport;

  await syncInOrder(first, second);

  expect(second.listMeals()).toMatchObject([{ sourceText: 'edited' }]);
});

test('a push whose response is lost creates no duplicate', async ({
  devices: { first, second },
}) => {
  await first.actions.saveMeal(buildMeal());
  await syncAndLosePushResponse(first);

  await syncInOrder(first, second);

  expect(first.listMeals()).toMatchObject([{ syncState: 'synced' }]);
  expect(second.listMeals()).toHaveLength(1);
});

test('a later edit wins over the retried push of a device that is a day ahead', async ({
  devices: { first, second },
}) => {
  const meal = buildMeal({ sourceText: 'earlier' });
  first.clockSkewMs = DAY_MS;
  await first.actions.saveMeal(meal);
  await syncAndLosePushResponse(first);
  await second.sync();
  await second.actions.saveMeal({ ...meal, sourceText: 'later' });

  await syncInOrder(second, first, second);

  expect(first.listMeals()).toMatchObject([{ sourceText: 'later' }]);
  expect(second.listMeals()).toMatchObject([{ sourceText: 'later' }]);
});

test('a later edit wins when made on a device that is a day behind', async ({
  devices: { first, second },
}) => {
  first.clockSkewMs = -DAY_MS;
  await first.sync();
  second.clockSkewMs = -60_000;
  await second.actions.saveWeight({ date: '2027-01-10', kg: 70 });
  await first.actions.saveWeight({ date: '2027-01-10', kg: 71 });

  await syncInOrder(second, first, second);

  expect(second.listWeights()).toMatchObject([{ kg: 71 }]);
});

test('a kill while a meal moves from Jan 31 to Feb 1 leaves one meal', async ({
  devices: { first, second },
}) => {
  const meal = buildMeal({ localDate: '2025-01-31' });
  await first.actions.saveMeal(meal);
  await first.sync();
  first.storage.faults.remainingWriteCount = 1;
  await first.actions.saveMeal({ ...meal, localDate: '2025-02-01' });

  await first.restart();
  await syncInOrder(first, second);

  expect(first.listMeals()).toMatchObject([{ localDate: '2025-02-01' }]);
  expect(second.listMeals()).toMatchObject([{ localDate: '2025-02-01' }]);
});

test('a favorite stays deleted when an offline device logs it', async ({
  devices: { first, second },
}) => {
  const favorite = buildFavorite();
  await first.actions.saveFavorite(favorite);
  await syncInOrder(first, second);
  await first.actions.deleteFavorite(favorite.id);
  await first.sync();
  await second.actions.saveMeal(buildMeal({ favoriteId: favorite.id }));

  await syncInOrder(second, first);

  expect(first.listMeals()).toMatchObject([{ favoriteId: favorite.id }]);
  expect([...first.listFavorites(), ...second.listFavorites()]).toEqual([]);
});

test('a device puts back what a restored server lost, deletions included', async ({
  devices: { first, second },
}) => {
  const deletedMeal = buildMeal();
  const newMeal = buildMeal();
  // Another account with only the older data plays the restored database.
  const restoredEmail = await second.signUp();
  await second.actions.saveMeal(deletedMeal);
  await second.sync();
  await first.actions.saveMeal(deletedMeal);
  await first.sync();
  await first.actions.deleteMeal(deletedMeal.id);
  await first.actions.saveMeal(newMeal);
  await syncInOrder(first, first);
  first.session.store.setState({ token: second.session.store.getState().token });

  await first.sync();

  await second.session.signOut();
  await second.signIn(restoredEmail);
  await second.sync();
  expect(second.listMeals()).toMatchObject([{ id: newMeal.id }]);
});

test('nothing of the previous account shows or uploads after an account switch', async ({
  devices: { first, second },
}) => {
  await first.actions.saveMeal(buildMeal());
  const otherEmail = await second.signUp();

  await first.signIn(otherEmail);
  await first.restart();
  await syncInOrder(first, second);

  expect([...first.listMeals(), ...second.listMeals()]).toEqual([]);
});

test('a corrupt month comes back from the server', async ({ devices: { first } }) => {
  await first.actions.saveMeal(buildMeal({ localDate: '2025-01-15' }));
  await first.actions.saveMeal(buildMeal({ localDate: '2025-02-15' }));
  await syncInOrder(first, first);
  const prefix = getJournalPrefix(first.journal.options.accountId);
  await first.storage.setItem(`${prefix}meals:2025-01`, '{"version":1,"data":[{"id"');

  await first.restart();
  await first.sync();

  expect(first.listMeals()).toMatchObject([
    { localDate: '2025-02-15' },
    { localDate: '2025-01-15' },
  ]);
});

test('changes made while the session is expired sync after signing in again', async ({
  devices: { first, second, email },
}) => {
  await first.session.api.post('/auth/logout');
  await expect(first.sync()).rejects.toMatchObject({ code: 'unauthorized' });
  await first.actions.saveMeal(buildMeal());

  await first.signIn(email);
  await syncInOrder(first, second);

  expect(second.listMeals()).toHaveLength(1);
});

test('deleting the account on one device clears the other', async ({
  devices: { first, second },
}) => {
  await second.actions.saveMeal(buildMeal());
  await first.session.api.delete('/account');

  await expect(second.sync()).rejects.toMatchObject({ code: 'account_deleted' });

  await expect.poll(() => second.storage.getAllKeys()).toEqual([]);
});

test('a preference changed on a stale device leaves the profile alone', async ({
  devices: { first, second },
}) => {
  await first.actions.saveProfile({ pregnantOrBreastfeeding: true });
  await second.actions.savePreferences({ appearance: 'dark' });

  await syncInOrder(first, second, first);

  expect(selectRecord(second.state, 'profiles')?.pregnantOrBreastfeeding).toBe(true);
  expect(selectRecord(first.state, 'preferences')?.appearance).toBe('dark');
});

test('the server accepts a meal at the limits of the app', async ({
  devices: { first, second },
}) => {
  const item = buildMealItem({
    name: '🍳'.repeat(80),
    portionText: '卵'.repeat(80),
    kcal: 5000,
  });
  const expected = buildMeal({
    sourceText: '🍳'.repeat(1000),
    items: Array(100).fill(item),
  });
  await first.actions.saveMeal(expected);

  await syncInOrder(first, second);

  expect(second.listMeals()).toMatchObject([expected]);
});

test('more records than one push or one pull holds all arrive', async ({
  devices: { first, second },
}) => {
  const dates = Array.from({ length: 1200 }, (_, index) => new Date(index * DAY_MS));
  await Promise.all(
    dates.map((date) =>
      first.actions.saveWeight({ date: date.toISOString().slice(0, 10), kg: 70 }),
    ),
  );

  await syncInOrder(first, second);

  expect(second.listWeights()).toHaveLength(1200);
});

test('a corrected edit still wins over the version that it replaces', async ({
  devices: { first, second },
}) => {
  const meal = buildMeal();
  second.clockSkewMs = 120_000;
  await second.actions.saveMeal(meal);
  await syncInOrder(second, first);
  first.clockSkewMs = DAY_MS;
  await first.actions.saveMeal({ ...meal, sourceText: 'edited' });

  await syncInOrder(first, second);

  expect(second.listMeals()).toMatchObject([{ sourceText: 'edited' }]);
});
