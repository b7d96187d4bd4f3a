import { defineConfig } from '@playwright/test';

import { findChromium } from '../../dev/chromium';
import type { TestFixtures } from './support/fixtures';

export default defineConfig<TestFixtures>({
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  projects: [
    { name: 'tests' },
    { name: 'screenshots-en', testMatch: 'screenshots.ts', use: { language: 'en' } },
    { name: 'screenshots-he', testMatch: 'screenshots.ts', use: { language: 'he' } },
  ],
  use: {
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    contextOptions: { reducedMotion: 'reduce' },
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    // Ten hours from the business, so that a time formatted in the browser's zone fails a test.
    timezoneId: 'America/Los_Angeles',
  },
});
