import assert from 'node:assert/strict';
import { mapValues, omit } from 'es-toolkit';
import { openNodeDatabase } from '../../dev/nodeSqlite.js';
import { getHerdState } from '../../src/store/herds.js';
import { countActions } from '../../src/store/outbox.js';
import { loadPulledRows } from '../../src/store/pulledRows.js';
import { openStore } from '../../src/store/store.js';
import { createAuthorizedClient, saveCredentials } from '../../src/sync/credentials.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { createSyncEngine } from '../../src/sync/syncEngine.js';

export function createMemorySecureStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A command that saves `[{ id, table, fields }]` as one action, checking only the plan. */
export async function writeRecords(context, records) {
  await context.loadRecords(records.map((record) => record.id));
  context.startAction(`Write ${records[0].table}`);
  for (const { table, id, fields } of records) context.writeFields(table, id, fields);
}

export async function readFieldsById(sql, herdId) {
  const rows = await sql.getAllAsync(
    `SELECT records.id, fields FROM records JOIN herds ON key = herd_key
     WHERE herds.id = ? AND table_name <> 'members'`,
    [herdId],
  );
  return Object.fromEntries(rows.map((row) => [row.id, JSON.parse(row.fields)]));
}

/**
 * The app's real store, API client and sync engine on better-sqlite3. It has no scheduler, so it
 * syncs only when `syncHerds` is called. The record functions work on the herd `herdId`.
 */
export async function createNodePhone({
  api,
  signInReply,
  herdId,
  connection = openNodeDatabase(),
  getTime,
}) {
  const secureStorage = createMemorySecureStorage();
  const credentials = await saveCredentials(secureStorage, signInReply);
  const store = await openStore(connection, { userId: signInReply.user.id, getTime });
  const client = createAuthorizedClient({ api, secureStorage, credentials });
  const engine = createSyncEngine({ store, client });
  const { runRead } = store.database;
  return {
    herdId,
    store,
    client,
    engine,
    secureStorage,
    syncHerds: engine.syncAllHerds,
    runQuery: (query, parameters) => store.runQuery(herdId, query, parameters),
    runCommand: (command, input, answers) => store.runCommand(herdId, command, input, answers),
    saveRecords: (...records) => store.runCommand(herdId, writeRecords, records),
    /** What screens read, as `{ [id]: fields }`, without the `members` rows. */
    readRecords: () => runRead((sql) => readFieldsById(sql, herdId)),
    getHerdState: () => runRead((sql) => getHerdState(sql, herdId)),
    countActions: () =>
      runRead(async (sql) => countActions(sql, (await getHerdState(sql, herdId)).key)),
  };
}

/** A phone on which `user` has signed in to `testServer` and downloaded `herd`. */
export async function openNodePhone(testServer, { user, herd, ...options }) {
  const phone = await createNodePhone({
    api: createHttpApi(testServer.url),
    signInReply: await testServer.signIn(user),
    herdId: herd.id,
    ...options,
  });
  await phone.engine.refreshHerdList();
  await phone.syncHerds();
  return phone;
}

/** Creates a herd with the `options` of `addHerd`, and a phone for its owner and for a helper. */
export async function openCrewPhones(testServer, options) {
  const { owner, herd } = await testServer.addHerd(options);
  const helper = await testServer.addHelper(herd);
  const ownerPhone = await openNodePhone(testServer, { user: owner, herd });
  const helperPhone = await openNodePhone(testServer, { user: helper, herd });
  return { herd, owner, helper, ownerPhone, helperPhone };
}

/** Compares stamps and authors too. `serverRows` is the result of `readServerRows`. */
export async function assertPulledRowsEqual(phone, serverRows) {
  const { key } = await phone.getHerdState();
  const pulledRows = await phone.store.database.runRead((sql) =>
    loadPulledRows(sql, key, Object.keys(serverRows)),
  );
  const expectedRows = mapValues(serverRows, (row) => omit(row, ['receipt']));
  assert.deepEqual(Object.fromEntries(pulledRows), expectedRows);
}

export async function syncInOrder(...phones) {
  for (const phone of phones) await phone.syncHerds();
}
