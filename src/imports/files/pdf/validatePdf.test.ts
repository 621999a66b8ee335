import { FakeFileSystem } from '../../../../test/fakes/FakeFileSystem';
import { prepareBytes } from '../../../../test/fixtures/prepareBytes';
import { createSamplePdf } from '../../../../test/fixtures/samplePdf';

const SMALL_PDF = { pageCount: 2, imageByteCount: 1000 };
const UNCHANGED = [{ path: 'job/input', pageFrom: null, pageTo: null }];

test('a PDF within the limit is validated from a small share of its bytes', async () => {
  const bytes = await createSamplePdf({ pageCount: 10, imageByteCount: 500_000 });
  const fileSystem = new FakeFileSystem();
  const readRange = jest.spyOn(fileSystem, 'readRange');
  await prepareBytes('pdf', bytes, { fileSystem });
  const readByteCount = readRange.mock.calls.reduce((sum, call) => sum + call[2], 0);
  expect(readByteCount).toBeLessThan(bytes.length / 10);
});

test('bytes before the header and after the end marker are accepted', async () => {
  const bytes = Buffer.concat([
    Buffer.from('\r\n'),
    await createSamplePdf(SMALL_PDF),
    Buffer.alloc(5000),
  ]);
  expect(await prepareBytes('pdf', bytes)).toMatchObject(UNCHANGED);
});

test('a truncated PDF fails with unreadable', async () => {
  const bytes = (await createSamplePdf(SMALL_PDF)).subarray(0, 2000);
  await expect(prepareBytes('pdf', bytes)).rejects.toMatchObject({ code: 'unreadable' });
});

test('a PDF truncated after an earlier end marker fails with unreadable', async () => {
  const bytes = Buffer.concat([
    await createSamplePdf(SMALL_PDF),
    Buffer.from('\n20 0 obj\n<< /Len'),
  ]);
  await expect(prepareBytes('pdf', bytes)).rejects.toMatchObject({ code: 'unreadable' });
});

describe.each([
  ['RC4-128', false],
  ['AES-128', false],
  ['AES-128', true],
  ['AES-256', true],
])('with %s, object streams: %s', (algorithm, usesObjectStreams) => {
  const createEncryptedPdf = passwords =>
    createSamplePdf({
      ...SMALL_PDF,
      usesObjectStreams,
      encryption: { algorithm, allowWeakCryptography: true, ...passwords },
    });

  test('a PDF that needs a password fails with passwordProtected', async () => {
    const bytes = await createEncryptedPdf({ ownerPassword: 'owner', userPassword: 'user' });
    await expect(prepareBytes('pdf', bytes)).rejects.toMatchObject({ code: 'passwordProtected' });
  });

  test('a PDF with only an owner password is sent unchanged', async () => {
    const bytes = await createEncryptedPdf({ ownerPassword: 'owner' });
    expect(await prepareBytes('pdf', bytes)).toMatchObject(UNCHANGED);
  });
});

test('a password is found behind a cross-reference table of 7,000 objects', async () => {
  const encryption = { algorithm: 'AES-128', userPassword: 'user' };
  const bytes = await createSamplePdf({ pageCount: 1750, imageByteCount: 0, encryption });
  await expect(prepareBytes('pdf', bytes)).rejects.toMatchObject({ code: 'passwordProtected' });
});
