import { range, sumBy } from 'es-toolkit';
import { formatCount, formatNumber } from '../numbers.js';
import { getField } from '../records.js';
import { formatSeason } from '../seasons.js';
import { listCalfRows } from './calfRows.js';
import { AVERAGE_COLUMNS, averageCalves, buildCalfTable, listAverageNotes } from './calfTables.js';
import { defineTextColumn } from './columns.js';
import { BENCHMARK_SOURCE, countWhere } from './figures.js';
import { listHerdRates } from './herdRates.js';

const CHART_SEASON_COUNT = 5;
const SEX_LABELS = getField('calves', 'sex').choices;

/** The keys of a season's contemporary groups, as `computeAdjustedWeights` gives them. */
export function listSeasonGroupKeys(season) {
  return Object.keys(SEX_LABELS).map((sex) => `${season}:${sex}`);
}

/** `season` and the seasons before it that its chart shows, oldest first. */
export function listChartSeasons(season) {
  return range(season - CHART_SEASON_COUNT + 1, season + 1);
}

function buildChart({ herd, season, groupTotals }) {
  const bars = listChartSeasons(season).flatMap((chartSeason) => {
    const totals = listSeasonGroupKeys(chartSeason).flatMap(
      (groupKey) => groupTotals.get(groupKey)?.weaning ?? [],
    );
    const calfCount = sumBy(totals, (total) => total.count);
    if (calfCount === 0) return [];
    const value = sumBy(totals, (total) => total.sum) / calfCount;
    return [{ label: formatSeason(chartSeason, herd.settings), value, text: formatNumber(value) }];
  });
  return { title: 'Average 205-day weight by season (lb)', bars };
}

function buildSexTable(rows) {
  const sexRows = Object.values(SEX_LABELS).map((sex) => ({
    id: sex,
    sex,
    ...averageCalves(rows.filter((row) => row.sex === sex)),
  }));
  return {
    title: 'By sex',
    columns: [defineTextColumn('sex', 'Sex'), ...AVERAGE_COLUMNS],
    rows: sexRows.filter((row) => row.calfCount > 0),
    totals: { sex: 'All', ...averageCalves(rows) },
  };
}

function describeOtherCalves({ season, calves, exposures }) {
  const isOfSeason = (calf) => calf.season === season;
  const otherCount =
    calves.length - sumBy(exposures, (exposure) => countWhere(exposure.calves, isOfSeason));
  if (exposures.length === 0 || otherCount === 0) return null;
  const otherCalves = formatCount(otherCount, 'other calf', 'other calves');
  return `Rates per cow exposed leave out ${otherCalves} with no breeding for this season.`;
}

function buildSections({ source, rows, sireKey }) {
  return {
    figures: listHerdRates(source),
    chart: buildChart(source),
    tables: [buildCalfTable(rows), buildSexTable(rows)],
    notes: [
      `Benchmarks: ${BENCHMARK_SOURCE}.`,
      sireKey && 'The rates and the chart are the whole herd’s.',
      describeOtherCalves(source),
      ...listAverageNotes(rows),
    ],
    hasFiguresWithoutRows: source.exposures.length > 0,
  };
}

export const CALF_CROP = {
  title: 'Calf crop',
  summaryNames: ['calves', 'exposures'],
  listRows: listCalfRows,
  buildSections,
};
