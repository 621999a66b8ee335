import type { PageDocument } from './parsePage';

const MAX_TITLE_LENGTH = 300;
const MAX_FIELD_LENGTH = 200;
const MAX_BYLINE_LENGTH = 100;

export interface ArticleMetadata {
  title: string;
  author: string | null;
  /** `YYYY-MM-DD` if the page gives an ISO date, else the page's own spelling. */
  publishedDate: string | null;
}

interface ReadabilityMetadata {
  title?: string | null;
  byline?: string | null;
  publishedTime?: string | null;
}

interface BodyMetadata extends ReadabilityMetadata {
  documentTitle: string;
}

/** Reads what the body says about the article, before boilerplate removal and Readability delete it. */
export function readBodyMetadata(page: PageDocument): BodyMetadata {
  const elements = page.querySelectorAll('*');
  const byline = elements.find(
    ({ className }) => className !== '' && /byline/i.test(className),
  )?.textContent;
  const times = page.querySelectorAll('time');
  // One of several dates can belong to another article, unless it is marked.
  const dateElement =
    elements.find(element => element.getAttribute('itemprop') === 'datePublished') ??
    (times.length === 1 ? times[0] : undefined);
  return {
    documentTitle: page.title,
    title: page.querySelectorAll('h1')[0]?.textContent,
    byline: byline && byline.length <= MAX_BYLINE_LENGTH ? byline.split(/ [|·•-] /)[0] : null,
    publishedTime: dateElement?.getAttribute('datetime') ?? dateElement?.getAttribute('content'),
  };
}

export function mergeMetadata(
  primary: ReadabilityMetadata,
  body: BodyMetadata,
  url: string,
): ArticleMetadata {
  const heading = toSingleLine(body.title, MAX_TITLE_LENGTH);
  const documentTitle = toSingleLine(body.documentTitle, MAX_TITLE_LENGTH);
  const primaryTitle = toSingleLine(primary.title, MAX_TITLE_LENGTH);
  // Before a separator, Readability takes fewer than 3 words, such as any CJK text, for the site.
  const isSiteName = documentTitle.endsWith(primaryTitle) && primaryTitle !== heading;
  const title = isSiteName ? documentTitle : primaryTitle;
  const hasSiteSuffix =
    title.startsWith(heading) &&
    heading.length >= title.length / 3 &&
    /^ [|–—·•-] /.test(title.slice(heading.length));
  const author = toSingleLine(primary.byline || body.byline, MAX_FIELD_LENGTH).replace(/^by /i, '');
  const date = toSingleLine(primary.publishedTime || body.publishedTime, MAX_FIELD_LENGTH);
  return {
    title: (hasSiteSuffix ? heading : title) || heading || url,
    author: author === '' || /^https?:/.test(author) ? null : author,
    publishedDate: /^\d{4}-\d\d-\d\d/.exec(date)?.[0] ?? (date || null),
  };
}

function toSingleLine(text: string | null | undefined, maxLength: number): string {
  const line = (text ?? '').replace(/\s+/g, ' ').trim();
  // The cut must not leave half of a surrogate pair.
  return line.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
