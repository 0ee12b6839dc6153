import { captureScreen } from '../support/captureScreen';
import { getTextBox } from '../support/mealScreens';
import { openApp } from '../support/openApp';
import { recordVoice } from '../support/recordVoice';
import { expect, getButton, test } from '../support/test';
import { pickLibraryPhoto } from '../support/testPhoto';
import { createTestUser } from '../support/testUser';

test('photo', async ({ page }) => {
  await openApp(page, await createTestUser());
  await getButton(page, 'Add meal').click();
  await getButton(page, 'Photo').click();
  await captureScreen(page, 'photo-source');

  await pickLibraryPhoto(page);
  await expect(page.getByRole('img', { name: 'Meal photo' })).toBeVisible();
  await captureScreen(page, 'photo-preview');

  await getButton(page, 'Replace photo').click();
  await pickLibraryPhoto(page, Buffer.from('not a JPEG'));
  await expect(page.getByText(/Couldn’t add that photo/)).toBeVisible();
  await captureScreen(page, 'photo-failed');
});

test('denied permissions', async ({ page }) => {
  await openApp(page, await createTestUser({ isPro: true }), {
    cameraPermission: 'denied',
    microphonePermission: 'denied',
  });
  await getButton(page, 'Add meal').click();
  await getButton(page, 'Record').click();
  await getButton(page, 'Photo').click();
  await getButton(page, /^Camera/).click();
  await captureScreen(page, 'photo-voice-denied');
});

test('recording and transcript', async ({ page }) => {
  await openApp(page, await createTestUser({ isPro: true }));
  await getButton(page, 'Add meal').click();
  await recordVoice(page, 4);
  await captureScreen(page, 'voice-recording');

  await getButton(page, 'Done').click();
  await expect(getTextBox(page, 'Transcript')).toBeVisible();
  await captureScreen(page, 'voice-transcript');

  await getTextBox(page, 'Transcript').fill('two eggs and toast, '.repeat(52));
  await captureScreen(page, 'voice-too-long');
});

test('transcription problems', async ({ page }) => {
  const user = await createTestUser({ isPro: true });
  await openApp(page, user);
  await getButton(page, 'Add meal').click();
  await recordVoice(page, 3);
  await page.context().setOffline(true);
  await getButton(page, 'Done').click();
  await captureScreen(page, 'voice-offline');

  await user.api.put('/dev/stand-ins', { transcriber: 'fail' });
  await page.context().setOffline(false);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'voice-failed');

  await user.api.put('/dev/stand-ins', { transcriber: 'silent' });
  await getButton(page, 'Try again').click();
  await expect(page.getByText('We couldn’t hear anything')).toBeVisible();
  await captureScreen(page, 'voice-silent');
});

test('time limit', async ({ page }) => {
  test.slow();
  await openApp(page, await createTestUser({ isPro: true }));
  await page.route('**/transcribe', () => {});
  await getButton(page, 'Add meal').click();
  await recordVoice(page, 55);
  await expect(page.getByText('Recording stopped at one minute.')).toBeVisible();
  await captureScreen(page, 'voice-loading');
});
