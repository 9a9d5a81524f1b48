import { gzipSync, strToU8 } from 'fflate';

// A shorter body fits in one packet as it is.
const MIN_COMPRESSED_CHARACTERS = 1024;
// Compression runs on the JavaScript thread, and higher levels save little more.
const GZIP_OPTIONS = { level: 1, mtime: 0 };

/** Returns the `data` and `headers` of a request whose body is the text `json`. */
export function compressJson(json) {
  if (json.length < MIN_COMPRESSED_CHARACTERS) {
    return { data: json, headers: { 'Content-Type': 'application/json' } };
  }
  // React Native on Android removes Content-Encoding from a request with a binary body.
  return {
    data: gzipSync(strToU8(json), GZIP_OPTIONS),
    headers: { 'Content-Type': 'application/gzip' },
  };
}

export function encodeRequestBody(body) {
  return compressJson(JSON.stringify(body));
}
