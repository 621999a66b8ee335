import type { FileSystem } from '../../platform/fileSystem';
import { findCodeFences, findEnclosingFence } from './codeFences';
import { createBlockDecoder } from './textDecoding';
import { TextSplitter } from './textSplitter';

const BLOCK_BYTE_COUNT = 32 * 1024;
const PAGE_LENGTH = 3000;
const EXCERPT_LENGTH = 600;

function createSplitter(maxCharacterCount: number, isMarkdown: boolean): TextSplitter {
  return new TextSplitter({ maxCharacterCount, maxByteCount: Infinity }, { isMarkdown });
}

export interface PreviewBlock {
  /** Each renders on its own, in about one frame. */
  pages: string[];
  isLastBlock: boolean;
}

/**
 * Returns a function that reads the next block of a text file, so that a preview costs the same
 * for any file size. Call it once at a time. It rejects with `FileError` or `FileSystemError`.
 */
export function createPreviewReader(
  fileSystem: FileSystem,
  path: string,
  isMarkdown: boolean,
): () => Promise<PreviewBlock> {
  const decodeBlock = createBlockDecoder();
  const splitter = createSplitter(PAGE_LENGTH, isMarkdown);
  let offset = 0;
  let openFenceMarker: string | null = null;

  /** A page that starts inside a code fence gets its own opening line. */
  function reopenFence(text: string): string {
    const page = openFenceMarker === null ? text : `${openFenceMarker}\n${text}`;
    openFenceMarker = findEnclosingFence(findCodeFences(page, null), page.length)?.marker ?? null;
    return page;
  }

  return async () => {
    const bytes = await fileSystem.readRange(path, offset, BLOCK_BYTE_COUNT);
    offset += bytes.length;
    const isLastBlock = bytes.length < BLOCK_BYTE_COUNT;
    const texts = [...splitter.splitBlock(decodeBlock(bytes, isLastBlock), isLastBlock)];
    return { pages: isMarkdown ? texts.map(reopenFence) : texts, isLastBlock };
  };
}

/** Returns the first paragraphs of `page`. */
export function getExcerpt(page: string, isMarkdown: boolean): string {
  const [excerpt = ''] = createSplitter(EXCERPT_LENGTH, isMarkdown).splitBlock(page, true);
  return excerpt;
}
