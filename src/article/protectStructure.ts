import type { PageDocument } from './parsePage';
import type { PageNode } from './pageNode';
import { isDataTable } from './convertTable';
import { groupOperand } from './markdownSyntax';
import { getTextLength } from './textMeasures';

/** Room for a short label beside a block, such as a file name or an edit link. */
const MAX_LABEL_LENGTH = 20;
const MAX_WRAPPER_CHILD_COUNT = 10;
const MIN_ANCHORED_SECTION_COUNT = 3;
const STRUCTURE_TAGS = 'pre,math,table,dt,aside,br,h1,h2,h3,h4,h5,h6';
const INLINE_TAG_PATTERN =
  /^(?:A|ABBR|B|BIG|CITE|CODE|DEL|EM|FONT|I|INS|MARK|Q|S|SMALL|SPAN|STRIKE|STRONG|SUB|SUP|TIME|U)$/;
const LANGUAGE_PATTERN = /\b(?:language-|lang-|highlight-(?:source-)?|brush: ?)([\w+#-]+)/;
const LINE_NUMBER_PATTERN = /(?:^| )(?:linenos?|line-?numbers?|gutter|ln|lnt)(?: |$)/i;
/** `$0` is the first child of the MathML element, and `$*` is all of them. */
const FORMULA_TEMPLATES: Record<string, string> = {
  MFRAC: '$0/$1',
  MSUP: '$0^$1',
  MSUB: '$0_$1',
  MSUBSUP: '$0_$1^$2',
  MUNDEROVER: '$0_$1^$2',
  MSQRT: '√($*)',
  MROOT: '$0^(1/$1)',
};

/**
 * Readability is tuned for news, and deletes elements whose class or id contains a word such as
 * "comment", "header" or "scroll". In documentation, these are code, headings and tables.
 */
export function protectStructure(page: PageDocument): void {
  for (const element of page.body.querySelectorAll(STRUCTURE_TAGS)) {
    switch (element.tagName) {
      case 'PRE':
        flattenCodeBlock(element);
        break;
      case 'MATH':
        replaceFormula(element);
        break;
      case 'TABLE':
        protectTable(element);
        break;
      case 'DT':
        clearNames(element);
        break;
      case 'BR':
        moveTrailingBreaks(element.parentNode);
        break;
      case 'ASIDE':
        element.tagName = 'BLOCKQUOTE';
        element.className = '';
        break;
      default:
        simplifyHeading(element);
    }
  }
  clearSectionAnchors(page.body);
}

/** Removes the class and the id of `element` and its descendants, by which Readability judges. */
export function clearNames(element: PageNode): void {
  element.className = element.id = '';
  for (let child = element.firstChild; child; child = child.nextSibling) {
    clearNames(child);
  }
}

/** Readability keeps a table that has a summary. A deleted cell would shift the columns after it. */
function protectTable(table: PageNode): void {
  if (isDataTable(table)) {
    table.setAttribute('summary', 'data');
    const hasHeader = table.querySelectorAll('th').length > 0;
    for (const element of table.querySelectorAll(hasHeader ? '*' : 'tr,td')) {
      element.className = element.id = '';
    }
  }
}

/** Readability deletes several breaks at the end of an element, which joins the words around them. */
function moveTrailingBreaks(element: PageNode | null): void {
  if (element?.parentNode && INLINE_TAG_PATTERN.test(element.tagName)) {
    while (element.lastChild && isBreakOrSpace(element.lastChild)) {
      element.parentNode.insertBefore(element.lastChild, element.nextSibling);
    }
    moveTrailingBreaks(element.parentNode);
  }
}

function isBreakOrSpace(node: PageNode): boolean {
  return node.tagName === 'BR' || (node.isText && node.textContent.trim() === '');
}

function replaceContent(element: PageNode, text: string): void {
  element.childNodes.forEach(child => child.remove());
  element.appendChild(element.ownerDocument.createTextNode(text));
  element.className = element.id = '';
}

/** Replaces syntax highlighting by plain text, and records the language in `data-lang`. */
function flattenCodeBlock(pre: PageNode): void {
  const { parentNode } = pre;
  const cell = [parentNode, parentNode?.parentNode].find(node => node?.tagName === 'TD');
  if (cell && LINE_NUMBER_PATTERN.test(cell.className)) {
    cell.remove();
    return;
  }
  const language = [pre.firstElementChild, pre, parentNode, parentNode?.parentNode]
    .map(
      node => node?.getAttribute('data-lang') ?? LANGUAGE_PATTERN.exec(node?.className ?? '')?.[1],
    )
    .find(Boolean);
  pre.setAttribute('data-lang', /^[\w+#-]+/.exec(language ?? '')?.[0] ?? '');
  replaceContent(pre, readCode(pre));
  for (let parent = parentNode; isWrapper(parent, pre); parent = parent.parentNode) {
    parent.className = parent.id = '';
  }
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

/** As plain text, the fraction 1/2 in MathML would read 12. */
function replaceFormula(math: PageNode): void {
  const source = math.querySelectorAll('annotation')[0]?.textContent ?? formatFormula(math);
  replaceContent(math, source.trim());
  math.tagName = 'CODE';
}

function formatFormula(node: PageNode): string {
  if (!node.firstElementChild) {
    return node.textContent.trim();
  }
  const operands: string[] = [];
  for (const child of node.children) {
    operands.push(formatFormula(child));
  }
  const template = FORMULA_TEMPLATES[node.tagName] ?? '$*';
  return template.replace(/\$([*\d])/g, (_, index) =>
    index === '*' ? operands.join(' ') : groupOperand(operands[index] ?? ''),
  );
}

function isWrapper(parent: PageNode | null, block: PageNode): parent is PageNode {
  // Measuring a container of many blocks once for each would take quadratic time.
  let child = parent?.firstChild;
  for (let count = 0; child && count < MAX_WRAPPER_CHILD_COUNT; count++) {
    child = child.nextSibling;
  }
  return (
    parent?.tagName === 'DIV' &&
    !child &&
    getTextLength(parent) <= getTextLength(block) + MAX_LABEL_LENGTH
  );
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
  heading.querySelectorAll('span').forEach(span => (span.id = ''));
  heading.id = '';
  heading.className = heading.className.replace(/header/gi, '');
  // A wrapper with an edit link beside the heading would be deleted as a list of links.
  const wrapper = heading.parentNode;
  if (isWrapper(wrapper, heading) && /head(?:ing|er)/i.test(wrapper.className)) {
    wrapper.parentNode?.replaceChild(heading, wrapper);
  }
}

function startsWithHeading(element: PageNode): boolean {
  // An empty element before the heading is another anchor.
  const child = element.children.find(node => node.firstChild !== null);
  return child !== undefined && (/^H\d$/.test(child.tagName) || startsWithHeading(child));
}

/** The ids of a series of like sections name their topics, as in "request-headers". */
function clearSectionAnchors(body: PageNode): void {
  const sectionsByKind = new Map<string, PageNode[]>();
  for (const element of body.querySelectorAll('section,div')) {
    const kind = element.tagName + element.className;
    if (element.id !== '' && kind !== 'DIV' && startsWithHeading(element)) {
      const sections = sectionsByKind.get(kind) ?? [];
      sections.push(element);
      sectionsByKind.set(kind, sections);
    }
  }
  for (const sections of sectionsByKind.values()) {
    if (sections.length >= MIN_ANCHORED_SECTION_COUNT) {
      sections.forEach(section => (section.id = ''));
    }
  }
}
