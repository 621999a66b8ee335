import { expect, type Page } from '@playwright/test';
import { getButton } from './getButton';

export function getQuickPanel(page: Page) {
  return page.getByRole('dialog', { name: 'Add source' });
}

export function getPanelField(page: Page, name: 'Text' | 'Title' | 'Web link') {
  return getQuickPanel(page).getByRole('textbox', { name, exact: true });
}

export function getPanelButton(page: Page, name: string | RegExp) {
  return getButton(getQuickPanel(page), name);
}

/** Taps the tab bar's "+" button. */
export async function openQuickPanel(page: Page) {
  await page.getByRole('button', { name: 'Add source' }).last().click();
  await expect(getQuickPanel(page)).toBeVisible();
}

export async function openPanelPicker(page: Page) {
  await getPanelButton(page, /^Send to/).click();
}

/** Chooses in whichever notebook picker is open. */
export async function pickNotebook(page: Page, notebookTitle: string) {
  await page.getByRole('searchbox', { name: 'Search notebooks' }).fill(notebookTitle);
  await page.getByRole('radio', { name: notebookTitle }).first().click();
}

export async function chooseNotebook(page: Page, notebookTitle: string) {
  await openPanelPicker(page);
  await pickNotebook(page, notebookTitle);
}

/** Sends the open draft to `notebookTitle`, or else to the preselected notebook. */
export async function sendDraft(page: Page, notebookTitle?: string) {
  if (notebookTitle !== undefined) {
    await chooseNotebook(page, notebookTitle);
  }
  await getPanelButton(page, 'Send').click();
  // A closing sheet is already hidden from screen readers, but its text still matches locators.
  const closingPanel = page.getByRole('dialog', { name: 'Add source', includeHidden: true });
  await expect(closingPanel).toHaveCount(0);
}

export async function sendText(page: Page, text: string, notebookTitle?: string) {
  await openQuickPanel(page);
  await getPanelField(page, 'Text').fill(text);
  await sendDraft(page, notebookTitle);
}

export async function sendLink(page: Page, url: string, notebookTitle?: string) {
  await openQuickPanel(page);
  await getPanelField(page, 'Web link').fill(url);
  await sendDraft(page, notebookTitle);
}
