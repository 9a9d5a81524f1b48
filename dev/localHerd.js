import { createId } from '../src/herd/ids.js';
import { DEFAULT_HERD_SETTINGS } from '../src/herd/records.js';
import { addHerd, getHerdState } from '../src/store/herds.js';
import { openStore } from '../src/store/store.js';
import { applyPullReply } from '../src/store/syncReplies.js';
import { openNodeDatabase } from './nodeSqlite.js';

/**
 * One herd in the app's real store, in memory and with no server. `records`
 * (`[{ id, table, fields }]`) are stored as if pulled. `today` fixes the clock at that day's noon.
 */
export async function createLocalHerd({ plan = 'premier', settings, records = [], today } = {}) {
  const userId = createId();
  const herdId = createId();
  const getTime = today ? () => new Date(`${today}T12:00:00`).getTime() : Date.now;
  const store = await openStore(openNodeDatabase(), { userId, getTime });
  await store.database.runTransaction(async (sql) => {
    await addHerd(sql, {
      ...DEFAULT_HERD_SETTINGS,
      name: 'Herd',
      ...settings,
      id: herdId,
      plan,
      ownerId: userId,
    });
    const time = getTime();
    const pulledRecords = records.map((record) => ({ ...record, stamps: {} }));
    const reply = { records: pulledRecords, since: 0, hasMore: false, serverTime: time };
    await applyPullReply(sql, await getHerdState(sql, herdId), { reply, time });
  });
  return {
    store,
    herdId,
    runQuery: (query, parameters) => store.runQuery(herdId, query, parameters),
    runCommand: (command, input, answers) => store.runCommand(herdId, command, input, answers),
  };
}
