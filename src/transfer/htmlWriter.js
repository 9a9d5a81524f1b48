import { escape } from 'es-toolkit';
import { formatDay } from '../herd/dates.js';
import { formatCell, formatTotal, sortRows } from '../herd/reports/cells.js';
import { scaleBars } from '../herd/reports/chartScale.js';
import { buildFileName, buildReportFileName } from './fileNames.js';
import { PRINT_STYLES } from './printStyles.js';

const MAX_PORTRAIT_COLUMN_COUNT = 9;
const MAX_FULL_SIZE_COLUMN_COUNT = 12;
// For cows that are not on the list.
const SPARE_WRITE_IN_ROW_COUNT = 5;

/** All text reaches the page through this function, which escapes it. */
function writeElement(tagName, text, className) {
  const classAttribute = className ? ` class="${className}"` : '';
  return `<${tagName}${classAttribute}>${escape(text ?? '')}</${tagName}>`;
}

function writeEach(items, writeItem) {
  return items.map(writeItem).join('');
}

function writeCells(tagName, columns, getText) {
  return writeEach(columns, (column) => writeElement(tagName, getText(column), column.type));
}

function writeTable({ title, caption, columns, rows, totals }) {
  if (rows.length === 0) return '';
  const writeRow = (row) =>
    `<tr>${writeCells('td', columns, (column) => formatCell(column, row[column.key]))}</tr>`;
  return `${writeElement('h2', title)}
    <table class="${columns.length > MAX_FULL_SIZE_COLUMN_COUNT ? 'dense' : ''}">
      <thead><tr>${writeCells('th', columns, (column) => column.shortLabel ?? column.label)}</tr></thead>
      <tbody>${writeEach(rows, writeRow)}
        <tr class="totals">${writeCells('td', columns, (column) => formatTotal(column, totals))}</tr>
      </tbody>
    </table>${writeElement('p', caption)}`;
}

function writeFigure({ label, value, note, benchmark }) {
  return `<div>${writeElement('b', value)}${writeElement('span', label)}${writeElement('small', note)}
    ${writeElement('small', benchmark && `Benchmark ${benchmark}`)}</div>`;
}

function writeChart({ title, bars, baseline, caption }) {
  const values = bars.map((bar) => bar.value);
  const { baselinePercent, extents } = scaleBars(values, baseline);
  const writeBar = ({ label, text, note }, index) => `<div class="chart-row">
      ${writeElement('span', label, 'chart-label')}
      <div class="track">
        <div class="baseline" style="left: ${baselinePercent}%"></div>
        <div class="bar" style="left: ${extents[index].startPercent}%; width: ${extents[index].lengthPercent}%"></div>
      </div>
      <span class="chart-value">${writeElement('b', text)} ${writeElement('small', note)}</span>
    </div>`;
  return `<div class="chart">
    ${writeElement('h2', title)}${writeEach(bars, writeBar)}${writeElement('p', caption)}</div>`;
}

function writePage({ title, herdName, today, isLandscape, body }) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    ${writeElement('title', title)}
    <style>@page { size: letter ${isLandscape ? 'landscape' : 'portrait'}; margin: 0.45in; }${PRINT_STYLES}</style>
  </head>
  <body>
    <header>${writeElement('h1', title)}${writeElement('span', `${herdName} · ${formatDay(today)}`)}</header>
    ${body}
  </body>
</html>`;
}

/** Returns `{ name, html, isLandscape }` for the whole report. `sort` orders `sortedTable`. */
export function buildReportDocument(report, sortedTable, sort) {
  const [mainTable, ...breakdowns] = report.tables.map((table) =>
    table === sortedTable ? { ...table, rows: sortRows(table.rows, sort) } : table,
  );
  const isLandscape = mainTable.columns.length > MAX_PORTRAIT_COLUMN_COUNT;
  const title = [report.title, report.seasonLabel, report.sireLabel].filter(Boolean).join(' · ');
  const body = `<div class="figures">${writeEach(report.figures, writeFigure)}</div>
    ${writeEach(report.notes, (note) => writeElement('p', note))}
    ${report.chart ? writeChart(report.chart) : ''}
    ${writeEach([...breakdowns, mainTable], writeTable)}`;
  const html = writePage({ ...report, title, isLandscape, body });
  return { name: buildReportFileName(report, 'pdf'), html, isLandscape };
}

export function buildPocketListDocument(pocketList) {
  const { title, herdName, today, writeInLabels } = pocketList;
  const columns = [
    ...pocketList.columns,
    ...writeInLabels.map((label) => ({ label, type: 'blank' })),
  ];
  const rows = [...pocketList.rows, ...Array(SPARE_WRITE_IN_ROW_COUNT).fill({})];
  const writeRow = (row) => `<tr>${writeCells('td', columns, (column) => row[column.key])}</tr>`;
  const body = `<table class="write-in">
    <thead><tr>${writeCells('th', columns, (column) => column.label)}</tr></thead>
    <tbody>${writeEach(rows, writeRow)}</tbody></table>`;
  const html = writePage({ title, herdName, today, body });
  return { name: buildFileName([herdName, title, today], 'pdf'), html, isLandscape: false };
}
