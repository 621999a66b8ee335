import { KEPT_SCRIPT_PATTERN } from './elementFilter';

const SECTION_START_PATTERN = /<(?:!--|(script|style|svg|nav|select|pre)(?=[\s>])[^<>]*>)/gi;

/**
 * Removes what the parser would discard: comments, scripts, menus and indentation. They are most
 * of a typical page, and on Hermes a regular expression passes over them many times faster than
 * the tokenizer. Doubtful markup is left to the parser.
 */
export function compactHtml(html: string): string {
  const startPattern = new RegExp(SECTION_START_PATTERN);
  const pieces = [];
  let nextIndex = 0;
  for (let match = startPattern.exec(html); match; match = startPattern.exec(html)) {
    const [startTag, tagName = ''] = match;
    if (startTag.endsWith('/>') || isInsideTag(html, match.index)) {
      continue;
    }
    const endIndex = findSectionEnd(html, match.index, tagName.toLowerCase());
    pieces.push(removeIndentation(html.slice(nextIndex, match.index)));
    nextIndex = match.index;
    if (endIndex === null) {
      return pieces.join('') + html.slice(nextIndex);
    }
    // White space matters in code.
    if (/^<pre/i.test(startTag) || KEPT_SCRIPT_PATTERN.test(startTag)) {
      pieces.push(html.slice(match.index, endIndex));
    }
    nextIndex = startPattern.lastIndex = endIndex;
  }
  return pieces.join('') + removeIndentation(html.slice(nextIndex));
}

function removeIndentation(html: string): string {
  return html.replace(/\n\s+/g, ' ');
}

function isInsideTag(html: string, index: number): boolean {
  const previousTagIndex = index > 0 ? html.lastIndexOf('<', index - 1) : -1;
  return previousTagIndex !== -1 && !html.slice(previousTagIndex, index).includes('>');
}

/** Returns the index after the end tag, or `null` if it has none. A comment has no `tagName`. */
function findSectionEnd(html: string, startIndex: number, tagName: string): number | null {
  const canNest = tagName !== 'script' && tagName !== 'style';
  const tagPattern = tagName
    ? new RegExp(`</${canNest ? '?' : ''}${tagName}(?:\\s[^<>]*)?>`, 'gi')
    : /--!?>/g;
  tagPattern.lastIndex = startIndex + 2;
  let depth = 1;
  for (let match = tagPattern.exec(html); match; match = tagPattern.exec(html)) {
    depth += /^<\w/.test(match[0]) ? 1 : -1;
    if (depth === 0) {
      return tagPattern.lastIndex;
    }
  }
  return null;
}
