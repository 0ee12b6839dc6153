import { act, screen } from '@testing-library/react-native';

import { buildMeal, buildMealItem } from '../../testing/recordBuilders';
import { renderApp } from '../../testing/renderApp';

const route = { name: 'Tabs', params: { screen: 'Journal' } };
const meals = [
  buildMeal(),
  buildMeal({ items: [buildMealItem({ name: 'Crème brûlée' })] }),
];

test('an empty journal offers to add a meal', async () => {
  await renderApp({ route });

  expect(await screen.findByText('Your journal is empty')).toBeOnTheScreen();
});

test('a search shows only the matching meals', async () => {
  const { user } = await renderApp({ route, meals });

  await user.paste(screen.getByLabelText('Search your meals'), 'creme');

  expect(await screen.findByText('Crème brûlée')).toBeOnTheScreen();
  expect(screen.queryByText('Egg')).not.toBeOnTheScreen();
});

test('a search without matches has its own state', async () => {
  const { user } = await renderApp({ route, meals });

  await user.paste(screen.getByLabelText('Search your meals'), 'pizza');

  expect(await screen.findByText('No meals found')).toBeOnTheScreen();
});

test('a meal saved while another tab is open is listed on return', async () => {
  const { user, actions } = await renderApp({ route });
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await act(() => actions.saveMeal(buildMeal({ localDate: '2020-01-01' })));

  await user.press(screen.getByRole('tab', { name: 'Journal' }));

  expect(await screen.findByRole('button', { name: /^Egg,/ })).toBeOnTheScreen();
});
