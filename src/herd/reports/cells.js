import { memoize } from 'es-toolkit';
import { formatDay } from '../dates.js';
import { formatNumber, NOT_RECORDED } from '../numbers.js';
import { getTagSortKey } from '../tags.js';

// A column is `{ key, label, shortLabel?, type?, decimalCount? }`, where `type` is `text` (the
// default), `number` or `day`. A row holds each column's unrounded value under the column's `key`.

// A table repeats few days many times, and formatting a day is slow.
const formatRepeatedDay = memoize(formatDay);

export function formatCell(column, value) {
  if (value == null) return NOT_RECORDED;
  if (typeof value === 'number') return formatNumber(value, column.decimalCount);
  return column.type === 'day' ? formatRepeatedDay(value) : value;
}

/** A column with no entry in `totals` stays blank. */
export function formatTotal(column, totals) {
  return column.key in totals ? formatCell(column, totals[column.key]) : '';
}

function getSortKey(value) {
  return typeof value === 'string' ? getTagSortKey(value) || null : (value ?? null);
}

/** Sorts stably by `sort` (`{ key, isDescending }`), with blank values last in both directions. */
export function sortRows(rows, sort) {
  if (!sort) return rows;
  const direction = sort.isDescending ? -1 : 1;
  return rows
    .map((row) => ({ row, sortKey: getSortKey(row[sort.key]) }))
    .sort(({ sortKey: first }, { sortKey: second }) => {
      if (first === second) return 0;
      if (first === null || second === null) return first === null ? 1 : -1;
      return first < second ? -direction : direction;
    })
    .map(({ row }) => row);
}

/** The sort after a tap on `column`: numbers start from the highest, and a second tap reverses. */
export function getNextSort(sort, column) {
  const isDescending = sort?.key === column.key ? !sort.isDescending : column.type === 'number';
  return { key: column.key, isDescending };
}
