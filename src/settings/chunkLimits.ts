/** The provider's 200 MB limit is read as decimal, which is the smaller reading. */
export const BYTES_PER_MEGABYTE = 1_000_000;

export interface ChunkLimits {
  maxCharacterCount: number;
  maxByteCount: number;
}

export const DEFAULT_CHUNK_LIMITS: ChunkLimits = {
  maxCharacterCount: 400_000,
  maxByteCount: 190 * BYTES_PER_MEGABYTE,
};

/** The provider's own limits per source. */
export const PROVIDER_SOURCE_LIMITS: ChunkLimits = {
  maxCharacterCount: 500_000,
  maxByteCount: 200 * BYTES_PER_MEGABYTE,
};
