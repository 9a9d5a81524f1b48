import { Mutex } from 'async-mutex';
import { applyHerdList, getHerdState, listHerdStates, markHerdRemoved } from '../store/herds.js';
import { listPendingChanges } from '../store/outbox.js';
import { applyPullReply, applyPushReply } from '../store/syncReplies.js';

/**
 * The push and pull loop. It has no timers: `syncScheduler.js` decides when it runs.
 * `onProgress(herdId, { receivedCount, totalCount } | null)` reports a pull of several pages.
 */
export function createSyncEngine({ store, client, onProgress = () => {} }) {
  const { database } = store;
  const mutex = new Mutex();

  async function pushOutbox(herdId) {
    for (;;) {
      const { herdState, changes } = await database.runExclusive(async (sql) => {
        const state = await getHerdState(sql, herdId);
        return { herdState: state, changes: await listPendingChanges(sql, state.key) };
      });
      if (changes.length === 0) return;
      const lastReceipt = herdState.highestReceipt;
      const reply = await client.callApi('pushChanges', { herdId, lastReceipt, changes });
      const time = store.getTime();
      await database.runTransaction((sql) =>
        applyPushReply(sql, herdState, { changes, reply, time }),
      );
      const hasRefusals = reply.verdicts.some((verdict) => verdict.status !== 'accepted');
      store.notifyListeners({ herdId, hasRecordChanges: hasRefusals });
    }
  }

  async function pullPage(herdId) {
    const herdState = await database.runExclusive((sql) => getHerdState(sql, herdId));
    const reply = await client.callApi('pullRecords', {
      herdId,
      since: herdState.cursor,
      lastReceipt: herdState.highestReceipt,
    });
    const time = store.getTime();
    await database.runTransaction((sql) => applyPullReply(sql, herdState, { reply, time }));
    return reply;
  }

  async function pullRecords(herdId) {
    let receivedCount = 0;
    try {
      for (;;) {
        const { records, hasMore, remainingCount } = await pullPage(herdId);
        receivedCount += records.length;
        if (!hasMore) return;
        store.setDownloading(herdId, true);
        onProgress(herdId, { receivedCount, totalCount: receivedCount + remainingCount });
      }
    } finally {
      store.setDownloading(herdId, false);
      onProgress(herdId, null);
      store.notifyListeners({ herdId, hasRecordChanges: receivedCount > 0 });
    }
  }

  async function syncHerd(herdId) {
    try {
      await pushOutbox(herdId);
      await pullRecords(herdId);
    } catch (error) {
      if (error.code !== 'not_member') throw error;
      await database.runTransaction((sql) => markHerdRemoved(sql, herdId));
      store.notifyListeners({ herdId });
    }
  }

  /** Syncs every herd. One herd's failure does not stop the others, and is thrown at the end. */
  function syncAllHerds() {
    return mutex.runExclusive(async () => {
      const herdStates = await database.runExclusive(listHerdStates);
      const errors = [];
      for (const { id, isRemoved } of herdStates) {
        if (!isRemoved) await syncHerd(id).catch((error) => errors.push(error));
      }
      if (errors.length > 0) throw errors[0];
    });
  }

  /** Stores the herds that the user belongs to, and returns the server's reply. */
  async function refreshHerdList() {
    const reply = await client.callApi('listHerds');
    await database.runTransaction((sql) => applyHerdList(sql, reply.herds));
    store.notifyListeners({});
    return reply;
  }

  return { syncAllHerds, refreshHerdList };
}
