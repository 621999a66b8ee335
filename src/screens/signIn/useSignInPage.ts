import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { URL } from 'whatwg-url-minimum';
import {
  getCompletionFailure,
  getLoadFailure,
  getNavigationFailure,
  type SignInFailure,
} from '../../account/signInFailure';
import { isAppUrl, SIGN_IN_URL } from '../../api/providerUrls';
import type { WebPageProps } from '../../context/PlatformComponentsContext';
import { useRuntime } from '../../context/RuntimeContext';

interface SignInPageState {
  /**
   * The web view is mounted only while `browsing`. Before that it may hold old cookies, and after
   * that its page could rotate the cookies that were read.
   */
  phase: 'clearing' | 'browsing' | 'verifying';
  host: string;
  /** 0 to 1, or `null` when no page is loading. */
  loadProgress: number | null;
  webPageKey: number;
  webPageProps: Omit<WebPageProps, 'accessibilityLabel'>;
  reloadPage(): void;
}

const INITIAL_PROGRESS = 0.1;

/** Runs one sign-in attempt. The web view's cookies are cleared before it and after it. */
export function useSignInPage(onFailure: (failure: SignInFailure) => void): SignInPageState {
  const { account } = useRuntime();
  const [phase, setPhase] = useState<SignInPageState['phase']>('clearing');
  const [currentUrl, setCurrentUrl] = useState(SIGN_IN_URL);
  const [loadProgress, setLoadProgress] = useState<number | null>(INITIAL_PROGRESS);
  const [webPageKey, setWebPageKey] = useState(0);
  const verificationRef = useRef<AbortController | null>(null);

  const reportClearFailure = useEffectEvent(() => onFailure('pageFailed'));
  useEffect(() => {
    account.clearWebCookies().then(
      () => setPhase('browsing'),
      () => reportClearFailure(),
    );
    return () => {
      verificationRef.current?.abort();
      // The next attempt and the next launch clear them again.
      account.clearWebCookies().catch(() => undefined);
    };
  }, [account]);

  async function verifySignIn(): Promise<void> {
    const controller = new AbortController();
    verificationRef.current = controller;
    try {
      const isSignedIn = await account.completeSignIn({
        signal: controller.signal,
        onCookiesRead: () => setPhase('verifying'),
      });
      if (!isSignedIn) {
        verificationRef.current = null;
      }
    } catch (error) {
      if (!controller.signal.aborted) {
        onFailure(getCompletionFailure(error));
      }
    }
  }

  /** Once verification has started, the web view no longer decides the result. */
  function reportPageFailure(failure: SignInFailure | null): void {
    if (failure !== null && verificationRef.current === null) {
      onFailure(failure);
    }
  }

  return {
    phase,
    host: URL.parse(currentUrl)?.host ?? '',
    loadProgress,
    webPageKey,
    reloadPage() {
      setLoadProgress(INITIAL_PROGRESS);
      setWebPageKey(key => key + 1);
    },
    webPageProps: {
      url: SIGN_IN_URL,
      // Any HTTPS host is allowed, because a company account signs in at its own.
      shouldLoadUrl: url => URL.parse(url)?.protocol === 'https:',
      // Android also calls this for a history change within a page, which has no `onLoadEnd`.
      onLoadStart(url) {
        setCurrentUrl(url);
        reportPageFailure(getNavigationFailure(url));
      },
      onLoadProgress: progress => setLoadProgress(progress < 1 ? progress : null),
      onLoadEnd(url) {
        setCurrentUrl(url);
        setLoadProgress(null);
        reportPageFailure(getNavigationFailure(url));
        if (isAppUrl(url) && verificationRef.current === null) {
          void verifySignIn();
        }
      },
      onLoadError: httpStatus => reportPageFailure(getLoadFailure(httpStatus)),
    },
  };
}
