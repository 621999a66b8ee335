import { waitForDelay, type Clock } from '../../src/platform/clock';
import type { AccountSeed } from './accountData';
import { FakeDatabase } from './FakeDatabase';
import type { ExchangeResult, FakeRequest, FakeResponse } from './fakeHttp';
import { FakeSessions, type FakeSession } from './FakeSessions';
import { FakeUploads } from './FakeUploads';
import {
  FAULT_EFFECTS,
  matchesOperation,
  type Fault,
  type FaultContext,
  type FaultName,
  type FaultRule,
  type Operation,
} from './faults';
import { servePage } from './pageRoutes';
import { parseRequest, RPC_PATH, type ParsedRequest } from './parseRequest';
import { RPC_HANDLERS, RpcStatusError, type RequestContext } from './rpcHandlers';
import type { RpcArguments, RpcCall } from './rpcRequests';
import { createResultResponse, createStatusResponse, RPC_STATUS } from './rpcResponses';

const DEFAULT_FAULT_DELAY_MS = 8_000;

/** How each kind of request reports that it has no valid session. */
export interface ExpiryForms {
  rpc: 'http400' | 'http401' | 'http403' | 'status16';
  upload: 'http401' | 'http403' | 'signInRedirect';
  page: 'landingPage' | 'signInRedirect' | 'cookieMismatch';
}

export interface ReceivedRequest {
  operation: Operation;
  args: RpcArguments;
}

export interface FakeProviderOptions {
  clock: Clock;
  accounts: AccountSeed[];
  /** The time before a request is committed and answered. At 0, no timer is used. */
  getLatencyMs?: (operation: Operation) => number;
  /** The time from the end of an upload until its source is ready. */
  processingDelayMs?: number;
  /** Called for each request that no queued fault matches. */
  decideFault?: (request: ReceivedRequest) => Fault | null;
}

/** The provider's web protocol, without a transport. The public fields can change at any time. */
export class FakeProvider {
  readonly database: FakeDatabase;
  readonly sessions = new FakeSessions();
  readonly receivedRequests: Array<ReceivedRequest & { fault: FaultName | null }> = [];
  getLatencyMs;
  processingDelayMs;
  decideFault;
  private readonly clock: Clock;
  private readonly uploads = new FakeUploads();
  private faultRules: FaultRule[] = [];
  private expiryForms: ExpiryForms = { rpc: 'http401', upload: 'http401', page: 'landingPage' };

  constructor(options: FakeProviderOptions) {
    this.clock = options.clock;
    this.database = new FakeDatabase(options.clock, options.accounts);
    this.getLatencyMs = options.getLatencyMs ?? (() => 0);
    this.processingDelayMs = options.processingDelayMs ?? 0;
    this.decideFault = options.decideFault ?? (() => null);
  }

  /** A fault name alone applies to the next add. Rules match in the order of queueing. */
  queueFault(rule: FaultName | FaultRule) {
    this.faultRules.push(typeof rule === 'string' ? { fault: rule } : { ...rule });
  }

  clearFaults() {
    this.faultRules = [];
  }

  /** Ends every session, so that only a new sign-in helps. */
  revokeSessions(forms: Partial<ExpiryForms> = {}) {
    this.expiryForms = { ...this.expiryForms, ...forms };
    this.sessions.revokeSessions();
  }

  countRequests(operation: Operation) {
    return this.receivedRequests.filter(request => request.operation === operation).length;
  }

  /** Returns a copy of the data that is fit for JSON: a file's bytes become `byteCount`. */
  getState() {
    const accounts = this.database.accounts.map(account => ({
      ...account,
      notebooks: account.notebooks.map(notebook => ({
        ...notebook,
        sources: notebook.sources.map(({ bytes, ...source }) => ({
          ...source,
          byteCount: bytes?.length ?? null,
        })),
      })),
    }));
    return { accounts, queuedFaults: this.faultRules.map(rule => ({ ...rule })) };
  }

