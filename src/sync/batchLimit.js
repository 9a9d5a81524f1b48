const RESIZE_FACTOR = 4;
// A request this fast still ends well within the timeout when it is RESIZE_FACTOR times as large.
const FAST_REQUEST_MS = 5000;

/** A request size that adapts to the link: it shrinks on failure and grows on a fast success. */
export function createBatchLimit({ min, max, initial = max }) {
  let limit = initial;
  let ceiling = max;

  function shrinkLimit(failedSize = limit) {
    limit = Math.max(min, Math.floor(Math.min(limit, failedSize) / RESIZE_FACTOR));
  }

  return {
    getLimit: () => limit,
    recordFailure: () => shrinkLimit(),
    /** The size itself was refused, so the limit stays below it until `clearCeiling`. */
    recordRejection(size) {
      shrinkLimit(size);
      ceiling = limit;
    },
    recordSuccess(durationMs) {
      if (durationMs < FAST_REQUEST_MS) limit = Math.min(ceiling, limit * RESIZE_FACTOR);
    },
    clearCeiling() {
      ceiling = max;
    },
  };
}
