/* eslint-disable no-script-url -- These tests check that script URLs are refused. */
import fc from 'fast-check';
import { findLinks, formatLink, MAX_LINK_LENGTH, parseLinkField } from './links';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

function findUrls(text: string) {
  return findLinks(text, 10)?.map(match => match.url);
}

describe('parseLinkField', () => {
  test.each([
    ['  https://example.com/a  ', 'https://example.com/a'],
    ['example.com/a?b=1#c', 'https://example.com/a?b=1#c'],
    ['example.museum', 'https://example.museum/'],
    ['example.com:8443/a', 'https://example.com:8443/a'],
    ['HTTP://Example.COM/Path', 'http://example.com/Path'],
    ['https://example.com/a.', 'https://example.com/a'],
    ['<https://example.com/a>', 'https://example.com/a'],
    ['\u200ehttps://example.com/a\u200b', 'https://example.com/a'],
    ['münchen.de', 'https://xn--mnchen-3ya.de/'],
    ['https://example.com/Tree_(plant)', 'https://example.com/Tree_(plant)'],
  ])('reads %j as one link', (input, expectedUrl) => {
    expect(parseLinkField(input)).toEqual([expectedUrl]);
  });

  test.each([
    'javascript:alert(1)',
    'JavaScript://example.com/%0Aalert(1)',
    'file:///data/notes.txt',
    'data:text/html,<p>a</p>',
    'content://media/1',
    'mailto:ada@example.com',
    'ada@example.com',
    'https://ada:secret@example.com',
    'https://',
    'https://a..com',
    'notes',
    '3.14',
    '...',
    '/example.com',
    'https://example.com/annual report.pdf',
    `https://example.com/${'a'.repeat(MAX_LINK_LENGTH)}`,
  ])('refuses input %#', input => {
    expect(parseLinkField(input)).toBeNull();
  });

  test('reads a blank field as no link', () => {
    expect(parseLinkField(' ')).toEqual([]);
  });

  test('reads several links once each', () => {
    expect(parseLinkField('https://a.com, b.org/x https://a.com/')).toEqual([
      'https://a.com/',
      'https://b.org/x',
    ]);
  });

  test('returns only web links for any input', () => {
    const prefix = fc.constantFrom('', 'https://', 'data:', 'file://', ' ', 'www.');
    fc.assert(
      fc.property(prefix, fc.string({ unit: 'binary' }), fc.domain(), (start, noise, domain) => {
        const urls = parseLinkField(start + noise + domain) ?? [];
        expect(urls.filter(url => !/^https?:\/\//.test(url))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findLinks', () => {
  test.each([
    ['See https://example.com/a.', 'https://example.com/a'],
    ['See (https://example.com/a), then stop', 'https://example.com/a'],
    ['(See https://example.com/Tree_(plant))', 'https://example.com/Tree_(plant)'],
    ['[A study](https://example.com/a)', 'https://example.com/a'],
    ['See www.example.com/a!', 'https://www.example.com/a'],
    ['详情见https://example.com/a。谢谢', 'https://example.com/a'],
    ['「https://example.com/a」を参照', 'https://example.com/a'],
    ['資料（https://example.com/a）', 'https://example.com/a'],
    ['詳細はhttps://example.com/aを見て', 'https://example.com/a'],
    ['https://example.comを見て', 'https://example.com/'],
    ['https://example.com/JR東', 'https://example.com/JR%E6%9D%B1'],
    ['Notes\nexample.com/a\nend', 'https://example.com/a'],
    ['https://a.org/2020/https://b.com/c', 'https://a.org/2020/https://b.com/c'],
  ])('finds the link in %j', (text, expectedUrl) => {
    expect(findUrls(text)).toEqual([expectedUrl]);
  });

  test.each(['notes.md', 'Node.js', 'ada@www.example.com', 'example.com is large', '1.5/2'])(
    'finds no link in %j',
    text => {
      expect(findUrls(text)).toEqual([]);
    },
  );

  test('separates links that a comma joins', () => {
    expect(findUrls('https://a.com/x,https://b.com/y')).toEqual([
      'https://a.com/x',
      'https://b.com/y',
    ]);
  });

  test('does not shorten a link above the length limit into another link', () => {
    expect(findUrls(`https://example.com/${'a'.repeat(2 * MAX_LINK_LENGTH)}`)).toEqual([]);
  });

  test('returns null above maxCount', () => {
    expect(findLinks('https://a.com https://b.com c.com/x\nd.com', 2)).toBeNull();
  });

  test('finds a link whatever punctuation surrounds it', () => {
    const link = fc
      .tuple(fc.domain(), fc.stringMatching(/^[a-z0-9/_-]{0,20}$/))
      .map(([domain, path]) => `https://${domain}/${path}`);
    const frame = fc.constantFrom(
      '(_)',
      '<_>',
      '"_"',
      'See _.',
      '見て_。',
      '_, and',
      '【_】',
      'Seen _?!',
    );
    fc.assert(
      fc.property(link, frame, (url, template) => {
        expect(findUrls(template.replace('_', url))).toEqual([url]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatLink', () => {
  test('drops the scheme and decodes the path', () => {
    expect(formatLink('https://www.example.com/%E6%9D%B1/')).toBe('example.com/東');
  });

  test('keeps a malformed escape', () => {
    expect(formatLink('https://example.com/100%')).toBe('example.com/100%');
  });
});
