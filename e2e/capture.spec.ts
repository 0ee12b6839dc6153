import type { Locator } from '@playwright/test';

import { getTextBox } from './support/mealScreens';
import { openApp } from './support/openApp';
import { recordVoice } from './support/recordVoice';
import { expect, getButton, test } from './support/test';
import { EXIF_MARKER, pickLibraryPhoto } from './support/testPhoto';
import { createTestUser } from './support/testUser';

async function expectResizedPhoto(image: Locator) {
  await expect(image).toHaveJSProperty('naturalWidth', 1280);
  await expect(image).toHaveJSProperty('naturalHeight', 960);
}

test(
  'an edited transcript appears in the Add box',
  { tag: '@acceptance-6' },
  async ({ page }) => {
    await openApp(page, await createTestUser({ isPro: true }));
    await getButton(page, 'Add meal').click();
    await recordVoice(page, 10);
    await getButton(page, 'Done').click();
    await expect(getTextBox(page, 'Transcript')).toHaveValue('two eggs and toast');

    await getTextBox(page, 'Transcript').fill('three eggs and toast');
    await getButton(page, 'Use').click();

    await expect(getTextBox(page)).toHaveValue('three eggs and toast');
  },
);

test('a recording plays to its end', async ({ page }) => {
  await openApp(page, await createTestUser({ isPro: true }));
  await getButton(page, 'Add meal').click();
  await recordVoice(page, 3);
  await getButton(page, 'Done').click();

  await getButton(page, 'Play recording').click();

  await expect(getButton(page, 'Pause recording')).toBeVisible();
  await expect(getButton(page, 'Play recording')).toBeVisible();
});

test(
  'a denied camera shows an explanation with a Settings link',
  { tag: '@acceptance-11' },
  async ({ page }) => {
    await openApp(page, await createTestUser(), { cameraPermission: 'denied' });
    await getButton(page, 'Add meal').click();

    await getButton(page, 'Photo').click();
    await getButton(page, /^Camera/).click();

    await expect(page.getByText('Camera access is off.')).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await expect(getTextBox(page)).toBeEditable();
  },
);

test('the estimator gets the text and a resized photo without EXIF data', async ({
  page,
}) => {
  const user = await createTestUser();
  await openApp(page, user);
  await getButton(page, 'Add meal').click();
  await getTextBox(page).fill('two eggs and toast');
  await getButton(page, 'Photo').click();
  await pickLibraryPhoto(page);
  await expectResizedPhoto(page.getByRole('img', { name: 'Meal photo' }));

  const response = page.waitForResponse('**/estimate');
  await getButton(page, 'Estimate').click();

  const { text, photoPath } = (await response).request().postDataJSON();
  const photo = await user.api.get<Buffer>(`/photos/${photoPath}`, {
    responseType: 'arraybuffer',
  });
  expect(text).toBe('two eggs and toast');
  expect(photo.data.includes(EXIF_MARKER)).toBe(false);
});

test('a photo added offline reaches a second phone', async ({ page, secondPage }) => {
  const user = await createTestUser();
  await openApp(page, user);
  await getButton(page, 'Add meal').click();
  await page.context().setOffline(true);
  await getButton(page, 'Photo').click();
  await pickLibraryPhoto(page);
  await expect(page.getByRole('img', { name: 'Meal photo' })).toBeVisible();
  await getButton(page, 'Log manually').click();
  await getTextBox(page, 'Name').fill('Fried eggs');
  await getTextBox(page, 'kcal').fill('180');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Fried eggs.*Waiting to sync/)).toBeVisible();

  await page.context().setOffline(false);
  await openApp(secondPage, user);

  const mealRow = getButton(secondPage, /^Fried eggs/);
  await expectResizedPhoto(mealRow.locator('img'));
  await mealRow.click();
  await expectResizedPhoto(secondPage.getByRole('img', { name: 'Meal photo' }));
});
