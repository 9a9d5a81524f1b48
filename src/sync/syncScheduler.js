import { listHerdStates } from '../store/herds.js';
import { ApiError } from './apiError.js';

const RETRY_DELAYS_MS = [1000, 2000, 5000, 10_000, 30_000, 60_000];

/** Jitter spreads the delay over its upper half, so that phones do not retry in step. */
export function getRetryDelayMs(failureCount, retryAfterMs = 0, random = Math.random) {
  const delayMs = RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
  return retryAfterMs + delayMs * (0.5 + random() / 2);
}

function getConnectionState(error) {
  if (error.code === 'sign_in_required') return 'signInRequired';
  return error.code === 'unreachable' ? 'offline' : 'failing';
}

/**
 * Runs the sync engine on request, retries failures, and between syncs holds a long poll open so
 * that another phone's save arrives at once.
 *
 * `onStatus` receives `{ isSyncing, connection? }`, where `connection` is `online`, `offline`,
 * `failing` or `signInRequired`. `onError` receives errors that are not from the API.
 */
export function createSyncScheduler({ store, client, engine, onStatus, onError }) {
  let currentRun = null;
  let isRequested = false;
  let isActive = false;
  let failureCount = 0;
  let retryTimer = null;
  let isThrottled = false;
  let longPoll = null;

  function handleFailure(error) {
    if (!(error instanceof ApiError)) onError(error);
    const connection = getConnectionState(error);
    onStatus({ connection });
    failureCount += 1;
    clearTimeout(retryTimer);
    isThrottled = isActive && Boolean(error.retryAfterMs);
    if (!isActive || connection === 'signInRequired') return;
    retryTimer = setTimeout(
      () => {
        isThrottled = false;
        requestSync();
      },
      getRetryDelayMs(failureCount, error.retryAfterMs),
    );
  }

  async function waitForHerdChanges({ id, cursor }, signal) {
    let reply;
    do {
      reply = await client.callApi('waitForChanges', { herdId: id, since: cursor }, signal);
    } while (!reply.hasChanges);
  }

  async function startLongPoll() {
    longPoll = new AbortController();
    const { signal } = longPoll;
    try {
      const herdStates = await store.database.runExclusive(listHerdStates);
      const memberHerds = herdStates.filter((herdState) => !herdState.isRemoved);
      if (memberHerds.length === 0) return;
      await Promise.race(memberHerds.map((herdState) => waitForHerdChanges(herdState, signal)));
      requestSync();
    } catch (error) {
      if (signal.aborted) return;
      if (error.code === 'not_member') requestSync();
      else handleFailure(error);
    }
  }

  async function runRequestedSyncs() {
    onStatus({ isSyncing: true });
    try {
      while (isRequested) {
        isRequested = false;
        await engine.syncAllHerds();
      }
      failureCount = 0;
      onStatus({ connection: 'online' });
      if (isActive) startLongPoll();
    } catch (error) {
      handleFailure(error);
    } finally {
      currentRun = null;
      onStatus({ isSyncing: false });
    }
  }

  /** Never rejects. A request made during a sync causes one more sync. */
  async function requestSync() {
    if (isThrottled) return;
    clearTimeout(retryTimer);
    longPoll?.abort();
    isRequested = true;
    currentRun ??= runRequestedSyncs();
    await currentRun;
  }

  /** Enables retries and the long poll, for as long as the app is in the foreground. */
  function resume() {
    isActive = true;
    return requestSync();
  }

  function pause() {
    isActive = false;
    isThrottled = false;
    clearTimeout(retryTimer);
    longPoll?.abort();
  }

  return { requestSync, resume, pause };
}
