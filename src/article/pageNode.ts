import type { PageDocument } from './parsePage';

const ELEMENT_NODE = 1;
const TEXT_NODE = 3;
const VOID_TAGS = new Set(['BR', 'HR', 'IMG', 'META']);

interface Attribute {
  name: string;
  value: string;
  cloneNode(): Attribute;
}

export function escapeHtmlText(text: string): string {
  return /[&<]/.test(text) ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/**
 * An element or a text node, with the part of the DOM interface that Readability calls.
 *
 * A complete DOM library is several times slower on Hermes. Readability's own JSDOMParser.js
 * assigns `Node`, `Element`, `Text` and `Document` to the global object under Metro, which
 * replaces React Native's.
 *
 * Recursion over nodes uses plain calls: Hermes allows few nested getters and array callbacks.
 */
export class PageNode {
  readonly ownerDocument: PageDocument;
  readonly nodeType: number;
  readonly isText: boolean;
  /** Upper case; empty for a text node. */
  tagName: string;
  className = '';
  id = '';
  parentNode: PageNode | null = null;
  firstChild: PageNode | null = null;
  lastChild: PageNode | null = null;
  previousSibling: PageNode | null = null;
  nextSibling: PageNode | null = null;
  private attributeValues: Record<string, string> | null = null;
  /** The data of a text node, or the cached text of an element. */
  private text: string | null;

  constructor(ownerDocument: PageDocument, tagName: string, text: string | null = null) {
    this.ownerDocument = ownerDocument;
    this.isText = text !== null;
    this.nodeType = this.isText ? TEXT_NODE : ELEMENT_NODE;
    this.tagName = tagName;
    this.text = text;
  }

  get nodeName(): string {
    return this.tagName;
  }

  get childNodes(): PageNode[] {
    const nodes = [];
    for (let child = this.firstChild; child; child = child.nextSibling) {
      nodes.push(child);
    }
    return nodes;
  }

  get children(): PageNode[] {
    const elements = [];
    for (let child = findElement(this.firstChild); child; child = findElement(child.nextSibling)) {
      elements.push(child);
    }
    return elements;
  }

  get firstElementChild(): PageNode | null {
    return findElement(this.firstChild);
  }

  get nextElementSibling(): PageNode | null {
    return findElement(this.nextSibling);
  }

  get textContent(): string {
    // Readability runs synchronously and reads this in every phase, so the timeout applies here.
    this.ownerDocument.checkDeadline();
    return this.readText();
  }

  get innerHTML(): string {
    return this.serializeChildren();
  }

  set innerHTML(html: string) {
    this.childNodes.forEach(child => child.remove());
    this.ownerDocument.parseInto(this, html);
  }

  get attributes(): Attribute[] {
    const attributes = [];
    const values = { ...this.attributeValues, class: this.className, id: this.id };
    for (const [name, value] of Object.entries(values)) {
      if (value !== '') {
        const attribute: Attribute = { name, value, cloneNode: () => attribute };
        attributes.push(attribute);
      }
    }
    return attributes;
  }

  getAttribute(name: string): string | null {
    return this.attributeValues?.[name] ?? null;
  }

  hasAttribute(name: string): boolean {
    return this.attributeValues?.[name] !== undefined;
  }

  setAttribute(name: string, value: string): void {
    if (name === 'class') {
      this.className = value;
    } else if (name === 'id') {
      this.id = value;
    } else {
      (this.attributeValues ??= {})[name] = value;
    }
  }

  setAttributeNode({ name, value }: Attribute): void {
    this.setAttribute(name, value);
  }

  removeAttribute(name: string): void {
    delete this.attributeValues?.[name];
  }

  appendChild(child: PageNode): void {
    this.insertBefore(child, null);
  }

  insertBefore(child: PageNode, nextSibling: PageNode | null): void {
    child.remove();
    child.parentNode = this;
    this.linkChildren(nextSibling ? nextSibling.previousSibling : this.lastChild, child);
    this.linkChildren(child, nextSibling);
  }

  replaceChild(newChild: PageNode, oldChild: PageNode): void {
    this.insertBefore(newChild, oldChild);
    oldChild.remove();
  }

  removeChild(child: PageNode): void {
    child.remove();
  }

  remove(): void {
    this.parentNode?.linkChildren(this.previousSibling, this.nextSibling);
    this.parentNode = this.previousSibling = this.nextSibling = null;
  }

  getElementsByTagName(tagName: string): PageNode[] {
    return this.querySelectorAll(tagName);
  }

  /** `selectors` is `*` or a comma-separated list of tag names. */
  querySelectorAll(selectors: string): PageNode[] {
    const elements: PageNode[] = [];
    const tagNames = selectors === '*' ? null : selectors.toUpperCase().split(',');
    collectElements(this, tagNames, elements);
    return elements;
  }

  private serializeChildren(): string {
    let html = '';
    for (let child = this.firstChild; child; child = child.nextSibling) {
      html += child.isText ? escapeHtmlText(child.readText()) : child.serializeElement();
    }
    return html;
  }

  private serializeElement(): string {
    const { tagName, className, id, attributeValues } = this;
    let html = '<' + tagName + formatAttribute('class', className) + formatAttribute('id', id);
    for (const name in attributeValues) {
      html += formatAttribute(name, attributeValues[name]);
    }
    return html + (VOID_TAGS.has(tagName) ? '>' : `>${this.serializeChildren()}</${tagName}>`);
  }

  private readText(): string {
    if (this.text === null) {
      let text = '';
      for (let child = this.firstChild; child; child = child.nextSibling) {
        text += child.readText();
      }
      this.text = text;
    }
    return this.text;
  }

  /** Makes `first` and `second` adjacent children; `null` stands for either end of the list. */
  private linkChildren(first: PageNode | null, second: PageNode | null): void {
    if (first) {
      first.nextSibling = second;
    } else {
      this.firstChild = second;
    }
    if (second) {
      second.previousSibling = first;
    } else {
      this.lastChild = first;
    }
    this.clearCachedText();
  }

  private clearCachedText(): void {
    if (this.text !== null) {
      this.text = null;
      this.parentNode?.clearCachedText();
    }
  }
}

function formatAttribute(name: string, value: string | undefined): string {
  return value ? ` ${name}="${escapeHtmlText(value).replaceAll('"', '&quot;')}"` : '';
}

/** Returns the first element among `start` and its following siblings. */
function findElement(start: PageNode | null): PageNode | null {
  let node = start;
  while (node?.isText) {
    node = node.nextSibling;
  }
  return node;
}

function collectElements(parent: PageNode, tagNames: string[] | null, elements: PageNode[]): void {
  for (let child = parent.firstChild; child; child = child.nextSibling) {
    if (!child.isText) {
      if (tagNames === null || tagNames.includes(child.tagName)) {
        elements.push(child);
      }
      collectElements(child, tagNames, elements);
    }
  }
}
