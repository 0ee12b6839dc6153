import { test as base, expect, type Page } from '@playwright/test';

// Chromium itself reports every refused or offline request; the app handles those.
const NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  /** A second phone, with storage of its own. */
  secondPage: Page;
}

/** Playwright's `test`, which also fails on any console error or warning of the app. */
export const test = base.extend<Fixtures>({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error.stack)));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !NETWORK_MESSAGE.test(message.text()))
        problems.push(message.text());
    });
    await runTest(page);
    expect(problems, 'console errors and warnings').toEqual([]);
  },
  secondPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

export { expect };

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page: Page, name: 'Today' | 'Journal' | 'Trends' | 'Settings') {
  return page.getByRole('tab', { name }).click();
}
