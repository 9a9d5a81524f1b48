import { TextDecoder } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import {
  checkFileSize,
  ImportFileError,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  REFUSAL_MESSAGES,
} from './fileLimits.js';
import { isKnownHeader } from './importFields.js';

export const HEADER_SEARCH_ROW_COUNT = 40;

const DELIMITERS = [',', ';', '\t', '|'];
// ZIP (xlsx, ods, numbers) and OLE (xls).
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const OTHER_FORMAT = /^\s*(%PDF|<\?xml|<!doctype|<html|<table|\{\\rtf|\[?\s*\{\s*")/i;
const INVISIBLE_CHARACTERS = /[\0-\x08\x0B\x0C\x0E-\x1F\x7F\u200B\uFEFF]/g;
const BINARY_CHARACTERS = /[\x01-\x08\x0E-\x19]/g;
const MAX_BINARY_SHARE = 0.02;
// Leaves room for titles, subtotals and repeated headers, which do not count towards the limit.
const MAX_RAW_ROWS = MAX_IMPORT_ROWS + 1000;

const [LINE_FEED, CARRIAGE_RETURN, QUOTE] = [0x0a, 0x0d, 0x22];

/** Counts non-empty rows on the raw bytes, because decoding a large file takes seconds. */
function checkRawRowCount(bytes) {
  let rowCount = 0;
  let isQuoted = false;
  let isRowCounted = false;
  for (const byte of bytes) {
    if (byte === QUOTE) {
      isQuoted = !isQuoted;
    } else if (byte === LINE_FEED || byte === CARRIAGE_RETURN) {
      if (!isQuoted) isRowCounted = false;
    } else if (!isRowCounted && /\w/.test(String.fromCharCode(byte))) {
      isRowCounted = true;
      rowCount += 1;
      if (rowCount > MAX_RAW_ROWS) throw new ImportFileError(REFUSAL_MESSAGES.tooManyRows);
    }
  }
}

function decodeText(bytes) {
  try {
    return new TextDecoder(chardet.detect(bytes)).decode(bytes);
  } catch {
    throw new ImportFileError(REFUSAL_MESSAGES.notCsv);
  }
}

function isOtherFormat(text) {
  const sample = text.slice(0, 2000);
  const binaryCount = sample.match(BINARY_CHARACTERS)?.length ?? 0;
  return OTHER_FORMAT.test(sample) || binaryCount > sample.length * MAX_BINARY_SHARE;
}

/** Papa Parse's own guess fails below a title, so this prefers the delimiter that yields headers. */
function findDelimiter(text) {
  const sample = text.slice(0, 20_000);
  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    const splitRows = data.filter((cells) => cells.length > 1);
    const headerCounts = splitRows.map((cells) => cells.filter(isKnownHeader).length);
    return Math.max(0, ...headerCounts) * HEADER_SEARCH_ROW_COUNT + splitRows.length;
  });
}

/** Papa Parse treats a quote as text unless it directly follows the delimiter. */
function removeSpacesBeforeQuotes(text, delimiter) {
  const quotedField = new RegExp(`(^|[${delimiter}\\n]) *((?:"[^"]*")+)`, 'g');
  return text.replace(quotedField, '$1$2');
}

/** Also removes the two guards that keep a value as text in a spreadsheet: `'=A1` and `="007"`. */
function cleanCell(cell) {
  if (cell === '') return cell;
  return cell
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .trim()
    .replace(/^'(?=[=+\-@\t\n]|\d+$)/, '')
    .replace(/^="(\w*)"$/, '$1')
    .trim()
    .normalize('NFC');
}

function parseRows(text) {
  const delimiter = findDelimiter(text);
  const rows = [];
  let rowNumber = 0;
  Papa.parse(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new ImportFileError(
          `Row ${rowNumber} has a quotation mark (") that is not closed at the end of its value. Fix it and import the file again.`,
        );
      }
      const cells = data.map(cleanCell);
      if (cells.splice(MAX_IMPORT_COLUMNS).some(Boolean))
        throw new ImportFileError(REFUSAL_MESSAGES.tooManyColumns);
      if (cells.some(Boolean)) rows.push({ rowNumber, cells });
    },
  });
  return rows;
}

/** Returns the non-empty rows as `{ rowNumber, cells }`, numbered as a spreadsheet shows them. */
export function readCsvRows(bytes) {
  checkFileSize(bytes.length);
  const isWorkbook = WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isWorkbook) throw new ImportFileError(REFUSAL_MESSAGES.workbook);
  checkRawRowCount(bytes);
  const text = decodeText(bytes);
  if (isOtherFormat(text)) throw new ImportFileError(REFUSAL_MESSAGES.notCsv);
  // Excel does not show a `sep=` line as a row.
  return parseRows(text.replace(/\r\n?/g, '\n').replace(/^"?sep=."?\n/i, ''));
}
