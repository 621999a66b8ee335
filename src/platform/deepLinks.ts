import type { Unsubscribe } from './deviceServices';

export const URL_SCHEME = 'sheaf';
/** Opened by the launcher shortcut, the Quick Settings tile and the Share Extension. */
export const QUICK_PANEL_URL = `${URL_SCHEME}://add`;

export interface DeepLinks {
  /** Returns the URL that launched the current activity or scene. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}
