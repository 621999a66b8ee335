import { decodeHTML, decodeHTMLAttribute } from 'entities/decode';
import { Parser, type Handler } from 'htmlparser2';
import { ArticleError } from './articleError';
import { MAX_ELEMENT_COUNT, MAX_NESTING_DEPTH } from './articleLimits';
import { isSkippedElement } from './elementFilter';
import type { ExtractionMonitor } from './extractionMonitor';
import { PageNode } from './pageNode';
import { compactHtml } from './compactHtml';

const PARSE_CHUNK_LENGTH = 32_768;
const ROOT_TAGS = new Set(['html', 'head', 'body']);
const METADATA_TAGS = new Set(['title', 'meta', 'base', 'script']);
/** htmlparser2 infers an omitted end tag only for the innermost open element. */
const IMPLIED_END_TAGS = new Map([
  ['li', ['P', 'LI']],
  ['td', ['P', 'TD', 'TH']],
  ['tr', ['P', 'TD', 'TH', 'TR']],
]);
const KEPT_ATTRIBUTES = new Set([
  ...['class', 'id', 'role', 'rel', 'itemprop', 'itemtype', 'name', 'property', 'content', 'type'],
  ...['alt', 'colspan', 'rowspan', 'summary', 'start', 'value', 'datetime'],
  ...['data-lang', 'data-href', 'data-src'],
]);

/** The part of the DOM `Document` interface that Readability calls. */
export class PageDocument {
  readonly documentElement = this.createElement('html');
  readonly firstChild = this.documentElement;
  readonly head = this.createElement('head');
  readonly body = this.createElement('body');
  readonly checkDeadline: () => void;
  hasPasswordField = false;

  constructor(checkDeadline: () => void) {
    this.checkDeadline = checkDeadline;
    this.documentElement.appendChild(this.head);
    this.documentElement.appendChild(this.body);
  }

  get title(): string {
    return this.head.getElementsByTagName('title')[0]?.textContent ?? '';
  }

  createElement(tagName: string): PageNode {
    return new PageNode(this, tagName.toUpperCase());
  }

  createTextNode(text: string): PageNode {
    return new PageNode(this, '', text);
  }

  getElementsByTagName(tagName: string): PageNode[] {
    return this.querySelectorAll(tagName);
  }

  querySelectorAll(selectors: string): PageNode[] {
    return this.documentElement.querySelectorAll(selectors);
  }

  /** Appends the nodes of `html` to `parent`. */
  parseInto(parent: PageNode, html: string): void {
    createParser(this, parent).end(html);
  }
}

/** Rejects with `ArticleError` above the element or nesting limit. */
export async function parsePage(html: string, monitor: ExtractionMonitor): Promise<PageDocument> {
  const page = new PageDocument(monitor.checkDeadline);
  const parser = createParser(page, page.body);
  const content = compactHtml(html);
  for (let index = 0; index < content.length; index += PARSE_CHUNK_LENGTH) {
    parser.write(content.slice(index, index + PARSE_CHUNK_LENGTH));
    await monitor.yieldThread();
  }
  parser.end();
  return page;
}

function createParser(page: PageDocument, root: PageNode): Parser {
  // One entry per open tag: the node that receives its content, or `null` if it is skipped.
  const ancestors: Array<PageNode | null> = [];
  let parent: PageNode | null = root;
  let pendingText = '';
  let preDepth = 0;
  let isInScript = false;
  let elementCount = 0;

  function flushText(): void {
    if (parent && pendingText !== '') {
      const isEncoded = pendingText.includes('&') && !isInScript;
      const text = isEncoded ? decodeHTML(pendingText) : pendingText;
      parent.appendChild(page.createTextNode(normalizeSpaces(text, preDepth > 0)));
    }
    pendingText = '';
  }

  const handler: Partial<Handler> = {
    onopentag(name, attributes) {
      flushText();
      ancestors.push(parent);
      checkLimits(++elementCount, ancestors.length);
      isInScript = name === 'script';
      preDepth += name === 'pre' ? 1 : 0;
      if (parent && !ROOT_TAGS.has(name)) {
        page.hasPasswordField ||= name === 'input' && attributes.type === 'password';
        parent = isSkippedElement(name, attributes, parent)
          ? null
          : appendElement(page, parent, name, attributes);
      }
    },
    ontext(text) {
      pendingText += text;
    },
    onclosetag(name) {
      flushText();
      isInScript = false;
      preDepth -= name === 'pre' ? 1 : 0;
      parent = ancestors.pop() ?? null;
    },
    onend: flushText,
  };
  // The tokenizer is faster if it need not look for character references, so they are decoded here.
  return new Parser(handler, { decodeEntities: false });
}

function normalizeSpaces(text: string, isPreformatted: boolean): string {
  if (isPreformatted) {
    return text.replace(/\r\n?/g, '\n');
  }
  // On Hermes, the test is much faster than a replacement that finds nothing.
  return text.includes('  ') || /[^\S ]/.test(text) ? text.replace(/\s\s+|[^\S ]/g, ' ') : text;
}

function checkLimits(elementCount: number, depth: number): void {
  if (elementCount > MAX_ELEMENT_COUNT) {
    throw new ArticleError('pageTooLarge', `Page has more than ${MAX_ELEMENT_COUNT} elements`);
  }
  if (depth > MAX_NESTING_DEPTH) {
    throw new ArticleError('pageTooLarge', `Page nests more than ${MAX_NESTING_DEPTH} elements`);
  }
}

function appendElement(
  page: PageDocument,
  parent: PageNode,
  name: string,
  attributes: Record<string, string>,
): PageNode {
  // Readability resolves `href` and `src` with the global `URL`, which React Native implements
  // incorrectly, so they get other names. It parses our own serialization again when it retries.
  const { href, src } = attributes;
  if (href !== undefined) {
    attributes['data-href'] = href;
  }
  if (src !== undefined && !src.startsWith('data:')) {
    attributes['data-src'] ??= src;
  }
  const tagName = getTagName(name, attributes);
  const element = page.createElement(tagName);
  for (const attributeName in attributes) {
    if (KEPT_ATTRIBUTES.has(attributeName)) {
      const value = attributes[attributeName] ?? '';
      element.setAttribute(attributeName, value.includes('&') ? decodeHTMLAttribute(value) : value);
    }
  }
  (METADATA_TAGS.has(tagName) ? page.head : findContainer(parent, name)).appendChild(element);
  return element;
}

/** Renames the elements that `isSkippedElement` keeps and Readability would delete. */
function getTagName(name: string, attributes: Record<string, string>): string {
  switch (name) {
    case 'a':
      // An anchor without a target is not a link, and is often left unclosed.
      return 'data-href' in attributes ? name : 'span';
    case 'button':
      return 'span';
    case 'footer':
      return 'div';
    case 'script':
      return attributes.type?.startsWith('math/') ? 'code' : name;
    default:
      return name;
  }
}

function findContainer(parent: PageNode, name: string): PageNode {
  const isClosed = IMPLIED_END_TAGS.get(name)?.includes(parent.tagName);
  return isClosed && parent.parentNode ? findContainer(parent.parentNode, name) : parent;
}
