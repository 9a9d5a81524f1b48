import { sum } from 'es-toolkit';
import { formatCell, formatTotal } from '../../herd/reports/cells.js';

// Widths are estimated from character counts, because a virtualized row cannot be measured.
export const CELL_PADDING = 6;
const TEXT_AFTER_NUMBER_PADDING = 18;
const CHARACTER_WIDTH = 10;
const HEADER_CHARACTER_WIDTH = 8;
// Short headings are mostly capitals, which are wider than the average character.
const HEADER_MARGIN = 12;
const DAY_WIDTH = 108;
const MIN_COLUMN_WIDTH = 48;
const MAX_TEXT_WIDTH = 190;
const MAX_FIRST_COLUMN_SHARE = 0.4;

function estimateValueWidth(column, rows) {
  if (column.type === 'day') return DAY_WIDTH;
  let textLength = 0;
  let largestNumber = 0;
  for (const row of rows) {
    const value = row[column.key];
    if (typeof value === 'number') largestNumber = Math.max(largestNumber, Math.abs(value));
    else if (value) textLength = Math.max(textLength, value.length);
  }
  const length = Math.max(textLength, formatCell(column, largestNumber).length);
  return Math.min(length * CHARACTER_WIDTH, MAX_TEXT_WIDTH);
}

/** The length of the longer line when `text` is broken between words into two even lines. */
function getWrappedLength(text) {
  const words = text.split(' ');
  const lineLengths = words.map((word, index) =>
    Math.max(words.slice(0, index).join(' ').length, words.slice(index).join(' ').length),
  );
  return Math.min(...lineLengths);
}

/** Left-aligned text would run together with a right-aligned number before it. */
export function getLeftPadding(columns, index) {
  const followsNumber = columns[index].type !== 'number' && columns[index - 1]?.type === 'number';
  return followsNumber ? TEXT_AFTER_NUMBER_PADDING : CELL_PADDING;
}

/** Returns a width for each column. Columns stretch evenly to fill `viewportWidth`. */
export function computeColumnWidths({ columns, rows, totals = {} }, { viewportWidth, fontScale }) {
  const widths = columns.map((column, index) => {
    const textWidth = Math.max(
      estimateValueWidth(column, rows),
      getWrappedLength(column.shortLabel ?? column.label) * HEADER_CHARACTER_WIDTH + HEADER_MARGIN,
      getWrappedLength(formatTotal(column, totals)) * CHARACTER_WIDTH,
    );
    const padding = getLeftPadding(columns, index) + CELL_PADDING;
    return Math.max((column.width ?? textWidth) * fontScale + padding, MIN_COLUMN_WIDTH);
  });
  widths[0] = Math.min(widths[0], viewportWidth * MAX_FIRST_COLUMN_SHARE);
  const extraWidth = Math.max(viewportWidth - sum(widths), 0) / columns.length;
  return widths.map((width) => width + extraWidth);
}
