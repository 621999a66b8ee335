import { LATE_COMMIT_WINDOW_MS, ProviderError } from '../../../api/providerError';
import type { RemoteNotebook, RemoteSource } from '../../../api/providerTypes';
import { FILE_FORMATS } from '../../files/fileFormats';
import type { Chunk } from '../job';
import { changeChunk, recordChunk, startJob, UNSENT_CHUNK_FIELDS } from '../jobChanges';
import { JobError } from '../jobFailure';
import { isJobActive } from '../jobStates';
import { canReserveSlots, getNotebookRefusal } from '../notebookCapacity';
import { VISIBILITY_WINDOW_MS } from '../retryPolicy';
import { getAddName } from '../sourceMatching';
import { getFieldsOfSource } from './confirmChunks';
import { checkAbsentChunk } from './resolveAdd';
import type { StepContext, StepResult } from './step';

/** One read serves every add that starts within this time after it. */
const MAX_SNAPSHOT_AGE_MS = 30_000;

type AddCall = () => Promise<RemoteSource>;

async function readWritableNotebook(context: StepContext): Promise<RemoteNotebook> {
  const { job, services, notebookReader } = context;
  const time = services.clock.getMonotonicTime();
  let snapshot = await notebookReader.getSnapshot(job.notebookRemoteId, time - MAX_SNAPSHOT_AGE_MS);
  // The user may have freed a slot just before Send, so an earlier read cannot fail the job.
  const predatesJob = snapshot.startedAtUnixTime <= job.createdAt;
  if (predatesJob && getNotebookRefusal(context, job, snapshot.notebook) !== null) {
    snapshot = await notebookReader.getSnapshot(job.notebookRemoteId, time);
  }
  const refusal = getNotebookRefusal(context, job, snapshot.notebook);
  if (refusal !== null) {
    throw new JobError(refusal);
  }
  return snapshot.notebook;
}

/** Does all local work first, so that only the request itself can fail after the marker is set. */
async function prepareAddCall(context: StepContext, chunk: Chunk): Promise<AddCall> {
  const { job, services, provider, signal } = context;
  const name = getAddName(job, chunk);
  if (chunk.path === null) {
    return () => provider.addLink(job.notebookRemoteId, name, { signal });
  }
  if (job.fileName !== null) {
    if ((await services.fileSystem.getFileSize(chunk.path)) === null) {
      throw new Error(`The file of chunk ${chunk.index} is missing`);
    }
    return () => provider.registerFile(job.notebookRemoteId, name, { signal });
  }
  const text = await services.fileSystem.readText(chunk.path);
  return () => provider.addText(job.notebookRemoteId, name, text, { signal });
}

/** Stores that an add is in flight. Returns `false` if other adds may take the last slots. */
async function markAdding(
  context: StepContext,
  chunk: Chunk,
  notebook: RemoteNotebook,
): Promise<boolean> {
  let isMarked = false;
  await context.updateActiveJob(job => {
    isMarked = canReserveSlots(context, job, notebook);
    const knownSourceIds = [...context.notebookReader.getSourceIds(job.notebookRemoteId)];
    return isMarked
      ? changeChunk(startJob(job, 'uploading'), chunk.index, { state: 'adding', knownSourceIds })
      : job;
  });
  return isMarked;
}

/** Records until when the write that just failed with `error` can still commit. */
function setCommitDeadline({ services, timing }: StepContext, error: unknown): void {
  const isSettled = error instanceof ProviderError && error.isSettled;
  const windowMs = isSettled ? VISIBILITY_WINDOW_MS : LATE_COMMIT_WINDOW_MS;
  timing.commitDeadline = services.clock.getMonotonicTime() + windowMs;
}

/** Keeps the marker of an add that may have committed, so that `resolveAdd` runs next. */
async function handleAddError(context: StepContext, chunk: Chunk, error: unknown): Promise<void> {
  const { timing, updateJob, classifyError } = context;
  if (error instanceof ProviderError && !error.isOutcomeUnknown) {
    await updateJob(job => changeChunk(job, chunk.index, UNSENT_CHUNK_FIELDS));
    throw error;
  }
  setCommitDeadline(context, error);
  timing.deferredFailure = classifyError(error);
  await updateJob(job => (isJobActive(job) ? { ...job, state: 'queued' } : job));
}

async function transferFile(context: StepContext, chunk: Chunk, sourceId: string): Promise<void> {
  const { job, services, provider, signal, updateJob, reportProgress } = context;
  if (chunk.path === null) {
    throw new Error(`Chunk ${chunk.index} has no path to upload`);
  }
  const upload = {
    notebookId: job.notebookRemoteId,
    sourceId,
    fileName: getAddName(job, chunk),
    mimeType: FILE_FORMATS[job.extension].mimeType,
    path: chunk.path,
    sizeBytes: chunk.byteSize,
    onProgress: (sentByteCount: number) => reportProgress(sentByteCount / chunk.byteSize),
  };
  try {
    await provider.uploadFile(upload, { signal });
  } catch (error) {
    setCommitDeadline(context, error);
    throw error;
  }
  await updateJob(latestJob =>
    recordChunk(latestJob, chunk.index, { state: 'processing' }, services.clock.getTime()),
  );
}

async function addChunk(context: StepContext, chunk: Chunk): Promise<StepResult> {
  const { job, services, timing, notebookReader, updateJob } = context;
  const notebook = await readWritableNotebook(context);
  const callAdd = await prepareAddCall(context, chunk);
  if (!(await markAdding(context, chunk, notebook))) {
    return 'poll';
  }

  timing.deferredFailure = null;
  let source: RemoteSource;
  try {
    source = await callAdd();
  } catch (error) {
    return handleAddError(context, chunk, error);
  }

  // If the result cannot be stored, `resolveAdd` has to find the row.
  timing.commitDeadline = services.clock.getMonotonicTime() + LATE_COMMIT_WINDOW_MS;
  notebookReader.recordAddedSource(job.notebookRemoteId, source);
  const fields = getFieldsOfSource(job, chunk, source);
  if (job.fileName === null) {
    await updateJob(latestJob =>
      recordChunk(latestJob, chunk.index, fields, services.clock.getTime()),
    );
  } else {
    await updateJob(latestJob =>
      changeChunk(latestJob, chunk.index, { ...fields, state: 'transferring' }),
    );
    await transferFile(context, chunk, source.remoteId);
  }
}

/** Sends one chunk: a text, a link, or a file's registration and bytes. */
export async function sendChunk(context: StepContext, chunk: Chunk): Promise<StepResult> {
  if (chunk.state === 'registered' && chunk.uploadedRemoteSourceId !== null) {
    await context.updateActiveJob(job =>
      changeChunk(startJob(job, 'uploading'), chunk.index, { state: 'transferring' }),
    );
    return transferFile(context, chunk, chunk.uploadedRemoteSourceId);
  }
  if (chunk.state === 'absent' && chunk.uploadedRemoteSourceId !== null) {
    // `resolveUpload` runs next, and finds out whether the row has received its bytes.
    return context.updateActiveJob(job => changeChunk(job, chunk.index, { state: 'transferring' }));
  }
  if (chunk.state === 'absent' && !(await checkAbsentChunk(context, chunk))) {
    return;
  }
  return addChunk(context, chunk);
}
