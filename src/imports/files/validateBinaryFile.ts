import { FileError } from './fileError';
import type { FileKind } from './fileFormats';
import { readLastSample, readSample } from './fileSamples';
import type { Preparation } from './preparation';

const ZIP_SIGNATURE = 'PK\x03\x04';
const ZIP_END_SIGNATURE = 'PK\x05\x06';
/** Office saves a document that has a password as a compound file, with a stream of this name. */
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const ENCRYPTED_PACKAGE_NAME = [...'EncryptedPackage'].join('\0');

const IMAGE_SIGNATURE = /^(?:\xff\xd8\xff|\x89PNG|GIF8|RIFF|.{4}ftyp)/s;
const MEDIA_SIGNATURE =
  /^(?:ID3|\0*\xff[\xe0-\xff]|RIFF|RF64|OggS|.{4}(?:ftyp|moov|mdat|free|skip|wide))/s;

/** By kind, since apps often save one image or audio format under the extension of another. */
const SIGNATURES_BY_KIND: Partial<Record<FileKind, RegExp>> = {
  image: IMAGE_SIGNATURE,
  audio: MEDIA_SIGNATURE,
  video: MEDIA_SIGNATURE,
};

async function validateZipFile(preparation: Preparation, head: string): Promise<void> {
  const tail = await readLastSample(preparation);
  if (head.startsWith(COMPOUND_FILE_SIGNATURE) && (head + tail).includes(ENCRYPTED_PACKAGE_NAME)) {
    throw new FileError('passwordProtected', 'The input is an encrypted Office package');
  }
  if (!head.startsWith(ZIP_SIGNATURE) || !tail.includes(ZIP_END_SIGNATURE)) {
    throw new FileError('unreadable', 'The input is not a complete ZIP archive');
  }
}

/** Checks a file that is sent unchanged, from its first and last bytes. Throws `FileError`. */
export async function validateBinaryFile(preparation: Preparation): Promise<void> {
  const { extension, kind } = preparation.format;
  if (extension === 'csv') {
    return;
  }
  const head = await readSample(preparation, 0);
  const signature = SIGNATURES_BY_KIND[kind];
  if (signature === undefined) {
    await validateZipFile(preparation, head);
  } else if (!signature.test(head)) {
    throw new FileError('unreadable', `The input has no signature of kind ${kind}`);
  }
}
