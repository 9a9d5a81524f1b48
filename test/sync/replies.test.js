import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { selectAnimals } from '../../src/store/queries/animals.js';
import { createUnreachableError } from '../../src/sync/apiError.js';
import { createChangeWatcher } from '../../src/sync/changeWatcher.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { createSyncEngine } from '../../src/sync/syncEngine.js';
import { openNodePhone } from '../support/nodePhone.js';
import { buildCalf, buildCow } from '../support/records.js';
import { backUpHerd, readServerRecords, restoreHerd } from '../support/serverHerd.js';
import { buildCreateAction, openHerdClient } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const HOUR_MS = 3_600_000;

const testServer = await startTestServer();
const httpApi = createHttpApi(testServer.url);
after(() => testServer.stop());

const cow = buildCow('101');

/** A phone that has yet to pull `records`. */
async function openOutdatedPhone(records) {
  const { owner, herd, client } = await openHerdClient(testServer);
  const api = { ...httpApi };
  const phone = await openNodePhone(testServer, { user: owner, herd, api });
  await client.pushActions(buildCreateAction(...records));
  return { api, client, phone };
}

async function syncOneRow({ api, phone }) {
  api.pullRecords = (parameters, options) => {
    api.pullRecords = () => Promise.reject(createUnreachableError());
    return httpApi.pullRecords({ ...parameters, limit: 1 }, options);
  };
  await assert.rejects(phone.syncHerds(), { code: 'unreachable' });
  api.pullRecords = httpApi.pullRecords;
}

test('a pull reply that another sync has overtaken is dropped', async () => {
  const { api, phone } = await openOutdatedPhone([cow]);
  api.pullRecords = async (...parameters) => {
    api.pullRecords = httpApi.pullRecords;
    const staleReply = await httpApi.pullRecords(...parameters);
    await phone.saveRecords({ ...cow, fields: { tag: '101', name: 'Newer' } });
    await createSyncEngine(phone).syncAllHerds();
    return staleReply;
  };
  await phone.syncHerds();
  assert.equal((await phone.readRecords())[cow.id].name, 'Newer');
});

test('an accepted save stays visible while the pull has not reached it', async () => {
  const { api, phone } = await openOutdatedPhone([buildCow('102')]);
  await phone.saveRecords(cow);
  await syncOneRow({ api, phone });
  assert.deepEqual((await phone.readRecords())[cow.id], cow.fields);
});

test('a calf that arrives before its dam is listed, and gets her tag later', async () => {
  const { api, phone } = await openOutdatedPhone([buildCalf(cow, { tag: '501' }), cow]);
  const listCalves = () => phone.runQuery((reader) => selectAnimals(reader, "kind = 'calf'", []));
  await syncOneRow({ api, phone });
  assert.equal((await listCalves())[0].tag, '501');
  await phone.syncHerds();
  assert.equal((await listCalves())[0].damTag, '101');
});

function runLongPoll(phone) {
  return createChangeWatcher(phone).waitForChanges(new AbortController().signal);
}

test("a long poll's page is stored with no pull", async () => {
  const { phone } = await openOutdatedPhone([cow]);
  await runLongPoll(phone);
  assert.deepEqual((await phone.readRecords())[cow.id], cow.fields);
});

test("a long poll's empty page does not count as a stored change", async () => {
  const { phone } = await openOutdatedPhone([cow]);
  await testServer.pool.query('DELETE FROM records WHERE herd_id = $1 AND id = $2', [
    phone.herdId,
    cow.id,
  ]);
  assert.deepEqual(await runLongPoll(phone), { delayMs: 0 });
});

test("a long poll's page cannot hide a restore that lost an accepted save", async () => {
  const { api, client, phone } = await openOutdatedPhone([buildCow('102')]);
  const backup = await backUpHerd(testServer.pool, phone.herdId);
  await phone.saveRecords(cow);
  await syncOneRow({ api, phone });
  await restoreHerd(testServer.pool, phone.herdId, backup);
  await client.pushActions(buildCreateAction(buildCow('103')));
  await runLongPoll(phone);
  await phone.syncHerds();
  assert.deepEqual((await readServerRecords(testServer.pool, phone.herdId))[cow.id], cow.fields);
});

test('an empty page after a change of the clock corrects the offset', async () => {
  const { owner, herd } = await testServer.addHerd();
  let clockErrorMs = 0;
  const getTime = () => Date.now() + clockErrorMs;
  const phone = await openNodePhone(testServer, { user: owner, herd, getTime });
  clockErrorMs = HOUR_MS;
  await phone.syncHerds();
  assert.equal(Math.round((await phone.getHerdState()).clockOffset / HOUR_MS), -1);
});
