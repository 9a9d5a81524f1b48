import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeWeighing, saveWeighing } from '../../src/store/commands/calfEntries.js';
import { getAnimal } from '../../src/store/queries/animals.js';
import { buildBull, buildCalf, buildCow } from '../support/records.js';
import { createCalvingHerd, dam, TODAY } from './calvingHerd.js';
import { assertFieldErrors, assertQuestion } from './commandAssertions.js';

const otherCow = buildCow('102');
const olderCalf = buildCalf(dam, { tag: '501', birthDate: '2025-03-01' });
const newbornCalf = buildCalf(dam, { tag: '600', birthDate: '2026-02-07', sireName: 'Ridge Line' });
const WEANING = { weanDate: '2025-09-22', weanWeight: 560 };

for (const [fields, expectedErrors] of [
  [{ damId: null }, { damId: 'Dam is required' }],
  [{ tag: ' ' }, { tag: 'Calf tag is required' }],
  [{ sex: null }, { sex: 'Sex is required' }],
  [{ birthWeight: '0' }, { birthWeight: 'Weight must be greater than 0' }],
  [{ birthWeight: '8o' }, { birthWeight: 'Weight must be a number' }],
  [{ birthDate: '2026-02-09' }, { birthDate: 'Birth date cannot be in the future' }],
  [{ birthDate: '2025-02-30' }, { birthDate: 'Birth date is not a real date' }],
  [{ birthDate: '2020-03-01' }, { birthDate: 'The calf must be born after its dam' }],
  [{ easeScore: 6 }, { easeScore: 'Calving ease must be a whole number from 1 to 5' }],
]) {
  test(`a calving with ${JSON.stringify(fields)} is refused`, async () => {
    const { addCalf } = await createCalvingHerd();
    await assertFieldErrors(addCalf(fields), expectedErrors);
  });
}

for (const [fields, expectedErrors] of [
  [{ weanWeight: 560 }, { weanWeight: 'Weaning date is required' }],
  [{ weanDate: '2025-03-01' }, { weanDate: 'Weaning must come after birth' }],
  [{ weanDate: '2026-02-09' }, { weanDate: 'Weaning date cannot be in the future' }],
  [
    { ...WEANING, yearlingDate: '2025-09-01' },
    { yearlingDate: 'The yearling weighing must come after weaning' },
  ],
  [
    { ...WEANING, isStillborn: true },
    { status: 'A stillborn calf cannot have a weaning or yearling weight' },
  ],
]) {
  test(`an edit with ${JSON.stringify(fields)} is refused`, async () => {
    const { editCalf } = await createCalvingHerd([olderCalf]);
    await assertFieldErrors(editCalf(olderCalf, fields), expectedErrors);
  });
}

test('a stillborn calf needs no tag, and leaves on its birth date', async () => {
  const { addCalf } = await createCalvingHerd();
  const calf = await addCalf({ tag: null, isStillborn: true, birthDate: '2026-02-01' });
  assert.deepEqual([calf.status, calf.statusDate], ['stillborn', '2026-02-01']);
});

test('an unlikely weight needs confirmation', async () => {
  const { addCalf } = await createCalvingHerd();
  await assertQuestion(addCalf({ birthWeight: '800' }), 'Is that right?');
});

test('a tag repeated within a season needs confirmation', async () => {
  const { addCalf } = await createCalvingHerd([otherCow, newbornCalf]);
  await assertQuestion(
    addCalf({ damId: otherCow.id, tag: '600' }),
    'There is already a calf 600 this season',
  );
});

test('a tag from another season is accepted', async () => {
  const { addCalf } = await createCalvingHerd([olderCalf]);
  assert.equal((await addCalf({ tag: '501' })).tag, '501');
});

test('a calving too soon after the last one needs confirmation', async () => {
  const { addCalf } = await createCalvingHerd([olderCalf]);
  await assertQuestion(addCalf({ birthDate: '2025-08-01' }), 'Too soon for another calving?');
});

test('a second calf within two days raises the twin question', async () => {
  const { addCalf } = await createCalvingHerd([newbornCalf]);
  await assertQuestion(addCalf(), 'Twin, or the same calf?');
});

test('the answer "twin" marks the first calf too', async () => {
  const { addCalf, runQuery } = await createCalvingHerd([newbornCalf]);
  await addCalf({}, { answers: { twin: 'twin' } });
  assert.deepEqual((await runQuery(getAnimal, { id: newbornCalf.id })).marks, ['twin']);
});

test('the answer "same" fills only the blank fields of the first calf', async () => {
  const bull = buildBull('B4');
  const { addCalf } = await createCalvingHerd([newbornCalf, bull]);
  const calf = await addCalf({ birthWeight: 80, sireId: bull.id }, { answers: { twin: 'same' } });
  assert.deepEqual(calf, {
    ...newbornCalf.fields,
    id: newbornCalf.id,
    table: 'calves',
    birthWeight: 80,
  });
});

test('an edit that makes two calves twins needs confirmation', async () => {
  const calf = buildCalf(otherCow, { tag: '601', birthDate: TODAY });
  const { editCalf } = await createCalvingHerd([otherCow, newbornCalf, calf]);
  await assertQuestion(editCalf(calf, { damId: dam.id }), 'Are they twins?');
});

test('a calf cannot be grafted to the cow that bore it', async () => {
  const { editCalf } = await createCalvingHerd([olderCalf]);
  await assert.rejects(editCalf(olderCalf, { fosterId: dam.id }), /That cow had this calf/);
});

test('a weaning outside the age range saves with a warning', async () => {
  const { runCommand } = await createCalvingHerd([olderCalf]);
  const values = { weanDate: '2025-07-29', weanWeight: 400 };
  const { warnings } = await runCommand(saveWeighing, {
    id: olderCalf.id,
    weighing: 'weaning',
    values,
  });
  assert.deepEqual(warnings, ['Weighed at 150 days, outside 160–250 days, so there is no ratio']);
});

test('a yearling weighing without a weight is refused', async () => {
  const { runCommand } = await createCalvingHerd([olderCalf]);
  const input = { id: olderCalf.id, weighing: 'yearling', values: { yearlingDate: TODAY } };
  await assertFieldErrors(runCommand(saveWeighing, input), {
    yearlingWeight: 'Yearling weight is required',
  });
});

test('removing a weighing clears its date and weight', async () => {
  const calf = buildCalf(dam, { tag: '501', ...WEANING });
  const { runCommand } = await createCalvingHerd([calf]);
  const { result } = await runCommand(removeWeighing, { id: calf.id, weighing: 'weaning' });
  assert.deepEqual([result.weanDate, result.weanWeight], [null, null]);
});

test('a weaned calf stays in the pasture of its dam', async () => {
  const { editCalf } = await createCalvingHerd([olderCalf]);
  assert.equal((await editCalf(olderCalf, WEANING)).pasture, 'North');
});
