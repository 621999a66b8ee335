import { createInlineConverter, type ConvertInline } from './convertInline';
import { convertTable, isDataTable } from './convertTable';
import type { ExtractionMonitor } from './extractionMonitor';
import { createCodeDelimiter, formatHeading } from './markdownSyntax';
import type { PageNode } from './pageNode';

const BLOCK_TAGS =
  'P,DIV,SECTION,ARTICLE,MAIN,HEADER,FORM,FIELDSET,CENTER,ADDRESS,FIGURE,FIGCAPTION,DETAILS,' +
  'SUMMARY,H1,H2,H3,H4,H5,H6,HR,PRE,BLOCKQUOTE,UL,OL,LI,DL,DT,DD,TABLE,CAPTION,TR,TH,TD';
const BLOCK_TAG_SET = new Set(BLOCK_TAGS.split(','));
const LIST_START_PATTERN = /^(?:-|1\.) /;

/**
 * The converter library gets one block at a time: its time is quadratic in the length of its
 * output, and it damages nested lists, code blocks and table cells.
 */
export async function convertToMarkdown(
  content: PageNode,
  baseUrl: string,
  monitor: ExtractionMonitor,
): Promise<string> {
  const convertInline = createInlineConverter(baseUrl, monitor.checkDeadline);
  const blocks = [];
  for (const block of collectBlocks(content)) {
    blocks.push(convertBlock(block, convertInline));
    await monitor.yieldThread();
  }
  return blocks.filter(Boolean).join('\n\n');
}

/** An element with a Markdown form of its own, or a run of inline nodes. */
type Block = PageNode | PageNode[];

function collectBlocks(parent: PageNode, blocks: Block[] = []): Block[] {
  let inlineNodes: PageNode[] = [];
  for (const child of parent.childNodes) {
    if (!isBlockLevel(child)) {
      inlineNodes.push(child);
      continue;
    }
    blocks.push(inlineNodes);
    inlineNodes = [];
    if (/^(?:H\d|HR|PRE|BLOCKQUOTE|UL|OL)$/.test(child.tagName) || isDataTable(child)) {
      blocks.push(child);
    } else {
      collectBlocks(child, blocks);
    }
  }
  blocks.push(inlineNodes);
  return blocks;
}

function isBlockLevel(node: PageNode): boolean {
  return (
    BLOCK_TAG_SET.has(node.tagName) ||
    (node.firstElementChild !== null && node.querySelectorAll(BLOCK_TAGS).length > 0)
  );
}

function convertChildren(parent: PageNode, convertInline: ConvertInline): string[] {
  const blocks = [];
  for (const block of collectBlocks(parent)) {
    blocks.push(convertBlock(block, convertInline));
  }
  return blocks.filter(Boolean);
}

function convertBlock(block: Block, convertInline: ConvertInline): string {
  if (Array.isArray(block)) {
    return block.length > 0 ? convertInline(block) : '';
  }
  const convertToLine = (node: PageNode): string =>
    convertChildren(node, convertInline).join(' ').replace(/\s+/g, ' ');
  switch (block.tagName) {
    case 'HR':
      return '---';
    case 'PRE':
      return convertCodeBlock(block);
    case 'BLOCKQUOTE':
      return prefixLines(convertChildren(block, convertInline).join('\n\n'), '> ', '> ');
    case 'UL':
    case 'OL':
      return convertList(block, convertInline);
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

function convertList(list: PageNode, convertInline: ConvertInline): string {
  const items: string[][] = [];
  for (const child of list.childNodes) {
    const isItem = child.tagName === 'LI';
    const item = isItem ? child : list.ownerDocument.createElement('li');
    if (!isItem) {
      item.appendChild(child);
    }
    const blocks = convertChildren(item, convertInline);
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
