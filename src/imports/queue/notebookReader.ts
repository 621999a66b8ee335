import type { RemoteNotebook, RemoteSource } from '../../api/providerTypes';
import { createSerialExecutor, type SerialExecutor } from '../../platform/createSerialExecutor';
import type { QueueOptions } from './queueOptions';

export interface NotebookSnapshot {
  notebook: RemoteNotebook;
  /** Monotonic time. The snapshot shows every write that committed before it. */
  startedAt: number;
}

/** Reads notebooks for all jobs, so that one request serves every job that can use it. */
export interface NotebookReader {
  /** Returns a read that started after the monotonic time `startedAfter`. */
  getSnapshot(notebookId: string, startedAfter: number): Promise<NotebookSnapshot>;
  /** The ids in the latest read, and those that jobs have added since. */
  listSourceIds(notebookId: string): string[];
  recordAddedSource(notebookId: string, source: RemoteSource): void;
  /** Makes the next `getSnapshot` of every notebook a new read. */
  expireSnapshots(): void;
}

interface NotebookEntry {
  runSerially: SerialExecutor;
  /** The read that is running or was the last to succeed. */
  lastRead: { startedAt: number; snapshot: Promise<NotebookSnapshot> } | null;
  /** The read that starts when the running one ends. */
  nextRead: Promise<NotebookSnapshot> | null;
  readSourceIds: string[];
  addedSourceIds: string[];
}

export function createNotebookReader(options: QueueOptions, signal: AbortSignal): NotebookReader {
  const { services, provider, onNotebookRead, onSourceAdded } = options;
  const entries = new Map<string, NotebookEntry>();

  function getEntry(notebookId: string): NotebookEntry {
    const entry = entries.get(notebookId) ?? {
      runSerially: createSerialExecutor(),
      lastRead: null,
      nextRead: null,
      readSourceIds: [],
      addedSourceIds: [],
    };
    entries.set(notebookId, entry);
    return entry;
  }

  async function readNotebook(notebookId: string, startedAt: number): Promise<NotebookSnapshot> {
    const entry = getEntry(notebookId);
    const earlierAddCount = entry.addedSourceIds.length;
    const notebook = await provider.getNotebook(notebookId, { signal });
    entry.readSourceIds = notebook.sources.map(source => source.remoteId);
    // The response may predate the adds that ended while it was in flight.
    entry.addedSourceIds = entry.addedSourceIds.slice(earlierAddCount);
    onNotebookRead(notebook);
    return { notebook, startedAt };
  }

  /** All callers await one promise, so that jobs continue in the order in which they asked. */
  function scheduleRead(notebookId: string): Promise<NotebookSnapshot> {
    const entry = getEntry(notebookId);
    const snapshot: Promise<NotebookSnapshot> = entry.runSerially(async () => {
      const startedAt = services.clock.getMonotonicTime();
      entry.nextRead = null;
      entry.lastRead = { startedAt, snapshot };
      try {
        return await readNotebook(notebookId, startedAt);
      } catch (error) {
        entry.lastRead = null;
        throw error;
      }
    });
    return snapshot;
  }

  return {
    getSnapshot(notebookId, startedAfter) {
      const entry = getEntry(notebookId);
      if (entry.lastRead !== null && entry.lastRead.startedAt > startedAfter) {
        return entry.lastRead.snapshot;
      }
      entry.nextRead ??= scheduleRead(notebookId);
      return entry.nextRead;
    },
    listSourceIds(notebookId) {
      const { readSourceIds, addedSourceIds } = getEntry(notebookId);
      return [...new Set([...readSourceIds, ...addedSourceIds])];
    },
    recordAddedSource(notebookId, source) {
      getEntry(notebookId).addedSourceIds.push(source.remoteId);
      onSourceAdded(notebookId, source);
    },
    expireSnapshots() {
      for (const entry of entries.values()) {
        entry.lastRead = null;
      }
    },
  };
}
