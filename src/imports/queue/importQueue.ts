import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform/deviceServices';
import type { Job, JobContent, JobInput } from './job';
import type { Delay } from './retryPolicy';

/** What jobs can be waiting for. The object is replaced only when a value changes. */
export interface QueueConditions {
  isOnline: boolean;
  isSignedIn: boolean;
  /** The Wi-Fi setting is on, and the connection is not Wi-Fi. */
  isHoldingLargeFiles: boolean;
}

export interface QueueState {
  isLoaded: boolean;
  /** By id. A job's object is replaced only when its record changes. */
  jobs: Record<string, Job>;
  /** Progress of each job's running split or upload, from 0 to 1. It is never stored. */
  stepProgress: Record<string, number>;
  conditions: QueueConditions;
  /** The latest `Retry-After` of a rate limit. No job contacts the provider while it lasts. */
  rateLimitPause: Delay | null;
}

export interface Duplicate {
  location: 'queue' | 'notebook';
  /** `null` for a source that no job in the history added. */
  jobId: string | null;
}

/**
 * The import queue of one account. An action resolves once it is stored, rejects if the write
 * fails, and skips a job that it does not apply to (see jobRules.ts).
 */
export interface ImportQueue {
  store: StoreApi<QueueState>;
  /** Rejects if storage cannot be read. The queue then sends nothing and removes nothing. */
  load(): Promise<void>;
  removeOrphanFiles(): Promise<void>;
  start(): void;
  stop(): void;
  /** Call after a setting changes. */
  refreshConditions(): void;

  /**
   * Stores all of the jobs and their content, or none. Rejects with `ProRequiredError`,
   * `FileSystemError` (such as `diskFull`) or a storage error.
   */
  enqueueJobs(inputs: JobInput[]): Promise<void>;
  /** Continues failed or cancelled jobs. It never sends a chunk that may have arrived. */
  retryJobs(jobIds: string[]): Promise<void>;
  cancelJobs(jobIds: string[]): Promise<void>;
  /** Cancels the jobs and removes them and their files. What has arrived stays in the notebook. */
  deleteJobs(jobIds: string[]): Promise<void>;
  /** Deletes the done and cancelled jobs. */
  clearHistory(): Promise<void>;
  /** Sends every chunk of a failed or cancelled job to another notebook. */
  moveJob(jobId: string, notebookRemoteId: string): Promise<void>;
  /** Queues a deliberate second copy as a new job and returns its id. Rejects as `enqueueJobs`. */
  resendJob(jobId: string, notebookRemoteId: string): Promise<string>;
  sendAsLink(jobId: string): Promise<void>;
  /** Applies the user's answer to "Not sure this arrived". `false` sends the chunk again. */
  resolveUnconfirmedJob(jobId: string, hasArrived: boolean): Promise<void>;

  /** Looks in the queue, the history and the known sources of one notebook. Makes no request. */
  findDuplicate(notebookRemoteId: string, content: JobContent): Promise<Duplicate | null>;
  /** Reports each job that becomes `done` or `failed`, after `store` shows it. */
  subscribeToFinishedJobs(listener: (job: Job) => void): Unsubscribe;
}
