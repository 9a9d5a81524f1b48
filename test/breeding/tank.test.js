import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { createId } from '../../src/herd/ids.js';
import { formatDollars } from '../../src/herd/tank.js';
import { deleteBreeding, saveBreeding } from '../../src/store/commands/breedings.js';
import { adjustLot, deleteLot, deleteMovement, saveLot } from '../../src/store/commands/lots.js';
import { getLot, listLots, listOverdrawnLots } from '../../src/store/queries/lots.js';
import { getLotDetail, getTank } from '../../src/store/queries/tank.js';
import { buildBull, buildCow, buildStockedLot } from '../support/records.js';

const cow = buildCow('101');

async function createTank(count, lotFields) {
  const [lot, receipt] = buildStockedLot(count, lotFields);
  const herd = await createLocalHerd({
    plan: 'basic',
    today: '2025-05-01',
    records: [cow, lot, receipt],
  });
  const service = { cowId: cow.id, method: 'ai', date: '2025-05-01', lotId: lot.id };
  return {
    ...herd,
    lot,
    receipt,
    addBreeding: async (values) =>
      (await herd.runCommand(saveBreeding, { id: createId(), values: { ...service, ...values } }))
        .result,
    adjustCount: (values, id = createId()) =>
      herd.runCommand(adjustLot, { id, lotId: lot.id, values }),
    getOnHand: async () => (await herd.runQuery(getLot, { id: lot.id })).onHand,
  };
}

test('a breeding takes its sire from the lot', async () => {
  const tank = await createTank(1);
  assert.equal((await tank.addBreeding()).sireName, 'Ridge Line');
});

test('an embryo transfer takes its donor from the lot', async () => {
  const tank = await createTank(1, { kind: 'embryo', donorTag: 'D9' });
  assert.equal((await tank.addBreeding({ method: 'embryo' })).donorTag, 'D9');
});

test('an AI from an embryo lot is refused', async () => {
  const tank = await createTank(1, { kind: 'embryo' });
  await assert.rejects(tank.addBreeding(), /Choose one of the semen lots/);
});

test('a breeding from an empty lot is refused', async () => {
  const tank = await createTank(0);
  await assert.rejects(tank.addBreeding(), {
    fieldErrors: { lotId: 'No straws left in this lot' },
  });
});

test('the breeding that took the last straw can still be edited', async () => {
  const tank = await createTank(1);
  const { id } = await tank.addBreeding();
  await tank.runCommand(saveBreeding, { id, values: { date: '2025-04-30' } });
  assert.equal(await tank.getOnHand(), 0);
});

test('changing a breeding to natural service gives its straw back', async () => {
  const tank = await createTank(1);
  const { id } = await tank.addBreeding();
  await tank.runCommand(saveBreeding, { id, values: { method: 'natural' } });
  assert.equal(await tank.getOnHand(), 1);
});

test('restoring a deleted breeding takes its straw again', async () => {
  const tank = await createTank(3);
  const { id } = await tank.addBreeding();
  await tank.runCommand(deleteBreeding, { id });
  await tank.runCommand(saveBreeding, { id, values: {} });
  assert.equal(await tank.getOnHand(), 2);
});

for (const [reason, expectedOnHand] of Object.entries({
  received: 14,
  used: 6,
  sold: 6,
  discarded: 6,
  correction: 4,
})) {
  test(`adjusting a lot of 10 by "${reason}" with a count of 4 leaves ${expectedOnHand}`, async () => {
    const tank = await createTank(10);
    await tank.adjustCount({ reason, count: '4' });
    assert.equal(await tank.getOnHand(), expectedOnHand);
  });
}

for (const [count, expectedMessage] of [
  ['', 'Count is required'],
  ['0', 'Count must be greater than 0'],
  ['1.5', 'Count must be a whole number from 0 to 10000'],
  ['11', 'This lot has 10 straws left, and cannot go below 0'],
]) {
  test(`selling "${count}" of 10 straws is refused`, async () => {
    const tank = await createTank(10);
    await assert.rejects(tank.adjustCount({ reason: 'sold', count }), {
      fieldErrors: { count: expectedMessage },
    });
  });
}

test('editing a movement replaces its count', async () => {
  const tank = await createTank(10);
  await tank.adjustCount({ reason: 'received', count: 4 }, tank.receipt.id);
  assert.equal(await tank.getOnHand(), 4);
});

test('a receipt whose straws are partly used cannot be deleted', async () => {
  const tank = await createTank(2);
  await tank.addBreeding();
  await assert.rejects(tank.runCommand(deleteMovement, { id: tank.receipt.id }), /below 0/);
});

test('an overdrawn lot shows 0 and is listed for a recount', async () => {
  const tank = await createTank(-1);
  const [{ id, onHand }] = await tank.runQuery(listOverdrawnLots);
  assert.deepEqual({ id, onHand }, { id: tank.lot.id, onHand: 0 });
});

test('a recount of 0 settles an overdrawn lot', async () => {
  const tank = await createTank(-1);
  await tank.adjustCount({ reason: 'correction', count: '0' });
  assert.deepEqual(await tank.runQuery(listOverdrawnLots), []);
});

test('a lot’s movements are listed newest first, with the cow of each breeding', async () => {
  const tank = await createTank(5);
  await tank.addBreeding();
  await tank.adjustCount({ reason: 'sold', count: 2 });
  const { movements } = await tank.runQuery(getLotDetail, { id: tank.lot.id });
  assert.deepEqual(
    movements.map(({ delta, cowTag }) => [delta, cowTag]),
    [
      [-2, undefined],
      [-1, '101'],
      [5, undefined],
    ],
  );
});

test('a deleted lot is restored with its count', async () => {
  const tank = await createTank(5);
  await tank.runCommand(deleteLot, { id: tank.lot.id });
  assert.deepEqual(await tank.runQuery(listLots), []);
  await tank.runCommand(saveLot, { id: tank.lot.id, values: {} });
  assert.equal((await tank.runQuery(getTank)).strawCount, 5);
});

test('saving a new lot twice stocks it once', async () => {
  const bull = buildBull('B1', { name: 'North Fork' });
  const herd = await createLocalHerd({ records: [bull] });
  const input = {
    id: createId(),
    values: { bullId: bull.id, kind: 'semen', canister: '2', count: '20' },
  };
  await herd.runCommand(saveLot, input);
  await herd.runCommand(saveLot, input);
  const lots = await herd.runQuery(listLots);
  assert.deepEqual(
    lots.map(({ label, onHand }) => [label, onHand]),
    [['North Fork', 20]],
  );
});

test('an empty lot form reports every missing field at once', async () => {
  const herd = await createLocalHerd();
  await assert.rejects(herd.runCommand(saveLot, { id: createId(), values: { kind: 'semen' } }), {
    fieldErrors: {
      bullLabel: 'Bull is required',
      canister: 'Canister is required',
      count: 'Count is required',
    },
  });
});

test('the tank’s value leaves out overdrawn lots and lots without a cost', async () => {
  const herd = await createLocalHerd({
    records: [
      ...buildStockedLot(3, { unitCost: 22.5 }),
      ...buildStockedLot(4, { kind: 'embryo', unitCost: 300 }),
      ...buildStockedLot(-1, { unitCost: 40 }),
      ...buildStockedLot(7),
    ],
  });
  const { strawCount, embryoCount, value, unpricedLotCount } = await herd.runQuery(getTank);
  assert.deepEqual(
    [strawCount, embryoCount, formatDollars(value), unpricedLotCount],
    [10, 4, '$1,267.50', 1],
  );
});
