import { Readability } from '@mozilla/readability';
import { URL } from 'whatwg-url-minimum';
import { convertToMarkdown } from './convertToMarkdown';
import { UNLIMITED_MONITOR, type ExtractionMonitor } from './extractionMonitor';
import type { PageNode } from './pageNode';
import { parsePage } from './parsePage';
import { resolveWebUrl } from './webUrl';

export interface Article {
  title: string;
  /** The body alone. */
  markdown: string;
  author: string | null;
  publishedDate: string | null;
}

export async function extractArticle(
  html: string,
  url: string,
  monitor: ExtractionMonitor = UNLIMITED_MONITOR,
): Promise<Article | null> {
  const page = await parsePage(html, monitor);
  const baseHref = page.head.querySelectorAll('base')[0]?.getAttribute('data-href');
  const result = new Readability(page as unknown as ConstructorParameters<typeof Readability>[0], {
    keepClasses: true,
    serializer: node => node as unknown as PageNode,
  }).parse();
  if (!result?.content || (result.length ?? 0) < 200) {
    return null;
  }
  const baseUrl = (baseHref && resolveWebUrl(baseHref, url)) || url;
  return {
    title: result.title || new URL(url).hostname,
    markdown: await convertToMarkdown(result.content, baseUrl, monitor),
    author: result.byline ?? null,
    publishedDate: result.publishedTime ?? null,
  };
}
