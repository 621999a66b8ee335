import { test as base, expect } from '@playwright/test';
import { DemoBackend } from '../../dev/server/DemoBackend';
import { startPreviewServer } from '../../dev/server/startPreviewServer';
import type { FakeProvider } from '../fakeProvider/FakeProvider';
import { AppDriver } from './support/AppDriver';
import { servePreviewBundle } from './support/previewBundle';

export interface PreviewOptions {
  /** The query of the preview's URL, such as `?fontScale=2`. */
  previewQuery: string;
}

interface Fixtures {
  /** Add entries to `backend.pages` to serve more web pages. */
  backend: DemoBackend;
  provider: FakeProvider;
  /** The test fails unless this is empty at its end. */
  consoleErrors: string[];
  /** A fresh install, launched before the test starts. */
  app: AppDriver;
}

/** Each test has its own server on a free port, its own provider and its own storage. */
export const test = base.extend<Fixtures & PreviewOptions>({
  previewQuery: ['', { option: true }],

  // Playwright reads the dependencies from the pattern, so it is required even when empty.
  backend: async ({}, provide) => {
    const backend = new DemoBackend();
    await provide(backend);
    backend.clock.cancelTimers();
  },

  provider: ({ backend }, provide) => provide(backend.provider),

  consoleErrors: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await provide(errors);
  },

  app: [
    async ({ page, backend, consoleErrors, previewQuery }, provide) => {
      const { origin, stopServer } = await startPreviewServer(backend, servePreviewBundle);
      const app = new AppDriver(page, backend);
      await app.launch(`${origin}/${previewQuery}`);
      await provide(app);
      // Stopping the server makes the browser log the requests that were in flight.
      const testErrors = [...consoleErrors];
      await stopServer();
      expect(testErrors, 'errors in the browser console').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