  async handleRequest(request: FakeRequest): Promise<ExchangeResult> {
    const parsedRequest = parseRequest(request);
    const { operation, rpcCall } = parsedRequest;
    const receivedRequest = { operation, args: rpcCall?.args ?? {} };
    const fault = this.takeQueuedFault(operation) ?? this.decideFault(receivedRequest);
    this.receivedRequests.push({ ...receivedRequest, fault: fault?.fault ?? null });

    const faultDelayMs = fault?.delayMs ?? DEFAULT_FAULT_DELAY_MS;
    const latencyMs = fault?.fault === 'slowResponse' ? faultDelayMs : this.getLatencyMs(operation);
    if (latencyMs > 0) {
      await waitForDelay(this.clock, latencyMs);
    }

    const commitRequest = () => this.commitRequest(parsedRequest, fault);
    const context: FaultContext = {
      rpcId: rpcCall?.rpcId ?? null,
      retryAfterSeconds: fault?.retryAfterSeconds,
      commitRequest,
      scheduleCommit: () => this.clock.setTimer(commitRequest, faultDelayMs - latencyMs),
      revokeSessions: () => this.revokeSessions(),
    };
    return fault ? FAULT_EFFECTS[fault.fault](context) : commitRequest();
  }

  private takeQueuedFault(operation: Operation) {
    const rule = this.faultRules.find(candidate => matchesOperation(candidate, operation));
    if (rule && rule.count !== 'unlimited') {
      rule.count = (rule.count ?? 1) - 1;
      this.faultRules = this.faultRules.filter(({ count }) => count !== 0);
    }
    return rule;
  }

  private commitRequest(parsedRequest: ParsedRequest, fault: Fault | null): FakeResponse {
    const { request, url, operation, rpcCall } = parsedRequest;
    const authentication = this.sessions.authenticate(url.host, request.headers.cookie);
    if (authentication.state === 'cookieMismatch' && url.pathname !== '/CookieMismatch') {
      return FAULT_EFFECTS.cookieMismatch();
    }

    const session = authentication.state === 'valid' ? authentication.session : null;
    if (url.pathname === RPC_PATH) {
      return this.serveRpc(rpcCall, session, fault);
    }
    if (operation === 'startUpload' || operation === 'finalizeUpload') {
      return session
        ? this.uploads[operation](this.createRequestContext(session, fault), request)
        : FAULT_EFFECTS[this.expiryForms.upload]();
    }
    return servePage({
      ...parsedRequest,
      authentication,
      database: this.database,
      sessions: this.sessions,
      createSignedOutPage: FAULT_EFFECTS[this.expiryForms.page],
    });
  }

  private serveRpc(call: RpcCall | null, session: FakeSession | null, fault: Fault | null) {
    if (!call) {
      return FAULT_EFFECTS.http400();
    }
    if (!session) {
      return this.expiryForms.rpc === 'status16'
        ? createStatusResponse(call.rpcId, RPC_STATUS.unauthenticated)
        : FAULT_EFFECTS[this.expiryForms.rpc]();
    }
    if (call.token !== this.sessions.getToken(session)) {
      return FAULT_EFFECTS.http400();
    }
    const response = this.runRpc(call, this.createRequestContext(session, fault));
    return { ...response, setCookies: this.sessions.createResponseCookies() };
  }

  private runRpc({ rpcId, operation, args }: RpcCall, context: RequestContext) {
    if (operation === null) {
      return createStatusResponse(rpcId, RPC_STATUS.invalidArgument);
    }
    try {
      return createResultResponse(rpcId, RPC_HANDLERS[operation](context, args));
    } catch (error) {
      if (error instanceof RpcStatusError) {
        return createStatusResponse(rpcId, error.status);
      }
      throw error;
    }
  }

  private createRequestContext(session: FakeSession, fault: Fault | null): RequestContext {
    const delayMs =
      fault?.fault === 'failProcessing'
        ? (fault.delayMs ?? DEFAULT_FAULT_DELAY_MS)
        : this.processingDelayMs;
    return {
      database: this.database,
      account: this.database.getAccount(session.accountId),
      time: this.clock.getTime(),
      faultName: fault?.fault,
      processSource: (source, result) => {
        if (delayMs === 0) {
          Object.assign(source, result);
        } else {
          source.status = 'processing';
          this.clock.setTimer(() => Object.assign(source, result), delayMs);
        }
      },
    };
  }
}
