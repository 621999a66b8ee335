export const MAX_REDIRECT_COUNT = 10;
/** For all requests of one page together, including redirects. */
export const DOWNLOAD_TIMEOUT_MS = 30_000;
export const MAX_PAGE_BYTES = 10_000_000;
export const MAX_ELEMENT_COUNT = 100_000;
export const MAX_NESTING_DEPTH = 200;
export const EXTRACTION_TIMEOUT_MS = 15_000;
