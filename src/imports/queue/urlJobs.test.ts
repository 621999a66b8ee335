import { createQueueHarness, NOTEBOOK_ID } from '../../../test/queue/createQueueHarness';
import { flushPromises } from '../../../test/fakes/FakeClock';

const ARTICLE_URL = 'https://news.example/sleep';
const LONG_ARTICLE_URL = 'https://news.example/book';
const EMPTY_PAGE_URL = 'https://news.example/app';
const BUSY_PAGE_URL = 'https://news.example/busy';
const PDF_URL = 'https://news.example/pdf/2401.00001';
const SHORT_URL = 'https://news.example/short';
const VIDEO_URL = 'https://www.youtube.com/watch?v=abcdefghijk';

function createArticlePage(paragraphCount: number) {
  const paragraph = `<p>${'Sleep strengthens what was learned, as the study shows. '.repeat(20)}</p>`;
  const article = `<article>${paragraph.repeat(paragraphCount)}</article>`;
  return { body: `<html><head><title>Why we sleep</title></head><body>${article}</body></html>` };
}

const pages = {
  [ARTICLE_URL]: createArticlePage(3),
  [LONG_ARTICLE_URL]: createArticlePage(400),
  [EMPTY_PAGE_URL]: { body: '<html><body><div id="root"></div></body></html>' },
  [BUSY_PAGE_URL]: { status: 503, body: '' },
  [PDF_URL]: { headers: { 'content-type': 'application/pdf' }, body: '%PDF-1.7' },
  [SHORT_URL]: { status: 301, headers: { location: VIDEO_URL }, body: '' },
};

describe('a link to an article', () => {
  test('arrives as text under the title of the article, with its address', async () => {
    const harness = await createQueueHarness({ pages });
    await harness.sendUrl(ARTICLE_URL);
    expect(harness.getSources()).toMatchObject([
      { title: 'Why we sleep', url: null, text: expect.stringContaining(ARTICLE_URL) },
    ]);
  });

  test('takes the title that the user gave', async () => {
    const harness = await createQueueHarness({ pages });
    await harness.sendUrl(ARTICLE_URL, { title: 'Sleep study' });
    expect(harness.getSources()[0].title).toBe('Sleep study');
  });

  test('is fetched while signed out', async () => {
    const harness = await createQueueHarness({ pages });
    await harness.account.signOut();
    const jobId = await harness.sendUrl(ARTICLE_URL);
    expect(harness.getJob(jobId).title).toBe('Why we sleep');
    expect(harness.getActivity(jobId)).toEqual({ kind: 'waitingForSignIn' });
  });

  test('that is long is split on Pro', async () => {
    const harness = await createQueueHarness({ pages });
    await harness.sendUrl(LONG_ARTICLE_URL);
    expect(harness.getSources().map(({ title }) => title)).toEqual([
      'Why we sleep (part 1/2)',
      'Why we sleep (part 2/2)',
    ]);
  });

  test('that is long is split by Retry after an upgrade', async () => {
    const harness = await createQueueHarness({ pages, tier: 'free' });
    const jobId = await harness.sendUrl(LONG_ARTICLE_URL);
    harness.plan.tier = 'pro';
    await harness.queue.retryJobs([jobId]);
    await flushPromises();
    expect(harness.getSources()).toHaveLength(2);
  });

  test('is re-sent from the stored copy', async () => {
    const harness = await createQueueHarness({ pages });
    await harness.queue.resendJob(await harness.sendUrl(ARTICLE_URL), NOTEBOOK_ID);
    await flushPromises();
    const { requests } = harness.services.httpClient;
    expect(harness.getSources()).toHaveLength(2);
    expect(requests.filter(({ url }) => url === ARTICLE_URL)).toHaveLength(1);
  });
});

describe('a link source', () => {
  test.each([
    ['a YouTube link', VIDEO_URL, { type: 'youtube', url: VIDEO_URL }],
    ['a short link to YouTube', SHORT_URL, { type: 'youtube', url: VIDEO_URL }],
    ['a link to a PDF', PDF_URL, { type: 'pdf', url: PDF_URL }],
  ])('is made from %s', async (_, url, expectedSource) => {
    const harness = await createQueueHarness({ pages });
    await harness.sendUrl(url);
    expect(harness.getSources()).toMatchObject([expectedSource]);
  });

  test('is renamed to the title that the user gave', async () => {
    const harness = await createQueueHarness({ pages });
    await harness.sendUrl(VIDEO_URL, { title: 'Sleep lecture' });
    expect(harness.getSources()[0].title).toBe('Sleep lecture');
  });

  test('is matched by its address after a lost response', async () => {
    const harness = await createQueueHarness({ pages });
    harness.fakeProvider.queueFault('dropResponseAfterCommit');
    const jobId = await harness.sendUrl(SHORT_URL);
    expect(harness.getJob(jobId).state).toBe('done');
    expect(harness.getSources()).toHaveLength(1);
  });

  test.each(['status9', 'refuseSource'] as const)(
    'fails with linkRejected after %s',
    async fault => {
      const harness = await createQueueHarness({ pages });
      harness.fakeProvider.queueFault(fault);
      const jobId = await harness.sendUrl(VIDEO_URL);
      await harness.clock.advanceTime(3_000);
      expect(harness.getActivity(jobId)).toEqual({ kind: 'failed', errorCode: 'linkRejected' });
    },
  );
});

describe.each([
  ['a page without an article', EMPTY_PAGE_URL, 'noArticle'],
  ['a long article on the free plan', LONG_ARTICLE_URL, 'articleTooLong'],
  ['a missing page', 'https://news.example/missing', 'pageNotFound'],
  ['a page that stays unavailable', BUSY_PAGE_URL, 'pageUnreachable'],
])('%s', (_, url, errorCode) => {
  async function createFailedJob() {
    const harness = await createQueueHarness({ pages, tier: 'free' });
    const jobId = await harness.sendUrl(url);
    await harness.clock.advanceTime(370_000);
    return { harness, jobId };
  }

  test(`fails with ${errorCode}`, async () => {
    const { harness, jobId } = await createFailedJob();
    expect(harness.getActivity(jobId)).toEqual({ kind: 'failed', errorCode });
  });

  test('can be sent as a link', async () => {
    const { harness, jobId } = await createFailedJob();
    await harness.queue.sendAsLink(jobId);
    await flushPromises();
    expect(harness.getSources()).toMatchObject([{ url }]);
  });
});
