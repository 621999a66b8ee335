import type { Job } from '../../imports/queue/job';
import { isJobActive } from '../../imports/queue/jobStates';

const SECTION_NAMES = ['active', 'failed', 'finished'] as const;

export type SectionName = (typeof SECTION_NAMES)[number];
export type QueueSections = Record<SectionName, Job[]>;

export type QueueItem =
  | { kind: 'header'; key: string; sectionName: SectionName }
  | { kind: 'job'; key: string; job: Job; hasSeparator: boolean };

function compareNewestFinished(first: Job, second: Job): number {
  return (second.finishedAt ?? second.createdAt) - (first.finishedAt ?? first.createdAt);
}

/** Active jobs are in the order that they run in. The others have the latest result first. */
export function groupJobs(jobs: Job[]): QueueSections {
  return {
    active: jobs.filter(isJobActive).sort((first, second) => first.createdAt - second.createdAt),
    failed: jobs.filter(job => job.state === 'failed').sort(compareNewestFinished),
    finished: jobs
      .filter(job => job.state === 'done' || job.state === 'cancelled')
      .sort(compareNewestFinished),
  };
}

export function buildQueueItems(sections: QueueSections): QueueItem[] {
  return SECTION_NAMES.filter(sectionName => sections[sectionName].length > 0).flatMap(
    (sectionName): QueueItem[] => [
      { kind: 'header', key: `section/${sectionName}`, sectionName },
      ...sections[sectionName].map((job, index): QueueItem => ({
        kind: 'job',
        key: job.id,
        job,
        hasSeparator: index > 0,
      })),
    ],
  );
}
