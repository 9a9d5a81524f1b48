import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { range } from 'es-toolkit';
import { listRefusedActions } from '../../src/store/refusals.js';
import { ApiError, createUnreachableError } from '../../src/sync/apiError.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { openCrewPhones, openNodePhone, syncInOrder } from '../support/nodePhone.js';
import { buildCow, buildRecord } from '../support/records.js';
import {
  deleteHelper,
  insertHelper,
  readServerRecords,
  readServerRows,
} from '../support/serverHerd.js';
import { startTestServer } from '../support/testServer.js';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

const testServer = await startTestServer();
const { pool } = testServer;
const httpApi = createHttpApi(testServer.url);
after(() => testServer.stop());

const cow = buildCow('101');

/** The phone's `api` is a copy whose functions a test can replace. */
async function openPhone({ getTime, ...herdOptions } = {}) {
  const { owner, herd } = await testServer.addHerd(herdOptions);
  const api = { ...httpApi };
  return {
    owner,
    herd,
    api,
    phone: await openNodePhone(testServer, { user: owner, herd, api, getTime }),
  };
}

function rejectCalls(api, name, predicate, error) {
  api[name] = (parameters, options) =>
    predicate(parameters) ? Promise.reject(error) : httpApi[name](parameters, options);
}

async function saveSeparately(phone, records) {
  for (const record of records) await phone.saveRecords(record);
}

async function assertSynced(phone) {
  assert.deepEqual(await phone.countActions(), { pendingCount: 0, refusedCount: 0 });
  assert.deepEqual(await phone.readRecords(), await readServerRecords(pool, phone.herdId));
}

test('a NUL and a lone surrogate reach the other phone unchanged', async () => {
  const { ownerPhone, helperPhone } = await openCrewPhones(testServer);
  const fields = { tag: 'a\0b', name: '\ud800', notes: '\udc00\n\\n"\u2028🐄' };
  await ownerPhone.saveRecords({ ...cow, fields });
  await syncInOrder(ownerPhone, helperPhone);
  await helperPhone.saveRecords({ ...cow, fields: { breed: '\0' } });
  await syncInOrder(helperPhone, ownerPhone);
  assert.deepEqual((await ownerPhone.readRecords())[cow.id], { ...fields, breed: '\0' });
});

test('an edit keeps the tables and fields of a newer app', async () => {
  const records = [buildCow('1', { futureField: [1] }), buildRecord('futureRecords', { size: 2 })];
  const { phone } = await openPhone({ records });
  await saveSeparately(
    phone,
    records.map((record) => ({ ...record, fields: { notes: 'Edited' } })),
  );
  await phone.syncHerds();
  for (const { id, fields } of records) {
    assert.deepEqual((await phone.readRecords())[id], { ...fields, notes: 'Edited' });
  }
});

for (const [description, clockErrorMs] of [
  ['before 1970', -200 * YEAR_MS],
  ['years ahead', 5 * YEAR_MS],
]) {
  test(`a clock that jumps to ${description} keeps edits in order`, async () => {
    let errorMs = 0;
    const { phone } = await openPhone({ records: [cow], getTime: () => Date.now() + errorMs });
    errorMs = clockErrorMs;
    await phone.saveRecords({ ...cow, fields: { name: 'First' } });
    await phone.syncHerds();
    errorMs = 0;
    await phone.saveRecords({ ...cow, fields: { name: 'Second' } });
    await phone.syncHerds();
    assert.equal((await readServerRecords(pool, phone.herdId))[cow.id].name, 'Second');
  });

  test(`a clock that is ${description} is corrected by the server's`, async () => {
    const { phone } = await openPhone({ records: [cow], getTime: () => clockErrorMs });
    const { syncedAt, highestReceipt } = await phone.getHerdState();
    await phone.saveRecords({ ...cow, fields: { name: 'Edited' } });
    await phone.syncHerds();
    const { stamps } = (await readServerRows(pool, phone.herdId))[cow.id];
    assert.equal(stamps.name, Math.max(syncedAt, highestReceipt + 1));
  });
}

test('a reply that waits while the app is suspended leaves the clock offset alone', async () => {
  let suspendedMs = 0;
  const { api, phone } = await openPhone({ getTime: () => Date.now() + suspendedMs });
  api.pullRecords = (...parameters) =>
    httpApi.pullRecords(...parameters).finally(() => {
      suspendedMs = HOUR_MS;
    });
  await phone.syncHerds();
  assert.equal((await phone.getHerdState()).clockOffset, 0);
});

