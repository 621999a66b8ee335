import type { Page } from '@playwright/test';
import { SAMPLE_URLS } from '../../dev/samplePages/samplePages';
import { getButton } from '../e2e/support/getButton';
import {
  exhaustRetries,
  fillNotebook,
  getJobRow,
  importFiles,
  openQueue,
  sendUnconfirmedText,
  setMegabyteLimit,
  swipeJobRow,
  waitUntilJobShows,
} from '../e2e/support/importQueue';
import { sendLink, sendText } from '../e2e/support/quickPanel';
import { createSamplePdf } from '../fixtures/samplePdf';
import { createFieldNotes } from '../fixtures/sampleText';
import { expect, test } from './fixtures';

const FIELD_NOTES = {
  name: 'Field notes.md',
  mimeType: 'text/markdown',
  content: createFieldNotes(1_040_000),
};
const DAMAGED_PDF = { name: 'Week 9 slides.pdf', mimeType: 'application/pdf', content: '<html>' };
const ARTICLE_TITLE = 'Why spaced practice beats cramming';
const ATLAS_TITLE = 'Heat vulnerability atlas.pdf';
const LONG_TITLE = 'Minutes of the joint committee on street trees and night-time heat';

async function waitUntilToastHides(page: Page) {
  await expect(page.getByText('Added to the queue')).toHaveCount(0);
}

test.beforeEach(async ({ page, app }) => {
  await app.signIn();
  await app.setPlan('yearly');
  await openQueue(page);
});

test('jobs in each section', async ({ page, app, provider, captureScreen }) => {
  await captureScreen('queue-empty');
  await setMegabyteLimit(page, 1);
  await openQueue(page);
  await sendText(page, 'Seminar note: street trees', 'Tree canopy and cooling');
  await importFiles(page, app, [FIELD_NOTES, DAMAGED_PDF], 'Sensor transects');
  await waitUntilJobShows(page, FIELD_NOTES.name, 'Done');
  await sendLink(page, SAMPLE_URLS.noArticle);

  let uploadCount = 0;
  provider.decideFault = ({ operation }) => {
    uploadCount += operation === 'startUpload' ? 1 : 0;
    return operation === 'startUpload' && uploadCount === 3 ? { fault: 'hang' } : null;
  };
  const content = await createSamplePdf({ pageCount: 9, imageByteCount: 320_000 });
  await importFiles(
    page,
    app,
    [{ name: ATLAS_TITLE, mimeType: 'application/pdf', content }],
    'Tree canopy and cooling',
  );
  await waitUntilJobShows(page, ATLAS_TITLE, 'Uploading, 66%');
  provider.queueFault({ fault: 'http429', operations: ['addText'], retryAfterSeconds: 100 });
  await sendLink(page, SAMPLE_URLS.article, 'Bayesian statistics');
  await waitUntilJobShows(page, ARTICLE_TITLE, 'Retry 1 of 3');
  await waitUntilToastHides(page);
  await captureScreen('queue-loaded');

  await getJobRow(page, ATLAS_TITLE).click();
  await captureScreen('source-running');
  await getButton(page, 'Cancel').click();
  await expect(page.getByText('Cancelled, 2 of 3 parts arrived').last()).toBeVisible();
  await captureScreen('source-cancelled');
  await getButton(page, 'Back').click();

  await getJobRow(page, ARTICLE_TITLE).click();
  await captureScreen('source-retrying');
  await getButton(page, 'Back').click();

  await getJobRow(page, DAMAGED_PDF.name).click();
  await captureScreen('source-failed');
  await getButton(page, 'Back').click();

  await getButton(page, 'More').last().click();
  await captureScreen('queue-menu');
  await page.getByRole('menuitem', { name: 'Cancel all' }).click();
  await captureScreen('queue-cancel-all');
});

test('a finished source', async ({ page, app, captureScreen }) => {
  await importFiles(page, app, [FIELD_NOTES], 'Sensor transects');
  await waitUntilJobShows(page, FIELD_NOTES.name, 'Done');
  await getJobRow(page, FIELD_NOTES.name).click();
  await expect(getButton(page, 'Show all')).toBeVisible();
  await waitUntilToastHides(page);
  await captureScreen('source-done');
  await getButton(page, 'Show all').click();
  await page.getByText('See the').first().scrollIntoViewIfNeeded();
  await captureScreen('source-preview');
  await getButton(page, 'Delete local copy').click();
  await captureScreen('source-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Re-send').click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen('source-resend');
});

test('waiting for the network', async ({ page, app, captureScreen }) => {
  await sendText(page, 'Seminar note: street trees', 'Tree canopy and cooling');
  await waitUntilJobShows(page, 'Seminar note: street trees', 'Done');
  await app.goOffline();
  const slides = { name: 'Defense.pptx', mimeType: '', content: 'PK\x03\x04PK\x05\x06' };
  await importFiles(page, app, [slides], 'Defense prep');
  await sendText(page, LONG_TITLE);
  await sendText(page, 'Conference call for papers');
  await swipeJobRow(page, 'Conference call for papers');
  await captureScreen('queue-swipe');
  await getButton(page, 'Cancel').click();
  await waitUntilJobShows(page, 'Conference call for papers', 'Cancelled');
  await waitUntilToastHides(page);
  await captureScreen('queue-offline');
  await getJobRow(page, slides.name).click();
  await captureScreen('source-no-preview');
  await getButton(page, 'Back').click();
  await getButton(page, 'Clear').click();
  await captureScreen('queue-clear');
});

test('failures that need a decision', async ({ page, app, provider, captureScreen }) => {
  await sendUnconfirmedText(page, { app, provider }, LONG_TITLE, 'Sensor transects');
  await getJobRow(page, LONG_TITLE).click();
  await waitUntilToastHides(page);
  await captureScreen('source-unconfirmed');
  await getButton(page, 'Back').click();

  fillNotebook(provider, 'Defense prep');
  await sendText(page, 'Questions for my committee', 'Defense prep');
  await waitUntilJobShows(page, 'Questions for my committee', 'This notebook is full');
  provider.queueFault({ fault: 'unreachable', count: 'unlimited' });
  await sendText(page, 'Raster algebra recap', 'GIS lab');
  await exhaustRetries(page, app, 'Raster algebra recap');
  await expect(getButton(page, 'Retry now')).toBeVisible();
  await waitUntilToastHides(page);
  await captureScreen('queue-needs-attention');
});

test('a rate limit', async ({ page, provider, captureScreen }) => {
  provider.queueFault({ fault: 'http429', retryAfterSeconds: 600 });
  await sendText(page, 'Seminar note: street trees', 'Tree canopy and cooling');
  await sendText(page, 'Seminar note: green roofs', 'Tree canopy and cooling');
  await expect(page.getByText(/^Sending continues in/)).toBeVisible();
  await waitUntilToastHides(page);
  await captureScreen('queue-rate-limited');
});
