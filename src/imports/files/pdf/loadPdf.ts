import {
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFHexString,
  PDFStream,
  PDFString,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { FileError } from '../fileError';
import type { Preparation } from '../preparation';
import { parsePdf } from './parsePdf';

export const PDF_BLOCK_BYTE_COUNT = 1024 * 1024;

/** Decryption is slow, so the parser yields to the UI after about this many bytes. */
const DECRYPTED_BYTES_PER_TICK = 32 * 1024;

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

async function decryptPdf(bytes: Uint8Array, encryptedContext: PDFContext): Promise<PDFContext> {
  const objects = encryptedContext.enumerateIndirectObjects();
  const { context } = await PDFDocument.load(bytes, {
    password: '',
    parseSpeed: Math.ceil((objects.length * DECRYPTED_BYTES_PER_TICK) / bytes.length),
    updateMetadata: false,
  });
  // Only these objects had encrypted strings. The others were inside encrypted object streams.
  for (const [ref] of objects) {
    const object = context.lookup(ref);
    if (object !== undefined) {
      context.assign(ref, escapeStrings(object));
    }
  }
  return context;
}

/** Returns the PDF's objects, decrypted. Progress runs from 0 to `endFraction`. */
export async function loadPdf(preparation: Preparation, endFraction: number): Promise<PDFContext> {
  const bytes = await readInput(preparation, endFraction);
  try {
    const context = await parsePdf(bytes);
    return context.trailerInfo.Encrypt ? await decryptPdf(bytes, context) : context;
  } catch {
    throw new FileError('unreadable', 'The PDF cannot be parsed');
  }
}
