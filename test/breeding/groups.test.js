import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { createId } from '../../src/herd/ids.js';
import {
  deleteBreedingGroup,
  restoreBreedingGroup,
  saveBreedingGroup,
} from '../../src/store/commands/breedingGroups.js';
import { deleteBreeding, saveBreeding } from '../../src/store/commands/breedings.js';
import { deleteCow } from '../../src/store/commands/cows.js';
import { getBreedingGroup, listBreedingGroups } from '../../src/store/queries/breedingGroups.js';
import { listHerdBreedings } from '../../src/store/queries/breedings.js';
import { buildGroup, buildGroupBreeding } from '../support/groupRecords.js';
import { buildBull, buildCalf, buildCow } from '../support/records.js';

const LOCKED = { name: 'FeatureLockedError' };
const [bull, otherBull] = ['B1', 'B2'].map((tag) => buildBull(tag));
const [pendingCow, checkedCow, calvedCow] = ['1', '2', '3'].map((tag) => buildCow(tag));
const heifer = buildCow('4', { birthDate: '2025-06-01' });
const calf = buildCalf(calvedCow, { birthDate: '2026-03-01' });
const group = buildGroup(bull);
const pendingBreeding = buildGroupBreeding(group, pendingCow);
const MEMBER_IDS = [pendingCow.id, checkedCow.id, calvedCow.id];
const RECORDS = [
  bull,
  otherBull,
  pendingCow,
  checkedCow,
  calvedCow,
  heifer,
  calf,
  group,
  pendingBreeding,
  buildGroupBreeding(group, checkedCow, { status: 'confirmed', checkDate: '2025-10-01' }),
  buildGroupBreeding(group, calvedCow, { calfId: calf.id }),
];

async function createHerd({ plan, records = RECORDS } = {}) {
  const herd = await createLocalHerd({ plan, records, today: '2026-03-05' });
  return {
    ...herd,
    saveGroup: (values, initialCowIds = MEMBER_IDS) =>
      herd.runCommand(saveBreedingGroup, { id: group.id, values, initialCowIds }),
    listMembers: async (selectValue) =>
      (await herd.runQuery(getBreedingGroup, { id: group.id })).breedings.map(selectValue),
    listBredTags: async () => (await herd.runQuery(listHerdBreedings)).map(getCowTag),
  };
}

function getCowTag(breeding) {
  return breeding.cow.tag;
}

test('a new group gives each cow a natural breeding with the group’s bull and dates', async () => {
  const herd = await createHerd({ records: [bull, pendingCow, checkedCow] });
  await herd.saveGroup({ ...group.fields, cowIds: [pendingCow.id, checkedCow.id] }, []);
  assert.deepEqual(
    await herd.listMembers(({ cow, method, sireLabel, projectedCalving }) => [
      cow.tag,
      method,
      sireLabel,
      projectedCalving,
    ]),
    [
      ['1', 'natural', 'B1', '2026-04-24'],
      ['2', 'natural', 'B1', '2026-04-24'],
    ],
  );
});

test('a new group without cows is refused', async () => {
  const herd = await createHerd({ records: [bull] });
  await assert.rejects(herd.saveGroup({ ...group.fields, cowIds: [] }, []), {
    fieldErrors: { cowIds: 'Choose at least one cow' },
  });
});

test('a cow born after the start date is refused by her tag', async () => {
  const herd = await createHerd();
  await assert.rejects(herd.saveGroup({ cowIds: [...MEMBER_IDS, heifer.id] }), {
    fieldErrors: { cowIds: 'Cow 4: The breeding must come after her birth' },
  });
});

test('a new bull and end date carry only to breedings with no check and no calf', async () => {
  const herd = await createHerd();
  await herd.saveGroup({ bullId: otherBull.id, end: '2025-07-31' });
  assert.deepEqual(
    await herd.listMembers(({ sireLabel, exposureEnd }) => [sireLabel, exposureEnd]),
    [
      ['B2', '2025-07-31'],
      ['B1', '2025-07-15'],
      ['B1', '2025-07-15'],
    ],
  );
});

