import { TextDecoder, getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { FileError } from './fileError';

const BINARY_SAMPLE_LENGTH = 4096;
const MAX_CONTROL_CHARACTER_SHARE = 0.05;

/** UTF-16 without a byte order mark, and UTF-32, can decode without error into control codes. */
function isBinaryData(text: string): boolean {
  const sample = text.slice(0, BINARY_SAMPLE_LENGTH);
  const controlCharacterCount = sample.split('').filter(character => character < '\t').length;
  return controlCharacterCount > sample.length * MAX_CONTROL_CHARACTER_SHARE;
}

/**
 * Returns a function that decodes a file's consecutive blocks to text with LF line ends. The
 * encoding is UTF-8 unless a byte order mark says UTF-16. It throws `FileError`.
 */
export function createBlockDecoder(): (bytes: Uint8Array, isLastBlock: boolean) => string {
  let decoder: InstanceType<typeof TextDecoder> | null = null;
  let endedWithCarriageReturn = false;

  return (bytes, isLastBlock) => {
    const isFirstBlock = decoder === null;
    decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true });
    let text: string;
    try {
      text = decoder.decode(bytes, { stream: !isLastBlock });
    } catch {
      throw new FileError('invalidEncoding', `The input is not valid ${decoder.encoding}`);
    }
    if (isFirstBlock && isBinaryData(text)) {
      throw new FileError('invalidEncoding', `The input is not ${decoder.encoding} text`);
    }
    const isCrlfDivided = endedWithCarriageReturn && text.startsWith('\n');
    endedWithCarriageReturn = text.endsWith('\r');
    const newText = isCrlfDivided ? text.slice(1) : text;
    return newText.includes('\r') ? newText.replace(/\r\n?/g, '\n') : newText;
  };
}
