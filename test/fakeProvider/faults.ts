import {
  ACCOUNTS_HOST,
  createRedirect,
  createResponse,
  decodeBody,
  MARKETING_HOST,
  SIGN_IN_URL,
  type ExchangeResult,
  type FakeResponse,
} from './fakeHttp';
import { createLandingPage, createMessagePage } from './providerPages';
import { RPC_OPERATIONS } from './rpcRequests';
import {
  createErrorFrameResponse,
  createResultResponse,
  createStatusResponse,
  RPC_STATUS,
} from './rpcResponses';

export const OPERATIONS = [
  ...RPC_OPERATIONS,
  'startUpload',
  'finalizeUpload',
  'bootstrap',
  'rotateCookies',
  'loadSignInPage',
  'other',
] as const;
export type Operation = (typeof OPERATIONS)[number];

export const ADD_OPERATIONS: Operation[] = ['addText', 'addLink', 'registerFile'];
const DEFAULT_RETRY_AFTER_SECONDS = 30;

export interface FaultContext {
  /** `null` if the request is not an RPC. */
  rpcId: string | null;
  retryAfterSeconds?: number;
  /** Handles the request as if there were no fault. */
  commitRequest(): FakeResponse;
  /** Calls `commitRequest` when the fault's `delayMs` have passed since the request arrived. */
  scheduleCommit(): void;
  revokeSessions(): void;
}

type FaultEffect = (context: FaultContext) => ExchangeResult;

function failWithStatus(status: number): FaultEffect {
  return ({ rpcId }) => {
    if (rpcId !== null) {
      return createStatusResponse(rpcId, status);
    }
    return createResponse(status === RPC_STATUS.unauthenticated ? 401 : 500);
  };
}

function failAfterCommit(effect: FaultEffect): FaultEffect {
  return context => {
    context.commitRequest();
    return effect(context);
  };
}

function failBeforeLateCommit(result: ExchangeResult): FaultEffect {
  return ({ scheduleCommit }) => {
    scheduleCommit();
    return result;
  };
}

/** For faults that the request's own handler applies. */
const handleRequest: FaultEffect = ({ commitRequest }) => commitRequest();

export const FAULT_EFFECTS = {
  // The session stays valid after these, so a silent recovery succeeds.
  http400: () => createErrorFrameResponse(400, RPC_STATUS.invalidArgument),
  http401: () => createErrorFrameResponse(401, RPC_STATUS.unauthenticated),
  http403: () => createResponse(403),
  status16: failWithStatus(RPC_STATUS.unauthenticated),
  landingPage: () => createLandingPage(),
  signInRedirect: () => createRedirect(SIGN_IN_URL),
  cookieMismatch: () => createRedirect(`https://${ACCOUNTS_HOST}/CookieMismatch`),

  revokeSession(context) {
    context.revokeSessions();
    return context.commitRequest();
  },

  // Nothing is committed.
  unreachable: () => 'notSent',
  hang: () => 'noResponse',
  dropRequest: () => 'connectionLost',
  interruptUpload: () => 'connectionLost',
  http500: () => createResponse(500),
  http503: () => createResponse(503),
  http429: ({ retryAfterSeconds = DEFAULT_RETRY_AFTER_SECONDS }) =>
    createResponse(429, '', { 'retry-after': String(retryAfterSeconds) }),
  status3: failWithStatus(RPC_STATUS.invalidArgument),
  status5: failWithStatus(RPC_STATUS.notFound),
  status7: failWithStatus(RPC_STATUS.permissionDenied),
  status8: failWithStatus(RPC_STATUS.resourceExhausted),
  status9: failWithStatus(RPC_STATUS.failedPrecondition),
  status13: failWithStatus(RPC_STATUS.internal),
  status14: failWithStatus(RPC_STATUS.unavailable),
  regionBlock: () => createRedirect(`https://${MARKETING_HOST}/?location=unsupported`),
  protocolChange: ({ rpcId }) =>
    rpcId === null ? createMessagePage('New version') : createResultResponse('newRpc', []),
  unexpectedShape: ({ rpcId }) => createResultResponse(rpcId ?? '', [[{ items: 'changed' }]]),

  // The request is committed, and the client receives no success response.
  dropResponseAfterCommit: failAfterCommit(() => 'connectionLost'),
  hangAfterCommit: failAfterCommit(() => 'noResponse'),
  http500AfterCommit: failAfterCommit(() => createResponse(500)),
  status3AfterCommit: failAfterCommit(failWithStatus(RPC_STATUS.invalidArgument)),
  status9AfterCommit: failAfterCommit(failWithStatus(RPC_STATUS.failedPrecondition)),
  status13AfterCommit: failAfterCommit(failWithStatus(RPC_STATUS.internal)),
  truncateResponseAfterCommit({ commitRequest }) {
    const response = commitRequest();
    return { ...response, body: decodeBody(response.body).slice(0, 30) };
  },
  commitLate: failBeforeLateCommit('connectionLost'),
  hangAndCommitLate: failBeforeLateCommit('noResponse'),
  http500AndCommitLate: failBeforeLateCommit(createResponse(500)),
  http504AndCommitLate: failBeforeLateCommit(createResponse(504)),

  /** The request takes `delayMs` and succeeds. */
  slowResponse: handleRequest,
  /** Status 9, which leaves a failed row. */
  refuseSource: handleRequest,
  /** `APPLICATION_ERROR` on `finalizeUpload`, or HTTP 400 on `startUpload`. */
  refuseUpload: handleRequest,
  /** The add succeeds, and the source fails after `delayMs`. */
  failProcessing: handleRequest,
} satisfies Record<string, FaultEffect>;

export type FaultName = keyof typeof FAULT_EFFECTS;
export const FAULT_NAMES = Object.keys(FAULT_EFFECTS) as FaultName[];

export interface Fault {
  fault: FaultName;
  /** For the late commits, `slowResponse` and `failProcessing`. Default 8,000. */
  delayMs?: number;
  /** For `http429`. Default 30. */
  retryAfterSeconds?: number;
}

export interface FaultRule extends Fault {
  /** Default: the adds, or the operations that the fault is about. */
  operations?: Operation[] | 'all';
  /** The number of matching requests that fail. Default 1. */
  count?: number | 'unlimited';
}

const DEFAULT_OPERATIONS: Partial<Record<FaultName, Operation[]>> = {
  landingPage: ['bootstrap'],
  interruptUpload: ['finalizeUpload'],
  refuseUpload: ['finalizeUpload'],
  refuseSource: ['addText', 'addLink'],
  failProcessing: ['addText', 'addLink', 'finalizeUpload'],
};

export function matchesOperation({ fault, operations }: FaultRule, operation: Operation) {
  const ruleOperations = operations ?? DEFAULT_OPERATIONS[fault] ?? ADD_OPERATIONS;
  return ruleOperations === 'all' || ruleOperations.includes(operation);
}
