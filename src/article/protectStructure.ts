import type { PageDocument } from './parsePage';
import type { PageNode } from './pageNode';
import { getTextLength } from './textMeasures';

/** Room for a short label beside a block, such as a file name or an edit link. */
const MAX_LABEL_LENGTH = 20;
const MIN_ANCHORED_SECTION_COUNT = 3;
const HEADING_TAGS = 'h1,h2,h3,h4,h5,h6';
const LANGUAGE_PATTERN = /\b(?:language-|lang-|highlight-(?:source-)?|brush: ?)([\w+#-]+)/;
const LINE_NUMBER_PATTERN = /(?:^| )(?:linenos?|line-?numbers?|gutter|ln|lnt)(?: |$)/i;

/**
 * Readability is tuned for news, and deletes elements whose class or id contains a word such as
 * "comment", "header" or "scroll". In documentation, these are code, headings and tables.
 */
export function protectStructure(page: PageDocument): void {
  const { body } = page;
  body.querySelectorAll('pre').forEach(pre => flattenCodeBlock(page, pre));
  body.querySelectorAll('math').forEach(math => replaceFormula(page, math));
  body.querySelectorAll('pre,table').forEach(clearWrapperNames);
  body.querySelectorAll(HEADING_TAGS).forEach(simplifyHeading);
  for (const note of body.querySelectorAll('aside')) {
    note.tagName = 'BLOCKQUOTE';
    note.className = '';
  }
  const sections = body.querySelectorAll('section,div').filter(isAnchoredSection);
  if (sections.length >= MIN_ANCHORED_SECTION_COUNT) {
    sections.forEach(section => (section.id = ''));
  }
}

function replaceContent(page: PageDocument, element: PageNode, text: string): void {
  element.childNodes.forEach(child => child.remove());
  element.appendChild(page.createTextNode(text));
  element.className = element.id = '';
}

/** Replaces syntax highlighting by plain text, and records the language in `data-lang`. */
function flattenCodeBlock(page: PageDocument, pre: PageNode): void {
  const { parentNode } = pre;
  if (parentNode?.tagName === 'TD' && LINE_NUMBER_PATTERN.test(parentNode.className)) {
    parentNode.remove();
    return;
  }
  const language = [pre.firstElementChild, pre, parentNode, parentNode?.parentNode]
    .map(
      node => node?.getAttribute('data-lang') ?? LANGUAGE_PATTERN.exec(node?.className ?? '')?.[1],
    )
    .find(Boolean);
  pre.setAttribute('data-lang', /^[\w+#-]+/.exec(language ?? '')?.[0] ?? '');
  replaceContent(page, pre, readCode(pre));
}

function readCode(parent: PageNode): string {
  let code = '';
  for (let node = parent.firstChild; node; node = node.nextSibling) {
    if (node.isText) {
      code += node.textContent;
    } else if (node.tagName === 'BR') {
      code += '\n';
    } else if (node.tagName === 'CODE' || !LINE_NUMBER_PATTERN.test(node.className)) {
      const text = readCode(node);
      const hasLineBreak = text.endsWith('\n') || node.nextSibling?.textContent.startsWith('\n');
      code += /^(?:DIV|P|LI)$/.test(node.tagName) && !hasLineBreak ? `${text}\n` : text;
    }
  }
  return code;
}

/** MathML loses its meaning as plain text, so its TeX annotation is used where it has one. */
function replaceFormula(page: PageDocument, math: PageNode): void {
  const annotation = math.querySelectorAll('annotation')[0];
  if (annotation) {
    replaceContent(page, math, annotation.textContent.trim());
    math.tagName = 'CODE';
  }
}

function isWrapper(parent: PageNode | null, block: PageNode): parent is PageNode {
  return (
    parent?.tagName === 'DIV' && getTextLength(parent) <= getTextLength(block) + MAX_LABEL_LENGTH
  );
}

function clearWrapperNames(block: PageNode): void {
  if (block.tagName === 'PRE' || block.querySelectorAll('th').length > 0) {
    for (let parent = block.parentNode; isWrapper(parent, block); parent = parent.parentNode) {
      parent.className = parent.id = '';
    }
  }
}

function simplifyHeading(heading: PageNode): void {
  for (const link of heading.querySelectorAll('a')) {
    const isPermalinkSymbol = /^[\s\u200b#¶§]*$|^🔗$/.test(link.textContent);
    if (isPermalinkSymbol) {
      link.remove();
    } else if (link.getAttribute('data-href')?.startsWith('#')) {
      link.tagName = 'SPAN';
      link.className = '';
    }
  }
  heading.querySelectorAll('button').forEach(button => (button.tagName = 'SPAN'));
  heading.querySelectorAll('span').forEach(span => (span.id = ''));
  heading.id = '';
  // A wrapper with an edit link beside the heading would be deleted as a list of links.
  const wrapper = heading.parentNode;
  if (isWrapper(wrapper, heading) && /heading/i.test(wrapper.className)) {
    wrapper.parentNode?.replaceChild(heading, wrapper);
  }
}

/** Tells whether the element's id was generated from its heading, as in "request-headers". */
function isAnchoredSection({ id, firstElementChild, children }: PageNode): boolean {
  if (id === '' || !firstElementChild) {
    return false;
  }
  const toLetters = (text: string): string => text.toLowerCase().replace(/[^a-z]/g, '');
  const heading = children.find(child => /^H\d$/.test(child.tagName));
  return heading !== undefined && toLetters(heading.textContent) === toLetters(id);
}
