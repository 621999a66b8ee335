import { openSetting } from '../e2e/support/settings';
import { expect, test } from './fixtures';

test.beforeEach(({ app }) => app.signIn());

test('Settings', async ({ page, app, captureScreen }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('settings-free');
  await app.setPlan('monthly');
  await app.setConditions({ notificationPermission: 'denied' });
  await page.getByRole('switch', { name: 'Notify when done' }).click();
  await expect(page.getByText('Notifications are off for Sheaf.')).toBeVisible();
  await captureScreen('settings-paid-notifications-denied');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen('settings-sign-out');
});

for (const [name, screenName] of [
  ['Appearance', 'settings-appearance'],
  ['Language', 'settings-language'],
  ['Default notebook', 'settings-default-notebook'],
  ['Privacy', 'privacy'],
  ['About', 'about'],
]) {
  test(name, async ({ page, captureScreen }) => {
    await openSetting(page, name);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await captureScreen(screenName);
  });
}

test('split limits', async ({ page, captureScreen }) => {
  await openSetting(page, 'Split files at');
  await page.getByLabel('Megabytes per part').fill('250');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen('settings-split-invalid');
});

test('Paywall', async ({ page, app, captureScreen }) => {
  await openSetting(page, 'Free plan');
  await expect(page.getByText('$39.99', { exact: true })).toBeVisible();
  await captureScreen('paywall-offers');
  await page.getByRole('button', { name: 'Restore' }).click();
  await captureScreen('paywall-nothing-to-restore');
  await app.setStoreOutcome('failed');
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await captureScreen('paywall-failed');
  await app.setStoreOutcome('success');
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await expect(page.getByText('Welcome to Sheaf Pro')).toBeVisible();
  await captureScreen('settings-trial');
  await page.getByRole('button', { name: 'Sheaf Pro' }).click();
  await captureScreen('paywall-current-plan');
  await app.setPlan(null);
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
  await captureScreen('paywall-trial-used');
});

test('Paywall with a slow store', async ({ page, app, captureScreen }) => {
  await app.setStoreOutcome('slow');
  await openSetting(page, 'Free plan');
  await captureScreen('paywall-loading');
  await app.advanceTime(10_000);
  await expect(page.getByText('The store isn’t available')).toBeVisible();
  await captureScreen('paywall-unavailable');
});

test('Support chat', async ({ page, app, captureScreen }) => {
  await openSetting(page, 'Support chat');
  await expect(page.locator('iframe')).toBeVisible();
  await expect(page.getByText('Connecting…')).toBeHidden();
  await captureScreen('support-online');
  await app.goOffline();
  await captureScreen('support-offline');
});

test('data of a newer version', async ({ page, app, captureScreen }) => {
  await app.seedRecords({ formatVersion: 99 });
  await expect(page.getByText('Update Sheaf to continue')).toBeVisible();
  await captureScreen('recovery-newer-format');
});
