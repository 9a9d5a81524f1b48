import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { generateHerd } from '../../dev/sample-herd/generateHerd.js';
import { createId, getGroupBreedingId } from '../../src/herd/ids.js';
import { saveBreedingGroup } from '../../src/store/commands/breedingGroups.js';
import { saveBreeding } from '../../src/store/commands/breedings.js';
import { saveCalf } from '../../src/store/commands/calvings.js';
import { confirmTwins, mergeAnimals } from '../../src/store/commands/conflicts.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { adjustLot } from '../../src/store/commands/lots.js';
import { getAnimal, listAnimals } from '../../src/store/queries/animals.js';
import { countBullCalves } from '../../src/store/queries/bulls.js';
import { listConflicts } from '../../src/store/queries/conflicts.js';
import { getRecord } from '../../src/store/queries/records.js';
import {
  buildBreeding,
  buildBull,
  buildCalf,
  buildCow,
  buildRecord,
  buildStockedLot,
} from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { openTwoPhoneHerd } from '../support/twoPhoneHerd.js';

const testServer = await startTestServer();
after(testServer.stop);

const cow = buildCow('101');

async function listConflictTypes(phone) {
  const conflicts = await phone.runQuery(listConflicts, { userId: phone.store.userId });
  return conflicts.map((conflict) => conflict.type);
}

/** Both phones create a record with `values` before either syncs. */
async function saveOnBothPhones(records, command, values) {
  const phones = await openTwoPhoneHerd(testServer, records);
  const ids = [createId(), createId()];
  await phones.ownerPhone.runCommand(command, { id: ids[0], values });
  await phones.helperPhone.runCommand(command, { id: ids[1], values });
  await phones.syncPhones();
  return { ...phones, ids };
}

async function createMergedHerd(duplicates, otherRecords) {
  const herd = await createLocalHerd({ records: [...duplicates, ...otherRecords] });
  await herd.runCommand(mergeAnimals, { ids: duplicates.map(({ id }) => id) });
  return herd;
}

test('the sample herd has no conflicts', async () => {
  assert.deepEqual(await listConflictTypes(await createLocalHerd(generateHerd())), []);
});

test('an overdrawn lot is a conflict until it is recounted', async () => {
  const [lot, receipt] = buildStockedLot(1);
  const { fields } = buildBreeding(cow, { lotId: lot.id });
  const { ownerPhone } = await saveOnBothPhones([cow, lot, receipt], saveBreeding, fields);
  assert.deepEqual(await listConflictTypes(ownerPhone), ['overdrawnLot']);
  const values = { reason: 'correction', count: '0' };
  await ownerPhone.runCommand(adjustLot, { id: createId(), lotId: lot.id, values });
  assert.deepEqual(await listConflictTypes(ownerPhone), []);
});

describe('one tag on two cows is a conflict until', () => {
  const resolutions = {
    'one is retagged': (ids) => [saveCow, { id: ids[1], values: { tag: '8' } }],
    'one is sold': (ids) => [saveCow, { id: ids[0], values: { status: 'sold' } }],
    'they are merged': (ids) => [mergeAnimals, { ids }],
  };
  for (const [title, buildCall] of Object.entries(resolutions)) {
    test(title, async () => {
      const { ownerPhone, ids } = await saveOnBothPhones([], saveCow, { tag: '7' });
      assert.deepEqual(await listConflictTypes(ownerPhone), ['duplicateTag']);
      await ownerPhone.runCommand(...buildCall(ids));
      assert.deepEqual(await listConflictTypes(ownerPhone), []);
    });
  }
});

