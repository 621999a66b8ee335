import fc from 'fast-check';
import { createPage, extractMarkdown, PAGE_URL } from '../../test/article/pages';
import { renderMarkdown, renderVisibleText } from '../../test/renderMarkdown';
import { extractArticle } from './extractArticle';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

function testConversions(cases) {
  test.each(cases)('converts %s', async (_, html, expectedMarkdown) => {
    expect(await extractMarkdown(html)).toBe(expectedMarkdown);
  });
}

describe('text', () => {
  testConversions([
    ['headings', '<h2>One</h2><h3>Two<br>lines</h3>', '## One\n\n### Two lines'],
    ['a heading that ends in a number sign', '<h2>Issue #</h2>', '## Issue \\#'],
    ['emphasis', '<p><b>bold </b>and\n<i>slanted</i>\ntext</p>', '**bold** and *slanted* text'],
    ['nested bold', '<p><b>one <strong>two</strong></b></p>', '**one two**'],
    ['code in emphasis', '<p><em><code>a_b*c</code></em></p>', '*`a_b*c`*'],
    ['a line break', '<p>one<br>- two</p>', 'one  \n\\- two'],
    ['a quotation', '<blockquote><p>One</p><p>Two</p></blockquote>', '> One\n>\n> Two'],
    ['an identifier', '<p>max_days in 2019. Then</p>', 'max_days in 2019. Then'],
    ['adjacent bold elements', '<p><b>one</b><b>two</b></p>', '**onetwo**'],
    ['bold elements with a space between', '<p><b>one</b> <b>two</b></p>', '**one two**'],
    ['consecutive line breaks', '<p><b>one<br><br><br></b>two</p>', '**one**\n\ntwo'],
    ['breaks at the end of a span', '<p><span>one<br> <br> </span>two</p>', 'one\n\ntwo'],
    ['breaks at the end of nested elements', '<p><u><i>one<br><br></i></u>two</p>', '*one*\n\ntwo'],
    ['breaks alone in an element', '<p>one<font><br><br></font>two</p>', 'one\n\ntwo'],
    ['a space at the end of an exponent', '<p>x<sup>2 </sup>grows</p>', 'x^2 grows'],
    ['an entity in a formula', '<p><script type="math/tex">a&lt;b</script></p>', '`a&lt;b`'],
    ['markup in code', '<p><code><b>a</b>*<br>b</code></p>', '`a* b`'],
    ['an inline quotation', '<p>Say <q>no</q></p>', 'Say “no”'],
    ['lines that look like a table', '<p>a | b<br>|-|-|</p>', 'a | b  \n|\\-|-|'],
    ['an entity divided by an element', '<p>&amp;<span>amp;</span></p>', '\\&amp;'],
    ['a superscript', '<p>10<sup>6</sup> m</p>', '10^6 m'],
    ['an exponent of several terms', '<p>2<sup>n+1</sup></p>', '2^(n+1)'],
    ['an ordinal suffix', '<p>1<sup>st</sup></p>', '1st'],
    ['an index', '<p>log<sub>2</sub>8</p>', 'log\\_{2}8'],
    ['a chemical formula', '<p>H<sub>2</sub>O</p>', 'H2O'],
    ['a MathJax formula', '<p>So <script type="math/tex">a<b</script></p>', 'So `a<b`'],
    ['a MathML fraction', '<p><math><mfrac><mn>1</mn><mn>2</mn></mfrac></math></p>', '`1/2`'],
    [
      'a formula',
      '<p>So <math><mi>x</mi><mn>2</mn><annotation>x^2</annotation></math> grows</p>',
      'So `x^2` grows',
    ],
  ]);
});

test('a paragraph of several batches keeps every space', async () => {
  const markdown = await extractMarkdown(`<p>${'<b>a</b> <i>b</i> c '.repeat(50)}</p>`);
  expect(markdown).toBe('**a** *b* c '.repeat(50).trim());
});

describe('lists', () => {
  testConversions([
    [
      'a list nested in an ordered list',
      '<ol><li>One<ul><li>Inner<ol><li>Deep</li></ol></li></ul></li><li>Two</li></ol>',
      '1. One\n   - Inner\n     1. Deep\n2. Two',
    ],
    ['a start number', '<ol start="9"><li>Nine<li>Ten</ol>', '9. Nine\n10. Ten'],
    [
      'a list directly in a list',
      '<ul><li>One</li><ul><li>Inner</li></ul></ul>',
      '- One\n  - Inner',
    ],
    ['a number on the first item', '<ol><li value="9">Nine<li>Ten</ol>', '9. Nine\n10. Ten'],
    ['items without end tags', '<ul><li><p>One<li><p>Two</ul>', '- One\n- Two'],
    [
      'code in an item',
      '<ol><li><p>Run:</p><pre>a\n\n  b</pre></li></ol>',
      '1. Run:\n\n   ```\n   a\n\n     b\n   ```',
    ],
  ]);
});

