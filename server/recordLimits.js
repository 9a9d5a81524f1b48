import { MAX_RECORD_CHARACTERS, MAX_VALUE_DEPTH } from '../src/herd/limits.js';

// These also bound unknown fields, which no schema checks. Each returns a message or undefined.

function isDeeperThan(value, maxDepth) {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((item) => isDeeperThan(item, maxDepth - 1));
}

/** SQLite rejects deeply nested JSON, so such a row would fail every phone's pull. */
export function findDepthError(fields) {
  if (!isDeeperThan(fields, MAX_VALUE_DEPTH + 1)) return undefined;
  return `fields: values can nest at most ${MAX_VALUE_DEPTH} levels`;
}

export function findSizeError(fields) {
  if (JSON.stringify(fields).length <= MAX_RECORD_CHARACTERS) return undefined;
  return `A record can hold at most ${MAX_RECORD_CHARACTERS} characters`;
}
