import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { range } from 'es-toolkit';
import { REPORT_TYPES } from '../../src/herd/reports/reportTypes.js';
import { buildBreeding, buildCalf, buildCow } from '../support/records.js';
import { readFigures, readRows, runReport } from './reportReaders.js';

const WEANED = { weanDate: '2025-09-22', weanWeight: 500 };

/** A cow that is due on 2025-03-01, with her calf if `calfFields` is given. */
function buildBredCow(tag, breedingFields, calfFields) {
  const cow = buildCow(String(tag));
  const calves = calfFields ? [buildCalf(cow, calfFields)] : [];
  const fields = { date: '2024-05-22', calfId: calves[0]?.id, ...breedingFields };
  return [cow, ...calves, buildBreeding(cow, fields)];
}

function buildCalvedCows(birthDates) {
  return birthDates.flatMap((birthDate, index) => {
    const cow = buildCow(String(index + 1));
    return [cow, buildCalf(cow, { birthDate })];
  });
}

async function readRates(records, options) {
  return readFigures(await runReport('calf-crop', records, options));
}

async function readFlags(records, options) {
  const report = await runReport('cow-ranking', records, options);
  return readRows(report.tables[0], ['flags']).flat();
}

describe('herd rates', () => {
  test('300 exposed, 37 open, 6 lost at birth and 2 more before weaning', async () => {
    const rates = await readRates([
      ...range(0, 37).flatMap((tag) => buildBredCow(tag, { status: 'open' })),
      ...range(37, 43).flatMap((tag) => buildBredCow(tag, {}, { status: 'stillborn' })),
      ...range(43, 45).flatMap((tag) => buildBredCow(tag, {}, { status: 'died' })),
      ...range(45, 300).flatMap((tag) => buildBredCow(tag, {}, WEANED)),
    ]);
    assert.deepEqual(rates.Pregnant, ['87.7%', '263 of 300']);
    assert.deepEqual(rates.Calved, ['87.7%', '263 of 300']);
    assert.deepEqual(rates.Weaned, ['85.0%', '255 of 300']);
  });

  test('show no number without breedings', async () => {
    const rates = await readRates(buildCalvedCows(['2025-03-01']));
    for (const label of ['Pregnant', 'Calved', 'Weaned', 'Weaned per cow exposed']) {
      assert.deepEqual(rates[label], ['—', 'No breedings recorded']);
    }
  });

  test('count a cow that calved after she was checked open', async () => {
    const rates = await readRates(buildBredCow(1, { status: 'open', calfId: null }, WEANED));
    assert.deepEqual(rates.Pregnant, ['100.0%', '1 of 1']);
  });

  test('count a calf that arrived in the season after its breeding’s', async () => {
    const records = buildBredCow(1, { date: '2025-03-20' }, { birthDate: '2026-01-03' });
    assert.deepEqual((await readRates(records)).Calved, ['100.0%', '1 of 1']);
  });

  test('do not count a weaned calf with no weight as 0 lb', async () => {
    const rates = await readRates([
      ...buildBredCow(1, {}, WEANED),
      ...buildBredCow(2, {}, { weanDate: WEANED.weanDate }),
    ]);
    assert.equal(rates['Weaned per cow exposed'][0], '500 lb');
  });

  test('do not count a death after weaning as a loss', async () => {
    const rates = await readRates(buildBredCow(1, {}, { ...WEANED, status: 'died' }));
    assert.deepEqual(rates['Death loss'], ['0.0%', '0 of 1']);
  });
});

describe('a season under way', () => {
  test('shows no 0% for a calving period that has not started', async () => {
    const records = buildCalvedCows(['2025-03-01']);
    const { chart } = await runReport('calving', records, { today: '2025-03-22' });
    assert.deepEqual(
      chart.bars.map(({ note }) => note),
      ['100%', '0%', 'Not yet', 'Not yet'],
    );
  });

  test('shows no 0% before the first check', async () => {
    assert.deepEqual(await readRates(buildBredCow(1), { today: '2024-07-01' }), {
      Pregnant: ['—', 'None confirmed yet'],
      Calved: ['—', 'None calved yet'],
      Weaned: ['—', 'None weaned yet'],
      'Death loss': ['—', 'No calves yet'],
      'Weaned per cow exposed': ['—', 'No weaning weights yet'],
    });
  });

  test('shows no 0% conception when only repeat services are known', async () => {
    const [cow, breeding] = buildBredCow(1);
    const records = [cow, breeding, buildBreeding(cow, { date: '2024-06-12' })];
    const report = await runReport('breeding', records, { today: '2024-07-01' });
    assert.deepEqual(readFigures(report).Conception, ['—', 'None confirmed yet']);
  });

  const halfCalvedHerd = [...buildBredCow(1, {}, {}), ...buildBredCow(2, { status: 'confirmed' })];

  test('labels only the unfinished rates "so far"', async () => {
    const rates = await readRates(halfCalvedHerd, { today: '2025-03-02' });
    assert.deepEqual(rates.Pregnant, ['100.0%', '2 of 2']);
    assert.deepEqual(rates.Calved, ['50.0%', '1 of 2 so far']);
  });

  test('is final once no cow can still calve', async () => {
    const rates = await readRates(halfCalvedHerd, { today: '2025-06-01' });
    assert.deepEqual(rates.Calved, ['50.0%', '1 of 2']);
  });
});

describe('an empty season', () => {
  for (const type of Object.keys(REPORT_TYPES)) {
    test(`${type} has no figures, chart or rows`, async () => {
      const { figures, chart, tables } = await runReport(type, []);
      assert.deepEqual([figures, chart, tables.map((table) => table.rows)], [[], null, [[]]]);
    });
  }
});

test('a season can span New Year', async () => {
  const records = buildCalvedCows(['2025-08-31', '2025-12-20', '2026-01-10']);
  const report = await runReport('calving', records, { settings: { seasonStartMonth: 9 } });
  assert.equal(report.seasonLabel, '2025–26');
  assert.deepEqual(readRows(report.tables[0], ['dam']).flat(), ['2', '3']);
});

describe('late flags', () => {
  const springDays = ['2025-01-10', '2025-01-11', '2025-01-12'];

  test('start on day 64', async () => {
    const flags = await readFlags(buildCalvedCows([...springDays, '2025-03-15', '2025-03-16']));
    assert.deepEqual(flags.slice(3), ['', 'Late']);
  });

  test('judge a fall herd by its own first day', async () => {
    const fallDays = ['2025-09-01', '2025-09-02', '2025-09-03'];
    const flags = await readFlags(buildCalvedCows([...springDays, ...fallDays]));
    assert.deepEqual(flags.slice(3), ['', '', '']);
  });

  test('spare a cow that calves in December, ahead of the next season', async () => {
    const flags = await readFlags(buildCalvedCows([...springDays, '2025-12-28']));
    assert.equal(flags[3], '');
  });

  test('mark a cow with no calf in the last two seasons', async () => {
    const flags = await readFlags(buildCalvedCows(['2023-03-01', '2024-03-01', '2025-03-01']));
    assert.deepEqual(flags, ['No recent calf', '', '']);
  });

  test('mark an overdue cow', async () => {
    assert.deepEqual(await readFlags(buildBredCow(1), { today: '2025-03-12' }), ['Overdue']);
  });

  test('allow for the normal spread of gestation', async () => {
    assert.deepEqual(await readFlags(buildBredCow(1), { today: '2025-03-11' }), ['']);
  });
});
