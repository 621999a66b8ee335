export type NotebookRole = 'owner' | 'editor' | 'viewer';

export type SourceType =
  /** The provider has not determined the type yet. */
  | 'pending'
  | 'text'
  | 'markdown'
  | 'webPage'
  | 'youtube'
  | 'pdf'
  | 'document'
  | 'slides'
  | 'csv'
  | 'epub'
  | 'image'
  | 'media'
  | 'driveFile'
  | 'other';

/** `preparing`: a file is registered, and its upload has not finished. */
export type SourceStatus = 'preparing' | 'processing' | 'ready' | 'failed';

/** All times in this file are Unix milliseconds. */
export interface RemoteSource {
  remoteId: string;
  title: string;
  type: SourceType;
  status: SourceStatus;
  /** The address of a web or YouTube source. */
  url: string | null;
  addedAt: number | null;
}

export interface AccountLimits {
  maxNotebookCount: number;
  maxSourcesPerNotebook: number;
}

export interface RemoteNotebook {
  remoteId: string;
  title: string;
  emoji: string | null;
  role: NotebookRole;
  /** Includes failed and unfinished sources, which also use a slot. */
  sourceCount: number;
  sources: RemoteSource[];
  lastViewedAt: number | null;
  createdAt: number | null;
  limits: AccountLimits | null;
}

export interface RemoteCollection {
  remoteId: string;
  name: string;
  notebookRemoteIds: string[];
}

export interface CallOptions {
  signal?: AbortSignal;
}

export interface FileUpload {
  notebookId: string;
  /** The id that `registerFile` returned. */
  sourceId: string;
  fileName: string;
  mimeType: string;
  /** A `FileSystem` path. */
  path: string;
  sizeBytes: number;
  onProgress?: (sentByteCount: number) => void;
}

/**
 * The provider's calls for one account. Each rejects with `ProviderError`. A call is repeated only
 * once, after the provider refused its session; no other failure is retried here.
 */
export interface ProviderClient {
  listNotebooks(options?: CallOptions): Promise<RemoteNotebook[]>;
  /** Moves the notebook to the top of the user's recent list at the provider. */
  getNotebook(notebookId: string, options?: CallOptions): Promise<RemoteNotebook>;
  createNotebook(title: string, options?: CallOptions): Promise<RemoteNotebook>;
  getLimits(options?: CallOptions): Promise<AccountLimits>;
  listCollections(options?: CallOptions): Promise<RemoteCollection[]>;
  addText(
    notebookId: string,
    title: string,
    text: string,
    options?: CallOptions,
  ): Promise<RemoteSource>;
  /** Adds a web source, or a YouTube source if `url` has a YouTube host. */
  addLink(notebookId: string, url: string, options?: CallOptions): Promise<RemoteSource>;
  registerFile(notebookId: string, fileName: string, options?: CallOptions): Promise<RemoteSource>;
  /** Starts the upload and sends the bytes. The source is then processed asynchronously. */
  uploadFile(upload: FileUpload, options?: CallOptions): Promise<void>;
  renameSource(
    notebookId: string,
    sourceId: string,
    title: string,
    options?: CallOptions,
  ): Promise<void>;
  deleteSource(notebookId: string, sourceId: string, options?: CallOptions): Promise<void>;
}
