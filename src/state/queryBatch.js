import { noop, withTimeout } from 'es-toolkit';

// A slow query, or one that waits for a cache rebuild, holds the others back no longer than this.
const MAX_WAIT_MS = 100;

let openBatch = null;

function startBatch() {
  const promises = [];
  const completion = Promise.resolve().then(() => {
    openBatch = null;
    return Promise.allSettled(promises);
  });
  return { promises, completion };
}

/**
 * Resolves like `promise`, but together with the others that were passed in the same tick. A screen
 * with several queries then renders once for all of their results.
 */
export async function resolveInBatch(promise) {
  openBatch ??= startBatch();
  const { promises, completion } = openBatch;
  promises.push(promise);
  const value = await promise;
  if (promises.length > 1) await withTimeout(() => completion, MAX_WAIT_MS).catch(noop);
  return value;
}
