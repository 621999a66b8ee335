import { expect, test } from './fixtures';
import { openSetting } from './support/settings';

test.beforeEach(({ app }) => app.signIn());

test('the dark appearance applies at once', async ({ page }) => {
  await openSetting(page, 'Appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(243, 244, 246)',
  );
});

test('a split limit typed with a space survives a restart', async ({ page, app }) => {
  await openSetting(page, 'Split files at');
  await page.getByLabel('Characters per part').fill('250 000');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: '250,000 characters' })).toBeVisible();
  await app.restart();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: '250,000 characters' })).toBeVisible();
});

test('a split limit above the provider limit is refused', async ({ page }) => {
  await openSetting(page, 'Split files at');
  await page.getByLabel('Megabytes per part').fill('201');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a whole number from 1 to 200.')).toBeVisible();
});

test('Reset restores the default split limit', async ({ page }) => {
  await openSetting(page, 'Split files at');
  await page.getByLabel('Characters per part').fill('5000');
  await page.getByRole('button', { name: 'Reset' }).click();
  await expect(page.getByLabel('Characters per part')).toHaveValue('400,000');
});

test('the default notebook is preselected after a restart', async ({ page, app }) => {
  await openSetting(page, 'Default notebook');
  await page.getByRole('dialog').getByText('Sleep and memory').click();
  await expect(
    page.getByRole('button', { name: 'Default notebook Sleep and memory' }),
  ).toBeVisible();
  await app.restart();
  await page.getByRole('button', { name: 'Add source' }).click();
  await expect(page.getByRole('dialog').getByText('Sleep and memory')).toBeVisible();
});

test('turning notifications on asks for the permission', async ({ page, app }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  expect((await app.getDeviceState()).notificationPermission).toBe('undetermined');
  await page.getByRole('switch', { name: 'Notify when done' }).click();
  await expect(page.getByRole('switch', { name: 'Notify when done' })).toBeChecked();
  expect((await app.getDeviceState()).notificationPermission).toBe('granted');
});

test('signing out clears the keychain', async ({ page, app }) => {
  await openSetting(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await app.readKeychain()).toBeNull();
});

test('the support chat of a Pro user shows its priority', async ({ page, app }) => {
  await app.setPlan('yearly');
  await openSetting(page, 'Support chat');
  await expect(app.webPage.getByText('Priority')).toBeVisible();
});