describe('tables', () => {
  const createTable = rows => `<table><tr><th>A</th><th>B</th></tr>${rows}</table>`;
  const HEADER = '| A | B |\n| --- | --- |\n';

  testConversions([
    ['an empty cell', createTable('<tr><td></td><td>2</td></tr>'), `${HEADER}|  | 2 |`],
    [
      'pipes',
      createTable('<tr><td>a | b | c</td><td>2</td></tr>'),
      `${HEADER}| a \\| b \\| c | 2 |`,
    ],
    ['paragraphs in a cell', createTable('<tr><td><p>a</p><p>b</p><td>2'), `${HEADER}| a b | 2 |`],
    ['code in a cell', createTable('<tr><td><pre>a\nb</pre><td>2'), `${HEADER}| \`a b\` | 2 |`],
    [
      'merged cells',
      createTable('<tr><td rowspan="2">1<td>2<tr><td>3<tr><td colspan="2">4'),
      `${HEADER}| 1 | 2 |\n|  | 3 |\n| 4 |  |`,
    ],
    [
      'a caption',
      '<table><caption>Sizes</caption><tr><td>A<td>B<tr><td>1<td>2</table>',
      `Sizes\n\n${HEADER}| 1 | 2 |`,
    ],
    [
      'a date column',
      '<table><tr><td class="date">A<td>B<tr><td class="date">1<td>2</table>',
      `${HEADER}| 1 | 2 |`,
    ],
    [
      'a layout table',
      '<table><tr><td><h2>Left</h2><p>One</p></td><td><p>Two</p></td></tr></table>',
      '## Left\n\nOne\n\nTwo',
    ],
  ]);
});

describe('code', () => {
  testConversions([
    ['a language', '<pre><code class="language-js">a  =  1;</code></pre>', '```js\na  =  1;\n```'],
    ['blank lines', '<pre>a\n\n\n\n\n  b &lt; *c*</pre>', '```\na\n\n\n\n\n  b < *c*\n```'],
    ['CRLF line ends', '<pre>a\r\n  b</pre>', '```\na\n  b\n```'],
    ['a fence in code', '<pre>```\na\n```</pre>', '````\n```\na\n```\n````'],
    ['an element per line', '<pre><div>a</div><div>b<br></div></pre>', '```\na\nb\n```'],
    [
      'line numbers in a table cell',
      '<table><tr><td class="linenos"><div><pre>1</pre></div><td><pre>a</pre></table>',
      '```\na\n```',
    ],
    ['line numbers', '<pre><span class="linenos">1</span>a</pre>', '```\na\n```'],
  ]);
});

describe('links', () => {
  testConversions([
    ['a relative link', '<p><a href="../a_b">x</a></p>', '[x](https://example.com/a_b)'],
    ['a fragment', '<p><a href="#low">x</a></p>', `[x](${PAGE_URL}#low)`],
    ['parentheses', '<p><a href="/a (b)">x</a></p>', '[x](https://example.com/a%20\\(b\\))'],
    ['a link in code', '<p><code><a href="/">x</a></code></p>', '[`x`](https://example.com/)'],
    [
      'entities in an address',
      '<p><a href="/?a=1&amp;b=2&copy=3">x</a></p>',
      '[x](https://example.com/?a=1&b=2&copy=3)',
    ],
    ['a script link', '<p><a href=" JavaScript:run()">x</a></p>', 'x'],
    ['a link after "!"', '<p>Go!<a href="/">x</a></p>', 'Go! [x](https://example.com/)'],
    [
      'an image',
      '<p><img alt="A chart" src="c.png"></p>',
      '![A chart](https://example.com/guides/c.png)',
    ],
    ['an embedded image', '<p><img alt="A chart" src="data:image/png;base64,AA"></p>', ''],
  ]);

  test('resolves against the base element', async () => {
    const html = `<base href="/v2/">${createPage('<p><a href="start">x</a></p>')}`;
    expect((await extractArticle(html, PAGE_URL)).markdown).toContain(
      '(https://example.com/v2/start)',
    );
  });
});

describe('properties', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'\\`*_~[]()<>&#!|=+-.:;/ a1é', '&amp;', '<b>', '1. ', '---'),
    minLength: 1,
  });
  const escapeHtml = text => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const normalizeSpaces = text => text.replace(/\s+/g, ' ').trim();

  test.each([
    ['a paragraph', text => `<p>${text}</p>`],
    ['a paragraph with markup', text => `<p><span>${text}</span></p>`],
    ['a heading', text => `<h3>${text}</h3>`],
    ['a list item', text => `<ul><li>${text}</li></ul>`],
    ['a table cell', text => `<table><tr><th></th><th></th></tr><tr><td>${text}<td></table>`],
    ['a code block', text => `<pre>${text}</pre>`],
  ])('any text in %s renders as the same text', async (_, createHtml) => {
    await fc.assert(
      fc.asyncProperty(textArbitrary, async text => {
        const markdown = await extractMarkdown(createHtml(escapeHtml(text)));
        expect(normalizeSpaces(renderVisibleText(markdown))).toBe(normalizeSpaces(text));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('any sequence of tags converts without an error and without raw HTML', async () => {
    const tagNames =
      'p div span a b pre code ul ol li table tr td th h2 blockquote aside math br body title x:y';
    const tags = tagNames.split(' ').flatMap(name => [`<${name}>`, `</${name}>`]);
    const tokenArbitrary = fc.constantFrom(...tags, 'text ', '&lt;script&gt;', '<!--', '-->', '<');
    await fc.assert(
      fc.asyncProperty(fc.array(tokenArbitrary, { size: 'medium' }), async tokens => {
        const article = await extractArticle(createPage(tokens.join('')), PAGE_URL);
        expect(renderMarkdown(article.markdown)).not.toContain('<script>');
      }),
      PROPERTY_OPTIONS,
    );
  });
});
