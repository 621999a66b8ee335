import type { PageNode } from './pageNode';
import { getTextLength } from './textMeasures';

/** A longer element can be the article itself, whatever its class says. */
const MAX_CLUTTER_LENGTH = 500;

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
export function removeClutter(parent: PageNode, pageKind: PageKind): void {
  if (parent.tagName === 'TABLE' && parent.querySelectorAll('th').length > 0) {
    return;
  }
  const nodes = parent.childNodes;
  // An element inside a sentence is part of it.
  const isSentence = nodes.some(node => node.isText && /[^\s|·•]/.test(node.textContent));
  for (const element of nodes) {
    if (element.isText) {
      continue;
    }
    const isInSentence = isSentence && !/^(?:DIV|P|FIGCAPTION|NOSCRIPT)$/.test(element.tagName);
    if (!isInSentence && isClutter(element, pageKind)) {
      element.remove();
    } else {
      removeClutter(element, pageKind);
    }
  }
}

function isClutter(element: PageNode, pageKind: PageKind): boolean {
  const { tagName, className } = element;
  // Removing a cell would shift the columns after it.
  if (tagName === 'TD') {
    return false;
  }
  const isCandidate =
    tagName === 'NOSCRIPT' ||
    (tagName === 'FIGCAPTION' && pageKind === 'article') ||
    (className !== '' && CLASS_PATTERNS[pageKind].test(splitCamelCase(className)));
  return (
    isCandidate &&
    getTextLength(element) <= MAX_CLUTTER_LENGTH &&
    // An embedded social post is a quotation, and a short article has the headline.
    element.querySelectorAll('blockquote,h1').length === 0
  );
}

function splitCamelCase(name: string): string {
  return name.replace(/[A-Z][a-z]/g, '-$&').toLowerCase();
}
