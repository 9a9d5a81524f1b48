import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { removeChuteEntry, undoChuteEntry } from '../../src/store/chute/entryCommands.js';
import { finishChuteJob } from '../../src/store/chute/jobCommands.js';
import { getChuteJobForm, listRemainingAnimals } from '../../src/store/chute/jobQueries.js';
import { createChuteHerd, isQuestion, TODAY, VACCINE } from '../support/chuteHerd.js';
import { buildCalf, buildCow } from '../support/records.js';

const cows = [buildCow('1', { pasture: 'North' }), buildCow('2', { pasture: 'South' })];
const calves = [buildCalf(cows[0], { tag: '501' }), buildCalf(cows[1], { tag: '502' })];
const [calf] = calves;

async function startWeaning(values) {
  const herd = await createChuteHerd([...cows, ...calves]);
  await herd.startJob('weaning', values);
  return herd;
}

async function undoLastEntry(herd) {
  const { lastEntry } = await herd.getProgress();
  await herd.runCommand(undoChuteEntry, { animalId: lastEntry.id, sequence: lastEntry.sequence });
}

test('a weaning entry saves the weight with the job date', async () => {
  const herd = await startWeaning({ date: '2025-09-19' });
  await herd.saveEntry(calf, { value: '548' });
  const { weanWeight, weanDate } = await herd.getRecord(calf);
  assert.deepEqual([weanWeight, weanDate], [548, '2025-09-19']);
});

test('a yearling entry saves the yearling fields', async () => {
  const yearling = buildCalf(cows[0], { tag: '401', birthDate: '2024-09-20' });
  const herd = await createChuteHerd([...cows, yearling]);
  await herd.startJob('yearling', { season: 2024 });
  await herd.saveEntry(yearling, { value: '910' });
  const { yearlingWeight, yearlingDate } = await herd.getRecord(yearling);
  assert.deepEqual([yearlingWeight, yearlingDate], [910, TODAY]);
});

test('each weighing defaults to the newest calf crop that is old enough', async () => {
  const herd = await createChuteHerd([
    ...cows,
    calf,
    buildCalf(cows[1], { birthDate: '2024-09-20' }),
  ]);
  const getSeason = async (jobType) =>
    (await herd.runQuery(getChuteJobForm, { jobType })).initialValues.season;
  assert.deepEqual([await getSeason('weaning'), await getSeason('yearling')], [2025, 2024]);
});

for (const [value, expectedError] of [
  ['', /Enter the weight/],
  ['0', /greater than 0/],
  ['5.4.8', /must be a number/],
  ['54', isQuestion('unlikely:weanWeight:54')],
]) {
  test(`weight "${value}" saves neither a record nor an entry`, async () => {
    const herd = await startWeaning();
    await assert.rejects(herd.saveEntry(calf, { value }), expectedError);
    assert.equal((await herd.getProgress()).entryCount, 0);
    assert.deepEqual(await herd.listChanges(), []);
  });
}

test('a failed outbox write rolls the entry back', async () => {
  const herd = await startWeaning();
  await herd.store.database.runTransaction((sql) =>
    sql.execAsync(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON outbox BEGIN SELECT raise(ABORT, 'disk full'); END",
    ),
  );
  await assert.rejects(herd.saveEntry(calf, { value: '548' }), /disk full/);
  assert.equal((await herd.getProgress()).entryCount, 0);
});

test('a pasture narrows the roster to calves whose dams are there', async () => {
  const herd = await startWeaning({ pasture: 'South' });
  const remainingAnimals = await herd.runQuery(listRemainingAnimals);
  assert.deepEqual(
    remainingAnimals.map(({ tag }) => tag),
    ['502'],
  );
});

test('an animal from outside the roster raises the total', async () => {
  const herd = await startWeaning({ pasture: 'South' });
  await herd.saveEntry(calf, { value: '548' });
  const { entryCount, totalCount } = await herd.getProgress();
  assert.deepEqual([entryCount, totalCount], [1, 2]);
});

