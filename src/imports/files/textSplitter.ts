import { graphemeSegments } from 'unicode-segmenter/grapheme';
import type { ChunkLimits } from '../../settings/chunkLimits';
import { findCodeFences, findEnclosingFence, type CodeFence } from './codeFences';

/** A chunk can end where `pattern` ends. */
interface BoundaryRule {
  pattern: RegExp;
  /** Excludes the boundaries inside a Markdown code fence or right after a heading. */
  keepsBlocksWhole: boolean;
}

const PARAGRAPH_END = /\n\s*\n/g;
const LINE_END = /\n(?:\s*\n)?/g;
const SENTENCE_END = /[.!?…।]["'”’)\]]?\s+|[。！？][」』）”]?\s*/g;

/** Most preferred first. */
const BOUNDARY_RULES: BoundaryRule[] = [
  { pattern: PARAGRAPH_END, keepsBlocksWhole: true },
  { pattern: LINE_END, keepsBlocksWhole: true },
  { pattern: PARAGRAPH_END, keepsBlocksWhole: false },
  { pattern: LINE_END, keepsBlocksWhole: false },
  { pattern: SENTENCE_END, keepsBlocksWhole: false },
];

const MAX_BYTES_PER_CODE_UNIT = 3;
/** In code units. Far longer than any emoji sequence. */
const GRAPHEME_SEARCH_LENGTH = 1024;

function getUtf8ByteCount(codeUnit: number): number {
  const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
  if (codeUnit < 0x80) {
    return 1;
  }
  return codeUnit < 0x800 || isSurrogate ? 2 : 3;
}

/** Returns the largest `end` for which `text.slice(start, end)` is within both limits. */
function findFittingEnd(text: string, start: number, limits: ChunkLimits): number {
  const maxEnd = Math.min(text.length, start + limits.maxCharacterCount);
  if ((maxEnd - start) * MAX_BYTES_PER_CODE_UNIT <= limits.maxByteCount) {
    return maxEnd;
  }
  let byteCount = 0;
  for (let index = start; index < maxEnd; index++) {
    byteCount += getUtf8ByteCount(text.charCodeAt(index));
    if (byteCount > limits.maxByteCount) {
      return index;
    }
  }
  return maxEnd;
}

function isHeadingEnd(text: string, lineEndIndex: number): boolean {
  const lineStart = text.lastIndexOf('\n', lineEndIndex - 1) + 1;
  return text[lineStart] === '#' && /^#{1,6} /.test(text.slice(lineStart, lineEndIndex));
}

/**
 * Returns the range between two boundaries of `rule` that contains the code unit at `index`.
 * `fences` is `null` for plain text.
 */
function findEnclosingSegment(
  text: string,
  index: number,
  rule: BoundaryRule,
  fences: CodeFence[] | null,
): { start: number; end: number } {
  let start = 0;
  // Trailing white space belongs to the last segment.
  const lastContentIndex = text.trimEnd().length - 1;
  for (const match of text.matchAll(rule.pattern)) {
    const boundary = match.index + match[0].length;
    if (boundary > lastContentIndex) {
      break;
    }
    const dividesBlock =
      rule.keepsBlocksWhole &&
      fences !== null &&
      (findEnclosingFence(fences, boundary) !== undefined || isHeadingEnd(text, match.index));
    if (!dividesBlock) {
      if (boundary > index) {
        return { start, end: boundary };
      }
      start = boundary;
    }
  }
  return { start, end: text.length };
}

/** Returns the last boundary between graphemes, else between code points, up to `maxEnd`. */
function findCharacterBoundary(text: string, maxEnd: number): number {
  const offset = Math.max(0, maxEnd - GRAPHEME_SEARCH_LENGTH);
  let boundary = 0;
  for (const { index } of graphemeSegments(text.slice(offset, maxEnd + 2))) {
    if (offset + index > maxEnd) {
      break;
    }
    boundary = index;
  }
  if (boundary > 1) {
    return offset + boundary;
  }
  const isInsideSurrogatePair = (text.codePointAt(maxEnd - 1) ?? 0) > 0xffff;
  return isInsideSurrogatePair ? maxEnd - 1 : maxEnd;
}

/** A segment moves whole to the next chunk if it fits there. If not, a finer rule divides it. */
function findChunkEnd(text: string, limits: ChunkLimits, fences: CodeFence[] | null): number {
  const maxEnd = findFittingEnd(text, 0, limits);
  if (maxEnd === text.length) {
    return maxEnd;
  }
  const firstContentIndex = text.search(/\S/);
  for (const rule of BOUNDARY_RULES) {
    const { start, end } = findEnclosingSegment(text, maxEnd, rule, fences);
    if (start > 0 && start > firstContentIndex && end <= findFittingEnd(text, start, limits)) {
      return start;
    }
  }
  // The last visible character moves too, if the next chunk would otherwise be blank.
  const lastContentIndex = text.trimEnd().length - 1;
  const canMoveLastCharacter = lastContentIndex > firstContentIndex + 1;
  return findCharacterBoundary(
    text,
    canMoveLastCharacter ? Math.min(maxEnd, lastContentIndex) : maxEnd,
  );
}

/** Splits a stream of text with LF line ends. It holds two chunks and one block at most. */
export class TextSplitter {
  private readonly limits: ChunkLimits;
  private readonly isMarkdown: boolean;
  /** Shows whether the segment that crosses the end of a chunk fits in the next one. */
  private readonly lookaheadLength: number;
  private pendingText = '';
  private openFenceMarker: string | null = null;

  constructor(limits: ChunkLimits, options: { isMarkdown: boolean }) {
    this.limits = limits;
    this.isMarkdown = options.isMarkdown;
    this.lookaheadLength = 2 * Math.min(limits.maxCharacterCount, limits.maxByteCount) + 2;
  }

  /** Adds the next block and yields the chunks that it completes. */
  *splitBlock(block: string, isLastBlock: boolean): Generator<string> {
    this.pendingText += block;
    while (this.pendingText.length >= (isLastBlock ? 1 : this.lookaheadLength)) {
      const text = this.pendingText.slice(0, this.lookaheadLength);
      const fences = this.isMarkdown ? findCodeFences(text, this.openFenceMarker) : null;
      const end = findChunkEnd(text, this.limits, fences);
      this.openFenceMarker = findEnclosingFence(fences ?? [], end)?.marker ?? null;
      this.pendingText = this.pendingText.slice(end);
      yield text.slice(0, end);
    }
  }
}
