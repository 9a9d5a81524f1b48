import { PULL_PAGE_BYTES } from '../src/herd/limits.js';

// A streamed reply holds its whole uncompressed text until a slow phone has read the last byte, so
// anything up to the largest pull page is compressed at once.
export const COMPRESSION_OPTIONS = { syncThreshold: 2 * PULL_PAGE_BYTES };

/** An `onRequest` hook. The app names gzip as the type, because Android drops Content-Encoding. */
export async function normalizeGzipHeaders({ headers }) {
  if (headers['content-type'] !== 'application/gzip') return;
  Object.assign(headers, { 'content-type': 'application/json', 'content-encoding': 'gzip' });
}
