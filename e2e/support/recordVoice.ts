import type { Page } from '@playwright/test';

import { expect, getButton } from './test';

/** Presses Record on the Add screen and waits until the timer reaches `minSeconds`. */
export async function recordVoice(page: Page, minSeconds: number): Promise<void> {
  await getButton(page, 'Record').click();
  const readSeconds = async () =>
    parseInt((await page.getByRole('timer').getAttribute('aria-label')) ?? '', 10);
  await expect
    .poll(readSeconds, { timeout: (minSeconds + 20) * 1000, intervals: [200] })
    .toBeGreaterThanOrEqual(minSeconds);
}
