import type { CancelTimer } from '../../platform/clock';
import type { Job } from './job';
import { getWaitReason, isHeldForWifi } from './jobActivity';
import type { JobFailure } from './jobFailure';
import { isJobRunning } from './jobStates';
import type { QueueContext } from './queueContext';
import { getPollDelayMs, LATE_COMMIT_WINDOW_MS } from './retryPolicy';
import { listUnresolvedAddKeys } from './sourceMatching';
import { END_RETRY_WAIT_STEP, getNextStep, REQUEUE_STEP, type Step } from './steps/getNextStep';
import { runStep, type StepRun } from './steps/runStep';
import type { JobTiming } from './steps/step';

export const DEFAULT_MAX_CONCURRENT_ADDS = 4;
const MAX_CONCURRENT_PAGES = 4;
/** Splitting needs much memory, and after a crash only one job must be the suspect. */
const MAX_CONCURRENT_SPLITS = 1;
/** After a rate limit and its `Retry-After`, adds run one at a time for this long. */
const RATE_LIMIT_RECOVERY_MS = 60_000;

/** Starts each job's next step when its conditions, its delay and the concurrency limits allow. */
export interface Scheduler {
  start(): void;
  stop(): void;
  /** Call when a job or a condition has changed. Calls in one tick share one pass. */
  requestPass(): void;
  abortSteps(jobIds: string[]): void;
  /** Ends the jobs' polling and error delays. It does not shorten a wait that the job stores. */
  clearDelays(jobIds: string[]): void;
  handleConditionChange(): void;
}

