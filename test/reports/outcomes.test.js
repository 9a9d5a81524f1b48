import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { getReport } from '../../src/store/queries/reports.js';
import { buildBreeding, buildCalf, buildCow } from '../support/records.js';

const cow = buildCow('101');

async function buildCowReport(records, parameters) {
  const herd = await createLocalHerd({ today: '2026-06-01', records: [cow, ...records] });
  return herd.runQuery(getReport, parameters);
}

for (const [status, expectedResult] of [
  ['pending', 'Pending'],
  ['confirmed', 'Confirmed'],
]) {
  test(`a ${status} breeding after a calving of the same season reads ${expectedResult}`, async () => {
    const calf = buildCalf(cow, { birthDate: '2026-01-08' });
    const records = [
      calf,
      buildBreeding(cow, { date: '2025-04-01', calfId: calf.id }),
      buildBreeding(cow, { date: '2026-03-10', status }),
    ];
    const { tables } = await buildCowReport(records, { type: 'breeding', season: 2026 });
    assert.deepEqual(
      tables[0].rows.map((row) => row.result),
      ['Calved', expectedResult],
    );
  });
}
