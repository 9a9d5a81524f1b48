import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { addDays } from '../../src/herd/dates.js';
import { listCowBreedings, listHerdBreedings } from '../../src/store/queries/breedings.js';
import {
  countCowsDueSoon,
  getCalendarMonth,
  listCowsDueOn,
  listDueCows,
  listHeatWatchCows,
} from '../../src/store/queries/due.js';
import { getHomeSummary } from '../../src/store/queries/home.js';
import { buildBreeding, buildCalf, buildCow } from '../support/records.js';

const TODAY = '2026-02-10';

function buildBredCow(tag, ...breedings) {
  const cow = buildCow(tag);
  return [cow, ...breedings.map((fields) => buildBreeding(cow, fields))];
}

/** The fields of a breeding whose span is `firstOffset` to `lastOffset` days from `TODAY`. */
function buildService(firstOffset, lastOffset) {
  const date = addDays(TODAY, firstOffset - 283);
  if (lastOffset === undefined) return { method: 'ai', date };
  return { method: 'natural', date, exposureEnd: addDays(TODAY, lastOffset - 283) };
}

function createHerd(...families) {
  return createLocalHerd({ today: TODAY, records: families.flat() });
}

function listTags(cows) {
  return cows.map((cow) => cow.tag);
}

test('the due list goes by each cow’s current span, with long overdue cows last', async () => {
  const herd = await createHerd(
    buildBredCow('1', buildService(-200)),
    buildBredCow('2', buildService(-15), buildService(5, 60)),
    buildBredCow('3', buildService(1)),
    buildBredCow('4', buildService(-20, 40)),
    buildBredCow('5', buildService(0)),
    buildBredCow('6', buildService(-3)),
  );
  const cows = await herd.runQuery(listDueCows);
  assert.deepEqual(
    cows.map((cow) => `${cow.tag}: ${cow.due.label}`),
    [
      '6: Overdue 3 days',
      '5: Today',
      '4: Any day',
      '3: Tomorrow',
      '2: In 5 days',
      '1: Overdue 200 days',
    ],
  );
});

test('the due list can be searched by tag', async () => {
  const herd = await createHerd(
    buildBredCow('12', buildService(1)),
    buildBredCow('34', buildService(2)),
  );
  assert.deepEqual(listTags(await herd.runQuery(listDueCows, { search: '34' })), ['34']);
});

for (const [description, breedings, expectedCount] of [
  ['due in 30 days', [buildService(30)], 1],
  ['due in 31 days', [buildService(31)], 0],
  ['whose window opens in 30 days', [buildService(30, 90)], 1],
  ['with an AI and a clean-up bull', [buildService(2), buildService(12, 70)], 1],
  ['3 days overdue', [buildService(-3)], 1],
  ['48 days overdue', [buildService(-48)], 0],
  ['checked open', [{ ...buildService(5), status: 'open' }], 0],
]) {
  test(`"due in 30 days" counts ${expectedCount} for a cow ${description}`, async () => {
    const herd = await createHerd(buildBredCow('101', ...breedings));
    assert.equal(await herd.runQuery(countCowsDueSoon), expectedCount);
  });
}

test('the heat watch lists unchecked cows 18–24 days after their latest AI', async () => {
  const buildAi = (dayCount) => ({ date: addDays(TODAY, -dayCount) });
  const herd = await createHerd(
    ...[17, 18, 24, 25].map((dayCount) => buildBredCow(`day ${dayCount}`, buildAi(dayCount))),
    buildBredCow('rebred', buildAi(21), buildAi(0)),
    buildBredCow('natural', { ...buildAi(21), method: 'natural' }),
  );
  assert.deepEqual(listTags(await herd.runQuery(listHeatWatchCows)), ['day 24', 'day 18']);
});

test('the calendar marks every day of a span, and its last day as the due date', async () => {
  const herd = await createHerd(buildBredCow('101', buildService(-20, 2)));
  const countsByDay = await herd.runQuery(getCalendarMonth, { month: '2026-02' });
  assert.deepEqual(countsByDay['2026-02-01'], { cowCount: 1, dueCount: 0 });
  assert.deepEqual(countsByDay['2026-02-12'], { cowCount: 1, dueCount: 1 });
  assert.deepEqual(countsByDay['2026-02-13'], { cowCount: 0, dueCount: 0 });
});

test('a calendar day lists the cows projected for it before those with a wider span', async () => {
  const herd = await createHerd(
    buildBredCow('1', buildService(-20, 40)),
    buildBredCow('2', buildService(0)),
    buildBredCow('3', buildService(1)),
  );
  assert.deepEqual(listTags(await herd.runQuery(listCowsDueOn, { day: TODAY })), ['2', '1']);
});

test('Home counts the cows that are here, and the calves of the current season', async () => {
  const dam = buildCow('1');
  const herd = await createLocalHerd({
    today: TODAY,
    settings: { seasonStartMonth: 9 },
    records: [
      dam,
      buildCalf(dam, { birthDate: '2024-12-20' }),
      buildCalf(dam, { birthDate: '2025-12-20' }),
      buildCow('2', { status: 'sold' }),
      ...buildBredCow('3', { status: 'open', checkDate: '2025-10-01' }),
    ],
  });
  const { cowCount, openCowCount, calfCount } = await herd.runQuery(getHomeSummary);
  assert.deepEqual(
    { cowCount, openCowCount, calfCount },
    { cowCount: 2, openCowCount: 1, calfCount: 1 },
  );
});

for (const [description, parameters, expectedTags] of [
  ['is newest first, then in tag order', {}, ['101', '2', '10', '210']],
  ['filters by status', { status: 'open' }, ['210']],
  ['puts the exact tag first in a search', { search: '10' }, ['10', '101', '210']],
  [
    'applies the filter before the limit in a search',
    { search: '10', status: 'open', limit: 1 },
    ['210'],
  ],
]) {
  test(`the breeding list ${description}`, async () => {
    const herd = await createHerd(
      buildBredCow('210', { status: 'open' }),
      buildBredCow('10', {}),
      buildBredCow('2', {}),
      buildBredCow('101', { date: '2025-06-01' }),
    );
    const breedings = await herd.runQuery(listHerdBreedings, parameters);
    assert.deepEqual(listTags(breedings.map((breeding) => breeding.cow)), expectedTags);
  });
}

test('the clean-up breeding of a cow confirmed to AI is marked as not the one due', async () => {
  const family = buildBredCow(
    '101',
    { ...buildService(5), status: 'confirmed', checkDate: '2025-10-01' },
    buildService(15, 70),
  );
  const herd = await createHerd(family);
  const [cleanUp, ai] = await herd.runQuery(listCowBreedings, { cowId: family[0].id });
  assert.equal(cleanUp.isDueFromOtherBreeding, true);
  assert.equal(ai.isDueFromOtherBreeding, false);
});
