import type { PageNode } from './pageNode';
import { getProseLength } from './textMeasures';

const MIN_ROOT_SHARE = 0.7;
const MIN_CODE_SPAN_COUNT = 10;
const MARKER_ID = 'sheaf-root-marker';
/** Real text earns less than one point of Readability's score for this many characters. */
const CHARACTERS_PER_POINT = 10;

export function isDocumentation(element: PageNode): boolean {
  return (
    element.querySelectorAll('pre').length > 0 ||
    element.querySelectorAll('code').length >= MIN_CODE_SPAN_COUNT
  );
}

/** Returns the innermost element that holds most of the text and is not one section of it. */
function findDocumentRoot(parent: PageNode): PageNode {
  const { children } = parent;
  const minLength = getProseLength(parent) * MIN_ROOT_SHARE;
  const child = children.find(
    node => /^(?:DIV|MAIN|ARTICLE|SECTION)$/.test(node.tagName) && getProseLength(node) > minLength,
  );
  const isSection = children.some(
    node =>
      node.tagName === 'P' ||
      (node !== child && node.className !== '' && node.className === child?.className),
  );
  return child && !isSection && isDocumentation(child) ? findDocumentRoot(child) : parent;
}

/**
 * Readability returns the element with the best score, which in a manual is often one section or
 * table. It counts commas, so a paragraph of them makes it select the whole document instead.
 */
export function addRootMarker(body: PageNode): void {
  const root = findDocumentRoot(body);
  const marker = body.ownerDocument.createElement('p');
  const commas = ','.repeat(root.textContent.length / CHARACTERS_PER_POINT);
  marker.id = MARKER_ID;
  marker.appendChild(body.ownerDocument.createTextNode(commas));
  root.appendChild(marker);
}

export function removeRootMarker(content: PageNode): void {
  content
    .querySelectorAll('p')
    .find(({ id }) => id === MARKER_ID)
    ?.remove();
}
