import type { PageTokens } from './bootstrap';
import { APP_ORIGIN } from './providerUrls';
import { createShapeError, readOptionalArray } from './wireValues';

/** The gRPC status codes that the client distinguishes. */
export const RpcStatus = {
  ok: 0,
  unknown: 2,
  invalidArgument: 3,
  deadlineExceeded: 4,
  notFound: 5,
  permissionDenied: 7,
  resourceExhausted: 8,
  failedPrecondition: 9,
  internal: 13,
  unavailable: 14,
  unauthenticated: 16,
} as const;

/** A failure that the provider reports in the body of an HTTP 200 response. */
export class RpcStatusError extends Error {
  readonly status: number;
  readonly hasQuotaDetail: boolean;

  constructor(rpcId: string, status: number, hasQuotaDetail: boolean) {
    super(`RPC ${rpcId} failed with status ${status}`);
    this.name = 'RpcStatusError';
    this.status = status;
    this.hasQuotaDetail = hasQuotaDetail;
  }
}

export interface RpcEnvelope {
  rpcId: string;
  /** `null` for a call that concerns the whole account. */
  notebookId: string | null;
  params: unknown[];
}

type Frame = readonly unknown[];

export const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded;charset=UTF-8';

const RPC_STATUS_BY_HTTP_STATUS: Record<number, number> = {
  401: RpcStatus.unauthenticated,
  403: RpcStatus.permissionDenied,
  429: RpcStatus.resourceExhausted,
};

export function buildRpcUrl({ rpcId, notebookId }: RpcEnvelope, tokens: PageTokens): string {
  const sourcePath = encodeURIComponent(notebookId === null ? '/' : `/notebook/${notebookId}`);
  const sessionId = encodeURIComponent(tokens.sessionId);
  return `${APP_ORIGIN}/_/LabsTailwindUi/data/batchexecute?rpcids=${rpcId}&source-path=${sourcePath}&f.sid=${sessionId}&hl=en&rt=c`;
}

export function buildRpcBody({ rpcId, params }: RpcEnvelope, tokens: PageTokens): string {
  const request = JSON.stringify([[[rpcId, JSON.stringify(params), null, 'generic']]]);
  return `f.req=${encodeURIComponent(request)}&at=${encodeURIComponent(tokens.csrfToken)}&`;
}

function parseJson(json: string, valueName: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    // The parser's own message can quote the user's content.
    throw createShapeError(valueName);
  }
}

/** The other lines are the `)]}'` prefix, blanks and lengths, which the client does not need. */
function parseFrames(body: string): Frame[] {
  return body
    .split('\n')
    .filter(line => line.startsWith('['))
    .flatMap(line => readOptionalArray(parseJson(line, 'A response line')))
    .map(readOptionalArray);
}

/** An `er` frame has a gRPC code at index 9, or a gRPC or HTTP code at index 2 or 5. */
function readErrorFrameStatus(frame: Frame): number {
  const code = frame[9] ?? frame[2] ?? frame[5];
  return typeof code === 'number' ? (RPC_STATUS_BY_HTTP_STATUS[code] ?? code) : RpcStatus.unknown;
}

/**
 * Returns the result of `rpcId`, which is `null` for a success without data. Throws
 * `RpcStatusError` for a reported failure, and `ProviderError` for an unreadable `body`.
 */
export function parseRpcResponse(rpcId: string, body: string): unknown {
  const frames = parseFrames(body);
  const errorFrame = frames.find(frame => frame[0] === 'er');
  if (errorFrame !== undefined) {
    throw new RpcStatusError(rpcId, readErrorFrameStatus(errorFrame), false);
  }
  const rpcFrames = frames.filter(frame => frame[0] === 'wrb.fr' && frame[1] === rpcId).reverse();
  const resultJson = rpcFrames.find(frame => (frame[2] ?? null) !== null)?.[2];
  if (typeof resultJson === 'string') {
    return parseJson(resultJson, `The result of RPC ${rpcId}`);
  }
  if (resultJson !== undefined || rpcFrames.length === 0) {
    throw createShapeError(`The response to RPC ${rpcId}`);
  }
  for (const frame of rpcFrames) {
    const [status = RpcStatus.ok, ...details] = readOptionalArray(frame[5]);
    if (status !== RpcStatus.ok) {
      throw new RpcStatusError(
        rpcId,
        typeof status === 'number' ? status : RpcStatus.unknown,
        JSON.stringify(details).includes('UserDisplayableError'),
      );
    }
  }
  return null;
}
