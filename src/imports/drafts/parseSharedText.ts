import {
  EMPTY_CONTENT,
  MAX_LINK_COUNT,
  MAX_LINK_FIELD_LENGTH,
  MAX_TITLE_LENGTH,
  type DraftContent,
} from './draft';
import { findLinks, hasLocalScheme, type LinkMatch } from './links';

/** Above this many characters apart from its links, text is a document that cites them. */
const MAX_NOTE_LENGTH = 1000;

/** What lists and sentences put around links: bullets, brackets and punctuation. */
const DECORATION_PATTERN =
  /^[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069\-–—•*|.,;:!?'"“”<>()[\]、。，；：！？（）「」【】]*$/;
const LIST_NUMBER_PATTERN = /\n[ \t]{0,8}\d{1,3}[.)] ?$/;
/** Ends with a full stop, is a quotation, or has a quoted sentence before an attribution. */
const SENTENCE_PATTERN = /[.。]$|^["“«「『].*["”»」』]$|[.。]["”»」』]/;
const PASSAGE_END_PATTERN = /\n[ \t]*$|["”»」』.。] ?$/;
const TITLE_SEPARATOR_PATTERN = /[\s\-–—|:：(（<]/;

function isDecoration(text: string): boolean {
  return text.length <= MAX_NOTE_LENGTH && DECORATION_PATTERN.test(text);
}

/** `gaps` are the texts around the links, from `listGaps`. */
function isLinkList(gaps: string[]): boolean {
  return gaps.every((gap, index) => {
    const lines = index === 0 ? `\n${gap}` : gap;
    const isBeforeLink = index < gaps.length - 1;
    return isDecoration(isBeforeLink ? lines.replace(LIST_NUMBER_PATTERN, '') : lines);
  });
}

/** Returns the text before, between and after `matches`. */
function listGaps(text: string, matches: LinkMatch[]): string[] {
  return [0, ...matches.map(match => match.endIndex)].map((startIndex, index) =>
    text.slice(startIndex, matches[index]?.startIndex),
  );
}

function trimTitleSeparators(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && TITLE_SEPARATOR_PATTERN.test(text.charAt(endIndex - 1))) {
    endIndex -= 1;
  }
  return text.slice(0, endIndex);
}

function isTitle(text: string): boolean {
  return text.length <= MAX_TITLE_LENGTH && !text.includes('\n') && !SENTENCE_PATTERN.test(text);
}

/** Returns the links that the user means to import, as opposed to those that a document cites. */
function selectLinks(text: string, matches: LinkMatch[]): LinkMatch[] {
  const gaps = listGaps(text, matches);
  const isNote = gaps.reduce((length, gap) => length + gap.length, 0) <= MAX_NOTE_LENGTH;
  const isTitledList = gaps.every(
    (gap, index) => gap.length <= MAX_TITLE_LENGTH && (index === 0 || /^[ \t]*(?:\n|$)/.test(gap)),
  );
  if (isNote || isTitledList) {
    return matches;
  }
  return matches.length === 1 && gaps[1] === '' ? matches : [];
}

function buildContent(urls: string[], prose: Partial<DraftContent>): DraftContent {
  const links = [...new Set(urls)];
  const [firstLink = ''] = links;
  return {
    ...EMPTY_CONTENT,
    ...prose,
    ...(links.length > 1 ? { links } : { linkField: firstLink }),
  };
}

/** Divides shared or pasted text into a title, text and links. No word of it is dropped. */
export function parseSharedText(sharedText: string): DraftContent {
  const text = sharedText.replace(/\r\n?|[\u2028\u2029]/g, '\n').trim();
  if (hasLocalScheme(text) && text.length <= MAX_LINK_FIELD_LENGTH && !/\s/.test(text)) {
    // The link field shows why it is refused.
    return { ...EMPTY_CONTENT, linkField: text };
  }

  const matches = selectLinks(text, findLinks(text, MAX_LINK_COUNT) ?? []);
  const urls = matches.map(match => match.url);
  const gaps = listGaps(text, matches);
  if (matches.length > 0 && isLinkList(gaps)) {
    return buildContent(urls, {});
  }

  const [textBefore = '', textAfter = ''] = gaps;
  if (matches.length === 1 && isDecoration(textAfter)) {
    const title = trimTitleSeparators(textBefore);
    if (isTitle(title)) {
      return buildContent(urls, { title });
    }
    if (PASSAGE_END_PATTERN.test(textBefore.slice(-MAX_TITLE_LENGTH))) {
      return buildContent(urls, { text: textBefore.trimEnd() });
    }
  }
  // Removing a link from inside a sentence or a list would change its meaning.
  return buildContent(urls, { text });
}
