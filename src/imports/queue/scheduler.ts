import { LATE_COMMIT_WINDOW_MS } from '../../api/providerError';
import type { CancelTimer } from '../../platform/clock';
import type { Job } from './job';
import { getWaitReason, isHeldForWifi } from './jobActivity';
import { isJobRunning } from './jobStates';
import type { QueueContext } from './queueContext';
import { getPollDelayMs, getRemainingDelayMs } from './retryPolicy';
import { listUnresolvedAddKeys } from './sourceMatching';
import { createStepLimiter } from './stepLimiter';
import { END_RETRY_WAIT_STEP, getNextStep, REQUEUE_STEP, type Step } from './steps/getNextStep';
import { runStep, type StepRun } from './steps/runStep';
import type { JobTiming } from './steps/step';

/** Starts each job's next step when its conditions, its delay and the concurrency limits allow. */
export interface Scheduler {
  start(): void;
  stop(): void;
  /** Calls in one tick share one pass. */
  requestPass(): void;
  abortSteps(jobIds: string[]): void;
  /** Ends the jobs' polling and error delays. It does not shorten a wait that the job stores. */
  clearDelays(jobIds: string[]): void;
  handleJobChange(job: Job): void;
  handleConditionChange(): void;
}

/** The step to start now, or the time after which to look at the job again. */
interface StepPlan {
  step?: Step;
  waitMs?: number;
}

export function createScheduler(queue: QueueContext): Scheduler {
  const { services, store, jobStore } = queue;
  const { clock } = services;
  const launchedAt = clock.getMonotonicTime();
  const limiter = createStepLimiter(queue);
  const runs = new Map<string, StepRun>();
  const timings = new Map<string, JobTiming>();
  // A record is replaced when it changes, and most records of a large batch wait unchanged.
  const nextSteps = new WeakMap<Job, Step | null>();
  let isStarted = false;
  let isPassRequested = false;
  let cancelTimer: CancelTimer | null = null;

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

  function getCachedNextStep(job: Job): Step | null {
    let step = nextSteps.get(job);
    if (step === undefined) {
      step = getNextStep(job);
      nextSteps.set(job, step);
    }
    return step;
  }

  function areConditionsMet(job: Job, { kind }: Step): boolean {
    const { conditions } = store.getState();
    return kind === 'resolve'
      ? conditions.isOnline && conditions.isSignedIn
      : getWaitReason(job, conditions) === null;
  }

  function getWaitMs(job: Job, step: Step): number {
    const { blockedUntil, pollCount, lastStepEndedAt } = getTiming(job.id);
    const pollAt = pollCount === 0 ? 0 : lastStepEndedAt + getPollDelayMs(pollCount - 1);
    return Math.max(
      Math.max(blockedUntil, pollAt) - clock.getMonotonicTime(),
      getRemainingDelayMs(job.retry, clock.getTime()),
      limiter.getPauseMs(step),
    );
  }

  function canStartStep(step: Step, unresolvedAddKeys: Set<string>): boolean {
    if (!limiter.hasFreeSlot(step)) {
      return false;
    }
    const addKey = step.getAddKey?.();
    return (
      addKey === undefined || !(unresolvedAddKeys.has(addKey) || limiter.isAddKeyInUse(addKey))
    );
  }

  function startStep(job: Job, step: Step): void {
    const run: StepRun = {
      job,
      step,
      timing: getTiming(job.id),
      controller: new AbortController(),
      wasOffline: false,
      onFailure: limiter.recordFailure,
    };
    const releaseSlot = limiter.acquireSlot(step);
    runs.set(job.id, run);
    void runStep(queue, run).then(() => {
      releaseSlot();
      runs.delete(job.id);
      if (jobStore.getJob(job.id)?.state === 'done') {
        timings.delete(job.id);
      }
      requestPass();
    });
  }

  function planStep(job: Job, step: Step, unresolvedAddKeys: Set<string>): StepPlan | null {
    // Most jobs of a large batch end here. The step that frees a slot requests the next pass.
    if (job.state === 'queued' && job.retry === null && !limiter.hasFreeSlot(step)) {
      return null;
    }
    if (areConditionsMet(job, step)) {
      const waitMs = getWaitMs(job, step);
      if (waitMs > 0) {
        return { waitMs };
      }
      if (job.retry !== null) {
        return { step: END_RETRY_WAIT_STEP };
      }
      if (canStartStep(step, unresolvedAddKeys)) {
        return { step };
      }
    }
    if (!isJobRunning(job)) {
      return null;
    }
    const blockedMs = getTiming(job.id).blockedUntil - clock.getMonotonicTime();
    return blockedMs > 0 ? { waitMs: blockedMs } : { step: REQUEUE_STEP };
  }

  function runPass(): void {
    isPassRequested = false;
    cancelTimer?.();
    if (!isStarted) {
      return;
    }
    const unresolvedAddKeys = new Set(listUnresolvedAddKeys(jobStore.listStartedJobs()));
    const removableJobIds: string[] = [];
    // The end of a throttle frees slots, although no step ends.
    const throttleMs = limiter.getThrottleMs();
    let nextPassDelayMs = throttleMs > 0 ? throttleMs : Infinity;
    for (const job of jobStore.listJobs()) {
      if (runs.has(job.id)) {
        continue;
      }
      const nextStep = getCachedNextStep(job);
      const plan = nextStep && planStep(job, nextStep, unresolvedAddKeys);
      if (plan?.step !== undefined) {
        startStep(job, plan.step);
      } else if (plan?.waitMs !== undefined) {
        nextPassDelayMs = Math.min(nextPassDelayMs, plan.waitMs);
      } else if (nextStep === null && job.isDeleted) {
        removableJobIds.push(job.id);
      }
    }
    if (removableJobIds.length > 0) {
      // A failure leaves hidden records, which a later pass removes.
      jobStore.removeJobs(removableJobIds).catch(() => undefined);
    }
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
    handleJobChange(job) {
      // A running step requests a pass when it ends.
      if (!runs.has(job.id)) {
        requestPass();
      }
    },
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
