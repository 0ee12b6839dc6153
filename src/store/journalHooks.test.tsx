import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestApp, restartTestApp } from '../testing/createTestApp';
import { buildAuthResponse, type TestData } from '../testing/createTestStores';
import { buildFavorite, buildMeal } from '../testing/recordBuilders';
import {
  useAllMeals,
  useDayMeals,
  useFavorites,
  useJournalActions,
  useTargets,
} from './journalHooks';
import { StoreProvider } from './StoreProvider';

async function renderStoreHook<Result>(useHook: () => Result, data: TestData = {}) {
  const app = await restartTestApp(await createTestApp(data));
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <StoreProvider stores={app.stores}>{children}</StoreProvider>
    ),
  });
  await act(async () => {});
  return { ...app, result };
}

test('useDayMeals loads an older month and orders the day by time', async () => {
  const dinner = buildMeal({
    localDate: '2020-01-10',
    eatenAt: '2020-01-10T19:00:00.000Z',
  });
  const breakfast = buildMeal({ localDate: '2020-01-10' });

  const { result } = await renderStoreHook(() => useDayMeals('2020-01-10'), {
    meals: [dinner, breakfast],
  });

  await waitFor(() => expect(result.current).toMatchObject([breakfast, dinner]));
});

test('useDayMeals keeps its reference when another day changes', async () => {
  const meals = [buildMeal({ localDate: '2020-01-10' })];
  const { result, actions } = await renderStoreHook(() => useDayMeals('2020-01-10'), {
    meals,
  });
  const expected = result.current;

  await act(() => actions.saveMeal(buildMeal({ localDate: '2020-01-11' })));

  expect(result.current).toBe(expected);
});

test('useAllMeals lists every month, newest first', async () => {
  const meals = [
    buildMeal({ localDate: '2019-12-31' }),
    buildMeal({ localDate: '2020-01-01' }),
  ];

  const { result } = await renderStoreHook(useAllMeals, { meals });

  await waitFor(() =>
    expect(result.current).toMatchObject({
      isLoaded: true,
      months: [{ month: '2020-01' }, { month: '2019-12' }],
    }),
  );
});

test('useAllMeals omits a month whose meals are all deleted', async () => {
  const meal = buildMeal({ localDate: '2020-01-01' });
  const { result, actions } = await renderStoreHook(useAllMeals, { meals: [meal] });

  await act(() => actions.deleteMeal(meal.id));

  expect(result.current).toEqual({ isLoaded: true, months: [] });
});

test('useFavorites derives lastUsedAt from the latest meal', async () => {
  const favorite = buildFavorite();
  const latest = buildMeal({ favoriteId: favorite.id, localDate: '2020-02-01' });
  const { result, actions } = await renderStoreHook(useFavorites, {
    favorites: [favorite],
  });

  await act(() => actions.saveMeal(latest));
  await act(() =>
    actions.saveMeal(buildMeal({ favoriteId: favorite.id, localDate: '2020-01-01' })),
  );

  expect(result.current).toMatchObject([{ lastUsedAt: latest.eatenAt }]);
});

test('actions of the previous account cannot write to the next one', async () => {
  const { result, session, listAllMeals } = await renderStoreHook(useJournalActions);
  const previousActions = result.current;
  await act(() => session.start(buildAuthResponse({ id: 'other-account' })));

  await expect(previousActions.saveMeal(buildMeal())).rejects.toThrow(
    'journal is closed',
  );

  expect(await listAllMeals()).toEqual([]);
});

test('useTargets hides suggested targets during pregnancy', async () => {
  const { result } = await renderStoreHook(useTargets, {
    targets: { kcal: 1815, source: 'suggested' },
    profile: { pregnantOrBreastfeeding: true },
  });

  expect(result.current.kcal).toBeUndefined();
});
