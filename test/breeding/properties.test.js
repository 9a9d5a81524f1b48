import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createLocalHerd } from '../../dev/localHerd.js';
import { findMatchingBreeding } from '../../src/herd/breedings.js';
import { addDays } from '../../src/herd/dates.js';
import { listDueSpans, selectDueSpan } from '../../src/herd/due.js';
import { createId } from '../../src/herd/ids.js';
import { saveBreedingGroup } from '../../src/store/commands/breedingGroups.js';
import { deleteBreeding, saveBreeding } from '../../src/store/commands/breedings.js';
import { listHerdBreedings } from '../../src/store/queries/breedings.js';
import { countCowsDueSoon, listDueCows } from '../../src/store/queries/due.js';
import { listLots } from '../../src/store/queries/lots.js';
import { buildGroup } from '../support/groupRecords.js';
import {
  buildBreeding,
  buildBull,
  buildCow,
  buildHerdView,
  buildStockedLot,
} from '../support/records.js';

const RULE_RUNS = { seed: 283, numRuns: 500 };
const STORE_RUNS = { seed: 283, numRuns: 25 };

function buildDayArbitrary(firstDay, dayCount) {
  return fc.nat(dayCount).map((offset) => addDays(firstDay, offset));
}

const arbitraryBreeding = fc
  .record({
    method: fc.constantFrom('natural', 'ai', 'embryo'),
    date: buildDayArbitrary('2025-01-01', 400),
    exposureDays: fc.nat(90),
    status: fc.constantFrom('pending', 'pending', 'confirmed', 'open'),
    checkDelayDays: fc.integer({ min: 30, max: 200 }),
  })
  .map(({ exposureDays, checkDelayDays, ...fields }) => ({
    ...fields,
    exposureEnd: fields.method === 'natural' ? addDays(fields.date, exposureDays) : null,
    checkDate: fields.status === 'pending' ? null : addDays(fields.date, checkDelayDays),
  }));

/** A cow followed by her breedings. */
const arbitraryFamily = fc.array(arbitraryBreeding, { maxLength: 5 }).map((breedings) => {
  const cow = buildCow('101');
  return [cow, ...breedings.map((fields) => buildBreeding(cow, fields))];
});

const arbitraryCalvingDay = buildDayArbitrary('2025-09-01', 550);

test('a cow that is due has exactly one current span on any day', () => {
  const property = fc.property(arbitraryFamily, arbitraryCalvingDay, (family, day) => {
    const herd = buildHerdView(family);
    const spans = listDueSpans(herd, herd.getRecord(family[0].id));
    fc.pre(spans.length > 0);
    const currentSpans = spans.filter(
      (span) => span.currentFrom <= day && day <= span.currentUntil,
    );
    assert.deepEqual(currentSpans, [selectDueSpan(spans, day)]);
  });
  fc.assert(property, RULE_RUNS);
});

test('a bred cow with no open check and no calf is always due', () => {
  const property = fc.property(arbitraryFamily, ([cow, ...allBreedings]) => {
    const breedings = allBreedings.filter(({ fields }) => fields.status !== 'open');
    const herd = buildHerdView([cow, ...breedings]);
    assert.equal(listDueSpans(herd, herd.getRecord(cow.id)).length > 0, breedings.length > 0);
  });
  fc.assert(property, RULE_RUNS);
});

test('a birth matches a breeding exactly when one that is not open was served 150–330 days before', () => {
  const property = fc.property(
    arbitraryFamily,
    arbitraryCalvingDay,
    ([cow, ...breedings], birthDate) => {
      const eligibleIds = breedings
        .filter(({ fields }) => fields.status !== 'open')
        .filter(({ fields }) => fields.date <= addDays(birthDate, -150))
        .filter(({ fields }) => (fields.exposureEnd ?? fields.date) >= addDays(birthDate, -330))
        .map(({ id }) => id);
      const match = findMatchingBreeding(buildHerdView([cow, ...breedings]), cow.id, birthDate);
      assert.ok(match ? eligibleIds.includes(match.id) : eligibleIds.length === 0);
    },
  );
  fc.assert(property, RULE_RUNS);
});

