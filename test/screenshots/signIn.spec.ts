import { signOut } from '../e2e/support/signOut';
import { expect, test } from './fixtures';

test('first run and cancellation', async ({ page, app, captureScreen }) => {
  await expect(app.webPage.getByRole('button', { name: 'Student account' })).toBeVisible();
  await captureScreen('sign-in-first-run');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureScreen('sign-in-cancelled');
  await app.goOffline();
  await captureScreen('sign-in-offline-new-install');
});

test('loading', async ({ page, provider, app, captureScreen }) => {
  await expect(app.webPage.getByRole('button', { name: 'Student account' })).toBeVisible();
  provider.queueFault({ fault: 'hang', operations: ['loadSignInPage'] });
  await page.getByRole('button', { name: 'Reload the page' }).click();
  await captureScreen('sign-in-loading');
});

test('verification', async ({ page, provider, app, captureScreen }) => {
  // The first bootstrap is the web view's own load of the home page.
  provider.decideFault = ({ operation }) =>
    operation === 'bootstrap' && provider.countRequests('bootstrap') > 0 ? { fault: 'hang' } : null;
  await app.webPage.getByRole('button', { name: 'Student account' }).click();
  await expect(page.getByText('Signing you in…')).toBeVisible();
  await captureScreen('sign-in-verifying');
});

for (const [name, fault] of [
  ['page-failed', 'http500'],
  ['refused', 'http403'],
  ['region-blocked', 'regionBlock'],
] as const) {
  test(name, async ({ page, provider, app, captureScreen }) => {
    provider.queueFault({ fault, operations: ['bootstrap'] });
    await app.webPage.getByRole('button', { name: 'Student account' }).click();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(`sign-in-${name}`);
  });
}

test('after sign-out', async ({ page, app, captureScreen }) => {
  await app.signIn();
  await expect(page.getByText('Urban heat islands')).toBeVisible();
  await signOut(page);
  await captureScreen('sign-in-welcome');
  await app.goOffline();
  await captureScreen('sign-in-offline');
});

test('expired session', async ({ page, provider, app, captureScreen }) => {
  await app.signIn();
  provider.revokeSessions();
  await app.restart();
  await expect(app.webPage.getByRole('button', { name: 'Student account' })).toBeVisible();
  await captureScreen('sign-in-expired');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureScreen('sign-in-expired-cancelled');
});
