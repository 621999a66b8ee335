import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

const TITLE = 'Urban heat islands';
const LONG_TITLE =
  'A comparative study of night-time surface temperatures in twelve mid-sized European cities';

async function findNotebookRow(page: Page, title: string) {
  await page.getByPlaceholder('Search', { exact: true }).fill(title);
  const row = page.getByRole('button', { name: title }).first();
  await expect(row).toBeVisible();
  return row;
}

async function openNotebook(page: Page, title = TITLE) {
  await (await findNotebookRow(page, title)).click();
}

test('loaded', async ({ page, app, captureScreen }) => {
  await app.signIn();
  await page.getByRole('button', { name: 'More' }).first().click();
  await page.getByRole('menuitem', { name: /collections/ }).click();
  await page.getByRole('button', { name: /^Add \d+ collections/ }).click();
  await expect(page.getByText(/^Added/)).toBeVisible();
  // A restart removes the toast.
  await app.restart();
  await openNotebook(page);
  await expect(page.getByText('Why cities stay hot at night')).toBeVisible();
  await captureScreen('notebook');
  await page.getByRole('button', { name: 'More' }).click();
  await captureScreen('notebook-menu');
  await page.getByRole('menuitem', { name: 'Archive' }).click();
  await app.goOffline();
  await captureScreen('notebook-archived-offline');
});

test('source states and long titles', async ({ page, app, provider, captureScreen }) => {
  provider.database.addNotebook('student', {
    title: LONG_TITLE,
    sources: [
      { title: `${LONG_TITLE}.pdf`, type: 'pdf', status: 'failed' },
      { title: 'Interview 4.m4a', type: 'media', status: 'processing' },
      { title: 'Transects.csv', type: 'unknown', status: 'preparing' },
      ...Array(8).fill({ title: 'Lecture recording', type: 'youtube' }),
    ],
  });
  await app.signIn();
  await openNotebook(page, LONG_TITLE);
  await expect(page.getByText('Newest first')).toBeVisible();
  await captureScreen('notebook-long-title');
  await page
    .getByText('Lecture recording')
    .nth(5)
    .evaluate(element => element.scrollIntoView());
  await captureScreen('notebook-scrolled');
});

for (const [name, title, text] of [
  ['empty', 'Reading list', 'No sources yet'],
  ['full', 'Housing policy briefs', 'Newest first'],
  ['view-only', 'Climate seminar readings', 'Newest first'],
]) {
  test(name, async ({ page, app, provider, captureScreen }) => {
    provider.database.addNotebook('student', { title: 'Reading list', emoji: '📖' });
    await app.signIn();
    await openNotebook(page, title);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(`notebook-${name}`);
  });
}

for (const [name, fault, text] of [
  ['loading', 'hang', '48 of 50 sources'],
  ['failed', 'http500', 'Couldn’t load sources'],
  ['deleted', 'status5', 'This notebook is no longer available'],
] as const) {
  test(name, async ({ page, app, provider, captureScreen }) => {
    provider.queueFault({ fault, operations: ['getNotebook'] });
    await app.signIn();
    await openNotebook(page);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(`notebook-${name}`);
  });
}

test('offline', async ({ page, app, captureScreen }) => {
  await app.signIn();
  const row = await findNotebookRow(page, TITLE);
  await app.goOffline();
  await row.click();
  await expect(page.getByText('Connect to see sources')).toBeVisible();
  await captureScreen('notebook-offline');
});
