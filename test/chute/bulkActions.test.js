import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range, uniqBy } from 'es-toolkit';
import { MAX_ACTION_CHANGES } from '../../src/herd/limits.js';
import {
  markAnimalsDeparted,
  moveAnimals,
  treatAnimals,
} from '../../src/store/commands/bulkActions.js';
import { previewPromotions, promoteHeifers } from '../../src/store/commands/bulkPromotion.js';
import { undoCommand } from '../../src/store/commands/undo.js';
import { listAnimals } from '../../src/store/queries/animals.js';
import { createChuteHerd, isQuestion, TODAY, VACCINE } from '../support/chuteHerd.js';
import { buildCalf, buildCow } from '../support/records.js';

const cows = [buildCow('10'), buildCow('2'), buildCow('3', { pasture: 'North' })];
const heifer = buildCalf(cows[0], { tag: '501' });
const conflictingHeifer = buildCalf(cows[1], { tag: '2' });
const steer = buildCalf(cows[2], { tag: '503', sex: 'steer' });
const calves = [heifer, conflictingHeifer, steer];
const TREATMENT = { date: TODAY, ...VACCINE };

async function createHerd(records = [...cows, ...calves]) {
  const herd = await createChuteHerd(records);
  return {
    ...herd,
    runAction: (command, animals, values, answers) =>
      herd.runCommand(command, { ids: animals.map(({ id }) => id), values }, answers),
    listCowTags: async () =>
      (await herd.runQuery(listAnimals, { kind: 'cow', isPresent: true })).map(({ tag }) => tag),
  };
}

test('a sale asks one question that names the animals under withdrawal', async () => {
  const herd = await createHerd();
  await herd.runAction(treatAnimals, cows.slice(0, 2), TREATMENT);
  await assert.rejects(
    herd.runAction(markAnimalsDeparted, cows, { status: 'sold' }),
    ({ question }) =>
      question.message.endsWith('over.\n2: until Oct 11, 2025\n10: until Oct 11, 2025'),
  );
  await herd.runAction(markAnimalsDeparted, cows, { status: 'sold' }, { withdrawal: true });
  assert.deepEqual(await herd.listCowTags(), []);
});

test('one undo reverts a cull', async () => {
  const herd = await createHerd();
  const { undoChanges } = await herd.runAction(markAnimalsDeparted, cows, { status: 'culled' });
  await herd.runCommand(undoCommand, { undoChanges });
  assert.deepEqual(await herd.listCowTags(), ['2', '3', '10']);
});

test('an animal that left after it was selected is not changed', async () => {
  const deadCow = buildCow('4', { status: 'dead' });
  const herd = await createHerd([...cows, deadCow]);
  await herd.runAction(markAnimalsDeparted, [...cows, deadCow], { status: 'sold' });
  assert.equal((await herd.getRecord(deadCow)).status, 'dead');
});

test('a date before a birth names the animal', async () => {
  const herd = await createHerd();
  await assert.rejects(
    herd.runAction(treatAnimals, [heifer], { ...TREATMENT, date: '2025-01-01' }),
    /Born after this date: 501/,
  );
});

test('a large selection is queued in the fewest actions that sync allows', async () => {
  const manyCows = range(MAX_ACTION_CHANGES * 2).map((index) => buildCow(String(index)));
  const herd = await createHerd(manyCows);
  await herd.runAction(treatAnimals, manyCows, TREATMENT);
  assert.equal(uniqBy(await herd.listChanges(), ({ actionId }) => actionId).length, 2);
});

test('an unweaned calf moves with its dam', async () => {
  const herd = await createHerd();
  await herd.runAction(moveAnimals, [cows[0]], { pasture: 'Creek' });
  assert.equal((await herd.getSummary(heifer)).pasture, 'Creek');
});

test('an unweaned calf cannot move without its dam', async () => {
  const herd = await createHerd();
  await assert.rejects(herd.runAction(moveAnimals, [heifer], { pasture: 'Creek' }), /Unweaned/);
});

test('a pasture name matches an existing one regardless of case', async () => {
  const herd = await createHerd();
  await herd.runAction(moveAnimals, [cows[0]], { pasture: ' north ' });
  assert.equal((await herd.getRecord(cows[0])).pasture, 'North');
});

test('the promotion preview reports males and tag conflicts', async () => {
  const herd = await createHerd();
  const { readyCount, maleCount, conflicts } = await herd.runQuery(previewPromotions, {
    ids: calves.map(({ id }) => id),
  });
  assert.deepEqual(
    [readyCount, maleCount, conflicts.map(({ id }) => id)],
    [1, 1, [conflictingHeifer.id]],
  );
});

test('a promotion leaves out males and unresolved conflicts', async () => {
  const herd = await createHerd();
  const { result } = await herd.runAction(promoteHeifers, calves, {});
  assert.equal(result, 'Added 1 heifer to the cows. Left out: 2 calves');
  assert.deepEqual(await herd.listCowTags(), ['2', '3', '10', '501']);
});

for (const [newTag, expectedError] of [
  ['3', /already used/],
  ['501', /Another selected heifer/],
  ['003', isQuestion('similarTags')],
]) {
  test(`a promotion stops at the new tag ${newTag}`, async () => {
    const herd = await createHerd();
    await assert.rejects(
      herd.runAction(promoteHeifers, calves, { [conflictingHeifer.id]: newTag }),
      expectedError,
    );
  });
}

test('a promotion can be repeated after its undo', async () => {
  const herd = await createHerd();
  const { undoChanges } = await herd.runAction(promoteHeifers, calves, {});
  await herd.runCommand(undoCommand, { undoChanges });
  await herd.runAction(promoteHeifers, calves, { [conflictingHeifer.id]: '502' });
  assert.deepEqual(await herd.listCowTags(), ['2', '3', '10', '501', '502']);
});

test('the promotion preview is empty once the selection has been promoted', async () => {
  const herd = await createHerd();
  await herd.runAction(promoteHeifers, [heifer], {});
  const preview = await herd.runQuery(previewPromotions, { ids: [heifer.id] });
  assert.deepEqual(preview, { readyCount: 0, maleCount: 0, conflicts: [] });
});
