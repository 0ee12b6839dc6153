import { act, render } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { toLocalDate } from '../domain/dates';
import { ServicesProvider } from '../services/ServicesContext';
import { StoreProvider } from '../store/StoreProvider';
import { buildAuthResponse, createTestStores } from '../testing/createTestStores';
import { buildMeal } from '../testing/recordBuilders';
import { WidgetUpdater } from './WidgetUpdater';

const meal = buildMeal({ localDate: toLocalDate(new Date()) });

async function renderUpdater() {
  const services = createFakeServices();
  const { stores, actions } = await createTestStores(services, { meals: [meal] });
  render(
    <ServicesProvider services={services}>
      <StoreProvider stores={stores}>
        <WidgetUpdater />
      </StoreProvider>
    </ServicesProvider>,
  );
  await act(async () => {});
  const readSnapshot = () => JSON.parse(services.widget.getSnapshot() ?? 'null');
  return { session: stores.session, actions, readSnapshot };
}

test('writes the snapshot after a save', async () => {
  const { actions, readSnapshot } = await renderUpdater();

  await act(() => actions.saveMeal(buildMeal({ localDate: meal.localDate })));

  expect(readSnapshot()).toMatchObject({ date: meal.localDate, kcal: { eaten: 286 } });
});

test('writes the snapshot after a deletion', async () => {
  const { actions, readSnapshot } = await renderUpdater();

  await act(() => actions.deleteMeal(meal.id));

  expect(readSnapshot().kcal.eaten).toBe(0);
});

test('writes the snapshot after a target change', async () => {
  const { actions, readSnapshot } = await renderUpdater();

  await act(() => actions.saveTargets({ kcal: 2100, source: 'manual' }));

  expect(readSnapshot().kcal.target).toBe(2100);
});

test('clears the snapshot at sign-out', async () => {
  const { session, readSnapshot } = await renderUpdater();

  await act(() => session.signOut());

  expect(readSnapshot()).toBeNull();
});

test('drops the previous totals when another account signs in', async () => {
  const { session, readSnapshot } = await renderUpdater();

  await act(() =>
    session.start(buildAuthResponse({ id: '0b0e7c1e-5a0c-4c53-9d3e-1f6f4f0a8a02' })),
  );

  expect(readSnapshot().kcal.eaten).toBe(0);
});
