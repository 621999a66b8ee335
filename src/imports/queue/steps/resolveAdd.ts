import type { RemoteNotebook, RemoteSource } from '../../../api/providerTypes';
import type { Chunk, Job, JobErrorCode } from '../job';
import { applyFailure, changeChunk, failJob, recordChunk } from '../jobChanges';
import type { JobFailure } from '../jobFailure';
import { isNotebookFull } from '../notebookCapacity';
import { matchAdd, type SourceMatch } from '../sourceMatching';
import { getFieldsOfSource } from './confirmChunks';
import type { StepContext, StepResult } from './step';

/** Uses the latest records, because other jobs may have claimed or released rows during the read. */
function findSource(context: StepContext, chunk: Chunk, notebook: RemoteNotebook): SourceMatch {
  const { job, jobStore } = context;
  const latestChunk = jobStore.getJob(job.id)?.chunks[chunk.index] ?? chunk;
  return matchAdd(job, latestChunk, notebook.sources, jobStore.listJobs());
}

function adoptSource(job: Job, chunk: Chunk, source: RemoteSource, time: number): Job {
  const fields = { ...getFieldsOfSource(job, chunk, source), isAdopted: true };
  return recordChunk(job, chunk.index, fields, time);
}

function markUnconfirmed(job: Job, chunk: Chunk, time: number): Job {
  const changedJob = changeChunk(job, chunk.index, { state: 'unconfirmed', knownSourceIds: [] });
  return job.state === 'cancelled' ? changedJob : failJob(changedJob, 'unconfirmed', time);
}

/** The provider refuses an add without a reason, so the reason is taken from the notebook. */
function getRejectionCode(job: Job, notebook: RemoteNotebook): JobErrorCode {
  if (notebook.role === 'viewer') {
    return 'notebookReadOnly';
  }
  if (isNotebookFull(notebook)) {
    return 'notebookFull';
  }
  return job.isLinkSource ? 'linkRejected' : 'rejected';
}

function explainFailure(failure: JobFailure, job: Job, notebook: RemoteNotebook): JobFailure {
  return failure.code === 'rejected'
    ? { ...failure, code: getRejectionCode(job, notebook) }
    : failure;
}

/** Finds out from the notebook whether an add with an unknown outcome has committed. */
export async function resolveAdd(context: StepContext, chunk: Chunk): Promise<StepResult> {
  const { services, timing, notebookReader, updateJob } = context;
  const { notebook, startedAt } = await notebookReader.getSnapshot(
    context.job.notebookRemoteId,
    timing.lastStepEndedAt,
  );
  const match = findSource(context, chunk, notebook);
  const time = services.clock.getTime();
  if (match.kind === 'found') {
    return updateJob(job => adoptSource(job, chunk, match.source, time));
  }
  if (startedAt < timing.commitDeadline) {
    return 'poll';
  }
  const { deferredFailure } = timing;
  const failure = deferredFailure && explainFailure(deferredFailure, context.job, notebook);
  // When a full notebook refuses an add, an unexplained row is the one that filled it.
  const isAbsent =
    match.kind === 'absent' || (match.kind === 'unexplained' && failure?.code === 'notebookFull');
  if (!isAbsent) {
    return updateJob(job => markUnconfirmed(job, chunk, time));
  }
  return updateJob(job => {
    const changedJob = changeChunk(job, chunk.index, { state: 'absent' });
    return failure === null ? changedJob : applyFailure(changedJob, failure, time);
  });
}

/** Reads the notebook again just before a resend, and returns `true` if the chunk is still absent. */
export async function checkAbsentChunk(context: StepContext, chunk: Chunk): Promise<boolean> {
  const { services, notebookReader, updateActiveJob } = context;
  const { notebook } = await notebookReader.getSnapshot(
    context.job.notebookRemoteId,
    services.clock.getMonotonicTime(),
  );
  const match = findSource(context, chunk, notebook);
  const time = services.clock.getTime();
  if (match.kind === 'found') {
    await updateActiveJob(job => adoptSource(job, chunk, match.source, time));
    return false;
  }
  // A manual retry can come days later, when rows with other titles say nothing about this add.
  const isAutomaticRetry = context.job.attempts > 0;
  if (match.kind === 'ambiguous' || (match.kind === 'unexplained' && isAutomaticRetry)) {
    await updateActiveJob(job => markUnconfirmed(job, chunk, time));
    return false;
  }
  return true;
}
