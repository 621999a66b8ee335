/** Characters that can start inline Markdown, raw HTML or an entity. `snake_case` cannot. */
export const INLINE_SYNTAX_PATTERN =
  /(?=[\\`*[\]<&~_])(?:[\\`*[\]]|<(?!\s)|&(?=#?\w+;)|~(?=~)|_(?![^\W_])|(?<![^\W_])_)/g;

export function escapeInlineText(text: string): string {
  return text.replace(INLINE_SYNTAX_PATTERN, '\\$&');
}

/** Keeps a line from starting a heading, a quotation, a list or a table. */
export function escapeLineStarts(markdown: string): string {
  return markdown
    .replace(/\n +/g, '\n')
    .replace(/^[|:][ |:]*(?=-)/gm, '$&\\')
    .replace(/^(?:([>#=])|([-+](?=[ -]|$))|(\d+)([.)])(?= |$))/gm, '$3\\$1$2$4');
}

/** `line` is Markdown. Unescaped number signs at its end would be read as a closing sequence. */
export function formatHeading(level: number, line: string): string {
  return `${'#'.repeat(level)} ${line.replace(/(^| )(#+)$/, '$1\\$2')}`;
}

/** `url` must be serialized by the URL parser, which percent-encodes spaces and angle brackets. */
export function formatLinkTarget(url: string): string {
  return `(${url.replace(/[\\()]/g, '\\$&')})`;
}

/** Returns a run of backticks that is longer than every run in `code`. */
export function createCodeDelimiter(code: string, minLength: number): string {
  const runs: string[] = code.match(/`+/g) ?? [];
  return '`'.repeat(runs.reduce((length, run) => Math.max(length, run.length + 1), minLength));
}

/** Puts an exponent, an index or a side of a fraction in parentheses unless it is one term. */
export function groupOperand(operand: string): string {
  return /^(?:[-−]?[\d.]+|.)$/u.test(operand) ? operand : `(${operand})`;
}