test('the due list and Home’s count agree with the rules, with each cow once', async () => {
  const property = fc.asyncProperty(
    fc.array(arbitraryFamily, { minLength: 5 }),
    arbitraryCalvingDay,
    async (families, today) => {
      const view = buildHerdView(families.flat());
      const expectedSpans = view
        .listRecords('cows')
        .flatMap((cow) => selectDueSpan(listDueSpans(view, cow), today) ?? []);
      const expectedSoon = expectedSpans.filter(
        (span) => span.firstDay <= addDays(today, 30) && span.lastDay >= addDays(today, -47),
      );
      const herd = await createLocalHerd({ today, records: families.flat() });
      const dueCows = await herd.runQuery(listDueCows);
      assert.deepEqual(
        dueCows.map((cow) => cow.due.breedingId).sort(),
        expectedSpans.map((span) => span.breedingId).sort(),
      );
      assert.equal(await herd.runQuery(countCowsDueSoon), expectedSoon.length);
    },
  );
  await fc.assert(property, STORE_RUNS);
});

test('after any saves and deletes, a lot holds its stock less the breedings that name it', async () => {
  const stockCount = 2;
  const cow = buildCow('101');
  const lots = [buildStockedLot(stockCount), buildStockedLot(stockCount)];
  const arbitraryStep = fc.record({
    id: fc.constantFrom(...Array.from({ length: 5 }, createId)),
    lotId: fc.constantFrom(null, ...lots.map(([lot]) => lot.id)),
    isDelete: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(arbitraryStep, { minLength: 10 }), async (steps) => {
    const herd = await createLocalHerd({ records: [cow, ...lots.flat()] });
    const lotIdsByBreeding = new Map();
    const countUses = (lotId) => [...lotIdsByBreeding.values()].filter((id) => id === lotId).length;
    for (const { id, lotId, isDelete } of steps) {
      const input = { id, values: buildBreeding(cow, { lotId }).fields };
      const needsStraw = lotId && lotId !== lotIdsByBreeding.get(id);
      if (isDelete && lotIdsByBreeding.has(id)) {
        await herd.runCommand(deleteBreeding, { id });
        lotIdsByBreeding.delete(id);
      } else if (needsStraw && countUses(lotId) === stockCount) {
        await assert.rejects(herd.runCommand(saveBreeding, input), /No straws left in this lot/);
      } else {
        await herd.runCommand(saveBreeding, input);
        lotIdsByBreeding.set(id, lotId);
      }
    }
    for (const lot of await herd.runQuery(listLots)) {
      assert.equal(lot.balance, stockCount - countUses(lot.id));
    }
  });
  await fc.assert(property, STORE_RUNS);
});

test('after any edits of a group, each selected cow has one breeding with the group’s end date', async () => {
  const bull = buildBull('B1');
  const cows = ['1', '2', '3', '4'].map((tag) => buildCow(tag));
  const group = buildGroup(bull);
  const arbitraryEdit = fc.record({
    cowIds: fc.subarray(
      cows.map((cow) => cow.id),
      { minLength: 1 },
    ),
    end: buildDayArbitrary(group.fields.start, 3),
  });
  const property = fc.asyncProperty(fc.array(arbitraryEdit, { minLength: 1 }), async (edits) => {
    const herd = await createLocalHerd({ records: [bull, ...cows] });
    for (const [index, edit] of edits.entries()) {
      const initialCowIds = edits[index - 1]?.cowIds;
      await herd.runCommand(saveBreedingGroup, {
        id: group.id,
        values: { ...group.fields, ...edit },
        initialCowIds,
      });
    }
    const { cowIds, end } = edits.at(-1);
    const breedings = await herd.runQuery(listHerdBreedings);
    assert.deepEqual(
      breedings.map(({ cowId, exposureEnd }) => [cowId, exposureEnd]),
      cowIds.map((cowId) => [cowId, end]),
    );
  });
  await fc.assert(property, STORE_RUNS);
});
