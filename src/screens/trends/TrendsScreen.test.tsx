import { screen } from '@testing-library/react-native';

import { addDays, toLocalDate } from '../../domain/dates';
import { buildMeal, buildMealItem } from '../../testing/recordBuilders';
import { renderApp } from '../../testing/renderApp';

const route = { name: 'Tabs', params: { screen: 'Trends' } } as const;
const getPastDate = (daysAgo: number) => addDays(toLocalDate(new Date()), -daysAgo);

function buildDayMeal(daysAgo: number, kcal: number) {
  return buildMeal({ localDate: getPastDate(daysAgo), items: [buildMealItem({ kcal })] });
}

test('compares the average with the week before', async () => {
  await renderApp({ route, meals: [buildDayMeal(0, 1800), buildDayMeal(7, 2000)] });

  expect(
    screen.getByText('200 kcal less than the week before, so far'),
  ).toBeOnTheScreen();
});

test('shows the weight chart when no meals are logged', async () => {
  await renderApp({ route, weights: [{ date: getPastDate(0), kg: 72 }] });

  expect(screen.getByText('Log meals to see trends')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /1 entry: 72\.0 kg/ })).toBeOnTheScreen();
});

test('shows the measured expenditure after 14 days', async () => {
  await renderApp({
    route,
    meals: Array.from({ length: 14 }, (_, index) => buildDayMeal(index + 1, 2000)),
    weights: [
      { date: getPastDate(14), kg: 73 },
      { date: getPastDate(0), kg: 72 },
    ],
  });

  expect(screen.getByText('2,550 kcal a day')).toBeOnTheScreen();
});

test('says how many logged days the measured expenditure still needs', async () => {
  await renderApp({ route, meals: [buildDayMeal(1, 2000)] });

  expect(screen.getByText('1 of 14')).toBeOnTheScreen();
});

test('hides the measured expenditure during pregnancy', async () => {
  await renderApp({ route, profile: { pregnantOrBreastfeeding: true } });

  expect(screen.getByRole('heading', { name: 'Weight' })).toBeOnTheScreen();
  expect(screen.queryByText('Measured daily burn')).toBeNull();
});
