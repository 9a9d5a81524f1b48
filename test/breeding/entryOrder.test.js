import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { createId } from '../../src/herd/ids.js';
import { saveBreedingGroup } from '../../src/store/commands/breedingGroups.js';
import { deleteBreeding, saveBreeding } from '../../src/store/commands/breedings.js';
import { saveCalf } from '../../src/store/commands/calvings.js';
import { restoreRecord } from '../../src/store/commands/restoration.js';
import { undoCommand } from '../../src/store/commands/undo.js';
import { getAnimal } from '../../src/store/queries/animals.js';
import { listDueCows } from '../../src/store/queries/due.js';
import { buildBull, buildCow, buildStockedLot } from '../support/records.js';

const cow = buildCow('101');
const bull = buildBull('B1');
const [lot, receipt] = buildStockedLot(1);
const AI = { method: 'ai', date: '2025-05-01' };
const CLEAN_UP = { method: 'natural', date: '2025-05-15', exposureEnd: '2025-07-15' };
const CONFIRMED = { status: 'confirmed', checkDate: '2025-09-01' };
const AI_DUE_DAY = '2026-02-08';

async function createHerd() {
  const herd = await createLocalHerd({ today: '2026-04-01', records: [cow, bull, lot, receipt] });
  const saveValues = async (command, values, id = createId()) =>
    (await herd.runCommand(command, { id, values })).result;
  return {
    ...herd,
    saveValues,
    addBreeding: (values) => saveValues(saveBreeding, { cowId: cow.id, ...values }),
    addCalf: (values) =>
      saveValues(saveCalf, { damId: cow.id, tag: '601', sex: 'bull', ...values }),
    getCowStatus: async () => (await herd.runQuery(getAnimal, { id: cow.id })).status,
    listDueDays: async () => (await herd.runQuery(listDueCows)).map(({ due }) => due.lastDay),
    listCalvedMethods: async () =>
      (await herd.runQuery((reader) => reader.loadTable('breedings')))
        .filter((breeding) => breeding.calfId)
        .map((breeding) => breeding.method),
  };
}

test('an AI entered after the calving takes the calf from the clean-up bull', async () => {
  const herd = await createHerd();
  await herd.addBreeding(CLEAN_UP);
  await herd.addCalf({ birthDate: AI_DUE_DAY });
  await herd.addBreeding(AI);
  assert.deepEqual(await herd.listCalvedMethods(), ['ai']);
});

test('a group entered after a late calving takes the calf from the AI', async () => {
  const herd = await createHerd();
  await herd.addBreeding(AI);
  await herd.addCalf({ birthDate: '2026-03-20' });
  const dates = { start: CLEAN_UP.date, end: CLEAN_UP.exposureEnd };
  await herd.saveValues(saveBreedingGroup, {
    name: 'North',
    bullId: bull.id,
    cowIds: [cow.id],
    ...dates,
  });
  assert.deepEqual(await herd.listCalvedMethods(), ['natural']);
});

test('an AI redated a month earlier gives its calf to the clean-up bull', async () => {
  const herd = await createHerd();
  const ai = await herd.addBreeding(AI);
  await herd.addBreeding(CLEAN_UP);
  await herd.addCalf({ birthDate: '2026-02-17' });
  await herd.saveValues(saveBreeding, { date: '2025-04-01' }, ai.id);
  assert.deepEqual(await herd.listCalvedMethods(), ['natural']);
});

test('a breeding restored after the calving is closed by it', async () => {
  const herd = await createHerd();
  const { id } = await herd.addBreeding(AI);
  await herd.runCommand(deleteBreeding, { id });
  await herd.addCalf({ birthDate: AI_DUE_DAY });
  await herd.runCommand(restoreRecord, { id });
  assert.deepEqual(await herd.listCalvedMethods(), ['ai']);
});

test('a cow confirmed to the clean-up bull stays pregnant when her AI is marked open', async () => {
  const herd = await createHerd();
  const ai = await herd.addBreeding(AI);
  await herd.addBreeding({ ...CLEAN_UP, ...CONFIRMED });
  await herd.saveValues(saveBreeding, { status: 'open' }, ai.id);
  assert.equal(await herd.getCowStatus(), 'pregnant');
});

test('a cow confirmed to AI is open after a later open check of the clean-up bull', async () => {
  const herd = await createHerd();
  await herd.addBreeding({ ...AI, ...CONFIRMED });
  await herd.addBreeding({ ...CLEAN_UP, status: 'open', checkDate: '2025-11-01' });
  assert.equal(await herd.getCowStatus(), 'open');
});

test('an old open breeding entered without a check date leaves the cow due', async () => {
  const herd = await createHerd();
  await herd.addBreeding(CLEAN_UP);
  await herd.addBreeding({ method: 'ai', date: '2023-05-01', status: 'open' });
  assert.deepEqual(await herd.listDueDays(), ['2026-04-24']);
});

test('a live calf born 149 days after a service leaves that service due', async () => {
  const herd = await createHerd();
  await herd.addBreeding(AI);
  await herd.addCalf({ birthDate: '2025-09-27' });
  assert.deepEqual(await herd.listDueDays(), [AI_DUE_DAY]);
});

test('a stillbirth 149 days after a service ends the pregnancy', async () => {
  const herd = await createHerd();
  await herd.addBreeding(AI);
  await herd.addCalf({ birthDate: '2025-09-27', status: 'stillborn' });
  assert.deepEqual(await herd.listDueDays(), []);
});

test('undoing a deletion is refused when its straw has been used again', async () => {
  const herd = await createHerd();
  const { id } = await herd.addBreeding({ ...AI, lotId: lot.id });
  const { undoChanges } = await herd.runCommand(deleteBreeding, { id });
  await herd.addBreeding({ ...AI, lotId: lot.id });
  await assert.rejects(herd.runCommand(undoCommand, { undoChanges }), /No straws left in this lot/);
});
