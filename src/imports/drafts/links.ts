import { URL } from 'whatwg-url-minimum';

export const MAX_LINK_LENGTH = 4096;

export interface LinkMatch {
  url: string;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

const WEB_PREFIX_PATTERN = /^(?:https?:\/\/|www\.)/i;
const WEB_SCHEME_PATTERN = /^https?:\/\//i;
/** Any scheme. A digit after the colon starts a port, as in "example.com:8080". */
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d)/i;
const LOCAL_SCHEME_PATTERN = /^(?:javascript|file|data):\S/i;
const HOST_PATTERN = /^(?:\[[0-9a-f:]+\]|[\w-]+(?:\.[\w-]+)*\.?)$/;
const TOP_LEVEL_DOMAIN_PATTERN = /\.(?:[a-z]{2,}|xn--[a-z0-9-]+)$/;
/** Hosts that cannot be mistaken for a file name such as "notes.md". */
const COMMON_HOST_PATTERN =
  /\.(?:com|org|net|edu|gov|io|dev|app|info|co|uk|de|fr|es|mx|jp|cn|tw|ca|au|eu)$/;

/** Whitespace, invisible marks, quotation marks and CJK punctuation, none of which a link has. */
const DELIMITERS =
  '\\s<>"`\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069“”«»…、。，．；：！？（）［］「」『』【】〈〉《》';
const DELIMITER_PATTERN = new RegExp(`[${DELIMITERS}]`);
const CANDIDATE_SOURCE = `(?:https?://|(?<![\\w@./-])www\\.)[^${DELIMITERS}]{1,${MAX_LINK_LENGTH}}`;
const TRAILING_PUNCTUATION = ".,;:!?'’*";
/** Outside a sentence, the other marks belong to the link, as in "/wiki/Help!". */
const TRAILING_SEPARATORS = '.,;:';
const CLOSING_BRACKETS = new Map([
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
]);
const CJK_CHARACTERS = '\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
const CJK_PATTERN = new RegExp(`[${CJK_CHARACTERS}]`);
const ASCII_BEFORE_CJK_PATTERN = new RegExp(`[a-z0-9](?=[${CJK_CHARACTERS}])`, 'i');

function parseWebUrl(input: string): URL | null {
  const hasWebScheme = WEB_SCHEME_PATTERN.test(input);
  if (input.length > MAX_LINK_LENGTH || (!hasWebScheme && SCHEME_PATTERN.test(input))) {
    return null;
  }
  const url = URL.parse(hasWebScheme ? input : `https://${input}`);
  // Credentials would be copied into the source. Without a scheme they are an e-mail address.
  if (url === null || url.username !== '' || url.password !== '') {
    return null;
  }
  const isHostValid =
    HOST_PATTERN.test(url.hostname) &&
    (hasWebScheme || (/^[^/\\]/.test(input) && TOP_LEVEL_DOMAIN_PATTERN.test(url.hostname)));
  return isHostValid && url.href.length <= MAX_LINK_LENGTH ? url : null;
}

/** Cuts `candidate` before the first closing bracket that it did not open. */
function cutAtUnmatchedBracket(candidate: string): string {
  const expectedBrackets: Array<string | undefined> = [];
  for (const match of candidate.matchAll(/[()[\]{}]/g)) {
    if (CLOSING_BRACKETS.has(match[0])) {
      expectedBrackets.push(CLOSING_BRACKETS.get(match[0]));
    } else if (expectedBrackets.pop() !== match[0]) {
      return candidate.slice(0, match.index);
    }
  }
  return candidate;
}

function trimTrailingMarks(candidate: string, marks: string): string {
  let endIndex = candidate.length;
  while (endIndex > 0 && marks.includes(candidate.charAt(endIndex - 1))) {
    endIndex -= 1;
  }
  return candidate.slice(0, endIndex);
}

/** CJK prose has no spaces, so a link inside it ends where the prose resumes. */
function cutAtCjkProse(candidate: string, previousCharacter: string): string {
  const lastIndex = candidate.search(ASCII_BEFORE_CJK_PATTERN);
  const isInHost = !candidate.slice(0, lastIndex).replace(WEB_SCHEME_PATTERN, '').includes('/');
  return lastIndex >= 0 && (isInHost || CJK_PATTERN.test(previousCharacter))
    ? candidate.slice(0, lastIndex + 1)
    : candidate;
}

