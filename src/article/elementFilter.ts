import type { PageNode } from './pageNode';

const SKIPPED_TAGS = new Set([
  ...['nav', 'dialog', 'template', 'style', 'link', 'noframes', 'rp', 'rt', 'wbr'],
  ...['iframe', 'object', 'embed', 'svg', 'canvas', 'video', 'audio', 'source', 'area'],
  ...['input', 'select', 'textarea', 'colgroup', 'col'],
]);
const HIDDEN_STYLE_PATTERN = /display\s*:\s*none|visibility\s*:\s*hidden/i;
/** JSON-LD holds the author and the date, and MathJax keeps formulas in scripts. */
export const KEPT_SCRIPT_PATTERN = /application\/ld\+json|math\/tex/i;
const NOTE_CLASS_PATTERN = /admonition|callout|note|\b(?:tip|warning|caution|danger)\b/i;
const EXPANDABLE_CLASS_PATTERN = /accordion|faq|tab-?(?:pane|content)/i;

/** Tells whether an element and its descendants cannot be part of an article. */
export function isSkippedElement(
  name: string,
  attributes: Record<string, string>,
  parent: PageNode,
): boolean {
  switch (name) {
    case 'script':
      return !KEPT_SCRIPT_PATTERN.test(attributes.type ?? '');
    case 'aside':
      return !NOTE_CLASS_PATTERN.test(attributes.class ?? '') || isHidden(attributes, parent);
    case 'footer':
      // The footer of a quotation names its source.
      return parent.tagName !== 'BLOCKQUOTE' && !/footnote/i.test(attributes.class ?? '');
    case 'button':
      // A term in a sentence, or the heading of a collapsible section.
      return !/^(?:P|H\d|DT)$/.test(parent.tagName) && !isExpandable(attributes, parent);
    case 'img':
      // A formula image is hidden from screen readers, and its `alt` holds the formula.
      return false;
    default:
      return SKIPPED_TAGS.has(name) || isHidden(attributes, parent);
  }
}

/** Tells whether the reader can reveal the element. */
function isExpandable(
  { role, hidden, class: className = '' }: Record<string, string>,
  parent: PageNode,
): boolean {
  return (
    role === 'tabpanel' ||
    hidden === 'until-found' ||
    EXPANDABLE_CLASS_PATTERN.test(`${className} ${parent.className}`)
  );
}

function isHidden(attributes: Record<string, string>, parent: PageNode): boolean {
  const hasHidingAttribute =
    attributes.hidden !== undefined ||
    attributes['aria-hidden'] === 'true' ||
    attributes['aria-modal'] === 'true' ||
    (attributes.style !== undefined && HIDDEN_STYLE_PATTERN.test(attributes.style));
  return hasHidingAttribute && !isExpandable(attributes, parent);
}
