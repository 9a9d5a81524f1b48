import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { createId } from '../../src/herd/ids.js';
import { deleteBreedingGroup, saveBreedingGroup } from '../../src/store/commands/breedingGroups.js';
import { deleteCow } from '../../src/store/commands/cows.js';
import { restoreRecord } from '../../src/store/commands/restoration.js';
import { getAnimal } from '../../src/store/queries/animals.js';
import { listDeletedRecords } from '../../src/store/queries/deletedRecords.js';
import { getLot } from '../../src/store/queries/lots.js';
import {
  buildBreeding,
  buildBull,
  buildCalf,
  buildCow,
  buildRecord,
  buildStockedLot,
} from '../support/records.js';

const DELETED = { deleted: true };
const cow = buildCow('101');

async function listDeletedTitles(herd) {
  const records = await herd.runQuery(listDeletedRecords, { userId: herd.store.userId });
  return records.map((record) => record.title);
}

describe('listDeletedRecords', () => {
  test('lists the latest deletion first', async () => {
    const cows = ['1', '2', '3'].map((tag) => buildCow(tag));
    const herd = await createLocalHerd({ records: cows });
    for (const index of [1, 2, 0]) await herd.runCommand(deleteCow, cows[index]);
    assert.deepEqual(await listDeletedTitles(herd), ['Cow 1', 'Cow 3', 'Cow 2']);
  });

  test('omits a deleted cow that a calf links to', async () => {
    const deletedCow = buildCow('7', DELETED);
    const herd = await createLocalHerd({ records: [deletedCow, buildCalf(deletedCow)] });
    assert.deepEqual(await listDeletedTitles(herd), []);
  });
});

describe('a deleted record is listed until it is restored', () => {
  const [lot, receipt] = buildStockedLot(5);
  const recordsByTitle = {
    'Cow 7': buildCow('7', DELETED),
    'Bull B4': buildBull('B4', DELETED),
    'Calf 501': buildCalf(cow, { tag: '501', ...DELETED }),
    'Breeding of cow 101': buildBreeding(cow, DELETED),
    'Injury of cow 101': buildRecord('healthEvents', {
      animalId: cow.id,
      animalKind: 'cow',
      date: '2025-06-01',
      type: 'injury',
      ...DELETED,
    }),
    'Lot North Fork': buildStockedLot(0, { bullLabel: 'North Fork', ...DELETED })[0],
    'Tank movement of Ridge Line': buildRecord('tankMovements', { ...receipt.fields, ...DELETED }),
  };
  for (const [title, record] of Object.entries(recordsByTitle)) {
    test(title, async () => {
      const herd = await createLocalHerd({ records: [cow, lot, receipt, record] });
      assert.deepEqual(await listDeletedTitles(herd), [title]);
      await herd.runCommand(restoreRecord, record);
      assert.deepEqual(await listDeletedTitles(herd), []);
    });
  }
});

describe('restoring a breeding that used a straw', () => {
  async function createHerdWithStraws(strawCount) {
    const [lot, receipt] = buildStockedLot(strawCount);
    const breeding = buildBreeding(cow, { lotId: lot.id, ...DELETED });
    return {
      lot,
      breeding,
      herd: await createLocalHerd({ records: [cow, lot, receipt, breeding] }),
    };
  }

  test('takes the straw again', async () => {
    const { herd, lot, breeding } = await createHerdWithStraws(2);
    await herd.runCommand(restoreRecord, breeding);
    assert.equal((await herd.runQuery(getLot, lot)).onHand, 1);
  });

  test('is refused when the lot is empty', async () => {
    const { herd, breeding } = await createHerdWithStraws(0);
    await assert.rejects(herd.runCommand(restoreRecord, breeding), /No straws left in this lot/);
  });

  test('succeeds without the empty lot', async () => {
    const { herd, breeding } = await createHerdWithStraws(0);
    await herd.runCommand(restoreRecord, { id: breeding.id, values: { lotId: null } });
    assert.deepEqual(await listDeletedTitles(herd), []);
  });
});

test('a deleted group is one entry, and restoring it restores its breedings', async () => {
  const bull = buildBull('B4');
  const herd = await createLocalHerd({ records: [cow, bull] });
  const id = createId();
  const values = {
    name: 'North',
    bullId: bull.id,
    start: '2025-05-01',
    end: '2025-07-01',
    cowIds: [cow.id],
  };
  await herd.runCommand(saveBreedingGroup, { id, values });
  await herd.runCommand(deleteBreedingGroup, { id });
  assert.deepEqual(await listDeletedTitles(herd), ['Breeding group North']);

  await herd.runCommand(restoreRecord, { id });
  const breedings = await herd.runQuery((reader) => reader.loadTable('breedings'));
  assert.deepEqual(
    breedings.map((breeding) => breeding.groupId),
    [id],
  );
});

describe('restoreRecord refuses', () => {
  test('a cow whose tag has been reused', async () => {
    const deletedCow = buildCow('101', DELETED);
    const herd = await createLocalHerd({ records: [cow, deletedCow] });
    await assert.rejects(herd.runCommand(restoreRecord, deletedCow), /Tag 101 is already used/);
  });

  test('a breeding whose cow is deleted', async () => {
    const deletedCow = buildCow('7', DELETED);
    const breeding = buildBreeding(deletedCow, DELETED);
    const herd = await createLocalHerd({ records: [deletedCow, breeding] });
    await assert.rejects(herd.runCommand(restoreRecord, breeding), /Restore cow 7 first/);
  });

  test('a movement that would overdraw its lot', async () => {
    const [lot, receipt] = buildStockedLot(2);
    const sale = buildRecord('tankMovements', {
      ...receipt.fields,
      reason: 'sold',
      delta: -3,
      ...DELETED,
    });
    const herd = await createLocalHerd({ records: [lot, receipt, sale] });
    await assert.rejects(herd.runCommand(restoreRecord, sale), /below 0/);
  });

  test('a bull on basic', async () => {
    const bull = buildBull('B4', DELETED);
    const herd = await createLocalHerd({ plan: 'basic', records: [bull] });
    await assert.rejects(herd.runCommand(restoreRecord, bull), { feature: 'bulls' });
  });
});

test('putting back the stored status active keeps a confirmed cow pregnant', async () => {
  const soldCow = buildCow('7', { status: 'sold', statusDate: '2025-10-01' });
  const breeding = buildBreeding(soldCow, { status: 'confirmed', checkDate: '2025-08-01' });
  const herd = await createLocalHerd({ records: [soldCow, breeding], today: '2025-10-02' });
  await herd.runCommand(restoreRecord, { id: soldCow.id, values: { status: 'active' } });
  assert.equal((await herd.runQuery(getAnimal, soldCow)).status, 'pregnant');
});
