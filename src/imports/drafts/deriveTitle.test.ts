import { deriveTitle } from './deriveTitle';

test('takes the first line that is not blank', () => {
  expect(deriveTitle('\n  Sleep   study \r\nBody', 20)).toBe('Sleep study');
});

test('drops a Markdown heading mark', () => {
  expect(deriveTitle('## Sleep study', 20)).toBe('Sleep study');
});

test('shortens a long line at a word boundary', () => {
  expect(deriveTitle('Street trees cooled the block', 22)).toBe('Street trees cooled…');
});

test('does not cut an emoji sequence', () => {
  expect(deriveTitle('東京👩‍🔬👩‍🔬👩‍🔬', 10)).toBe('東京👩‍🔬…');
});
