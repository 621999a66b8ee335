import type { PageNode } from './pageNode';

const SKIPPED_TAGS = new Set([
  ...['nav', 'footer', 'dialog', 'template', 'style', 'link', 'noframes', 'rp', 'rt', 'wbr'],
  ...['iframe', 'object', 'embed', 'svg', 'canvas', 'video', 'audio', 'source', 'area'],
  ...['input', 'select', 'textarea', 'colgroup', 'col'],
]);
const HIDDEN_STYLE_PATTERN = /display\s*:\s*none|visibility\s*:\s*hidden/i;
export const NOTE_CLASS_PATTERN = /admonition|callout|note|\b(?:tip|warning|caution|danger)\b/i;

/** Tells whether an element and its descendants cannot be part of an article. */
export function isSkippedElement(
  name: string,
  attributes: Record<string, string>,
  parent: PageNode,
): boolean {
  switch (name) {
    case 'script':
      return attributes.type !== 'application/ld+json';
    case 'aside':
      return !NOTE_CLASS_PATTERN.test(attributes.class ?? '') || isHidden(attributes);
    case 'button':
      // The heading of a collapsible section holds its text in a button.
      return !/^H\d$/.test(parent.tagName);
    case 'img':
      // A formula image is hidden from screen readers, and its `alt` holds the formula.
      return false;
    default:
      return SKIPPED_TAGS.has(name) || isHidden(attributes);
  }
}

function isHidden(attributes: Record<string, string>): boolean {
  // The reader can reveal these.
  if (attributes.role === 'tabpanel' || attributes.hidden === 'until-found') {
    return false;
  }
  return (
    attributes.hidden !== undefined ||
    attributes['aria-hidden'] === 'true' ||
    attributes['aria-modal'] === 'true' ||
    (attributes.style !== undefined && HIDDEN_STYLE_PATTERN.test(attributes.style))
  );
}
