import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readBars, readFigures, readRows, readTotals, runReport } from './reportReaders.js';
import { NORTH_FORK, WORKED_RECORDS } from './workedHerd.js';

const calfCrop = await runReport('calf-crop', WORKED_RECORDS);
const sireSummary = await runReport('sire-summary', WORKED_RECORDS);
const breeding = await runReport('breeding', WORKED_RECORDS);
const calving = await runReport('calving', WORKED_RECORDS);
const ranking = await runReport('cow-ranking', WORKED_RECORDS);

describe('calf crop', () => {
  test('rates count the cow sold open, the stillbirth and both twins', () => {
    // Weaned pounds: 600 + 500 + 450 + 450 + 550 + 370 = 2,920.
    assert.deepEqual(readFigures(calfCrop), {
      Pregnant: ['85.7%', '6 of 7'],
      Calved: ['85.7%', '6 of 7'],
      Weaned: ['85.7%', '6 of 7'],
      'Death loss': ['12.5%', '1 of 8'],
      'Weaned per cow exposed': ['417 lb', '2,920 lb, 7 cows'],
    });
  });

  test('rates carry the published benchmarks', () => {
    const benchmarks = calfCrop.figures.map((figure) => figure.benchmark);
    assert.deepEqual(benchmarks, ['93.7%', '93.1%', '91.0%', undefined, '502 lb']);
  });

  test('notes name the benchmarks’ source and the excluded calves', () => {
    assert.deepEqual(calfCrop.notes, [
      'Benchmarks: North Dakota State University’s CHAPS herds, 2018.',
      'Rates per cow exposed leave out 1 other calf with no breeding for this season.',
      '205-day averages leave out 1 calf weighed outside 160–250 days.',
    ]);
  });

  test('each calf is rated within its sex', () => {
    // Heifers average 550 at weaning and 800 as yearlings; steers average 500.
    // Calf 507: 70 + 300 ÷ 150 × 205 = 480. Calf 502's dam is two, which adds 54.
    const keys = [
      'tag',
      'adjustedWeaningWeight',
      'weaningRatio',
      'damAdjustedWeight',
      'adjustedYearlingWeight',
      'yearlingRatio',
      'remarks',
    ];
    assert.deepEqual(readRows(calfCrop.tables[0], keys), [
      ['501', '600', '109', '600', '880', '110', ''],
      ['502', '500', '91', '554', '720', '90', ''],
      ['503', '450', '90', '450', '—', '—', 'Twin'],
      ['504', '450', '90', '450', '—', '—', 'Twin'],
      ['505', '550', '100', '550', '—', '—', 'Embryo'],
      ['507', '480', '—', '480', '—', '—', 'Weaned at 150 days'],
      ['508', '600', '120', '—', '—', '—', '205-day estimated'],
      ['—', '—', '—', '—', '—', '—', ''],
    ]);
  });

  test('averages by sex skip blanks and out-of-range weanings', () => {
    // Heifers: birth 298 ÷ 4 = 74.5, weaning 2,020 ÷ 4 = 505, with age of dam 1,704 ÷ 3 = 568.
    assert.deepEqual(readRows(calfCrop.tables[1]), [
      ['Bull', '1', '—', '—', '—', '—', '—', '—', '—', '—', '0'],
      ['Heifer', '4', '550', '100', '568', '800', '100', '75', '505', '1.3', '3'],
      ['Steer', '3', '500', '100', '450', '—', '—', '61', '500', '1.0', '3'],
    ]);
  });

  test('the chart shows each season that has weaning weights', () => {
    assert.deepEqual(readBars(calfCrop), [['2025', '525']]);
  });
});

describe('sire summary', () => {
  test('has one row for each sire, highest ratio first', () => {
    // North Fork's ease is 1.0 because the stillbirth's score of 5 is not averaged.
    assert.deepEqual(readRows(sireSummary.tables[0]), [
      ['Unknown sire', '1', '600', '120', '—', '—', '—', '—', '600', '—', '1'],
      ['Ridge Line', '3', '550', '100', '568', '800', '100', '76', '550', '1.3', '3'],
      ['North Fork', '4', '450', '90', '450', '—', '—', '64', '423', '1.0', '2'],
    ]);
  });

  test('totals average the calves, not the sires', () => {
    // 205-day 3,150 ÷ 6; with age of dam 2,604 ÷ 5; birth 420 ÷ 6; weaning 3,520 ÷ 7; ease 7 ÷ 6.
    const expectedTotals = ['8', '525', '100', '521', '800', '100', '70', '503', '1.2', '6'];
    assert.deepEqual(readTotals(sireSummary.tables[0]), ['All sires', ...expectedTotals]);
  });

  test('leads with the season’s averages', () => {
    assert.deepEqual(readFigures(sireSummary), {
      Calves: ['8', 'By 2 sires'],
      '205-day weight': ['525 lb', '6 weighed'],
      'Birth weight': ['70 lb', '6 weighed'],
      'Calving ease': ['1.2', '1 is no help'],
    });
  });

  test('a sire filter lists his calves with unchanged ratios', async () => {
    const report = await runReport('sire-summary', WORKED_RECORDS, { sireKey: NORTH_FORK.id });
    assert.deepEqual(readRows(report.tables[0], ['tag', 'weaningRatio']), [
      ['503', '90'],
      ['504', '90'],
      ['507', '—'],
      ['—', '—'],
    ]);
  });
});

