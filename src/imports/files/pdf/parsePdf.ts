import { PDFName, PDFNumber, PDFParser, PDFRawStream, type PDFContext } from '@cantoo/pdf-lib';
import { latin1fromString } from '@exodus/bytes/single-byte.js';

/** The parser yields to the UI after this many objects. */
const OBJECTS_PER_TICK = 50;

const STREAM_KEYWORD = latin1fromString('stream');
const END_PREFIX = latin1fromString('end');
const MAX_LINE_END_LENGTH = 2;

function hasBytesAt(bytes: Uint8Array, offset: number, expectedBytes: Uint8Array): boolean {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}

/**
 * Many PDFs state a stream's length in a later object. The library then compares five keywords at
 * every byte, which takes minutes on Hermes, and drops a last content byte that is a CR.
 */
class StreamSearchParser extends PDFParser {
  private readonly input: Uint8Array;

  constructor(input: Uint8Array) {
    super(input, OBJECTS_PER_TICK);
    this.input = input;
  }

  /** Returns the offset of the matching `endstream`. A stream can contain another PDF. */
  protected override findEndOfStreamFallback(): number {
    const findCandidate = (offset: number) => this.input.indexOf(STREAM_KEYWORD[0] ?? 0, offset);
    let depth = 1;
    for (
      let index = findCandidate(this.bytes.offset());
      index !== -1;
      index = findCandidate(index + 1)
    ) {
      if (
        this.input[index + 1] === STREAM_KEYWORD[1] &&
        hasBytesAt(this.input, index, STREAM_KEYWORD)
      ) {
        depth += hasBytesAt(this.input, index - END_PREFIX.length, END_PREFIX) ? -1 : 1;
        if (depth === 0) {
          this.bytes.moveTo(index + STREAM_KEYWORD.length);
          return index - END_PREFIX.length;
        }
      }
    }
    throw new Error(`The stream at offset ${this.bytes.offset()} has no end`);
  }
}

function removeLineEnd(stream: PDFRawStream): void {
  const length = stream.dict.lookup(PDFName.Length);
  if (
    length instanceof PDFNumber &&
    stream.contents.length - length.asNumber() <= MAX_LINE_END_LENGTH
  ) {
    stream.updateContents(stream.contents.subarray(0, length.asNumber()));
  }
}

/** Returns the objects of a PDF, without decrypting them. */
export async function parsePdf(bytes: Uint8Array): Promise<PDFContext> {
  const context = await new StreamSearchParser(bytes).parseDocument();
  for (const [, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) {
      removeLineEnd(object);
    }
  }
  return context;
}
