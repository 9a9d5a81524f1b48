import { toBase64 } from '@exodus/bytes/base64.js';
import { delay, omit, sumBy } from 'es-toolkit';
import { Gzip } from 'fflate';
import { ACCOUNT_FIELD_NAMES, HERD_COPY_FORMAT, HERD_COPY_VERSION } from '../herd/herdCopy.js';

const COMPRESSION_CHUNK_BYTES = 256 * 1024;

/** `recordsJson` is the comma-separated JSON text of the records. */
export function formatHerdCopy({ settings, savedAt, recordsJson }) {
  return `{
"format": "${HERD_COPY_FORMAT}",
"version": ${HERD_COPY_VERSION},
"savedAt": "${new Date(savedAt).toISOString()}",
"settings": ${JSON.stringify(omit(settings, ACCOUNT_FIELD_NAMES))},
"records": [
${recordsJson}
]
}
`;
}

function concatenateBytes(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns `bytes` as gzip in base64. It yields between chunks, so the UI stays responsive. */
export async function encodeHerdCopy(bytes) {
  const chunks = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  for (let offset = 0; offset < bytes.length; offset += COMPRESSION_CHUNK_BYTES) {
    gzip.push(bytes.subarray(offset, offset + COMPRESSION_CHUNK_BYTES));
    await delay(0);
  }
  gzip.push(new Uint8Array(), true);
  return toBase64(concatenateBytes(chunks));
}
