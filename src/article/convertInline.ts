import {
  NodeHtmlMarkdown,
  type TranslatorConfig,
  type TranslatorConfigFactory,
} from 'node-html-markdown';
import {
  escapeInlineText,
  escapeLineStarts,
  formatLinkTarget,
  INLINE_SYNTAX_PATTERN,
} from './markdownSyntax';
import { serializeNodes, type PageNode } from './pageNode';
import { resolveWebUrl } from './webUrl';

/** Converts the inline nodes of one paragraph, heading or table cell. */
export type ConvertInline = (nodes: PageNode[]) => string;

type ConverterNode = Parameters<TranslatorConfigFactory>[0]['node'];

function readAttribute(node: ConverterNode, name: string): string {
  return ('getAttribute' in node && node.getAttribute(name)) || '';
}

/** Delimiters must touch the text, so white space at the ends of `content` stays outside them. */
function wrapText(content: string, prefix: string, suffix: string): string {
  const text = content.trim();
  return text === '' ? content : content.replace(text, () => prefix + text + suffix);
}

/** The converter's own emphasis deletes delimiter characters from nested code and URLs. */
function createEmphasisTranslator(delimiter: string): TranslatorConfig {
  return { postprocess: ({ content }) => wrapText(content, delimiter, delimiter) };
}

export function createInlineConverter(baseUrl: string, checkDeadline: () => void): ConvertInline {
  const converter = new NodeHtmlMarkdown(
    {
      globalEscape: [INLINE_SYNTAX_PATTERN, '\\$&'],
      // The converter would apply it to every text node, also in the middle of a line.
      lineStartEscape: [/$^/, ''],
      maxConsecutiveNewlines: 0,
    },
    {
      'strong,b': createEmphasisTranslator('**'),
      'em,i': createEmphasisTranslator('*'),
      'del,s,strike': createEmphasisTranslator('~~'),
      // Without the caret, an exponent would join the number before it.
      sup: { postprocess: ({ content }) => content.replace(/^[-−]?\d+$/, '^$&') },
      a: ({ node, visitor }) => {
        checkDeadline();
        const href = readAttribute(node, 'data-href');
        const url = href && resolveWebUrl(href, baseUrl);
        // Directly after an exclamation mark, the link would be an image.
        const prefix = visitor.result.text.endsWith('!') ? ' [' : '[';
        return url
          ? { postprocess: ({ content }) => wrapText(content, prefix, `]${formatLinkTarget(url)}`) }
          : {};
      },
      img: ({ node }) => {
        const description = readAttribute(node, 'alt').replace(/\s+/g, ' ').trim();
        const source = readAttribute(node, 'data-src');
        // A text source cannot show an image, so one without a description adds nothing.
        const url = description && source && resolveWebUrl(source, baseUrl);
        return url
          ? { content: `![${escapeInlineText(description)}]${formatLinkTarget(url)}` }
          : { ignore: true };
      },
    },
  );
  return nodes => {
    const markdown = nodes.every(node => node.isText)
      ? escapeInlineText(nodes.map(node => node.textContent).join(''))
      : converter.translate(serializeNodes(nodes));
    return escapeLineStarts(markdown.trim());
  };
}
