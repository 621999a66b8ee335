import { createSerialExecutor } from '../../platform/createSerialExecutor';
import type { ChunkLimits } from '../../settings/chunkLimits';
import { copyJob, createJob, type JobOrigin } from './createJob';
import type { ImportQueue } from './importQueue';
import type { Job } from './job';
import { canResendJob } from './jobRules';
import type { QueueContext } from './queueContext';

export function getPlanChunkLimits({
  getPlanLimits,
  getSettings,
}: QueueContext): ChunkLimits | null {
  return getPlanLimits().canSplit ? getSettings().chunkLimits : null;
}

/** The operations that create job directories, or remove those without a record. */
export function createJobIntake(
  queue: QueueContext,
): Pick<ImportQueue, 'enqueueJobs' | 'resendJob' | 'removeOrphanFiles'> {
  const { services, store, jobStore, jobFiles, getPlanLimits } = queue;
  // A directory has no record while its job is being created, so the operations must not overlap.
  const runSerially = createSerialExecutor();

  async function insertBatch<Input extends { id: string }>(
    inputs: Input[],
    buildJob: (input: Input, origin: JobOrigin) => Promise<Job>,
  ): Promise<void> {
    if (!store.getState().isLoaded) {
      throw new Error('Jobs cannot be added before load() has succeeded');
    }
    const batchId = services.createId();
    const time = services.clock.getTime();
    const origin = {
      jobFiles,
      planLimits: getPlanLimits(),
      chunkLimits: getPlanChunkLimits(queue),
    };
    try {
      const jobs: Job[] = [];
      for (const input of inputs) {
        // Distinct times keep the batch in order after a restart.
        jobs.push(await buildJob(input, { ...origin, batchId, createdAt: time + jobs.length }));
      }
      await jobStore.insertJobs(jobs);
    } catch (error) {
      await jobFiles.removeJobFiles(inputs.map(input => input.id));
      throw error;
    }
  }

  return {
    enqueueJobs: inputs =>
      runSerially(async () => {
        const inputsById = new Map(inputs.map(input => [input.id, input]));
        const newInputs = [...inputsById.values()].filter(({ id }) => !jobStore.getJob(id));
        await insertBatch(newInputs, createJob);
      }),

    resendJob: (jobId, notebookRemoteId) =>
      runSerially(async () => {
        const original = store.getState().jobs[jobId];
        if (original === undefined || !canResendJob(original)) {
          throw new Error(`Job "${jobId}" is not done, so it cannot be re-sent`);
        }
        const copy = { id: services.createId(), notebookRemoteId };
        await insertBatch([copy], (target, origin) => copyJob(original, target, origin));
        return copy.id;
      }),

    removeOrphanFiles: () =>
      runSerially(async () => {
        if (!store.getState().isLoaded) {
          return;
        }
        const invalidJobIds = new Set(await jobStore.listInvalidJobIds());
        const jobIds = await jobFiles.listJobIds();
        await jobFiles.removeJobFiles(
          jobIds.filter(jobId => !store.getState().jobs[jobId] && !invalidJobIds.has(jobId)),
        );
      }),
  };
}
