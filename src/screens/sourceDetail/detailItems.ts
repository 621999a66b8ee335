import { getExcerpt } from '../../imports/files/textPreview';
import type { Chunk, Job } from '../../imports/queue/job';
import { hasTextInput } from '../shared/jobs/jobPresentation';
import type { TextPreview } from './useTextPreview';

export type PreviewNoticeName = 'loading' | 'failed' | 'link' | 'pdf' | 'unchanged';

type ItemContent =
  | { kind: 'chunkHeader' }
  | { kind: 'chunk'; chunk: Chunk }
  | { kind: 'previewHeader'; isExpandable: boolean }
  | { kind: 'previewNotice'; name: PreviewNoticeName }
  | { kind: 'previewPage'; text: string; isFirst: boolean; isLast: boolean };

export type DetailItem = ItemContent & { key: string };

/** Pasted text is often Markdown. Only a TXT file is shown as it is. */
export function isPreviewedAsMarkdown({ kind, extension }: Job): boolean {
  return kind === 'text' || extension === 'md';
}

function createItem(content: ItemContent, index = 0): DetailItem {
  return { ...content, key: `${content.kind}/${index}` };
}

function buildChunkItems({ chunks }: Job): DetailItem[] {
  const rows = chunks.map(chunk => createItem({ kind: 'chunk', chunk }, chunk.index));
  return chunks.length > 1 ? [createItem({ kind: 'chunkHeader' }), ...rows] : [];
}

function buildNoticeItems(name: PreviewNoticeName): DetailItem[] {
  return [
    createItem({ kind: 'previewHeader', isExpandable: false }),
    createItem({ kind: 'previewNotice', name }),
  ];
}

function buildPreviewItems(job: Job, preview: TextPreview, isExpanded: boolean): DetailItem[] {
  if (job.isLinkSource) {
    return buildNoticeItems('link');
  }
  if (job.inputPath === null) {
    return [];
  }
  if (!hasTextInput(job)) {
    return buildNoticeItems(job.extension === 'pdf' ? 'pdf' : 'unchanged');
  }
  const [firstPage] = preview.pages;
  if (firstPage === undefined) {
    return buildNoticeItems(preview.status === 'loading' ? 'loading' : 'failed');
  }
  const excerpt = getExcerpt(firstPage, isPreviewedAsMarkdown(job));
  const texts = isExpanded ? preview.pages : [excerpt];
  return [
    createItem({
      kind: 'previewHeader',
      isExpandable: excerpt !== firstPage || preview.pages.length > 1,
    }),
    ...texts.map((text, index) =>
      createItem(
        { kind: 'previewPage', text, isFirst: index === 0, isLast: index === texts.length - 1 },
        index,
      ),
    ),
  ];
}

/** The chunks and the preview's pages are list items, so that only those near the screen mount. */
export function buildDetailItems(
  job: Job,
  preview: TextPreview,
  isExpanded: boolean,
): DetailItem[] {
  return [...buildChunkItems(job), ...buildPreviewItems(job, preview, isExpanded)];
}
