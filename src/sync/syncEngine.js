import { Mutex } from 'async-mutex';
import { applyHerdList, listHerdStates, markHerdRemoved } from '../store/herds.js';
import { applyReset } from '../store/reset.js';
import { applyPolledPage } from '../store/syncReplies.js';
import { createPuller } from './puller.js';
import { createPusher } from './pusher.js';

/**
 * The push and pull loop. It has no timers: `syncScheduler.js` decides when it runs.
 * `onProgress(herdId, { receivedCount, totalCount } | null)` reports a pull of several pages.
 */
export function createSyncEngine({ store, client, onProgress = () => {} }) {
  const { database } = store;
  const mutex = new Mutex();
  const pushOutbox = createPusher({ store, sendRequest });
  const puller = createPuller({ store, sendRequest, onProgress });

  /** An owner cannot be removed, so `not_member` means a backup that is older than the herd. */
  async function callHerdApi(name, { id, settings, highestReceipt }, parameters) {
    const request = { ...parameters, herdId: id, lastReceipt: highestReceipt };
    try {
      return await client.callApi(name, request);
    } catch (error) {
      if (error.code !== 'not_member' || settings.ownerId !== store.userId) throw error;
      await client.callApi('createHerd', { id, name: settings.name });
      return client.callApi(name, request);
    }
  }

  /** Returns `{ reply, requestTime, time }`. A thrown error carries the request's `herdState`. */
  async function sendRequest(name, herdState, parameters) {
    const requestTime = store.getTime();
    try {
      const reply = await callHerdApi(name, herdState, parameters);
      return { reply, requestTime, time: store.getTime() };
    } catch (error) {
      throw Object.assign(error, { herdState });
    }
  }

  /** Pushes the outbox and pulls one page. Returns true when the herd needs another round. */
  async function syncHerd({ id: herdId, hasPendingActions }, resetHerdIds) {
    let hasMore = false;
    try {
      // A page that is already on its way is stored first, since a push's reply would void it.
      const canPush = hasPendingActions && !puller.isPrefetching(herdId);
      const isCurrent = canPush && (await pushOutbox(herdId));
      hasMore = !isCurrent && (await puller.pullPage(herdId));
      return hasMore;
    } catch (error) {
      if (error.code === 'reset') {
        await database.runTransaction(
          (sql) => applyReset(sql, error.herdState, store.userId),
          'background',
        );
        // A second reset in one sync is thrown, so that the scheduler backs off.
        if (resetHerdIds.has(herdId)) throw error;
        resetHerdIds.add(herdId);
        return true;
      }
      if (error.code !== 'not_member') throw error;
      await database.runTransaction((sql) => markHerdRemoved(sql, herdId), 'background');
      return false;
    } finally {
      if (!hasMore) await puller.finishDownload(herdId);
    }
  }

  /**
   * Syncs every herd, in rounds, so that a long download holds up no save. One herd's failure does
   * not stop the others, and is thrown at the end.
   */
  async function runRounds() {
    const errorsByHerdId = new Map();
    const resetHerdIds = new Set();
    let hasMore = true;
    while (hasMore) {
      hasMore = false;
      for (const herdState of await database.runRead(listHerdStates)) {
        const { id, isRemoved } = herdState;
        if (isRemoved || errorsByHerdId.has(id)) continue;
        try {
          if (await syncHerd(herdState, resetHerdIds)) hasMore = true;
        } catch (error) {
          errorsByHerdId.set(id, error);
        }
      }
    }
    const errors = [...errorsByHerdId.values()];
    if (errors.length > 0) throw errors.find((error) => error.retryAfterMs) ?? errors[0];
  }

  /** Stores the herds that the user belongs to, and returns the server's reply. */
  async function refreshHerdList() {
    const reply = await client.callApi('listHerds');
    await database.runTransaction((sql) => applyHerdList(sql, reply.herds), 'background');
    store.notifyListeners({});
    return reply;
  }

  /** Stores a last page that came with a long poll. Returns false unless it follows the cursor. */
  function storePage(herdId, exchange) {
    return mutex.runExclusive(async () => {
      const storedPage = await database.runTransaction(
        (sql) => applyPolledPage(sql, herdId, { ...exchange, userId: store.userId }),
        'background',
      );
      if (storedPage) store.notifyListeners({ herdId, hasRecordChanges: true });
      return storedPage !== null;
    });
  }

  return { syncAllHerds: () => mutex.runExclusive(runRounds), storePage, refreshHerdList };
}
