import type { Clock } from '../platform/clock';
import type { HttpClient } from '../platform/httpClient';
import { fetchPageTokens, type PageTokens } from './bootstrap';
import { createCookieTransport, type SendRequest } from './cookieTransport';
import { CredentialsRefusedError } from './httpFailures';
import { hasErrorCode, ProviderError } from './providerError';
import { ACCOUNTS_ORIGIN } from './providerUrls';
import type { SessionCookies } from './sessionCookies';

/** The part of a session that is stored in the keychain. */
export interface SessionCredentials {
  accountEmailHash: string;
  cookies: SessionCookies;
  rotationAttemptedAt: number;
}

export type AuthenticatedCall<Result> = (
  sendRequest: SendRequest,
  tokens: PageTokens,
) => Promise<Result>;

/** One sign-in. All of its calls share one bootstrap, one rotation and one recovery at a time. */
export interface ProviderSession {
  /** Runs `call`, and runs it once more after recovery if the provider refused its credentials. */
  runCall<Result>(call: AuthenticatedCall<Result>, signal?: AbortSignal): Promise<Result>;
  /** Stops all further requests and callbacks. A request in flight still returns its result. */
  close(): void;
}

export interface ProviderSessionOptions {
  httpClient: HttpClient;
  clock: Clock;
  credentials: SessionCredentials;
  /** The result of the bootstrap that verified the sign-in, if it just ran. */
  tokens: PageTokens | null;
  onCredentialsChange(credentials: SessionCredentials): void;
  /** Called at most once, when recovery has failed. The session is then closed. */
  onExpire(): void;
}

const ROTATION_INTERVAL_MS = 600_000;
const ROTATION_TIMEOUT_MS = 10_000;
/** The provider expects exactly these characters, which are not valid JSON. */
const ROTATION_BODY = '[000,"-0000000000000000000"]';

/** Stops waiting when `signal` aborts. `promise` continues, because other calls share it. */
function waitUnlessAborted<Value>(promise: Promise<Value>, signal?: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void =>
      reject(new ProviderError('cancelled', 'signal was aborted before the request was sent'));
    signal?.addEventListener('abort', rejectAsCancelled);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
    if (signal?.aborted) {
      rejectAsCancelled();
    }
  });
}

export function createProviderSession(options: ProviderSessionOptions): ProviderSession {
  const { httpClient, clock, onCredentialsChange, onExpire } = options;
  let { credentials, tokens } = options;
  let pendingRefresh: Promise<PageTokens> | null = null;
  let isClosed = false;

  function updateCredentials(change: Partial<SessionCredentials>): void {
    if (!isClosed) {
      credentials = { ...credentials, ...change };
      onCredentialsChange(credentials);
    }
  }

  const sendWithCookies = createCookieTransport(httpClient, {
    getCookies: () => credentials.cookies,
    setCookies: cookies => updateCredentials({ cookies }),
  });

  const sendRequest: SendRequest = async request => {
    if (isClosed) {
      throw new ProviderError('signedOut', 'The session is closed');
    }
    return sendWithCookies(request);
  };

  function isRotationDue(): boolean {
    // The absolute value keeps rotation going after the user sets the clock back.
    return Math.abs(clock.getTime() - credentials.rotationAttemptedAt) > ROTATION_INTERVAL_MS;
  }

  /** The provider may refuse a rotation while the session is valid, so a failure is ignored. */
  async function rotateCookies(): Promise<void> {
    await sendRequest({
      method: 'POST',
      url: `${ACCOUNTS_ORIGIN}/RotateCookies`,
      headers: { 'content-type': 'application/json', origin: ACCOUNTS_ORIGIN },
      body: { kind: 'text', text: ROTATION_BODY },
      timeoutMs: ROTATION_TIMEOUT_MS,
      isWrite: false,
    }).catch(() => undefined);
    updateCredentials({ rotationAttemptedAt: clock.getTime() });
  }

  async function runBootstrap(): Promise<PageTokens> {
    const pageTokens = await fetchPageTokens(sendRequest);
    if (pageTokens.accountEmailHash !== credentials.accountEmailHash) {
      throw new ProviderError('signedOut', 'The page has a different accountEmailHash');
    }
    tokens = pageTokens;
    return pageTokens;
  }

  async function recoverSession(): Promise<PageTokens> {
    await rotateCookies();
    return runBootstrap();
  }

  async function prepareSession(): Promise<PageTokens> {
    if (isRotationDue()) {
      await rotateCookies();
      return tokens ?? runBootstrap();
    }
    try {
      return tokens ?? (await runBootstrap());
    } catch (error) {
      if (hasErrorCode(error, 'signedOut')) {
        return recoverSession();
      }
      throw error;
    }
  }

  function expireSession(): void {
    if (!isClosed) {
      isClosed = true;
      onExpire();
    }
  }

  /** Starts `refresh`, or joins the refresh that is already running. */
  function shareRefresh(refresh: () => Promise<PageTokens>): Promise<PageTokens> {
    pendingRefresh ??= refresh().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function replaceTokens(refusedTokens: PageTokens): Promise<PageTokens> {
    let currentTokens = tokens ?? refusedTokens;
    // Different tokens mean that another call has already recovered the session. This loops
    // because the refresh that it joins can be a rotation alone.
    while (currentTokens === refusedTokens) {
      currentTokens = await shareRefresh(recoverSession);
    }
    return currentTokens;
  }

  async function runWithRecovery<Result>(
    call: AuthenticatedCall<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const firstTokens = await waitUnlessAborted(shareRefresh(prepareSession), signal);
    try {
      return await call(sendRequest, firstTokens);
    } catch (error) {
      if (!(error instanceof CredentialsRefusedError)) {
        throw error;
      }
      return call(sendRequest, await waitUnlessAborted(replaceTokens(firstTokens), signal));
    }
  }

  return {
    async runCall(call, signal) {
      try {
        return await runWithRecovery(call, signal);
      } catch (error) {
        if (hasErrorCode(error, 'signedOut')) {
          expireSession();
        }
        throw error;
      }
    },
    close() {
      isClosed = true;
    },
  };
}
