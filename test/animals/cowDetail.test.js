import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { formatNumber } from '../../src/herd/numbers.js';
import { getCowDetail } from '../../src/store/queries/animalDetails.js';
import { buildCalf, buildCow } from '../support/records.js';
import { buildWeanedCalf } from '../support/weanedCalves.js';

const cow = buildCow('101');
const otherCow = buildCow('102');
const contemporaryDam = buildCow('103');
const contemporary = buildWeanedCalf(contemporaryDam, { weanWeight: 450 });

async function loadDetails(calves) {
  const records = [cow, otherCow, contemporaryDam, contemporary, ...calves];
  const { runQuery } = await createLocalHerd({ records });
  return Promise.all([cow, otherCow].map(({ id }) => runQuery(getCowDetail, { id })));
}

function buildCalvesBornOn(birthDates) {
  return birthDates.map((birthDate) => buildCalf(cow, { birthDate }));
}

test('one calf at ratio 110 gives an average of 110 and an MPPA of 104', async () => {
  const [{ productivity }] = await loadDetails([buildWeanedCalf(cow, { weanWeight: 550 })]);
  assert.equal(formatNumber(productivity.averageWeaningRatio), '110');
  assert.equal(formatNumber(productivity.mppa, 1), '104.0');
});

test('the calving interval is the mean of the days between calvings', async () => {
  const [detail] = await loadDetails(buildCalvesBornOn(['2021-03-01', '2022-03-01', '2023-03-11']));
  assert.equal(detail.cow.calvingInterval, 370);
});

test('calves born two days apart count once in the interval', async () => {
  const [detail] = await loadDetails(buildCalvesBornOn(['2021-03-01', '2021-03-03', '2022-03-01']));
  assert.equal(detail.cow.calvingInterval, 365);
});

test('calves born three days apart are two calvings', async () => {
  const [detail] = await loadDetails(buildCalvesBornOn(['2021-03-01', '2021-03-04']));
  assert.equal(detail.cow.calvingCount, 2);
});

test('twins have ratios and marks, and are excluded from the averages', async () => {
  const twins = [500, 550].map((weanWeight) => buildWeanedCalf(cow, { weanWeight }));
  const [{ calfRows, productivity }] = await loadDetails(twins);
  assert.deepEqual(
    calfRows.map((row) => [formatNumber(row.weaningRatio), ...row.marks]),
    [
      ['100', 'twin'],
      ['110', 'twin'],
    ],
  );
  assert.equal(productivity.mppa, null);
});

test('an embryo calf is a calving of the recipient, outside her averages', async () => {
  const [, recipient] = await loadDetails([
    buildWeanedCalf(cow, { recipId: otherCow.id, weanWeight: 550 }),
  ]);
  assert.deepEqual(
    recipient.calfRows.map((row) => row.marks),
    [['embryo']],
  );
  assert.equal(recipient.productivity.mppa, null);
});

test('a donor lists her embryo calves apart from her calvings', async () => {
  const calf = buildCalf(cow, { recipId: otherCow.id });
  const [donor] = await loadDetails([calf]);
  assert.deepEqual(donor.calfRows, []);
  assert.deepEqual(
    donor.donatedCalves.map(({ id }) => id),
    [calf.id],
  );
});

test('a grafted calf is listed for both cows and counts for neither', async () => {
  const calf = buildWeanedCalf(cow, { fosterId: otherCow.id, weanWeight: 550 });
  const [dam, fosterCow] = await loadDetails([calf]);
  assert.deepEqual([dam.calfRows[0].id, fosterCow.fosteredCalves[0].id], [calf.id, calf.id]);
  assert.deepEqual([dam.productivity.mppa, fosterCow.productivity.mppa], [null, null]);
});

test('a deleted calf is not a calving', async () => {
  const [detail] = await loadDetails([buildCalf(cow, { deleted: true })]);
  assert.deepEqual(detail.calfRows, []);
});
