import { FileError } from '../fileError';
import { readLastSample, readSample } from '../fileSamples';
import type { Preparation } from '../preparation';

const MAX_HEADER_OFFSET = 1024;

/** Returns the text from the first dictionary in `section` to the end of its trailer. */
function extractTrailer(section: string): string {
  const endIndex = section.search(/>>\s*(?:stream|startxref)/);
  return endIndex === -1 ? '' : section.slice(section.indexOf('<<'), endIndex + '>>'.length);
}

/** Returns the source text of the trailer dictionary that has an Encrypt entry, if there is one. */
async function findEncryptedTrailer(
  preparation: Preparation,
  tail: string,
  headerOffset: number,
): Promise<string | undefined> {
  const xrefOffset = /^startxref\s+(\d+)/.exec(tail.slice(tail.lastIndexOf('startxref')))?.[1];
  const sectionOffset = Math.min(
    headerOffset + Number(xrefOffset ?? 0),
    preparation.inputByteCount,
  );
  const sections = [
    // A cross-reference stream, a short table, or the first table of a linearized file.
    await readSample(preparation, sectionOffset),
    // The end of a table that is longer than a sample.
    tail.slice(tail.lastIndexOf('trailer')),
  ];
  return sections.map(extractTrailer).find(trailer => /\/Encrypt[\s<]/.test(trailer));
}

/** Checks a PDF without loading it. Throws `FileError`. */
export async function validatePdf(preparation: Preparation): Promise<{ isEncrypted: boolean }> {
  const headerOffset = (await readSample(preparation, 0)).indexOf('%PDF-');
  if (headerOffset === -1 || headerOffset > MAX_HEADER_OFFSET) {
    throw new FileError('unreadable', 'The input has no PDF header');
  }
  const tail = await readLastSample(preparation);
  const endMarkerIndex = tail.lastIndexOf('%%EOF');
  // A linearized or updated file has an earlier end marker, with objects after it.
  if (endMarkerIndex === -1 || /\d\s+obj\b/.test(tail.slice(endMarkerIndex))) {
    throw new FileError('unreadable', 'The PDF is truncated');
  }
  const trailer = await findEncryptedTrailer(preparation, tail, headerOffset);
  if (trailer !== undefined) {
    const { assertOpensWithoutPassword } = await import('./pdfPassword');
    await assertOpensWithoutPassword(preparation, trailer);
  }
  return { isEncrypted: trailer !== undefined };
}
