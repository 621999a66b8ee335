import type { StoreApi } from 'zustand/vanilla';
import { createSerialExecutor } from '../../platform/createSerialExecutor';
import type { Unsubscribe } from '../../platform/deviceServices';
import type { RecordStore } from '../../storage/recordStore';
import type { QueueState } from './importQueue';
import { jobSchema, type Job } from './job';
import { assertTransition, isJobRunning } from './jobStates';
import { excludeSourceIds, listSourceIds } from './sourceMatching';

const JOB_KEY_PREFIX = 'jobs/';

/** Nothing was changed, in storage or in memory. */
export class JobWriteError extends Error {
  constructor(reason: unknown) {
    super(`Job records could not be written: ${String(reason)}`);
    this.name = 'JobWriteError';
  }
}

/** Receives the latest record, and returns the same object to leave it unchanged. */
export type JobUpdater = (job: Job) => Job;

/**
 * The job records. Changes run one at a time and become visible only after they are stored, so the
 * queue never acts on anything that a crash would forget.
 */
export interface JobStore {
  load(): Promise<void>;
  /** Refuses every later write, as if the app had ended. */
  close(): void;
  getJob(jobId: string): Job | undefined;
  /** Oldest first. Unlike `QueueState.jobs`, it includes deleted jobs that are still stored. */
  listJobs(): Job[];
  /** The unfinished jobs with a chunk that is not `pending`. It is short also in a large batch. */
  listStartedJobs(): Job[];
  listInvalidJobIds(): Promise<string[]>;
  insertJobs(jobs: Job[]): Promise<void>;
  /** Writes one transaction. An id that has no job is skipped. */
  updateJobs(jobIds: string[], updateJob: JobUpdater): Promise<void>;
  /** Removes the records of deleted jobs. */
  removeJobs(jobIds: string[]): Promise<void>;
  subscribe(listener: (job: Job, previousJob: Job | undefined) => void): Unsubscribe;
}

export function createJobStore(records: RecordStore, store: StoreApi<QueueState>): JobStore {
  const runSerially = createSerialExecutor();
  const jobsById = new Map<string, Job>();
  const startedJobsById = new Map<string, Job>();
  const listeners = new Set<(job: Job, previousJob: Job | undefined) => void>();
  let isWritable = false;
  let isClosed = false;

  const listJobs = (): Job[] => [...jobsById.values()];

  function publishJobs(jobs: Job[]): void {
    const previousJobs = jobs.map(job => jobsById.get(job.id));
    const visibleJobs = { ...store.getState().jobs };
    for (const job of jobs) {
      jobsById.set(job.id, job);
      if (job.state !== 'done' && job.chunks.some(({ state }) => state !== 'pending')) {
        startedJobsById.set(job.id, job);
      } else {
        startedJobsById.delete(job.id);
      }
      if (job.isDeleted) {
        delete visibleJobs[job.id];
      } else {
        visibleJobs[job.id] = job;
      }
    }
    store.setState({ jobs: visibleJobs, isLoaded: true });
    jobs.forEach((job, index) => listeners.forEach(listener => listener(job, previousJobs[index])));
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    try {
      if (!isWritable || isClosed) {
        throw new Error('The job store is closed or has not loaded');
      }
      await write();
    } catch (error) {
      throw new JobWriteError(error);
    }
  }

  async function writeJobs(jobs: Job[]): Promise<void> {
    if (jobs.length > 0) {
      const values = Object.fromEntries(jobs.map(job => [JOB_KEY_PREFIX + job.id, job]));
      await runWrite(() => records.writeRecords(values));
      publishJobs(jobs);
    }
  }

  function computeChanges(jobIds: string[], updateJob: JobUpdater): Job[] {
    const changedJobs = new Map<string, Job>();
    const releasedIdsByNotebook = new Map<string, string[]>();
    for (const job of jobIds.flatMap(jobId => jobsById.get(jobId) ?? [])) {
      const changedJob = updateJob(job);
      if (changedJob === job) {
        continue;
      }
      assertTransition(job.state, changedJob.state);
      changedJobs.set(job.id, changedJob);
      const ownedIds = new Set(listSourceIds(changedJob));
      for (const sourceId of listSourceIds(job).filter(id => !ownedIds.has(id))) {
        const releasedIds = releasedIdsByNotebook.get(job.notebookRemoteId) ?? [];
        releasedIds.push(sourceId);
        releasedIdsByNotebook.set(job.notebookRemoteId, releasedIds);
      }
    }
    for (const [notebookId, releasedIds] of releasedIdsByNotebook) {
      const latestJobs = listJobs().map(job => changedJobs.get(job.id) ?? job);
      for (const job of excludeSourceIds(latestJobs, notebookId, releasedIds)) {
        changedJobs.set(job.id, job);
      }
    }
    return [...changedJobs.values()];
  }

  async function removeJobs(jobIds: string[]): Promise<void> {
    const storedIds = jobIds.filter(jobId => jobsById.get(jobId)?.isDeleted);
    if (storedIds.length > 0) {
      // Dropping the chunks releases their source ids to the jobs that remain.
      const changedJobs = computeChanges(storedIds, job => ({ ...job, chunks: [] }));
      const removedIds = new Set(storedIds);
      await writeJobs(changedJobs.filter(job => !removedIds.has(job.id)));
      await runWrite(() => records.removeRecords(storedIds.map(jobId => JOB_KEY_PREFIX + jobId)));
      for (const jobId of storedIds) {
        jobsById.delete(jobId);
        startedJobsById.delete(jobId);
      }
    }
  }

  return {
    load: () =>
      runSerially(async () => {
        const jobs = await records.readRecords(JOB_KEY_PREFIX, jobSchema);
        isWritable = true;
        publishJobs(
          jobs
            .sort((first, second) => first.createdAt - second.createdAt)
            .map(job => (isJobRunning(job) ? { ...job, state: 'queued' } : job)),
        );
      }),
    close() {
      isClosed = true;
    },
    getJob: jobId => jobsById.get(jobId),
    listJobs,
    listStartedJobs: () => [...startedJobsById.values()],
    listInvalidJobIds: async () =>
      (await records.listInvalidKeys(JOB_KEY_PREFIX)).map(key => key.slice(JOB_KEY_PREFIX.length)),
    insertJobs: jobs => runSerially(() => writeJobs(jobs)),
    updateJobs: (jobIds, updateJob) =>
      runSerially(() => writeJobs(computeChanges(jobIds, updateJob))),
    removeJobs: jobIds => runSerially(() => removeJobs(jobIds)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
