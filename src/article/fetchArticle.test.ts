import { SAMPLE_PAGES, SAMPLE_URLS } from '../../dev/samplePages/samplePages';
import { createPage, PAGE_URL, PROSE } from '../../test/article/pages';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { renderVisibleText } from '../../test/renderMarkdown';
import { isTemporaryError } from '../imports/queue/retryPolicy';
import { HttpError } from '../platform/httpClient';
import { DOWNLOAD_TIMEOUT_MS, MAX_PAGE_BYTES, MAX_REDIRECT_COUNT } from './articleLimits';
import { fetchArticle } from './fetchArticle';

function createRedirect(location) {
  return { status: 302, headers: { location }, body: '' };
}

function fetchPage(page) {
  return fetchArticle(PAGE_URL, createFakeServices({ pages: { [PAGE_URL]: page } }));
}

describe('citation', () => {
  test('starts with the title, the author, the date and the URL', async () => {
    const services = createFakeServices({ pages: SAMPLE_PAGES });
    const { markdown } = await fetchArticle(SAMPLE_URLS.article, services);
    expect(markdown.split('\n').slice(0, 7)).toEqual([
      '# Why spaced practice beats cramming',
      '',
      '- Author: Example Journal',
      '- Published: 2026-10-05',
      `- Source: <${SAMPLE_URLS.article}>`,
      '',
      expect.stringMatching(/^Six hours/),
    ]);
  });

  test('omits an unknown author and date', async () => {
    const { markdown } = await fetchPage({ body: `<title>Tides</title><p>${PROSE}</p>` });
    expect(markdown).toBe(`# Tides\n\n- Source: <${PAGE_URL}>\n\n${PROSE}\n`);
  });

  test('keeps markup in the title and the author as text', async () => {
    const text = '![a](https://example.com/a.png) <img src=a> *b*\n- Source: c #';
    const head = `<meta property="og:title" content="${text}"><meta name="author" content="${text}">`;
    const { markdown } = await fetchPage({ body: head + createPage('') });
    const line = text.replace('\n', ' ');
    expect(renderVisibleText(markdown).split(/\n+/).slice(0, 2)).toEqual([line, `Author: ${line}`]);
  });
});

describe('redirects', () => {
  test('cites the URL after the redirect', async () => {
    const services = createFakeServices({ pages: SAMPLE_PAGES });
    const { markdown } = await fetchArticle(SAMPLE_URLS.redirect, services);
    expect(markdown).toContain(`- Source: <${SAMPLE_URLS.article}>`);
  });

  test('sends no cookie, even one that a redirect set', async () => {
    const requestBytes = jest.fn(async () => ({
      ...createRedirect('/next'),
      setCookies: ['id=1'],
    }));
    const services = { ...createFakeServices(), httpClient: { requestBytes } };
    await fetchArticle(PAGE_URL, services).catch(() => {});
    expect(Object.keys(requestBytes.mock.lastCall[0].headers)).toEqual(['Accept', 'User-Agent']);
  });

  test('stops a redirect loop', async () => {
    const services = createFakeServices({ pages: { [PAGE_URL]: createRedirect('tides') } });
    await expect(fetchArticle(PAGE_URL, services)).rejects.toMatchObject({ code: 'noArticle' });
    expect(services.httpClient.requests).toHaveLength(MAX_REDIRECT_COUNT + 1);
  });

  test.each(['file:///notes.html', 'data:text/html,a', 'sheaf://add'])(
    'does not follow a redirect to %s',
    async location => {
      const services = createFakeServices({ pages: { [PAGE_URL]: createRedirect(location) } });
      await expect(fetchArticle(PAGE_URL, services)).rejects.toMatchObject({ code: 'noArticle' });
      expect(services.httpClient.requests).toHaveLength(1);
    },
  );

  test('applies one timeout to all redirects together', async () => {
    const { clock } = createFakeServices();
    const requestBytes = async () => {
      await clock.advanceTime(DOWNLOAD_TIMEOUT_MS / 2);
      return createRedirect('/next');
    };
    await expect(
      fetchArticle(PAGE_URL, { clock, httpClient: { requestBytes } }),
    ).rejects.toMatchObject({
      code: 'pageUnreachable',
    });
  });
});

