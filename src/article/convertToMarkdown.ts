import { convertInline } from './convertInline';
import { convertTable, isDataTable } from './convertTable';
import type { ExtractionMonitor } from './extractionMonitor';
import { createCodeDelimiter, formatHeading } from './markdownSyntax';
import type { PageNode } from './pageNode';

const BLOCK_TAGS = new Set([
  ...['P', 'DIV', 'SECTION', 'ARTICLE', 'MAIN', 'HEADER', 'FORM', 'FIELDSET', 'CENTER', 'ADDRESS'],
  ...[
    'FIGURE',
    'FIGCAPTION',
    'DETAILS',
    'SUMMARY',
    'H1',
    'H2',
    'H3',
    'H4',
    'H5',
    'H6',
    'HR',
    'PRE',
  ],
  ...['BLOCKQUOTE', 'UL', 'OL', 'LI', 'DL', 'DT', 'DD', 'TABLE', 'CAPTION', 'TR', 'TH', 'TD'],
]);
const MARKDOWN_BLOCK_PATTERN = /^(?:H\d|HR|PRE|BLOCKQUOTE|UL|OL)$/;
const LIST_START_PATTERN = /^(?:-|1\.) /;

/**
 * Lays out the blocks, and leaves the markup inside each to `convertInline`. The converter library
 * damages nested lists, code blocks and table cells, and its time is quadratic on a whole page.
 */
export async function convertToMarkdown(
  content: PageNode,
  baseUrl: string,
  monitor: ExtractionMonitor,
): Promise<string> {
  const blocks = [];
  for (const block of collectBlocks(content)) {
    blocks.push(convertBlock(block, baseUrl));
    await monitor.yieldThread();
  }
  return blocks.filter(Boolean).join('\n\n');
}

/** An element with a Markdown form of its own, or a run of inline nodes. */
type Block = PageNode | PageNode[];

function collectBlocks(parent: PageNode, blocks: Block[] = []): Block[] {
  let inlineNodes: PageNode[] | null = null;
  for (let child = parent.firstChild; child; child = child.nextSibling) {
    if (isBlockLevel(child)) {
      inlineNodes = null;
      if (MARKDOWN_BLOCK_PATTERN.test(child.tagName) || isDataTable(child)) {
        blocks.push(child);
      } else {
        collectBlocks(child, blocks);
      }
    } else if (inlineNodes) {
      inlineNodes.push(child);
    } else if (!child.isText || child.textContent !== ' ') {
      inlineNodes = [child];
      blocks.push(inlineNodes);
    }
  }
  return blocks;
}

function isBlockLevel(node: PageNode): boolean {
  let isBlock = BLOCK_TAGS.has(node.tagName);
  for (let child = node.firstChild; child && !isBlock; child = child.nextSibling) {
    isBlock = isBlockLevel(child);
  }
  return isBlock;
}

function convertChildren(parent: PageNode, baseUrl: string): string[] {
  const blocks = [];
  for (const block of collectBlocks(parent)) {
    blocks.push(convertBlock(block, baseUrl));
  }
  return blocks.filter(Boolean);
}

function convertBlock(block: Block, baseUrl: string): string {
  if (Array.isArray(block)) {
    return convertInline(block, baseUrl);
  }
  const convertToLine = (node: PageNode): string =>
    convertChildren(node, baseUrl).join(' ').replace(/\s+/g, ' ');
  switch (block.tagName) {
    case 'HR':
      return '---';
    case 'PRE':
      return convertCodeBlock(block);
    case 'BLOCKQUOTE':
      return prefixLines(convertChildren(block, baseUrl).join('\n\n'), '> ', '> ');
    case 'UL':
    case 'OL':
      return convertList(block, baseUrl);
    case 'TABLE':
      return convertTable(block, convertToLine);
    default: {
      const line = convertToLine(block);
      return line && formatHeading(Number(block.tagName[1]), line);
    }
  }
}

function prefixLines(text: string, firstPrefix: string, otherPrefix: string): string {
  if (text === '') {
    return '';
  }
  const lines = text.split('\n').map((line, index) => {
    const prefix = index === 0 ? firstPrefix : otherPrefix;
    return line === '' ? prefix.trimEnd() : prefix + line;
  });
  return lines.join('\n');
}

function convertCodeBlock(pre: PageNode): string {
  const code = pre.textContent.replace(/^\n+/, '').trimEnd();
  const fence = createCodeDelimiter(code, 3);
  return code && `${fence}${pre.getAttribute('data-lang') ?? ''}\n${code}\n${fence}`;
}

function convertList(list: PageNode, baseUrl: string): string {
  const items: string[][] = [];
  for (const child of list.childNodes) {
    const isItem = child.tagName === 'LI';
    const item = isItem ? child : list.ownerDocument.createElement('li');
    if (!isItem) {
      item.appendChild(child);
    }
    const blocks = convertChildren(item, baseUrl);
    // Browsers show a list that is a direct child of a list under the previous item.
    const previousItem = isItem ? undefined : items.at(-1);
    if (previousItem) {
      previousItem.push(...blocks);
    } else if (blocks.length > 0) {
      items.push(blocks);
    }
  }
  const start = list.firstElementChild?.getAttribute('value') ?? list.getAttribute('start');
  const firstNumber = Number(/^\d{1,6}$/.exec(start ?? '')?.[0] ?? 1);
  const lines = items.map((blocks, index) => {
    const marker = list.tagName === 'OL' ? `${firstNumber + index}. ` : '- ';
    const text = blocks.reduce(
      (result, block) => result + (LIST_START_PATTERN.test(block) ? '\n' : '\n\n') + block,
    );
    return prefixLines(text, marker, ' '.repeat(marker.length));
  });
  return lines.join('\n');
}
