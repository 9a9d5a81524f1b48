import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { formatNumber } from '../../src/herd/numbers.js';
import { computeMppa } from '../../src/herd/ratios.js';
import { getExplanation } from '../../src/store/queries/explanations.js';
import { TODAY, WORKED_RECORDS } from './workedHerd.js';

const { runQuery } = await createLocalHerd({ records: WORKED_RECORDS, today: TODAY });

function explainFigure(tag, figure) {
  const { id } = WORKED_RECORDS.find((record) => record.fields.tag === tag);
  return runQuery(getExplanation, { animalId: id, figure });
}

const FORMULAS = [
  ['507', 'adjustedWeaningWeight', '70 + (370 − 70) ÷ 150 × 205 = 480 lb'],
  ['508', 'adjustedWeaningWeight', '75 + (600 − 75) ÷ 205 × 205 = 600 lb'],
  ['502', 'weaningRatio', '500 ÷ 550 × 100 = 91'],
  ['502', 'damAdjustedWeight', '500 + 54 = 554 lb'],
  ['502', 'damAdjustedRatio', '554 ÷ 568 × 100 = 98'],
  ['501', 'adjustedYearlingWeight', '600 + (880 − 600) ÷ 160 × 160 = 880 lb'],
  ['501', 'yearlingRatio', '880 ÷ 800 × 100 = 110'],
  ['1', 'averageWeaningRatio', '(109.1) ÷ 1 = 109'],
  ['1', 'mppa', '100 + 0.4 × 1 ÷ (1 + 0.4 × 0) × (105.63 − 100) = 102.3'],
  ['1', 'calvingInterval', '(370) ÷ 1 = 370 days'],
];

for (const [tag, figure, expectedFormula] of FORMULAS) {
  test(`${figure} of ${tag} is explained with the animal’s own numbers`, async () => {
    assert.equal((await explainFigure(tag, figure)).formula, expectedFormula);
  });
}

const MISSING_REASONS = [
  ['401', 'adjustedWeaningWeight', /No weaning weight/],
  ['507', 'weaningRatio', /150 days, outside 160–250/],
  ['508', 'damAdjustedWeight', /The dam, 8, has no birth date/],
  ['503', 'adjustedYearlingWeight', /No yearling weight/],
  ['3', 'mppa', /Twins, embryo calves/],
  ['6', 'averageWeaningRatio', /no calves/],
  ['3', 'calvingInterval', /needs two calvings, and she has one/],
];

for (const [tag, figure, expectedReason] of MISSING_REASONS) {
  test(`the missing ${figure} of ${tag} has a reason`, async () => {
    assert.match((await explainFigure(tag, figure)).missingReason, expectedReason);
  });
}

const MPPA_EXAMPLES = [
  [[110], '104.0'],
  [[104, 106, 108], '104.0'],
  [[90, 91, 92, 93, 94], '93.8'],
];

for (const [ratios, expectedMppa] of MPPA_EXAMPLES) {
  test(`ratios of ${ratios.join(', ')} give an MPPA of ${expectedMppa}`, () => {
    assert.equal(formatNumber(computeMppa(ratios), 1), expectedMppa);
  });
}
