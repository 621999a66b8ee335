import type { Page } from '@playwright/test';
import { SAMPLE_URLS } from '../../dev/samplePages/samplePages';
import type { FakeProvider } from '../fakeProvider/FakeProvider';
import { createSamplePdf } from '../fixtures/samplePdf';
import { expect, test } from './fixtures';
import {
  chooseNotebook,
  getPanelButton,
  getPanelField,
  getQuickPanel,
  openPanelPicker,
  openQuickPanel,
  pickNotebook,
  sendDraft,
} from './support/quickPanel';

const NOTEBOOK_TITLE = 'Defense prep';
const SEEDED_SOURCE_COUNT = 9;
const NOTE = 'Canopy threshold\nStreet trees cooled the block most above 40%.';

async function createPdfFile() {
  return {
    name: 'Survey.pdf',
    mimeType: 'application/pdf',
    content: await createSamplePdf({ pageCount: 1, imageByteCount: 100 }),
  };
}

function listAddedSources(provider: FakeProvider) {
  return provider.database.getNotebook(NOTEBOOK_TITLE).sources.slice(SEEDED_SOURCE_COUNT);
}

async function expectDoneJob(page: Page, title: string) {
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await expect(page.getByRole('button', { name: `${title}, Done` })).toBeVisible();
}

async function expectPaywallOnTop(page: Page) {
  await expect(page.getByText('Sending files is part of Pro.')).toBeVisible();
  // A trial click fails if the sheet covers the button.
  await page.getByRole('button', { name: 'Start free trial' }).click({ trial: true });
}

test('acceptance check 5: text typed after "+" reaches the notebook', async ({
  page,
  app,
  provider,
}) => {
  await app.signIn();
  await openQuickPanel(page);
  await getPanelField(page, 'Text').pressSequentially(NOTE);
  await sendDraft(page, NOTEBOOK_TITLE);
  await expectDoneJob(page, 'Canopy threshold');
  expect(listAddedSources(provider)).toMatchObject([{ title: 'Canopy threshold', text: NOTE }]);
});

test('acceptance check 5: shared text reaches the notebook', async ({ page, app, provider }) => {
  await app.signIn();
  await app.shareContent({ texts: [NOTE] });
  await sendDraft(page, NOTEBOOK_TITLE);
  await expectDoneJob(page, 'Canopy threshold');
  expect(listAddedSources(provider)).toMatchObject([{ title: 'Canopy threshold', text: NOTE }]);
});

test('acceptance check 6: attaching a PDF on free opens the Paywall', async ({ page, app }) => {
  await app.signIn();
  await openQuickPanel(page);
  await app.pickFiles(getPanelButton(page, /^Attach file/), [await createPdfFile()]);
  await expectPaywallOnTop(page);
});

test('acceptance check 6: sharing a PDF on free opens the Paywall', async ({ page, app }) => {
  await app.signIn();
  await app.shareContent({ files: [await createPdfFile()] });
  await expectPaywallOnTop(page);
});

test('a PDF shared before sign-in is sent after an upgrade', async ({ page, app, provider }) => {
  await app.shareContent({ files: [await createPdfFile()] });
  await app.webPage.getByRole('button', { name: 'Student account' }).click();
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await expect(getQuickPanel(page).getByText('Survey.pdf')).toBeVisible();
  await sendDraft(page, NOTEBOOK_TITLE);
  await expect.poll(() => listAddedSources(provider)).toMatchObject([{ title: 'Survey.pdf' }]);
});

test('a draft and its notebook survive closing the sheet and a kill', async ({ page, app }) => {
  await app.signIn();
  await openQuickPanel(page);
  await getPanelField(page, 'Text').fill(NOTE);
  await chooseNotebook(page, NOTEBOOK_TITLE);
  await getPanelButton(page, 'Close').click();
  await expect(getQuickPanel(page)).toHaveCount(0);
  await openQuickPanel(page);
  await app.restart();
  await expect(getPanelField(page, 'Text')).toHaveValue(NOTE);
  await expect(getPanelButton(page, /^Send to/)).toContainText(NOTEBOOK_TITLE);
});

test('the send key of the link field sends', async ({ page, app, provider }) => {
  await app.signIn();
  await openQuickPanel(page);
  await chooseNotebook(page, NOTEBOOK_TITLE);
  await getPanelField(page, 'Web link').fill(SAMPLE_URLS.article);
  await getPanelField(page, 'Web link').press('Enter');
  await expect
    .poll(() => listAddedSources(provider))
    .toMatchObject([{ text: expect.stringContaining(SAMPLE_URLS.article) }]);
});

test('unsent shares are all sent to one notebook', async ({ page, app, provider }) => {
  await app.signIn();
  await app.shareContent({ texts: ['First share'] });
  await app.shareContent({ texts: ['Second share'] });
  await getPanelButton(page, '1 more unsent').click();
  await page.getByRole('button', { name: 'Send all to one notebook' }).click();
  await pickNotebook(page, NOTEBOOK_TITLE);
  await expect
    .poll(() =>
      listAddedSources(provider)
        .map(source => source.title)
        .sort(),
    )
    .toEqual(['First share', 'Second share']);
});

test('a share goes to a notebook that is created in the picker', async ({
  page,
  app,
  provider,
}) => {
  await app.signIn();
  await app.shareContent({ texts: [NOTE] });
  await openPanelPicker(page);
  await page.getByRole('button', { name: 'New notebook' }).click();
  await page.getByRole('textbox', { name: 'Notebook name' }).fill('Field notes');
  await page.getByRole('button', { name: 'Create' }).click();
  await sendDraft(page);
  await expect
    .poll(() => provider.database.getNotebook('Field notes').sources)
    .toMatchObject([{ text: NOTE }]);
});

test('the picker mounts only the rows near the screen', async ({ page, app }) => {
  await app.signIn('large');
  await openQuickPanel(page);
  await openPanelPicker(page);
  await expect(page.getByRole('radio').first()).toBeVisible();
  expect(await page.getByRole('radio').count()).toBeLessThan(100);
});

test('Send stays on screen when the content does not fit', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await app.signIn();
  const links = Array.from({ length: 20 }, (_, index) => `https://example.com/${index}`);
  await app.shareContent({ texts: links });
  await expect(getPanelButton(page, 'Send')).toBeInViewport({ ratio: 1 });
});
