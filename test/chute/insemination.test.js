import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeChuteEntry } from '../../src/store/chute/entryCommands.js';
import { createChuteHerd, isQuestion, TODAY } from '../support/chuteHerd.js';
import { buildBreeding, buildCow, buildStockedLot } from '../support/records.js';

const cow = buildCow('101');

async function startInsemination(strawCount, records = []) {
  const [lot, receipt] = buildStockedLot(strawCount);
  const herd = await createChuteHerd([cow, lot, receipt, ...records]);
  await herd.startJob('ai', { lotId: lot.id, technician: 'Owner' });
  return herd;
}

test('an entry saves a breeding with the shared values', async () => {
  const herd = await startInsemination(1);
  await herd.saveEntry(cow);
  const [{ method, date, sireName, technician }] = await herd.listRecords('breedings');
  assert.deepEqual([method, date, sireName, technician], ['ai', TODAY, 'Ridge Line', 'Owner']);
});

test('a cow that comes through twice uses one straw', async () => {
  const herd = await startInsemination(5);
  await herd.saveEntry(cow);
  await herd.saveEntry(cow, {}, { repeatedAnimal: true });
  assert.equal((await herd.getProgress()).lot.onHand, 4);
});

test('removing an entry returns its straw', async () => {
  const herd = await startInsemination(1);
  await herd.saveEntry(cow);
  await herd.runCommand(removeChuteEntry, { animalId: cow.id });
  assert.equal((await herd.getProgress()).lot.onHand, 1);
});

test('an empty lot refuses the entry', async () => {
  const herd = await startInsemination(0);
  await assert.rejects(herd.saveEntry(cow), /No straws left in this lot/);
});

test('an entry without the lot keeps its sire', async () => {
  const herd = await startInsemination(0);
  await herd.saveEntry(cow, { isWithoutLot: true });
  const [{ lotId, sireName }] = await herd.listRecords('breedings');
  assert.deepEqual([lotId, sireName], [undefined, 'Ridge Line']);
});

test('an AI that was recorded elsewhere on the same day requires confirmation', async () => {
  const herd = await startInsemination(1, [buildBreeding(cow, { date: TODAY })]);
  await assert.rejects(herd.saveEntry(cow), isQuestion('duplicate'));
});
