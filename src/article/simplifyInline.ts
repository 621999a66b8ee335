import { groupOperand } from './markdownSyntax';
import { escapeHtml, type PageNode } from './pageNode';

const EMPHASIS_TAGS: Record<string, string> = {
  ...{ B: 'b', STRONG: 'b', I: 'i', EM: 'i' },
  ...{ S: 's', DEL: 's', STRIKE: 's' },
};
/** An exponent or an index, as opposed to an ordinal suffix, a trademark sign or a footnote mark. */
const SCRIPT_PATTERN = /^(?!(?:st|nd|rd|th|er|re|TM|SM)$)[\w(+−α-ω-]/;

/**
 * Returns `nodes` as consecutive pieces of HTML that has only the tags of inline Markdown.
 * `openTags` are the enclosing emphases, since a second pair of delimiters would end one.
 */
export function simplifyInline(nodes: PageNode[], openTags = '', pieces: string[] = []): string[] {
  for (const node of nodes) {
    const html = node.isText ? escapeHtml(node.textContent) : simplifyElement(node, openTags);
    if (html === null) {
      simplifyInline(node.childNodes, openTags, pieces);
    } else {
      pieces.push(html);
    }
  }
  return pieces;
}

function formatAttribute(element: PageNode, name: string): string {
  return `${name}="${escapeHtml(element.getAttribute(name) ?? '')}"`;
}

/** Returns `null` if the element adds nothing to its content. */
function simplifyElement(element: PageNode, openTags: string): string | null {
  const getContent = (tags = openTags): string => simplifyInline(element.childNodes, tags).join('');
  switch (element.tagName) {
    case 'BR':
      return '<br>';
    case 'IMG':
      return `<img ${formatAttribute(element, 'alt')} ${formatAttribute(element, 'data-src')}>`;
    case 'A':
      return `<a ${formatAttribute(element, 'data-href')}>${getContent()}</a>`;
    case 'CODE':
      return simplifyCode(element);
    case 'Q':
      return `“${getContent()}”`;
    case 'SUP':
    case 'SUB':
      return formatScript(element);
    default: {
      const tag = EMPHASIS_TAGS[element.tagName];
      return tag && !openTags.includes(tag)
        ? `<${tag}>${getContent(openTags + tag)}</${tag}>`
        : null;
    }
  }
}

/** A code span cannot contain markup, so a link that fills it goes around it. */
function simplifyCode(code: PageNode): string {
  code.querySelectorAll('br').forEach(br => br.appendChild(code.ownerDocument.createTextNode(' ')));
  const text = escapeHtml(code.textContent);
  const html = text.trim() === '' ? text : `<code>${text}</code>`;
  const link = code.querySelectorAll('a').find(node => node.textContent === code.textContent);
  return link ? `<a ${formatAttribute(link, 'data-href')}>${html}</a>` : html;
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
  // The braces of an index keep it apart from a number after it, as in log_{2}8.
  return escapeHtml(isIndex ? `_{${text}}` : `^${groupOperand(text)}`);
}