describe('link sources', () => {
  test.each([
    'https://www.youtube.com/watch?v=abcdefghijk',
    'https://m.youtube.com/shorts/abcdefghijk',
    'https://youtu.be/abcdefghijk?t=10',
    'https://example.com/Paper.PDF?download=1',
  ])('passes %s on without a request', async url => {
    const services = createFakeServices();
    expect(await fetchArticle(url, services)).toEqual({ kind: 'link', url });
    expect(services.httpClient.requests).toEqual([]);
  });

  test('passes on the YouTube URL that a short link leads to', async () => {
    const url = 'https://youtu.be/abcdefghijk';
    expect(await fetchPage(createRedirect(url))).toEqual({ kind: 'link', url });
  });

  test('does not download the body of a PDF', async () => {
    const services = createFakeServices({ pages: SAMPLE_PAGES });
    const requestBytes = jest.spyOn(services.httpClient, 'requestBytes');
    expect(await fetchArticle(SAMPLE_URLS.pdf, services)).toMatchObject({ kind: 'link' });
    expect((await requestBytes.mock.results[0].value).body).toHaveLength(0);
  });

  test.each([
    ['a PDF labelled as HTML', { body: `%PDF-1.7 ${PROSE}` }],
    ['plain text', { headers: { 'content-type': 'text/plain' }, body: PROSE }],
    [
      'a PDF attachment',
      {
        headers: {
          'content-type': 'application/octet-stream',
          'content-disposition': 'attachment; filename="paper.pdf"',
        },
        body: '%PDF-1.7',
      },
    ],
  ])('passes on %s', async (_, page) => {
    expect(await fetchPage(page)).toEqual({ kind: 'link', url: PAGE_URL });
  });
});

describe.each([
  ['Shift_JIS', '日本語', '93fa967b8cea'],
  ['GB2312', '中文', 'd6d0cec4'],
])('a %s page', (charset, word, wordHex) => {
  const encodePage = head =>
    Buffer.concat([Buffer.from(`${head}<p>`), Buffer.from(wordHex.repeat(100), 'hex')]);

  test('is decoded by the charset in the header', async () => {
    const headers = { 'content-type': `text/html; charset="${charset}"` };
    const { markdown } = await fetchPage({ headers, body: encodePage('') });
    expect(markdown).toContain(word.repeat(100));
  });

  test('is decoded by the charset in a meta element', async () => {
    const body = encodePage(`<meta charset="${charset}">`);
    const { markdown } = await fetchPage({ headers: { 'content-type': 'text/html' }, body });
    expect(markdown).toContain(word.repeat(100));
  });

  test('is not sent as garbled text if it declares no charset', async () => {
    const page = { headers: { 'content-type': 'text/html' }, body: encodePage('') };
    await expect(fetchPage(page)).rejects.toMatchObject({ code: 'noArticle' });
  });
});

describe('failures', () => {
  test.each([
    ['a bot check', { body: `<h1>One moment</h1><p>Verify you are human. ${PROSE}</p>` }],
    ['a login form', { body: `<form><p>${PROSE}</p><input type="password"></form>` }],
    ['a login wall', { body: `<p>${PROSE}</p><p>Sign in to continue reading.</p>` }],
    ['a script-only page', SAMPLE_PAGES[SAMPLE_URLS.noArticle]],
    ['HTTP 403', { status: 403, body: createPage('') }],
    ['an archive', { headers: { 'content-type': 'application/zip' }, body: createPage('') }],
  ])('reports %s as noArticle', async (_, page) => {
    await expect(fetchPage(page)).rejects.toMatchObject({ code: 'noArticle' });
  });

  test.each([
    [404, 'pageNotFound', false],
    [429, 'pageUnreachable', true],
    [503, 'pageUnreachable', true],
  ])('reports HTTP %d as %s', async (status, code, isTemporary) => {
    await expect(fetchPage({ status, body: '' })).rejects.toMatchObject({ code });
    expect(isTemporaryError(code)).toBe(isTemporary);
  });

  test.each([
    ['cleartextBlocked', 'noArticle'],
    ['notSent', 'pageUnreachable'],
    ['timeout', 'pageUnreachable'],
    ['cancelled', 'cancelled'],
  ])('reports the transport failure %s as %s', async (httpCode, code) => {
    const httpClient = { requestBytes: () => Promise.reject(new HttpError(httpCode)) };
    const result = fetchArticle('http://example.com/', { ...createFakeServices(), httpClient });
    await expect(result).rejects.toMatchObject({ code });
  });

  test('refuses a page above the size limit', async () => {
    const page = { body: new Uint8Array(MAX_PAGE_BYTES + 1) };
    await expect(fetchPage(page)).rejects.toMatchObject({ code: 'pageTooLarge' });
  });
});
