import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../../dev/chromium';

// With DEV_PORT set, the tests use a running `npm run dev` instead of building their own.
const port = Number(process.env.DEV_PORT || 8091);

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } }, grep: /check \d/ },
  ],
  webServer: {
    command: `node --import tsx test/browser/serve.ts ${port}`,
    cwd: '../..',
    port,
    reuseExistingServer: Boolean(process.env.DEV_PORT),
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
});