test('a second entry for one calf requires confirmation', async () => {
  const herd = await startWeaning();
  await herd.saveEntry(calf, { value: '548' });
  await assert.rejects(herd.saveEntry(calf, { value: '560' }), isQuestion('repeatedAnimal'));
});

test('replacing a weight from an earlier job requires confirmation', async () => {
  const herd = await startWeaning();
  await herd.saveEntry(calf, { value: '548' });
  await herd.runCommand(finishChuteJob);
  await herd.startJob('weaning');
  await assert.rejects(herd.saveEntry(calf, { value: '560' }), isQuestion('replaceWeight'));
});

test('a correction keeps the date of the entry that it corrects', async () => {
  const herd = await startWeaning({ date: '2025-09-19' });
  await herd.saveEntry(calf, { value: '548' });
  await herd.startJob('weaning', { date: TODAY });
  await herd.saveEntry(calf, { value: '584', isCorrection: true });
  assert.equal((await herd.getRecord(calf)).weanDate, '2025-09-19');
});

test('a carried treatment is queued as a separate action', async () => {
  const herd = await startWeaning({ hasTreatment: true, ...VACCINE });
  await herd.saveEntry(calf, { value: '548' });
  const changes = await herd.listChanges();
  assert.deepEqual(
    changes.map(({ table }) => table),
    ['calves', 'healthEvents'],
  );
  assert.notEqual(changes[0].actionId, changes[1].actionId);
});

test('correcting a weight does not repeat its treatment', async () => {
  const herd = await startWeaning({ hasTreatment: true, ...VACCINE });
  await herd.saveEntry(calf, { value: '548' });
  await herd.saveEntry(calf, { value: '584', isCorrection: true });
  assert.equal((await herd.listRecords('healthEvents')).length, 1);
});

test('removing a corrected entry reverts its weight and its treatment', async () => {
  const herd = await startWeaning({ hasTreatment: true, ...VACCINE });
  await herd.saveEntry(calf, { value: '548' });
  await herd.saveEntry(calf, { value: '584', isCorrection: true });
  await herd.runCommand(removeChuteEntry, { animalId: calf.id });
  assert.equal((await herd.getRecord(calf)).weanWeight ?? null, null);
  assert.deepEqual(await herd.listRecords('healthEvents'), []);
});

test('after a downgrade the weight is saved without its treatment', async () => {
  const herd = await startWeaning({ hasTreatment: true, ...VACCINE });
  await herd.setPlan('basic');
  const { result: entry } = await herd.saveEntry(calf, { value: '548' });
  assert.match(entry.warnings[0], /Only the weight was saved/);
  assert.deepEqual(
    (await herd.listChanges()).map(({ table }) => table),
    ['calves'],
  );
});

test('finishing a job removes all of its preferences', async () => {
  const herd = await startWeaning();
  await herd.saveEntry(calf, { value: '548' });
  await herd.runCommand(finishChuteJob);
  assert.deepEqual(
    await herd.runQuery(({ sql }) => sql.getAllAsync('SELECT name FROM preferences', [])),
    [],
  );
});

test('any sequence of saves and undos behaves as a stack', async () => {
  const save = fc.record({
    calf: fc.constantFrom(...calves),
    weight: fc.integer({ min: 400, max: 403 }),
  });
  const property = fc.asyncProperty(
    fc.array(fc.oneof(save, fc.constant('undo'))),
    async (steps) => {
      const herd = await startWeaning();
      const expectedSaves = [];
      for (const step of steps) {
        if (step !== 'undo') {
          await herd.saveEntry(step.calf, { value: String(step.weight) }, { repeatedAnimal: true });
          expectedSaves.push(step);
        } else if (expectedSaves.pop()) {
          await undoLastEntry(herd);
        }
      }
      const expectedWeights = new Map(expectedSaves.map((step) => [step.calf.id, step.weight]));
      for (const { id } of calves) {
        assert.equal(
          (await herd.getRecord({ id })).weanWeight ?? undefined,
          expectedWeights.get(id),
        );
      }
      const { entryCount, totalCount } = await herd.getProgress();
      assert.deepEqual([entryCount, totalCount], [expectedWeights.size, calves.length]);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 40 });
});
