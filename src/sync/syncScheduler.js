import { inRange } from 'es-toolkit';
import { ApiError } from './apiError.js';
import { createChangeWatcher } from './changeWatcher.js';
import { getRetryDelayMs } from './retryDelay.js';

// Retry-After can also come from a captive portal, which must not stop syncing for days.
const MAX_RETRY_AFTER_MS = 15 * 60_000;

function getConnectionState(error) {
  if (error.code === 'sign_in_required') return 'signInRequired';
  return error.code === 'unreachable' ? 'offline' : 'failing';
}

/**
 * Runs the sync engine on request, retries failures, and between syncs holds a long poll open so
 * that another phone's save arrives at once.
 *
 * `onStatus` receives `{ isSyncing }` or `{ connection }`, where `connection` is `online`,
 * `offline`, `failing` or `signInRequired`. `onError` receives errors that are not from the API.
 */
export function createSyncScheduler({ store, client, engine, onStatus, onError }) {
  const changeWatcher = createChangeWatcher({ store, client, engine });
  let currentRun = null;
  let isRequested = false;
  let isActive = false;
  let failureCount = 0;
  let syncTimer = null;
  let throttle = null;
  let longPoll = null;

  function startThrottle({ retryAfterMs }) {
    if (!retryAfterMs) return;
    throttle = { startTime: Date.now(), durationMs: Math.min(retryAfterMs, MAX_RETRY_AFTER_MS) };
  }

  /** What is left of a Retry-After. A clock that is set back ends it, instead of prolonging it. */
  function getThrottleMs() {
    if (!throttle) return 0;
    const elapsedMs = Date.now() - throttle.startTime;
    return inRange(elapsedMs, throttle.durationMs) ? throttle.durationMs - elapsedMs : 0;
  }

  function stopLongPoll() {
    longPoll?.abort();
    longPoll = null;
  }

  function stopWaiting() {
    clearTimeout(syncTimer);
    stopLongPoll();
  }

  function scheduleSync(delayMs) {
    stopWaiting();
    if (isActive) syncTimer = setTimeout(requestSync, getThrottleMs() + delayMs);
  }

  /** A failed long poll sets no status: the sync after it shows whether the API is reachable. */
  async function startLongPoll() {
    longPoll = new AbortController();
    const { signal } = longPoll;
    const { isCurrent, delayMs, error } = await changeWatcher.waitForChanges(signal);
    if (signal.aborted) return;
    longPoll = null;
    if (error) startThrottle(error);
    if (error?.code === 'sign_in_required') handleFailure(error);
    else if (isCurrent) startLongPoll();
    else if (delayMs === 0) requestSync();
    else scheduleSync(delayMs);
  }

  function handleSuccess() {
    failureCount = 0;
    onStatus({ connection: 'online' });
    if (isActive && !isRequested && !longPoll) startLongPoll();
  }

  function handleFailure(error) {
    if (!(error instanceof ApiError)) onError(error);
    const connection = getConnectionState(error);
    onStatus({ connection });
    failureCount += 1;
    startThrottle(error);
    stopLongPoll();
    if (connection !== 'signInRequired') scheduleSync(getRetryDelayMs(failureCount));
  }

  async function runRequestedSyncs() {
    onStatus({ isSyncing: true });
    // Also after a failure: the request may come from a reconnect or a new sign-in.
    do {
      isRequested = false;
      clearTimeout(syncTimer);
      await engine.syncAllHerds().then(handleSuccess, handleFailure);
    } while (isRequested && getThrottleMs() === 0);
    currentRun = null;
    onStatus({ isSyncing: false });
  }

  /** Syncs after a save. Never rejects. A request made during a sync causes one more sync. */
  async function requestPush() {
    if (getThrottleMs() > 0) {
      scheduleSync(getRetryDelayMs(1));
      return;
    }
    isRequested = true;
    currentRun ??= runRequestedSyncs();
    await currentRun;
  }

  /** As `requestPush`, and replaces the long poll, whose connection may be dead. */
  function requestSync() {
    stopLongPoll();
    return requestPush();
  }

  /** Enables retries and the long poll, for as long as the app is in the foreground. */
  function resume() {
    isActive = true;
    return requestSync();
  }

  function pause() {
    isActive = false;
    stopWaiting();
  }

  return { requestPush, requestSync, resume, pause };
}
