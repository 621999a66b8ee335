import { appendSharedText } from './appendSharedText';
import { EMPTY_CONTENT, MAX_LINK_COUNT, MAX_TEXT_LENGTH } from './draft';
import { DraftError } from './draftError';

const LINK = 'https://example.com/a';
const OTHER_LINK = 'https://example.com/b';

function appendText(content: object, text: string) {
  return appendSharedText({ ...EMPTY_CONTENT, ...content }, text);
}

test('a link goes to the link field and leaves the text', () => {
  expect(appendText({ text: 'Note' }, LINK)).toMatchObject({ text: 'Note', linkField: LINK });
});

test('text follows the existing text as a new paragraph', () => {
  expect(appendText({ text: 'First' }, 'Second').text).toBe('First\n\nSecond');
});

test('a second link does not replace the first', () => {
  expect(appendText({ linkField: LINK }, OTHER_LINK)).toMatchObject({
    linkField: LINK,
    links: [OTHER_LINK],
  });
});

test('the same link is not added twice', () => {
  expect(appendText({ linkField: LINK }, LINK).links).toEqual([]);
});

test('the title of an added link does not rename the existing text', () => {
  expect(appendText({ text: 'Note' }, `Sleep study\n${LINK}`)).toMatchObject({
    title: '',
    text: 'Note\n\nSleep study',
  });
});

test.each([
  ['nothingToPaste', {}, ' \n'],
  ['textTooLong', { text: 'a' }, 'a'.repeat(MAX_TEXT_LENGTH)],
  ['invalidLink', { linkField: LINK }, 'data:text/plain,a'],
  ['tooManyLinks', { links: Array.from({ length: MAX_LINK_COUNT }, (_, n) => LINK + n) }, LINK],
] as const)('refuses with code %s', (code, content, text) => {
  expect(() => appendText(content, text)).toThrow(new DraftError(code));
});
