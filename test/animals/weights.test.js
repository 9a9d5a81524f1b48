import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../src/herd/dates.js';
import { formatNumber } from '../../src/herd/numbers.js';
import { computeAdjustedWeights, getDamAgeAddition } from '../../src/herd/weights.js';
import { buildCow, buildHerdView } from '../support/records.js';
import { BIRTH_DATE, buildWeanedCalf } from '../support/weanedCalves.js';

function computeWeights(calfFields, damFields) {
  const dam = buildCow('101', damFields);
  const calf = buildWeanedCalf(dam, calfFields);
  const herd = buildHerdView([dam, calf]);
  return computeAdjustedWeights(herd, herd.getRecord(calf.id));
}

test('205-day weight: born 80, weaned 560 at 200 days is 572', () => {
  const { weaning } = computeWeights({ birthWeight: 80, weanWeight: 560, ageDays: 200 });
  assert.equal(weaning.adjustedWeight, 572);
});

test('205-day weight: born 95, weaned 800 at 210 days is 783', () => {
  const { weaning } = computeWeights({ birthWeight: 95, weanWeight: 800, ageDays: 210 });
  assert.equal(formatNumber(weaning.adjustedWeight), '783');
});

test('205-day weight: the NDSU heifer of a six-year-old dam is 618 with or without age of dam', () => {
  const { weaning } = computeWeights(
    { birthWeight: 76, weanWeight: 602, ageDays: 199 },
    { birthDate: '2017-03-01' },
  );
  assert.equal(formatNumber(weaning.adjustedWeight), '618');
  assert.equal(formatNumber(weaning.damAdjustedWeight), '618');
});

test('205-day weight: the NDSU heifer of a three-year-old dam is 501, and 537 with age of dam', () => {
  const { weaning } = computeWeights(
    { birthWeight: 65, weanWeight: 490, ageDays: 200 },
    { birthDate: '2020-03-01' },
  );
  assert.equal(formatNumber(weaning.adjustedWeight), '501');
  assert.equal(formatNumber(weaning.damAdjustedWeight), '537');
});

test('205-day weight: a heifer with no birth weight, weaned 500 at 190 days, is an estimated 534', () => {
  const { weaning } = computeWeights({ birthWeight: null, weanWeight: 500, ageDays: 190 });
  assert.equal(formatNumber(weaning.adjustedWeight), '534');
  assert.equal(weaning.isEstimated, true);
});

test('a male with no birth weight is computed from 75 lb', () => {
  const { weaning } = computeWeights({ sex: 'steer', birthWeight: null, weanWeight: 500 });
  assert.equal(weaning.birthWeight, 75);
});

test('a dam of unknown age gives no figure with age of dam', () => {
  assert.equal(computeWeights({ weanWeight: 500 }).weaning.damAdjustedWeight, null);
});

test('365-day weight: 660 at 209 days and 1,085 at 363 days turn a 205-day 731 into 1,173', () => {
  const { weaning, yearling } = computeWeights({
    weanWeight: 660,
    ageDays: 209,
    yearlingWeight: 1085,
    yearlingDate: addDays(BIRTH_DATE, 363),
  });
  // The American Angus Association's 731 includes breed adjustments, so only the gain is ours.
  const adjustedGain = yearling.adjustedWeight - weaning.adjustedWeight;
  assert.equal(formatNumber(731 + adjustedGain), '1,173');
});

test('the weaning range includes 160 and 250 days', () => {
  const isInRange = (ageDays) => computeWeights({ weanWeight: 500, ageDays }).weaning.isInRange;
  assert.deepEqual([159, 160, 250, 251].map(isInRange), [false, true, true, false]);
});

test('the yearling range includes 320 and 410 days', () => {
  const isInRange = (ageDays) =>
    computeWeights({
      weanWeight: 500,
      yearlingWeight: 900,
      yearlingDate: addDays(BIRTH_DATE, ageDays),
    }).yearling.isInRange;
  assert.deepEqual([319, 320, 410, 411].map(isInRange), [false, true, true, false]);
});

test('a weaning on the birth date gives no adjusted weight', () => {
  assert.equal(computeWeights({ weanWeight: 500, ageDays: 0 }).weaning, null);
});

test('age-of-dam additions change at the Beef Improvement Federation boundaries', () => {
  const damAges = [1003, 1004, 1369, 1370, 1734, 1735, 3925, 3926];
  const listAdditions = (sex) => damAges.map((ageDays) => getDamAgeAddition(ageDays, sex));
  assert.deepEqual(listAdditions('bull'), [60, 40, 40, 20, 20, 0, 0, 20]);
  assert.deepEqual(listAdditions('heifer'), [54, 36, 36, 18, 18, 0, 0, 18]);
});

test('an embryo calf takes the age of its recipient', () => {
  const donor = buildCow('1', { birthDate: '2017-03-01' });
  const recipient = buildCow('2', { birthDate: '2021-03-01' });
  const calf = buildWeanedCalf(donor, { recipId: recipient.id, weanWeight: 500 });
  const herd = buildHerdView([donor, recipient, calf]);
  assert.equal(
    computeAdjustedWeights(herd, herd.getRecord(calf.id)).weaning.damAdjustedWeight,
    554,
  );
});
