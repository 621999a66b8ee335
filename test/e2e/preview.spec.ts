import { expect, test } from './fixtures';
import { openSetting } from './support/settings';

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

  test('the dev panel sets a plan that expires', async ({ page, app }) => {
    await app.signIn();
    await page.getByRole('tab', { name: 'Settings' }).click();

    await page.getByRole('button', { name: 'Pro for 1 minute' }).click();
    await expect(page.getByRole('button', { name: 'Sheaf Pro' })).toBeVisible();
    await page.getByRole('button', { name: '+1 minute' }).click();

    await expect(page.getByRole('button', { name: 'Free plan' })).toBeVisible();
  });

  test('the dev panel resets the store together with the app', async ({ page, app }) => {
    await app.signIn();
    await app.setPlan('yearly');

    await page.getByRole('button', { name: 'Reset everything' }).click();
    await app.signIn();
    await openSetting(page, 'Free plan');
    await page.getByRole('button', { name: 'Restore' }).click();

    await expect(page.getByText('No purchase to restore')).toBeVisible();
  });

  test('the dev panel queues a provider fault', async ({ page, provider }) => {
    await page.getByRole('combobox', { name: 'Fault' }).selectOption('http429');
    await page.getByRole('button', { name: 'Apply fault' }).click();

    await expect.poll(() => provider.getState().queuedFaults).toEqual([{ fault: 'http429' }]);
  });
});
