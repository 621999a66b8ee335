import { FakeClock } from '../../../test/fakes/FakeClock';
import { FakeFileSystem } from '../../../test/fakes/FakeFileSystem';
import { prepareBytes } from '../../../test/fixtures/prepareBytes';
import { DEFAULT_CHUNK_LIMITS, PROVIDER_SOURCE_LIMITS } from '../../settings/chunkLimits';
import { FILE_EXTENSIONS } from './fileFormats';
import { MAX_CHUNK_COUNT } from './preparation';
import { TEXT_BLOCK_BYTE_COUNT } from './prepareText';

const CLEAN_TEXT = 'Café 研究 😀\nsecond line\n\nNext paragraph.\n\nLast one.\n';
const LONG_TEXT = 'A paragraph.\n\n'.repeat(30_000);
const ZIP_BYTES = Buffer.from('PK\x03\x04 entries PK\x05\x06', 'latin1');

const limitCharacters = maxCharacterCount => ({
  limits: { ...DEFAULT_CHUNK_LIMITS, maxCharacterCount },
});

async function prepareTexts(bytes, overrides) {
  const chunks = await prepareBytes('txt', bytes, overrides);
  return chunks.map(chunk => Buffer.from(chunk.bytes).toString());
}

describe('text', () => {
  test('a chunk reports its size in bytes and in characters', async () => {
    expect(await prepareBytes('txt', Buffer.from('Café'))).toMatchObject([
      { byteSize: 5, characterCount: 4, pageFrom: null, pageTo: null },
    ]);
  });

  test.each([
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${CLEAN_TEXT}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le').swap16()],
    ['CRLF line ends', Buffer.from(CLEAN_TEXT.replaceAll('\n', '\r\n'))],
    ['CR line ends', Buffer.from(CLEAN_TEXT.replaceAll('\n', '\r'))],
  ])('%s gives the same chunks as the clean file', async (_, bytes) => {
    expect(await prepareTexts(bytes, limitCharacters(30))).toEqual([
      'Café 研究 😀\nsecond line\n\n',
      'Next paragraph.\n\nLast one.\n',
    ]);
  });

  test.each([
    ['a character', '😀', '😀'],
    ['a CRLF', '\r\n', '\n'],
  ])('%s that spans two blocks is read once', async (_, sequence, expectedSequence) => {
    const prefix = 'x'.repeat(TEXT_BLOCK_BYTE_COUNT - 1);
    expect(await prepareTexts(Buffer.from(`${prefix}${sequence}y`))).toEqual([
      `${prefix}${expectedSequence}y`,
    ]);
  });

  test.each([
    ['Windows-1252', Buffer.from('Café au lait', 'latin1')],
    ['UTF-8 cut inside a character', Buffer.from('研究').subarray(0, 5)],
    ['an invalid byte in a later block', Buffer.from(`${LONG_TEXT}\xff`, 'latin1')],
    ['UTF-16 with a lone surrogate', Buffer.from('\ufeffa\ud800b', 'utf16le')],
    ['UTF-16 without a BOM', Buffer.from('Plain words', 'utf16le')],
    ['UTF-32', Buffer.from([0xff, 0xfe, 0, 0, 0x41, 0, 0, 0])],
  ])('%s fails with invalidEncoding', async (_, bytes) => {
    await expect(prepareTexts(bytes)).rejects.toMatchObject({ code: 'invalidEncoding' });
  });

  test.each(['\ufeff', ' \n\n'])('%j fails with unreadable', async text => {
    await expect(prepareTexts(Buffer.from(text))).rejects.toMatchObject({ code: 'unreadable' });
  });

  test('white space above the limit makes no blank chunk', async () => {
    const texts = await prepareTexts(Buffer.from(`a${' '.repeat(50)}b`), limitCharacters(10));
    expect(texts.map(text => text.trim())).toEqual(['a', 'b']);
  });

  test('without limits, long text stays in one chunk', async () => {
    expect(await prepareTexts(Buffer.from(LONG_TEXT), { limits: null })).toEqual([LONG_TEXT]);
  });

  test('more chunks than any notebook holds fail with tooManyChunks', async () => {
    const bytes = Buffer.from('x'.repeat(10 * MAX_CHUNK_COUNT + 1));
    await expect(prepareTexts(bytes, limitCharacters(10))).rejects.toMatchObject({
      code: 'tooManyChunks',
    });
  });
});

