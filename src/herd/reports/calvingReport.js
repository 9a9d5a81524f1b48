import { sum } from 'es-toolkit';
import { formatDay } from '../dates.js';
import { formatCount, formatNumber } from '../numbers.js';
import { listCalfColumns, listCalfRows } from './calfRows.js';
import { buildCalfTable } from './calfTables.js';
import {
  findDayOne,
  getPeriodIndex,
  groupBirths,
  PERIOD_DAYS,
  PERIOD_LABELS,
} from './calvingPeriods.js';
import { sortRows } from './cells.js';
import { defineNumberColumn, defineTextColumn } from './columns.js';
import { isAwaited } from './exposures.js';
import {
  BENCHMARK_SOURCE,
  BENCHMARKS,
  buildRateFigure,
  computePercent,
  countWhere,
  formatPercent,
  markPartial,
} from './figures.js';
import { buildLossFigure } from './herdRates.js';

const UNASSISTED_SCORE = 1;

const BIRTH_COLUMNS = [
  ...listCalfColumns(['tag', 'dam', 'birthDate', 'sex', 'birthWeight', 'easeScore', 'sire']),
  ...listCalfColumns(['status', 'donorTag', 'recipient', 'notes']),
  defineTextColumn('marks', 'Remarks', { isOptional: true }),
];

const PERIOD_COLUMNS = [
  defineTextColumn('period', 'Days'),
  defineNumberColumn('calvingCount', 'Calvings'),
  defineNumberColumn('percent', 'Share (%)', { decimalCount: 1 }),
  defineNumberColumn('cumulativePercent', 'By then (%)', { decimalCount: 1 }),
  defineNumberColumn('benchmarkPercent', 'Benchmark (%)', { decimalCount: 1 }),
];

/** A period that starts after `today` has no percentages. */
function listPeriodRows(calvings, dayOne, today) {
  const counts = PERIOD_LABELS.map(() => 0);
  for (const { date } of calvings) counts[getPeriodIndex(dayOne, date)] += 1;
  const currentIndex = dayOne ? getPeriodIndex(dayOne, today) : 0;
  const computeShare = (count, index) =>
    index > currentIndex ? null : computePercent(count, calvings.length);
  return PERIOD_LABELS.map((period, index) => ({
    id: period,
    period,
    calvingCount: counts[index],
    percent: computeShare(counts[index], index),
    cumulativePercent: computeShare(sum(counts.slice(0, index + 1)), index),
    benchmarkPercent: BENCHMARKS.calvedByPeriodPercents[index],
  }));
}

function listFigures(rows, calvings, isPartial) {
  const countCalvings = (predicate) => countWhere(calvings, ({ births }) => births.some(predicate));
  return [
    {
      label: 'Calvings',
      value: formatNumber(calvings.length),
      note: markPartial(formatCount(rows.length, 'calf', 'calves'), isPartial),
      explanation: 'Calves that one cow bore within two days are one calving. A stillbirth counts.',
    },
    buildRateFigure({
      label: 'Assisted',
      definition: 'Calvings with an ease score of 2 or more, out of the calvings that were scored.',
      count: countCalvings((row) => row.easeScore > UNASSISTED_SCORE),
      total: countCalvings((row) => row.easeScore),
      isPartial,
      emptyNote: 'None scored',
    }),
    buildRateFigure({
      label: 'Twins',
      definition: 'Calvings with more than one calf, out of all calvings.',
      count: countWhere(calvings, ({ births }) => births.length > 1),
      total: calvings.length,
      isPartial,
    }),
    buildLossFigure(rows.map((row) => row.calf)),
  ];
}

function buildSections({ source, allRows, rows }) {
  const dayOne = findDayOne(groupBirths(allRows));
  const calvings = groupBirths(rows);
  const periodRows = listPeriodRows(calvings, dayOne, source.today);
  const isPartial = source.exposures.some((exposure) => isAwaited(exposure, source.today));
  return {
    figures: listFigures(rows, calvings, isPartial),
    chart: {
      title: markPartial(`Calvings by ${PERIOD_DAYS}-day period`, isPartial),
      bars: periodRows.map((row) => ({
        label: row.period,
        value: row.calvingCount,
        text: formatNumber(row.calvingCount),
        note: row.percent === null ? 'Not yet' : formatPercent(row.percent, 0),
      })),
      caption: dayOne && `Day 1 is ${formatDay(dayOne)}. Earlier calves count in the first period.`,
    },
    tables: [
      buildCalfTable(rows, BIRTH_COLUMNS),
      {
        title: 'By period',
        columns: PERIOD_COLUMNS,
        rows: periodRows,
        totals: { period: 'All', calvingCount: calvings.length },
        caption: `Benchmarks: ${BENCHMARK_SOURCE}.`,
      },
    ],
    notes: [],
  };
}

export const CALVING_REPORT = {
  title: 'Calving',
  summaryNames: ['calves', 'exposures'],
  listRows: (source) => sortRows(listCalfRows(source), { key: 'birthDate' }),
  buildSections,
};
