import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { DATABASE_URL, SERVER_PORT, SERVER_URL } from './e2e/support/environment';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

if (!chromiumPath) {
  throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH.');
}

export default defineConfig({
  fullyParallel: true,
  // The default, half the cores, leaves one worker on a two-core machine.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: SERVER_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--font-render-hinting=none',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.ts' },
    { name: 'benchmark', testDir: 'e2e/benchmark', testMatch: 'app.ts' },
  ],
  webServer: {
    command: 'go -C server run ./dev',
    url: `${SERVER_URL}/readyz`,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
    env: { PORT: SERVER_PORT, DATABASE_URL, PREVIEW_DIRECTORY: '../dev/dist' },
  },
});
