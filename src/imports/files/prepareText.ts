import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { ChunkLimits } from '../../settings/chunkLimits';
import { FileError } from './fileError';
import { getChunkPath, type Preparation, type PreparedChunk } from './preparation';
import { createBlockDecoder } from './textDecoding';
import { TextSplitter } from './textSplitter';

export const TEXT_BLOCK_BYTE_COUNT = 128 * 1024;

type BlockHandler = (block: string, isLastBlock: boolean) => Promise<void>;

async function readTextBlocks(preparation: Preparation, handleBlock: BlockHandler): Promise<void> {
  const { fileSystem, inputPath, inputByteCount } = preparation;
  const decodeBlock = createBlockDecoder();
  let hasContent = false;
  for (let offset = 0; offset < inputByteCount; offset += TEXT_BLOCK_BYTE_COUNT) {
    const bytes = await fileSystem.readRange(inputPath, offset, TEXT_BLOCK_BYTE_COUNT);
    const isLastBlock = offset + TEXT_BLOCK_BYTE_COUNT >= inputByteCount;
    const block = decodeBlock(bytes, isLastBlock);
    hasContent ||= /\S/.test(block);
    await handleBlock(block, isLastBlock);
    await preparation.completeStep((offset + bytes.length) / inputByteCount);
  }
  if (!hasContent) {
    throw new FileError('unreadable', 'The input contains only white space');
  }
}

async function describeChunk(
  { fileSystem }: Preparation,
  path: string,
  characterCount: number,
): Promise<PreparedChunk> {
  const byteSize = (await fileSystem.getFileSize(path)) ?? 0;
  return { path, byteSize, characterCount, pageFrom: null, pageTo: null };
}

/** Writes the input as UTF-8 chunks with LF line ends. */
export async function splitText(
  preparation: Preparation,
  limits: ChunkLimits,
): Promise<PreparedChunk[]> {
  const splitter = new TextSplitter(limits, { isMarkdown: preparation.format.extension === 'md' });
  const chunks: PreparedChunk[] = [];
  await readTextBlocks(preparation, async (block, isLastBlock) => {
    for (const text of splitter.splitBlock(block, isLastBlock)) {
      // A run of white space above the limit would become an empty source.
      if (/\S/.test(text)) {
        const path = getChunkPath(preparation, chunks.length);
        await preparation.fileSystem.writeText(path, text);
        chunks.push(await describeChunk(preparation, path, text.length));
      }
    }
  });
  return chunks;
}

/** Writes the input as one UTF-8 chunk with LF line ends. */
export async function normalizeText(preparation: Preparation): Promise<PreparedChunk> {
  const path = getChunkPath(preparation, 0);
  let characterCount = 0;
  await readTextBlocks(preparation, async block => {
    characterCount += block.length;
    await preparation.fileSystem.appendBytes(path, utf8fromString(block));
  });
  return describeChunk(preparation, path, characterCount);
}
