/** Characters that can start inline Markdown, raw HTML or an entity. `snake_case` cannot. */
const INLINE_SYNTAX_PATTERN = /[\\`*[\]]|<(?!\s)|&(?=#?\w+;)|~(?=~)|_(?![^\W_])|(?<![^\W_])_/g;

export function escapeInlineText(text: string): string {
  // On Hermes, the test is much faster than a replacement that finds nothing.
  return /[\\`*[\]<&~_]/.test(text) ? text.replace(INLINE_SYNTAX_PATTERN, '\\$&') : text;
}

/** Keeps `line` from starting a heading, a quotation, a list or a table. */
export function escapeLineStart(line: string): string {
  return line
    .replace(/^[|:][ |:]*(?=-)/, '$&\\')
    .replace(/^(?:([>#=])|([-+](?=[ -]|$))|(\d+)([.)])(?= |$))/, '$3\\$1$2$4');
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
