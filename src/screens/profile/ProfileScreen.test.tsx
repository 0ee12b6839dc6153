import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_PREFERENCES } from '../../domain/records';
import { createJournalActions } from '../../store/journal/journalActions';
import { getOpenJournal } from '../../testing/createTestStores';
import { readRecords } from '../../testing/readRecords';
import { renderApp } from '../../testing/renderApp';

const route = { name: 'Profile' } as const;

test('keeps manual targets when pregnancy is turned on', async () => {
  const { user, stores } = await renderApp({
    route,
    targets: { kcal: 2300, source: 'manual' },
  });

  await user.press(screen.getByRole('switch', { name: 'Pregnant or breastfeeding' }));
  await user.press(screen.getByRole('button', { name: 'Save profile' }));

  expect(readRecords(stores)).toMatchObject({
    profile: { pregnantOrBreastfeeding: true },
    targets: { kcal: 2300 },
  });
});

test('keeps a change that arrives while the height is being edited', async () => {
  const { user, stores } = await renderApp({ route });
  const actions = createJournalActions(() => getOpenJournal(stores), DEFAULT_PREFERENCES);

  fireEvent.changeText(screen.getByLabelText('Height (cm)'), '170');
  await act(() => actions.saveProfile({ pregnantOrBreastfeeding: true }));
  await user.press(screen.getByRole('button', { name: 'Save profile' }));

  expect(readRecords(stores).profile).toMatchObject({
    heightCm: 170,
    pregnantOrBreastfeeding: true,
  });
});

test('keeps the typed height when the write fails', async () => {
  const { user, services } = await renderApp({ route });
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  fireEvent.changeText(screen.getByLabelText('Height (cm)'), '170');
  await user.press(screen.getByRole('button', { name: 'Save profile' }));

  expect(screen.getByLabelText('Height (cm)')).toHaveDisplayValue('170');
});

test('clears the height error when the inches are corrected', async () => {
  const { user } = await renderApp({ route, preferences: { units: 'imperial' } });
  fireEvent.changeText(screen.getByLabelText('Height (ft)'), '5');
  fireEvent.changeText(screen.getByLabelText('Height (in)'), '12');
  await user.press(screen.getByRole('button', { name: 'Save profile' }));
  const error = screen.getByText(/inches below 12/);

  await user.paste(screen.getByLabelText('Height (in)'), '11');

  expect(error).not.toBeOnTheScreen();
});