export function createScheduler(queue: QueueContext): Scheduler {
  const { services, store, jobStore, maxConcurrentAdds = DEFAULT_MAX_CONCURRENT_ADDS } = queue;
  const { clock } = services;
  const launchedAt = clock.getMonotonicTime();
  const runs = new Map<string, StepRun>();
  const timings = new Map<string, JobTiming>();
  let isStarted = false;
  let isPassRequested = false;
  let cancelTimer: CancelTimer | null = null;
  let providerPausedUntil = 0;
  let throttledUntil = 0;

  function getTiming(jobId: string): JobTiming {
    const timing = timings.get(jobId) ?? {
      lastStepEndedAt: clock.getMonotonicTime(),
      pollCount: 0,
      pollingSince: 0,
      blockedUntil: 0,
      // A write of the previous run can have been sent at any time before this launch.
      commitDeadline: launchedAt + LATE_COMMIT_WINDOW_MS,
      deferredFailure: null,
    };
    timings.set(jobId, timing);
    return timing;
  }

  /** A rate limit applies to the account, so it slows every job. */
  function handleFailure({ code, retryAfterMs }: JobFailure): void {
    if (code === 'rateLimited') {
      const resumeAt = clock.getMonotonicTime() + (retryAfterMs ?? 0);
      providerPausedUntil = Math.max(providerPausedUntil, resumeAt);
      throttledUntil = providerPausedUntil + RATE_LIMIT_RECOVERY_MS;
    }
  }

  function areConditionsMet(job: Job, { kind }: Step): boolean {
    const { conditions } = store.getState();
    return kind === 'resolve'
      ? conditions.isOnline && conditions.isSignedIn
      : getWaitReason(job, conditions) === null;
  }

  function getRetryWaitMs({ retry }: Job): number {
    const waitMs = retry === null ? 0 : retry.dueAt - clock.getTime();
    // A wait above the whole delay means that the user has set the clock back.
    return waitMs > (retry?.delayMs ?? 0) ? 0 : waitMs;
  }

  function getWaitMs(job: Job, { kind }: Step): number {
    const { blockedUntil, pollCount, lastStepEndedAt } = getTiming(job.id);
    const time = clock.getMonotonicTime();
    if (kind === 'requeue') {
      return blockedUntil - time;
    }
    const pollAt = pollCount === 0 ? 0 : lastStepEndedAt + getPollDelayMs(pollCount - 1);
    const pausedUntil = kind === 'convert' || kind === 'split' ? 0 : providerPausedUntil;
    return Math.max(Math.max(blockedUntil, pollAt, pausedUntil) - time, getRetryWaitMs(job));
  }

  function getConcurrencyLimit({ kind }: Step): number {
    switch (kind) {
      case 'send':
        return clock.getMonotonicTime() < throttledUntil ? 1 : maxConcurrentAdds;
      case 'convert':
        return MAX_CONCURRENT_PAGES;
      case 'split':
        return MAX_CONCURRENT_SPLITS;
      default:
        return Infinity;
    }
  }

  function canStartStep(step: Step, unresolvedAddKeys: Set<string>): boolean {
    const rivalRuns = [...runs.values()].filter(run => run.step.kind === step.kind);
    if (rivalRuns.length >= getConcurrencyLimit(step)) {
      return false;
    }
    const addKey = step.getAddKey?.();
    return (
      addKey === undefined ||
      !(unresolvedAddKeys.has(addKey) || rivalRuns.some(run => run.step.getAddKey?.() === addKey))
    );
  }

  function startStep(job: Job, step: Step): void {
    const run: StepRun = {
      job,
      step,
      timing: getTiming(job.id),
      controller: new AbortController(),
      wasOffline: false,
      onFailure: handleFailure,
    };
    runs.set(job.id, run);
    void runStep(queue, run).then(() => {
      runs.delete(job.id);
      if (jobStore.getJob(job.id)?.state === 'done') {
        timings.delete(job.id);
      }
      requestPass();
    });
  }

  /** Returns the step to start once its delay has passed, or `null` if the job can only wait. */
  function chooseStep(job: Job, step: Step, unresolvedAddKeys: Set<string>): Step | null {
    if (areConditionsMet(job, step)) {
      if (getWaitMs(job, step) > 0) {
        return step;
      }
      if (job.retry !== null) {
        return END_RETRY_WAIT_STEP;
      }
      if (canStartStep(step, unresolvedAddKeys)) {
        return step;
      }
    }
    return isJobRunning(job) ? REQUEUE_STEP : null;
  }

  /** A failure leaves hidden records, which a later pass removes. */
  function purgeDeletedJobs(): void {
    const jobIds = jobStore
      .listJobs()
      .filter(job => job.isDeleted && !runs.has(job.id) && getNextStep(job) === null)
      .map(job => job.id);
    if (jobIds.length > 0) {
      jobStore.removeJobs(jobIds).catch(() => undefined);
    }
  }

  function runPass(): void {
    isPassRequested = false;
    cancelTimer?.();
    if (!isStarted) {
      return;
    }
    const jobs = jobStore.listJobs().filter(job => job.state !== 'done');
    const unresolvedAddKeys = new Set(listUnresolvedAddKeys(jobs));
    let nextPassDelayMs = Infinity;
    for (const job of jobs.filter(({ id }) => !runs.has(id))) {
      const nextStep = getNextStep(job);
      const step = nextStep && chooseStep(job, nextStep, unresolvedAddKeys);
      if (step === null) {
        continue;
      }
      const waitMs = getWaitMs(job, step);
      if (waitMs > 0) {
        nextPassDelayMs = Math.min(nextPassDelayMs, waitMs);
      } else {
        startStep(job, step);
      }
    }
    purgeDeletedJobs();
    if (nextPassDelayMs !== Infinity) {
      cancelTimer = clock.setTimer(requestPass, Math.ceil(nextPassDelayMs));
    }
  }

  function requestPass(): void {
    if (!isPassRequested) {
      isPassRequested = true;
      void Promise.resolve().then(runPass);
    }
  }

  function abortSteps(jobIds: string[]): void {
    jobIds.forEach(jobId => runs.get(jobId)?.controller.abort());
  }

  function clearDelays(jobIds: string[]): void {
    for (const timing of jobIds.flatMap(jobId => timings.get(jobId) ?? [])) {
      timing.blockedUntil = 0;
      timing.pollCount = 0;
    }
    requestPass();
  }

  return {
    start() {
      isStarted = true;
      requestPass();
    },
    stop() {
      isStarted = false;
      cancelTimer?.();
      abortSteps([...runs.keys()]);
    },
    requestPass,
    abortSteps,
    clearDelays,
    handleConditionChange() {
      const { conditions } = store.getState();
      for (const run of runs.values()) {
        run.wasOffline ||= !conditions.isOnline;
        if (run.step.kind === 'send' && isHeldForWifi(run.job, conditions)) {
          run.controller.abort();
        }
      }
      clearDelays([...timings.keys()]);
    },
  };
}
