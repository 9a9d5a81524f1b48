import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { selectAnimals } from '../../src/store/queries/animals.js';
import { createUnreachableError } from '../../src/sync/apiError.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { createSyncEngine } from '../../src/sync/syncEngine.js';
import { openNodePhone } from '../support/nodePhone.js';
import { buildCalf, buildCow } from '../support/records.js';
import { buildCreateAction, openHerdClient } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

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
  return { api, phone };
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
