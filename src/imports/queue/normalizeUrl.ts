import { URL } from 'whatwg-url-minimum';

const TRACKING_PARAMETER_PATTERN =
  /^(?:utm_\w+|fbclid|gclid|gclsrc|dclid|gbraid|wbraid|msclkid|twclid|ttclid|yclid|igsh|igshid|mc_cid|mc_eid|mkt_tok|srsltid|ref_src|_ga|_gl|_hsenc|_hsmi)(?:=|$)/i;
const YOUTUBE_HOST_PATTERN = /(?:^|\.)youtube\.com$/;
const YOUTUBE_VIDEO_PATH_PATTERN = /^\/(?:shorts|live|embed|v)\/([\w-]+)/;
/** In a single-page app such a fragment selects the page. Any other is a position in it. */
const ROUTE_FRAGMENT_PATTERN = /^#[/!]/;

function getYouTubeVideoId(url: URL): string | null {
  if (url.hostname === 'youtu.be') {
    return url.pathname.split('/')[1] || null;
  }
  if (!YOUTUBE_HOST_PATTERN.test(url.hostname)) {
    return null;
  }
  return YOUTUBE_VIDEO_PATH_PATTERN.exec(url.pathname)?.[1] ?? url.searchParams.get('v');
}

/**
 * Returns a key that is equal for links to the same page. It is for comparison, not for fetching.
 * Text that is not a web link is returned unchanged.
 */
export function normalizeUrl(text: string): string {
  const url = /^https?:\/\//i.test(text) ? URL.parse(text) : null;
  if (url === null) {
    return text;
  }
  const videoId = getYouTubeVideoId(url);
  if (videoId !== null) {
    return `https://youtube.com/watch?v=${videoId}`;
  }
  const host = url.host.replace(/^www\./, '');
  const path = url.pathname.replace(/\/$/, '');
  const query = url.search
    .slice(1)
    .split('&')
    .filter(parameter => parameter !== '' && !TRACKING_PARAMETER_PATTERN.test(parameter))
    .sort()
    .join('&');
  const fragment = ROUTE_FRAGMENT_PATTERN.test(url.hash) ? url.hash : '';
  return `https://${host}${path}${query === '' ? '' : `?${query}`}${fragment}`;
}
