import { memoize } from 'es-toolkit';
import { gzipSync, strToU8 } from 'fflate';

// A shorter body fits in one packet as it is.
const MIN_COMPRESSED_CHARACTERS = 1024;
// Compression runs on the JavaScript thread, and higher levels save little more.
const GZIP_OPTIONS = { level: 1, mtime: 0 };

function compressText(text) {
  return gzipSync(strToU8(text), GZIP_OPTIONS);
}

/** Returns gzip bytes, or a short `text` as it is. */
export function compressLongText(text) {
  return text.length < MIN_COMPRESSED_CHARACTERS ? text : compressText(text);
}

/**
 * Returns the start of a push's body. Calling it ahead of `encodePushBody` does the slow part while
 * the rest of the body is still unknown.
 */
export const encodeChanges = memoize(
  (changes) => compressLongText(`{"changes":${JSON.stringify(changes)}`),
  { cache: new WeakMap() },
);

/** Returns the `data` and `headers` of a request whose body is this object as JSON. */
export function encodePushBody({ changes, ...otherFields }) {
  const start = encodeChanges(changes);
  const otherJson = JSON.stringify(otherFields);
  const endText = otherJson === '{}' ? '}' : `,${otherJson.slice(1)}`;
  if (typeof start === 'string') {
    return { data: start + endText, headers: { 'Content-Type': 'application/json' } };
  }
  // Concatenated gzip members decompress as one stream (RFC 1952).
  const end = compressText(endText);
  const data = new Uint8Array(start.length + end.length);
  data.set(start);
  data.set(end, start.length);
  // React Native on Android removes Content-Encoding from a request with a binary body.
  return { data, headers: { 'Content-Type': 'application/gzip' } };
}
