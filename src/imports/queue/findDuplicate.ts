import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { FileSystem } from '../../platform/fileSystem';
import type { Duplicate, ImportQueue } from './importQueue';
import type { Job, JobContent } from './job';
import { hasChunkArrived, mayChunkHaveArrived } from './jobRules';
import { normalizeUrl } from './normalizeUrl';
import type { QueueContext } from './queueContext';

/** A cancelled job counts only if some of its content may have arrived. */
function canBeDuplicated(job: Job): boolean {
  return (
    job.state !== 'cancelled' ||
    job.chunks.some(chunk => hasChunkArrived(chunk) || mayChunkHaveArrived(chunk))
  );
}

function describeDuplicate({ id, state, isDeleted }: Job): Duplicate {
  return {
    location: state === 'done' || state === 'cancelled' ? 'notebook' : 'queue',
    jobId: isDeleted ? null : id,
  };
}

/** Compares sizes first, so that it reads or hashes only the inputs that can be equal. */
async function findJobByContent(
  fileSystem: FileSystem,
  jobs: Job[],
  content: Exclude<JobContent, { kind: 'url' }>,
): Promise<Job | undefined> {
  const isText = content.kind === 'text';
  const sizeBytes = isText
    ? utf8fromStringLoose(content.text).length
    : await fileSystem.getFileSize(content.path);
  let expectedValue: string | undefined;
  for (const job of jobs) {
    if (job.inputPath === null || job.sizeBytes !== sizeBytes) {
      continue;
    }
    expectedValue ??= isText ? content.text : await fileSystem.hashFile(content.path);
    const value = isText ? fileSystem.readText(job.inputPath) : fileSystem.hashFile(job.inputPath);
    // An input that is missing, or is not text, is not a duplicate.
    if ((await value.catch(() => null)) === expectedValue) {
      return job;
    }
  }
  return undefined;
}

export function createDuplicateFinder(queue: QueueContext): ImportQueue['findDuplicate'] {
  const { services, jobStore, getKnownSourceUrls } = queue;
  // The panel asks once per link at each pause in typing, and parsing a URL is slow.
  const keysByUrl = new Map<string, string>();

  function getUrlKey(url: string): string {
    const key = keysByUrl.get(url) ?? normalizeUrl(url);
    keysByUrl.set(url, key);
    return key;
  }

  function findLink(notebookId: string, jobs: Job[], url: string): Duplicate | null {
    const key = getUrlKey(url);
    const job = jobs.find(candidate => candidate.url !== null && getUrlKey(candidate.url) === key);
    if (job !== undefined) {
      return describeDuplicate(job);
    }
    const isKnown = getKnownSourceUrls(notebookId).some(other => getUrlKey(other) === key);
    return isKnown ? { location: 'notebook', jobId: null } : null;
  }

  return async (notebookId, content) => {
    const jobs = jobStore
      .listJobs()
      .filter(job => job.notebookRemoteId === notebookId && canBeDuplicated(job))
      .reverse();
    if (content.kind === 'url') {
      return findLink(notebookId, jobs, content.url);
    }
    const job = await findJobByContent(services.fileSystem, jobs, content);
    return job === undefined ? null : describeDuplicate(job);
  };
}
