import { expect, test } from './fixtures';
import { openSetting } from './support/settings';

const DAY_MS = 24 * 60 * 60 * 1000;

async function startTrial(page) {
  await openSetting(page, 'Free plan');
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await expect(page.getByText('Welcome to Sheaf Pro')).toBeVisible();
}

test.beforeEach(({ app }) => app.signIn());

test('an upgrade asks for a rating', async ({ page, app }) => {
  await startTrial(page);
  expect((await app.getDeviceState()).ratingPromptCount).toBe(1);
});

test('acceptance check 11: no rating prompt after two within 365 days', async ({ page, app }) => {
  const shownAt = [Date.now() - 30 * DAY_MS, Date.now() - 300 * DAY_MS];
  await app.seedRecords({ ratingPromptLog: { shownAt } });
  await startTrial(page);
  expect((await app.getDeviceState()).ratingPromptCount).toBe(0);
});

test('acceptance check 12: Restore brings Pro back after a reinstall', async ({ page, app }) => {
  await startTrial(page);
  await app.reinstall();
  await app.signIn();
  await openSetting(page, 'Free plan');
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('Pro restored')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sheaf Pro' })).toBeVisible();
  expect(JSON.parse((await app.readStorage()).entitlement).tier).toBe('pro');
});

test('the plan ends at its expiry while the app is open', async ({ page, app }) => {
  await startTrial(page);
  await app.advanceTime(7 * DAY_MS);
  await expect(page.getByRole('button', { name: 'Free plan' })).toBeVisible();
});

test.describe('on a short phone', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('the Paywall shows both offers without scrolling', async ({ page }) => {
    await openSetting(page, 'Free plan');
    await expect(page.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
  });
});
