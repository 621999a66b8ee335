import interUrl from '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2?url';
import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import type { WebPageProps } from '../../src/context/PlatformComponentsContext';
import type { BrowserDevice } from './services/createBrowserDevice';

const LOAD_TIMEOUT_MS = 30_000;
const MAX_PAGE_BYTES = 5_000_000;
const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

interface LoadedPage {
  /** Differs for each load, also of the same URL. */
  id: string;
  url: string;
  html: string;
}

function addPreviewHead({ url, html }: LoadedPage): string {
  const fontUrl = new URL(interUrl, location.href);
  const font = `@font-face { font-family: 'Inter Variable'; font-weight: 100 900; src: url(${fontUrl}); }`;
  return html.replace('<head>', () => `<head><base href="${url}"><style>${font}</style>`);
}

/** Passes link clicks and form submissions to `navigate`, so that the frame never loads a URL. */
function interceptNavigation(frameDocument: Document, navigate: (url: string) => void): void {
  frameDocument.addEventListener('click', event => {
    const link = (event.target as Element).closest('a');
    if (link) {
      event.preventDefault();
      navigate(link.href);
    }
  });
  frameDocument.addEventListener('submit', event => {
    if (!event.defaultPrevented) {
      event.preventDefault();
      const form = event.target as HTMLFormElement;
      const fields = [...new FormData(form, event.submitter)] as Array<[string, string]>;
      navigate(`${form.action}?${new URLSearchParams(fields)}`);
    }
  });
}

/** Returns a web view that loads pages through the proxy, with the cookies of `webCookieStore`. */
export function createWebPage({ services }: BrowserDevice): ComponentType<WebPageProps> {
  const { httpClient, webCookieStore } = services;

  async function fetchPage(url: string, signal: AbortSignal) {
    const cookie = await webCookieStore.getCookieHeader(url);
    const response = await httpClient.requestText({
      method: 'GET',
      url,
      headers: cookie ? { cookie } : {},
      timeoutMs: LOAD_TIMEOUT_MS,
      maxResponseBytes: MAX_PAGE_BYTES,
      signal,
    });
    webCookieStore.storeCookies(url, response.setCookies);
    return response;
  }

  return function WebPage(props: WebPageProps) {
    // An object, so that a second navigation to the same URL loads it again.
    const [navigation, setNavigation] = useState({ url: props.url });
    const [page, setPage] = useState<LoadedPage | null>(null);
    const [isInteractive, setIsInteractive] = useState(false);

    function navigate(url: string): void {
      if (props.shouldLoadUrl(url)) {
        setNavigation({ url });
      }
    }

    const loadPage = useEffectEvent(async (url: string, signal: AbortSignal) => {
      props.onLoadStart(url);
      props.onLoadProgress?.(0.3);
      const response = await fetchPage(url, signal).catch(() => null);
      if (signal.aborted) {
        return;
      }
      if (response === null || response.status >= 400) {
        props.onLoadError(response?.status ?? null);
      } else if (response.headers.location) {
        navigate(new URL(response.headers.location, url).href);
      } else {
        setPage({ id: services.createId(), url, html: response.body });
        setIsInteractive(false);
      }
    });

    useEffect(() => {
      const controller = new AbortController();
      void loadPage(navigation.url, controller.signal);
      return () => controller.abort();
    }, [navigation]);

    if (page === null) {
      return null;
    }
    return (
      <iframe
        key={page.id}
        title={props.accessibilityLabel}
        srcDoc={addPreviewHead(page)}
        style={FRAME_STYLE}
        hidden={!isInteractive}
        onLoad={({ currentTarget }) => {
          interceptNavigation(currentTarget.contentDocument!, navigate);
          setIsInteractive(true);
          props.onLoadProgress?.(1);
          props.onLoadEnd(page.url);
        }}
      />
    );
  };
}
