import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../../dev/server/viteConfig';
import { findChromium } from './findChromium';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const SHARED_CONFIG = {
  testMatch: '*.spec.ts',
  globalSetup: path.join(__dirname, 'previewBundle.ts'),
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, because a passing test never waits for them and a busy machine can be slow.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
} satisfies PlaywrightTestConfig;
