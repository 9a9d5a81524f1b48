import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A calendar day is a `YYYY-MM-DD` string. Arithmetic runs in UTC, which has no daylight saving.
const MILLISECONDS_PER_DAY = 86_400_000;

export function toLocalDay(date) {
  return format(date, 'yyyy-MM-dd');
}

export function toLocalDate(day) {
  return parseISO(day);
}

export function getToday() {
  return toLocalDay(new Date());
}

export function addDays(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns a negative count when `endDay` is before `startDay`. */
export function countDaysBetween(startDay, endDay) {
  return (Date.parse(endDay) - Date.parse(startDay)) / MILLISECONDS_PER_DAY;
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

export function formatDay(day) {
  return format(toLocalDate(day), 'MMM d, yyyy');
}

export function formatMonthAndDay(day) {
  return format(toLocalDate(day), 'MMM d');
}
