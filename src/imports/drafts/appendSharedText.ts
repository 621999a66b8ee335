import { isBlank, MAX_LINK_COUNT, MAX_TEXT_LENGTH, type DraftContent } from './draft';
import { DraftError } from './draftError';
import { hasLocalScheme } from './links';
import { parseSharedText } from './parseSharedText';

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(paragraph => !isBlank(paragraph)).join('\n\n');
}

/** Adds shared or pasted `text` to `content` without replacing anything. Throws `DraftError`. */
export function appendSharedText(content: DraftContent, text: string): DraftContent {
  if (isBlank(text)) {
    throw new DraftError('nothingToPaste');
  }
  if (content.text.length + text.length > MAX_TEXT_LENGTH) {
    throw new DraftError('textTooLong');
  }
  const addition = parseSharedText(text);
  const hasLinks = !isBlank(content.linkField) || content.links.length > 0;
  if (!hasLinks && isBlank(content.title) && isBlank(content.text)) {
    return addition;
  }

  const { title, linkField, links } = content;
  // The title of an added link would become the title of the existing content.
  const joinedText = joinParagraphs([content.text, addition.title, addition.text]);
  if (!hasLinks) {
    return { ...addition, title, text: joinedText };
  }
  const addedLinks = [addition.linkField, ...addition.links].filter(
    link => link !== '' && link !== linkField.trim(),
  );
  const joinedLinks = [...new Set([...links, ...addedLinks])];
  if (joinedLinks.length > MAX_LINK_COUNT) {
    throw new DraftError('tooManyLinks');
  }
  if (hasLocalScheme(addition.linkField)) {
    throw new DraftError('invalidLink');
  }
  return { title, text: joinedText, linkField, links: joinedLinks };
}
