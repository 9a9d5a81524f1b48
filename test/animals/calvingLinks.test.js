import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createId } from '../../src/herd/ids.js';
import { deleteCalf, saveCalf } from '../../src/store/commands/calvings.js';
import { getAnimal } from '../../src/store/queries/animals.js';
import { buildBreeding, buildCow } from '../support/records.js';
import { createCalvingHerd, dam, TODAY } from './calvingHerd.js';
import { assertFeatureLocked } from './commandAssertions.js';

const aiBreeding = buildBreeding(dam);
const cleanUpBreeding = buildBreeding(dam, {
  method: 'natural',
  date: '2025-05-15',
  exposureEnd: '2025-07-15',
});
const recentBreeding = buildBreeding(dam, { date: '2025-12-01' });

for (const [birthDate, expectedStatuses] of [
  ['2026-02-10', ['calved', 'superseded']],
  ['2026-03-20', ['superseded', 'calved']],
  ['2025-02-20', ['pending', 'pending']],
]) {
  test(`a birth on ${birthDate} leaves AI and the clean-up bull ${expectedStatuses.join(' and ')}`, async () => {
    const breedings = [aiBreeding, cleanUpBreeding];
    const { addCalf, getBreedingStatus } = await createCalvingHerd(breedings, {
      today: '2026-04-01',
    });
    await addCalf({ birthDate });
    assert.deepEqual(await Promise.all(breedings.map(getBreedingStatus)), expectedStatuses);
  });
}

test('deleting the calf restores the breeding and the pregnancy', async () => {
  const breeding = buildBreeding(dam, { status: 'confirmed', checkDate: '2025-08-01' });
  const { addCalf, getBreedingStatus, runCommand, runQuery } = await createCalvingHerd([breeding]);
  await runCommand(deleteCalf, await addCalf());
  assert.equal(await getBreedingStatus(breeding), 'confirmed');
  assert.equal((await runQuery(getAnimal, { id: dam.id })).status, 'pregnant');
});

test('deleting one twin leaves the breeding calved', async () => {
  const { addCalf, getBreedingStatus, runCommand } = await createCalvingHerd([aiBreeding]);
  const firstTwin = await addCalf();
  await addCalf({ tag: '602', isConfirmedTwin: true });
  await runCommand(deleteCalf, firstTwin);
  assert.equal(await getBreedingStatus(aiBreeding), 'calved');
});

test('correcting the dam moves the calving to her breeding', async () => {
  const otherCow = buildCow('102');
  const otherBreeding = buildBreeding(otherCow);
  const { addCalf, editCalf, getBreedingStatus } = await createCalvingHerd([
    aiBreeding,
    otherCow,
    otherBreeding,
  ]);
  await editCalf(await addCalf(), { damId: otherCow.id });
  assert.equal(await getBreedingStatus(aiBreeding), 'pending');
  assert.equal(await getBreedingStatus(otherBreeding), 'calved');
});

test('"Create calving" closes its own breeding, with a warning about odd dates', async () => {
  const { runCommand, getBreedingStatus } = await createCalvingHerd([recentBreeding]);
  const values = { damId: dam.id, tag: '601', sex: 'bull', birthDate: TODAY };
  const { warnings } = await runCommand(saveCalf, {
    id: createId(),
    values,
    breedingId: recentBreeding.id,
  });
  assert.deepEqual(warnings, ['Check the dates: the calf came 69 days after this breeding']);
  assert.equal(await getBreedingStatus(recentBreeding), 'calved');
});

test('a breeding closed by "Create calving" stays closed when the birth date is corrected', async () => {
  const { addCalf, editCalf, getBreedingStatus } = await createCalvingHerd([recentBreeding]);
  await editCalf(await addCalf({}, { breedingId: recentBreeding.id }), { birthDate: '2026-02-07' });
  assert.equal(await getBreedingStatus(recentBreeding), 'calved');
});

for (const plan of ['basic', 'plus']) {
  test(`"Create calving" is locked on ${plan}`, async () => {
    const { addCalf } = await createCalvingHerd([aiBreeding], { plan });
    await assertFeatureLocked(addCalf({}, { breedingId: aiBreeding.id }), 'calvingFromBreeding');
  });
}

test('a calving and the breeding that it closes are one action', async () => {
  const { addCalf, listActionLabels } = await createCalvingHerd([aiBreeding]);
  await addCalf();
  assert.deepEqual(await listActionLabels(), ['Add calf 601']);
});
