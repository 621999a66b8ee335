import { PDFDocument } from '@cantoo/pdf-lib';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { FileError } from '../fileError';
import { SAMPLE_BYTE_COUNT, readLastSample, readSample } from '../fileSamples';
import type { Preparation } from '../preparation';

/** Samples overlap by more than the size of an encryption dictionary. */
const SAMPLE_OVERLAP_BYTE_COUNT = 8 * 1024;

/** Returns the source text of an indirect object, or '' if the file has none of that number. */
async function findObjectSource(preparation: Preparation, objectNumber: string): Promise<string> {
  const { inputByteCount } = preparation;
  const pattern = new RegExp(`\\b${objectNumber}\\s+\\d+\\s+obj\\b.*?endobj`, 's');
  const stepByteCount = SAMPLE_BYTE_COUNT - SAMPLE_OVERLAP_BYTE_COUNT;
  // Writers put the encryption dictionary last or first, so the search seldom goes further.
  let match = pattern.exec(await readLastSample(preparation));
  for (let offset = 0; match === null && offset < inputByteCount; offset += stepByteCount) {
    match = pattern.exec(await readSample(preparation, offset));
    await preparation.completeStep(0);
  }
  return match?.[0] ?? '';
}

/**
 * A PDF with only an owner password opens with the empty password. The library tries that on a
 * document that holds nothing but the input's encryption dictionary and `trailer`.
 */
export async function assertOpensWithoutPassword(
  preparation: Preparation,
  trailer: string,
): Promise<void> {
  const objectNumber = /\/Encrypt\s+(\d+)/.exec(trailer)?.[1];
  const encryptionObject = objectNumber ? await findObjectSource(preparation, objectNumber) : '';
  const bytes = latin1fromString(`%PDF-1.7\n${encryptionObject}\ntrailer\n${trailer}\n`);
  try {
    await PDFDocument.load(bytes, { password: '', updateMetadata: false });
  } catch (error) {
    // Any other error means encryption that the library cannot read, and the provider might.
    if (error instanceof Error && /password/i.test(error.message)) {
      throw new FileError('passwordProtected', 'The PDF does not open with the empty password');
    }
  }
}
