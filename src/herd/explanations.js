import { mapValues, mean } from 'es-toolkit';
import { deriveCalfFigures, formatOperand } from './calfExplanations.js';
import { listBorneCalves, listCalvingIntervals, listCalvings } from './calvings.js';
import { formatDay } from './dates.js';
import { formatCount, formatNumber, NOT_RECORDED } from './numbers.js';
import { computeCowProductivity, listCountedWeanings } from './productivity.js';
import { REPEATABILITY } from './ratios.js';

export const FIGURE_LABELS = {
  adjustedWeaningWeight: 'Adjusted 205-day weight',
  weaningRatio: 'Weaning ratio',
  damAdjustedWeight: 'Adjusted 205-day weight with age of dam',
  damAdjustedRatio: 'Weaning ratio with age of dam',
  adjustedYearlingWeight: 'Adjusted 365-day weight',
  yearlingRatio: 'Yearling ratio',
  averageWeaningRatio: 'Average weaning ratio',
  mppa: 'MPPA',
  calvingInterval: 'Calving interval',
};

const UNCOUNTED_CALVES =
  'Twins, embryo calves, grafted calves and calves with no ratio are left out.';

function formatMeanFormula(values, result) {
  return `(${values.map(formatOperand).join(' + ')}) ÷ ${values.length} = ${result}`;
}

function describeMissingRatios(calfCount) {
  if (calfCount === 0) return 'She has no calves recorded.';
  return `None of her calves has a weaning ratio that counts. ${UNCOUNTED_CALVES}`;
}

function explainAverageRatio({ weaningRatios, averageWeaningRatio }, calfCount) {
  if (averageWeaningRatio === null) return { missingReason: describeMissingRatios(calfCount) };
  const value = formatNumber(averageWeaningRatio);
  return {
    value,
    inputs: { 'Calves that count': `${weaningRatios.length} of ${calfCount}` },
    formula: formatMeanFormula(weaningRatios, value),
    notes: weaningRatios.length < calfCount ? [UNCOUNTED_CALVES] : [],
  };
}

function explainMppa({ damAdjustedRatios, mppa }, calfCount) {
  if (mppa === null) return { missingReason: describeMissingRatios(calfCount) };
  const value = formatNumber(mppa, 1);
  const count = damAdjustedRatios.length;
  const meanRatio = formatNumber(mean(damAdjustedRatios), 2);
  return {
    value,
    inputs: {
      'Calves that count': `${count} of ${calfCount}`,
      'Ratios with age of dam': damAdjustedRatios.map(formatOperand).join(', '),
      'Their average': meanRatio,
    },
    formula: `100 + ${REPEATABILITY} × ${count} ÷ (1 + ${REPEATABILITY} × ${count - 1}) × (${meanRatio} − 100) = ${value}`,
    notes: [
      'Most probable producing ability is the ratio to expect of her next calf. The more calves she has weaned, the more her own record counts.',
      ...(count < calfCount ? [UNCOUNTED_CALVES] : []),
    ],
  };
}

function explainCalvingInterval(calvings) {
  const intervals = listCalvingIntervals(calvings);
  if (intervals.length === 0) {
    const recordedCount = calvings.length === 0 ? 'none' : 'one';
    return { missingReason: `An interval needs two calvings, and she has ${recordedCount}.` };
  }
  const value = formatCount(mean(intervals), 'day');
  const inputs = intervals.map((dayCount, index) => [
    `${formatDay(calvings[index].date)} to ${formatDay(calvings[index + 1].date)}`,
    formatCount(dayCount, 'day'),
  ]);
  return {
    value,
    inputs: Object.fromEntries(inputs),
    formula: formatMeanFormula(intervals, value),
  };
}

function deriveCowFigures(herd, cow, groupTotals) {
  const productivity = computeCowProductivity(listCountedWeanings(herd, cow.id), groupTotals);
  const calfCount = listBorneCalves(herd, cow.id).length;
  return {
    averageWeaningRatio: explainAverageRatio(productivity, calfCount),
    mppa: explainMppa(productivity, calfCount),
    calvingInterval: explainCalvingInterval(listCalvings(herd, cow.id)),
  };
}

/**
 * Explains each computed figure of a cow or calf, keyed as in `FIGURE_LABELS`. An explanation is
 * `{ title, value, inputs, notes }` with either a `formula` or a `missingReason`, all as text.
 */
export function explainFigures(herd, animal, groupTotals) {
  const deriveFigures = animal.table === 'calves' ? deriveCalfFigures : deriveCowFigures;
  return mapValues(deriveFigures(herd, animal, groupTotals), (explanation, figure) => ({
    title: FIGURE_LABELS[figure],
    value: NOT_RECORDED,
    inputs: {},
    notes: [],
    ...explanation,
  }));
}
