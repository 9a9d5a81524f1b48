import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { range, sumBy } from 'es-toolkit';
import { addDays, toLocalDate } from './dates.js';

/** A month is a `YYYY-MM` string. */
export function getMonth(day) {
  return day.slice(0, 7);
}

export function listMonthDays(month) {
  const firstDay = `${month}-01`;
  return range(getDaysInMonth(toLocalDate(firstDay))).map((offset) => addDays(firstDay, offset));
}

/**
 * Maps each of `days` to `{ cowCount, dueCount }`: the cows whose span includes the day, and those
 * among them whose span ends on it. `spans` is `[{ firstDay, lastDay, cowCount }]`.
 */
export function countCowsByDay(spans, days) {
  const countCows = (isIncluded) => sumBy(spans.filter(isIncluded), (span) => span.cowCount);
  return Object.fromEntries(
    days.map((day) => [
      day,
      {
        cowCount: countCows(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay),
        dueCount: countCows(({ lastDay }) => lastDay === day),
      },
    ]),
  );
}
