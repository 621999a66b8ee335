import { useEffect, useRef } from 'react';
import type { WebPageProps } from '../context/PlatformComponentsContext';

/** Android emits a load event just before the error event of a failed load. */
export const ERROR_EVENT_DELAY_MS = 100;

export interface WebPageEvents {
  handleLoad(url: string): void;
  handleError(url: string, httpStatus: number | null): void;
}

/** Reports a load as ended or as failed, where the web view can report both. */
export function useWebPageEvents(
  callbacks: Pick<WebPageProps, 'onLoadEnd' | 'onLoadError'>,
): WebPageEvents {
  const failedUrl = useRef<string | null>(null);
  const loadTimer = useRef<ReturnType<typeof setTimeout> | undefined>(undefined);
  useEffect(() => () => clearTimeout(loadTimer.current), []);

  return {
    handleLoad(url) {
      clearTimeout(loadTimer.current);
      // The page of an HTTP error also finishes loading, after its error event.
      if (url !== failedUrl.current) {
        loadTimer.current = setTimeout(() => callbacks.onLoadEnd(url), ERROR_EVENT_DELAY_MS);
      }
      failedUrl.current = null;
    },
    handleError(url, httpStatus) {
      clearTimeout(loadTimer.current);
      failedUrl.current = httpStatus === null ? null : url;
      callbacks.onLoadError(httpStatus);
    },
  };
}
