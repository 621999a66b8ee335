import type { Page } from '@playwright/test';

export async function openSetting(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}
