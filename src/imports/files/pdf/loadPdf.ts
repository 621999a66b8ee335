import {
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFStream,
  PDFString,
  type LoadOptions,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { FileError } from '../fileError';
import type { Preparation } from '../preparation';

export const PDF_BLOCK_BYTE_COUNT = 1024 * 1024;

/** The parser yields to the UI after this many objects. */
const OBJECTS_PER_TICK = 100;

async function readInput(preparation: Preparation, endFraction: number): Promise<Uint8Array> {
  const { fileSystem, inputPath, inputByteCount } = preparation;
  const bytes = new Uint8Array(inputByteCount);
  for (let offset = 0; offset < inputByteCount; offset += PDF_BLOCK_BYTE_COUNT) {
    bytes.set(await fileSystem.readRange(inputPath, offset, PDF_BLOCK_BYTE_COUNT), offset);
    await preparation.completeStep((endFraction * offset) / inputByteCount);
  }
  // As in a Node Buffer, `slice` returns a view, so parsed streams share the input's memory.
  return Object.assign(bytes, { slice: bytes.subarray });
}

/** The library leaves a decrypted string unescaped, and would write it as invalid syntax. */
function escapeStrings(object: PDFObject): PDFObject {
  if (object instanceof PDFString) {
    return PDFHexString.fromBytes(latin1fromString(object.asString()));
  }
  const container = object instanceof PDFStream ? object.dict : object;
  if (container instanceof PDFDict) {
    container.entries().forEach(([key, value]) => container.set(key, escapeStrings(value)));
  } else if (container instanceof PDFArray) {
    container.asArray().forEach((element, index) => container.set(index, escapeStrings(element)));
  }
  return object;
}

async function parseObjects(bytes: Uint8Array, options: LoadOptions): Promise<PDFContext> {
  const document = await PDFDocument.load(bytes, {
    ...options,
    parseSpeed: OBJECTS_PER_TICK,
    updateMetadata: false,
  });
  return document.context;
}

async function parseEncryptedObjects(bytes: Uint8Array): Promise<PDFContext> {
  const context = await parseObjects(bytes, { password: '' });
  // Only these have encrypted strings. The others are inside encrypted object streams.
  const topLevelContext = await parseObjects(bytes, { ignoreEncryption: true });
  for (const [ref] of topLevelContext.enumerateIndirectObjects()) {
    const object = context.lookup(ref);
    if (object !== undefined) {
      context.assign(ref, escapeStrings(object));
    }
  }
  return context;
}

/** Returns the PDF's objects, decrypted. Progress runs from 0 to `endFraction`. */
export async function loadPdf(
  preparation: Preparation,
  { isEncrypted, endFraction }: { isEncrypted: boolean; endFraction: number },
): Promise<PDFContext> {
  const bytes = await readInput(preparation, endFraction);
  try {
    return await (isEncrypted ? parseEncryptedObjects(bytes) : parseObjects(bytes, {}));
  } catch {
    throw new FileError('unreadable', 'The PDF cannot be parsed');
  }
}
