import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { createLocalHerd } from '../../dev/localHerd.js';
import { addDays } from '../../src/herd/dates.js';
import { createId } from '../../src/herd/ids.js';
import { roundNumber } from '../../src/herd/numbers.js';
import { computeGroupTotals } from '../../src/herd/ratios.js';
import { ANIMAL_KINDS } from '../../src/herd/records.js';
import { summarizeExposures } from '../../src/herd/reports/exposures.js';
import { summarizeAnimal } from '../../src/herd/summaries.js';
import { selectJson } from '../../src/store/statements.js';
import { loadGroupTotals } from '../../src/store/queries/groupTotals.js';
import { ANIMAL_CODEC, BREEDING_CODEC, EXPOSURE_CODEC } from '../../src/store/summaryCodecs.js';

const [cowIds, calfIds, breedingIds, eventIds] = [4, 5, 3, 3].map((count) =>
  range(count).map(() => createId()),
);

const pickFrom = (values) => fc.constantFrom(...values);
const makeMostlyNull = (arbitrary) => fc.oneof(fc.constant(null), fc.constant(null), arbitrary);
const dayFrom = (firstDay, dayCount) => fc.nat(dayCount).map((offset) => addDays(firstDay, offset));
const deleted = pickFrom([false, false, false, true]);

function buildWrite(table, ids, fields) {
  return fc.record({ table: fc.constant(table), id: pickFrom(ids), fields });
}

const writeArbitrary = fc.oneof(
  buildWrite(
    'cows',
    cowIds,
    fc.record({
      tag: pickFrom(['1', '2']),
      birthDate: dayFrom('2019-01-01', 1500),
      pasture: pickFrom(['North', 'South']),
      deleted,
    }),
  ),
  buildWrite(
    'calves',
    calfIds,
    fc.record({
      damId: fc.option(pickFrom(cowIds)),
      recipId: makeMostlyNull(pickFrom(cowIds)),
      fosterId: makeMostlyNull(pickFrom(cowIds)),
      sex: fc.constant('heifer'),
      birthDate: dayFrom('2025-03-01', 6),
      weanDate: makeMostlyNull(dayFrom('2025-09-01', 30)),
      weanWeight: fc.integer({ min: 400, max: 700 }),
      deleted,
    }),
  ),
  buildWrite(
    'breedings',
    breedingIds,
    fc.record({
      cowId: pickFrom(cowIds),
      method: fc.constant('ai'),
      calfId: makeMostlyNull(pickFrom(calfIds)),
      date: dayFrom('2024-05-01', 500),
      status: pickFrom(['pending', 'confirmed', 'open']),
      deleted,
    }),
  ),
  buildWrite(
    'healthEvents',
    eventIds,
    fc
      .record({
        animalId: pickFrom([...cowIds, ...calfIds]),
        date: dayFrom('2025-04-01', 99),
        withdrawalDays: fc.nat(30),
        deleted,
      })
      .map((event) => ({ ...event, animalKind: cowIds.includes(event.animalId) ? 'cow' : 'calf' })),
  ),
);

// The first calf and the first cow are one promoted heifer.
const FIXED_FIELDS = {
  [calfIds[0]]: { promotedCowId: cowIds[0] },
  [cowIds[0]]: { sourceCalfId: calfIds[0] },
};

async function writeUnvalidated(context, { table, id, fields }) {
  await context.loadRecord(id);
  context.startAction('Write');
  context.writeFields(table, id, { ...fields, ...FIXED_FIELDS[id] });
}

async function computeAllSummaries(reader) {
  await reader.loadWhere('true', []);
  const { herd } = reader;
  const animals = sortBy(Object.keys(ANIMAL_KINDS).flatMap(herd.listRecords), ['id']);
  const exposures = animals.flatMap((animal) => summarizeExposures(herd, animal));
  const summaries = {
    animals: animals.map((animal) => summarizeAnimal(herd, animal)),
    exposures: exposures.map((exposure) => omit(exposure, ['season', 'breedings'])),
    breedings: exposures.flatMap((exposure) => exposure.breedings),
  };
  return JSON.parse(JSON.stringify(summaries, (key, value) => value ?? null));
}

async function hasBothHeiferRecords(reader) {
  return (await reader.loadRecords(Object.keys(FIXED_FIELDS))).length === 2;
}

async function listCachedSummaries({ sql }) {
  const decodeRows = async (codec, query) => (await selectJson(sql, query)).map(codec.decode);
  const breedings = 'AS json FROM breeding_summaries ORDER BY cow_id, season, date, id';
  return {
    animals: await decodeRows(ANIMAL_CODEC, 'SELECT summary AS json FROM animals ORDER BY id'),
    exposures: await decodeRows(EXPOSURE_CODEC, `SELECT exposure ${breedings}`),
    breedings: await decodeRows(BREEDING_CODEC, `SELECT summary ${breedings}`),
  };
}

test('after any sequence of writes, the cache equals summaries computed from every record', async () => {
  const property = fc.asyncProperty(
    fc.array(writeArbitrary, { minLength: 20, maxLength: 40 }),
    async (writes) => {
      const herd = await createLocalHerd();
      for (const write of writes) {
        await herd.runCommand(writeUnvalidated, write);
        const cachedSummaries = await herd.runQuery(listCachedSummaries);
        // The heifer's events are linked only once both of her records have arrived.
        if (!(await herd.runQuery(hasBothHeiferRecords))) continue;
        assert.deepEqual(cachedSummaries, await herd.runQuery(computeAllSummaries));
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

/** The heifers' totals, from the cache and from the records, without floating-point error. */
async function loadBothGroupTotals(reader) {
  await reader.loadWhere('true', []);
  const groupKey = '2025:heifer';
  const toRoundedTotals = (groupTotals) =>
    ['weaning', 'damAdjusted', 'yearling'].map((trait) => {
      const { sum = 0, count = 0 } = groupTotals.get(groupKey)?.[trait] ?? {};
      return { sum: Math.abs(roundNumber(sum, 6)), count };
    });
  return {
    cached: toRoundedTotals(await loadGroupTotals(reader, [groupKey])),
    computed: toRoundedTotals(computeGroupTotals(reader.herd, reader.herd.listRecords('calves'))),
  };
}

test('after any sequence of writes, the running group totals equal computed ones', async () => {
  const property = fc.asyncProperty(fc.array(writeArbitrary, { minLength: 30 }), async (writes) => {
    const herd = await createLocalHerd();
    for (const write of writes) await herd.runCommand(writeUnvalidated, write);
    const { cached, computed } = await herd.runQuery(loadBothGroupTotals);
    assert.deepEqual(cached, computed);
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});
