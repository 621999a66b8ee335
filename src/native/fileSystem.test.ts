import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { FakeBlobFileSystem } from '../../test/fakes/FakeBlobFileSystem';
import { createRandomId } from '../platform/createRandomId';
import { createFileSystem } from './fileSystem';

let rootDirectory, fs, fileSystem;

beforeEach(async () => {
  rootDirectory = mkdtempSync(`${tmpdir()}/sheaf-files-`);
  fs = new FakeBlobFileSystem();
  fileSystem = createFileSystem({
    fs,
    resolvePath: path => `${rootDirectory}/data/${path}`,
    cacheDirectory: `${rootDirectory}/cache`,
    createId: createRandomId,
  });
  await fileSystem.writeText('job/input', '0123456789');
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

test.each([
  [0, 4, '0123'],
  [8, 4, '89'],
  [10, 4, ''],
  [99, 4, ''],
])('readRange at offset %i with byteCount %i returns "%s"', async (offset, byteCount, expected) => {
  const bytes = await fileSystem.readRange('job/input', offset, byteCount);
  expect(Buffer.from(bytes).toString()).toBe(expected);
});

test('readRange leaves no temporary file', async () => {
  await fileSystem.readRange('job/input', 0, 4);
  expect(readdirSync(`${rootDirectory}/cache/ranges`)).toEqual([]);
});

test('appendBytes keeps every byte value', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  await fileSystem.appendBytes('job/output', bytes.subarray(0, 100));
  await fileSystem.appendBytes('job/output', bytes.subarray(100));
  expect([...(await fileSystem.readRange('job/output', 0, 999))]).toEqual([...bytes]);
});

test.each([
  ['a NUL character', 'speci\0c'],
  ['a byte order mark', '\uFEFFnote'],
  ['CJK and emoji', '睡眠 😴'],
  ['no character', ''],
])('readText returns written text with %s', async (_, text) => {
  await fileSystem.writeText('note', text);
  expect(await fileSystem.readText('note')).toBe(text);
});

test('copyFile replaces an existing file', async () => {
  await fileSystem.writeText('job/copy', 'old');
  await fileSystem.copyFile('job/input', 'job/copy');
  expect(await fileSystem.readText('job/copy')).toBe('0123456789');
});

test('concurrent copies create the parent directory that they share', async () => {
  await Promise.all([
    fileSystem.copyFile('job/input', 'job/chunks/0'),
    fileSystem.copyFile('job/input', 'job/chunks/1'),
  ]);
  expect(await fileSystem.readText('job/chunks/1')).toBe('0123456789');
});

test.each([
  ['readText', []],
  ['readRange', [0, 1]],
  ['copyFile', ['copy']],
  ['hashFile', []],
])('%s rejects with notFound for a missing file', async (method, otherArguments) => {
  await expect(fileSystem[method]('missing', ...otherArguments)).rejects.toMatchObject({
    code: 'notFound',
  });
});

test.each([
  ['getFileSize', null],
  ['listDirectory', []],
  ['removePath', undefined],
])('%s accepts a missing path', async (method, expected) => {
  expect(await fileSystem[method]('missing')).toEqual(expected);
});

test('a write to a full disk rejects with diskFull', async () => {
  fs.isDiskFull = true;
  await expect(fileSystem.writeText('note', 'text')).rejects.toMatchObject({ code: 'diskFull' });
});

test('a range read that the library silently cut short rejects with diskFull', async () => {
  fs.isDiskFull = true;
  await expect(fileSystem.readRange('job/input', 0, 5)).rejects.toMatchObject({
    code: 'diskFull',
  });
});

test('any other failure rejects with ioFailure', async () => {
  await expect(fileSystem.readText('job')).rejects.toMatchObject({ code: 'ioFailure' });
});
