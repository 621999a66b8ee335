export type FileKind = 'document' | 'ebook' | 'image' | 'audio' | 'video';

/** `none`: the file is sent unchanged, whatever the split setting. */
export type SplitMethod = 'text' | 'pdf' | 'none';

export const FILE_EXTENSIONS = [
  'txt',
  'md',
  'pdf',
  'docx',
  'pptx',
  'csv',
  'epub',
  'jpg',
  'png',
  'heic',
  'mp3',
  'm4a',
  'wav',
  'mp4',
] as const;

/** Identifies a format in stored records. */
export type FileExtension = (typeof FILE_EXTENSIONS)[number];

export interface FileFormat {
  extension: FileExtension;
  kind: FileKind;
  /** The type to upload it as, whatever the system reported. */
  mimeType: string;
  splitMethod: SplitMethod;
}

const OFFICE_MIME_TYPE = 'application/vnd.openxmlformats-officedocument';

function defineFormat(
  extension: FileExtension,
  kind: FileKind,
  mimeType: string,
  splitMethod: SplitMethod = 'none',
): FileFormat {
  return { extension, kind, mimeType, splitMethod };
}

export const FILE_FORMATS: Record<FileExtension, FileFormat> = {
  txt: defineFormat('txt', 'document', 'text/plain', 'text'),
  md: defineFormat('md', 'document', 'text/markdown', 'text'),
  pdf: defineFormat('pdf', 'document', 'application/pdf', 'pdf'),
  docx: defineFormat('docx', 'document', `${OFFICE_MIME_TYPE}.wordprocessingml.document`),
  pptx: defineFormat('pptx', 'document', `${OFFICE_MIME_TYPE}.presentationml.presentation`),
  csv: defineFormat('csv', 'document', 'text/csv'),
  epub: defineFormat('epub', 'ebook', 'application/epub+zip'),
  jpg: defineFormat('jpg', 'image', 'image/jpeg'),
  png: defineFormat('png', 'image', 'image/png'),
  heic: defineFormat('heic', 'image', 'image/heic'),
  mp3: defineFormat('mp3', 'audio', 'audio/mpeg'),
  m4a: defineFormat('m4a', 'audio', 'audio/mp4'),
  wav: defineFormat('wav', 'audio', 'audio/wav'),
  mp4: defineFormat('mp4', 'video', 'video/mp4'),
};

/** What the user can save a refused file as. */
export type FormatAlternative = 'csvOrPdf' | 'mp4';

type FormatMatch = FileFormat | FormatAlternative;

const MATCHES_BY_EXTENSION = new Map<string, FormatMatch>([
  ...Object.entries(FILE_FORMATS),
  ['markdown', FILE_FORMATS.md],
  ['jpeg', FILE_FORMATS.jpg],
  ['xlsx', 'csvOrPdf'],
  ['mov', 'mp4'],
  ['mkv', 'mp4'],
]);

const MATCHES_BY_MIME_TYPE = new Map<string, FormatMatch>([
  ...Object.values(FILE_FORMATS).map(format => [format.mimeType, format] as const),
  ['text/x-markdown', FILE_FORMATS.md],
  ['text/comma-separated-values', FILE_FORMATS.csv],
  ['image/jpg', FILE_FORMATS.jpg],
  ['audio/mp3', FILE_FORMATS.mp3],
  ['audio/m4a', FILE_FORMATS.m4a],
  ['audio/x-m4a', FILE_FORMATS.m4a],
  ['audio/x-wav', FILE_FORMATS.wav],
  ['audio/vnd.wave', FILE_FORMATS.wav],
  [`${OFFICE_MIME_TYPE}.spreadsheetml.sheet`, 'csvOrPdf'],
  ['video/quicktime', 'mp4'],
  ['video/x-matroska', 'mp4'],
]);

/** Starts with a letter, so that "2401.00001" and "Draft v1.2" have no extension. */
const EXTENSION_PATTERN = /\.([a-z][a-z0-9]{0,7})$/i;

export interface SupportedFile {
  isSupported: true;
  format: FileFormat;
  /** The source's title: the display name, with an extension added if it had none. */
  title: string;
  /** The name to upload it under: no path separator or control character, extension last. */
  fileName: string;
}

export interface UnsupportedFile {
  isSupported: false;
  alternative: FormatAlternative | null;
}

function matchMimeType(mimeType: string | null, hasExtension: boolean): FormatMatch | undefined {
  const essence = (mimeType ?? '').replace(/;.*/, '').trim().toLowerCase();
  // Systems report text/plain for source code, subtitles and logs, which are other formats.
  return hasExtension && essence === 'text/plain' ? undefined : MATCHES_BY_MIME_TYPE.get(essence);
}

function buildFileName(stem: string, format: FileFormat): string {
  return `${stem.replace(/[/\\\p{Cc}]/gu, '_')}.${format.extension}`;
}

/** A known extension decides, as it does at the provider. Otherwise `mimeType` decides. */
export function resolveFileFormat(
  name: string,
  mimeType: string | null,
): SupportedFile | UnsupportedFile {
  const displayName = name.trim();
  const extension = EXTENSION_PATTERN.exec(displayName)?.[1]?.toLowerCase();
  const extensionMatch = MATCHES_BY_EXTENSION.get(extension ?? '');
  const match = extensionMatch ?? matchMimeType(mimeType, extension !== undefined);
  if (typeof match !== 'object') {
    return { isSupported: false, alternative: match ?? null };
  }
  const stem = extensionMatch ? displayName.replace(EXTENSION_PATTERN, '') : displayName;
  return {
    isSupported: true,
    format: match,
    title: extensionMatch ? displayName : `${displayName}.${match.extension}`,
    fileName: buildFileName(stem, match),
  };
}

/** `index` starts at 0. An unsplit source has no suffix. */
export function formatChunkTitle(name: string, index: number, chunkCount: number): string {
  return chunkCount === 1 ? name : `${name} (part ${index + 1}/${chunkCount})`;
}

/**
 * The name to upload a chunk under. A file name cannot contain "/" and must end with its
 * extension, so the source is renamed to `formatChunkTitle` after it is processed.
 */
export function formatChunkFileName(fileName: string, index: number, chunkCount: number): string {
  return chunkCount === 1
    ? fileName
    : fileName.replace(EXTENSION_PATTERN, ` (part ${index + 1} of ${chunkCount}).$1`);
}
