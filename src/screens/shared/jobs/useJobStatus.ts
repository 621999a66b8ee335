import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useWorkspace } from '../../../context/RuntimeContext';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Job } from '../../../imports/queue/job';
import { getJobPercent, type JobActivity } from '../../../imports/queue/jobActivity';
import { MAX_RETRY_COUNT } from '../../../imports/queue/retryPolicy';
import type { ColorName } from '../../../theme/colors';
import { getDisplayedActivity, getFailureTone } from './jobPresentation';
import { useRemainingDelay } from './useRemainingDelay';

export interface JobStatus {
  activity: JobActivity;
  label: string;
  color: ColorName;
  /** `null` unless bytes are being split or sent. */
  percent: number | null;
}

function describeCancellation(
  t: TFunction,
  chunkCount: number,
  { arrivedChunkCount, mayHaveArrived }: Extract<JobActivity, { kind: 'cancelled' }>,
): string {
  if (arrivedChunkCount === 0 && !mayHaveArrived) {
    return t('queue.status.cancelled');
  }
  if (chunkCount === 1) {
    return t(
      mayHaveArrived ? 'queue.status.cancelledUnconfirmed' : 'queue.status.cancelledAfterArrival',
    );
  }
  return t(
    mayHaveArrived
      ? 'queue.status.cancelledAfterUnconfirmedChunk'
      : 'queue.status.cancelledAfterChunks',
    { arrivedCount: arrivedChunkCount, chunkCount },
  );
}

/** Subscribes to the progress of `job` alone, so that other jobs' progress renders nothing. */
export function useJobStatus(job: Job): JobStatus {
  const { t } = useTranslation();
  const { formatCountdown } = useFormatters();
  const { store } = useWorkspace().queue;
  const conditions = useStore(store, state => state.conditions);
  const stepProgress = useStore(store, state => state.stepProgress[job.id]);
  const activity = getDisplayedActivity(job, conditions);
  const remainingMs = useRemainingDelay(
    activity.kind === 'waitingForRetry' ? activity.delay : null,
  );

  function createStatus(label: string, color: ColorName, percent: number | null = null): JobStatus {
    return { activity, label, color, percent };
  }

  switch (activity.kind) {
    case 'splitting':
    case 'uploading':
      return createStatus(
        t(`queue.status.${activity.kind}`),
        'accent',
        getJobPercent(job, stepProgress),
      );
    case 'preparing':
    case 'verifying':
    case 'processing':
      return createStatus(t(`queue.status.${activity.kind}`), 'accent');
    case 'waitingForRetry':
      return createStatus(
        t('queue.status.waitingForRetry', {
          retryNumber: activity.retryNumber,
          maxRetryCount: MAX_RETRY_COUNT,
          countdown: formatCountdown(remainingMs),
        }),
        'warning',
      );
    case 'failed':
      return createStatus(
        t(`queue.errors.${activity.errorCode}.title`),
        getFailureTone(activity.errorCode),
      );
    case 'cancelled':
      return createStatus(describeCancellation(t, job.chunks.length, activity), 'textSubtle');
    default:
      return createStatus(t(`queue.status.${activity.kind}`), 'textSubtle');
  }
}
