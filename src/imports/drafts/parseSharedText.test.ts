import fc from 'fast-check';
import { EMPTY_CONTENT, MAX_LINK_COUNT } from './draft';
import { parseSharedText } from './parseSharedText';

const LINK = 'https://example.com/sleep';
const PARAGRAPH = 'Street trees cooled the block most where the canopy was dense. '.repeat(20);

function listLinks(count: number) {
  return Array.from({ length: count }, (_, index) => `https://example.com/${index}`);
}

function expectContent(text: string, content: object) {
  expect(parseSharedText(text)).toEqual({ ...EMPTY_CONTENT, ...content });
}

test.each(['\n', '\r\n', '\r', '\n\n', ' ', ' - ', ': ', '\u00a0', '\u3000', '\u2028'])(
  'a short line, then %j, then a link is a titled link',
  separator => {
    expectContent(`Sleep study${separator}${LINK}`, { title: 'Sleep study', linkField: LINK });
  },
);

test('a title keeps its closing parenthesis', () => {
  expectContent(`Sleep (2024) (${LINK})`, { title: 'Sleep (2024)', linkField: LINK });
});

test.each([
  '“Naps restore attention”',
  '"Naps help."',
  'Naps help.',
  '“Naps help.” Ada',
  '「昼寝は有効」',
])('the sentence %j before a link stays text', quotation => {
  expectContent(`${quotation}\n ${LINK}`, { text: quotation, linkField: LINK });
});

test.each([`  ${LINK} \n`, 'example.com/sleep', `${LINK}.`, `${LINK}。`, `\ufeff<${LINK}>`])(
  '%j is the link alone',
  text => {
    expectContent(text, { linkField: LINK });
  },
);

test('a repeated link counts once', () => {
  const links = listLinks(19);
  expectContent([...links, links[4]].join('\n'), { links });
});

test('numbers and bullets before links are not text', () => {
  const links = listLinks(3);
  expectContent(`1. ${links[0]}\n2) ${links[1]}\n• ${links[2]}`, { links });
});

test('a number after a link is text', () => {
  expectContent(`${LINK} 42.`, { text: `${LINK} 42.`, linkField: LINK });
});

test('a link inside a sentence stays in the text', () => {
  const text = `Compare ${LINK} with our data`;
  expectContent(text, { text, linkField: LINK });
});

test('a long list of titled links keeps the list and every link', () => {
  const links = listLinks(60);
  const text = links.map(link => `A page with a rather long title\n${link}`).join('\n\n');
  expectContent(text, { text, links });
});

test('the links that a document cites do not become sources', () => {
  const text = `${PARAGRAPH}${LINK} ${PARAGRAPH}https://example.com/b`;
  expectContent(text, { text });
});

test('the link after a long quotation is kept', () => {
  expectContent(`${PARAGRAPH}\n${LINK}`, { text: PARAGRAPH.trim(), linkField: LINK });
});

test('more links than the limit stay text', () => {
  const text = listLinks(MAX_LINK_COUNT + 1).join('\n');
  expectContent(text, { text });
});

test('a local URL goes to the link field, which refuses it', () => {
  expectContent('file:///notes.txt', { linkField: 'file:///notes.txt' });
});

test('prose that starts like a scheme is text', () => {
  expectContent('Data: 42 sensors', { text: 'Data: 42 sensors' });
});

test('no word of the input is dropped', () => {
  const word = fc.stringMatching(/^[a-z]{1,8}$/);
  const token = fc.oneof(
    word,
    word.map(name => ` https://${name}.com/ `),
    fc.constantFrom(' ', '\n', '\r\n', '. ', '“', '”', '(', ')', '。', ' - '),
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 12 }), tokens => {
      const input = tokens.join('');
      const output = Object.values(parseSharedText(input)).join(' ');
      const missingWords = input.match(/[a-z]+/g)?.filter(name => !output.includes(name));
      expect(missingWords ?? []).toEqual([]);
    }),
    { seed: 7, numRuns: 500 },
  );
});
