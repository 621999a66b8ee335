import { escapeInlineText, formatHeading } from './markdownSyntax';

export interface Citation {
  title: string;
  author: string | null;
  publishedDate: string | null;
  url: string;
}

/** Returns the Markdown header of a source. Each value of `citation` must be a single line. */
export function formatCitation({ title, author, publishedDate, url }: Citation): string {
  const lines = [
    formatHeading(1, escapeInlineText(title)),
    '',
    ...(author ? [`- Author: ${escapeInlineText(author)}`] : []),
    ...(publishedDate ? [`- Published: ${escapeInlineText(publishedDate)}`] : []),
    `- Source: <${url}>`,
  ];
  return lines.join('\n');
}
