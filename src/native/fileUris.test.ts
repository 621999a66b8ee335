import { convertPathToUri, convertUriToPath } from './fileUris';

test('a path with reserved characters is encoded', () => {
  expect(convertPathToUri('/cache/100% #1?.json')).toBe('file:///cache/100%25%20%231%3F.json');
});

test('a file URI is decoded', () => {
  expect(convertUriToPath('file:///tmp/%E8%AB%96%E6%96%87%201.pdf')).toBe('/tmp/論文 1.pdf');
});

test('a content URI is unchanged', () => {
  const uri = 'content://documents/primary%3Anotes.txt';
  expect(convertUriToPath(uri)).toBe(uri);
});
