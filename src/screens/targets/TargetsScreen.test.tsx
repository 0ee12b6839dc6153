import { fireEvent, screen } from '@testing-library/react-native';

import { readRecords } from '../../testing/readRecords';
import { renderApp } from '../../testing/renderApp';

const route = { name: 'Targets' } as const;
const getButton = (name: string) => screen.getByRole('button', { name });

function renderWithCompleteProfile() {
  return renderApp({
    route,
    account: { birthYear: new Date().getFullYear() - 30 },
    profile: {
      sex: 'female',
      heightCm: 165,
      activity: 'light',
      pregnantOrBreastfeeding: false,
    },
    weights: [{ date: '2026-01-01', kg: 60 }],
  });
}

test('Suggest shows its calculation and saves nothing', async () => {
  const { user, stores } = await renderWithCompleteProfile();

  await user.press(getButton('Suggest'));

  expect(screen.getByText('× 1.375')).toBeOnTheScreen();
  expect(readRecords(stores).targets).toBeUndefined();
});

test('saves an unedited suggestion as suggested', async () => {
  const { user, stores } = await renderWithCompleteProfile();

  await user.press(getButton('Suggest'));
  await user.press(getButton('Save targets'));

  expect(readRecords(stores).targets).toMatchObject({ kcal: 1815, source: 'suggested' });
});

test('saves an edited suggestion as manual', async () => {
  const { user, stores } = await renderWithCompleteProfile();

  await user.press(getButton('Suggest'));
  fireEvent.changeText(screen.getByLabelText('Calories (kcal)'), '');
  await user.press(getButton('Save targets'));

  expect(readRecords(stores).targets).toMatchObject({
    kcal: undefined,
    proteinG: 96,
    source: 'manual',
  });
});

test('names what a suggestion lacks', async () => {
  await renderApp({ route });

  expect(screen.getByText(/add your sex, height and weight/)).toBeOnTheScreen();
});
