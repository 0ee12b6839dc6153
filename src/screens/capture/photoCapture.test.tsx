import { screen } from '@testing-library/react-native';

import { pressButton } from '../../testing/mealScreens';
import { renderApp } from '../../testing/renderApp';

async function pickLibraryPhoto() {
  await pressButton('Photo');
  await pressButton(/^Photo library/);
}

test('the library works while the camera is denied', async () => {
  const { services } = await renderApp({
    route: { name: 'AddMeal' },
    standIns: { cameraPermission: 'denied' },
  });

  await pickLibraryPhoto();

  expect(await screen.findByLabelText('Meal photo')).toBeOnTheScreen();
  expect(await services.photoFiles.list()).toHaveLength(1);
});

test('a photo that cannot be saved shows an error', async () => {
  const { services } = await renderApp({ route: { name: 'AddMeal' } });
  jest.spyOn(services.photoFiles, 'save').mockRejectedValue(new Error('disk full'));

  await pickLibraryPhoto();

  expect(await screen.findByText(/Couldn’t add that photo/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Meal photo')).toBeNull();
});
