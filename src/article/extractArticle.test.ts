import { SAMPLE_URLS } from '../../dev/samplePages/samplePages';
import { DOCUMENTATION_PAGE } from '../../dev/samplePages/documentationPage';
import { ARTICLE_PAGE } from '../../dev/samplePages/articlePage';
import { createPage, extractMarkdown, PAGE_URL, PROSE } from '../../test/article/pages';
import { MAX_ELEMENT_COUNT, MAX_NESTING_DEPTH } from './articleLimits';
import { extractArticle } from './extractArticle';

describe('content selection', () => {
  test('returns the body without the title, menus, share bar and footer', async () => {
    const article = await extractArticle(ARTICLE_PAGE, SAMPLE_URLS.article);
    expect(article.markdown).toMatch(/^Six hours of study.*one-page planner]\(\S+\)\.$/s);
  });

  test('reads a page without html, head and body tags', async () => {
    expect(await extractArticle(`<title>Tides</title><p>${PROSE}`, PAGE_URL)).toMatchObject({
      title: 'Tides',
      markdown: PROSE,
    });
  });

  test('reads text that follows the end of the body', async () => {
    const article = await extractArticle(`<html><body></body></html>${PROSE}`, PAGE_URL);
    expect(article.markdown).toBe(PROSE);
  });

  test('reads an article inside a form that wraps the page', async () => {
    const article = await extractArticle(
      `<form><input><div><p>${PROSE}</p></div></form>`,
      PAGE_URL,
    );
    expect(article.markdown).toBe(PROSE);
  });

  test('reads content that exists only in noscript', async () => {
    const html = `<div id="app"></div><noscript><p>${PROSE}</p><p>${PROSE}</p></noscript>`;
    expect((await extractArticle(html, PAGE_URL)).markdown).toBe(`${PROSE}\n\n${PROSE}`);
  });

  test('reads an article whose container looks like a sidebar', async () => {
    const html = `<div class="sidebar"><p>${PROSE} a &lt; b &amp;amp; c</p></div>`;
    expect((await extractArticle(html, PAGE_URL)).markdown).toBe(`${PROSE} a < b \\&amp; c`);
  });

  test('reads a short article whose class names a kind of boilerplate', async () => {
    const html = `<article class="tag-social"><h1>Tides</h1><p>${PROSE}</p></article>`;
    expect((await extractArticle(html, PAGE_URL)).markdown).toBe(PROSE);
  });

  test('does not repeat a CJK title in the body', async () => {
    const html = `<title>潮汐｜海の図鑑</title><article><h1>潮汐</h1><p>${PROSE}</p></article>`;
    expect((await extractArticle(html, PAGE_URL)).markdown).toBe(PROSE);
  });

  test('reads a short CJK article', async () => {
    const text = '潮の満ち引きは月と太陽の引力によって起こる。'.repeat(4);
    expect((await extractArticle(`<p>${text}</p>`, PAGE_URL)).markdown).toBe(text);
  });

  test.each([
    ['a hidden element', '<p hidden>Hidden</p>'],
    ['an element that a style hides', '<p style="display: none">Hidden</p>'],
    ['a caption', '<figure><img src="a.png"><figcaption>A harbour</figcaption></figure>'],
    ['a sign-up box', '<div class="newsletterBox"><p>Get our stories every week.</p></div>'],
    ['a script', '<script>document.write("<p>Written</p>")</script>'],
  ])('drops %s', async (_, html) => {
    expect(await extractMarkdown(html)).toBe('');
  });

  test.each([
    [
      'a word of class "extra"',
      '<p>Fry the onions slowly in <span class="extra">KEPT</span> oil.</p>',
    ],
    [
      'a name of class "author"',
      '<p>The novel was first written by <i class="author">KEPT</i>.</p>',
    ],
    ['a button in a sentence', '<p>The <button>KEPT</button> makes energy.</p>'],
    ['the source of a quotation', '<blockquote><p>To be.</p><footer>KEPT</footer></blockquote>'],
    ['footnotes in a footer', '<footer class="footnotes"><ol><li>KEPT</ol></footer>'],
    ['a heading in a wrapper of class "header"', '<div class="header"><h2>KEPT</h2></div>'],
    ['a term whose id contains "comment"', '<dl><dt id="zip.comment">KEPT<dd>A text.</dl>'],
    ['a cell of class "author"', '<table><tr><td class="author">KEPT<td>1<tr><td>B<td>2</table>'],
    ['a table of links', '<table><tr><td>1<td><a href="/a">KEPT</a><tr><td>2<td>-</table>'],
    [
      'the caption of a table',
      '<figure><table><tr><td>1</table><figcaption>KEPT</figcaption></figure>',
    ],
    [
      'linked ingredients',
      '<div><h3>For the sauce</h3><ul><li>2 <a href="/a">KEPT</a><li>1 <a href="/b">red onion</a></ul></div>',
    ],
    ['a collapsed answer', '<div class="accordion"><button>Why?</button><p hidden>KEPT</p></div>'],
  ])('keeps %s', async (_, html) => {
    expect(await extractMarkdown(html)).toContain('KEPT');
  });

  test('keeps a date inside a sentence', async () => {
    expect(await extractMarkdown('<p>Due on <span class="date">1 May</span>.</p>')).toBe(
      'Due on 1 May.',
    );
  });

  test('keeps a paragraph that is only a link', async () => {
    expect(await extractMarkdown('<p><a href="/data">The full data</a></p>')).toBe(
      '[The full data](https://example.com/data)',
    );
  });
});

