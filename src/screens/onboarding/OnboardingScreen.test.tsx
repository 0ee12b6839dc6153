import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { readRecords } from '../../testing/readRecords';
import { renderApp } from '../../testing/renderApp';

const getButton = (name: string) => screen.getByRole('button', { name });

afterEach(() => jest.restoreAllMocks());

async function renderMeasurementsStep() {
  const app = await renderApp({
    account: { birthYear: new Date().getFullYear() - 30 },
    preferences: { disclaimerAcceptedAt: undefined },
  });
  await app.user.press(screen.getByRole('radio', { name: 'Female' }));
  await app.user.press(getButton('Continue'));
  fireEvent.changeText(screen.getByLabelText('Height (cm)'), '165');
  fireEvent.changeText(screen.getByLabelText('Weight (kg)'), '60');
  return app;
}

test('stores the answers and the accepted targets', async () => {
  const { user, stores } = await renderMeasurementsStep();

  await user.press(getButton('Continue'));
  await user.press(screen.getByRole('radio', { name: /^Lightly active/ }));
  await user.press(getButton('Continue'));
  await user.press(getButton('Continue'));
  await user.press(getButton('I understand'));
  await user.press(getButton('Use these targets'));

  expect(readRecords(stores)).toMatchObject({
    profile: { sex: 'female', heightCm: 165, activity: 'light' },
    weights: [{ kg: 60 }],
    targets: { kcal: 1815, proteinG: 96, carbsG: 222, fatG: 61, source: 'suggested' },
    preferences: { disclaimerAcceptedAt: expect.any(String) },
  });
});

test('offers no targets during pregnancy', async () => {
  const { user, stores } = await renderMeasurementsStep();

  await user.press(getButton('Continue'));
  await user.press(getButton('Continue'));
  await user.press(screen.getByRole('switch', { name: 'Pregnant or breastfeeding' }));
  await user.press(getButton('Continue'));
  await user.press(getButton('I understand'));

  expect(readRecords(stores)).toMatchObject({
    targets: undefined,
    preferences: { disclaimerAcceptedAt: expect.any(String) },
  });
});

test('Skip keeps valid answers and drops an invalid one', async () => {
  const { user, stores } = await renderMeasurementsStep();
  fireEvent.changeText(screen.getByLabelText('Weight (kg)'), 'abc');

  await user.press(getButton('Skip'));
  await user.press(getButton('I understand'));

  expect(readRecords(stores)).toMatchObject({ profile: { heightCm: 165 }, weights: [] });
});

test('switching units converts the typed weight', async () => {
  const { user } = await renderMeasurementsStep();

  await user.press(screen.getByRole('radio', { name: 'lb and ft' }));

  expect(screen.getByLabelText('Weight (lb)')).toHaveDisplayValue('132.3');
});

test('switching units and back restores the typed weight', async () => {
  const { user } = await renderMeasurementsStep();
  await user.press(screen.getByRole('radio', { name: 'lb and ft' }));
  fireEvent.changeText(screen.getByLabelText('Weight (lb)'), '150');

  await user.press(screen.getByRole('radio', { name: 'kg and cm' }));
  await user.press(screen.getByRole('radio', { name: 'lb and ft' }));

  expect(screen.getByLabelText('Weight (lb)')).toHaveDisplayValue('150');
});

test('the Android back button returns to the previous answer', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderMeasurementsStep();
  const [, handleBack] = addListener.mock.lastCall!;

  await act(async () => handleBack({} as never));

  expect(screen.getByRole('radio', { name: 'Female' })).toBeChecked();
});
