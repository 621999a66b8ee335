import { fetchArticle } from '../../../article/fetchArticle';
import { storeText } from '../createJob';
import { convertToLinkSource, startJob } from '../jobChanges';
import { JobError } from '../jobFailure';
import type { StepContext } from './step';

/** Fetches a url job's page, and stores its article or turns the job into a link source. */
export async function convertPage(context: StepContext, url: string): Promise<void> {
  const { job, services, jobFiles, signal, updateActiveJob } = context;
  const { httpClient, clock } = services;
  await updateActiveJob(latestJob => startJob(latestJob, 'converting'));

  const page = await fetchArticle(url, { httpClient, clock, signal });
  if (page.kind === 'link') {
    await updateActiveJob(latestJob => ({
      ...startJob(convertToLinkSource(latestJob), 'uploading'),
      redirectedUrl: page.url,
      attempts: 0,
    }));
    return;
  }

  const { inputPath, sizeBytes, chunks } = await storeText(job, page.markdown, jobFiles);
  const isPrepared = chunks.length > 0;
  if (!isPrepared && job.chunkLimits === null) {
    throw new JobError('articleTooLong');
  }
  const title = job.title === url ? page.title || url : job.title;
  await updateActiveJob(latestJob => ({
    ...startJob(latestJob, isPrepared ? 'uploading' : 'chunking'),
    title,
    inputPath,
    sizeBytes,
    chunks,
    attempts: 0,
  }));
}
