import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { FileSystem } from '../../platform/fileSystem';
import type { Duplicate } from './importQueue';
import type { Job, JobContent } from './job';
import { hasChunkArrived, isChunkUnresolved, isJobUnconfirmed } from './jobRules';
import { normalizeUrl } from './normalizeUrl';
import type { QueueContext } from './queueContext';

/** Returns where the job's content is, or `null` if it was given up before any could arrive. */
function getLocation(job: Job): Duplicate['location'] | null {
  if (job.state === 'done') {
    return 'notebook';
  }
  if (job.state !== 'cancelled') {
    return 'queue';
  }
  const mayHaveArrived =
    isJobUnconfirmed(job) ||
    job.chunks.some(chunk => hasChunkArrived(chunk) || isChunkUnresolved(chunk));
  return mayHaveArrived ? 'notebook' : null;
}

/** Compares sizes first, so that it reads or hashes only the inputs that can be equal. */
async function findJobByContent(
  fileSystem: FileSystem,
  jobs: Job[],
  content: JobContent,
): Promise<Job | undefined> {
  if (content.kind === 'url') {
    const key = normalizeUrl(content.url);
    return jobs.find(job => job.url !== null && normalizeUrl(job.url) === key);
  }
  const sizeBytes =
    content.kind === 'text'
      ? utf8fromStringLoose(content.text).length
      : await fileSystem.getFileSize(content.path);
  let expectedValue: string | undefined;
  for (const job of jobs) {
    if (job.inputPath === null || job.sizeBytes !== sizeBytes) {
      continue;
    }
    expectedValue ??=
      content.kind === 'text' ? content.text : await fileSystem.hashFile(content.path);
    const readValue =
      content.kind === 'text'
        ? fileSystem.readText(job.inputPath)
        : fileSystem.hashFile(job.inputPath);
    // An input that is missing, or is not text, is not a duplicate.
    if ((await readValue.catch(() => null)) === expectedValue) {
      return job;
    }
  }
  return undefined;
}

export async function findDuplicate(
  { services, jobStore, getKnownSourceUrls }: QueueContext,
  notebookRemoteId: string,
  content: JobContent,
): Promise<Duplicate | null> {
  const jobs = jobStore
    .listJobs()
    .filter(job => job.notebookRemoteId === notebookRemoteId && getLocation(job) !== null)
    .reverse();
  const job = await findJobByContent(services.fileSystem, jobs, content);
  const location = job && getLocation(job);
  if (job && location) {
    return { location, jobId: job.isDeleted ? null : job.id };
  }
  if (content.kind !== 'url') {
    return null;
  }
  const key = normalizeUrl(content.url);
  return getKnownSourceUrls(notebookRemoteId).some(url => normalizeUrl(url) === key)
    ? { location: 'notebook', jobId: null }
    : null;
}
