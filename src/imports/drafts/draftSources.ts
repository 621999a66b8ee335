import type { PlanLimits, ProFeature } from '../../billing/planLimits';
import { DEFAULT_CHUNK_LIMITS } from '../../settings/chunkLimits';
import type { JobContent, JobInput } from '../queue/job';
import {
  isBlank,
  MAX_LINK_COUNT,
  MAX_LINK_FIELD_LENGTH,
  type Attachment,
  type Draft,
} from './draft';
import type { DraftErrorCode } from './draftError';
import { parseLinkField } from './links';
import { parseSharedText } from './parseSharedText';

/** What a draft becomes on Send: one job for `text`, and one for each link and attachment. */
export interface DraftSources {
  text: string | null;
  urls: string[];
  attachments: Attachment[];
  /** Why the draft cannot be sent yet. */
  problem: DraftErrorCode | null;
}

/** Links that the system's own paste put in the text box are links, and not a text source. */
function parseLinksOnlyText(text: string): string[] | null {
  // This runs on each keystroke, so it skips text that is too long to be a list of links.
  if (text.length > MAX_LINK_FIELD_LENGTH || !/^\s*https?:\/\//i.test(text)) {
    return null;
  }
  const content = parseSharedText(text);
  return content.text === '' ? [content.linkField, ...content.links].filter(Boolean) : null;
}

export function countSources({ text, urls, attachments }: Omit<DraftSources, 'problem'>): number {
  return (text === null ? 0 : 1) + urls.length + attachments.length;
}

export function getDraftSources(draft: Draft): DraftSources {
  const fieldUrls = parseLinkField(draft.linkField);
  const textUrls = parseLinksOnlyText(draft.text);
  const sources = {
    text: textUrls !== null || isBlank(draft.text) ? null : draft.text,
    urls: [...new Set([...(textUrls ?? []), ...(fieldUrls ?? []), ...draft.links])],
    attachments: draft.attachments.filter(attachment => attachment.status === 'ready'),
  };

  if (fieldUrls === null) {
    return { ...sources, problem: 'invalidLink' };
  }
  if (sources.urls.length > MAX_LINK_COUNT) {
    return { ...sources, problem: 'tooManyLinks' };
  }
  if (draft.attachments.some(attachment => attachment.status === 'copying')) {
    return { ...sources, problem: 'copyInProgress' };
  }
  return { ...sources, problem: countSources(sources) === 0 ? 'nothingToSend' : null };
}

/** The title names the text, or else the only source. Several links or files keep their own. */
export function canUseTitle(sources: DraftSources): boolean {
  return sources.text !== null || countSources(sources) <= 1;
}

/** Returns the Pro feature that `sources` need and `planLimits` lack. */
export function findMissingFeature(
  { text, attachments }: DraftSources,
  planLimits: PlanLimits,
): ProFeature | null {
  if (attachments.length > 0 && !planLimits.canSendFiles) {
    return 'files';
  }
  if (attachments.length > 1 && !planLimits.canBatchImport) {
    return 'batchImport';
  }
  const needsSplitting = text !== null && text.length > DEFAULT_CHUNK_LIMITS.maxCharacterCount;
  return needsSplitting && !planLimits.canSplit ? 'splitting' : null;
}

/** Sending a draft again after a kill yields the same ids, which the queue ignores. */
export function getJobId(draftId: string, index: number): string {
  return `${draftId}-${index}`;
}

export function listJobContents(
  { text, urls, attachments }: DraftSources,
  getAttachmentPath: (attachmentId: string) => string,
): JobContent[] {
  return [
    ...(text === null ? [] : [{ kind: 'text', text } as const]),
    ...urls.map(url => ({ kind: 'url', url }) as const),
    ...attachments.map(
      ({ id, name, mimeType }) =>
        ({ kind: 'file', path: getAttachmentPath(id), name, mimeType }) as const,
    ),
  ];
}

export function buildJobInputs(
  draft: Draft,
  notebookRemoteId: string,
  getAttachmentPath: (attachmentId: string) => string,
): JobInput[] {
  const sources = getDraftSources(draft);
  const title = canUseTitle(sources) && !isBlank(draft.title) ? draft.title.trim() : null;
  return listJobContents(sources, getAttachmentPath).map((content, index) => ({
    ...content,
    id: getJobId(draft.id, index),
    notebookRemoteId,
    title: index === 0 ? title : null,
  }));
}
