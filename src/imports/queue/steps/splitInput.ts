import { FILE_FORMATS } from '../../files/fileFormats';
import { prepareFile } from '../../files/prepareFile';
import { createChunk, startJob } from '../jobChanges';
import { JobError } from '../jobFailure';
import type { StepContext } from './step';

const MAX_INTERRUPTED_SPLIT_COUNT = 2;

/** Validates a job's input and splits it into chunks. It needs no network. */
export async function splitInput(context: StepContext, inputPath: string): Promise<void> {
  const { job, services, jobFiles, signal, updateActiveJob, reportProgress } = context;
  if (job.interruptedSplitCount >= MAX_INTERRUPTED_SPLIT_COUNT) {
    throw new JobError('splitCrashed');
  }
  // The count is stored first, because running out of memory ends the app without an exception.
  await updateActiveJob(latestJob => ({
    ...startJob(latestJob, 'chunking'),
    interruptedSplitCount: latestJob.interruptedSplitCount + 1,
  }));

  const preparedChunks = await prepareFile({
    fileSystem: services.fileSystem,
    clock: services.clock,
    inputPath,
    outputDirectory: jobFiles.getChunkDirectory(job.id),
    format: FILE_FORMATS[job.extension],
    limits: job.chunkLimits,
    totalMemoryBytes: services.deviceInfo.totalMemoryBytes,
    signal,
    onProgress: reportProgress,
  });

  await updateActiveJob(latestJob => ({
    ...startJob(latestJob, 'uploading'),
    chunks: preparedChunks.map(createChunk),
    interruptedSplitCount: 0,
  }));
}
