import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { range } from 'es-toolkit';
import { countAnimals } from '../../src/store/queries/animals.js';
import { getHomeSummary } from '../../src/store/queries/home.js';
import { createUnreachableError } from '../../src/sync/apiError.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { createSyncEngine } from '../../src/sync/syncEngine.js';
import { createNodePhone, openNodePhone } from '../support/nodePhone.js';
import { buildCow } from '../support/records.js';
import { readServerRecords } from '../support/serverHerd.js';
import { buildCreateAction, openHerdClient } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const ROW_COUNT = 10;
const PAGE_SIZE = 2;

const testServer = await startTestServer();
const httpApi = createHttpApi(testServer.url);
after(() => testServer.stop());

/** A phone with five pages to pull. `onPull(requestCount)` runs while a pull is in flight. */
async function openDownloadingPhone(onPull = () => {}) {
  const { owner, herd, client } = await openHerdClient(testServer);
  const api = { ...httpApi };
  const phone = await openNodePhone(testServer, { user: owner, herd, api });
  await client.pushActions(buildCreateAction(...range(ROW_COUNT).map(() => buildCow('101'))));
  const requests = [];
  api.pullRecords = async (parameters, options) => {
    const overrides = await onPull(requests.push('pull'));
    return httpApi.pullRecords({ ...parameters, limit: PAGE_SIZE, ...overrides }, options);
  };
  api.pushChanges = (...parameters) => {
    requests.push('push');
    return httpApi.pushChanges(...parameters);
  };
  return { phone, requests };
}

test('progress counts each page against the total from the first', async () => {
  const { phone } = await openDownloadingPhone();
  const reports = [];
  const onProgress = (herdId, progress) => reports.push(progress);
  await createSyncEngine({ ...phone, onProgress }).syncAllHerds();
  const expected = [2, 4, 6, 8].map((receivedCount) => ({ receivedCount, totalCount: ROW_COUNT }));
  assert.deepEqual(reports, [...expected, null]);
});

test('a save during a download is pushed before it ends, and no page is pulled twice', async () => {
  const { phone, requests } = await openDownloadingPhone(async (requestCount) => {
    if (requestCount === 2) await phone.saveRecords(buildCow('102'));
  });
  await phone.syncHerds();
  assert.deepEqual(requests, ['pull', 'pull', 'push', 'pull', 'pull', 'pull', 'pull']);
});

test('a failed prefetch fails the sync and keeps the page before it', async () => {
  const { phone } = await openDownloadingPhone((requestCount) => {
    if (requestCount === 2) throw createUnreachableError();
  });
  await assert.rejects(phone.syncHerds(), { code: 'unreachable' });
  assert.equal((await phone.runQuery((reader) => reader.loadTable('cows'))).length, PAGE_SIZE);
});

test('the page prefetched after a dropped page is dropped too', async () => {
  // During request 1, another sync stores one shorter page and then fails.
  const { phone } = await openDownloadingPhone(async (requestCount) => {
    if (requestCount === 1) await assert.rejects(createSyncEngine(phone).syncAllHerds());
    if (requestCount === 3) throw createUnreachableError();
    return requestCount === 2 && { limit: 1 };
  });
  await phone.syncHerds();
  assert.deepEqual(
    await phone.readRecords(),
    await readServerRecords(testServer.pool, phone.herdId),
  );
});

/** A phone whose first download failed after four cows. */
async function openInterruptedPhone() {
  const records = range(ROW_COUNT).map((index) => buildCow(String(index)));
  const { owner, herd } = await testServer.addHerd({ records });
  let requestCount = 0;
  async function pullRecords(parameters, options) {
    requestCount += 1;
    if (requestCount === 4) throw createUnreachableError();
    return httpApi.pullRecords({ ...parameters, limit: PAGE_SIZE }, options);
  }
  const signInReply = await testServer.signIn(owner);
  const phone = await createNodePhone({
    api: { ...httpApi, pullRecords },
    signInReply,
    herdId: herd.id,
  });
  await phone.engine.refreshHerdList();
  await assert.rejects(phone.syncHerds(), { code: 'unreachable' });
  return phone;
}

test('a first download that is interrupted and resumed lists every cow', async () => {
  const phone = await openInterruptedPhone();
  const partialCount = await phone.runQuery(countAnimals, { kind: 'cow' });
  await phone.syncHerds();
  assert.deepEqual(
    [partialCount, await phone.runQuery(countAnimals, { kind: 'cow' })],
    [4, ROW_COUNT],
  );
});

test('Home has no counts until an interrupted download has finished', async () => {
  const phone = await openInterruptedPhone();
  const partialSummary = await phone.runQuery(getHomeSummary);
  await phone.syncHerds();
  const { cowCount } = await phone.runQuery(getHomeSummary);
  assert.deepEqual([partialSummary, cowCount], [{}, ROW_COUNT]);
});
