import { formatISO } from 'date-fns';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit';

// A calendar day is a `YYYY-MM-DD` string. Arithmetic runs in UTC, which has no daylight saving.
const MILLISECONDS_PER_DAY = 86_400_000;

// A herd has a few thousand distinct days, and a report or a rebuild parses each many times.
const getDayTime = memoize(Date.parse);
const getUtcDay = memoize((time) => new Date(time).toISOString().slice(0, 10));

export function toLocalDay(date) {
  return formatISO(date, { representation: 'date' });
}

export function toLocalDate(day) {
  return parseISO(day);
}

export function getToday() {
  return toLocalDay(new Date());
}

export function addDays(day, dayCount) {
  return getUtcDay(getDayTime(day) + dayCount * MILLISECONDS_PER_DAY);
}

/** Returns a negative count when `endDay` is before `startDay`. */
export function countDaysBetween(startDay, endDay) {
  return (getDayTime(endDay) - getDayTime(startDay)) / MILLISECONDS_PER_DAY;
}

export function getYear(day) {
  return Number(day.slice(0, 4));
}

export function getAgeInYears(birthDate, day) {
  const isBeforeBirthday = day.slice(5) < birthDate.slice(5);
  return getYear(day) - getYear(birthDate) - (isBeforeBirthday ? 1 : 0);
}

/** Ignores null entries, and returns null when no day remains. */
export function getLatestDay(days) {
  return days.filter(Boolean).sort().at(-1) ?? null;
}

// Lists and tables repeat few days many times, and formatting a day is slow.
export const formatDay = memoize((day) => format(toLocalDate(day), 'MMM d, yyyy'));

export const formatMonthAndDay = memoize((day) => format(toLocalDate(day), 'MMM d'));
