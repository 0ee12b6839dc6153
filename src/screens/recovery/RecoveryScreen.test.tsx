import { screen } from '@testing-library/react-native';

import { toLocalDate } from '../../domain/dates';
import { buildMeal } from '../../testing/recordBuilders';
import { renderApp } from '../../testing/renderApp';
import * as journalRows from '../journal/journalRows';

async function renderAppWithRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(journalRows, 'listJournalRows').mockImplementation(() => {
    throw new Error('render failure');
  });
  const { user } = await renderApp({
    meals: [buildMeal({ localDate: toLocalDate(new Date()) })],
  });
  await user.press(screen.getByRole('tab', { name: 'Journal' }));
  return user;
}

afterEach(() => jest.restoreAllMocks());

test('a render error shows the recovery screen', async () => {
  await renderAppWithRenderError();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('the journal is intact after recovery', async () => {
  const user = await renderAppWithRenderError();

  await user.press(await screen.findByRole('button', { name: 'Back to Mealjot' }));

  expect(await screen.findByLabelText('143 kcal eaten')).toBeOnTheScreen();
});
