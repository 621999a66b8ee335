export type FakeRole = 'owner' | 'editor' | 'viewer';
export type FakeSourceStatus = 'preparing' | 'processing' | 'ready' | 'failed';
export type FakeSourceType =
  | 'unknown'
  | 'pdf'
  | 'text'
  | 'webPage'
  | 'pptx'
  | 'markdown'
  | 'youtube'
  | 'media'
  | 'docx'
  | 'image'
  | 'csv'
  | 'epub';

export interface FakeSource {
  id: string;
  title: string;
  type: FakeSourceType;
  status: FakeSourceStatus;
  url: string | null;
  addedAt: number;
  /** Pasted text, or the decoded content of an uploaded TXT or Markdown file. */
  text: string | null;
  /** The content of an uploaded file. */
  bytes: Uint8Array | null;
}

export interface FakeNotebook {
  id: string;
  title: string;
  emoji: string | null;
  role: FakeRole;
  createdAt: number;
  lastViewedAt: number;
  /** In the order in which they were added. */
  sources: FakeSource[];
}

export interface FakeCollection {
  id: string;
  name: string;
  notebookIds: string[];
}

export interface FakeAccount {
  id: string;
  /** The text of the account's button on the sign-in page. */
  label: string;
  description: string;
  email: string;
  maxNotebookCount: number;
  maxSourcesPerNotebook: number;
  notebooks: FakeNotebook[];
  collections: FakeCollection[];
}

/** In seeds, `ageMs` is the time since the source was added or the notebook was last viewed. */
export type SourceSeed = Partial<Omit<FakeSource, 'addedAt'>> & { title: string; ageMs?: number };

export interface NotebookSeed {
  id?: string;
  title: string;
  emoji?: string | null;
  role?: FakeRole;
  ageMs?: number;
  sources?: SourceSeed[];
}

export type AccountSeed = Partial<Omit<FakeAccount, 'notebooks' | 'collections'>> & {
  /** Letters and digits only, since it is part of cookie values. */
  id: string;
  notebooks?: NotebookSeed[];
  collections?: Array<{ name: string; notebookTitles: string[] }>;
};
