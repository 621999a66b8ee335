import fc from 'fast-check';
import { normalizeUrl } from './normalizeUrl';

test.each([
  [
    'tracking parameters',
    'https://a.example/p?id=1',
    'https://a.example/p?utm_source=x&id=1&fbclid=y',
  ],
  ['the order of parameters', 'https://a.example/p?a=1&b=2', 'https://a.example/p?b=2&a=1'],
  ['the scheme, www and the case of the host', 'https://a.example/p', 'http://WWW.A.example/p'],
  ['a trailing slash and an anchor', 'https://a.example/p', 'https://a.example/p/#results'],
  ['the YouTube short form', 'https://m.youtube.com/watch?v=abc&t=9', 'https://youtu.be/abc?si=x'],
  ['the Shorts form', 'https://youtube.com/watch?v=abc', 'https://www.youtube.com/shorts/abc'],
])('ignores %s', (_, first, second) => {
  expect(normalizeUrl(first)).toBe(normalizeUrl(second));
});

test.each([
  ['other parameters', 'https://a.example/p?id=1', 'https://a.example/p?id=2'],
  ['the case of the path', 'https://a.example/p', 'https://a.example/P'],
  ['the route of a single-page app', 'https://a.example/#/one', 'https://a.example/#/two'],
  ['the video', 'https://youtu.be/abc', 'https://youtu.be/abd'],
])('keeps %s', (_, first, second) => {
  expect(normalizeUrl(first)).not.toBe(normalizeUrl(second));
});

test('returns text that is not a web link unchanged', () => {
  expect(normalizeUrl('Sleep: notes')).toBe('Sleep: notes');
});

test('gives any link the same key after a tracking parameter is added', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true }), url => {
      const trackedUrl = `${url}${url.includes('?') ? '&' : '?'}utm_campaign=spring`;
      expect(normalizeUrl(trackedUrl)).toBe(normalizeUrl(url));
    }),
    { seed: 1 },
  );
});
