import { ArticleError } from './articleError';
import { downloadPage, type FetchOptions, type LinkResult } from './downloadPage';
import { createExtractionMonitor } from './extractionMonitor';
import { formatCitation } from './formatCitation';

export interface ArticleResult {
  kind: 'article';
  title: string;
  /** The citation header, then the article. */
  markdown: string;
}

/** Downloads the page at `url` and converts its article. Rejects with `ArticleError`. */
export async function fetchArticle(
  url: string,
  options: FetchOptions,
): Promise<ArticleResult | LinkResult> {
  const page = await downloadPage(url, options);
  if (page.kind === 'link') {
    return page;
  }
  // The decoder, the parser and the converter are large, so they do not load at launch.
  const { decodePage } = await import('./decodePage');
  const { extractArticle } = await import('./extractArticle');
  const monitor = createExtractionMonitor(options.clock, options.signal);
  const article = await extractArticle(decodePage(page.bytes, page.contentType), page.url, monitor);
  if (article === null) {
    throw new ArticleError('noArticle', 'Page contains no article');
  }
  return {
    kind: 'article',
    title: article.title,
    markdown: `${formatCitation({ ...article, url: page.url })}\n\n${article.markdown}\n`,
  };
}
