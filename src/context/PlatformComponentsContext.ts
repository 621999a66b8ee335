import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';

/** Every URL is that of the top-level document. Change the `key` to load `url` again. */
export interface WebPageProps {
  url: string;
  accessibilityLabel: string;
  /** Returning `false` blocks the navigation. */
  shouldLoadUrl: (url: string) => boolean;
  onLoadStart: (url: string) => void;
  /** `progress` is 0 to 1. */
  onLoadProgress?: (progress: number) => void;
  /** Not called for a load that failed. */
  onLoadEnd: (url: string) => void;
  /** `httpStatus` is `null` if there was no response. */
  onLoadError: (httpStatus: number | null) => void;
}

/** Components that need native code, passed in by the entry point. */
export interface PlatformComponents {
  /** A web view that fills its parent. Its cookies are those of `WebCookieStore`. */
  WebPage: ComponentType<WebPageProps>;
}

export const PlatformComponentsContext = createContext<PlatformComponents | null>(null);

export function usePlatformComponents(): PlatformComponents {
  return useRequiredContext(PlatformComponentsContext, 'PlatformComponentsContext');
}
