import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../../platform/deviceServices';
import { createDuplicateFinder } from './findDuplicate';
import type { ImportQueue, QueueConditions, QueueState } from './importQueue';
import type { Job } from './job';
import { createJobActions } from './jobActions';
import { createJobFiles } from './jobFiles';
import { createJobIntake } from './jobIntake';
import { createJobStore } from './jobStore';
import { createNotebookReader } from './notebookReader';
import type { QueueContext } from './queueContext';
import type { QueueOptions } from './queueOptions';
import { createScheduler } from './scheduler';

function readConditions({ services, accountStore, getSettings }: QueueOptions): QueueConditions {
  const { isOnline, isWifi } = services.networkMonitor.getStatus();
  return {
    isOnline,
    isSignedIn: accountStore.getState().status === 'signedIn',
    isHoldingLargeFiles: getSettings().holdsLargeFilesForWifi && !isWifi,
  };
}

function hasJustFinished(job: Job, previousJob: Job | undefined): boolean {
  const isFinished = job.state === 'done' || job.state === 'failed';
  return isFinished && previousJob !== undefined && previousJob.state !== job.state;
}

/** For cleanup that the next launch repeats. */
function ignoreError(): void {}

/** A stopped queue cannot be started again: create a new one over the same storage. */
export function createImportQueue(options: QueueOptions): ImportQueue {
  const { services, storage, accountStore } = options;
  const store = createStore<QueueState>(() => ({
    isLoaded: false,
    jobs: {},
    stepProgress: {},
    rateLimitPause: null,
    conditions: readConditions(options),
  }));
  const stopController = new AbortController();
  const jobStore = createJobStore(storage.records, store);
  const jobFiles = createJobFiles(services.fileSystem, storage);
  const notebookReader = createNotebookReader(options, stopController.signal);
  const context: QueueContext = { ...options, store, jobStore, jobFiles, notebookReader };
  const scheduler = createScheduler(context);
  let subscriptions: Unsubscribe[] = [];

  function refreshConditions(): void {
    const conditions = readConditions(options);
    if (!shallow(conditions, store.getState().conditions)) {
      store.setState({ conditions });
      scheduler.handleConditionChange();
    }
  }

  /** The user may have changed a notebook in another app, and timers may have been suspended. */
  function handleLifecycleChange(): void {
    notebookReader.expireSnapshots();
    scheduler.requestPass();
  }

  function subscribeToFinishedJobs(listener: (job: Job) => void): Unsubscribe {
    return jobStore.subscribe((job, previousJob) => {
      if (hasJustFinished(job, previousJob)) {
        listener(job);
      }
    });
  }

  /** The input stays for the preview and for Re-send. */
  function removeChunkFiles(job: Job): void {
    if (job.state === 'done' && job.chunks.length > 1) {
      services.fileSystem.removePath(jobFiles.getChunkDirectory(job.id)).catch(ignoreError);
    }
  }

  return {
    store,
    load: jobStore.load,
    start() {
      subscriptions = [
        services.networkMonitor.subscribe(refreshConditions),
        accountStore.subscribe(refreshConditions),
        services.appLifecycle.subscribe(handleLifecycleChange),
        jobStore.subscribe(scheduler.handleJobChange),
        subscribeToFinishedJobs(removeChunkFiles),
      ];
      refreshConditions();
      scheduler.start();
    },
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      jobStore.close();
      scheduler.stop();
      stopController.abort();
    },
    refreshConditions,
    ...createJobIntake(context),
    ...createJobActions(context, scheduler),
    findDuplicate: createDuplicateFinder(context),
    subscribeToFinishedJobs,
  };
}
