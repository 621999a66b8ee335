import { NodeHtmlMarkdown, type TranslatorConfig } from 'node-html-markdown';
import {
  escapeInlineText,
  escapeLineStart,
  formatLinkTarget,
  groupOperand,
} from './markdownSyntax';
import { escapeHtmlText, type PageNode } from './pageNode';
import { resolveWebUrl } from './webUrl';

const EMPHASIS_TAGS: Record<string, string> = {
  ...{ B: 'b', STRONG: 'b', I: 'i', EM: 'i' },
  ...{ S: 's', DEL: 's', STRIKE: 's' },
};
const MARKUP_TAGS = new Set([
  ...Object.keys(EMPHASIS_TAGS),
  ...['A', 'IMG', 'BR', 'CODE', 'Q', 'SUP', 'SUB'],
]);
/** An exponent or an index, as opposed to an ordinal suffix, a trademark sign or a footnote mark. */
const SCRIPT_PATTERN = /^(?!(?:st|nd|rd|th|er|re|TM|SM)$)[\w(+−α-ω-]/;
/** A run of adjacent elements, or a character reference, in the result of `simplifyNodes`. */
const HTML_PATTERN = /(?:<(\w+)>[^]*?<\/\1>)+|&\w+;/g;
const NO_ESCAPE: [RegExp, string] = [/^$/, ''];

/** The converter's own emphasis deletes delimiter characters from nested code and URLs. */
function createEmphasisTranslator(delimiter: string): TranslatorConfig {
  return { postprocess: ({ content }) => delimiter + content + delimiter };
}

const converter = new NodeHtmlMarkdown(
  { globalEscape: NO_ESCAPE, lineStartEscape: NO_ESCAPE, maxConsecutiveNewlines: 0 },
  {
    b: createEmphasisTranslator('**'),
    i: createEmphasisTranslator('*'),
    s: createEmphasisTranslator('~~'),
    br: { content: '\n' },
  },
);

/** Converts the inline nodes of one paragraph, heading or table cell. */
export function convertInline(nodes: PageNode[], baseUrl: string): string {
  // The delimiters of adjacent emphases would run together.
  const html = simplifyNodes(nodes, baseUrl, '').replace(/<\/([bis])>( *)<\1>/g, '$2');
  // The converter parses its input again, so it gets only the elements and not the text between.
  const markdown = html.replace(HTML_PATTERN, markup =>
    converter.translate(markup.replaceAll('\n', '<br>')),
  );
  const lines = markdown.split('\n').map(line => escapeLineStart(line.trim()));
  // Consecutive line breaks end the paragraph.
  return lines
    .join('  \n')
    .trim()
    .replace(/ {2}\n(?: {2}\n)+/g, '\n\n');
}

/**
 * Returns HTML with only emphasis and code elements, whose text and links are already Markdown.
 * `openTags` are the enclosing emphases and link, since Markdown cannot nest one in itself.
 */
function simplifyNodes(nodes: PageNode[], baseUrl: string, openTags: string): string {
  let html = '';
  let text = '';
  for (const node of unwrapNodes(nodes)) {
    if (node.isText) {
      text += node.textContent;
      continue;
    }
    const element = simplifyElement(node, baseUrl, openTags);
    // Directly after an exclamation mark, a link would be an image.
    const separator = text.endsWith('!') && element.startsWith('[') ? ' ' : '';
    html += escapeText(text) + separator + element;
    text = '';
  }
  return html + escapeText(text);
}

/** Replaces each element that has no Markdown form by its content. */
function unwrapNodes(nodes: PageNode[], result: PageNode[] = []): PageNode[] {
  for (const node of nodes) {
    if (node.isText || MARKUP_TAGS.has(node.tagName)) {
      result.push(node);
    } else {
      unwrapNodes(node.childNodes, result);
    }
  }
  return result;
}

function simplifyElement(element: PageNode, baseUrl: string, openTags: string): string {
  const getContent = (tag = ''): string =>
    simplifyNodes(element.childNodes, baseUrl, openTags + tag);
  const wrapInLink = (content: string, link: PageNode | undefined): string => {
    const target = openTags.includes('a') ? '' : getTarget(link, 'data-href', baseUrl);
    return target ? wrapContent(content, '[', `]${target}`) : content;
  };
  switch (element.tagName) {
    case 'BR':
      return '\n';
    case 'A':
      return wrapInLink(getContent('a'), element);
    case 'IMG': {
      // A text source cannot show an image, so one without a description adds nothing.
      const description = element.getAttribute('alt')?.replace(/\s+/g, ' ').trim();
      const target = description && getTarget(element, 'data-src', baseUrl);
      return target ? `![${escapeText(description)}]${target}` : '';
    }
    case 'CODE': {
      // A code span cannot contain markup, so a link that fills it goes around it.
      const links = element.querySelectorAll('a');
      const link = links.find(({ textContent }) => textContent === element.textContent);
      return wrapInLink(wrapContent(escapeHtmlText(readCode(element)), '<code>', '</code>'), link);
    }
    case 'Q':
      return `“${getContent()}”`;
    case 'SUP':
    case 'SUB':
      return formatScript(element) ?? getContent();
    default: {
      const tag = EMPHASIS_TAGS[element.tagName] ?? '';
      return openTags.includes(tag)
        ? getContent()
        : wrapContent(getContent(tag), `<${tag}>`, `</${tag}>`);
    }
  }
}

function escapeText(text: string): string {
  return escapeHtmlText(escapeInlineText(text));
}

/** Delimiters must touch the text, so white space at the ends of `content` stays outside them. */
function wrapContent(content: string, prefix: string, suffix: string): string {
  const text = content.trim();
  return text === '' ? content : content.replace(text, () => prefix + text + suffix);
}

/** Returns an empty string unless the attribute is a web address. */
function getTarget(element: PageNode | undefined, attributeName: string, baseUrl: string): string {
  const reference = element?.getAttribute(attributeName);
  const url = reference && resolveWebUrl(reference, baseUrl);
  return url ? escapeHtmlText(formatLinkTarget(url)) : '';
}

function readCode(code: PageNode): string {
  code.querySelectorAll('br').forEach(br => br.appendChild(code.ownerDocument.createTextNode(' ')));
  return code.textContent;
}

/** Without a mark, an exponent or an index would join the text before it. H2O needs none. */
function formatScript(element: PageNode): string | null {
  const text = element.textContent.trim();
  const isIndex = element.tagName === 'SUB';
  const isAtomCount =
    isIndex &&
    /^\d+$/.test(text) &&
    /[A-Z)/][a-z]?$/.test(element.previousSibling?.textContent ?? '');
  if (isAtomCount || !SCRIPT_PATTERN.test(text) || element.querySelectorAll('a').length > 0) {
    return null;
  }
  const trailingSpace = /\s$/.test(element.textContent) ? ' ' : '';
  // The braces of an index keep it apart from a number after it, as in log_{2}8.
  return escapeText(isIndex ? `_{${text}}` : `^${groupOperand(text)}`) + trailingSpace;
}