/** Parses a `word` without a scheme, if it is more likely a link than a file name. */
function parseBareLink(word: string): string | null {
  const url = DELIMITER_PATTERN.test(word) ? null : parseWebUrl(word);
  return url !== null && (word.includes('/') || COMMON_HOST_PATTERN.test(url.hostname))
    ? url.href
    : null;
}

function findPrefixedLinks(text: string, maxCandidateCount: number): LinkMatch[] | null {
  // Same length as `text`, so that indexes carry over.
  const separatedText = text.replace(/[,;](?=https?:\/\/)/gi, ' ');
  const pattern = new RegExp(CANDIDATE_SOURCE, 'gi');
  const matches: LinkMatch[] = [];
  for (let candidateCount = 0; candidateCount <= maxCandidateCount; candidateCount += 1) {
    const match = pattern.exec(separatedText);
    if (match === null) {
      return matches;
    }
    const isAloneOnLine = [text[match.index - 1], text[pattern.lastIndex]].every(
      character => character === undefined || character === '\n',
    );
    const candidate = trimTrailingMarks(
      cutAtUnmatchedBracket(cutAtCjkProse(match[0], text.charAt(match.index - 1))),
      isAloneOnLine ? TRAILING_SEPARATORS : TRAILING_PUNCTUATION,
    );
    pattern.lastIndex = match.index + candidate.length;
    const url = match[0].length > MAX_LINK_LENGTH ? null : parseWebUrl(candidate);
    if (url !== null) {
      matches.push({ url: url.href, startIndex: match.index, endIndex: pattern.lastIndex });
    }
  }
  return null;
}

/** Finds links without a scheme or "www.", each of which must be alone on its line. */
function findBareLinks(text: string, maxCount: number): LinkMatch[] {
  const matches: LinkMatch[] = [];
  for (const match of text.matchAll(/^([ \t]*)([a-z0-9-]{1,63}\.\S{2,4096})[ \t]*$/gim)) {
    const [, indentation = '', word = ''] = match;
    const candidate = trimTrailingMarks(word.replace(/。$/, ''), TRAILING_PUNCTUATION);
    const url = /https?:\/\/|\bwww\./i.test(candidate) ? null : parseBareLink(candidate);
    if (url !== null) {
      const startIndex = match.index + indentation.length;
      matches.push({ url, startIndex, endIndex: startIndex + candidate.length });
    }
    if (matches.length > maxCount) {
      break;
    }
  }
  return matches;
}

/** Returns the web links in `text` in order, or `null` if there are more than `maxCount`. */
export function findLinks(text: string, maxCount: number): LinkMatch[] | null {
  const prefixedLinks = findPrefixedLinks(text, maxCount);
  if (prefixedLinks === null) {
    return null;
  }
  const matches = [...prefixedLinks, ...findBareLinks(text, maxCount)];
  return matches.length > maxCount
    ? null
    : matches.sort((first, second) => first.startIndex - second.startIndex);
}

/** True for a `javascript:`, `file:` or `data:` URL. */
export function hasLocalScheme(input: string): boolean {
  return LOCAL_SCHEME_PATTERN.test(input);
}

/** Returns the distinct links typed into the link field, or `null` if any word is not a link. */
export function parseLinkField(linkField: string): string[] | null {
  const words = linkField
    .split(DELIMITER_PATTERN)
    .map(word => trimTrailingMarks(word, TRAILING_SEPARATORS))
    .filter(word => word !== '');
  const urls = new Set<string>();
  for (const word of words) {
    // Beside other words, "report.pdf" is the rest of a path with a space and not a host.
    const url =
      words.length === 1 || WEB_PREFIX_PATTERN.test(word)
        ? parseWebUrl(word)?.href
        : parseBareLink(word);
    if (!url) {
      return null;
    }
    urls.add(url);
  }
  return urls.size === 0 && linkField.trim() !== '' ? null : [...urls];
}

/** Returns `url` as people read it: without its scheme, "www." and percent-encoding. */
export function formatLink(url: string): string {
  const shortUrl = url.replace(/^https?:\/\/(?:www\.)?/i, '').replace(/\/$/, '');
  try {
    return decodeURI(shortUrl);
  } catch {
    return shortUrl;
  }
}
