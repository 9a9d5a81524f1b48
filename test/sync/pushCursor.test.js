import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { assertPulledRowsEqual, openNodePhone } from '../support/nodePhone.js';
import { buildCow } from '../support/records.js';
import { readServerRows } from '../support/serverHerd.js';
import {
  buildCreateAction,
  buildEditAction,
  listStatuses,
  openHerdClient,
} from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const YEAR_MS = 365 * 86_400_000;

const testServer = await startTestServer();
const httpApi = createHttpApi(testServer.url);
after(() => testServer.stop());

const cow = buildCow('101');

/** `pushFromCursor` pushes with the cursor that the herd had when it was opened. */
async function openPulledHerd() {
  const { owner, herd, client } = await openHerdClient(testServer, { records: [cow] });
  const api = { ...httpApi };
  const phone = await openNodePhone(testServer, { user: owner, herd, api });
  const { cursor: since } = await phone.getHerdState();
  const pushFromCursor = (...actions) =>
    client.callApi('pushChanges', { since, changes: actions.flat() });
  return { client, api, phone, pushFromCursor };
}

test('a push from the latest cursor gets the cursor that a pull would give', async () => {
  const { client, pushFromCursor } = await openPulledHerd();
  const { since } = await pushFromCursor(buildCreateAction(buildCow('102')));
  assert.equal(since, (await client.pullPage()).since);
});

test('a reply with a cursor lists only refused and restamped actions', async () => {
  const { pushFromCursor } = await openPulledHerd();
  const { verdicts } = await pushFromCursor(
    buildEditAction(cow, { name: 'As sent' }, 1000),
    buildEditAction(buildCow('102'), { name: 'Absent' }),
    buildEditAction(cow, { name: 'Fast clock' }, Date.now() + YEAR_MS),
  );
  assert.deepEqual(listStatuses(verdicts), ['missing', 'accepted']);
});

test("a push after another phone's write gets every verdict and no cursor", async () => {
  const { client, pushFromCursor } = await openPulledHerd();
  await client.pushActions(buildCreateAction(buildCow('102')));
  const { since, verdicts } = await pushFromCursor(buildEditAction(cow, { name: 'Sage' }, 1000));
  assert.deepEqual([since, listStatuses(verdicts)], [undefined, ['accepted']]);
});

test('a repeated action gets no cursor', async () => {
  const { client, pushFromCursor } = await openPulledHerd();
  const changes = buildEditAction(cow, { name: 'Sage' });
  const { since } = await pushFromCursor(changes);
  assert.equal((await client.callApi('pushChanges', { since, changes })).since, undefined);
});

test("a phone that is up to date gets the server's rows without a pull", async () => {
  const { api, phone } = await openPulledHerd();
  api.pullRecords = () => assert.fail('Unexpected pull');
  await phone.saveRecords(buildCow('102'), { ...cow, fields: { name: 'Sage' } });
  await phone.saveRecords({ ...cow, fields: { breed: 'Hereford' } });
  await phone.syncHerds();
  await assertPulledRowsEqual(phone, await readServerRows(testServer.pool, phone.herdId));
});

test('a refusal of a save made during a push brings back the pushed value', async () => {
  const { api, phone } = await openPulledHerd();
  api.pushChanges = async (...parameters) => {
    api.pushChanges = httpApi.pushChanges;
    await phone.saveRecords({ ...cow, fields: { name: 'x'.repeat(500) } });
    return httpApi.pushChanges(...parameters);
  };
  await phone.saveRecords({ ...cow, fields: { name: 'Sage' } });
  await phone.syncHerds();
  assert.equal((await phone.readRecords())[cow.id].name, 'Sage');
});
