import type { PageNode } from './pageNode';

const MIN_SENTENCE_LENGTH = 40;

export function getTextLength(node: PageNode): number {
  return node.textContent.trim().length;
}

/** Returns the length of the text outside links. */
export function getProseLength(node: PageNode): number {
  const links = node.querySelectorAll('a');
  return links.reduce((length, link) => length - getTextLength(link), getTextLength(node));
}

/** Sums the sentence-length text that precedes `node` in the body, outside links and headings. */
export function getSentenceLengthBefore(node: PageNode): number {
  if (node.tagName === 'BODY' || !node.parentNode) {
    return 0;
  }
  let length = getSentenceLengthBefore(node.parentNode);
  for (let sibling = node.previousSibling; sibling; sibling = sibling.previousSibling) {
    length += getSentenceLength(sibling);
  }
  return length;
}

function getSentenceLength(node: PageNode): number {
  if (node.isText) {
    return node.textContent.length >= MIN_SENTENCE_LENGTH ? node.textContent.length : 0;
  }
  let length = 0;
  for (const child of /^(?:A|H\d)$/.test(node.tagName) ? [] : node.childNodes) {
    length += getSentenceLength(child);
  }
  return length;
}
