import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { createId } from '../../src/herd/ids.js';
import { deleteBreeding, saveBreeding } from '../../src/store/commands/breedings.js';
import { getAnimal } from '../../src/store/queries/animals.js';
import { listCowBreedings } from '../../src/store/queries/breedings.js';
import { buildBreeding, buildCalf, buildCow } from '../support/records.js';

const TODAY = '2026-03-01';
const cow = buildCow('101');
const breeding = buildBreeding(cow);
const calf = buildCalf(cow, { tag: '601', birthDate: '2026-02-10' });
const calvedBreeding = buildBreeding(cow, { calfId: calf.id });
const cleanUp = buildBreeding(cow, {
  method: 'natural',
  date: '2025-05-10',
  exposureEnd: '2025-07-01',
});

async function createHerd(records) {
  const herd = await createLocalHerd({ today: TODAY, records: [cow, ...records] });
  return {
    ...herd,
    saveValues: async (id, values, answers) =>
      (await herd.runCommand(saveBreeding, { id, values }, answers)).result,
    getCowStatus: async () => (await herd.runQuery(getAnimal, { id: cow.id })).status,
    listStatuses: async () =>
      (await herd.runQuery(listCowBreedings, { cowId: cow.id })).map(({ status }) => status),
  };
}

for (const [status, expectedCowStatus] of [
  ['confirmed', 'pregnant'],
  ['open', 'open'],
]) {
  test(`a check result of ${status} makes the cow ${expectedCowStatus}`, async () => {
    const herd = await createHerd([breeding]);
    await herd.saveValues(breeding.id, { status });
    assert.equal(await herd.getCowStatus(), expectedCowStatus);
  });
}

test('a check without a date is dated today', async () => {
  const herd = await createHerd([breeding]);
  assert.equal((await herd.saveValues(breeding.id, { status: 'open' })).checkDate, TODAY);
});

test('setting a breeding back to pending clears its check', async () => {
  const herd = await createHerd([breeding]);
  await herd.saveValues(breeding.id, { status: 'confirmed', daysPregnant: '90' });
  const { checkDate, daysPregnant } = await herd.saveValues(breeding.id, { status: 'pending' });
  assert.deepEqual([checkDate, daysPregnant], [null, null]);
});

test('a check dated after her calving is refused, so that she does not become pregnant again', async () => {
  const herd = await createHerd([calf, calvedBreeding]);
  await assert.rejects(herd.saveValues(calvedBreeding.id, { status: 'confirmed' }), {
    fieldErrors: { checkDate: 'The check cannot come after her calving on Feb 10, 2026' },
  });
});

test('a breeding entered after its calf is closed by that calf', async () => {
  const herd = await createHerd([calf]);
  await herd.saveValues(createId(), breeding.fields);
  assert.deepEqual(await herd.listStatuses(), ['calved']);
});

test('correcting a wrong open result lets her calf close the breeding', async () => {
  const openBreeding = buildBreeding(cow, { status: 'open', checkDate: '2025-10-01' });
  const herd = await createHerd([calf, openBreeding]);
  await herd.saveValues(openBreeding.id, { status: 'confirmed' });
  assert.deepEqual(await herd.listStatuses(), ['calved']);
});

test('moving a calved breeding to a date after the birth reopens it', async () => {
  const herd = await createHerd([calf, calvedBreeding]);
  await herd.saveValues(calvedBreeding.id, { date: TODAY });
  assert.deepEqual(await herd.listStatuses(), ['pending']);
});

test('deleting a calved breeding passes the calf to her other breeding', async () => {
  const herd = await createHerd([calf, calvedBreeding, cleanUp]);
  await herd.runCommand(deleteBreeding, { id: calvedBreeding.id });
  assert.deepEqual(await herd.listStatuses(), ['calved']);
});

test('moving a calved breeding to another cow passes the calf to her other breeding', async () => {
  const otherCow = buildCow('102');
  const herd = await createHerd([otherCow, calf, calvedBreeding, cleanUp]);
  await herd.saveValues(calvedBreeding.id, { cowId: otherCow.id });
  assert.deepEqual(await herd.listStatuses(), ['calved']);
});

test('inseminating a cow that was checked pregnant asks first', async () => {
  const herd = await createHerd([
    buildBreeding(cow, { status: 'confirmed', checkDate: '2025-07-01' }),
  ]);
  const values = { ...breeding.fields, date: '2025-08-01' };
  await assert.rejects(
    herd.saveValues(createId(), values),
    ({ question }) => question.title === 'Cow 101 was checked pregnant',
  );
  await herd.saveValues(createId(), values, { alreadyPregnant: true });
  assert.deepEqual(await herd.listStatuses(), ['pending', 'confirmed']);
});

test('a breeding without a cow is refused under that field', async () => {
  const herd = await createHerd([]);
  await assert.rejects(herd.saveValues(createId(), { method: 'ai', date: TODAY }), {
    fieldErrors: { cowId: 'Cow is required' },
  });
});
