import type { PageNode } from './pageNode';

export function getTextLength(node: PageNode): number {
  return node.textContent.trim().length;
}

/** Returns the length of the text outside links. */
export function getProseLength(node: PageNode): number {
  const links = node.querySelectorAll('a');
  return links.reduce((length, link) => length - getTextLength(link), getTextLength(node));
}
