import type { ImportQueue } from '../../src/imports/queue/importQueue';
import type { Job } from '../../src/imports/queue/job';
import { canMoveJob, countArrivedChunks } from '../../src/imports/queue/jobRules';
import type { FakeDatabase } from '../fakeProvider/FakeDatabase';
import { NOTEBOOK_ID, OTHER_NOTEBOOK_ID } from '../queue/createQueueHarness';
import { countCopies } from './judgeResult';
import type { Random } from './Random';
import type { Capture } from './workload';

/** The user tries again later after an action that failed. */
function ignoreError() {}

/** Acts only through the queue's public interface, and never waits for an action to end. */
export class SimulatedUser {
  /** Jobs that the user gave up: each of their parts may arrive once or not at all. */
  readonly deletedJobIds = new Set<string>();
  readonly movedJobIds = new Set<string>();
  private readonly captures: Capture[];
  private readonly random: Random;
  private readonly database: FakeDatabase;
  private readonly unsentCaptures: Capture[];
  /** Sent, but not yet known to be stored. Like a draft, they are sent again after a restart. */
  private readonly drafts = new Set<Capture>();

  constructor(captures: Capture[], random: Random, database: FakeDatabase) {
    this.captures = captures;
    this.random = random;
    this.database = database;
    this.unsentCaptures = [...captures];
  }

  hasSentEverything() {
    return this.unsentCaptures.length === 0 && this.drafts.size === 0;
  }

  sendCaptures(queue: ImportQueue, count: number) {
    this.unsentCaptures.splice(0, count).forEach(capture => this.drafts.add(capture));
    const drafts = [...this.drafts];
    if (drafts.length > 0) {
      queue
        .enqueueJobs(drafts.map(({ input }) => input))
        .then(() => drafts.forEach(draft => this.drafts.delete(draft)), ignoreError);
    }
  }

  /** Retries every stopped job, and answers "Not sure this arrived" after opening the notebook. */
  continueJobs(queue: ImportQueue) {
    const jobs = this.listJobs(queue);
    queue.retryJobs(jobs.map(job => job.id)).catch(ignoreError);
    for (const job of jobs) {
      const chunk = job.chunks.find(({ state }) => state === 'unconfirmed');
      if (chunk !== undefined) {
        const marker = this.getCapture(job).markers[chunk.index];
        const hasArrived = countCopies(this.database, marker) > 0;
        queue.resolveUnconfirmedJob(job.id, hasArrived).catch(ignoreError);
      }
    }
  }

  interfereWithJob(queue: ImportQueue) {
    const job = this.random.pickItem(this.listJobs(queue));
    if (job === undefined || this.drafts.size > 0) {
      return;
    }
    switch (this.random.pickItem(['cancel', 'cancel', 'move', 'move', 'clear', 'delete'])) {
      case 'cancel':
        return queue.cancelJobs([job.id]).catch(ignoreError);
      case 'move':
        return this.moveJob(queue, job);
      case 'clear':
        return this.deleteJobs(
          queue,
          this.listJobs(queue).filter(({ state }) => state === 'done'),
        );
      default:
        this.deletedJobIds.add(job.id);
        return this.deleteJobs(queue, [job]);
    }
  }

  /** Moving a job whose parts have arrived asks for a second copy, which is not under test. */
  private moveJob(queue: ImportQueue, job: Job) {
    if (canMoveJob(job) && countArrivedChunks(job) === 0) {
      const notebookId = job.notebookRemoteId === NOTEBOOK_ID ? OTHER_NOTEBOOK_ID : NOTEBOOK_ID;
      this.movedJobIds.add(job.id);
      queue.moveJob(job.id, notebookId).catch(ignoreError);
    }
  }

  private deleteJobs(queue: ImportQueue, jobs: Job[]) {
    queue.deleteJobs(jobs.map(job => job.id)).catch(ignoreError);
  }

  private listJobs(queue: ImportQueue) {
    return Object.values(queue.store.getState().jobs);
  }

  private getCapture(job: Job) {
    return this.captures.find(({ input }) => input.id === job.id)!;
  }
}
