import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import { getPromotedCowId } from '../../src/herd/ids.js';
import { deleteCow, saveCow } from '../../src/store/commands/cows.js';
import { promoteCalf } from '../../src/store/commands/promotions.js';
import { countAnimals, getAnimal } from '../../src/store/queries/animals.js';
import { buildCalf, buildCow, buildRecord } from '../support/records.js';
import { createCalvingHerd, dam } from './calvingHerd.js';
import { assertFeatureLocked, assertFieldErrors } from './commandAssertions.js';

const HEIFER_FIELDS = {
  tag: '501',
  breed: 'Angus',
  birthDate: '2025-03-01',
  sireName: 'Ridge Line',
  electronicId: '840003200000501',
};
const heifer = buildCalf(dam, HEIFER_FIELDS);
const cowId = getPromotedCowId(heifer.id);

async function createHerdWithPromotedHeifer(records = [], tag = undefined) {
  const herd = await createCalvingHerd([heifer, ...records], { plan: 'plus' });
  await herd.runCommand(promoteCalf, { id: heifer.id, tag });
  return { ...herd, getCow: () => herd.runQuery(getAnimal, { id: cowId }) };
}

test('the cow gets the fields and the dam of the heifer', async () => {
  const { getCow } = await createHerdWithPromotedHeifer();
  const expectedFields = { ...HEIFER_FIELDS, damTag: '101', pasture: 'North', status: 'active' };
  assert.deepEqual(pick(await getCow(), Object.keys(expectedFields)), expectedFields);
});

test('the cow keeps the withdrawal of the heifer', async () => {
  const treatment = buildRecord('healthEvents', {
    animalId: heifer.id,
    type: 'treatment',
    date: '2026-02-01',
    withdrawalDays: 28,
  });
  const { getCow } = await createHerdWithPromotedHeifer([treatment]);
  assert.equal((await getCow()).withdrawalEnd, '2026-03-01');
});

test('a repeated promotion makes one cow', async () => {
  const { runCommand, runQuery } = await createHerdWithPromotedHeifer();
  await runCommand(promoteCalf, { id: heifer.id });
  assert.equal(await runQuery(countAnimals, { kind: 'cow', search: '501' }), 1);
});

test('a tag clash is reported under cowTag, and nothing is saved', async () => {
  const { addCalf, listActionLabels } = await createCalvingHerd();
  await assertFieldErrors(addCalf({ tag: '101', addsToCows: true }), {
    cowTag: 'Tag 101 is already used by a cow in this herd',
  });
  assert.deepEqual(await listActionLabels(), []);
});

test('a new tag resolves a clash', async () => {
  const { getCow } = await createHerdWithPromotedHeifer([buildCow('501')], '501N');
  assert.equal((await getCow()).tag, '501N');
});

for (const fields of [{ sex: 'bull' }, { sex: 'steer' }, { status: 'sold' }]) {
  test(`a calf with ${JSON.stringify(fields)} cannot be promoted`, async () => {
    const calf = buildCalf(dam, { tag: '502', ...fields });
    const { runCommand } = await createCalvingHerd([calf]);
    await assert.rejects(runCommand(promoteCalf, { id: calf.id }), /Only a heifer/);
  });
}

test('addsToCows is ignored for a bull calf', async () => {
  const { addCalf } = await createCalvingHerd();
  assert.equal((await addCalf({ sex: 'bull', addsToCows: true })).promotedCowId, undefined);
});

test('promotion is locked on basic', async () => {
  const { runCommand } = await createCalvingHerd([heifer], { plan: 'basic' });
  await assertFeatureLocked(runCommand(promoteCalf, { id: heifer.id }), 'promotion');
});

test('promotion from the Calving form is an action of its own', async () => {
  const { addCalf, listActionLabels } = await createCalvingHerd();
  await addCalf({ addsToCows: true });
  assert.deepEqual(await listActionLabels(), ['Add calf 601', 'Add calf 601 to cows list']);
});

test('a correction of the calf reaches the cow', async () => {
  const { editCalf, getCow } = await createHerdWithPromotedHeifer();
  await editCalf(heifer, { sireName: 'North Fork' });
  assert.equal((await getCow()).sireName, 'North Fork');
});

test('a correction of the calf does not overwrite a field edited on the cow', async () => {
  const { editCalf, getCow, runCommand } = await createHerdWithPromotedHeifer();
  await runCommand(saveCow, { id: cowId, values: { breed: 'Red Angus' } });
  await editCalf(heifer, { breed: 'Hereford' });
  assert.equal((await getCow()).breed, 'Red Angus');
});

test('the sex of a promoted heifer cannot change', async () => {
  const { editCalf } = await createHerdWithPromotedHeifer();
  await assertFieldErrors(editCalf(heifer, { sex: 'bull' }), {
    sex: 'She is in the cows list. Delete that cow first.',
  });
});

test('deleting the cow returns the heifer to the calves', async () => {
  const { runCommand, runQuery } = await createHerdWithPromotedHeifer();
  await runCommand(deleteCow, { id: cowId });
  assert.equal((await runQuery(getAnimal, { id: heifer.id })).isPresent, true);
});
