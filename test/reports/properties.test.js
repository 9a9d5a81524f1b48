import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupBy, meanBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { createLocalHerd } from '../../dev/localHerd.js';
import { REPORT_TYPES } from '../../src/herd/reports/reportTypes.js';
import { buildWholeHerdReport } from '../../src/herd/reports/wholeHerdReport.js';
import { getReport } from '../../src/store/queries/reports.js';
import { buildHerdView } from '../support/records.js';
import { arbitraryRecords } from './arbitraryHerd.js';
import { readReport } from './reportReaders.js';
import { SEASON, TODAY } from './workedHerd.js';

const TYPES = Object.keys(REPORT_TYPES);
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

function assertForAllHerds(assertHerd) {
  return fc.assert(fc.asyncProperty(arbitraryRecords, assertHerd), { seed: 4, numRuns: 60 });
}

function buildFromRecords(type, records) {
  return buildWholeHerdReport(buildHerdView(records), { type, season: SEASON, today: TODAY });
}

/** Ids are time-ordered, so entering the records in reverse also reverses their ids. */
function reverseEntryOrder(records) {
  const newIds = new Map(records.map(({ id }, index) => [id, records.at(-1 - index).id]));
  const json = JSON.stringify(records).replace(UUID_PATTERN, (id) => newIds.get(id));
  return JSON.parse(json).reverse();
}

test('each contemporary group’s unrounded ratios average 100', () =>
  assertForAllHerds((records) => {
    const { rows } = buildFromRecords('calf-crop', records).tables[0];
    for (const key of ['weaningRatio', 'yearlingRatio']) {
      const ratedRows = rows.filter((row) => row[key] !== null);
      for (const groupRows of Object.values(groupBy(ratedRows, (row) => row.sex))) {
        assert.ok(Math.abs(meanBy(groupRows, (row) => row[key]) - 100) < 1e-9);
      }
    }
  }));

test('the sires’ calves add up to the calf crop', () =>
  assertForAllHerds((records) => {
    const sireRows = buildFromRecords('sire-summary', records).tables[0].rows;
    const calfRows = buildFromRecords('calf-crop', records).tables[0].rows;
    assert.equal(
      sumBy(sireRows, (row) => row.calfCount),
      calfRows.length,
    );
  }));

test('the order in which records were entered changes no report', () =>
  assertForAllHerds((records) => {
    const reversedRecords = reverseEntryOrder(records);
    for (const type of TYPES) {
      const expected = readReport(buildFromRecords(type, records));
      assert.deepEqual(readReport(buildFromRecords(type, reversedRecords)), expected);
    }
  }));

test('the phone’s cached summaries give the same reports as the whole herd', () =>
  assertForAllHerds(async (records) => {
    const { runQuery } = await createLocalHerd({ records, today: TODAY });
    for (const type of TYPES) {
      const expected = readReport(buildFromRecords(type, records));
      assert.deepEqual(readReport(await runQuery(getReport, { type, season: SEASON })), expected);
    }
  }));

test('no report shows NaN, Infinity or undefined', () =>
  assertForAllHerds((records) => {
    for (const type of TYPES) {
      const text = JSON.stringify(readReport(buildFromRecords(type, records)));
      assert.doesNotMatch(text, /NaN|Infinity|undefined|null/);
    }
  }));
