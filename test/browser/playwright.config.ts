import { defineConfig } from '@playwright/test';

import { findChromium } from '../../dev/launcher/chromium';

export default defineConfig({
  globalSetup: './rig/globalSetup.ts',
  outputDir: './test-results',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  // Generous, so that a busy machine is slow and never red.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'product' },
    { name: 'screenshots', testDir: './screens', testMatch: '*.{spec,picture}.ts' },
  ],
});
