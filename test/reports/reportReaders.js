import { createLocalHerd } from '../../dev/localHerd.js';
import { formatCell, formatTotal } from '../../src/herd/reports/cells.js';
import { getReport } from '../../src/store/queries/reports.js';
import { SEASON, TODAY } from './workedHerd.js';

/** Runs a report on `records` through the phone's store. */
export async function runReport(type, records, options = {}) {
  const { season = SEASON, today = TODAY, sireKey, settings } = options;
  const { runQuery } = await createLocalHerd({ records, today, settings });
  return runQuery(getReport, { type, season, sireKey });
}

function selectColumns(table, keys) {
  return keys?.map((key) => table.columns.find((column) => column.key === key)) ?? table.columns;
}

/** The text of each row, for the columns in `keys` or for all of them. */
export function readRows(table, keys) {
  const columns = selectColumns(table, keys);
  return table.rows.map((row) => columns.map((column) => formatCell(column, row[column.key])));
}

export function readTotals(table, keys) {
  return selectColumns(table, keys).map((column) => formatTotal(column, table.totals));
}

export function readFigures(report) {
  return Object.fromEntries(report.figures.map(({ label, value, note }) => [label, [value, note]]));
}

export function readBars(report) {
  return report.chart?.bars.map(({ label, text }) => [label, text]);
}

/** All of the text that a report shows. */
export function readReport(report) {
  return {
    figures: report.figures,
    notes: report.notes,
    sires: report.sires.map((sire) => sire.label),
    bars: readBars(report),
    tables: report.tables.map((table) => [...readRows(table), readTotals(table)]),
  };
}
