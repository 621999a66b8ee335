import type { Clock } from '../../src/platform/clock';
import type {
  AccountSeed,
  FakeAccount,
  FakeNotebook,
  FakeSource,
  NotebookSeed,
  SourceSeed,
} from './accountData';

const NOTEBOOK_AGE_AT_LAST_VIEW_MS = 30 * 24 * 3_600_000;

function formatHex(value: number, digitCount: number) {
  return Math.floor(value).toString(16).padStart(digitCount, '0');
}

/**
 * The provider's data. Tests read it, and call it to make the changes that a user makes on the
 * web. The returned records are live: assigning to `title` renames one.
 */
export class FakeDatabase {
  readonly accounts: FakeAccount[];
  private readonly clock: Clock;
  private idCount = 0;
  /** 0 while seeding, so that seeded ids are equal in every run and later ids are not. */
  private idTime = 0;

  constructor(clock: Clock, seeds: AccountSeed[]) {
    this.clock = clock;
    this.accounts = seeds.map(seed => this.buildAccount(seed));
    this.idTime = clock.getTime();
  }

  createId() {
    this.idCount += 1;
    return `${formatHex(this.idCount, 8)}-0000-4000-8000-${formatHex(this.idTime, 12)}`;
  }

  getAccount(accountId: string) {
    const account = this.accounts.find(({ id }) => id === accountId);
    if (!account) {
      throw new Error(`No account has the id "${accountId}"`);
    }
    return account;
  }

  /** Returns the first notebook of any account that has this id or title. */
  getNotebook(idOrTitle: string) {
    const notebook = this.accounts
      .flatMap(account => account.notebooks)
      .find(({ id, title }) => id === idOrTitle || title === idOrTitle);
    if (!notebook) {
      throw new Error(`No notebook has the id or title "${idOrTitle}"`);
    }
    return notebook;
  }

  addNotebook(accountId: string, seed: NotebookSeed) {
    const notebook = this.buildNotebook(seed);
    this.getAccount(accountId).notebooks.push(notebook);
    return notebook;
  }

  deleteNotebook(idOrTitle: string) {
    const deletedNotebook = this.getNotebook(idOrTitle);
    for (const account of this.accounts) {
      account.notebooks = account.notebooks.filter(notebook => notebook !== deletedNotebook);
    }
  }

  addSource(notebookIdOrTitle: string, seed: SourceSeed) {
    const source = this.buildSource(seed);
    this.getNotebook(notebookIdOrTitle).sources.push(source);
    return source;
  }

  deleteSource(notebookIdOrTitle: string, sourceId: string) {
    const notebook = this.getNotebook(notebookIdOrTitle);
    notebook.sources = notebook.sources.filter(({ id }) => id !== sourceId);
  }

  private buildSource({ ageMs = 0, ...fields }: SourceSeed): FakeSource {
    return {
      id: this.createId(),
      type: 'text',
      status: 'ready',
      url: null,
      text: null,
      bytes: null,
      addedAt: this.clock.getTime() - ageMs,
      ...fields,
    };
  }

  private buildNotebook({ ageMs = 0, sources = [], ...fields }: NotebookSeed): FakeNotebook {
    const lastViewedAt = this.clock.getTime() - ageMs;
    return {
      id: this.createId(),
      emoji: null,
      role: 'owner',
      lastViewedAt,
      createdAt: ageMs === 0 ? lastViewedAt : lastViewedAt - NOTEBOOK_AGE_AT_LAST_VIEW_MS,
      sources: sources.map(source => this.buildSource(source)),
      ...fields,
    };
  }

  private buildAccount({ notebooks: seeds = [], collections = [], ...fields }: AccountSeed) {
    const notebooks = seeds.map(seed => this.buildNotebook(seed));
    return {
      label: fields.id,
      description: '',
      email: `${fields.id}@example.com`,
      maxNotebookCount: 100,
      maxSourcesPerNotebook: 50,
      notebooks,
      collections: collections.map(({ name, notebookTitles }) => ({
        id: this.createId(),
        name,
        notebookIds: notebooks
          .filter(({ title }) => notebookTitles.includes(title))
          .map(({ id }) => id),
      })),
      ...fields,
    };
  }
}
