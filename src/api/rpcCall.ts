import {
  buildRpcBody,
  buildRpcUrl,
  FORM_CONTENT_TYPE,
  parseRpcResponse,
  RpcStatus,
  RpcStatusError,
  type RpcEnvelope,
} from './batchexecute';
import { createHttpStatusError, CredentialsRefusedError } from './httpFailures';
import { ProviderError } from './providerError';
import type { AuthenticatedCall } from './providerSession';

export interface Rpc<Result> extends RpcEnvelope {
  isWrite: boolean;
  parseResult(result: unknown): Result;
}

const READ_TIMEOUT_MS = 30_000;
const WRITE_TIMEOUT_MS = 120_000;

function createRpcStatusError(
  { status, hasQuotaDetail, message }: RpcStatusError,
  { isWrite, notebookId }: Rpc<unknown>,
): ProviderError {
  if (status === RpcStatus.unauthenticated) {
    return new CredentialsRefusedError('signedOut', message);
  }
  if (status === RpcStatus.resourceExhausted) {
    return new ProviderError('rateLimited', message);
  }
  if (hasQuotaDetail) {
    return new ProviderError('rateLimited', message, { isOutcomeUnknown: isWrite });
  }
  switch (status) {
    case RpcStatus.notFound:
      return new ProviderError(
        notebookId === null ? 'protocolChanged' : 'notebookNotFound',
        message,
      );
    case RpcStatus.permissionDenied:
      return new ProviderError('permissionDenied', message);
    case RpcStatus.invalidArgument:
    case RpcStatus.failedPrecondition:
      // The provider has returned these codes for adds that it committed.
      return new ProviderError(isWrite ? 'rejected' : 'protocolChanged', message, {
        isOutcomeUnknown: isWrite,
      });
    default:
      return new ProviderError('serverError', message, {
        isOutcomeUnknown: isWrite,
        isSettled: !(isWrite && status === RpcStatus.deadlineExceeded),
      });
  }
}

function readResult<Result>(rpc: Rpc<Result>, body: string): Result {
  try {
    return rpc.parseResult(parseRpcResponse(rpc.rpcId, body));
  } catch (error) {
    if (error instanceof RpcStatusError) {
      throw createRpcStatusError(error, rpc);
    }
    if (error instanceof ProviderError && rpc.isWrite) {
      // An unreadable response does not show whether the write was committed.
      throw new ProviderError(error.code, error.message, { isOutcomeUnknown: true });
    }
    throw error;
  }
}

export function createRpcCall<Result>(
  rpc: Rpc<Result>,
  signal?: AbortSignal,
): AuthenticatedCall<Result> {
  return async (sendRequest, tokens) => {
    const url = buildRpcUrl(rpc, tokens);
    const response = await sendRequest({
      method: 'POST',
      url,
      headers: { 'content-type': FORM_CONTENT_TYPE },
      body: { kind: 'text', text: buildRpcBody(rpc, tokens) },
      timeoutMs: rpc.isWrite ? WRITE_TIMEOUT_MS : READ_TIMEOUT_MS,
      isWrite: rpc.isWrite,
      signal,
    });
    if (response.status !== 200) {
      throw createHttpStatusError(response, url, rpc.isWrite);
    }
    return readResult(rpc, response.body);
  };
}