describe('documentation', () => {
  test('keeps the table, the code with its comment, and the note', async () => {
    const { markdown } = await extractArticle(DOCUMENTATION_PAGE, SAMPLE_URLS.documentation);
    expect(markdown.match(/^(?:## |\| `|```|> | {4}#).{0,10}/gm)).toEqual([
      '## Options',
      '| `first_days',
      '| `factor` | ',
      '| `max_days` ',
      '## Example',
      '```python',
      '    # A wrong a',
      '```',
      '> An interva',
    ]);
  });

  test('keeps sections whose ids name parts of a page layout', async () => {
    const names = ['Headers', 'Comments', 'Pagination'];
    const html = names.map(name => `<section id="${name}"><h2>${name}</h2><p>Text.</p></section>`);
    expect(await extractMarkdown(html.join(''))).toBe(
      names.map(name => `## ${name}\n\nText.`).join('\n\n'),
    );
  });

  test('keeps the short sections beside one long section', async () => {
    const createSection = (name, html) =>
      `<div class="part"><h2>${name}</h2><div>${html}</div></div>`;
    const html =
      createSection('Synopsis', '<pre>tide</pre>') +
      createSection('Options', `<p>${PROSE}</p>`.repeat(20));
    expect((await extractArticle(`<main>${html}</main>`, PAGE_URL)).markdown).toBe(
      `## Synopsis\n\n\`\`\`\ntide\n\`\`\`\n\n## Options${`\n\n${PROSE}`.repeat(20)}`,
    );
  });

  test('keeps a code block in a scrolling wrapper', async () => {
    expect(await extractMarkdown('<div class="scroll overflow-hidden"><pre>ls</pre></div>')).toBe(
      '```\nls\n```',
    );
  });

  test('keeps a heading that has an edit link beside it', async () => {
    const html = '<div class="heading"><h2>Use</h2><span>[<a href="/edit">edit</a>]</span></div>';
    expect(await extractMarkdown(html)).toBe('## Use');
  });

  test('keeps the content of an unselected tab', async () => {
    expect(await extractMarkdown('<div role="tabpanel" hidden><pre>yarn</pre></div>')).toBe(
      '```\nyarn\n```',
    );
  });
});

describe('threads', () => {
  const createPost = (name, text, className = 'post') =>
    `<div class="${className}"><div class="author">${name}</div><div>${text}</div></div>`;

  test('keeps every post with its author, also a short one', async () => {
    const html =
      createPost('user1', PROSE) + createPost('user2', PROSE) + createPost('user1', 'Thanks!');
    expect((await extractArticle(html, PAGE_URL)).markdown).toBe(
      `user1\n\n${PROSE}\n\n---\n\nuser2\n\n${PROSE}\n\n---\n\nuser1\n\nThanks!`,
    );
  });

  test('keeps a question and its only answer', async () => {
    const html = `<div class="question"><p>${PROSE}</p></div>${createPost('user2', 'Twice a day.', 'answer')}`;
    expect((await extractArticle(html, PAGE_URL)).markdown).toBe(
      `${PROSE}\n\nuser2\n\nTwice a day.`,
    );
  });

  test('keeps the answers when the question shares a class with them', async () => {
    const body = `<div class="post-body"><p>${PROSE}</p></div>`;
    const comments = `<ul class="comments"><li>${PROSE}${PROSE}</ul>`;
    const html = `<div class="question">${body}${comments}</div><div class="answer">${body}</div>`;
    expect((await extractArticle(html, PAGE_URL)).markdown).toBe(`${PROSE}\n\n${PROSE}`);
  });

  test('keeps frequent questions beside their answers', async () => {
    const html = ['When', 'Why'].map(
      word => `<div class="question">${word}?</div><div class="answer">${word} explained.</div>`,
    );
    expect(await extractMarkdown(html.join(''))).toBe(
      'When?\n\nWhen explained.\n\nWhy?\n\nWhy explained.',
    );
  });

  test('drops the comments under an article, even if they are longer', async () => {
    const comments = createPost('user1', `A reply. ${PROSE}`, 'comment').repeat(10);
    const html = `<article><p>${PROSE}</p><p>${PROSE}</p></article><section>${comments}</section>`;
    expect((await extractArticle(html, PAGE_URL)).markdown).toBe(`${PROSE}\n\n${PROSE}`);
  });
});

describe('metadata', () => {
  test('reads the author and the date from JSON-LD', async () => {
    const schema = JSON.stringify({
      '@context': 'https://schema.org',
      '@type': 'NewsArticle',
      headline: 'Spring tides',
      author: { name: 'Harbour Office' },
      datePublished: '2026-03-20T23:30:00-05:00',
    });
    const html = createPage(`<script type="application/ld+json">${schema}</script>`);
    expect(await extractArticle(html, PAGE_URL)).toMatchObject({
      title: 'Spring tides',
      author: 'Harbour Office',
      publishedDate: '2026-03-20',
    });
  });

  test('reads the author and the date from the body', async () => {
    const html = createPage(
      '<p class="byline">By Harbour Office</p><time datetime="2026-03-20"></time>',
    );
    expect(await extractArticle(html, PAGE_URL)).toMatchObject({
      author: 'Harbour Office',
      publishedDate: '2026-03-20',
    });
  });

  test('gives no date if the page has several unmarked ones', async () => {
    const html = createPage(
      '<time datetime="2026-03-20"></time><time datetime="2020-01-01"></time>',
    );
    expect((await extractArticle(html, PAGE_URL)).publishedDate).toBeNull();
  });

  test('drops the site name from the title', async () => {
    const article = await extractArticle(DOCUMENTATION_PAGE, SAMPLE_URLS.documentation);
    expect(article.title).toBe('Review schedule reference');
  });

  test('does not take a long site name for the title', async () => {
    const title = '潮汐 - The Open Book of the Sea';
    const article = await extractArticle(`<title>${title}</title><p>${PROSE}</p>`, PAGE_URL);
    expect(article.title).toBe(title);
  });

  test('uses the URL as the title of an untitled page', async () => {
    expect((await extractArticle(`<p>${PROSE}</p>`, PAGE_URL)).title).toBe(PAGE_URL);
  });
});

describe('pages without an article', () => {
  test.each([
    ['an empty string', ''],
    ['a list of links', '<p><a href="/next">The headline of another story</a></p>'.repeat(30)],
    ['Western text in an undeclared legacy encoding', `<p>Caf\ufffd. ${PROSE}</p>`],
    ['binary data', '\0\ufffdPK'.repeat(500)],
  ])('resolves to null for %s', async (_, html) => {
    expect(await extractArticle(html, PAGE_URL)).toBeNull();
  });

  test('accepts an article about bot checks', async () => {
    expect(await extractMarkdown('<p>Sites ask you to verify you are human.</p>')).toBe(
      'Sites ask you to verify you are human.',
    );
  });
});

describe('limits', () => {
  test('reads a page at the nesting limit', async () => {
    const article = await extractArticle('<div>'.repeat(MAX_NESTING_DEPTH) + PROSE, PAGE_URL);
    expect(article.markdown).toBe(PROSE);
  });

  test.each([
    ['nesting', '<div>'.repeat(MAX_NESTING_DEPTH + 1)],
    ['element count', '<br>'.repeat(MAX_ELEMENT_COUNT + 1)],
  ])('rejects a page above the %s limit', async (_, html) => {
    await expect(extractArticle(html, PAGE_URL)).rejects.toMatchObject({ code: 'pageTooLarge' });
  });
});
