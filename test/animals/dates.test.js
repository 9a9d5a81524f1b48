import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  formatDay,
  getAgeInYears,
  toLocalDate,
  toLocalDay,
} from '../../src/herd/dates.js';
import { formatSeason, getSeason, getSeasonRange } from '../../src/herd/seasons.js';

const INSTANTS = ['2026-02-08T02:00:00Z', '2026-02-08T20:00:00Z'];
const EXPECTED_DAYS_BY_TIME_ZONE = {
  UTC: ['2026-02-08', '2026-02-08'],
  'Pacific/Auckland': ['2026-02-08', '2026-02-09'],
  'America/Los_Angeles': ['2026-02-07', '2026-02-08'],
};
const dayArbitrary = fc
  .integer({ min: 0, max: 20_000 })
  .map((offset) => addDays('1990-01-01', offset));

for (const [timeZone, expectedDays] of Object.entries(EXPECTED_DAYS_BY_TIME_ZONE)) {
  describe(`dates in ${timeZone}`, () => {
    before(() => {
      process.env.TZ = timeZone;
    });

    test('the day of an instant is the local day', () => {
      assert.deepEqual(
        INSTANTS.map((instant) => toLocalDay(new Date(instant))),
        expectedDays,
      );
    });

    test('ages in days match the Clemson Extension examples', () => {
      assert.equal(countDaysBetween('1995-11-15', '1996-07-01'), 229);
      assert.equal(countDaysBetween('1995-01-25', '1996-03-05'), 405);
    });

    test('a daylight-saving change does not alter a day count', () => {
      for (const [startDay, endDay] of [
        ['2025-03-08', '2025-03-10'],
        ['2025-04-05', '2025-04-07'],
        ['2025-09-27', '2025-09-29'],
        ['2025-11-01', '2025-11-03'],
      ]) {
        assert.equal(countDaysBetween(startDay, endDay), 2);
        assert.equal(addDays(startDay, 2), endDay);
      }
    });

    test('a day is formatted as the same calendar day', () => {
      assert.equal(formatDay('2026-02-08'), 'Feb 8, 2026');
    });

    test('age in years increases on the birthday', () => {
      assert.equal(getAgeInYears('2020-03-01', '2026-02-28'), 5);
      assert.equal(getAgeInYears('2020-03-01', '2026-03-01'), 6);
    });

    test('property: a day survives a round trip through a local Date', () => {
      fc.assert(
        fc.property(dayArbitrary, (day) => toLocalDay(toLocalDate(day)) === day),
        { seed: 1 },
      );
    });

    test('the default season is the calendar year', () => {
      const settings = { seasonStartMonth: 1 };
      assert.equal(formatSeason(getSeason('2025-12-31', settings), settings), '2025');
      assert.equal(formatSeason(getSeason('2026-01-01', settings), settings), '2026');
    });

    test('a season that starts in September spans New Year', () => {
      const settings = { seasonStartMonth: 9 };
      assert.equal(formatSeason(getSeason('2026-08-31', settings), settings), '2025–26');
      assert.equal(formatSeason(getSeason('2026-09-01', settings), settings), '2026–27');
    });

    test('property: a day is within the range of its season', () => {
      fc.assert(
        fc.property(dayArbitrary, fc.integer({ min: 1, max: 12 }), (day, seasonStartMonth) => {
          const settings = { seasonStartMonth };
          const { firstDay, lastDay } = getSeasonRange(getSeason(day, settings), settings);
          return firstDay <= day && day <= lastDay;
        }),
        { seed: 2 },
      );
    });
  });
}
