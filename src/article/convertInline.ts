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
import type { PageNode } from './pageNode';
import { simplifyInline } from './simplifyInline';
import { resolveWebUrl } from './webUrl';

/** Converts the inline nodes of one paragraph, heading or table cell. */
export type ConvertInline = (nodes: PageNode[]) => string;

/** The converter's time is quadratic in the length of its input. */
const BATCH_PIECE_COUNT = 30;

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
      pre: { noEscape: false },
      b: createEmphasisTranslator('**'),
      i: createEmphasisTranslator('*'),
      s: createEmphasisTranslator('~~'),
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

  function convertBatch(pieces: string[]): string {
    // Adjacent delimiters would run together.
    const html = pieces.join('').replace(/<\/([bis])><\1>/g, '');
    // `pre` skips a slow pass over white space, and the full stops keep it at both ends.
    return converter.translate(`<pre>.${html}.</pre>`).slice(1, -1);
  }

  return nodes => {
    const markdown = nodes.every(node => node.isText)
      ? escapeInlineText(nodes.map(node => node.textContent).join(''))
      : listBatches(simplifyInline(nodes)).map(convertBatch).join('');
    return escapeLineStarts(markdown.trim());
  };
}

/** A batch starts with text, since the Markdown of an element depends on what precedes it. */
function listBatches(pieces: string[]): string[][] {
  const batches: string[][] = [];
  for (const piece of pieces) {
    const batch = batches.at(-1);
    if (batch && (batch.length < BATCH_PIECE_COUNT || piece.startsWith('<'))) {
      batch.push(piece);
    } else {
      batches.push([piece]);
    }
  }
  return batches;
}
