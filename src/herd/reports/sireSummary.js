import { formatCount, formatNumber, formatWeight } from '../numbers.js';
import { listCalfRows } from './calfRows.js';
import { AVERAGE_COLUMNS, averageCalves, buildCalfTable, listAverageNotes } from './calfTables.js';
import { sortRows } from './cells.js';
import { defineTextColumn } from './columns.js';
import { countWhere } from './figures.js';
import { groupBySire } from './sires.js';

const MAX_CHART_SIRE_COUNT = 8;
const SIRE_COLUMNS = [defineTextColumn('sire', 'Sire'), ...AVERAGE_COLUMNS];

/** Highest weaning ratio first. */
function listSireRows(calfRows) {
  const sireRows = groupBySire(calfRows).map(({ key, label, rows }) => ({
    id: key,
    sireKey: key,
    sire: label,
    ...averageCalves(rows),
  }));
  return sortRows(sireRows, { key: 'weaningRatio', isDescending: true });
}

function buildChart(sireRows, selectedSireKey) {
  const ratedRows = sireRows.filter((row) => row.weaningRatio !== null);
  const chartRows = ratedRows.filter(
    (row, index) => index < MAX_CHART_SIRE_COUNT || row.sireKey === selectedSireKey,
  );
  const omittedCount = ratedRows.length - chartRows.length;
  const omission = omittedCount > 0 ? ` Not shown: ${formatCount(omittedCount, 'more sire')}.` : '';
  return {
    title: 'Weaning ratio by sire',
    baseline: 100,
    bars: chartRows.map((row) => ({
      label: row.sire,
      value: row.weaningRatio,
      text: formatNumber(row.weaningRatio),
      note: describeWeighedCount(row.weighedCount),
    })),
    caption: `The line is 100, the season’s average.${omission}`,
  };
}

function describeWeighedCount(count) {
  return count === 0 ? 'None weighed yet' : `${formatNumber(count)} weighed`;
}

function listFigures(rows) {
  const averages = averageCalves(rows);
  const sireCount = countWhere(groupBySire(rows), (sire) => sire.isKnown);
  return [
    {
      label: 'Calves',
      value: formatNumber(rows.length),
      note: sireCount === 0 ? 'No sire recorded' : `By ${formatCount(sireCount, 'sire')}`,
      explanation: 'Every calf born in the season, including twins and calves that were lost.',
    },
    {
      label: '205-day weight',
      value: formatWeight(averages.adjustedWeaningWeight),
      note: describeWeighedCount(averages.weighedCount),
      explanation: 'The average adjusted 205-day weight of the calves weaned at 160–250 days.',
    },
    {
      label: 'Birth weight',
      value: formatWeight(averages.birthWeight),
      note: describeWeighedCount(countWhere(rows, (row) => row.birthWeight)),
      explanation: 'The average of the calves that were weighed at birth.',
    },
    {
      label: 'Calving ease',
      value: formatNumber(averages.easeScore, 1),
      note: averages.easeScore === null ? 'None scored' : '1 is no help',
      explanation:
        'The average score, from 1 (no help) to 4 (caesarean). Score 5, abnormal presentation, is left out.',
    },
  ];
}

function buildSections({ allRows, rows, sireKey }) {
  const sireRows = listSireRows(allRows);
  const sireTable = {
    title: 'Sires',
    columns: SIRE_COLUMNS,
    rows: sireRows,
    totals: { sire: 'All sires', ...averageCalves(allRows) },
  };
  return {
    figures: listFigures(rows),
    chart: buildChart(sireRows, sireKey),
    tables: [sireKey ? buildCalfTable(rows) : sireTable],
    notes: listAverageNotes(rows),
  };
}

export const SIRE_SUMMARY = {
  title: 'Sire summary',
  summaryNames: ['calves'],
  listRows: listCalfRows,
  buildSections,
};
