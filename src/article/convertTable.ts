import type { PageNode } from './pageNode';

const MAX_COLUMN_COUNT = 100;

function getCells(row: PageNode): PageNode[] {
  return row.children.filter(cell => cell.tagName === 'TD' || cell.tagName === 'TH');
}

/** A table that only positions other blocks is not a data table. */
export function isDataTable(node: PageNode): boolean {
  if (node.tagName !== 'TABLE' || node.getAttribute('role') === 'presentation') {
    return false;
  }
  const blockTags = node.querySelectorAll('th').length > 0 ? 'table' : 'table,pre,h1,h2,h3,ul,ol';
  const rows = node.querySelectorAll('tr');
  return (
    node.querySelectorAll(blockTags).length === 0 &&
    rows.length > 1 &&
    rows.some(row => getCells(row).length > 1)
  );
}

function getSpan(cell: PageNode, attributeName: string): number {
  return Math.max(1, parseInt(cell.getAttribute(attributeName) ?? '', 10) || 1);
}

/** Markdown has no merged cells, so the other positions of a merged cell are left empty. */
export function convertTable(table: PageNode, convertToLine: (node: PageNode) => string): string {
  // A row is one line, so it cannot hold a code block.
  table.querySelectorAll('pre').forEach(pre => (pre.tagName = 'CODE'));
  // Per column, the index of the first row that no earlier cell covers.
  const freeRowIndexes: number[] = [];
  const rows = table.querySelectorAll('tr').map((row, rowIndex) => {
    const texts: string[] = [];
    for (const cell of getCells(row)) {
      while ((freeRowIndexes[texts.length] ?? 0) > rowIndex) {
        texts.push('');
      }
      const endColumn = Math.min(texts.length + getSpan(cell, 'colspan'), MAX_COLUMN_COUNT);
      let text = convertToLine(cell).replaceAll('|', '\\|');
      do {
        freeRowIndexes[texts.length] = rowIndex + getSpan(cell, 'rowspan');
        texts.push(text);
        text = '';
      } while (texts.length < endColumn);
    }
    return texts;
  });
  const [headerRow = [], ...bodyRows] = rows.filter(texts => texts.length > 0);
  const lines = [
    freeRowIndexes.map((_, columnIndex) => headerRow[columnIndex] ?? ''),
    freeRowIndexes.map(() => '---'),
    ...bodyRows,
  ].map(texts => `| ${texts.join(' | ')} |`);
  return [...table.querySelectorAll('caption').map(convertToLine), lines.join('\n')].join('\n\n');
}
