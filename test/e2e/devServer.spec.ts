import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_DIRECTORY } from '../../dev/server/viteConfig';
import { expect, test as base } from './fixtures';

/** The first start compiles the libraries. */
const FIRST_LOAD_TIMEOUT_MS = 180_000;

// The other tests run a bundle, in which libraries load differently than in `npm run dev`.
const test = base.extend<{ devServerUrl: string }>({
  devServerUrl: async ({ page }, provide) => {
    const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const [output] = await once(server.stdout, 'data');
    await provide(String(output).replace('Sheaf preview:', '').trim());
    // An open page would log the loss of its server as an error.
    await page.close();
    server.kill();
  },
});

test.use({ viewport: { width: 1280, height: 900 }, navigationTimeout: FIRST_LOAD_TIMEOUT_MS });
test.setTimeout(2 * FIRST_LOAD_TIMEOUT_MS);

test('the dev server runs the app from sign-in to a sent article', async ({
  page,
  app,
  devServerUrl,
}) => {
  await app.launch(devServerUrl);
  await app.signIn();

  await page.getByRole('button', { name: 'Share link' }).click();
  await page.getByRole('button', { name: /^Send to/ }).click();
  await page.getByRole('dialog').getByText('Defense prep').click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('tab', { name: /Queue/ }).click();

  await expect(page.getByRole('button', { name: /, Done/ })).toBeVisible();
});
