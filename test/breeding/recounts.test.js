import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { createId } from '../../src/herd/ids.js';
import { adjustLot, deleteMovement } from '../../src/store/commands/lots.js';
import { getLotDetail } from '../../src/store/queries/tank.js';
import { buildRecord, buildStockedLot } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { openTwoPhoneHerd } from '../support/twoPhoneHerd.js';

const testServer = await startTestServer();
after(testServer.stop);

const [lot, receipt] = buildStockedLot(10);

async function recountLot(phone, count, id = createId()) {
  await phone.runCommand(adjustLot, { id, lotId: lot.id, values: { reason: 'correction', count } });
  return id;
}

async function getOnHand(phone) {
  return (await phone.runQuery(getLotDetail, { id: lot.id })).onHand;
}

/** The helper counts after the owner, and before either phone syncs. */
async function recountOnBothPhones(ownerCount, helperCount) {
  const phones = await openTwoPhoneHerd(testServer, [lot, receipt]);
  const ownerRecountId = await recountLot(phones.ownerPhone, ownerCount);
  await recountLot(phones.helperPhone, helperCount);
  await phones.syncPhones();
  return { ...phones, ownerRecountId };
}

test('two offline recounts to 8 leave 8 on both phones', async () => {
  const { ownerPhone, helperPhone } = await recountOnBothPhones(8, 8);
  assert.deepEqual([await getOnHand(ownerPhone), await getOnHand(helperPhone)], [8, 8]);
});

test('the later of two different offline recounts applies', async () => {
  const { ownerPhone } = await recountOnBothPhones(7, 10);
  assert.equal(await getOnHand(ownerPhone), 10);
});

test('the listed movements add up to the count after two offline recounts', async () => {
  const { ownerPhone } = await recountOnBothPhones(8, 7);
  const { movements } = await ownerPhone.runQuery(getLotDetail, { id: lot.id });
  assert.deepEqual(
    movements.map((movement) => movement.delta),
    [-1, -2, 10],
  );
});

test('every straw of two equal offline recounts can be sold', async () => {
  const { ownerPhone } = await recountOnBothPhones(3, 3);
  const values = { reason: 'sold', count: 3 };
  await ownerPhone.runCommand(adjustLot, { id: createId(), lotId: lot.id, values });
  assert.equal(await getOnHand(ownerPhone), 0);
});

test('deleting one of two equal recounts keeps the count', async () => {
  const { ownerPhone, ownerRecountId } = await recountOnBothPhones(8, 8);
  await ownerPhone.runCommand(deleteMovement, { id: ownerRecountId });
  assert.equal(await getOnHand(ownerPhone), 8);
});

test('deleting the latest recount returns to the one before it', async () => {
  const herd = await createLocalHerd({ records: [lot, receipt] });
  await recountLot(herd, 8);
  await herd.runCommand(deleteMovement, { id: await recountLot(herd, 80) });
  assert.equal(await getOnHand(herd), 8);
});

test('editing an earlier recount sets the count', async () => {
  const herd = await createLocalHerd({ records: [lot, receipt] });
  const earlierId = await recountLot(herd, 8);
  await recountLot(herd, 6);
  await recountLot(herd, 5, earlierId);
  assert.equal(await getOnHand(herd), 5);
});

test('a recount replaces one that a fast clock dated in the future', async () => {
  const futureRecount = buildRecord('tankMovements', {
    lotId: lot.id,
    date: '2099-01-01T00:00:00.000Z',
    reason: 'correction',
    delta: -2,
    correctionTotal: -2,
  });
  const herd = await createLocalHerd({ records: [lot, receipt, futureRecount] });
  await recountLot(herd, 5);
  assert.equal(await getOnHand(herd), 5);
});
