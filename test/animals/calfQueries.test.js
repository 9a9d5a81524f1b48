import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import { addDays } from '../../src/herd/dates.js';
import { listCalves } from '../../src/store/queries/calves.js';
import { getCalvingFormValues } from '../../src/store/queries/calvingSuggestions.js';
import { buildBreeding, buildCalf, buildCow } from '../support/records.js';
import { createCalvingHerd, dam, TODAY } from './calvingHerd.js';

const otherCow = buildCow('102');

function buildCalfAged(ageDays, fields) {
  return buildCalf(otherCow, {
    tag: String(ageDays),
    birthDate: addDays(TODAY, -ageDays),
    ...fields,
  });
}

async function listReadyTags(readyFor, calves, settings) {
  const { runQuery } = await createCalvingHerd([otherCow, ...calves], { settings });
  return (await runQuery(listCalves, { readyFor })).map(({ tag }) => tag);
}

test('a new calving is prefilled with the date, sire, breed and next tag', async () => {
  const records = [
    otherCow,
    buildCalfAged(3, { tag: '614' }),
    buildBreeding(dam, { sireName: 'Ridge Line' }),
  ];
  const { runQuery } = await createCalvingHerd(records);
  const values = await runQuery(getCalvingFormValues, { damId: dam.id });
  const expectedValues = { birthDate: TODAY, sireName: 'Ridge Line', breed: 'Angus', tag: '615' };
  assert.deepEqual(pick(values, Object.keys(expectedValues)), expectedValues);
});

test('a season with only an untagged calf takes its tag pattern from the season before', async () => {
  const calves = [
    buildCalfAged(340, { tag: '514' }),
    buildCalfAged(3, { tag: null, status: 'stillborn' }),
  ];
  const { runQuery } = await createCalvingHerd([otherCow, ...calves]);
  assert.equal((await runQuery(getCalvingFormValues, { damId: dam.id })).tag, '601');
});

test('an open breeding suggests no sire', async () => {
  const { runQuery } = await createCalvingHerd([
    buildBreeding(dam, { sireName: 'Ridge Line', status: 'open' }),
  ]);
  assert.equal((await runQuery(getCalvingFormValues, { damId: dam.id })).sireName, null);
});

test('a twin is prefilled from the first calf, not from the breeding', async () => {
  const { addCalf, runQuery } = await createCalvingHerd([
    buildBreeding(dam, { sireName: 'Ridge Line' }),
  ]);
  const firstTwin = await addCalf({ sireName: 'North Fork', birthDate: '2026-02-01' });
  const twin = await addCalf(await runQuery(getCalvingFormValues, { twinOfId: firstTwin.id }));
  assert.deepEqual([twin.tag, twin.sireName, twin.birthDate], ['602', 'North Fork', '2026-02-01']);
});

test('calves are ready to wean from the weaning age, for 150 days', async () => {
  const calves = [204, 205, 355, 356].map((ageDays) => buildCalfAged(ageDays));
  assert.deepEqual(await listReadyTags('weaning', calves), ['205', '355']);
});

test('the ready list follows the age standard of the herd', async () => {
  assert.deepEqual(await listReadyTags('weaning', [buildCalfAged(180)], { weaningAgeDays: 180 }), [
    '180',
  ]);
});

test('weighed and departed calves are not ready to weigh', async () => {
  const calves = [
    buildCalfAged(210, { weanDate: TODAY, weanWeight: 500 }),
    buildCalfAged(220, { status: 'sold' }),
  ];
  assert.deepEqual(await listReadyTags('weaning', calves), []);
});

test('a promoted heifer is still ready for her yearling weight', async () => {
  assert.deepEqual(
    await listReadyTags('yearling', [buildCalfAged(365, { promotedCowId: dam.id })]),
    ['365'],
  );
});
