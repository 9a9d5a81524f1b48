import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { range } from 'es-toolkit';
import { createUnreachableError } from '../../src/sync/apiError.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { openNodePhone } from '../support/nodePhone.js';
import { buildCow } from '../support/records.js';
import { backUpHerd, readServerRecords, restoreHerd } from '../support/serverHerd.js';
import { startTestServer } from '../support/testServer.js';

const BATCH_COUNT = 3;
// One action of this many cows with full notes leaves no room in its batch for another.
const COWS_PER_BATCH = 70;
const NOTES = 'n'.repeat(4000);

const testServer = await startTestServer();
const httpApi = createHttpApi(testServer.url);
after(() => testServer.stop());

/** A phone with `batchCount` batches to push. `onPush(requestCount, changes)` precedes a push. */
async function openPushingPhone(onPush = () => {}, batchCount = BATCH_COUNT) {
  const { owner, herd } = await testServer.addHerd();
  const api = { ...httpApi };
  const phone = await openNodePhone(testServer, { user: owner, herd, api });
  for (const batchIndex of range(batchCount)) {
    const cows = range(COWS_PER_BATCH).map(() => buildCow(String(batchIndex), { notes: NOTES }));
    await phone.saveRecords(...cows);
  }
  const requests = [];
  api.pushChanges = async (parameters, options) => {
    await onPush(requests.push(`push ${parameters.changes[0].fields.tag}`), parameters.changes);
    return httpApi.pushChanges(parameters, options);
  };
  api.pullRecords = (...parameters) => {
    requests.push('pull');
    return httpApi.pullRecords(...parameters);
  };
  return { phone, requests };
}

function collectGarbage() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
}

test('each batch is sent once and in order, with no pull after the last', async () => {
  const { phone, requests } = await openPushingPhone();
  await phone.syncHerds();
  assert.deepEqual(requests, ['push 0', 'push 1', 'push 2']);
});

test('a failed batch fails the sync and keeps the reply before it', async () => {
  const { phone } = await openPushingPhone((requestCount) => {
    if (requestCount === 2) throw createUnreachableError();
  });
  await assert.rejects(phone.syncHerds(), { code: 'unreachable' });
  assert.equal((await phone.countActions()).pendingCount, BATCH_COUNT - 1);
});

for (const batchNumber of [2, BATCH_COUNT]) {
  test(`a server restore before batch ${batchNumber} loses no batch`, async () => {
    const { pool } = testServer;
    const { phone } = await openPushingPhone(async (requestCount) => {
      if (requestCount === batchNumber) await restoreHerd(pool, phone.herdId, backup);
    });
    const backup = await backUpHerd(pool, phone.herdId);
    const expectedRecords = await phone.readRecords();
    await phone.syncHerds();
    assert.deepEqual(await readServerRecords(pool, phone.herdId), expectedRecords);
  });
}

test('a stored batch is freed while later batches are pushed', async () => {
  const batchCount = 6;
  let secondBatchReference;
  let isFreed;
  const { phone } = await openPushingPhone((requestCount, changes) => {
    if (requestCount === 2) secondBatchReference = new WeakRef(changes);
    if (requestCount < batchCount) return;
    collectGarbage();
    isFreed = secondBatchReference.deref() === undefined;
  }, batchCount);
  await phone.syncHerds();
  assert.equal(isFreed, true);
});
