import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '../testing/renderApp';

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
const queryHeading = (name: string) => screen.queryByRole('heading', { name });

async function openWeightSheet() {
  const app = await renderApp({ route: { name: 'Weight' } });
  fireEvent.press(screen.getByRole('button', { name: 'Add weight' }));
  return app;
}

test('back closes a sheet and keeps its screen', async () => {
  await openWeightSheet();

  await pressBack();

  expect(queryHeading('Add weight')).toBeNull();
  expect(queryHeading('Weight')).toBeOnTheScreen();
});

test('back closes only the upper of two sheets', async () => {
  await openWeightSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Date, Today' }));

  await pressBack();

  expect(queryHeading('Date')).toBeNull();
  expect(queryHeading('Add weight')).toBeOnTheScreen();
});

test('back closes a screen that opened above a sheet, and not the sheet', async () => {
  const { services } = await openWeightSheet();
  await act(async () => services.reminders.simulateTap());

  await pressBack();

  expect(queryHeading('Add meal')).toBeNull();
  expect(queryHeading('Add weight')).toBeOnTheScreen();
});
