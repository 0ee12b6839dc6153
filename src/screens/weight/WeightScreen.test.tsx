import { fireEvent, screen } from '@testing-library/react-native';

import { addDays, toInstant, toLocalDate } from '../../domain/dates';
import { readRecords } from '../../testing/readRecords';
import { renderApp } from '../../testing/renderApp';

const route = { name: 'Weight' } as const;
const currentDate = toLocalDate(new Date());
const weights = [{ date: currentDate, kg: 72.04 }];
const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

type User = Awaited<ReturnType<typeof renderApp>>['user'];

async function saveWithDate(user: User, date: string) {
  await user.press(getButton(/^Today, 72\.0 kg/));
  await user.press(getButton('Date, Today'));
  fireEvent(screen.getAllByLabelText('Date').at(-1)!, 'change', toInstant(date));
  await user.press(getButton('Done'));
  await user.press(getButton('Save'));
}

test('a second weight on a date replaces the first', async () => {
  const { user, stores } = await renderApp({ route, weights });

  await user.press(getButton('Add weight'));
  fireEvent.changeText(screen.getByLabelText('Weight (kg)'), '71,5');
  await user.press(getButton('Save'));

  expect(readRecords(stores).weights).toMatchObject([{ date: currentDate, kg: 71.5 }]);
});

test('changing the date moves the entry and keeps its precision', async () => {
  const { user, stores } = await renderApp({ route, weights });
  const date = addDays(currentDate, -3);

  await saveWithDate(user, date);

  expect(readRecords(stores).weights).toMatchObject([{ date, kg: 72.04 }]);
});

test('refuses a future date', async () => {
  const { user, stores } = await renderApp({ route, weights });

  await saveWithDate(user, addDays(currentDate, 1));

  expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
  expect(readRecords(stores).pendingRecordCount).toBe(0);
});

test('Undo restores a deleted entry', async () => {
  const { user, stores } = await renderApp({ route, weights });
  await user.press(getButton(/^Today, 72\.0 kg/));
  await user.press(getButton('Delete entry'));
  expect(screen.getByText('No weights yet')).toBeOnTheScreen();

  await user.press(getButton('Undo'));

  expect(readRecords(stores).weights).toMatchObject(weights);
});
