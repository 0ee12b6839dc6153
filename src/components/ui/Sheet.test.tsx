import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';

const SHEET_TITLE = 'Add weight';

async function openWeightSheet() {
  const app = await renderApp({ route: { name: 'Weight' } });
  fireEvent.press(screen.getByRole('button', { name: SHEET_TITLE }));
  return app;
}

test("moves the screen reader's focus to the title", async () => {
  const { services } = await openWeightSheet();
  const moveFocus = jest.spyOn(services.screenReader, 'moveFocus');

  await waitFor(() => expect(moveFocus).toHaveBeenCalledTimes(1), { timeout: 20_000 });

  expect(moveFocus.mock.calls[0]![0]).toHaveProperty('props.children', SHEET_TITLE);
});

test('does not cover a screen that opens above its own', async () => {
  const { services } = await openWeightSheet();

  await act(async () => services.reminders.simulateTap());

  expect(screen.queryByRole('heading', { name: SHEET_TITLE })).toBeNull();
  expect(screen.getByRole('button', { name: 'Log manually' })).toBeVisible();
});

test('keeps its input while another screen is open', async () => {
  const { services } = await openWeightSheet();
  fireEvent.changeText(screen.getByLabelText('Weight (kg)'), '72');
  await act(async () => services.reminders.simulateTap());

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByLabelText('Weight (kg)')).toHaveDisplayValue('72');
});
