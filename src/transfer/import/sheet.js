import { maxBy, partition, range } from 'es-toolkit';
import { findSex } from './choiceValues.js';
import { HEADER_SEARCH_ROW_COUNT, readCsvRows } from './csvReader.js';
import {
  ImportFileError,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  REFUSAL_MESSAGES,
} from './fileLimits.js';
import { getHeaderKey } from './headerKeys.js';
import { isKnownHeader } from './importFields.js';

const GENERIC_HEADER_KEYS = ['date', 'weight', 'age'];
const NUMBER_OR_DATE = /^\d[\d\s.,/:-]*$/;
const UNIT =
  /^[([]?(lbs?\.?|pounds|kgs?|days|date|text|units?|1-5|-|[mdy]+([/.-][mdy]+){2})[)\]]?$/i;
const TOTAL_LABEL =
  /^((grand |sub-? ?|herd |overall )?(totals?|averages?|avg|mean|sum|count)\b([\W\d]|of|head|cows|bulls|calves|animals|rows|records|weight|average|avg)*|\d+ (head|cows|bulls|calves|animals|rows|records)( total)?)$/i;
// `Average age`, `Number of cows`, and the `North Total` of a spreadsheet's subtotals.
const WORDY_TOTAL_LABEL =
  /^(totals?|averages?|avg|(number|no\.?|#) of)\b.*\b(age|head|cows|heifers|bulls|steers|calves|pairs|open|bred|sold|born|weaned|weight|wt|bw|ww)\b|\s(totals?|averages?|avg)\W*$/i;
const STATISTIC_LABEL = /^(min(imum)?|max(imum)?|median|std?\.? ?dev|high|low)\W*$/i;
const TOTAL_FIGURE = /^(-|\$?[\d,. ]+(%|lbs?|kg)?)$/i;
const GROUP_HEADING =
  /\b(cows|heifers|bulls|calves|steers|pairs|replacements|herd|pasture|group|sold|spring|fall)\b/i;
const FOOTNOTE = /^(\W+$|#\s|(page|printed|exported|generated|updated)\s|.*:(\s|$)|(\S+\s+){2})/i;

function countFilledCells({ cells }) {
  return cells.filter(Boolean).length;
}

function countKnownHeaders({ cells }) {
  // "Cow" and "Heifer" are headers, but also values in a row of data.
  const isData = cells.some((cell) => NUMBER_OR_DATE.test(cell));
  return cells.filter((cell) => isKnownHeader(cell) && !(isData && findSex(cell))).length;
}

/** Returns the index of the table's first row, and whether that row is a header. */
function findTableStart(rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const bestRow = maxBy(
    candidates,
    (row) => countKnownHeaders(row) * MAX_IMPORT_COLUMNS + countFilledCells(row),
  );
  if (countKnownHeaders(bestRow) > 0) return { index: rows.indexOf(bestRow), isHeader: true };
  const index = rows.findIndex((row) => countFilledCells(row) > countFilledCells(bestRow) / 2);
  return { index, isHeader: !rows[index].cells.some((cell) => /\d/.test(cell)) };
}

/** Turns `Date` and `Weight` below a merged `Weaning` cell into `Weaning Date` and `Weaning Weight`. */
function addGroupNames({ rowNumber, cells: headers }, groupRow) {
  if (groupRow?.rowNumber !== rowNumber - 1) return headers;
  if (countFilledCells(groupRow) === 1 && groupRow.cells[0]) return headers;
  let groupName = '';
  return headers.map((header, index) => {
    groupName = groupRow.cells[index] || groupName;
    const isRepeated = header !== '' && headers.indexOf(header) !== headers.lastIndexOf(header);
    const needsGroupName = isRepeated || GENERIC_HEADER_KEYS.includes(getHeaderKey(header));
    const combinedHeader = `${groupName} ${header}`.trim();
    return needsGroupName && isKnownHeader(combinedHeader) ? combinedHeader : header;
  });
}

function isUnitsRow({ cells }) {
  return cells.every((cell) => !cell || UNIT.test(cell));
}

function splitHeader(rows) {
  const { index, isHeader } = findTableStart(rows);
  if (!isHeader) return { headers: [], bodyRows: rows.slice(index) };
  const headerRow = rows[index];
  const headers = addGroupNames(headerRow, rows[index - 1]);
  const bodyRows = rows.slice(index + 1);
  if (bodyRows.length === 0 || !isUnitsRow(bodyRows[0])) return { headerRow, headers, bodyRows };
  const units = bodyRows[0].cells;
  return {
    headerRow,
    headers: headers.map((header, column) =>
      /lb|kg/i.test(units[column]) ? `${header} ${units[column]}` : header,
    ),
    bodyRows: bodyRows.slice(1),
  };
}

/** A label alone is not enough where it could be an animal's name, such as Count. */
function isTotalsRow({ cells }) {
  const filledCells = cells.filter(Boolean);
  const [label, ...figures] = filledCells;
  if (WORDY_TOTAL_LABEL.test(label) && figures.every((cell) => TOTAL_FIGURE.test(cell)))
    return true;
  if (!filledCells.some((cell) => TOTAL_LABEL.test(cell))) return false;
  return (
    (TOTAL_LABEL.test(filledCells[0]) && /total|average|avg/i.test(filledCells[0])) ||
    filledCells.every((cell) => TOTAL_FIGURE.test(cell) || TOTAL_LABEL.test(cell))
  );
}

function isAnnotationRow(row, { headerRow, firstTotalsRow }) {
  if (isTotalsRow(row)) return true;
  const isBelowTotals = row.rowNumber > firstTotalsRow?.rowNumber;
  if (isBelowTotals && STATISTIC_LABEL.test(row.cells.find(Boolean))) return true;
  if (!headerRow) return false;
  const isRepeatedHeader = row.cells.every(
    (cell, index) => cell === (headerRow.cells[index] ?? ''),
  );
  const isLoneCell = countFilledCells(row) === 1 && countFilledCells(headerRow) > 1;
  const isCaption = [FOOTNOTE, GROUP_HEADING].some((pattern) => pattern.test(row.cells[0]));
  return isRepeatedHeader || (isLoneCell && isCaption);
}

function getColumnLetters(index) {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

function listColumns(headers, rows) {
  const columnCount = headers.length || Math.max(...rows.map((row) => row.cells.length));
  return range(columnCount).map((index) => {
    const header = (headers[index] ?? '').replace(/\s+/g, ' ');
    const values = rows.map((row) => row.cells[index]).filter(Boolean);
    return { index, header, label: header || `Column ${getColumnLetters(index)}`, values };
  });
}

/**
 * Finds the table in a CSV file, or throws an `ImportFileError`. Returns `columns`
 * (`{ index, header, label, values }`), `rows` (`{ rowNumber, cells }`) and `annotationRowNumbers`:
 * the totals, footnotes and repeated headers that were left out of `rows`.
 */
export function readSheet(bytes) {
  const csvRows = readCsvRows(bytes);
  if (csvRows.length === 0) throw new ImportFileError(REFUSAL_MESSAGES.empty);
  const { headerRow, headers, bodyRows } = splitHeader(csvRows);
  const firstTotalsRow = bodyRows.find(isTotalsRow);
  const [annotationRows, rows] = partition(bodyRows, (row) =>
    isAnnotationRow(row, { headerRow, firstTotalsRow }),
  );
  if (rows.length === 0) throw new ImportFileError(REFUSAL_MESSAGES.noRows);
  if (rows.length > MAX_IMPORT_ROWS) throw new ImportFileError(REFUSAL_MESSAGES.tooManyRows);
  return {
    columns: listColumns(headers, rows),
    rows,
    annotationRowNumbers: annotationRows.map((row) => row.rowNumber),
  };
}
