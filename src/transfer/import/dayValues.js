import { isExists } from 'date-fns/isExists';
import { addDays, formatDay } from '../../herd/dates.js';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? +/i;
const TIME = /(T|,? +)\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(Z|UTC|[+-]\d\d(:?\d\d)?)?$/i;
const YEAR_LAST = /^(\d{1,2}) ?[/. -] ?(\d{1,2}) ?[/. -] ?(\d{4}|\d\d)$/;
// `Mar-21` is not among these, since it is how a spreadsheet shows March 2021.
const DAY_WITHOUT_YEAR = /^(\d{1,2}[/-]\d{1,2}|\d{1,2}[ -][a-z]{3,9}|[a-z]{3,9}\.? \d{1,2})$/i;
const SERIAL_NUMBER = /^[2-5]\d{4}(\.\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
const TWO_DIGIT_YEAR_PIVOT = 60;

// Each form is a pattern over space-separated parts, and the order of year, month and day in it.
const UNAMBIGUOUS_FORMS = [
  [/^(\d{4}) (\d{1,2}|[a-z]+) (\d{1,2})$/, 'ymd'],
  [/^((?:19|20)\d\d)(\d\d)(\d\d)$/, 'ymd'],
  [/^([a-z]+) (\d{1,2}) (\d{4}|\d\d)$/, 'mdy'],
  [/^(\d{1,2}) ([a-z]+) (\d{4}|\d\d)$/, 'dmy'],
  [/^((?:19|20)\d\d)(?: 0)?$/, 'y'],
  [/^(\d{1,2}|[a-z]+) (\d{4})$/, 'my'],
  [/^(\d{4}) (\d{1,2})$/, 'ym'],
];

function removeTimeAndWeekday(text) {
  return text.replace(TIME, '').replace(WEEKDAY, '');
}

function splitDay(text, dateOrder) {
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) {
    return dateOrder === 'dayFirst'
      ? { year, month: second, day: first }
      : { year, month: first, day: second };
  }
  const parts = text
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .match(/[a-z]+|\d+/g);
  for (const [pattern, order] of UNAMBIGUOUS_FORMS) {
    const groups = pattern.exec(parts?.join(' '))?.slice(1);
    const getPart = (letter) => groups[order.indexOf(letter)];
    if (groups) return { year: getPart('y'), month: getPart('m'), day: getPart('d') };
  }
  return undefined;
}

export function parseYear(text) {
  const year = Number(text);
  if (text.length === 4) return year;
  return year + (year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

/** Returns 0 for an unknown month name. */
function parseMonth(text) {
  if (/^\d/.test(text)) return Number(text);
  return (
    MONTH_NAMES.findIndex((name) => text.length >= 3 && name.toLowerCase().startsWith(text)) + 1
  );
}

/**
 * Returns `{ value, warning?, isPartial? }` or `{ error }`. `dateOrder` is `monthFirst` or
 * `dayFirst`. A year or a month alone is partial, and is given its first day. The optional `rowYear`
 * completes a date that has no year.
 */
export function parseDay(text, dateOrder, rowYear) {
  if (rowYear && DAY_WITHOUT_YEAR.test(text)) {
    const { value, error } = parseDay(`${text} ${rowYear}`, dateOrder);
    return error
      ? { error }
      : { value, warning: `has no year, and is read as ${formatDay(value)}` };
  }
  if (SERIAL_NUMBER.test(text)) {
    const value = addDays(SERIAL_EPOCH, Math.floor(Number(text)));
    return { value, warning: `is a spreadsheet’s day number, read as ${formatDay(value)}` };
  }
  const parts = splitDay(removeTimeAndWeekday(text), dateOrder);
  const month = parts && parseMonth(parts.month ?? '1');
  if (!month) return { error: 'is not a date like 2025-03-14 or 3/14/2025' };
  if (month > 12) return { error: `is not a real date: there is no month ${month}` };
  const year = parseYear(parts.year);
  const day = Number(parts.day ?? 1);
  if (year < 1900) return { error: 'is before 1900' };
  if (!isExists(year, month - 1, day)) {
    return { error: `is not a real date: ${MONTH_NAMES[month - 1]} ${year} has no day ${day}` };
  }
  const value = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  if (parts.day) return { value };
  return {
    value,
    isPartial: true,
    warning: `has no day, and will be saved as ${formatDay(value)}`,
  };
}

/** Reports which orders a column's `values` rule out, and one value that reads both ways. */
export function inspectDateOrder(values) {
  const matches = values
    .map((value) => YEAR_LAST.exec(removeTimeAndWeekday(value)))
    .filter(Boolean);
  const findExample = (isMatch) =>
    matches.find(([, first, second]) => isMatch(Number(first), Number(second)))?.[0];
  return {
    dayFirstExample: findExample((first, second) => first > 12 && first <= 31 && second <= 12),
    monthFirstExample: findExample((first, second) => second > 12 && second <= 31 && first <= 12),
    ambiguousExample: findExample(
      (first, second) => first !== second && first <= 12 && second <= 12,
    ),
  };
}
