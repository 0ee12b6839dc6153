import type { Page } from '@playwright/test';

import { getTextBox } from './mealScreens';
import { expect, getButton, openTab } from './test';

export async function submitSignUp(page: Page, email: string, birthYear: number) {
  await getTextBox(page, 'Email').fill(email);
  await getTextBox(page, 'Password').fill('a long password');
  await getTextBox(page, 'Year of birth').fill(String(birthYear));
  await getButton(page, 'Create account').click();
}

export async function submitSignIn(page: Page, email: string, password: string) {
  await getTextBox(page, 'Email').fill(email);
  await getTextBox(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function openSettingsRow(page: Page, name: string | RegExp) {
  await openTab(page, 'Settings');
  await getButton(page, name).click();
}

/** Leaves one pending change when the page cannot sync. */
export async function switchToImperial(page: Page) {
  await openSettingsRow(page, 'Units, Metric');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await expect(getButton(page, 'Units, Imperial')).toBeVisible();
}
