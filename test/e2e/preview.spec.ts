import { expect, test } from './fixtures';

test('at phone width the app fills the window', async ({ page }) => {
  expect(await page.locator('#app').boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await expect(page.getByLabel('Dev panel')).toBeHidden();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the dev panel shares text into the Quick Panel', async ({ page, app }) => {
    await app.signIn();

    await page.getByLabel('Text to share').fill('From another app');
    await page.getByRole('button', { name: 'Share text' }).click();

    await expect(page.getByPlaceholder('Type or paste text')).toHaveValue('From another app');
  });

  test('the dev panel takes the phone offline', async ({ page, app }) => {
    await app.signIn();

    await page.getByRole('switch', { name: 'Offline' }).check();

    await expect(page.getByText('You’re offline')).toBeVisible();
  });

  test('the dev panel queues a provider fault', async ({ page, provider }) => {
    await page.getByRole('combobox', { name: 'Fault' }).selectOption('http429');
    await page.getByRole('button', { name: 'Apply fault' }).click();

    await expect.poll(() => provider.getState().queuedFaults).toEqual([{ fault: 'http429' }]);
  });
});
