const START_PATTERN = /<(?:!--|(script|style|svg)\b[^<>]*>)/gi;

/**
 * Removes comments, scripts, styles and SVG, which make up most of a typical page and are slow to
 * tokenize on Hermes. This only saves time: the parser skips whatever is doubtful and left in.
 */
export function stripNonContent(html: string): string {
  const startPattern = new RegExp(START_PATTERN);
  let result = '';
  let keptIndex = 0;
  for (let match = startPattern.exec(html); match; match = startPattern.exec(html)) {
    const [startTag, tagName] = match;
    if (startTag.endsWith('/>') || isInsideTag(html, match.index)) {
      continue;
    }
    const endTag = tagName ? `</${tagName}>` : '-->';
    const endTagIndex = html.indexOf(endTag, match.index + 2);
    if (endTagIndex === -1) {
      break;
    }
    startPattern.lastIndex = endTagIndex + endTag.length;
    // JSON-LD holds the author and the date.
    if (!startTag.includes('ld+json')) {
      result += html.slice(keptIndex, match.index);
      keptIndex = startPattern.lastIndex;
    }
  }
  return result + html.slice(keptIndex);
}

function isInsideTag(html: string, index: number): boolean {
  const previousTagIndex = html.lastIndexOf('<', index - 1);
  return index > 0 && previousTagIndex !== -1 && !html.slice(previousTagIndex, index).includes('>');
}
