import { isEqual } from 'es-toolkit';
import { listHerdStates } from '../store/herds.js';
import { getRetryDelayMs } from './retryDelay.js';

// A long poll that lasts this long without a change has timed out normally.
const MIN_POLL_DURATION_MS = 10_000;

/** Holds one long poll open for all of the user's herds. */
export function createChangeWatcher({ store, client, engine }) {
  let previousCursors = null;
  // How many polls in a row have ended early without the sync after them moving a cursor.
  let idlePollCount = 0;
  let hasReportedChange = false;

  async function loadCursors() {
    const herdStates = await store.database.runExclusive(listHerdStates);
    return Object.fromEntries(
      herdStates.filter(({ isRemoved }) => !isRemoved).map(({ id, cursor }) => [id, cursor]),
    );
  }

  /** Returns the ids of the changed herds, or none when the server ended the poll early. */
  async function pollServer(cursors, signal) {
    for (;;) {
      const startTime = Date.now();
      const { changedHerdIds } = await client.callApi('waitForChanges', { cursors }, signal);
      const isEarly = Date.now() - startTime < MIN_POLL_DURATION_MS;
      if (changedHerdIds.length > 0 || isEarly) return changedHerdIds;
      resetBackoff();
    }
  }

  function resetBackoff() {
    idlePollCount = 0;
    hasReportedChange = false;
  }

  function getNextDelayMs() {
    idlePollCount += 1;
    return getRetryDelayMs(idlePollCount);
  }

  /**
   * Resolves to `{ delayMs, error? }` when a sync is due. `delayMs` is 0 for a change, and backs
   * off while polls fail or keep reporting a change that no sync finds. Never rejects.
   */
  async function waitForChanges(signal) {
    try {
      const cursors = await loadCursors();
      if (!isEqual(cursors, previousCursors)) resetBackoff();
      previousCursors = cursors;
      const changedHerdIds = await pollServer(cursors, signal);
      if (changedHerdIds.some((herdId) => !(herdId in cursors))) await engine.refreshHerdList();
      if (changedHerdIds.length === 0 || hasReportedChange) return { delayMs: getNextDelayMs() };
      hasReportedChange = true;
      return { delayMs: 0 };
    } catch (error) {
      return { delayMs: signal.aborted ? 0 : getNextDelayMs(), error };
    }
  }

  return { waitForChanges };
}
