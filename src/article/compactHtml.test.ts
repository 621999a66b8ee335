import { compactHtml } from './compactHtml';

test.each([
  ['a comment', 'a<!-- <script> -->b'],
  ['a script that contains tags', 'a<script>"<script><!--"</script>b'],
  ['a script whose end tag has another case and a line break', 'a<script>1</SCRIPT\n>b'],
  ['nested menus', 'a<nav><nav>1</nav>2</nav>b'],
])('removes %s', (_, html) => {
  expect(compactHtml(html)).toBe('ab');
});

test.each([
  ['a tag name inside an attribute', '<a href="<script>">a</a><p>b</p></script>'],
  ['a self-closing svg', '<svg />a</svg>'],
  ['a menu without an end tag', '<div><nav>a</div>b'],
  ['a custom element', '<nav-item>a</nav-item></nav>'],
  ['indentation in code', '<pre>a\n    b</pre>'],
  ['an attribute in text', `<p>${'a '.repeat(50)}&lt;b data-id="1"&gt;</p>`],
])('keeps %s', (_, html) => {
  expect(compactHtml(html)).toBe(html);
});
