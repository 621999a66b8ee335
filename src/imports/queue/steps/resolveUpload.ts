import { LATE_COMMIT_WINDOW_MS } from '../../../api/providerError';
import type { RemoteSource } from '../../../api/providerTypes';
import type { Chunk } from '../job';
import { recordChunk, UNSENT_CHUNK_FIELDS } from '../jobChanges';
import type { StepContext, StepResult } from './step';

function storeChunk(context: StepContext, chunk: Chunk, change: Partial<Chunk>): Promise<void> {
  const time = context.services.clock.getTime();
  return context.updateJob(job => recordChunk(job, chunk.index, change, time));
}

async function deleteRow(context: StepContext, chunk: Chunk, source: RemoteSource): Promise<void> {
  const { job, services, provider, timing, notebookReader, signal } = context;
  await storeChunk(context, chunk, { state: 'deleting' });
  try {
    await provider.deleteSource(job.notebookRemoteId, source.remoteId, { signal });
  } catch (error) {
    // An earlier try may have got no response, so every failure gets the long window.
    timing.commitDeadline = services.clock.getMonotonicTime() + LATE_COMMIT_WINDOW_MS;
    throw error;
  } finally {
    // The next add must count the freed slot.
    notebookReader.expireSnapshots();
  }
  await storeChunk(context, chunk, UNSENT_CHUNK_FIELDS);
}

/**
 * Settles the row of an interrupted upload or of failed processing. A row that received its content
 * is kept, and any other is deleted so that it uses no slot.
 */
export async function resolveUpload(context: StepContext, chunk: Chunk): Promise<StepResult> {
  const { job, services, timing, notebookReader } = context;
  const { notebook, startedAt } = await notebookReader.getSnapshot(
    job.notebookRemoteId,
    services.clock.getMonotonicTime(),
  );
  const source = notebook.sources.find(({ remoteId }) => remoteId === chunk.uploadedRemoteSourceId);
  if (source === undefined) {
    return storeChunk(context, chunk, UNSENT_CHUNK_FIELDS);
  }
  if (source.status === 'processing' || source.status === 'ready') {
    // A delete that got no response can still remove the row.
    return chunk.state === 'deleting' && startedAt < timing.commitDeadline
      ? 'poll'
      : storeChunk(context, chunk, { state: 'processing' });
  }
  if (!chunk.isAdopted) {
    return deleteRow(context, chunk, source);
  }
  // An adopted row could be someone else's, so it is reused or left, and never deleted. Its bytes
  // can therefore still arrive late.
  if (startedAt < timing.commitDeadline) {
    return 'poll';
  }
  const isReusable = source.status === 'preparing';
  return storeChunk(context, chunk, isReusable ? { state: 'registered' } : UNSENT_CHUNK_FIELDS);
}
