import type { Page } from '@playwright/test';

import { getButton } from './test';

export const SAMPLE_MEAL_TEXT = 'two eggs and toast';

export function getTextBox(page: Page, name = 'What did you eat?') {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens Add from a tab and asks for an estimate of `text`. */
export async function estimateMeal(page: Page, text = SAMPLE_MEAL_TEXT): Promise<void> {
  await getButton(page, 'Add meal').click();
  await getTextBox(page).fill(text);
  await getButton(page, 'Estimate').click();
}

export async function changeItemKcal(page: Page, itemName: string, kcal: string) {
  await getButton(page, new RegExp(`^Edit ${itemName},`)).click();
  await getTextBox(page, 'kcal').fill(kcal);
  await getButton(page, 'Done').click();
}
