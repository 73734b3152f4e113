import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { systemChromium } from './scripts/lib/chromium';
import { ports } from './test/support/ports';

const baseURL = `http://127.0.0.1:${ports.app}`;

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  timeout: 180_000,
  expect: { timeout: 40_000 },
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  // The Firestore emulator can drop a write that commits while a listener is being added.
  retries: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Kuala_Lumpur',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: systemChromium(),
  },
  webServer: {
    command: 'node --import tsx test/support/serve.ts',
    url: baseURL,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
