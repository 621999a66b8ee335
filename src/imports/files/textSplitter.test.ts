import fc from 'fast-check';
import { TextSplitter } from './textSplitter';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };

function split(
  text,
  { maxCharacterCount = 1e6, maxByteCount = 1e6, isMarkdown = true, blockLength = 1e6 },
) {
  const splitter = new TextSplitter({ maxCharacterCount, maxByteCount }, { isMarkdown });
  const chunks = [];
  for (let offset = 0; offset < text.length; offset += blockLength) {
    const end = offset + blockLength;
    chunks.push(...splitter.splitBlock(text.slice(offset, end), end >= text.length));
  }
  return chunks;
}

test('text at the limit stays whole', () => {
  expect(split('abc\n\ndef', { maxCharacterCount: 8 })).toEqual(['abc\n\ndef']);
});

test('a paragraph that fits in the next chunk moves there whole', () => {
  expect(split('One.\n\nTwo.\nThree.\n\nFour.', { maxCharacterCount: 14 })).toEqual([
    'One.\n\n',
    'Two.\nThree.\n\n',
    'Four.',
  ]);
});

test('a paragraph above the limit is cut at a line, and stays with its heading', () => {
  expect(split('# A\n\nOne. Two.\nThree. Four.\n', { maxCharacterCount: 20 })).toEqual([
    '# A\n\nOne. Two.\n',
    'Three. Four.\n',
  ]);
});

test('a Markdown heading moves with the paragraph below it', () => {
  expect(split('Intro.\n\n## Next\n\nBody text.', { maxCharacterCount: 20 })).toEqual([
    'Intro.\n\n',
    '## Next\n\nBody text.',
  ]);
});

test('a line above the limit is cut at a sentence', () => {
  expect(split('“It is 3.5 m.” Is it? Yes it is.', { maxCharacterCount: 18 })).toEqual([
    '“It is 3.5 m.” ',
    'Is it? Yes it is.',
  ]);
});

test('CJK text without spaces is cut at a sentence', () => {
  expect(split('今日は晴れ。明日は雨です。', { maxCharacterCount: 9 })).toEqual([
    '今日は晴れ。',
    '明日は雨です。',
  ]);
});

test('the byte limit counts UTF-8 bytes', () => {
  expect(split('一二三四五', { maxByteCount: 10 })).toEqual(['一二三', '四五']);
});

test.each(['😀', '👩‍👩‍👧', '🇯🇵', 'e\u0301'])('%s at the limit is not cut', grapheme => {
  const prefix = 'x'.repeat(20);
  const maxCharacterCount = prefix.length + grapheme.length - 1;
  expect(split(`${prefix}${grapheme}y`, { maxCharacterCount })).toEqual([prefix, `${grapheme}y`]);
});

test('a final line break does not become a chunk of its own', () => {
  expect(split('abcdef\n', { maxCharacterCount: 6 })).toEqual(['abcde', 'f\n']);
});

describe('Markdown code fences', () => {
  test.each(['```js\na\n\nb\n```\n', '~~~\na\n\nb\n~~~\n', '````\n```\n\nb\n````\n'])(
    '%j stays whole where it fits',
    fence => {
      expect(split(`Intro\n${fence}`, { maxCharacterCount: fence.length + 1 })).toEqual([
        'Intro\n',
        fence,
      ]);
    },
  );

  test('the end of a fence that was cut does not open another', () => {
    const secondFence = '```\nc\n\nd\n```\n';
    const text = `\`\`\`\naaaaaaaaaaaa\n\nbbbb\n\`\`\`\n\n${secondFence}`;
    expect(split(text, { maxCharacterCount: 19 }).at(-1)).toBe(secondFence);
  });

  test('backticks have no meaning in plain text', () => {
    expect(
      split('Intro\n```\na\n\nb\n```\n', { maxCharacterCount: 14, isMarkdown: false }),
    ).toEqual(['Intro\n```\na\n\n', 'b\n```\n']);
  });
});

describe('any text', () => {
  const token = fc.oneof(
    fc.constantFrom('\n', '\n\n', ' ', '. ', '。', '\n```\n', '\n~~~\n', '👩‍👩‍👧', '語', 'word'),
    fc.string({ unit: 'binary', maxLength: 30 }),
  );
  const textArbitrary = fc
    .array(token, { maxLength: 200, size: 'max' })
    .map(tokens => tokens.join(''));
  const optionsArbitrary = fc.record({
    maxCharacterCount: fc.integer({ min: 4, max: 120 }),
    maxByteCount: fc.integer({ min: 8, max: 300 }),
    isMarkdown: fc.boolean(),
    blockLength: fc.integer({ min: 1, max: 500 }),
  });
  const assertProperty = predicate =>
    fc.assert(fc.property(textArbitrary, optionsArbitrary, predicate), PROPERTY_OPTIONS);

  test('has chunks that are within both limits', () => {
    assertProperty((text, options) => {
      for (const chunk of split(text, options)) {
        expect(chunk.length).toBeLessThanOrEqual(options.maxCharacterCount);
        expect(Buffer.byteLength(chunk)).toBeLessThanOrEqual(options.maxByteCount);
      }
    });
  });

  test('has chunks that join to the input after each is encoded', () => {
    assertProperty((text, options) => {
      const encodedChunks = split(text, options).map(chunk => Buffer.from(chunk));
      expect(Buffer.concat(encodedChunks).toString()).toBe(text);
    });
  });

  test('is split the same way for every block length', () => {
    assertProperty((text, options) => {
      expect(split(text, options)).toEqual(split(text, { ...options, blockLength: 1e6 }));
    });
  });
});
