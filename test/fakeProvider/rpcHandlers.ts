import { URL } from 'whatwg-url-minimum';
import type { FakeAccount, FakeSource, SourceSeed } from './accountData';
import type { FakeDatabase } from './FakeDatabase';
import type { FaultName } from './faults';
import type { RpcArguments, RpcOperation } from './rpcRequests';
import {
  encodeCreatedNotebook,
  encodeLimits,
  encodeNotebook,
  encodeRegisteredFile,
  encodeSource,
  RPC_STATUS,
} from './rpcResponses';

const MAX_TEXT_LENGTH = 3_000_000;
const YOUTUBE_HOST_PATTERN = /^(youtu\.be|(.+\.)?youtube\.com)$/;
const PDF_PATH_PATTERN = /\.pdf$|\/pdf\//i;

export class RpcStatusError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`RPC failed with status ${status}`);
    this.status = status;
  }
}

/** What the handlers of one authenticated request work with. */
export interface RequestContext {
  database: FakeDatabase;
  account: FakeAccount;
  time: number;
  faultName: FaultName | undefined;
  /** Sets the status `processing`, and later `ready` or `failed` together with `type`. */
  processSource(source: FakeSource, result: Pick<FakeSource, 'type' | 'status'>): void;
}

function findNotebook({ account }: RequestContext, { notebookId }: RpcArguments) {
  const notebook = account.notebooks.find(({ id }) => id === notebookId);
  if (!notebook) {
    throw new RpcStatusError(RPC_STATUS.notFound);
  }
  return notebook;
}

function findWritableNotebook(context: RequestContext, args: RpcArguments) {
  const notebook = findNotebook(context, args);
  if (notebook.role === 'viewer') {
    throw new RpcStatusError(RPC_STATUS.permissionDenied);
  }
  return notebook;
}

function insertSource(
  context: RequestContext,
  args: RpcArguments,
  seed: SourceSeed,
  statusWhenFull: number,
) {
  const notebook = findWritableNotebook(context, args);
  if (notebook.sources.length >= context.account.maxSourcesPerNotebook) {
    throw new RpcStatusError(statusWhenFull);
  }
  return context.database.addSource(notebook.id, seed);
}

/** Text and links are ready at once, unless a fault says otherwise. */
function addInlineSource(context: RequestContext, args: RpcArguments, seed: SourceSeed) {
  const source = insertSource(context, args, seed, RPC_STATUS.failedPrecondition);
  if (context.faultName === 'refuseSource') {
    source.status = 'failed';
    throw new RpcStatusError(RPC_STATUS.failedPrecondition);
  }
  if (context.faultName === 'failProcessing') {
    context.processSource(source, { type: source.type, status: 'failed' });
  }
  return [[encodeSource(source)]];
}

function addLink(context: RequestContext, args: RpcArguments) {
  const url = args.videoUrl ?? args.url ?? '';
  const parsedUrl = URL.parse(url);
  const isVideo = args.videoUrl !== undefined;
  if (!parsedUrl || YOUTUBE_HOST_PATTERN.test(parsedUrl.hostname) !== isVideo) {
    throw new RpcStatusError(RPC_STATUS.failedPrecondition);
  }
  const pageType = PDF_PATH_PATTERN.test(parsedUrl.pathname) ? 'pdf' : 'webPage';
  const title = isVideo ? 'YouTube video' : parsedUrl.hostname + parsedUrl.pathname;
  return addInlineSource(context, args, { title, url, type: isVideo ? 'youtube' : pageType });
}

type RpcHandler = (context: RequestContext, args: RpcArguments) => unknown;

/** Each handler returns the call's result or throws `RpcStatusError`. */
export const RPC_HANDLERS: Record<RpcOperation, RpcHandler> = {
  listNotebooks: ({ account }) => [
    [...account.notebooks]
      .sort((first, second) => second.lastViewedAt - first.lastViewedAt)
      .map(notebook => encodeNotebook(notebook, account)),
  ],

  createNotebook({ database, account }, { title = '' }) {
    const ownedNotebooks = account.notebooks.filter(({ role }) => role === 'owner');
    if (ownedNotebooks.length >= account.maxNotebookCount) {
      throw new RpcStatusError(RPC_STATUS.invalidArgument);
    }
    return encodeCreatedNotebook(database.addNotebook(account.id, { title }));
  },

  getSettings: ({ account }) => [[null, encodeLimits(account), [true, null, null, true, ['en']]]],

  listCollections({ account }) {
    const rows = account.collections.map(({ id, name, notebookIds }) => [
      name,
      notebookIds.length === 0 ? null : notebookIds,
      id,
      '',
    ]);
    return rows.length === 0 ? [] : [null, rows];
  },

  getNotebook(context, args) {
    const notebook = findNotebook(context, args);
    notebook.lastViewedAt = context.time;
    return [encodeNotebook(notebook, context.account)];
  },

  addText(context, args) {
    const { title = '', text = '' } = args;
    if (text.length > MAX_TEXT_LENGTH) {
      throw new RpcStatusError(RPC_STATUS.failedPrecondition);
    }
    return addInlineSource(context, args, { title, text });
  },

  addLink,

  registerFile(context, args) {
    const seed: SourceSeed = { title: args.title ?? '', type: 'unknown', status: 'preparing' };
    const row = encodeRegisteredFile(insertSource(context, args, seed, RPC_STATUS.invalidArgument));
    return [[row], null, [[row]]];
  },

  renameSource(context, args) {
    const source = findWritableNotebook(context, args).sources.find(
      ({ id }) => id === args.sourceId,
    );
    if (!source) {
      throw new RpcStatusError(RPC_STATUS.notFound);
    }
    // The provider reports success for a rename before processing ends, without applying it.
    if (source.status === 'ready') {
      source.title = args.title ?? '';
    }
    return [encodeSource(source)];
  },

  deleteSource(context, args) {
    context.database.deleteSource(findWritableNotebook(context, args).id, args.sourceId ?? '');
    return [];
  },
};
