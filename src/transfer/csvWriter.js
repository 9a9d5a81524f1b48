import Papa from 'papaparse';
import { roundCell, sortRows } from '../herd/reports/cells.js';
import { buildFileName, buildReportFileName } from './fileNames.js';

// Excel reads a file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses text with a line break. A negative number is no formula.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

function toCsvValue(column, value) {
  const roundedValue = roundCell(column, value);
  return column.decimalCount ? roundedValue?.toFixed(column.decimalCount) : roundedValue;
}

/** The header and rows of a table, with numbers rounded as on screen and days in ISO form. */
export function writeCsv({ columns, rows }) {
  const lines = [
    columns.map((column) => column.label),
    ...rows.map((row) => columns.map((column) => toCsvValue(column, row[column.key]))),
  ];
  return `${Papa.unparse(lines, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns `{ name, content }` for one of the report's tables, in the order of `sort`. */
export function buildReportCsv(report, table, sort) {
  const tableTitle = table === report.tables[0] ? null : table.title;
  return {
    name: buildReportFileName(report, 'csv', tableTitle),
    content: BYTE_ORDER_MARK + writeCsv({ ...table, rows: sortRows(table.rows, sort) }),
  };
}

export function buildCalvingDataCsv(calvingData) {
  const { herdName, title, today } = calvingData;
  return {
    name: buildFileName([herdName, title, today], 'csv'),
    content: BYTE_ORDER_MARK + writeCsv(calvingData),
  };
}
