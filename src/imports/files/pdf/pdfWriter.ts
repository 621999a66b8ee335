import { PDFRawStream, type PDFObject, type PDFRef } from '@cantoo/pdf-lib';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { PDF_BLOCK_BYTE_COUNT } from './loadPdf';

/** Objects keep the numbers that they have in the input. */
export type PdfObjects = Map<PDFRef, PDFObject>;

const HEADER = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n';
const OBJECT_END = '\nendobj\n';

/** An upper bound on the header and the trailer. */
export const FILE_OVERHEAD_BYTE_COUNT = 200;

function formatObjectStart(ref: PDFRef): string {
  return `${ref.objectNumber} ${ref.generationNumber} obj\n`;
}

/** Each entry is a subsection of its own, since the object numbers of a chunk have gaps. */
function formatXrefEntry(ref: PDFRef, offset: number): string {
  const generation = String(ref.generationNumber).padStart(5, '0');
  return `${ref.objectNumber} 1\n${String(offset).padStart(10, '0')} ${generation} n \n`;
}

/** Returns the number of bytes that the object adds to a file. */
export function measureObject(ref: PDFRef, object: PDFObject): number {
  return (
    object.sizeInBytes() + (formatObjectStart(ref) + OBJECT_END + formatXrefEntry(ref, 0)).length
  );
}

function serializeObject(object: PDFObject): Uint8Array {
  const bytes = new Uint8Array(object.sizeInBytes());
  object.copyBytesInto(bytes, 0);
  return bytes;
}

/** A stream's content is a view of the input, not a copy. */
function serializeIndirectObject(ref: PDFRef, object: PDFObject): Uint8Array[] {
  const start = latin1fromString(formatObjectStart(ref));
  if (!(object instanceof PDFRawStream)) {
    return [start, serializeObject(object), latin1fromString(OBJECT_END)];
  }
  object.updateDict();
  return [
    start,
    serializeObject(object.dict),
    latin1fromString('\nstream\n'),
    object.contents,
    latin1fromString(`\nendstream${OBJECT_END}`),
  ];
}

function* serializeFile(objects: PdfObjects, catalogRef: PDFRef): Generator<Uint8Array> {
  const entries = [...objects].sort(
    ([first], [second]) => first.objectNumber - second.objectNumber,
  );
  let offset = HEADER.length;
  let xref = 'xref\n0 1\n0000000000 65535 f \n';
  yield latin1fromString(HEADER);
  for (const [ref, object] of entries) {
    xref += formatXrefEntry(ref, offset);
    for (const bytes of serializeIndirectObject(ref, object)) {
      offset += bytes.length;
      yield bytes;
    }
  }
  const size = (entries[entries.length - 1]?.[0].objectNumber ?? 0) + 1;
  const trailer = `trailer\n<< /Size ${size} /Root ${catalogRef} >>\nstartxref\n${offset}\n%%EOF\n`;
  yield latin1fromString(xref + trailer);
}

/**
 * Yields a PDF file in blocks, where the library's writer would hold all of it in memory. A block
 * is valid until the next one is requested.
 */
export function* serializeInBlocks(objects: PdfObjects, catalogRef: PDFRef): Generator<Uint8Array> {
  const block = new Uint8Array(PDF_BLOCK_BYTE_COUNT);
  let blockLength = 0;
  for (let bytes of serializeFile(objects, catalogRef)) {
    while (blockLength + bytes.length > block.length) {
      const fittingLength = block.length - blockLength;
      block.set(bytes.subarray(0, fittingLength), blockLength);
      yield block;
      bytes = bytes.subarray(fittingLength);
      blockLength = 0;
    }
    block.set(bytes, blockLength);
    blockLength += bytes.length;
  }
  yield block.subarray(0, blockLength);
}