describe('one calf recorded on two phones', () => {
  const { fields } = buildCalf(cow, { tag: '501' });

  test('is a conflict until the calves are confirmed as twins', async () => {
    const { ownerPhone, ids } = await saveOnBothPhones([cow], saveCalf, fields);
    assert.deepEqual(await listConflictTypes(ownerPhone), ['duplicateCalf']);
    await ownerPhone.runCommand(confirmTwins, { calfIds: ids });
    assert.deepEqual(await listConflictTypes(ownerPhone), []);
  });

  test('leaves one calf when both phones merge it offline', async () => {
    const { ownerPhone, helperPhone, syncPhones, ids } = await saveOnBothPhones(
      [cow],
      saveCalf,
      fields,
    );
    await ownerPhone.runCommand(mergeAnimals, { ids });
    await helperPhone.runCommand(mergeAnimals, { ids: ids.toReversed() });
    await syncPhones();
    const calves = await ownerPhone.runQuery(listAnimals, { kind: 'calf' });
    assert.deepEqual(
      calves.map((calf) => calf.id),
      [ids[0]],
    );
  });
});

describe('mergeAnimals on calves', () => {
  const keptCalf = buildCalf(cow, { tag: '501', sireName: 'Ridge Line' });
  const duplicate = buildCalf(cow, { tag: '502', birthWeight: 80, sireId: createId() });
  const calves = [keptCalf, duplicate];

  test('fills only the blank fields of the kept calf', async () => {
    const herd = await createMergedHerd(calves, [cow]);
    const { tag, birthWeight, sireId } = await herd.runQuery(getRecord, keptCalf);
    assert.deepEqual([tag, birthWeight, sireId], ['501', 80, undefined]);
  });

  test('moves the withdrawal to the kept calf', async () => {
    const event = buildRecord('healthEvents', {
      animalId: duplicate.id,
      animalKind: 'calf',
      date: '2025-03-02',
      type: 'treatment',
      withdrawalDays: 10,
    });
    const herd = await createMergedHerd(calves, [cow, event]);
    assert.equal((await herd.runQuery(getAnimal, keptCalf)).withdrawalEnd, '2025-03-12');
  });

  test('links the closed breeding to the kept calf', async () => {
    const breeding = buildBreeding(cow, { date: '2024-05-22', calfId: duplicate.id });
    const herd = await createMergedHerd(calves, [cow, breeding]);
    assert.equal((await herd.runQuery(getRecord, breeding)).calfId, keptCalf.id);
  });

  test('keeps the conflict while the second twin is still recorded twice', async () => {
    const secondTwins = [1, 2].map(() => buildCalf(cow, { tag: '503', isConfirmedTwin: true }));
    const herd = await createMergedHerd(calves, [cow, ...secondTwins]);
    assert.deepEqual(await listConflictTypes(herd), ['duplicateCalf']);
  });
});

describe('mergeAnimals on adults', () => {
  const duplicateCow = buildCow('101');

  test('moves the calves to the kept cow', async () => {
    const calves = [buildCalf(cow), buildCalf(duplicateCow, { birthDate: '2024-03-01' })];
    const herd = await createMergedHerd([cow, duplicateCow], calves);
    const cows = await herd.runQuery(listAnimals, { kind: 'cow' });
    assert.deepEqual(
      cows.map(({ id, calvingCount }) => [id, calvingCount]),
      [[cow.id, 2]],
    );
  });

  test('moves a group breeding to the id derived from the kept cow', async () => {
    const bull = buildBull('B4');
    const herd = await createLocalHerd({ records: [cow, duplicateCow, bull] });
    const groupId = createId();
    const values = {
      name: 'North',
      bullId: bull.id,
      start: '2025-05-01',
      end: '2025-07-01',
      cowIds: [duplicateCow.id],
    };
    await herd.runCommand(saveBreedingGroup, { id: groupId, values });
    await herd.runCommand(mergeAnimals, { ids: [cow.id, duplicateCow.id] });
    const breedings = await herd.runQuery((reader) => reader.loadTable('breedings'));
    assert.deepEqual(
      breedings.map(({ id }) => id),
      [getGroupBreedingId(groupId, cow.id)],
    );
  });

  test('moves the calves to the kept bull', async () => {
    const bulls = [buildBull('B4'), buildBull('B4')];
    const herd = await createMergedHerd(bulls, [cow, buildCalf(cow, { sireId: bulls[1].id })]);
    assert.equal(await herd.runQuery(countBullCalves, bulls[0]), 1);
  });

  test('refuses a cow and a bull', async () => {
    await assert.rejects(createMergedHerd([cow, buildBull('101')], []), /cannot be merged/);
  });
});
