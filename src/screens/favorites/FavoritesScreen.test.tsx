import { screen } from '@testing-library/react-native';

import { buildFavorite } from '../../testing/recordBuilders';
import { renderApp } from '../../testing/renderApp';

const route = { name: 'Favorites' };

async function selectOption(option) {
  const { user } = await renderApp({ route, favorites: [buildFavorite()] });
  await user.press(await screen.findByLabelText('Options for Usual breakfast'));
  await user.press(screen.getByRole('button', { name: option }));
  return user;
}

test('a favorite can be deleted without a swipe', async () => {
  await selectOption('Delete');

  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});

test('Undo restores a deleted favorite', async () => {
  const user = await selectOption('Delete');

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Usual breakfast')).toBeOnTheScreen();
});

test('a favorite can be renamed', async () => {
  const user = await selectOption('Rename');

  await user.paste(screen.getByDisplayValue('Usual breakfast'), 'Weekday eggs');
  await user.press(screen.getByRole('button', { name: /^Save/ }));

  expect(await screen.findByText('Weekday eggs')).toBeOnTheScreen();
});
