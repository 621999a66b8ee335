import { Readability } from '@mozilla/readability';
import { ArticleError } from './articleError';
import { convertToMarkdown } from './convertToMarkdown';
import { isDocumentation, addRootMarker, removeRootMarker } from './documentation';
import { UNLIMITED_MONITOR, type ExtractionMonitor } from './extractionMonitor';
import { findThread } from './findThread';
import { isArticleContent } from './isArticleContent';
import type { PageNode } from './pageNode';
import { parsePage, type PageDocument } from './parsePage';
import { protectStructure } from './protectStructure';
import { mergeMetadata, readBodyMetadata, type ArticleMetadata } from './readMetadata';
import { removeBoilerplate } from './removeBoilerplate';
import { resolveWebUrl } from './webUrl';

const READABILITY_OPTIONS = {
  // Below this length Readability retries with looser rules, which can select the comments.
  charThreshold: 250,
  // By default it deletes a block that is one fifth links, such as a list of linked ingredients.
  linkDensityModifier: 0.4,
  keepClasses: true,
  serializer: (node: unknown) => node as PageNode,
};

export interface Article extends ArticleMetadata {
  /** The body alone. */
  markdown: string;
}

/**
 * Resolves to `null` if the page has no article. Rejects with `ArticleError` above a limit of
 * `articleLimits.ts`. `url` is the base of relative links.
 */
export async function extractArticle(
  html: string,
  url: string,
  monitor: ExtractionMonitor = UNLIMITED_MONITOR,
): Promise<Article | null> {
  const page = await parsePage(html, monitor);
  protectStructure(page);
  const bodyMetadata = readBodyMetadata(page);
  const thread = findThread(page);
  const posts = detachPosts(page, thread?.posts ?? []);
  const pageKind = isDocumentation(page.body) ? 'documentation' : 'article';
  removeBoilerplate(page.body, pageKind);
  // Some sites serve all their content in `noscript`, which Readability deletes.
  page.querySelectorAll('noscript').forEach(element => (element.tagName = 'DIV'));
  if (pageKind === 'documentation' && !thread) {
    addRootMarker(page.body);
  }
  await monitor.yieldThread();

  const result = runReadability(page);
  const content = page.createElement('div');
  if (result?.content && (!thread || thread.hasSeparateOpening)) {
    content.appendChild(result.content);
  }
  removeRootMarker(content);
  content.appendChild(posts);
  if (!isArticleContent(content, page.hasPasswordField && !thread)) {
    return null;
  }
  await monitor.yieldThread();

  const baseHref = page.head.querySelectorAll('base')[0]?.getAttribute('data-href');
  const baseUrl = (baseHref && resolveWebUrl(baseHref, url)) || url;
  const metadata = mergeMetadata(result ?? {}, bodyMetadata, url);
  removeTitleHeading(content, metadata.title);
  return { ...metadata, markdown: await convertToMarkdown(content, baseUrl, monitor) };
}

/** Readability does this only for a title in Latin letters that the page's head states. */
function removeTitleHeading(content: PageNode, title: string): void {
  const [heading] = content.querySelectorAll('h1,h2');
  const text = heading?.textContent.trim();
  if (text && title.startsWith(text) && content.textContent.trimStart().startsWith(text)) {
    heading?.remove();
  }
}

/** Moves `posts` out of the page into one element, with a rule between them. */
function detachPosts(page: PageDocument, posts: PageNode[]): PageNode {
  const container = page.createElement('div');
  for (const post of posts) {
    if (container.firstChild) {
      container.appendChild(page.createElement('hr'));
    }
    container.appendChild(post);
    removeBoilerplate(post, 'thread');
  }
  return container;
}

function runReadability(page: PageDocument): ReturnType<Readability<PageNode>['parse']> {
  // `PageDocument` and `PageNode` implement only the DOM members that Readability calls.
  const document = page as unknown as ConstructorParameters<typeof Readability>[0];
  try {
    return new Readability(document, READABILITY_OPTIONS).parse();
  } catch (error) {
    // On Hermes, about 60 nested inline elements overflow the stack in Readability.
    if (error instanceof RangeError) {
      throw new ArticleError('pageTooLarge', 'Page nests too many inline elements');
    }
    throw error;
  }
}
