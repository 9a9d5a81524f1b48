import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openNodeDatabase } from '../../dev/nodeSqlite.js';
import { createSession } from '../../src/state/session.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { createMemorySecureStorage, writeRecords } from '../support/nodePhone.js';
import { buildCow } from '../support/records.js';
import {
  deleteHelper,
  insertHelper,
  readServerRecords,
  readServerRows,
} from '../support/serverHerd.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

// These run the app's session with its scheduler. `waitUntil` gives up before a long poll times out.

const testServer = await startTestServer();
const { pool } = testServer;
after(() => testServer.stop());

const cow = buildCow('101');

async function startApp(context, user) {
  const databases = {};
  const session = createSession({
    api: createHttpApi(testServer.url),
    // An in-memory database would lose its rows on close.
    openDatabase: (name) => (databases[name] ??= { ...openNodeDatabase(), closeAsync() {} }),
    secureStorage: createMemorySecureStorage(),
    crashReports: { recordError: assert.ifError, setUserId() {} },
    files: { setUserId() {} },
  });
  const getAccount = () => session.getState().account;

  async function signIn(signingUser) {
    await session.actions.signIn(await testServer.signIn(signingUser));
    await getAccount().engine.refreshHerdList();
    await getAccount().scheduler.resume();
  }

  await signIn(user);
  context.after(() => getAccount().scheduler.pause());
  return {
    session,
    signIn,
    findHerd: ({ id }) => session.getState().herds.find((herd) => herd.id === id),
    saveCow: (herd) => getAccount().store.runCommand(herd.id, writeRecords, [cow]),
    loadCow: (herd) => getAccount().store.runQuery(herd.id, (reader) => reader.loadRecord(cow.id)),
  };
}

test('a save on one open phone reaches the other with no further trigger', async (context) => {
  const { owner, herd } = await testServer.addHerd();
  const ownerApp = await startApp(context, owner);
  const helperApp = await startApp(context, await testServer.addHelper(herd));
  await ownerApp.saveCow(herd);
  await waitUntil(() => helperApp.loadCow(herd));
});

test('a herd created on another phone appears, with its records', async (context) => {
  const owner = await testServer.addUser();
  const app = await startApp(context, owner);
  const { herd } = await testServer.addHerd({ owner, records: [cow] });
  await waitUntil(() => app.findHerd(herd) && app.loadCow(herd));
});

test('an open phone learns of a removal, and sends its work when invited back', async (context) => {
  const { herd } = await testServer.addHerd();
  const helper = await testServer.addHelper(herd);
  const app = await startApp(context, helper);
  await deleteHelper(pool, herd.id, helper);
  await waitUntil(() => app.findHerd(herd).isRemoved);
  await app.saveCow(herd);
  await insertHelper(pool, herd.id, helper);
  await waitUntil(async () => cow.id in (await readServerRecords(pool, herd.id)));
});

async function saveAfterSessionEnds(app, user, herd) {
  await pool.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await app.saveCow(herd);
  await waitUntil(() => app.session.getState().connection === 'signInRequired');
}

test('a save made while a sign-in is required is sent after that sign-in', async (context) => {
  const { owner, herd } = await testServer.addHerd();
  const app = await startApp(context, owner);
  await saveAfterSessionEnds(app, owner, herd);
  await app.signIn(owner);
  assert.deepEqual((await readServerRecords(pool, herd.id))[cow.id], cow.fields);
});

test('unsent work survives a sign-out, and is never sent as the next user', async (context) => {
  const { owner, herd } = await testServer.addHerd();
  const app = await startApp(context, owner);
  await saveAfterSessionEnds(app, owner, herd);
  await app.signIn(await testServer.addHelper(herd));
  assert.equal((await readServerRows(pool, herd.id))[cow.id], undefined);
  await app.signIn(owner);
  assert.equal((await readServerRows(pool, herd.id))[cow.id].updatedBy, owner.id);
});
