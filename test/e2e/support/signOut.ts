import { expect, type Page } from '@playwright/test';
import { openSetting } from './settings';

/** Signs out from Settings, and waits for Welcome. */
export async function signOut(page: Page) {
  await openSetting(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Private by design')).toBeVisible();
}
