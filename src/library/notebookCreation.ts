import { z } from 'zod';
import { LATE_COMMIT_WINDOW_MS, ProviderError } from '../api/providerError';
import type { ProviderClient, RemoteNotebook } from '../api/providerTypes';
import { waitForDelay, type Clock } from '../platform/clock';
import { createSerialExecutor } from '../platform/createSerialExecutor';
import type { NetworkMonitor } from '../platform/deviceServices';
import type { RecordStore } from '../storage/recordStore';
import type { LibraryState } from './libraryState';

const RECORD_KEY = 'library/notebookCreations';
/** After this long, the same title is a deliberate second notebook and not a retry. */
const RETRY_WINDOW_MS = 60 * 60_000;
const LOOKUP_DELAYS_MS = [0, 1000, 2000];

export type NotebookCreationErrorCode =
  | 'offline'
  /** The account owns the provider's maximum number of notebooks. */
  | 'limitReached'
  /** The request may still be committed. A retry with the same title looks for it first. */
  | 'unconfirmed'
  | 'failed';

export class NotebookCreationError extends Error {
  readonly code: NotebookCreationErrorCode;

  constructor(code: NotebookCreationErrorCode) {
    super(`Notebook creation failed with code ${code}`);
    this.name = 'NotebookCreationError';
    this.code = code;
  }
}

/** A create request whose outcome is not known. */
const attemptSchema = z.object({
  title: z.string(),
  /** The notebooks that had `title` before the request. */
  existingRemoteIds: z.array(z.string()),
  /** When the request was about to be sent, or when it failed. */
  updatedAt: z.number(),
  canCommitLate: z.boolean(),
});
type Attempt = z.infer<typeof attemptSchema>;

interface NotebookCreatorOptions {
  clock: Clock;
  networkMonitor: NetworkMonitor;
  provider: Pick<ProviderClient, 'createNotebook' | 'listNotebooks'>;
  records: RecordStore;
  getState: () => LibraryState;
}

/**
 * The provider does not deduplicate, so each attempt is stored before it is sent. While its outcome
 * is unknown, a retry with the same title adopts the notebook instead of creating a second one.
 */
export function createNotebookCreator(
  options: NotebookCreatorOptions,
): (title: string) => Promise<RemoteNotebook> {
  const { clock, networkMonitor, provider, records, getState } = options;
  const runSerially = createSerialExecutor();
  /** By title. The user can cancel the dialog of a slow request and submit the title again. */
  const runningCreations = new Map<string, Promise<RemoteNotebook>>();

  const getAge = (attempt: Attempt): number => Math.abs(clock.getTime() - attempt.updatedAt);

  async function readAttempts(): Promise<Attempt[]> {
    const attempts = await records.readRecord(RECORD_KEY, z.array(attemptSchema));
    return (attempts ?? []).filter(attempt => getAge(attempt) < RETRY_WINDOW_MS);
  }

  async function storeAttempt(title: string, attempt: Attempt | null): Promise<void> {
    const otherAttempts = (await readAttempts()).filter(other => other.title !== title);
    await records.writeRecords({ [RECORD_KEY]: otherAttempts.concat(attempt ?? []) });
  }

  async function findCreatedNotebook(attempt: Attempt): Promise<RemoteNotebook | undefined> {
    return (await provider.listNotebooks()).find(
      notebook =>
        notebook.title === attempt.title &&
        notebook.role === 'owner' &&
        !attempt.existingRemoteIds.includes(notebook.remoteId),
    );
  }

  function isNotebookLimitReached(): boolean {
    const { notebooks, limits } = getState();
    const ownedNotebooks = [...notebooks.values()].filter(
      notebook => notebook.role === 'owner' && !notebook.isMissing,
    );
    return limits !== null && ownedNotebooks.length >= limits.maxNotebookCount;
  }

  async function recoverFromFailure(attempt: Attempt, error: unknown): Promise<RemoteNotebook> {
    if (!(error instanceof ProviderError)) {
      throw error;
    }
    const isOverLimit = error.code === 'rejected' && isNotebookLimitReached();
    if (isOverLimit || !error.isOutcomeUnknown) {
      await storeAttempt(attempt.title, null);
      throw new NotebookCreationError(isOverLimit ? 'limitReached' : 'failed');
    }
    await storeAttempt(attempt.title, {
      ...attempt,
      updatedAt: clock.getTime(),
      canCommitLate: !error.isSettled,
    });
    for (const delayMs of LOOKUP_DELAYS_MS) {
      await waitForDelay(clock, delayMs);
      const notebook = await findCreatedNotebook(attempt).catch(() => undefined);
      if (notebook) {
        return notebook;
      }
    }
    throw new NotebookCreationError(error.isSettled ? 'failed' : 'unconfirmed');
  }

  async function sendRequest(title: string): Promise<RemoteNotebook> {
    const existingRemoteIds = (await provider.listNotebooks())
      .filter(notebook => notebook.title === title)
      .map(notebook => notebook.remoteId);
    const attempt = { title, existingRemoteIds, updatedAt: clock.getTime(), canCommitLate: true };
    await storeAttempt(title, attempt);
    return provider.createNotebook(title).catch(error => recoverFromFailure(attempt, error));
  }

  async function resolveAttempt(attempt: Attempt): Promise<RemoteNotebook> {
    // The age is read before the lookup, so that a commit during the lookup cannot be missed.
    const isStillPending = attempt.canCommitLate && getAge(attempt) < LATE_COMMIT_WINDOW_MS;
    const notebook = await findCreatedNotebook(attempt);
    if (!notebook && isStillPending) {
      throw new NotebookCreationError('unconfirmed');
    }
    return notebook ?? sendRequest(attempt.title);
  }

  async function createNotebook(title: string): Promise<RemoteNotebook> {
    if (!networkMonitor.getStatus().isOnline) {
      throw new NotebookCreationError('offline');
    }
    const earlierAttempt = (await readAttempts()).find(attempt => attempt.title === title);
    const notebook = await (earlierAttempt ? resolveAttempt(earlierAttempt) : sendRequest(title));
    // The notebook exists, so a failed write, which the record store reports, is not a failure.
    await storeAttempt(title, null).catch(() => undefined);
    return notebook;
  }

  function startCreation(title: string): Promise<RemoteNotebook> {
    const creation = runSerially(() => createNotebook(title))
      .catch(error => {
        throw error instanceof NotebookCreationError ? error : new NotebookCreationError('failed');
      })
      .finally(() => runningCreations.delete(title));
    runningCreations.set(title, creation);
    return creation;
  }

  return title => runningCreations.get(title.trim()) ?? startCreation(title.trim());
}
