import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countCheckResults } from '../../src/store/chute/jobQueries.js';
import { findChuteMatches } from '../../src/store/chute/matching.js';
import { createChuteHerd, isQuestion } from '../support/chuteHerd.js';
import { buildBreeding, buildCow } from '../support/records.js';

const cow = buildCow('101');
// 142 days before the check.
const insemination = buildBreeding(cow, { date: '2025-05-01' });
const exposure = buildBreeding(cow, {
  method: 'natural',
  date: '2025-05-08',
  exposureEnd: '2025-07-10',
});

async function startCheck(breedings, values) {
  const herd = await createChuteHerd([cow, ...breedings]);
  await herd.startJob('pregnancyCheck', values);
  return {
    ...herd,
    listStatuses: async () =>
      (await Promise.all(breedings.map(herd.getRecord))).map(({ status }) => status),
  };
}

test('the card gives the days pregnant that each service would mean', async () => {
  const herd = await startCheck([insemination, exposure]);
  const { animal } = await herd.runQuery(findChuteMatches, { text: '101' });
  assert.deepEqual(
    animal.breedings.map(({ label, detail }) => [label, detail]),
    [
      ['AI May 1', '142 days'],
      ['Natural May 8', '72–135 days'],
    ],
  );
});

test('the totals count a cow once, by her latest result', async () => {
  const herd = await startCheck([insemination]);
  await herd.saveEntry(cow, { result: 'pregnant' });
  await herd.saveEntry(cow, { result: 'open', isCorrection: true });
  const { pregnantCount, openCount } = await herd.runQuery(countCheckResults);
  assert.deepEqual({ pregnantCount, openCount }, { pregnantCount: 0, openCount: 1 });
});

test('pregnant confirms the only breeding', async () => {
  const herd = await startCheck([insemination]);
  await herd.saveEntry(cow, { result: 'pregnant' });
  assert.deepEqual(await herd.listStatuses(), ['confirmed']);
  assert.equal((await herd.getSummary(cow)).status, 'pregnant');
});

test('pregnant with several breedings asks which one', async () => {
  const herd = await startCheck([insemination, exposure]);
  await assert.rejects(herd.saveEntry(cow, { result: 'pregnant' }), isQuestion('breeding'));
});

for (const [value, expectedStatuses] of [
  ['135', ['confirmed', 'pending']],
  ['120', ['pending', 'confirmed']],
]) {
  test(`${value} days pregnant selects the breeding that fits`, async () => {
    const herd = await startCheck([insemination, exposure]);
    await herd.saveEntry(cow, { result: 'pregnant', value });
    assert.deepEqual(await herd.listStatuses(), expectedStatuses);
  });
}

test('days pregnant outside the field range are refused', async () => {
  const herd = await startCheck([insemination]);
  await assert.rejects(herd.saveEntry(cow, { result: 'pregnant', value: '4.5' }), /20 to 300/);
});

test('a recheck without days pregnant keeps the earlier estimate', async () => {
  const checked = buildBreeding(cow, {
    status: 'confirmed',
    checkDate: '2025-07-01',
    daysPregnant: 60,
  });
  const herd = await startCheck([checked]);
  const { dueSpans: expectedSpans } = await herd.getSummary(cow);
  await herd.saveEntry(cow, { result: 'pregnant', value: '' });
  assert.deepEqual((await herd.getSummary(cow)).dueSpans, expectedSpans);
});

test('open applies to every breeding', async () => {
  const herd = await startCheck([insemination, exposure]);
  await herd.saveEntry(cow, { result: 'open' });
  assert.deepEqual(await herd.listStatuses(), ['open', 'open']);
});

test('open leaves an exposure pending while it is too recent to detect', async () => {
  const herd = await startCheck([insemination, exposure], { date: '2025-06-05' });
  await herd.saveEntry(cow, { result: 'open' });
  assert.deepEqual(await herd.listStatuses(), ['open', 'pending']);
});

test('correcting open to pregnant reverts the other breeding', async () => {
  const herd = await startCheck([insemination, exposure]);
  await herd.saveEntry(cow, { result: 'open' });
  await herd.saveEntry(cow, {
    result: 'pregnant',
    breedingId: insemination.id,
    isCorrection: true,
  });
  assert.deepEqual(await herd.listStatuses(), ['confirmed', 'pending']);
});

for (const result of ['open', 'pregnant']) {
  test(`${result} with no breeding sets the status of the cow`, async () => {
    const herd = await startCheck([]);
    await herd.saveEntry(cow, { result });
    assert.equal((await herd.getSummary(cow)).status, result);
  });
}

test('days pregnant with no breeding give the cow a due date', async () => {
  const herd = await startCheck([]);
  await herd.saveEntry(cow, { result: 'pregnant', value: '142' });
  assert.equal((await herd.getSummary(cow)).dueSpans[0].firstDay, '2026-02-08');
});

test('a breeding from the previous year is not confirmed', async () => {
  const herd = await startCheck([buildBreeding(cow, { date: '2024-05-01' })]);
  await herd.saveEntry(cow, { result: 'pregnant' });
  assert.deepEqual(await herd.listStatuses(), ['pending']);
});
