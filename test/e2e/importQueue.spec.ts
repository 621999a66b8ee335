import { PDFDocument } from '@cantoo/pdf-lib';
import { SAMPLE_URLS } from '../../dev/samplePages/samplePages';
import type { FakeProvider } from '../fakeProvider/FakeProvider';
import { createSamplePdf } from '../fixtures/samplePdf';
import { createFieldNotes } from '../fixtures/sampleText';
import { expect, test } from './fixtures';
import { getButton } from './support/getButton';
import {
  fillNotebook,
  getJobRow,
  importFiles,
  openQueue,
  setMegabyteLimit,
  swipeJobRow,
  waitUntilJobShows,
} from './support/importQueue';
import { pickNotebook, sendLink, sendText } from './support/quickPanel';

const NOTEBOOK = 'GIS lab';
const INITIAL_SOURCE_COUNT = 10;

function listAddedSources(provider: FakeProvider) {
  return provider.database.getNotebook(NOTEBOOK).sources.slice(INITIAL_SOURCE_COUNT);
}

test.beforeEach(async ({ page, app }) => {
  await app.signIn();
  await openQueue(page);
});

test('acceptance check 8: a large Markdown file arrives in parts under the limit', async ({
  page,
  app,
  provider,
}) => {
  const content = createFieldNotes(1_000_000);
  await app.setPlan('yearly');
  await importFiles(
    page,
    app,
    [{ name: 'Field notes.md', mimeType: 'text/markdown', content }],
    NOTEBOOK,
  );
  await waitUntilJobShows(page, 'Field notes.md', 'Done');

  const sources = listAddedSources(provider);
  const texts = sources.map(source => Buffer.from(source.bytes!).toString());
  expect(sources.map(source => source.title)).toEqual([
    'Field notes.md (part 1/3)',
    'Field notes.md (part 2/3)',
    'Field notes.md (part 3/3)',
  ]);
  expect(Math.max(...texts.map(text => text.length))).toBeLessThanOrEqual(400_000);
  expect(texts.join('') === content, 'the parts join to the file').toBe(true);

  await getJobRow(page, 'Field notes.md').click();
  await expect(page.getByText('Field notes.md (part 3/3)')).toBeVisible();
  await expect(page.getByText('July 14: Riverside transect')).toBeVisible();
});

test('acceptance check 8: a large PDF arrives in parts under the limit', async ({
  page,
  app,
  provider,
}) => {
  const content = await createSamplePdf({
    pageCount: 5,
    imageByteCount: 300_000,
    resources: 'shared',
  });
  await app.setPlan('yearly');
  await setMegabyteLimit(page, 1);
  await openQueue(page);
  await importFiles(
    page,
    app,
    [{ name: 'Atlas.pdf', mimeType: 'application/pdf', content }],
    NOTEBOOK,
  );
  await waitUntilJobShows(page, 'Atlas.pdf', 'Done');

  const sources = listAddedSources(provider);
  const documents = await Promise.all(sources.map(source => PDFDocument.load(source.bytes!)));
  expect(sources.map(source => source.title)).toEqual([
    'Atlas.pdf (part 1/2)',
    'Atlas.pdf (part 2/2)',
  ]);
  expect(Math.max(...sources.map(source => source.bytes!.length))).toBeLessThanOrEqual(1_000_000);
  expect(documents.map(document => document.getPageCount())).toEqual([3, 2]);

  await getJobRow(page, 'Atlas.pdf').click();
  await expect(page.getByText('Pages 4–5')).toBeVisible();
});

test('a batch import makes one job per file, and a damaged file stops no other', async ({
  page,
  app,
  provider,
}) => {
  const files = [
    { name: 'Week 9.pdf', mimeType: 'application/pdf', content: '<html>Sign in</html>' },
    { name: 'notes.txt', mimeType: 'text/plain', content: 'Notes' },
    { name: 'readings.csv', mimeType: 'text/csv', content: 'stop,air\n1,27\n' },
  ];
  await app.setPlan('monthly');
  await importFiles(page, app, files, NOTEBOOK);

  await waitUntilJobShows(page, 'Week 9.pdf', 'This file can’t be read');
  await waitUntilJobShows(page, 'notes.txt', 'Done');
  await waitUntilJobShows(page, 'readings.csv', 'Done');
  expect(
    listAddedSources(provider)
      .map(source => source.title)
      .sort(),
  ).toEqual(['notes.txt', 'readings.csv']);
});

test('a link arrives as an article that cites its URL', async ({ page, provider }) => {
  const title = 'Why spaced practice beats cramming';
  await sendLink(page, SAMPLE_URLS.article, NOTEBOOK);
  await waitUntilJobShows(page, title, 'Done');
  expect(listAddedSources(provider)).toMatchObject([
    { title, text: expect.stringContaining(SAMPLE_URLS.article) },
  ]);
});

test('a page without an article can be sent as a link', async ({ page, provider }) => {
  await sendLink(page, SAMPLE_URLS.noArticle, NOTEBOOK);
  await getButton(page, 'Send as link').click();
  await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();
  expect(listAddedSources(provider)).toMatchObject([{ url: SAMPLE_URLS.noArticle }]);
});

test('a dropped response leaves exactly one source', async ({ page, app, provider }) => {
  provider.queueFault('dropResponseAfterCommit');
  await sendText(page, 'Projection notes', NOTEBOOK);
  await expect(async () => {
    await app.advanceTime(10_000);
    await expect(getJobRow(page, 'Projection notes', 'Done')).toBeVisible({ timeout: 1000 });
  }).toPass();
  expect(listAddedSources(provider)).toMatchObject([{ text: 'Projection notes' }]);
});

test('a job for a full notebook moves to another', async ({ page, provider }) => {
  fillNotebook(provider, 'Defense prep');
  await sendText(page, 'Projection notes', 'Defense prep');
  await waitUntilJobShows(page, 'Projection notes', 'This notebook is full');

  await getButton(page, 'Move to…').click();
  await pickNotebook(page, NOTEBOOK);
  await waitUntilJobShows(page, 'Projection notes', 'Done');
  expect(listAddedSources(provider)).toMatchObject([{ text: 'Projection notes' }]);
});

test('a swipe cancels a waiting job', async ({ page, app }) => {
  await app.goOffline();
  await sendText(page, 'Projection notes', NOTEBOOK);
  await swipeJobRow(page, 'Projection notes');
  await getButton(page, 'Cancel').click();
  await waitUntilJobShows(page, 'Projection notes', 'Cancelled');
});
