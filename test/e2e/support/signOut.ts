import { expect, type Page } from '@playwright/test';

/** Signs out from Settings, and waits for Welcome. */
export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Private by design')).toBeVisible();
}
