import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Stores } from '../store/createStores';
import { selectMealMonths } from '../store/journal/selectors';
import { getOpenJournal } from './createTestStores';

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Oldest first within a month. */
export function listStoredMeals(stores: Stores) {
  const months = selectMealMonths(getOpenJournal(stores).store.getState());
  return months.flatMap(({ meals }) => meals);
}
