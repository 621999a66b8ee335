import type { FileSystem } from '../../platform/fileSystem';
import type { AccountStorage } from '../../storage/accountStorage';
import type { Job } from './job';

/** The directory of each job, which holds its input and its chunks. */
export interface JobFiles {
  getChunkDirectory(jobId: string): string;
  /** Returns `job` with `text` stored as its input. */
  writeInput(job: Job, text: string): Promise<Job>;
  /** Returns `job` with a copy of `sourcePath` as its input. */
  copyInput(job: Job, sourcePath: string): Promise<Job>;
  /** Never rejects: what remains is an orphan, which the next launch removes. */
  removeJobFiles(jobIds: string[]): Promise<void>;
  listJobIds(): Promise<string[]>;
}

export function createJobFiles(fileSystem: FileSystem, storage: AccountStorage): JobFiles {
  const rootDirectory = `${storage.directory}/jobs`;
  const getInputPath = (job: Job): string => `${rootDirectory}/${job.id}/input.${job.extension}`;

  async function storeInput(job: Job, write: (inputPath: string) => Promise<void>): Promise<Job> {
    const inputPath = getInputPath(job);
    await write(inputPath);
    return { ...job, inputPath, sizeBytes: (await fileSystem.getFileSize(inputPath)) ?? 0 };
  }

  return {
    getChunkDirectory: jobId => `${rootDirectory}/${jobId}/chunks`,
    writeInput: (job, text) => storeInput(job, path => fileSystem.writeText(path, text)),
    copyInput: (job, sourcePath) => storeInput(job, path => fileSystem.copyFile(sourcePath, path)),
    async removeJobFiles(jobIds) {
      for (const jobId of jobIds) {
        await fileSystem.removePath(`${rootDirectory}/${jobId}`).catch(() => undefined);
      }
    },
    listJobIds: () => fileSystem.listDirectory(rootDirectory),
  };
}
