import type { StoreApi } from 'zustand/vanilla';
import type { QueueState } from './importQueue';
import type { JobFiles } from './jobFiles';
import type { JobStore } from './jobStore';
import type { NotebookReader } from './notebookReader';
import type { QueueOptions } from './queueOptions';

/** What the parts of one queue share. */
export interface QueueContext extends QueueOptions {
  store: StoreApi<QueueState>;
  jobStore: JobStore;
  jobFiles: JobFiles;
  notebookReader: NotebookReader;
}
