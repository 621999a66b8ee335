import type { i18n as I18n } from 'i18next';
import type { ImportQueue } from '../imports/queue/importQueue';
import type { Job } from '../imports/queue/job';
import { getJobPercent, getWaitReason } from '../imports/queue/jobActivity';
import { isJobActive } from '../imports/queue/jobStates';
import { getRemainingDelayMs, RETRY_DELAYS_MS } from '../imports/queue/retryPolicy';
import type { CancelTimer } from '../platform/clock';
import type { Unsubscribe } from '../platform/deviceServices';
import type { Services } from '../platform/services';
import type { Settings } from '../settings/createSettings';
import { createJobUrl } from './deepLinkTargets';

interface ReportOptions {
  services: Pick<Services, 'appLifecycle' | 'backgroundWork' | 'clock' | 'notifications'>;
  queue: Pick<ImportQueue, 'store' | 'subscribeToFinishedJobs'>;
  settings: Pick<Settings, 'store'>;
  i18n: I18n;
}

/** The system can end the process with its background work, before a notification is posted. */
const COMPLETION_HOLD_MS = 2000;
/** Outlasts a change of network, since work that has ended cannot begin again in the background. */
export const RECONNECT_HOLD_MS = 60_000;
/** A `Retry-After` can last a day, and background work keeps the phone awake. */
const MAX_HELD_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** Holds the system's background time while a job can make progress. */
function reportProgress({ services, queue, i18n }: ReportOptions): Unsubscribe {
  const { appLifecycle, backgroundWork, clock } = services;
  let runningJobs: Job[] = [];
  /** Includes the jobs that have ended since the work began, so that the percentage only rises. */
  const startedJobIds = new Set<string>();
  let shownText: string | null = null;
  let cancelEndTimer: CancelTimer | null = null;

  function cancelScheduledEnd(): void {
    cancelEndTimer?.();
    cancelEndTimer = null;
  }

  function endWork(): void {
    cancelScheduledEnd();
    if (shownText !== null) {
      backgroundWork.endWork();
    }
    shownText = null;
    startedJobIds.clear();
  }

  function scheduleEnd(): void {
    if (shownText === null || appLifecycle.isForeground()) {
      endWork();
      return;
    }
    const hasWaitingJobs = Object.values(queue.store.getState().jobs).some(isJobActive);
    const delayMs = hasWaitingJobs ? RECONNECT_HOLD_MS : COMPLETION_HOLD_MS;
    cancelEndTimer ??= clock.setTimer(endWork, delayMs);
  }

  function showProgress(): void {
    if (runningJobs.length === 0) {
      scheduleEnd();
      return;
    }
    cancelScheduledEnd();
    const { stepProgress } = queue.store.getState();
    const percentSum = runningJobs.reduce(
      (sum, job) => sum + getJobPercent(job, stepProgress[job.id]),
      (startedJobIds.size - runningJobs.length) * 100,
    );
    const percent = Math.floor(percentSum / startedJobIds.size);
    const text = `${runningJobs.length} ${percent}`;
    if (text !== shownText) {
      shownText = text;
      backgroundWork.showProgress({
        channelName: i18n.t('background.progressChannel'),
        title: i18n.t('background.sending', { count: runningJobs.length }),
        percent,
      });
    }
  }

  function updateRunningJobs(): void {
    const { jobs, conditions, rateLimitPause } = queue.store.getState();
    const time = clock.getTime();
    const getDelayMs = (job: Job): number =>
      Math.max(getRemainingDelayMs(job.retry, time), getRemainingDelayMs(rateLimitPause, time));
    runningJobs = Object.values(jobs).filter(
      job =>
        isJobActive(job) &&
        getWaitReason(job, conditions) === null &&
        getDelayMs(job) <= MAX_HELD_DELAY_MS,
    );
    runningJobs.forEach(job => startedJobIds.add(job.id));
    showProgress();
  }

  const subscriptions = [
    queue.store.subscribe((state, previousState) => {
      const haveJobsChanged =
        state.jobs !== previousState.jobs || state.conditions !== previousState.conditions;
      (haveJobsChanged ? updateRunningJobs : showProgress)();
    }),
    // The system ends background time, and grants it again only to an app in the foreground.
    appLifecycle.subscribe(() => {
      if (appLifecycle.isForeground() && runningJobs.length > 0) {
        shownText = null;
        showProgress();
      }
    }),
  ];
  updateRunningJobs();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    endWork();
  };
}

/** Posts one notification when the last job of a batch ends while the app is in the background. */
function reportCompletion({ services, queue, settings, i18n }: ReportOptions): Unsubscribe {
  const { appLifecycle, notifications } = services;
  // Jobs that end in one write are reported one by one, each after the store shows all of them.
  let reportedJobs: Record<string, Job> | null = null;
  const reportedBatchIds = new Set<string>();

  return queue.subscribeToFinishedJobs(({ batchId }) => {
    if (!settings.store.getState().notifiesWhenDone || appLifecycle.isForeground()) {
      return;
    }
    const { jobs } = queue.store.getState();
    if (jobs !== reportedJobs) {
      reportedJobs = jobs;
      reportedBatchIds.clear();
    }
    const batch = Object.values(jobs).filter(job => job.batchId === batchId);
    const failedJobs = batch.filter(job => job.state === 'failed');
    const listedJobs =
      failedJobs.length > 0 ? failedJobs : batch.filter(job => job.state === 'done');
    const [firstJob] = listedJobs;
    if (firstJob === undefined || batch.some(isJobActive) || reportedBatchIds.has(batchId)) {
      return;
    }
    reportedBatchIds.add(batchId);
    const titleKey = failedJobs.length > 0 ? 'background.failed' : 'background.sent';
    notifications
      .showNotification({
        channelName: i18n.t('background.completionChannel'),
        title: i18n.t(titleKey, { count: listedJobs.length }),
        body: listedJobs.map(job => job.title).join('\n'),
        url: createJobUrl(firstJob.id),
      })
      // The Import Queue shows the same result.
      .catch(() => undefined);
  });
}

/** Runs outside React, since Android can destroy the activity while the queue keeps sending. */
export function reportQueueActivity(options: ReportOptions): Unsubscribe {
  const subscriptions = [reportProgress(options), reportCompletion(options)];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
