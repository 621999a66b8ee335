import type { FakePages } from '../../test/fakeProvider/fakeNetwork';
import { ARTICLE_PAGE } from './articlePage';
import { DOCUMENTATION_PAGE } from './documentationPage';

export const SAMPLE_URLS = {
  article: 'https://example.com/articles/spaced-practice',
  documentation: 'https://example.com/docs/review-schedule',
  noArticle: 'https://example.com/app',
  pdf: 'https://example.com/pdf/study-planner',
  redirect: 'https://example.com/s/spacing',
};

const SCRIPT_ONLY_PAGE = `<!doctype html>
<title>Example App</title>
<noscript>You need to enable JavaScript to run this app.</noscript>
<div id="root"></div>
<script src="/app.js"></script>`;

export const SAMPLE_PAGES: FakePages = {
  [SAMPLE_URLS.article]: { body: ARTICLE_PAGE },
  [SAMPLE_URLS.documentation]: { body: DOCUMENTATION_PAGE },
  [SAMPLE_URLS.noArticle]: { body: SCRIPT_ONLY_PAGE },
  // Sheaf reads only the headers of a PDF response.
  [SAMPLE_URLS.pdf]: { headers: { 'content-type': 'application/pdf' }, body: '%PDF-1.7' },
  [SAMPLE_URLS.redirect]: { status: 301, headers: { location: SAMPLE_URLS.article }, body: '' },
};
