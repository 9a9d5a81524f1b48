import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listRefusedActions, retryAllActions } from '../../src/store/refusals.js';
import { applyPullReply } from '../../src/store/syncReplies.js';
import { createUnreachableError } from '../../src/sync/apiError.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { openCrewPhones, openNodePhone, syncInOrder } from '../support/nodePhone.js';
import { buildBull, buildCalf, buildCow } from '../support/records.js';
import {
  backUpHerd,
  readServerRecords,
  readServerRows,
  restoreHerd,
} from '../support/serverHerd.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const { pool } = testServer;
after(() => testServer.stop());

const cow = buildCow('101');
const EMPTY_OUTBOX = { pendingCount: 0, refusedCount: 0 };

async function openBackedUpHerd(options) {
  const crew = await openCrewPhones(testServer, options);
  const backup = await backUpHerd(pool, crew.herd.id);
  return { ...crew, restoreBackup: () => restoreHerd(pool, crew.herd.id, backup) };
}

test("another user's phone puts a row back with its stamps and its author", async () => {
  const { herd, ownerPhone, helperPhone, restoreBackup } = await openBackedUpHerd();
  await ownerPhone.saveRecords(cow);
  await ownerPhone.saveRecords({ ...cow, fields: { name: 'Edited' } });
  await syncInOrder(ownerPhone, helperPhone);
  const expectedRow = (await readServerRows(pool, herd.id))[cow.id];
  await restoreBackup();
  await helperPhone.syncHerds();
  const row = (await readServerRows(pool, herd.id))[cow.id];
  assert.deepEqual(row, { ...expectedRow, receipt: row.receipt });
});

test('a restored row does not overwrite an edit made after the restore', async () => {
  const { ownerPhone, helperPhone, restoreBackup } = await openBackedUpHerd({ records: [cow] });
  await ownerPhone.saveRecords({ ...cow, fields: { name: 'Before', notes: 'Before' } });
  await ownerPhone.syncHerds();
  await restoreBackup();
  await helperPhone.saveRecords({ ...cow, fields: { name: 'After' } });
  await syncInOrder(helperPhone, ownerPhone, helperPhone);
  const { name, notes } = (await helperPhone.readRecords())[cow.id];
  assert.deepEqual([name, notes], ['After', 'Before']);
});

test('rows that the backup has are neither refused nor written, even above the plan', async () => {
  const bull = buildBull('B1');
  const { herd, ownerPhone, helperPhone, restoreBackup } = await openBackedUpHerd({
    plan: 'basic',
    records: [bull, buildCalf(cow, { recipId: cow.id })],
  });
  const expectedRow = (await readServerRows(pool, herd.id))[bull.id];
  await ownerPhone.saveRecords(cow);
  await syncInOrder(ownerPhone, helperPhone);
  await restoreBackup();
  await helperPhone.syncHerds();
  assert.deepEqual(await helperPhone.countActions(), EMPTY_OUTBOX);
  assert.deepEqual((await readServerRows(pool, herd.id))[bull.id], expectedRow);
});

test("the settings come back from the owner's phone, with no refusal on a helper's", async () => {
  const { herd, ownerPhone, helperPhone, restoreBackup } = await openBackedUpHerd();
  await ownerPhone.saveRecords({ id: herd.id, table: 'herds', fields: { gestationDays: 290 } });
  await syncInOrder(ownerPhone, helperPhone);
  await restoreBackup();
  await syncInOrder(helperPhone, ownerPhone, helperPhone);
  assert.equal((await helperPhone.getHerdState()).settings.gestationDays, 290);
  assert.deepEqual(await helperPhone.countActions(), EMPTY_OUTBOX);
});

test('an action that was accepted but not yet pulled is sent again', async (context) => {
  const { herd, owner, helperPhone, restoreBackup } = await openBackedUpHerd();
  const api = createHttpApi(testServer.url);
  const phone = await openNodePhone(testServer, { user: owner, herd, api });
  // Another phone's write makes the pull necessary.
  await helperPhone.saveRecords(buildCow('102'));
  await helperPhone.syncHerds();
  await phone.saveRecords(cow);
  context.mock.method(api, 'pullRecords', () => Promise.reject(createUnreachableError()), {
    times: 1,
  });
  await assert.rejects(phone.syncHerds());
  await restoreBackup();
  await phone.syncHerds();
  assert.deepEqual((await readServerRecords(pool, herd.id))[cow.id], cow.fields);
});

test('a restore to a lower plan keeps the calving, and the rest waits for a retry', async () => {
  const { herd, ownerPhone, restoreBackup } = await openBackedUpHerd({ plan: 'basic' });
  await testServer.setPlan(herd, 'plus');
  await ownerPhone.syncHerds();
  const calf = buildCalf(cow, { tag: '501', recipId: cow.id });
  await ownerPhone.saveRecords(calf, buildBull('B1'));
  await ownerPhone.syncHerds();
  const expectedRecords = await readServerRecords(pool, herd.id);

  await restoreBackup();
  await ownerPhone.syncHerds();
  assert.equal((await readServerRecords(pool, herd.id))[calf.id].tag, '501');
  assert.deepEqual(
    (await ownerPhone.runQuery(listRefusedActions)).map((action) => action.label),
    ['Put back the recipient cow of calf 501', 'Put back bull B1'],
  );

  await testServer.setPlan(herd, 'plus');
  await retryAllActions(ownerPhone.store, { herdId: herd.id });
  await ownerPhone.syncHerds();
  assert.deepEqual(await readServerRecords(pool, herd.id), expectedRecords);
});

test("the owner's phone puts back a herd that is newer than the backup", async () => {
  const { herd, ownerPhone } = await openCrewPhones(testServer, {
    settings: { gestationDays: 290 },
    records: [cow],
  });
  await restoreHerd(pool, herd.id, {});
  await ownerPhone.syncHerds();
  const records = await readServerRecords(pool, herd.id);
  assert.deepEqual([records[herd.id].gestationDays, records[cow.id]], [290, cow.fields]);
});

test('a restore between two pages does not hide a row that the first page passed over', async () => {
  const { herd, ownerPhone, helperPhone } = await openCrewPhones(testServer);
  await ownerPhone.saveRecords(cow, buildCow('102'));
  await ownerPhone.syncHerds();
  const backup = await backUpHerd(pool, herd.id);
  // The edit moves cow 101 behind cow 102, and the restore moves her back in front.
  await ownerPhone.saveRecords({ ...cow, fields: { name: 'Edited' } });
  await ownerPhone.syncHerds();
  const herdState = await helperPhone.getHerdState();
  const parameters = { herdId: herd.id, since: herdState.cursor, limit: 1 };
  const reply = await helperPhone.client.callApi('pullRecords', parameters);
  await helperPhone.store.database.runTransaction((sql) =>
    applyPullReply(sql, herdState, { reply, time: Date.now() }),
  );
  await restoreHerd(pool, herd.id, backup);
  await helperPhone.syncHerds();
  assert.equal((await helperPhone.readRecords())[cow.id]?.tag, '101');
});
