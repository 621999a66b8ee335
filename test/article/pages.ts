import { extractArticle } from '../../src/article/extractArticle';

export const PAGE_URL = 'https://example.com/guides/tides';

export const PROSE =
  'Tides rise and fall twice a day, because the Moon pulls on the oceans, and the Earth turns ' +
  'beneath them. The range is widest near a new or a full moon, when the Sun pulls along the same ' +
  'line, and narrowest a week later, when the two act at right angles to each other.';

/** Returns a page with `html` in the middle of an article. */
export function createPage(html: string) {
  const paragraphs = `<p>${PROSE}</p>`.repeat(2);
  return `<title>A guide to the tides</title><article>${paragraphs}${html}${paragraphs}</article>`;
}

/** Returns the Markdown that `html` becomes as part of an article. */
export async function extractMarkdown(html: string) {
  const article = await extractArticle(createPage(html), PAGE_URL);
  if (!article) {
    throw new Error('extractArticle resolved to null');
  }
  return article.markdown.replaceAll(PROSE, '').trim();
}
