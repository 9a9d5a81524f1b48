import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mean } from 'es-toolkit';
import fc from 'fast-check';
import { createLocalHerd } from '../../dev/localHerd.js';
import { addDays } from '../../src/herd/dates.js';
import { formatNumber } from '../../src/herd/numbers.js';
import { computeCalfPerformance, computeGroupTotals, computeMppa } from '../../src/herd/ratios.js';
import { getCalfDetail } from '../../src/store/queries/animalDetails.js';
import { buildHerdView } from '../support/records.js';
import { BIRTH_DATE, buildCalfCrop } from '../support/weanedCalves.js';

const THREE_HEIFERS = [{ weanWeight: 500 }, { weanWeight: 550 }, { weanWeight: 600 }];
const weightArbitrary = fc.integer({ min: 300, max: 900 });

function listRatios(calfFields, trait = 'weaning') {
  const herd = buildHerdView(buildCalfCrop(calfFields).records);
  const calves = herd.listRecords('calves');
  const groupTotals = computeGroupTotals(herd, calves);
  return calves.map((calf) => computeCalfPerformance(herd, calf, groupTotals).ratios[trait]);
}

function listDisplayedRatios(calfFields, trait) {
  return listRatios(calfFields, trait).map((ratio) => formatNumber(ratio));
}

test('heifers at 500, 550 and 600 have ratios 91, 100 and 109', () => {
  assert.deepEqual(listDisplayedRatios(THREE_HEIFERS), ['91', '100', '109']);
});

test('a heifer weaned at 159 days and a single steer get no ratio and change no other', () => {
  const calves = [
    ...THREE_HEIFERS,
    { weanWeight: 700, ageDays: 159 },
    { weanWeight: 640, sex: 'steer' },
  ];
  assert.deepEqual(listDisplayedRatios(calves), ['91', '100', '109', '—', '—']);
});

test('a calf of another season is not a contemporary', () => {
  const calves = [...THREE_HEIFERS, { weanWeight: 700, birthDate: '2022-12-31' }];
  assert.deepEqual(listDisplayedRatios(calves), ['91', '100', '109', '—']);
});

test('yearling ratios cover only calves weighed at 320 to 410 days', () => {
  const buildYearling = (yearlingWeight, ageDays) => ({
    weanWeight: 500,
    yearlingWeight,
    yearlingDate: addDays(BIRTH_DATE, ageDays),
  });
  const calves = [buildYearling(900, 365), buildYearling(1100, 365), buildYearling(1300, 411)];
  assert.deepEqual(listDisplayedRatios(calves, 'yearling'), ['90', '110', '—']);
});

for (const [ratios, expectedMppa] of [
  [[110], '104.0'],
  [[104, 106, 108], '104.0'],
  [[90, 91, 92, 93, 94], '93.8'],
  [[], '—'],
]) {
  test(`MPPA of ratios [${ratios.join(', ')}] is ${expectedMppa}`, () => {
    assert.equal(formatNumber(computeMppa(ratios), 1), expectedMppa);
  });
}

test('property: MPPA lies between 100 and the mean ratio', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 60, max: 140 }), { minLength: 1 }), (ratios) => {
      const mppa = computeMppa(ratios);
      return mppa >= Math.min(100, mean(ratios)) && mppa <= Math.max(100, mean(ratios));
    }),
    { seed: 3 },
  );
});

test('property: the ratios of a contemporary group average 100', () => {
  const calfArbitrary = fc.record({
    weanWeight: weightArbitrary,
    ageDays: fc.integer({ min: 160, max: 250 }),
  });
  fc.assert(
    fc.property(
      fc.array(calfArbitrary, { minLength: 2 }),
      (calves) => Math.abs(mean(listRatios(calves)) - 100) < 1e-9,
    ),
    { seed: 4 },
  );
});

test('property: Calf detail, which reads cached totals, agrees with the rules', async () => {
  const calfArbitrary = fc.record({
    sex: fc.constantFrom('bull', 'heifer'),
    weanWeight: weightArbitrary,
    ageDays: fc.integer({ min: 140, max: 270 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(calfArbitrary, { minLength: 1 }), async (calfFields) => {
      const { calves, records } = buildCalfCrop(calfFields);
      const { runQuery } = await createLocalHerd({ records });
      const { performance } = await runQuery(getCalfDetail, { id: calves[0].id });
      assert.equal(formatNumber(performance.ratios.weaning), listDisplayedRatios(calfFields)[0]);
    }),
    { seed: 5, numRuns: 25 },
  );
});
