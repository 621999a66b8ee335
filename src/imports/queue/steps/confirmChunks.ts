import { hasErrorCode } from '../../../api/providerError';
import type { RemoteSource } from '../../../api/providerTypes';
import type { Chunk, Job } from '../job';
import { changeChunk, failJob, finishIfReady, startJob, UNSENT_CHUNK_FIELDS } from '../jobChanges';
import { JobError } from '../jobFailure';
import { getChunkTitle } from '../sourceMatching';
import type { StepContext, StepResult } from './step';

/** How long a row can be missing, or a file of unknown or media type can show as failed. */
const TEMPORARY_FAILURE_TIMEOUT_MS = 120_000;
const PROCESSING_TIMEOUT_MS = 900_000;

/** A file or a link cannot be added under its title, so it is renamed once it is ready. */
function needsRename(job: Job, chunk: Chunk, source: RemoteSource): boolean {
  const isRenamable = job.fileName !== null || (job.isLinkSource && job.title !== job.url);
  return isRenamable && source.title !== getChunkTitle(job, chunk);
}

/** Returns the fields of a chunk whose add made the row `source`. */
export function getFieldsOfSource(job: Job, chunk: Chunk, source: RemoteSource): Partial<Chunk> {
  const isComplete = source.status === 'ready' && !needsRename(job, chunk, source);
  const sentState = isComplete ? 'ready' : 'processing';
  return {
    state: job.fileName === null ? sentState : 'registered',
    uploadedRemoteSourceId: source.remoteId,
    knownSourceIds: [],
  };
}

async function renameSource(
  { job, provider, signal }: StepContext,
  chunk: Chunk,
  { remoteId }: RemoteSource,
): Promise<void> {
  try {
    await provider.renameSource(job.notebookRemoteId, remoteId, getChunkTitle(job, chunk), {
      signal,
    });
  } catch (error) {
    // The content has arrived, and a failed job would make the user send it again.
    if (!hasErrorCode(error, 'rejected')) {
      throw error;
    }
  }
}

function hasProcessingFailed(source: RemoteSource | undefined, waitedMs: number): boolean {
  if (source?.status === 'processing') {
    return false;
  }
  if (source?.status === 'preparing') {
    return waitedMs >= PROCESSING_TIMEOUT_MS;
  }
  const canRecover = source === undefined || source.type === 'pending' || source.type === 'media';
  return !canRecover || waitedMs >= TEMPORARY_FAILURE_TIMEOUT_MS;
}

function failChunks(job: Job, failedChunks: Chunk[], time: number): Job {
  const changedJob = failedChunks.reduce(
    (result, { index, isAdopted }) =>
      changeChunk(result, index, isAdopted ? UNSENT_CHUNK_FIELDS : { state: 'deleting' }),
    job,
  );
  return failJob(changedJob, job.isLinkSource ? 'linkRejected' : 'processingFailed', time);
}

/** Waits until the provider has processed every chunk, and gives each its title. */
export async function confirmChunks(context: StepContext): Promise<StepResult> {
  const { job, services, timing, notebookReader, updateActiveJob } = context;
  const { clock } = services;
  await updateActiveJob(latestJob => startJob(latestJob, 'uploading'));
  const { notebook } = await notebookReader.getSnapshot(
    job.notebookRemoteId,
    timing.lastStepEndedAt,
  );
  const sourcesById = new Map(notebook.sources.map(source => [source.remoteId, source]));
  const waitedMs = timing.pollCount === 0 ? 0 : clock.getMonotonicTime() - timing.pollingSince;

  const failedChunks: Chunk[] = [];
  let isProcessing = false;
  for (const chunk of job.chunks.filter(({ state }) => state === 'processing')) {
    const source = sourcesById.get(chunk.uploadedRemoteSourceId ?? '');
    if (source?.status === 'ready') {
      if (needsRename(job, chunk, source)) {
        await renameSource(context, chunk, source);
      }
      await updateActiveJob(latestJob => ({
        ...changeChunk(latestJob, chunk.index, { state: 'ready' }),
        attempts: 0,
      }));
    } else if (hasProcessingFailed(source, waitedMs)) {
      failedChunks.push(chunk);
    } else {
      isProcessing = true;
    }
  }

  if (isProcessing && waitedMs >= PROCESSING_TIMEOUT_MS) {
    throw new JobError('processingTimeout');
  }
  if (isProcessing) {
    return 'poll';
  }
  return updateActiveJob(latestJob =>
    failedChunks.length > 0
      ? failChunks(latestJob, failedChunks, clock.getTime())
      : finishIfReady(latestJob, clock.getTime()),
  );
}
