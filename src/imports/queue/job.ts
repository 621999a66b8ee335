import { z } from 'zod';
import { FILE_ERROR_CODES } from '../files/fileError';
import { FILE_EXTENSIONS } from '../files/fileFormats';

const JOB_ERROR_CODES = [
  /** No connection to the provider, a lost connection or a timeout. */
  'network',
  'serverError',
  'rateLimited',
  'regionBlocked',
  'protocolChanged',
  /** The notebook has fewer free slots than the job has chunks left. */
  'notebookFull',
  'notebookNotFound',
  'notebookReadOnly',
  /** The provider refused the source and gave no reason. */
  'rejected',
  /** The provider could not import the link. */
  'linkRejected',
  'formatRefused',
  'processingFailed',
  /** The source is in the notebook, and the provider has not finished processing it. */
  'processingTimeout',
  /** The notebook does not show whether an add committed: "Not sure this arrived". */
  'unconfirmed',
  'pageUnreachable',
  'pageNotFound',
  /** The page exceeds a limit of article extraction. */
  'webPageTooLarge',
  'noArticle',
  /** The article needs splitting, which the job's plan does not include. */
  'articleTooLong',
  'diskFull',
  /** The app ended twice in a row while it was splitting this job. */
  'splitCrashed',
  /** A local file is missing or cannot be read, or the app has a defect. */
  'unexpected',
  ...FILE_ERROR_CODES,
] as const;

export type JobErrorCode = (typeof JOB_ERROR_CODES)[number];

const jobStateSchema = z.enum([
  'queued',
  'converting',
  'chunking',
  'uploading',
  'done',
  'failed',
  'cancelled',
]);

const chunkStateSchema = z.enum([
  /** Nothing of it is in the notebook. */
  'pending',
  /** An add is in flight, or its outcome is unknown. */
  'adding',
  /**
   * A write had an unknown outcome, and a later read did not show it or was refused. The notebook
   * is read again before a resend. With `uploadedRemoteSourceId`, the write was a file's bytes.
   */
  'absent',
  /** An add had an unknown outcome, and the notebook is ambiguous. The user decides. */
  'unconfirmed',
  /** A file's row exists and still needs its bytes. */
  'registered',
  /** A file's bytes are in flight, or their outcome is unknown. */
  'transferring',
  /** Its unfinished or failed row is being deleted. */
  'deleting',
  /** It has arrived, and the provider is processing it. */
  'processing',
  'ready',
]);

const chunkSchema = z.object({
  index: z.number(),
  /** `FileSystem` path of the content. `null` for a link source. */
  path: z.string().nullable(),
  byteSize: z.number(),
  characterCount: z.number().nullable(),
  pageFrom: z.number().nullable(),
  pageTo: z.number().nullable(),
  state: chunkStateSchema,
  uploadedRemoteSourceId: z.string().nullable(),
  /** The id was matched in a read instead of returned by the add, so its row is never deleted. */
  isAdopted: z.boolean(),
  /** The notebook's sources that are not this chunk. Empty unless an add is unresolved. */
  knownSourceIds: z.array(z.string()),
});

export const jobSchema = z.object({
  id: z.string(),
  /** Shared by the jobs of one `enqueueJobs` call. */
  batchId: z.string(),
  notebookRemoteId: z.string(),
  kind: z.enum(['text', 'url', 'document', 'ebook', 'image', 'audio', 'video']),
  /** A url job without a title from the user has its URL here until the article is fetched. */
  title: z.string(),
  url: z.string().nullable(),
  /** Where `url` led, if the page was fetched and then became a link source. */
  redirectedUrl: z.string().optional(),
  /** The provider imports `url` itself, and no article is extracted. */
  isLinkSource: z.boolean(),
  /** The name that a file is uploaded under. `null` for text and url jobs. */
  fileName: z.string().nullable(),
  /** The format of `inputPath`: `txt` for typed text and `md` for an article. */
  extension: z.enum(FILE_EXTENSIONS),
  /** `FileSystem` path of the whole content. `null` for a url job that has no article. */
  inputPath: z.string().nullable(),
  sizeBytes: z.number(),
  /** The limits when the job was queued, or `null` if its plan did not include splitting. */
  chunkLimits: z.object({ maxCharacterCount: z.number(), maxByteCount: z.number() }).nullable(),
  /** Empty until the job is prepared. */
  chunks: z.array(chunkSchema),
  /** The chunks that arrived before a move, by notebook id, in case the job moves back. */
  formerChunks: z.record(z.string(), z.array(chunkSchema)),
  state: jobStateSchema,
  /** Why the job failed, or why it is waiting for `retry`. */
  errorCode: z.enum(JOB_ERROR_CODES).nullable(),
  /** Temporary failures since the last chunk arrived. */
  attempts: z.number(),
  retry: z.object({ dueAt: z.number(), delayMs: z.number() }).nullable(),
  /** Consecutive splits that started and never ended. */
  interruptedSplitCount: z.number(),
  /** Deleted by the user, and kept only until its chunks are resolved. */
  isDeleted: z.boolean(),
  createdAt: z.number(),
  finishedAt: z.number().nullable(),
});

export type Job = z.infer<typeof jobSchema>;
export type JobKind = Job['kind'];
export type JobState = Job['state'];
export type Chunk = Job['chunks'][number];
export type ChunkState = Chunk['state'];

export type JobContent =
  | { kind: 'text'; text: string }
  | { kind: 'url'; url: string }
  /** `path` is a `FileSystem` path that the queue copies. `name` is the display name. */
  | { kind: 'file'; path: string; name: string; mimeType: string | null };

export type JobInput = JobContent & {
  /** Must be safe as a path segment. An input whose id exists is ignored. */
  id: string;
  notebookRemoteId: string;
  /** By default the text's first line, the article's title or the file's name. */
  title?: string | null;
};
