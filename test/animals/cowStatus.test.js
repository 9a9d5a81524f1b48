import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getCowStatus, getCowStatusFields } from '../../src/herd/cowStatus.js';
import { addDays } from '../../src/herd/dates.js';
import { buildBreeding, buildCalf, buildCow, buildHerdView } from '../support/records.js';

const TODAY = '2026-03-01';
const cow = buildCow('101');
const confirmedBreeding = buildBreeding(cow, { status: 'confirmed', checkDate: '2025-08-01' });
const openBreeding = buildBreeding(cow, { status: 'open', checkDate: '2025-08-01' });
const calf = buildCalf(cow, { birthDate: '2026-02-08' });

function getStatus(records, cowFields) {
  const herd = buildHerdView([cow, ...records]);
  return getCowStatus(herd, { ...herd.getRecord(cow.id), ...cowFields });
}

test('a confirmed check makes a cow pregnant', () => {
  assert.equal(getStatus([confirmedBreeding]), 'pregnant');
});

test('an open check makes a cow open', () => {
  assert.equal(getStatus([openBreeding]), 'open');
});

test('an open cow that is bred again is active', () => {
  assert.equal(getStatus([openBreeding, buildBreeding(cow, { date: '2025-08-10' })]), 'active');
});

test('a pregnant cow is active after calving', () => {
  assert.equal(getStatus([confirmedBreeding, calf]), 'active');
});

test('an older calf does not override a newer check', () => {
  assert.equal(
    getStatus([confirmedBreeding, buildCalf(cow, { birthDate: '2025-02-20' })]),
    'pregnant',
  );
});

test('a calved breeding does not make a cow pregnant, whatever its check date', () => {
  const breeding = buildBreeding(cow, {
    status: 'confirmed',
    checkDate: '2026-11-01',
    calfId: calf.id,
  });
  assert.equal(getStatus([breeding, calf]), 'active');
});

test('a cow entered as pregnant on the day after her calf was born is active', () => {
  assert.equal(
    getStatus([calf], { pregnancyStatus: 'pregnant', pregnancyStatusDate: '2026-02-09' }),
    'active',
  );
});

for (const status of ['sold', 'dead', 'culled']) {
  test(`a ${status} cow stays ${status} after a check and a calving`, () => {
    assert.equal(
      getStatus([confirmedBreeding, calf], { status, statusDate: '2025-06-01' }),
      status,
    );
  });
}

const dayArbitrary = fc.integer({ min: 0, max: 500 }).map((dayCount) => addDays(TODAY, -dayCount));
const historyArbitrary = fc.array(
  fc.oneof(
    dayArbitrary.map((birthDate) => buildCalf(cow, { birthDate })),
    fc
      .tuple(dayArbitrary, fc.constantFrom('pending', 'confirmed', 'open'))
      .map(([checkDate, status]) =>
        buildBreeding(cow, { date: addDays(checkDate, -60), checkDate, status }),
      ),
  ),
);

test('property: the order of records does not affect the status', () => {
  fc.assert(
    fc.property(
      historyArbitrary,
      (records) => getStatus(records) === getStatus([...records].reverse()),
    ),
    { seed: 8 },
  );
});

test('property: a status chosen in the form is the status that the cow then has', () => {
  const statusArbitrary = fc.constantFrom('active', 'open', 'pregnant', 'sold', 'dead', 'culled');
  fc.assert(
    fc.property(historyArbitrary, statusArbitrary, (records, status) => {
      const herd = buildHerdView([cow, ...records]);
      return (
        getStatus(records, getCowStatusFields(herd, herd.getRecord(cow.id), status, TODAY)) ===
        status
      );
    }),
    { seed: 9, numRuns: 500 },
  );
});
