import { QUICK_PANEL_URL, URL_SCHEME } from '../platform/deepLinks';

export type DeepLinkTarget = { kind: 'quickPanel' } | { kind: 'job'; jobId: string };

const JOB_URL_PREFIX = `${URL_SCHEME}://job/`;

export function createJobUrl(jobId: string): string {
  return JOB_URL_PREFIX + jobId;
}

/** Any app can open these links, so they only navigate and never carry content. */
export function parseDeepLink(url: string): DeepLinkTarget | null {
  if (url === QUICK_PANEL_URL) {
    return { kind: 'quickPanel' };
  }
  return url.startsWith(JOB_URL_PREFIX)
    ? { kind: 'job', jobId: url.slice(JOB_URL_PREFIX.length) }
    : null;
}
