import { createId } from '../src/herd/ids.js';
import { DEFAULT_HERD_SETTINGS } from '../src/herd/records.js';
import { addHerd, getHerdState } from '../src/store/herds.js';
import { openStore } from '../src/store/store.js';
import { applyPullReply } from '../src/store/syncReplies.js';
import { toPullPage } from '../src/sync/pullPage.js';
import { openNodeDatabase } from './nodeSqlite.js';

/** Stores a herd and its `records` (`[{ id, table, fields }]`) as if pulled, and returns its id. */
export async function storePulledHerd(
  store,
  { plan = 'premier', settings, records = [], time = Date.now() },
) {
  const herdId = createId();
  await store.database.runTransaction(async (sql) => {
    await addHerd(sql, {
      ...DEFAULT_HERD_SETTINGS,
      name: 'Herd',
      ...settings,
      id: herdId,
      plan,
      ownerId: store.userId,
    });
    const pulledRecords = records.map((record) => ({ ...record, stamps: {} }));
    const reply = toPullPage({
      records: pulledRecords,
      since: 0,
      hasMore: false,
      serverTime: time,
    });
    await applyPullReply(sql, await getHerdState(sql, herdId), { reply, time });
  });
  await store.waitForCompleteCache(herdId);
  return herdId;
}

/**
 * One herd in the app's real store, in memory and with no server. `today` fixes the clock at that
 * day's noon. The other options are those of `storePulledHerd`.
 */
export async function createLocalHerd({ today, ...herd } = {}) {
  const getTime = today ? () => new Date(`${today}T12:00:00`).getTime() : Date.now;
  const store = await openStore(openNodeDatabase(), { userId: createId(), getTime });
  const herdId = await storePulledHerd(store, { ...herd, time: getTime() });
  return {
    store,
    herdId,
    runQuery: (query, parameters) => store.runQuery(herdId, query, parameters),
    runCommand: (command, input, answers) => store.runCommand(herdId, command, input, answers),
  };
}
