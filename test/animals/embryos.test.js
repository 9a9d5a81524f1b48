import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLANS } from '../../src/herd/plans.js';
import { getCalfDetail } from '../../src/store/queries/animalDetails.js';
import {
  getCalvingFormValues,
  getCalvingSuggestions,
} from '../../src/store/queries/calvingSuggestions.js';
import { buildBreeding, buildCalf, buildCow } from '../support/records.js';
import { createCalvingHerd, dam as recipient, TODAY } from './calvingHerd.js';
import { assertFeatureLocked, assertFieldErrors } from './commandAssertions.js';

const donor = buildCow('D7', { breed: 'Wagyu' });

/** Saves the Calving form as it is prefilled for a recipient that is due from an embryo transfer. */
async function saveSuggestedCalving(plan, donorTag) {
  const transfer = buildBreeding(recipient, { method: 'embryo', date: '2025-05-08', donorTag });
  const { addCalf, runQuery, getBreedingStatus } = await createCalvingHerd([donor, transfer], {
    plan,
  });
  const { id } = await addCalf(await runQuery(getCalvingFormValues, { damId: recipient.id }));
  return {
    ...(await runQuery(getCalfDetail, { id })),
    breedingStatus: await getBreedingStatus(transfer),
  };
}

for (const plan of PLANS) {
  test(`on ${plan}, the pedigree goes to an outside donor and the calving to the recipient`, async () => {
    const { calf, relatives, breedingStatus } = await saveSuggestedCalving(plan, 'X9');
    assert.deepEqual(
      [calf.damTag, relatives.recipient.tag, breedingStatus],
      ['X9', '101', 'calved'],
    );
  });

  test(`on ${plan}, a transfer with no donor tag still gives an embryo calf`, async () => {
    const { calf } = await saveSuggestedCalving(plan, undefined);
    assert.deepEqual(calf.marks, ['embryo']);
  });
}

test('on plus, a donor in the herd becomes the dam and gives the breed', async () => {
  const { calf } = await saveSuggestedCalving('plus', 'd7');
  assert.deepEqual([calf.damId, calf.recipId, calf.breed], [donor.id, recipient.id, 'Wagyu']);
});

test('a chosen recipient gives neither her breed nor the sire of her own service', async () => {
  const { runQuery } = await createCalvingHerd([
    donor,
    buildBreeding(recipient, { sireName: 'Ridge Line' }),
  ]);
  const { values } = await runQuery(getCalvingSuggestions, {
    damId: donor.id,
    recipId: recipient.id,
    birthDate: TODAY,
  });
  assert.deepEqual([values.breed, values.sireName], ['Wagyu', null]);
});

test('setting a recipient is locked on basic', async () => {
  const { addCalf } = await createCalvingHerd([donor], { plan: 'basic' });
  await assertFeatureLocked(addCalf({ damId: donor.id, recipId: recipient.id }), 'recipients');
});

test('a calf with a recipient can be weighed after a downgrade', async () => {
  const calf = buildCalf(donor, { tag: '501', recipId: recipient.id });
  const { editCalf } = await createCalvingHerd([donor, calf], { plan: 'basic' });
  assert.equal((await editCalf(calf, { weanDate: '2025-09-22', weanWeight: 560 })).weanWeight, 560);
});

test('the recipient is an action of its own', async () => {
  const { addCalf, listActionLabels } = await createCalvingHerd([donor]);
  await addCalf({ damId: donor.id, recipId: recipient.id });
  assert.deepEqual(await listActionLabels(), ['Add calf 601', 'Set the recipient of calf 601']);
});

test('an outside donor needs a recipient', async () => {
  const { addCalf } = await createCalvingHerd();
  await assertFieldErrors(addCalf({ damId: null, donorTag: 'X9' }), {
    recipId: 'Choose the cow that carried this calf',
  });
});

test('the recipient cannot be the dam', async () => {
  const { addCalf } = await createCalvingHerd();
  await assertFieldErrors(addCalf({ recipId: recipient.id }), {
    recipId: 'The recipient cannot also be the dam',
  });
});

test('an embryo calf is not the twin of a calf that its donor bore that day', async () => {
  const { addCalf, runQuery } = await createCalvingHerd([donor]);
  await addCalf({ damId: donor.id, recipId: recipient.id });
  const { id } = await addCalf({ damId: donor.id, tag: '602' });
  assert.deepEqual((await runQuery(getCalfDetail, { id })).calf.marks, []);
});
