import { readFileSync } from 'node:fs';
import { PDFDict, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { prepareBytes } from '../../../../test/fixtures/prepareBytes';
import { LINK_DESCRIPTION, createSamplePdf } from '../../../../test/fixtures/samplePdf';

const FIVE_PAGES = { pageCount: 5, imageByteCount: 10_000 };
const TWO_PAGE_BYTE_COUNT = 25_000;
const OWNER_PASSWORD = { algorithm: 'AES-128', ownerPassword: 'owner' };

function split(bytes, maxByteCount = TWO_PAGE_BYTE_COUNT, overrides = {}) {
  const limits = { maxCharacterCount: 1, maxByteCount };
  return prepareBytes('pdf', bytes, { limits, ...overrides });
}

function loadChunk(chunk) {
  return PDFDocument.load(chunk.bytes, { throwOnInvalidObject: true, parseSpeed: Infinity });
}

/** Returns the page numbers that the images in the chunk were filled with. */
async function readImageNumbers(chunk) {
  const { context } = await loadChunk(chunk);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter(object => object instanceof PDFRawStream && object.dict.has(PDFName.of('Width')))
    .map(image => image.contents[0]);
}

function replaceText(bytes, pattern, replacement) {
  return Buffer.from(Buffer.from(bytes).toString('latin1').replace(pattern, replacement), 'latin1');
}

test('chunks are consecutive page ranges', async () => {
  expect(await split(await createSamplePdf(FIVE_PAGES))).toMatchObject([
    { pageFrom: 1, pageTo: 2 },
    { pageFrom: 3, pageTo: 4 },
    { pageFrom: 5, pageTo: 5 },
  ]);
});

test.each([
  ['separate resources', {}],
  ['one shared Resources dictionary', { resources: 'shared' }],
  ['inherited resources', { resources: 'inherited' }],
  ['forms that share the Resources dictionary', { resources: 'shared', usesForms: true }],
  ['links between pages', { hasLinks: true }],
  ['object streams', { usesObjectStreams: true }],
  ['only an owner password', { encryption: OWNER_PASSWORD, usesObjectStreams: true }],
])('with %s, a chunk holds the images of its own pages', async (_, options) => {
  const chunks = await split(await createSamplePdf({ ...FIVE_PAGES, ...options }));
  expect(await Promise.all(chunks.map(readImageNumbers))).toEqual([[1, 2], [3, 4], [5]]);
});

test('a form without resources keeps the image that it takes from its page', async () => {
  const bytes = await createSamplePdf({ ...FIVE_PAGES, resources: 'shared', usesForms: true });
  const chunks = await split(replaceText(bytes, /(\/BBox [^\n]*\n)\/Resources/g, '$1%Resources'));
  expect(await readImageNumbers(chunks[0])).toEqual([1, 2]);
});

async function readLinkDescription(chunk) {
  const link = (await loadChunk(chunk)).getPage(0).node.Annots().lookup(0, PDFDict);
  return link.lookup(PDFName.Contents).decodeText();
}

test('an encrypted string keeps its text', async () => {
  // The sample with links and an owner password, encrypted by qpdf: the library encrypts no strings.
  const bytes = readFileSync(`${__dirname}/../../../../test/fixtures/encryptedStrings.pdf`);
  const [chunk] = await split(new Uint8Array(bytes), 2500);
  expect(await readLinkDescription(chunk)).toBe(LINK_DESCRIPTION);
});

test('a string in an encrypted object stream keeps its text', async () => {
  const options = { hasLinks: true, encryption: OWNER_PASSWORD, usesObjectStreams: true };
  const [chunk] = await split(await createSamplePdf({ ...FIVE_PAGES, ...options }));
  expect(await readLinkDescription(chunk)).toBe(LINK_DESCRIPTION);
});

test('each cross-reference entry points at its object', async () => {
  const [chunk] = await split(await createSamplePdf(FIVE_PAGES));
  const text = Buffer.from(chunk.bytes).toString('latin1');
  const entries = [...text.matchAll(/^(\d+) 1\n(\d{10}) 00000 n/gm)];
  expect(entries.map(([, , offset]) => parseInt(text.slice(Number(offset)), 10))).toEqual(
    [...text.matchAll(/^(\d+) 0 obj/gm)].map(([, objectNumber]) => Number(objectNumber)),
  );
});

test('an image that spans several blocks is written whole', async () => {
  const bytes = await createSamplePdf({ pageCount: 2, imageByteCount: 2_500_000 });
  const [, chunk] = await split(bytes, 3_000_000);
  expect(Buffer.from(chunk.bytes).includes(Buffer.alloc(2_500_000, 2))).toBe(true);
});

test('a page above the limit fails with pageTooLarge', async () => {
  await expect(split(await createSamplePdf(FIVE_PAGES), 9000)).rejects.toMatchObject({
    code: 'pageTooLarge',
  });
});

test('a missing page fails with unreadable', async () => {
  const bytes = replaceText(await createSamplePdf(FIVE_PAGES), '/Kids [', '/Kids [ 999 0 R');
  await expect(split(bytes)).rejects.toMatchObject({ code: 'unreadable' });
});

test('a PDF that the device has too little memory for fails with tooLargeToSplit', async () => {
  const bytes = await createSamplePdf(FIVE_PAGES);
  await expect(
    split(bytes, TWO_PAGE_BYTE_COUNT, { totalMemoryBytes: 2 * bytes.length }),
  ).rejects.toMatchObject({ code: 'tooLargeToSplit' });
});

test('the chunks of any PDF are within the limit and hold every page', async () => {
  const optionsArbitrary = fc.record({
    pageCount: fc.integer({ min: 8, max: 20 }),
    imageByteCount: fc.integer({ min: 1500, max: 3000 }),
    resources: fc.constantFrom('separate', 'shared', 'inherited'),
    usesForms: fc.boolean(),
    hasLinks: fc.boolean(),
    usesObjectStreams: fc.boolean(),
  });
  const limitArbitrary = fc.integer({ min: 5000, max: 12_000 });
  await fc.assert(
    fc.asyncProperty(optionsArbitrary, limitArbitrary, async (options, maxByteCount) => {
      let pageCount = 0;
      for (const chunk of await split(await createSamplePdf(options), maxByteCount)) {
        expect(chunk.bytes).toHaveLength(chunk.byteSize);
        expect(chunk.byteSize).toBeLessThanOrEqual(maxByteCount);
        pageCount += (await loadChunk(chunk)).getPageCount();
        expect(chunk.pageTo).toBe(pageCount);
      }
      expect(pageCount).toBe(options.pageCount);
    }),
    { seed: 6, numRuns: 30 },
  );
});