test('renaming a group keeps the end date of a cow that was pulled early', async () => {
  const herd = await createHerd();
  await herd.runCommand(saveBreeding, {
    id: pendingBreeding.id,
    values: { exposureEnd: '2025-06-01' },
  });
  await herd.saveGroup({ name: 'Creek pasture' });
  const [exposureEnd] = await herd.listMembers((breeding) => breeding.exposureEnd);
  assert.equal(exposureEnd, '2025-06-01');
});

test('removing cows deletes only their breedings that have no check and no calf', async () => {
  const herd = await createHerd();
  await herd.saveGroup({ cowIds: [] });
  assert.deepEqual(await herd.listMembers(getCowTag), []);
  assert.deepEqual(await herd.listBredTags(), ['2', '3']);
});

test('cows that are put back keep their results', async () => {
  const herd = await createHerd();
  await herd.saveGroup({ cowIds: [] });
  await herd.saveGroup({ cowIds: MEMBER_IDS }, []);
  assert.deepEqual(await herd.listMembers(({ status }) => status), [
    'pending',
    'confirmed',
    'calved',
  ]);
});

test('a cow added on another phone while the form was open stays in the group', async () => {
  const herd = await createHerd();
  await herd.saveGroup({ cowIds: [checkedCow.id] }, [checkedCow.id, calvedCow.id]);
  assert.deepEqual(await herd.listMembers(getCowTag), ['1', '2']);
});

test('a deleted cow is not counted in her group', async () => {
  const herd = await createHerd();
  await herd.runCommand(deleteCow, { id: pendingCow.id });
  const [{ cowCount }] = await herd.runQuery(listBreedingGroups);
  assert.equal(cowCount, 2);
});

test('deleting a group keeps its checked and calved breedings', async () => {
  const herd = await createHerd();
  await herd.runCommand(deleteBreedingGroup, { id: group.id });
  assert.deepEqual(await herd.listBredTags(), ['2', '3']);
});

test('restoring a group restores the breedings that were deleted with it', async () => {
  const herd = await createHerd();
  await herd.runCommand(deleteBreedingGroup, { id: group.id });
  await herd.runCommand(restoreBreedingGroup, { id: group.id });
  assert.deepEqual(await herd.listMembers(getCowTag), ['1', '2', '3']);
});

test('restoring a group leaves out a breeding that was deleted before it', async () => {
  const herd = await createHerd();
  await herd.runCommand(deleteBreeding, { id: pendingBreeding.id });
  await herd.runCommand(deleteBreedingGroup, { id: group.id });
  await herd.runCommand(restoreBreedingGroup, { id: group.id });
  assert.deepEqual(await herd.listMembers(getCowTag), ['2', '3']);
});

for (const plan of ['basic', 'plus']) {
  test(`on ${plan}, a group cannot be added, edited or deleted`, async () => {
    const herd = await createHerd({ plan });
    const newGroup = { id: createId(), values: { ...group.fields, cowIds: MEMBER_IDS } };
    await assert.rejects(herd.runCommand(saveBreedingGroup, newGroup), LOCKED);
    await assert.rejects(herd.saveGroup({ cowIds: [] }), LOCKED);
    await assert.rejects(herd.runCommand(deleteBreedingGroup, { id: group.id }), LOCKED);
  });

  test(`on ${plan}, a group’s breeding cannot be redated or deleted`, async () => {
    const herd = await createHerd({ plan });
    const { id } = pendingBreeding;
    await assert.rejects(
      herd.runCommand(saveBreeding, { id, values: { date: '2025-05-16' } }),
      LOCKED,
    );
    await assert.rejects(herd.runCommand(deleteBreeding, { id }), LOCKED);
  });

  test(`on ${plan}, a group’s breeding can still be checked`, async () => {
    const herd = await createHerd({ plan });
    await herd.runCommand(saveBreeding, { id: pendingBreeding.id, values: { status: 'open' } });
    assert.deepEqual(await herd.listMembers(({ status }) => status), [
      'open',
      'confirmed',
      'calved',
    ]);
  });
}