describe('breeding', () => {
  const [breedingTable, methodTable, sireTable, technicianTable] = breeding.tables;

  test('each breeding has its result and dates', () => {
    const keys = ['cow', 'method', 'result', 'projectedCalving', 'calvingDate'];
    assert.deepEqual(readRows(breedingTable, keys), [
      ['1', 'AI', 'Calved', 'Mar 1, 2025', 'Mar 1, 2025'],
      ['1', 'Natural', 'Already bred', 'May 15, 2025', '—'],
      ['2', 'AI', 'Calved', 'Mar 1, 2025', 'Feb 25, 2025'],
      ['3', 'AI', 'Did not take', 'Mar 1, 2025', '—'],
      ['3', 'Natural', 'Calved', 'May 15, 2025', 'Mar 25, 2025'],
      ['4', 'Embryo', 'Calved', 'Mar 8, 2025', 'Mar 3, 2025'],
      ['5', 'Natural', 'Calved', 'May 15, 2025', 'Apr 15, 2025'],
      ['6', 'Natural', 'Open', 'May 15, 2025', '—'],
      ['7', 'Natural', 'Calved', 'May 15, 2025', 'May 6, 2025'],
    ]);
  });

  test('each cow is exposed once, and each service counts for conception', () => {
    assert.deepEqual(readFigures(breeding), {
      'Cows exposed': ['7', '9 breedings'],
      Conception: ['75.0%', '6 of 8'],
    });
  });

  test('conception by method skips the clean-up bull’s pregnant cow', () => {
    assert.deepEqual(readRows(methodTable), [
      ['AI', '66.7', '2', '3', '0', '3'],
      ['Embryo', '100.0', '1', '1', '0', '1'],
      ['Natural', '75.0', '3', '4', '0', '5'],
    ]);
  });

  test('conception by sire covers bulls and typed names', () => {
    assert.deepEqual(readRows(sireTable), [
      ['North Fork', '75.0', '3', '4', '0', '5'],
      ['Ridge Line', '75.0', '3', '4', '0', '4'],
    ]);
  });

  test('conception by technician ignores letter case', () => {
    assert.deepEqual(readRows(technicianTable), [
      ['Crew', '100.0', '2', '2', '0', '2'],
      ['Vet', '50.0', '1', '2', '0', '2'],
    ]);
  });
});

describe('calving', () => {
  test('twins are one calving, and a stillbirth is a calving and a loss', () => {
    assert.deepEqual(readFigures(calving), {
      Calvings: ['7', '8 calves'],
      Assisted: ['33.3%', '2 of 6'],
      Twins: ['14.3%', '1 of 7'],
      'Death loss': ['12.5%', '1 of 8'],
    });
  });

  test('day 1 is the third mature cow’s calving', () => {
    assert.match(calving.chart.caption, /^Day 1 is Mar 25, 2025\./);
  });

  test('days 22, 43 and 64 each start a period', () => {
    assert.deepEqual(readRows(calving.tables[1]), [
      ['1–21', '4', '57.1', '57.1', '63.2'],
      ['22–42', '1', '14.3', '71.4', '87.6'],
      ['43–63', '1', '14.3', '85.7', '96.1'],
      ['Later', '1', '14.3', '100.0', '—'],
    ]);
  });

  test('calves are listed by birth, an embryo calf with its donor and recipient', () => {
    assert.deepEqual(readRows(calving.tables[0], ['tag', 'dam', 'recipient']).slice(0, 3), [
      ['502', '2', '—'],
      ['501', '1', '—'],
      ['505', '1', '4'],
    ]);
  });
});

describe('cow ranking', () => {
  test('ranks the cows still here by MPPA, without twins and embryo calves', () => {
    // Cow 1: 100 + 0.4 × (600 ÷ 568 × 100 − 100) = 102.3. Cow 2: 554 ÷ 568 gives 99.0.
    // Cow 8 is of unknown age, so her steer gets no addition: 600 ÷ 500 gives 108.0.
    const keys = ['tag', 'rank', 'mppa', 'averageWeaningRatio', 'calvingInterval', 'age', 'flags'];
    assert.deepEqual(readRows(ranking.tables[0], keys), [
      ['8', '1', '108.0', '120', '—', '—', 'Open, Late'],
      ['1', '2', '102.3', '109', '370', '7', ''],
      ['2', '3', '99.0', '91', '—', '3', ''],
      ['3', '—', '—', '—', '—', '7', ''],
      ['4', '—', '—', '—', '—', '7', ''],
      ['5', '—', '—', '—', '—', '7', 'Lost calf'],
      ['7', '—', '—', '—', '—', '7', ''],
    ]);
  });

  test('counts the cows under each flag', () => {
    assert.deepEqual(readFigures(ranking), {
      Ranked: ['3', 'of 7 cows'],
      Open: ['1', 'of 7 cows'],
      Late: ['1', 'of 7 cows'],
      'Lost her calf': ['1', 'of 7 cows'],
    });
  });

  test('the cull list holds only flagged cows', () => {
    assert.deepEqual(readRows(ranking.tables[1], ['tag']).flat(), ['8', '5']);
  });
});
