import { PULL_PAGE_BYTES } from '../src/herd/limits.js';

// A streamed reply holds its whole uncompressed text until a slow phone has read the last byte, so
// anything up to the largest pull page is compressed at once.
export const COMPRESSION_OPTIONS = { syncThreshold: 2 * PULL_PAGE_BYTES };
