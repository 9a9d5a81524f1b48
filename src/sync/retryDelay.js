const RETRY_DELAYS_MS = [1000, 2000, 5000, 10_000, 30_000, 60_000];

/** Jitter spreads the delay over its upper half, so that phones do not retry in step. */
export function getRetryDelayMs(failureCount, random = Math.random) {
  const delayMs = RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
  return delayMs * (0.5 + random() / 2);
}
