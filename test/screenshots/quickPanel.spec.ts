import { SAMPLE_URLS } from '../../dev/samplePages/samplePages';
import {
  chooseNotebook,
  getPanelButton,
  getPanelField,
  openPanelPicker,
  openQuickPanel,
  sendDraft,
  sendText,
} from '../e2e/support/quickPanel';
import { expect, test } from './fixtures';

const NOTEBOOK_TITLE = 'Tree canopy and cooling';
const NOTE =
  'Seminar note: street trees cooled the block most where canopy passed 40%. ' +
  'Check whether our July sensor data shows the same threshold.';
const LINKS = ['heat-maps', 'cool-roofs', 'street-trees', 'night-transects', 'albedo', 'shade'].map(
  topic => `https://example.com/articles/${topic}`,
);

function createFile(name: string, byteCount: number) {
  return { name, mimeType: 'application/octet-stream', content: 'a'.repeat(byteCount) };
}

test('Quick Panel with text', async ({ page, app, captureScreen }) => {
  await app.signIn();
  await openQuickPanel(page);
  await captureScreen('quick-panel-empty');
  await getPanelField(page, 'Text').fill('Committee feedback');
  await sendDraft(page, NOTEBOOK_TITLE);
  await captureScreen('quick-panel-sent');
  await app.restart();
  await app.shareContent({ texts: [NOTE] });
  await expect(getPanelField(page, 'Text')).toHaveValue(NOTE);
  await captureScreen('quick-panel');
  await getPanelButton(page, 'Discard draft').click();
  await captureScreen('quick-panel-discard');
});

test('Quick Panel notices', async ({ page, app, captureScreen }) => {
  await app.signIn();
  await sendText(page, NOTE, NOTEBOOK_TITLE);
  await app.restart();
  await app.goOffline();
  await app.shareContent({ texts: [NOTE] });
  await expect(page.getByText('Sending adds a second copy.')).toBeVisible();
  await captureScreen('quick-panel-offline-duplicate');
});

test('Quick Panel with invalid input', async ({ page, app, captureScreen }) => {
  await app.signIn();
  await openQuickPanel(page);
  await app.setClipboardText('');
  await getPanelField(page, 'Web link').fill('heat maps');
  await getPanelButton(page, 'Paste').click();
  await expect(page.getByText('Nothing to paste')).toBeVisible();
  await captureScreen('quick-panel-invalid');
});

test('Quick Panel with shares', async ({ page, app, captureScreen }) => {
  await app.signIn();
  await app.setPlan('yearly');
  await app.shareContent({ texts: [`Why spaced practice works\n${SAMPLE_URLS.article}`] });
  await chooseNotebook(page, NOTEBOOK_TITLE);
  await captureScreen('quick-panel-link');
  await app.shareContent({ texts: LINKS });
  await expect(page.getByText('6 links')).toBeVisible();
  await captureScreen('quick-panel-links');
  await app.shareContent({ texts: [`${NOTE}\n\n`.repeat(3000)] });
  await expect(page.getByText('Remove text')).toBeVisible();
  await captureScreen('quick-panel-long-text');
  await app.shareContent({
    files: [
      createFile('Surface temperatures of the Riverside district, July to September.pdf', 840_000),
      createFile('Sensor readings.xlsx', 100),
      createFile('Interview 4.md', 12_000),
    ],
  });
  await expect(page.getByText('3 files')).toBeVisible();
  await captureScreen('quick-panel-files');
  await getPanelButton(page, '3 more unsent').click();
  await captureScreen('quick-panel-unsent');
});

test('notebook picker', async ({ page, app, provider, captureScreen }) => {
  await app.signIn();
  for (const title of ['Bayesian statistics', 'Urban heat islands', NOTEBOOK_TITLE]) {
    await sendText(page, 'Reading notes', title);
  }
  await app.restart();
  await openQuickPanel(page);
  await openPanelPicker(page);
  await captureScreen('picker');
  const search = page.getByRole('searchbox', { name: 'Search notebooks' });
  await search.fill('ing');
  await captureScreen('picker-search');
  await search.fill('Glaciers');
  await captureScreen('picker-no-results');
  await page.getByRole('button', { name: 'New notebook' }).click();
  await captureScreen('picker-new-notebook');
  provider.queueFault({ fault: 'status7', operations: ['createNotebook'] });
  await page.getByRole('button', { name: 'Create' }).click();
  await expect(page.getByText('Couldn’t create the notebook. Try again.')).toBeVisible();
  await captureScreen('picker-new-notebook-failed');
  await app.goOffline();
  await captureScreen('picker-new-notebook-offline');
});

test('notebook picker without notebooks', async ({ page, app, captureScreen }) => {
  await app.signIn('empty');
  await openQuickPanel(page);
  await openPanelPicker(page);
  await captureScreen('picker-empty');
});

test('notebook picker after a failed load', async ({ page, app, provider, captureScreen }) => {
  provider.queueFault({
    fault: 'protocolChange',
    operations: ['listNotebooks'],
    count: 'unlimited',
  });
  await app.signIn();
  await openQuickPanel(page);
  await openPanelPicker(page);
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('picker-failed');
  await app.goOffline();
  await captureScreen('picker-offline');
});
