import { splitGraphemes } from 'unicode-segmenter/grapheme';

const ELLIPSIS = '…';

function shortenLine(line: string, maxLength: number): string {
  let prefix = '';
  for (const grapheme of splitGraphemes(line)) {
    if (prefix.length + grapheme.length > maxLength - ELLIPSIS.length) {
      break;
    }
    prefix += grapheme;
  }
  const lastSpaceIndex = prefix.lastIndexOf(' ');
  return (lastSpaceIndex > maxLength / 2 ? prefix.slice(0, lastSpaceIndex) : prefix) + ELLIPSIS;
}

/** Returns the first non-blank line of `text`, without a heading mark, in at most `maxLength`. */
export function deriveTitle(text: string, maxLength: number): string {
  const startIndex = Math.max(0, text.search(/\S/));
  // Twice the limit leaves room for collapsed whitespace, without scanning a long line.
  const line = text
    .slice(startIndex, startIndex + 2 * maxLength)
    .replace(/[\r\n\u2028\u2029][^]*/, '')
    .replace(/^#{1,6}\s+(?=\S)/, '')
    .replace(/\s+/g, ' ')
    .trim();
  return line.length <= maxLength ? line : shortenLine(line, maxLength);
}
