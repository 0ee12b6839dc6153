import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toInstant } from '../../domain/dates';
import { buildMeal } from '../../testing/recordBuilders';
import { renderApp } from '../../testing/renderApp';

const route = { name: 'Export' } as const;
const DATES = ['2025-01-03', '2025-01-04', '2025-01-06', '2025-01-07'];
const meals = DATES.map((localDate) => buildMeal({ localDate }));
const weights = DATES.map((date) => ({ date, kg: 72 }));

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const selectOption = (name: RegExp) =>
  fireEvent.press(screen.getByRole('radio', { name }));

function selectDate(rowName: RegExp, date: string) {
  fireEvent.press(screen.getByRole('button', { name: rowName }));
  fireEvent(screen.getByLabelText('Date'), 'change', toInstant(date));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

async function exportFile({ services }: RenderedApp) {
  fireEvent.press(screen.getByRole('button', { name: /^Export/ }));
  await waitFor(() => expect(services.documents.sharedFiles).toHaveLength(1));
  return services.documents.sharedFiles[0];
}

test('the CSV of Jan 4 to Jan 6 includes both end days', async () => {
  const app = await renderApp({ route, meals });
  selectOption(/CSV/);
  selectDate(/^From/, '2025-01-04');
  selectDate(/^To,/, '2025-01-06');

  const file = await exportFile(app);

  expect(file?.fileName).toBe('mealjot-2025-01-04-to-2025-01-06.csv');
  expect(file?.content.match(/^2025-01-\d\d/gm)).toEqual(['2025-01-04', '2025-01-06']);
});

test('the PDF of Jan 4 to Jan 6 includes the weights of both end days', async () => {
  const app = await renderApp({ route, weights });
  selectDate(/^From/, '2025-01-04');
  selectDate(/^To,/, '2025-01-06');

  const file = await exportFile(app);

  const actual = new Set(file?.content.match(/Jan \d, 2025(?=<\/span>)/g));
  expect(actual).toEqual(new Set(['Jan 4, 2025', 'Jan 6, 2025']));
});

test('All time starts at the first entry', async () => {
  await renderApp({ route, meals });

  selectOption(/All time/);

  expect(
    screen.getByRole('button', { name: 'From, Fri, Jan 3, 2025' }),
  ).toBeOnTheScreen();
});

test('an empty range says so and cannot be exported', async () => {
  await renderApp({ route, meals });

  expect(screen.getByText('No entries in this range')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});

test('a file that cannot be written is reported', async () => {
  const { services } = await renderApp({ route, meals });
  services.documents.sharePdf = () => Promise.reject(new Error('disk full'));
  selectOption(/All time/);

  fireEvent.press(screen.getByRole('button', { name: 'Export PDF' }));

  expect(await screen.findByText(/Couldn’t create the file/)).toBeOnTheScreen();
});
