import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PageTokens } from '../api/bootstrap';
import { createProviderClient } from '../api/createProviderClient';
import { hasErrorCode, ProviderError } from '../api/providerError';
import {
  createProviderSession,
  type AuthenticatedCall,
  type ProviderSession,
} from '../api/providerSession';
import type { ProviderClient } from '../api/providerTypes';
import { verifySignIn, type SignInOptions } from '../api/verifySignIn';
import { createSerialExecutor } from '../platform/createSerialExecutor';
import type { Services } from '../platform/services';
import type { RecordStore } from '../storage/recordStore';
import { createSessionKeychain, type StoredSession } from './sessionKeychain';

/** `expired`: the provider ended the session. `signedOut`: the user did, or there never was one. */
export type AccountStatus = 'signedOut' | 'signedIn' | 'expired';

export interface AccountState {
  status: AccountStatus;
  /** The last account. It is kept after sign-out, so that its folders work offline. */
  accountEmailHash: string | null;
  signedInAt: number | null;
  /** `true` until the first sign-in of this install. */
  isFirstRun: boolean;
}

export type AccountStore = StoreApi<AccountState>;

export interface Account {
  store: AccountStore;
  /** Restores the stored session without a network request. */
  load(): Promise<void>;
  /** Every call rejects with `signedOut` while `accountEmailHash` is not the signed-in account. */
  getProviderClient(accountEmailHash: string): ProviderClient;
  /**
   * Moves the web view's session to the keychain. Resolves to `false` if the web view has none
   * yet, and rejects if the provider does not accept it or it cannot be stored.
   */
  completeSignIn(options?: SignInOptions): Promise<boolean>;
  /** Call before showing the sign-in page and after leaving it. */
  clearWebCookies(): Promise<void>;
  signOut(): Promise<void>;
}

export interface AccountOptions {
  services: Pick<
    Services,
    'appLifecycle' | 'clock' | 'httpClient' | 'secureStore' | 'webCookieStore'
  >;
  records: RecordStore;
}

const ACCOUNT_KEY = 'account';

const accountRecordSchema = z.object({
  status: z.enum(['signedOut', 'signedIn', 'expired']),
  accountEmailHash: z.string(),
});

function ignoreError(): void {}

export function createAccount({ services, records }: AccountOptions): Account {
  const { appLifecycle, clock, httpClient, secureStore, webCookieStore } = services;
  const keychain = createSessionKeychain(secureStore);
  const runTransition = createSerialExecutor();
  const runWebCookieTask = createSerialExecutor();
  const store = createStore<AccountState>(() => ({
    status: 'signedOut',
    accountEmailHash: null,
    signedInAt: null,
    isFirstRun: true,
  }));
  let activeSession: ProviderSession | null = null;
  /** The keychain was unavailable at launch, and may still hold a valid session. */
  let isSessionUnread = false;

  function clearWebCookies(): Promise<void> {
    return runWebCookieTask(() => webCookieStore.clearCookies());
  }

  function closeSession(): void {
    activeSession?.close();
    activeSession = null;
    isSessionUnread = false;
  }

  async function endSession(status: 'signedOut' | 'expired'): Promise<void> {
    closeSession();
    const { accountEmailHash } = store.getState();
    if (accountEmailHash === null) {
      return;
    }
    store.setState({ status, signedInAt: null });
    // Either write alone keeps the session ended at the next launch.
    await Promise.all([
      keychain.clearSession(),
      records.writeRecords({ [ACCOUNT_KEY]: { status, accountEmailHash } }),
    ]);
  }

  function startSession(storedSession: StoredSession, tokens: PageTokens | null): void {
    const { obtainedAt, ...credentials } = storedSession;
    closeSession();
    activeSession = createProviderSession({
      httpClient,
      clock,
      credentials,
      tokens,
      // A failed write must not fail the call. The next response writes the cookies again.
      onCredentialsChange: changedCredentials => {
        keychain.writeSession({ ...changedCredentials, obtainedAt }).catch(ignoreError);
      },
      onExpire: () => {
        endSession('expired').catch(ignoreError);
      },
    });
    store.setState({
      status: 'signedIn',
      accountEmailHash: credentials.accountEmailHash,
      signedInAt: obtainedAt,
      isFirstRun: false,
    });
  }

  async function restoreSession(): Promise<void> {
    try {
      const storedSession = await keychain.readSession();
      isSessionUnread = false;
      if (storedSession?.accountEmailHash === store.getState().accountEmailHash) {
        startSession(storedSession, null);
      }
    } catch {
      // Sign-in is offered meanwhile, because the system may have invalidated the secret's key.
      isSessionUnread = true;
    }
  }

  async function restoreUnreadSession(): Promise<void> {
    if (isSessionUnread && appLifecycle.isForeground()) {
      await restoreSession();
    }
  }

  async function load(): Promise<void> {
    // A kill during sign-in leaves cookies in the web view. The launch does not wait for this.
    clearWebCookies().catch(ignoreError);
    const record = await records.readRecord(ACCOUNT_KEY, accountRecordSchema);
    if (record?.status !== 'signedIn') {
      // The keychain outlives an uninstall on iOS, and the record does not.
      await keychain.clearSession().catch(ignoreError);
      store.setState({ ...record, isFirstRun: record === null });
      return;
    }
    store.setState({ ...record, status: 'expired', isFirstRun: false });
    await restoreSession();
    if (isSessionUnread) {
      appLifecycle.subscribe(() => void runTransition(restoreUnreadSession));
    }
  }

  async function completeSignIn(options?: SignInOptions): Promise<boolean> {
    const signIn = await verifySignIn(webCookieStore, httpClient, options);
    if (signIn === null) {
      return false;
    }
    const { cookies, tokens } = signIn;
    const { accountEmailHash } = tokens;
    const time = clock.getTime();
    const storedSession = {
      accountEmailHash,
      cookies,
      obtainedAt: time,
      rotationAttemptedAt: time,
    };
    if (activeSession !== null) {
      await endSession('signedOut');
    }
    await clearWebCookies();
    await keychain.writeSession(storedSession);
    try {
      await records.writeRecords({ [ACCOUNT_KEY]: { status: 'signedIn', accountEmailHash } });
    } catch (error) {
      await keychain.clearSession();
      throw error;
    }
    startSession(storedSession, tokens);
    return true;
  }

  function getSession(accountEmailHash: string): ProviderSession {
    if (activeSession === null || store.getState().accountEmailHash !== accountEmailHash) {
      throw new ProviderError('signedOut', 'accountEmailHash is not the signed-in account');
    }
    return activeSession;
  }

  async function runCall<Result>(
    accountEmailHash: string,
    call: AuthenticatedCall<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const session = getSession(accountEmailHash);
    try {
      return await session.runCall(call, signal);
    } catch (error) {
      // The same account may have signed in again while the refused request was in flight.
      if (hasErrorCode(error, 'signedOut') && activeSession !== null && activeSession !== session) {
        return runCall(accountEmailHash, call, signal);
      }
      throw error;
    }
  }

  return {
    store,
    load,
    getProviderClient: accountEmailHash =>
      createProviderClient((call, signal) => runCall(accountEmailHash, call, signal)),
    completeSignIn: options => runTransition(() => completeSignIn(options)),
    clearWebCookies,
    signOut: () => runTransition(() => endSession('signedOut')),
  };
}
