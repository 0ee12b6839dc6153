import { screen } from '@testing-library/react-native';

import { toLocalDate } from '../../domain/dates';
import { buildMeal, buildMealItem } from '../../testing/recordBuilders';
import { renderApp } from '../../testing/renderApp';

function buildTodayMeal(item) {
  return buildMeal({ localDate: toLocalDate(new Date()), items: [buildMealItem(item)] });
}

test('a day without meals says so', async () => {
  await renderApp();

  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

test.each([
  [1224, 2100, '876 kcal left'],
  [2250, 2100, '150 kcal over'],
  [214.5, 2100, '1,885 kcal left'],
  [1224, undefined, '1,224 kcal eaten'],
])('%d kcal against a target of %s reads "%s"', async (kcal, targetKcal, expected) => {
  await renderApp({
    meals: [buildTodayMeal({ kcal })],
    targets: { kcal: targetKcal, source: 'manual' },
  });

  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

test('only the macros that have a target show one', async () => {
  await renderApp({
    meals: [buildTodayMeal({ proteinG: 72, fatG: 52 })],
    targets: { proteinG: 115, source: 'manual' },
  });

  expect(await screen.findByLabelText('Protein, 72 of 115 g')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fat, 52 g')).toBeOnTheScreen();
});

test('a day of water alone draws no NaN', async () => {
  await renderApp({
    meals: [buildTodayMeal({ kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 })],
  });

  const actual = screen.root.findAll(({ props }) =>
    Object.values(props).some(Number.isNaN),
  );

  expect(actual).toHaveLength(0);
});
