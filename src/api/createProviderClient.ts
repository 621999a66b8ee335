import {
  parseCollectionList,
  parseLimits,
  parseNotebook,
  parseNotebookList,
  parseNotebookRow,
} from './notebookRows';
import { hasErrorCode } from './providerError';
import type { ProviderSession } from './providerSession';
import type { CallOptions, ProviderClient, RemoteSource } from './providerTypes';
import { isYouTubeUrl } from './providerUrls';
import { createRpcCall, type Rpc } from './rpcCall';
import { parseAddedSource } from './sourceRows';
import { createUploadCall } from './uploadCall';

/** Returns a positional message with `fields` at their indexes and `null` between them. */
function buildMessage(fields: Record<number, unknown>): unknown[] {
  const length = Math.max(...Object.keys(fields).map(Number)) + 1;
  return Array.from({ length }, (_, index) => fields[index] ?? null);
}

/** Constant blocks that the provider's web app sends. Their fields are undocumented. */
const CLIENT_CONTEXT = buildMessage({ 0: 1, 10: [1] });
const REQUEST_OPTIONS = [2, null, null, CLIENT_CONTEXT];
const COLLECTION_REQUEST_OPTIONS = [2, null, null, buildMessage({ 0: 1, 10: [1, 3] })];

function ignoreResult(): void {}

export function createProviderClient(runCall: ProviderSession['runCall']): ProviderClient {
  function runRead<Result>(rpc: Omit<Rpc<Result>, 'isWrite'>, options?: CallOptions) {
    return runCall(createRpcCall({ ...rpc, isWrite: false }, options?.signal), options?.signal);
  }

  function runWrite<Result>(rpc: Omit<Rpc<Result>, 'isWrite'>, options?: CallOptions) {
    return runCall(createRpcCall({ ...rpc, isWrite: true }, options?.signal), options?.signal);
  }

  function addSource(
    notebookId: string,
    sourceFields: Record<number, unknown>,
    options?: CallOptions,
  ): Promise<RemoteSource> {
    const params = [[buildMessage({ ...sourceFields, 10: 1 })], notebookId, REQUEST_OPTIONS];
    return runWrite(
      { rpcId: 'izAoDd', notebookId, params, parseResult: parseAddedSource },
      options,
    );
  }

  return {
    listNotebooks(options) {
      const params = [null, 1, null, [2]];
      return runRead(
        { rpcId: 'wXbhsf', notebookId: null, params, parseResult: parseNotebookList },
        options,
      );
    },
    getNotebook(notebookId, options) {
      const params = [notebookId, null, REQUEST_OPTIONS, null, 0];
      return runRead({ rpcId: 'rLM1Ne', notebookId, params, parseResult: parseNotebook }, options);
    },
    createNotebook(title, options) {
      const params = [title, null, null, REQUEST_OPTIONS];
      return runWrite(
        { rpcId: 'CCqFvf', notebookId: null, params, parseResult: parseNotebookRow },
        options,
      );
    },
    getLimits(options) {
      const params = [null, CLIENT_CONTEXT];
      return runRead(
        { rpcId: 'ZwVcOc', notebookId: null, params, parseResult: parseLimits },
        options,
      );
    },
    listCollections(options) {
      const params = [COLLECTION_REQUEST_OPTIONS, null, 3];
      return runRead(
        { rpcId: 'I3xc3c', notebookId: null, params, parseResult: parseCollectionList },
        options,
      );
    },
    addText(notebookId, title, text, options) {
      return addSource(notebookId, { 1: [title, text], 3: 2 }, options);
    },
    addLink(notebookId, url, options) {
      return addSource(notebookId, isYouTubeUrl(url) ? { 7: [url] } : { 2: [url] }, options);
    },
    registerFile(notebookId, fileName, options) {
      const params = [[[fileName]], notebookId, REQUEST_OPTIONS];
      return runWrite(
        { rpcId: 'o4cbdc', notebookId, params, parseResult: parseAddedSource },
        options,
      );
    },
    uploadFile(upload, options) {
      return runCall(createUploadCall(upload, options?.signal), options?.signal);
    },
    renameSource(notebookId, sourceId, title, options) {
      const params = [null, [sourceId], [[[title]]]];
      return runWrite({ rpcId: 'b7Wfje', notebookId, params, parseResult: ignoreResult }, options);
    },
    async deleteSource(notebookId, sourceId, options) {
      const params = [[[sourceId]]];
      try {
        await runWrite({ rpcId: 'tGMBJ', notebookId, params, parseResult: ignoreResult }, options);
      } catch (error) {
        // Status 5 means that the source or its notebook is already deleted.
        if (!hasErrorCode(error, 'notebookNotFound')) {
          throw error;
        }
      }
    },
  };
}