describe('files that are sent unchanged', () => {
  test.each([
    ['docx', ZIP_BYTES],
    ['pptx', ZIP_BYTES],
    ['epub', ZIP_BYTES],
    ['csv', Buffer.from('name;caf\xe9\r\n', 'latin1')],
    ['jpg', Buffer.from('\xff\xd8\xff\xe0 JFIF', 'latin1')],
    ['jpg', Buffer.from('\x89PNG under another name', 'latin1')],
    ['heic', Buffer.from('\0\0\0\x18ftypheic')],
    ['mp3', Buffer.from('ID3\x04 tags')],
    ['mp3', Buffer.from('\0\0\xff\xfb frame', 'latin1')],
    ['wav', Buffer.from('RIFF\0\0\0\0WAVE')],
    ['mp4', Buffer.from('\0\0\0\nftypisom')],
  ])('%s is its own chunk, whatever the limits', async (extension, bytes) => {
    const limits = { maxCharacterCount: 2, maxByteCount: 2 };
    expect(await prepareBytes(extension, bytes, { limits })).toMatchObject([
      { path: 'job/input', byteSize: bytes.length },
    ]);
  });

  test('a file above the provider’s limit fails with fileTooLarge', async () => {
    const fileSystem = new FakeFileSystem();
    fileSystem.getFileSize = async () => PROVIDER_SOURCE_LIMITS.maxByteCount + 1;
    await expect(prepareBytes('docx', ZIP_BYTES, { fileSystem })).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
  });

  test.each(FILE_EXTENSIONS)('an empty %s file fails with unreadable', async extension => {
    await expect(prepareBytes(extension, new Uint8Array())).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  test.each(['pdf', 'docx', 'png', 'mp3'])(
    'HTML saved as %s fails with unreadable',
    async extension => {
      const bytes = Buffer.from('<!doctype html><title>Sign in</title>');
      await expect(prepareBytes(extension, bytes)).rejects.toMatchObject({ code: 'unreadable' });
    },
  );

  test('a truncated DOCX fails with unreadable', async () => {
    await expect(prepareBytes('docx', ZIP_BYTES.subarray(0, 10))).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  test('a DOCX with a password fails with passwordProtected', async () => {
    const bytes = Buffer.concat([
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      Buffer.from('EncryptedPackage', 'utf16le'),
    ]);
    await expect(prepareBytes('docx', bytes)).rejects.toMatchObject({ code: 'passwordProtected' });
  });
});

describe('a long preparation', () => {
  test('reports progress after each block', async () => {
    const fractions = [];
    const bytes = Buffer.alloc(4 * TEXT_BLOCK_BYTE_COUNT, 'line\n');
    await prepareTexts(bytes, { onProgress: fraction => fractions.push(fraction) });
    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('waits for a timer after it has blocked for a frame', async () => {
    const clock = new FakeClock();
    let elapsedMs = 0;
    clock.getMonotonicTime = () => elapsedMs;
    clock.setTimer = jest.fn(callback => callback());
    await prepareTexts(Buffer.from('text'), { clock, onProgress: () => (elapsedMs += 16) });
    expect(clock.setTimer).toHaveBeenCalledTimes(1);
  });

  test('stops on abort, and leaves only the input', async () => {
    const fileSystem = new FakeFileSystem();
    const controller = new AbortController();
    const preparation = prepareTexts(Buffer.from(LONG_TEXT), {
      ...limitCharacters(10_000),
      fileSystem,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(preparation).rejects.toThrow('aborted');
    expect([...fileSystem.files.keys()]).toEqual(['job/input']);
  });

  test('replaces the chunks of an interrupted run', async () => {
    const fileSystem = new FakeFileSystem();
    await fileSystem.writeText('job/chunks/0.txt', 'stale');
    expect(await prepareTexts(Buffer.from('new'), { fileSystem, limits: null })).toEqual(['new']);
  });
});