test("a proxy's body limit splits the batch and refuses nothing", async () => {
  const { api, phone } = await openPhone();
  const isTooLarge = (body) => JSON.stringify(body).length > 2000;
  rejectCalls(api, 'pushChanges', isTooLarge, createUnreachableError({ proxyStatus: 413 }));
  await saveSeparately(
    phone,
    range(40).map((index) => buildCow(String(index))),
  );
  await phone.syncHerds();
  await assertSynced(phone);
});

for (const status of [400, 413]) {
  test(`a ${status} for a whole batch refuses only the action that causes it`, async () => {
    const { api, phone } = await openPhone();
    const cows = range(20).map((index) => buildCow(String(index)));
    const hasBadChange = ({ changes }) => changes.some(({ id }) => id === cows[7].id);
    rejectCalls(api, 'pushChanges', hasBadChange, new ApiError({ status }));
    await saveSeparately(phone, cows);
    await phone.syncHerds();
    assert.deepEqual(await phone.countActions(), { pendingCount: 0, refusedCount: 1 });
    assert.equal((await phone.runQuery(listRefusedActions))[0].changes[0].id, cows[7].id);
  });
}

test('a captive portal that answers 400 to everything refuses nothing', async () => {
  const { api, phone } = await openPhone();
  rejectCalls(api, 'pushChanges', () => true, createUnreachableError({ proxyStatus: 400 }));
  await saveSeparately(phone, [cow, buildCow('102')]);
  await assert.rejects(phone.syncHerds(), { code: 'unreachable' });
  assert.deepEqual(await phone.countActions(), { pendingCount: 2, refusedCount: 0 });
});

test('a link that times out on large requests gets smaller ones', async () => {
  const { api, phone } = await openPhone();
  rejectCalls(api, 'pushChanges', ({ changes }) => changes.length > 10, createUnreachableError());
  rejectCalls(api, 'pullRecords', ({ limit }) => limit > 25, createUnreachableError());
  await saveSeparately(
    phone,
    range(30).map((index) => buildCow(String(index))),
  );
  for (let attempt = 0; attempt < 20; attempt += 1) await phone.syncHerds().catch(() => {});
  await assertSynced(phone);
  const { cursor, highestReceipt } = await phone.getHerdState();
  assert.equal(cursor, highestReceipt);
});

test('a push reply without verdicts ends the sync and keeps the action', async () => {
  const { api, phone } = await openPhone();
  api.pushChanges = async () => ({ verdicts: [], serverTime: Date.now() });
  await phone.saveRecords(cow);
  await assert.rejects(phone.syncHerds(), /no verdict/);
  assert.equal((await phone.countActions()).pendingCount, 1);
});

test('a server that always answers reset ends the sync', async () => {
  const { api, phone } = await openPhone();
  rejectCalls(api, 'pullRecords', () => true, new ApiError({ status: 409, code: 'reset' }));
  await assert.rejects(phone.syncHerds(), { code: 'reset' });
});

test("one herd's failure does not hold up another herd's outbox", async () => {
  const { owner, herd: failingHerd, api } = await openPhone();
  const { herd } = await testServer.addHerd({ owner });
  const phone = await openNodePhone(testServer, { user: owner, herd, api });
  rejectCalls(
    api,
    'pullRecords',
    ({ herdId }) => herdId === failingHerd.id,
    new ApiError({ status: 500 }),
  );
  await phone.saveRecords(cow);
  await assert.rejects(phone.syncHerds(), { status: 500 });
  await assertSynced(phone);
});

test('a removed helper keeps unsent work, and sends it when invited back', async () => {
  const { herd, helper, helperPhone } = await openCrewPhones(testServer);
  await helperPhone.saveRecords(cow);
  await deleteHelper(pool, herd.id, helper);
  await helperPhone.syncHerds();
  assert.equal((await helperPhone.getHerdState()).isRemoved, true);
  assert.deepEqual(await helperPhone.countActions(), { pendingCount: 1, refusedCount: 0 });

  await insertHelper(pool, herd.id, helper);
  await helperPhone.engine.refreshHerdList();
  await helperPhone.syncHerds();
  assert.deepEqual((await readServerRecords(pool, herd.id))[cow.id], cow.fields);
});
