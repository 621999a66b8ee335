export const RETRY_DELAYS_MS: readonly number[] = [10_000, 60_000, 300_000];

export const MAX_RETRY_COUNT = RETRY_DELAYS_MS.length;
