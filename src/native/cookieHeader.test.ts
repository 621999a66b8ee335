import { parseCookieHeader } from './cookieHeader';

test('an empty header has no cookies', () => {
  expect(parseCookieHeader('')).toEqual([]);
});

test('only the first "=" of a pair separates the name from the value', () => {
  expect(parseCookieHeader('NID=525=ab==; SID=')).toEqual([
    { name: 'NID', value: '525=ab==' },
    { name: 'SID', value: '' },
  ]);
});
