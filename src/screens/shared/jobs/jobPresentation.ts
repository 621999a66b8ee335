import type { IconName } from '../../../components/Icon';
import { FILE_FORMATS } from '../../../imports/files/fileFormats';
import type { QueueConditions } from '../../../imports/queue/importQueue';
import type { Job, JobErrorCode } from '../../../imports/queue/job';
import { getJobActivity, type JobActivity } from '../../../imports/queue/jobActivity';

const ICONS_BY_KIND: Record<Job['kind'], IconName> = {
  text: 'text-outline',
  url: 'link-outline',
  document: 'document-outline',
  ebook: 'book-outline',
  image: 'image-outline',
  audio: 'musical-notes-outline',
  video: 'videocam-outline',
};

export function hasTextInput({ extension }: Job): boolean {
  return FILE_FORMATS[extension].splitMethod === 'text';
}

export function getJobIcon(job: Job): IconName {
  return job.kind === 'document' && hasTextInput(job)
    ? 'document-text-outline'
    : ICONS_BY_KIND[job.kind];
}

/** Until the job is prepared, this is an estimate that counts each byte of text as a character. */
export function isSplitExpected(job: Job): boolean {
  const { chunks, chunkLimits, extension, sizeBytes } = job;
  if (chunks.length > 0 || chunkLimits === null || FILE_FORMATS[extension].splitMethod === 'none') {
    return chunks.length > 1;
  }
  const { maxByteCount, maxCharacterCount } = chunkLimits;
  return sizeBytes > maxByteCount || (hasTextInput(job) && sizeBytes > maxCharacterCount);
}

/** Every file is checked in the `chunking` state. It is called splitting only if it will be split. */
export function getDisplayedActivity(job: Job, conditions: QueueConditions): JobActivity {
  const activity = getJobActivity(job, conditions);
  return activity.kind === 'splitting' && !isSplitExpected(job) ? { kind: 'preparing' } : activity;
}

/** `warning`: nothing is broken, and the job needs the user's decision. */
export function getFailureTone(errorCode: JobErrorCode): 'warning' | 'error' {
  return ['noArticle', 'webPageTooLarge', 'articleTooLong', 'unconfirmed'].includes(errorCode)
    ? 'warning'
    : 'error';
}

export function isNotebookFailure(errorCode: JobErrorCode | null): boolean {
  return (
    errorCode === 'notebookFull' ||
    errorCode === 'notebookNotFound' ||
    errorCode === 'notebookReadOnly'
  );
}
