import type { RemoteNotebook, RemoteSource } from '../../api/providerTypes';
import { createSerialExecutor, type SerialExecutor } from '../../platform/createSerialExecutor';
import type { QueueOptions } from './queueOptions';

export interface NotebookSnapshot {
  notebook: RemoteNotebook;
  /** Monotonic time. The snapshot shows every write that committed before it. */
  startedAt: number;
  startedAtUnixTime: number;
}

type ReadStart = Omit<NotebookSnapshot, 'notebook'>;

/** Unix and monotonic time differ by more than this only after sleep or a change of the clock. */
const MAX_CLOCK_DRIFT_MS = 1_000;

/** Reads notebooks for all jobs, so that one request serves every job that can use it. */
export interface NotebookReader {
  /** Returns a read that started after the monotonic time `startedAfter`. */
  getSnapshot(notebookId: string, startedAfter: number): Promise<NotebookSnapshot>;
  /** The ids in the latest read, and those that jobs have added since. */
  getSourceIds(notebookId: string): ReadonlySet<string>;
  recordAddedSource(notebookId: string, source: RemoteSource): void;
  /** Makes the next `getSnapshot` of every notebook a new read. */
  expireSnapshots(): void;
}

interface NotebookEntry {
  runSerially: SerialExecutor;
  /** The read that is running or was the last to succeed. */
  lastRead: { start: ReadStart; snapshot: Promise<NotebookSnapshot> } | null;
  /** The read that starts when the running one ends. */
  nextRead: Promise<NotebookSnapshot> | null;
  sourceIds: Set<string>;
  /** The ids that jobs have added since the latest read started. */
  addedSourceIds: string[];
}

export function createNotebookReader(options: QueueOptions, signal: AbortSignal): NotebookReader {
  const { provider, onNotebookRead, onSourceAdded } = options;
  const { clock } = options.services;
  const entries = new Map<string, NotebookEntry>();

  function getEntry(notebookId: string): NotebookEntry {
    const entry = entries.get(notebookId) ?? {
      runSerially: createSerialExecutor(),
      lastRead: null,
      nextRead: null,
      sourceIds: new Set<string>(),
      addedSourceIds: [],
    };
    entries.set(notebookId, entry);
    return entry;
  }

  /** Monotonic time stops while the phone sleeps, so a read can be far older than it shows. */
  function hasDeviceSlept({ startedAt, startedAtUnixTime }: ReadStart): boolean {
    const driftMs = clock.getTime() - startedAtUnixTime - (clock.getMonotonicTime() - startedAt);
    return Math.abs(driftMs) > MAX_CLOCK_DRIFT_MS;
  }

  async function readNotebook(notebookId: string, start: ReadStart): Promise<NotebookSnapshot> {
    const entry = getEntry(notebookId);
    entry.addedSourceIds = [];
    const notebook = await provider.getNotebook(notebookId, { signal });
    const readSourceIds = notebook.sources.map(source => source.remoteId);
    // The response may predate the adds that ended while it was in flight.
    entry.sourceIds = new Set([...readSourceIds, ...entry.addedSourceIds]);
    onNotebookRead(notebook);
    return { notebook, ...start };
  }

  /** All callers await one promise, so that jobs continue in the order in which they asked. */
  function scheduleRead(notebookId: string): Promise<NotebookSnapshot> {
    const entry = getEntry(notebookId);
    const snapshot: Promise<NotebookSnapshot> = entry.runSerially(async () => {
      const start = { startedAt: clock.getMonotonicTime(), startedAtUnixTime: clock.getTime() };
      entry.nextRead = null;
      entry.lastRead = { start, snapshot };
      try {
        return await readNotebook(notebookId, start);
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
      const { lastRead } = entry;
      if (lastRead && lastRead.start.startedAt > startedAfter && !hasDeviceSlept(lastRead.start)) {
        return lastRead.snapshot;
      }
      entry.nextRead ??= scheduleRead(notebookId);
      return entry.nextRead;
    },
    getSourceIds: notebookId => getEntry(notebookId).sourceIds,
    recordAddedSource(notebookId, source) {
      const entry = getEntry(notebookId);
      entry.sourceIds.add(source.remoteId);
      entry.addedSourceIds.push(source.remoteId);
      onSourceAdded(notebookId, source);
    },
    expireSnapshots() {
      for (const entry of entries.values()) {
        entry.lastRead = null;
      }
    },
  };
}
