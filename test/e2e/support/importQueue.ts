import { expect, type Page } from '@playwright/test';
import { RETRY_DELAYS_MS } from '../../../src/imports/queue/retryPolicy';
import type { FakeProvider } from '../../fakeProvider/FakeProvider';
import type { AppDriver, TestFile } from './AppDriver';
import { getButton } from './getButton';
import { getQuickPanel, sendDraft, sendText } from './quickPanel';
import { openSetting } from './settings';

/** A row's name is its title, its status and its details. */
export function getJobRow(page: Page, title: string, status = '') {
  return page.getByRole('button', { name: `${title}, ${status}` });
}

export async function waitUntilJobShows(page: Page, title: string, status: string) {
  await expect(getJobRow(page, title, status)).toBeVisible();
}

export async function openQueue(page: Page) {
  await page.getByRole('tab', { name: 'Queue' }).click();
}

export async function importFiles(
  page: Page,
  app: AppDriver,
  files: TestFile[],
  notebookTitle: string,
) {
  await app.pickFiles(getButton(page, 'Import files'), files);
  await expect(getQuickPanel(page)).toBeVisible();
  await sendDraft(page, notebookTitle);
}

export async function setMegabyteLimit(page: Page, megabyteCount: number) {
  await openSetting(page, 'Split files at');
  await page.getByRole('textbox', { name: 'Megabytes per part' }).fill(String(megabyteCount));
  await getButton(page, 'Save').click();
}

export async function swipeJobRow(page: Page, title: string) {
  const row = getJobRow(page, title);
  await row.hover({ position: { x: 250, y: 20 } });
  const { x, y } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 20, { steps: 8 });
  await page.mouse.up();
}

/** The notebook takes its last free slots after the app has listed it. */
export function fillNotebook(provider: FakeProvider, notebookTitle: string) {
  const { sources } = provider.database.getNotebook(notebookTitle);
  while (sources.length < provider.database.getAccount('student').maxSourcesPerNotebook) {
    provider.database.addSource(notebookTitle, { title: `Source ${sources.length + 1}` });
  }
}

/** The add gets no response, and a source with another title appears in the notebook. */
export async function sendUnconfirmedText(
  page: Page,
  { app, provider }: { app: AppDriver; provider: FakeProvider },
  text: string,
  notebookTitle: string,
) {
  provider.queueFault('dropRequest');
  await sendText(page, text, notebookTitle);
  await waitUntilJobShows(page, text, 'Checking if it arrived');
  provider.database.addSource(notebookTitle, { title: 'Renamed on the web', text });
  await expect(async () => {
    await app.advanceTime(Math.max(...RETRY_DELAYS_MS));
    await expect(getJobRow(page, text, 'Not sure this arrived')).toBeVisible({ timeout: 1000 });
  }).toPass();
}

/** Lets the retries of a job fail, one after another. */
export async function exhaustRetries(page: Page, app: AppDriver, title: string) {
  for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
    await waitUntilJobShows(page, title, `Retry ${index + 1} of 3`);
    await app.advanceTime(delayMs);
  }
}
