import { extractArticle } from '../../src/article/extractArticle';
import { readLabelledPages } from './articleData';
import { scorePages } from './articleScore';

test('article extraction reaches an F1 of 0.965 on the labelled pages', async () => {
  const pages = readLabelledPages();
  const articles = await Promise.all(pages.map(({ html, url }) => extractArticle(html, url)));
  const outputs = articles.map(article => article?.markdown ?? '');
  expect(scorePages(pages, outputs).f1).toBeGreaterThanOrEqual(0.965);
});
