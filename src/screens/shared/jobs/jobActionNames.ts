import type { Job } from '../../../imports/queue/job';
import {
  canCancelJob,
  canMoveJob,
  canResendJob,
  canRetryJob,
  canSendAsLink,
  isJobUnconfirmed,
} from '../../../imports/queue/jobRules';
import { isJobActive } from '../../../imports/queue/jobStates';
import { isNotebookFailure } from './jobPresentation';

export type JobActionName =
  | 'retry'
  | 'cancel'
  | 'delete'
  | 'move'
  | 'resend'
  | 'sendAsLink'
  | 'openNotebook'
  | 'confirmArrival'
  | 'sendAgain';

function listFailureRemedies(job: Job): JobActionName[] {
  if (isNotebookFailure(job.errorCode) && canMoveJob(job)) {
    return job.errorCode === 'notebookNotFound' ? ['move'] : ['move', 'retry'];
  }
  if (!canSendAsLink(job)) {
    return ['retry'];
  }
  switch (job.errorCode) {
    case 'noArticle':
    case 'webPageTooLarge':
      return ['sendAsLink'];
    case 'articleTooLong':
      return ['sendAsLink', 'retry'];
    default:
      return ['retry', 'sendAsLink'];
  }
}

/** Returns the actions that get a button, the most useful first. */
export function listMainActionNames(job: Job): JobActionName[] {
  if (isJobActive(job)) {
    return ['cancel'];
  }
  if (isJobUnconfirmed(job)) {
    return ['openNotebook', 'confirmArrival', 'sendAgain'];
  }
  if (job.state === 'failed') {
    return [...listFailureRemedies(job), 'cancel'];
  }
  return [canResendJob(job) ? 'resend' : 'retry', 'delete'];
}

/** Returns every action that applies to `job`, for its menu. */
export function listAllActionNames(job: Job): JobActionName[] {
  const isUnconfirmed = !isJobActive(job) && isJobUnconfirmed(job);
  const isAvailable: Record<JobActionName, boolean> = {
    retry: canRetryJob(job),
    sendAsLink: canSendAsLink(job),
    move: canMoveJob(job),
    resend: canResendJob(job),
    confirmArrival: isUnconfirmed,
    sendAgain: isUnconfirmed,
    openNotebook: job.errorCode !== 'notebookNotFound',
    cancel: canCancelJob(job),
    delete: !isJobActive(job),
  };
  return (Object.keys(isAvailable) as JobActionName[]).filter(name => isAvailable[name]);
}
