import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

export interface LabelledPage {
  url: string;
  html: string;
  expectedText: string;
}

export const ARTICLE_DIRECTORY = path.resolve(
  process.env.REFERENCE_DATA_DIRECTORY ?? '../shared/data',
  'articles',
);

export function readLabelledPages(): LabelledPage[] {
  const labels: Record<string, { url: string; articleBody: string }> = JSON.parse(
    readFileSync(path.join(ARTICLE_DIRECTORY, 'expected.json'), 'utf8'),
  );
  return Object.entries(labels).map(([id, { url, articleBody }]) => ({
    url,
    html: gunzipSync(readFileSync(path.join(ARTICLE_DIRECTORY, `${id}.html.gz`))).toString(),
    expectedText: articleBody,
  }));
}
