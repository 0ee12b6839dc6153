import { FORMAT_VERSION } from '../../src/store/storageFormat';
import { getJournalPrefix, SESSION_KEY } from '../../src/store/storageKeys';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { expect, getButton, test } from '../support/test';
import { createTestUser } from '../support/testUser';
import { writeStoredValue } from '../support/writeStoredValue';

const NEWER_VALUE = JSON.stringify({ version: FORMAT_VERSION + 1, data: [] });

test('the first download', async ({ page }) => {
  await page.route('**/sync', (route) => route.abort());
  await openApp(page, await createTestUser({ hasSampleJournal: true }));
  await expect(page.getByText('Couldn’t get your journal')).toBeVisible();
  await captureScreen(page, 'first-download-error');

  // The request for the second page gets no response.
  await page.route('**/sync?since=*', () => undefined);
  await page.route('**/sync', async (route) => {
    const firstPage = await (await route.fetch()).json();
    await route.fulfill({ json: { ...firstPage, hasMore: true, remainingCount: 150 } });
  });
  await expect(page.getByText(/^[1-9]\d%$/)).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'first-download');

  await page.context().setOffline(true);
  await expect(page.getByText('Internet needed')).toBeVisible();
  await captureScreen(page, 'first-download-offline');
});

test('storage notices', async ({ page }) => {
  const user = await createTestUser({ hasSampleJournal: true });
  const monthKey = `${getJournalPrefix(user.account.id)}meals:2025-01`;
  await openApp(page, user);
  await expect(getButton(page, 'Add meal')).toBeVisible();

  await writeStoredValue(page, monthKey, 'corrupt');
  await page.reload();
  await expect(getButton(page, 'Got it')).toBeVisible();
  await captureScreen(page, 'storage-corrupt-month');
  await getButton(page, 'Got it').click();

  await writeStoredValue(page, monthKey, NEWER_VALUE);
  await page.reload();
  await expect(page.getByText('Some meals didn’t load')).toBeVisible();
  await captureScreen(page, 'storage-unreadable-month');

  await writeStoredValue(page, SESSION_KEY, NEWER_VALUE);
  await page.reload();
  await expect(page.getByText('Couldn’t open your journal')).toBeVisible();
  await captureScreen(page, 'storage-unreadable');
});
