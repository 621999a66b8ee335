import { ProRequiredError, type PlanLimits } from '../../billing/planLimits';
import { DEFAULT_CHUNK_LIMITS, type ChunkLimits } from '../../settings/chunkLimits';
import { deriveTitle } from '../drafts/deriveTitle';
import { resolveFileFormat } from '../files/fileFormats';
import type { Job, JobInput } from './job';
import { convertToLinkSource, createChunk } from './jobChanges';
import type { JobFiles } from './jobFiles';

const MAX_DERIVED_TITLE_LENGTH = 80;

/** What the caller decides about a new job. */
export interface JobOrigin {
  jobFiles: JobFiles;
  planLimits: PlanLimits;
  /** `null` if the plan does not include splitting. */
  chunkLimits: ChunkLimits | null;
  batchId: string;
  createdAt: number;
}

function needsSplitting(text: string, job: Job): boolean {
  const { maxCharacterCount, maxByteCount } = job.chunkLimits ?? DEFAULT_CHUNK_LIMITS;
  return text.length > maxCharacterCount || job.sizeBytes > maxByteCount;
}

/** Stores typed text or an article. Text that needs no splitting is its own only chunk. */
export async function storeText(job: Job, text: string, jobFiles: JobFiles): Promise<Job> {
  const storedJob = await jobFiles.writeInput(job, text);
  const { inputPath, sizeBytes } = storedJob;
  if (inputPath === null || needsSplitting(text, storedJob)) {
    return storedJob;
  }
  const content = { path: inputPath, byteSize: sizeBytes, characterCount: text.length };
  return { ...storedJob, chunks: [createChunk({ ...content, pageFrom: null, pageTo: null }, 0)] };
}

function createEmptyJob(id: string, notebookRemoteId: string, origin: JobOrigin): Job {
  return {
    id,
    batchId: origin.batchId,
    notebookRemoteId,
    kind: 'text',
    title: '',
    url: null,
    isLinkSource: false,
    fileName: null,
    extension: 'txt',
    inputPath: null,
    sizeBytes: 0,
    chunkLimits: origin.chunkLimits,
    chunks: [],
    formerChunks: {},
    state: 'queued',
    errorCode: null,
    attempts: 0,
    retry: null,
    interruptedSplitCount: 0,
    isDeleted: false,
    createdAt: origin.createdAt,
    finishedAt: null,
  };
}

/** Returns the record of a new job, after storing its content in the job's directory. */
export async function createJob(input: JobInput, origin: JobOrigin): Promise<Job> {
  const { jobFiles, planLimits } = origin;
  const emptyJob = createEmptyJob(input.id, input.notebookRemoteId, origin);
  const userTitle = (input.title ?? '').replace(/\s+/g, ' ').trim();
  switch (input.kind) {
    case 'text': {
      if (!/\S/.test(input.text)) {
        throw new Error(`The text of input "${input.id}" is blank`);
      }
      const title = userTitle || deriveTitle(input.text, MAX_DERIVED_TITLE_LENGTH);
      const job = await storeText({ ...emptyJob, title }, input.text, jobFiles);
      if (job.chunks.length === 0 && !planLimits.canSplit) {
        throw new ProRequiredError('splitting');
      }
      return job;
    }
    case 'url': {
      const { url } = input;
      return { ...emptyJob, kind: 'url', title: userTitle || url, url, extension: 'md' };
    }
    case 'file': {
      if (!planLimits.canSendFiles) {
        throw new ProRequiredError('files');
      }
      const file = resolveFileFormat(input.name, input.mimeType);
      if (!file.isSupported) {
        throw new Error(`The format of input "${input.id}" is not supported`);
      }
      const { kind, extension } = file.format;
      const title = userTitle || file.title;
      const job = { ...emptyJob, kind, extension, title, fileName: file.fileName };
      return jobFiles.copyInput(job, input.path);
    }
  }
}

/** Returns a new job with the stored content of `original`. An article is not fetched again. */
export async function copyJob(
  original: Job,
  target: Pick<Job, 'id' | 'notebookRemoteId'>,
  origin: JobOrigin,
): Promise<Job> {
  const { kind, title, url, redirectedUrl, fileName, extension, inputPath } = original;
  if (fileName !== null && !origin.planLimits.canSendFiles) {
    throw new ProRequiredError('files');
  }
  if (original.chunks.length > 1 && !origin.planLimits.canSplit) {
    throw new ProRequiredError('splitting');
  }
  const emptyJob = createEmptyJob(target.id, target.notebookRemoteId, origin);
  const job = { ...emptyJob, kind, title, url, redirectedUrl, fileName, extension };
  return inputPath === null ? convertToLinkSource(job) : origin.jobFiles.copyInput(job, inputPath);
}
