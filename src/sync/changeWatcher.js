import { isEqual } from 'es-toolkit';
import { listHerdStates } from '../store/herds.js';
import { toPullPage } from './pullPage.js';
import { getRetryDelayMs } from './retryDelay.js';

// A long poll that lasts this long without a change has timed out normally.
const MIN_POLL_DURATION_MS = 10_000;

function getCursors(herdStates) {
  return Object.fromEntries(
    herdStates.filter(({ isRemoved }) => !isRemoved).map(({ id, cursor }) => [id, cursor]),
  );
}

/** Holds one long poll open for all of the user's herds. */
export function createChangeWatcher({ store, client, engine }) {
  let previousCursors = null;
  // How many polls in a row have ended early without the sync after them moving a cursor.
  let idlePollCount = 0;
  let hasReportedChange = false;

  /** Returns `{ reply, requestTime, time }`, or null when the poll times out with no change. */
  async function pollServer(cursors, signal) {
    const requestTime = store.getTime();
    const reply = await client.callApi('waitForChanges', { cursors, skipsOwnPushes: true }, signal);
    const time = store.getTime();
    const isEarly = time - requestTime < MIN_POLL_DURATION_MS;
    if (reply.changedHerdIds.length > 0 || isEarly) return { reply, requestTime, time };
    resetBackoff();
    return null;
  }

  /** Returns true when the reply's pages held every change. */
  async function storePages(exchange) {
    const { changedHerdIds, pages } = exchange.reply;
    let storedCount = 0;
    for (const [herdId, page] of Object.entries(pages)) {
      if (await engine.storePage(herdId, { ...exchange, reply: toPullPage(page) }))
        storedCount += 1;
    }
    return storedCount > 0 && storedCount === changedHerdIds.length;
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
   * off while polls fail or keep reporting a change that no sync finds. Resolves to `{ isCurrent: true }`
   * when only the next poll is due. Never rejects.
   */
  async function waitForChanges(signal) {
    try {
      const cursors = getCursors(await store.database.runRead(listHerdStates));
      if (!isEqual(cursors, previousCursors)) resetBackoff();
      previousCursors = cursors;
      const exchange = await pollServer(cursors, signal);
      if (!exchange || (await storePages(exchange))) return { isCurrent: true };
      const { changedHerdIds } = exchange.reply;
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
