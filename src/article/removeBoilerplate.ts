import type { PageNode } from './pageNode';
import { clearNames } from './protectStructure';
import { getTextLength } from './textMeasures';

/** A longer element can be the article itself, whatever its class says. */
const MAX_BOILERPLATE_LENGTH = 500;
/** Shorter text around an element is a label, as in "Posted by … on …". */
const MIN_SENTENCE_LENGTH = 25;
const BLOCK_TAG_PATTERN = /^(?:DIV|P|UL|OL|SECTION|FIGURE|FIGCAPTION|NOSCRIPT)$/;

function createClassPattern(words: string): RegExp {
  return new RegExp(`(?:^|[^a-z])(?:${words})s?(?![a-z])`);
}

const COMMON_WORDS =
  'related|newsletter|share|sharing|social|promo|advert|advertisement|breadcrumb|cookie|consent|' +
  'sr-only|visually-?hidden|screen-reader-text';
const CLASS_PATTERNS = {
  article: createClassPattern(`${COMMON_WORDS}|caption|credit|byline|date|timestamp`),
  documentation: createClassPattern(COMMON_WORDS),
  // In a thread, the author and the date of each post are content.
  thread: createClassPattern(
    `${COMMON_WORDS}|signature|action|button|control|menu|reaction|vote|extra|badge|rank|user-title`,
  ),
};

export type PageKind = keyof typeof CLASS_PATTERNS;

/** Removes short elements that accompany the text: captions, share bars, sign-up boxes. */
export function removeBoilerplate(parent: PageNode, pageKind: PageKind): void {
  const nodes = parent.childNodes;
  const textLength = nodes.reduce(
    (length, node) =>
      node.isText && /[^\s|·•]/.test(node.textContent) ? length + node.textContent.length : length,
    0,
  );
  for (const element of nodes.filter(node => !node.isText)) {
    // An element inside a sentence is part of it, whatever its class says.
    const isInText = textLength > 0 && !BLOCK_TAG_PATTERN.test(element.tagName);
    if (!isInText && isBoilerplate(element, pageKind)) {
      element.remove();
      continue;
    }
    removeBoilerplate(element, pageKind);
    if (isInText && (textLength >= MIN_SENTENCE_LENGTH || element.tagName === 'CODE')) {
      clearNames(element);
    }
  }
}

function isBoilerplate(element: PageNode, pageKind: PageKind): boolean {
  const { tagName, className } = element;
  const isCandidate =
    tagName === 'NOSCRIPT' ||
    (tagName === 'FIGCAPTION' && pageKind === 'article' && !isTableCaption(element)) ||
    (className !== '' && CLASS_PATTERNS[pageKind].test(splitCamelCase(className)));
  return (
    isCandidate &&
    getTextLength(element) <= MAX_BOILERPLATE_LENGTH &&
    // An embedded social post is a quotation, and a short article has the headline.
    element.querySelectorAll('blockquote,h1').length === 0
  );
}

function isTableCaption({ parentNode }: PageNode): boolean {
  return parentNode?.tagName === 'FIGURE' && parentNode.querySelectorAll('table').length > 0;
}

function splitCamelCase(name: string): string {
  return name.replace(/[A-Z][a-z]/g, '-$&').toLowerCase();
}
