import type { Job } from '../../imports/queue/job';
import { countArrivedChunks } from '../../imports/queue/jobRules';
import { getFailureTone, isSplitExpected } from '../shared/jobs/jobPresentation';

export type StepName = 'queued' | 'preparing' | 'splitting' | 'uploading' | 'done';
export type StepStatus = 'completed' | 'current' | 'pending' | 'failed' | 'paused' | 'cancelled';

export interface Step {
  name: StepName;
  status: StepStatus;
}

const STEP_NAMES: StepName[] = ['queued', 'preparing', 'splitting', 'uploading', 'done'];

function getCurrentStepName(job: Job): StepName {
  const isPrepared = job.chunks.length > 0;
  const localStepName = isSplitExpected(job) ? 'splitting' : 'preparing';
  switch (job.state) {
    case 'queued':
      return countArrivedChunks(job) > 0 ? 'uploading' : 'queued';
    case 'converting':
      return 'preparing';
    case 'chunking':
      return localStepName;
    case 'uploading':
    case 'done':
      return job.state;
    default:
      return isPrepared ? 'uploading' : localStepName;
  }
}

function getCurrentStepStatus({ state, errorCode }: Job): StepStatus {
  if (state === 'failed' && errorCode !== null && getFailureTone(errorCode) === 'warning') {
    return 'paused';
  }
  if (state === 'failed' || state === 'cancelled') {
    return state;
  }
  return state === 'done' ? 'completed' : 'current';
}

/** A job that is not split has no Splitting step. */
export function listJobSteps(job: Job): Step[] {
  const names = STEP_NAMES.filter(name => name !== 'splitting' || isSplitExpected(job));
  const currentIndex = names.indexOf(getCurrentStepName(job));
  return names.map((name, index) => {
    if (index === currentIndex) {
      return { name, status: getCurrentStepStatus(job) };
    }
    return { name, status: index < currentIndex ? 'completed' : 'pending' };
  });
}
