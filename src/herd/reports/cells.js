import { memoize } from 'es-toolkit';
import { formatDay } from '../dates.js';
import { formatNumber, NOT_RECORDED, roundNumber } from '../numbers.js';
import { compareText, getTagSortKey } from '../tags.js';

// A column is `{ key, label, shortLabel?, type?, decimalCount? }`, where `type` is `text` (the
// default), `number` or `day`. A row holds each column's unrounded value under the column's `key`.
// A number column with `isExact` holds values that users entered, which are never rounded.

// Values that differ only by floating-point error must tie, in any order of summation.
const SORT_DECIMAL_COUNT = 6;

/** The value as files and the API carry it: a number is rounded as it is on screen. */
export function roundCell(column, value) {
  if (typeof value !== 'number' || column.isExact) return value ?? null;
  return roundNumber(value, column.decimalCount);
}

function formatExactNumber(value) {
  const [integerDigits, ...decimalDigits] = String(value).split('.');
  return [formatNumber(Number(integerDigits)), ...decimalDigits].join('.');
}

export function formatCell(column, value) {
  if (value == null) return NOT_RECORDED;
  if (typeof value === 'number') {
    return column.isExact ? formatExactNumber(value) : formatNumber(value, column.decimalCount);
  }
  return column.type === 'day' ? formatDay(value) : value;
}

/** A column with no entry in `totals` stays blank. */
export function formatTotal(column, totals) {
  return column.key in totals ? formatCell(column, totals[column.key]) : '';
}

function getSortKey(value) {
  if (typeof value === 'number') return roundNumber(value, SORT_DECIMAL_COUNT);
  return getTagSortKey(value) || null;
}

/** Blank values come last in both directions. */
function compareSortKeys(first, second, direction = 1) {
  if (first === second) return 0;
  if (first === null || second === null) return first === null ? 1 : -1;
  return first < second ? -direction : direction;
}

/** Sorts stably by `sort` (`{ key, isDescending }`). `compareTies` optionally orders equal rows. */
export function sortRows(rows, sort, compareTies = () => 0) {
  if (!sort) return rows;
  const direction = sort.isDescending ? -1 : 1;
  const getCachedSortKey = memoize(getSortKey);
  return rows
    .map((row) => ({ row, sortKey: getCachedSortKey(row[sort.key]) }))
    .sort(
      (first, second) =>
        compareSortKeys(first.sortKey, second.sortKey, direction) ||
        compareTies(first.row, second.row),
    )
    .map(({ row }) => row);
}

/** Sorts ascending by each of `keys` in turn, then by id, so that entry order has no effect. */
export function orderRows(rows, [firstKey, ...otherKeys]) {
  const getCachedSortKey = memoize(getSortKey);
  return sortRows(rows, { key: firstKey }, (first, second) => {
    for (const key of otherKeys) {
      const order = compareSortKeys(getCachedSortKey(first[key]), getCachedSortKey(second[key]));
      if (order !== 0) return order;
    }
    return compareText(first.id, second.id);
  });
}

/** The sort after a tap on `column`: numbers start from the highest, and a second tap reverses. */
export function getNextSort(sort, column) {
  const isDescending = sort?.key === column.key ? !sort.isDescending : column.type === 'number';
  return { key: column.key, isDescending };
}

/** Drops each column marked `isOptional` that is blank in every row. */
export function omitBlankColumns(columns, rows) {
  return columns.filter((column) => !column.isOptional || rows.some((row) => row[column.key]));
}
