import { defineConfig } from '@playwright/test';
import type { PreviewOptions } from '../e2e/fixtures';
import { SHARED_CONFIG } from '../e2e/support/sharedConfig';

/** Each project is a variant: `npm run screenshots -- --project dark` runs one. */
export default defineConfig<PreviewOptions>({
  ...SHARED_CONFIG,
  use: { ...SHARED_CONFIG.use, deviceScaleFactor: 2, previewQuery: '?systemBars' },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow', use: { viewport: { width: 320, height: 693 } } },
    { name: 'largeText', use: { previewQuery: '?systemBars&fontScale=2' } },
  ],
});
