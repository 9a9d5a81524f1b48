import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createId } from '../../src/herd/ids.js';
import { saveCalf } from '../../src/store/commands/calvings.js';
import { discardAction, listRefusedActions, retryAction } from '../../src/store/refusals.js';
import { openNodePhone } from '../support/nodePhone.js';
import { buildBull, buildCow } from '../support/records.js';
import { readServerRecords } from '../support/serverHerd.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(() => testServer.stop());

const bull = buildBull('B1');
const bullEdit = { ...bull, fields: { name: 'Edited' } };

/** Runs `save` on a phone that has not yet heard of a downgrade to Basic, then syncs it. */
async function saveAfterDowngrade(save, records) {
  const { owner, herd } = await testServer.addHerd({ records });
  const phone = await openNodePhone(testServer, { user: owner, herd });
  await testServer.setPlan(herd, 'basic');
  await save(phone);
  await phone.syncHerds();
  await testServer.setPlan(herd, 'premier');
  await phone.syncHerds();
  return { phone, refusedActions: await phone.runQuery(listRefusedActions) };
}

async function resolveAndSync(phone, resolve, { actionId }) {
  await resolve(phone.store, { herdId: phone.herdId, actionId });
  await phone.syncHerds();
}

async function readServerRecord(phone, id) {
  return (await readServerRecords(testServer.pool, phone.herdId))[id];
}

async function createAndEditBull(phone) {
  await phone.saveRecords(bull);
  await phone.saveRecords(bullEdit);
}

test("a refused edit is listed, and the server's value comes back", async () => {
  const { phone, refusedActions } = await saveAfterDowngrade(
    (phone) => phone.saveRecords(bullEdit),
    [bull],
  );
  assert.deepEqual((await phone.readRecords())[bull.id], bull.fields);
  assert.deepEqual(
    refusedActions.map(({ actionId, ...action }) => action),
    [
      {
        label: 'Write bulls',
        reason: 'forbidden',
        message: '“Bulls” comes with the Plus plan',
        changes: [bullEdit],
      },
    ],
  );
});

for (const [index, name] of ['create', 'edit'].entries()) {
  test(`retrying the ${name} of a refused record retries both`, async () => {
    const { phone, refusedActions } = await saveAfterDowngrade(createAndEditBull);
    await resolveAndSync(phone, retryAction, refusedActions[index]);
    assert.deepEqual(await readServerRecord(phone, bull.id), { ...bull.fields, name: 'Edited' });
    assert.deepEqual(await phone.countActions(), { pendingCount: 0, refusedCount: 0 });
  });
}

test('a retry does not overwrite a later edit', async () => {
  const { phone, refusedActions } = await saveAfterDowngrade(
    (phone) => phone.saveRecords(bullEdit),
    [bull],
  );
  await phone.saveRecords({ ...bull, fields: { name: 'Later' } });
  await phone.syncHerds();
  await resolveAndSync(phone, retryAction, refusedActions[0]);
  assert.equal((await readServerRecord(phone, bull.id)).name, 'Later');
});

test('discarding a create also discards the edits of that record', async () => {
  const { phone, refusedActions } = await saveAfterDowngrade(createAndEditBull);
  await resolveAndSync(phone, discardAction, refusedActions[0]);
  assert.deepEqual(await phone.runQuery(listRefusedActions), []);
});

test('an action that also edited a discarded record can still be retried', async () => {
  const cow = buildCow('101');
  const { phone, refusedActions } = await saveAfterDowngrade(async (phone) => {
    await phone.saveRecords(bull);
    await phone.saveRecords(cow, bullEdit);
  });
  await resolveAndSync(phone, discardAction, refusedActions[0]);
  await resolveAndSync(phone, retryAction, refusedActions[1]);
  assert.deepEqual(await readServerRecord(phone, cow.id), cow.fields);
});

test('a refused recipient and promotion leave the calving saved', async () => {
  const [dam, recipient] = [buildCow('101'), buildCow('102')];
  const id = createId();
  const values = {
    damId: dam.id,
    recipId: recipient.id,
    tag: '501',
    sex: 'heifer',
    birthDate: '2025-03-01',
  };
  const { phone, refusedActions } = await saveAfterDowngrade(
    (phone) => phone.runCommand(saveCalf, { id, values, promotion: {} }),
    [dam, recipient],
  );
  assert.equal((await readServerRecord(phone, id)).tag, '501');
  assert.deepEqual(
    refusedActions.map((action) => action.reason),
    ['forbidden', 'forbidden'],
  );
});
