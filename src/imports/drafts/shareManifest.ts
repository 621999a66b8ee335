import { z } from 'zod';
import type { FileSystem } from '../../platform/fileSystem';
import { SHARE_MANIFEST_FILE_NAME, type ShareManifest } from '../../platform/pendingShares';
import { deriveTitle } from './deriveTitle';
import {
  isBlank,
  MAX_ATTACHMENT_COUNT,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  type DraftContent,
} from './draft';
import { parseSharedText } from './parseSharedText';

/** `MAX_TEXT_LENGTH` characters of up to 3 bytes each, with room for the other fields. */
const MAX_MANIFEST_BYTE_COUNT = 4 * MAX_TEXT_LENGTH;
const LINK_PATTERN = /^https?:\/\/\S+$/i;
const MAX_TIME = Date.UTC(9999, 0);

const manifestSchema: z.ZodType<ShareManifest> = z.object({
  version: z.literal(1),
  createdAt: z.number().min(0).max(MAX_TIME),
  title: z.string().nullable(),
  texts: z.array(z.string()).refine(texts => texts.join('\n').length <= MAX_TEXT_LENGTH),
  files: z
    .array(
      z.object({
        // One path segment, so that it cannot name a file outside the share's directory.
        storedName: z
          .string()
          .regex(/^[\w-][\w.-]*$/)
          .nullable(),
        displayName: z.string().nullable(),
        mimeType: z.string().nullable(),
        failure: z.enum(['tooLarge', 'diskFull', 'unreadable']).nullable(),
      }),
    )
    .max(MAX_ATTACHMENT_COUNT),
});
const newerManifestSchema = z.object({ version: z.number().gt(1) });

export type ManifestResult =
  { kind: 'valid'; manifest: ShareManifest } | { kind: 'missing' | 'invalid' | 'newerVersion' };

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Rejects only if the file cannot be read, which may be temporary. */
export async function readShareManifest(
  fileSystem: FileSystem,
  shareDirectory: string,
): Promise<ManifestResult> {
  const path = `${shareDirectory}/${SHARE_MANIFEST_FILE_NAME}`;
  const byteCount = await fileSystem.getFileSize(path);
  if (byteCount === null) {
    return { kind: 'missing' };
  }
  if (byteCount > MAX_MANIFEST_BYTE_COUNT) {
    return { kind: 'invalid' };
  }
  const value = parseJson(await fileSystem.readText(path));
  const result = manifestSchema.safeParse(value);
  if (result.success) {
    return { kind: 'valid', manifest: result.data };
  }
  return { kind: newerManifestSchema.safeParse(value).success ? 'newerVersion' : 'invalid' };
}

/** iOS can deliver one link both inside the text and as a URL. */
function joinTexts(texts: string[]): string {
  const uniqueTexts = [...new Set(texts.map(text => text.trim()))];
  const isRepeatedLink = (link: string): boolean =>
    LINK_PATTERN.test(link) &&
    uniqueTexts.some(text => text !== link && text.split(/\s/).includes(link));
  return uniqueTexts.filter(text => !isRepeatedLink(text)).join('\n');
}

/** Returns the title, text and links of a share. */
export function parseShareContent({ title, texts, files }: ShareManifest): DraftContent {
  const sharedText = joinTexts(texts);
  if (isBlank(sharedText)) {
    // With files, the subject is their name. Without them, it is the whole content.
    return parseSharedText(files.length === 0 ? (title ?? '').slice(0, MAX_TEXT_LENGTH) : '');
  }
  const content = parseSharedText(sharedText);
  const subject = deriveTitle(title ?? '', MAX_TITLE_LENGTH);
  const hasTitledSource = !isBlank(content.text) || content.linkField !== '';
  if (!hasTitledSource || LINK_PATTERN.test(subject) || content.title.includes(subject)) {
    return content;
  }
  // A line before the link that is not the subject is the user's or the sender's own remark.
  const text = subject.includes(content.title) ? content.text : content.title;
  return { ...content, title: subject, text };
}
