import { countDaysBetween, formatDay, formatMonthAndDay, getYear } from './dates.js';
import { formatCount } from './numbers.js';

/** Returns `{ label, isOverdue }` for a due span, as seen on `today`. */
export function describeDueStatus({ firstDay, lastDay }, today) {
  const overdueDays = countDaysBetween(lastDay, today);
  if (overdueDays > 0) {
    return { label: `Overdue ${formatCount(overdueDays, 'day')}`, isOverdue: true };
  }
  const remainingDays = countDaysBetween(today, firstDay);
  if (remainingDays > 1) return { label: `In ${remainingDays} days`, isOverdue: false };
  if (remainingDays === 1) return { label: 'Tomorrow', isOverdue: false };
  return { label: lastDay === today ? 'Today' : 'Any day', isOverdue: false };
}

/** Omits the year when it is the current one. */
export function formatDueSpan({ firstDay, lastDay }, today) {
  const end = getYear(lastDay) === getYear(today) ? formatMonthAndDay(lastDay) : formatDay(lastDay);
  return firstDay === lastDay ? end : `${formatMonthAndDay(firstDay)} – ${end}`;
}

export function formatDayRange(firstDay, lastDay) {
  if (firstDay === lastDay) return formatDay(lastDay);
  const isOneYear = getYear(firstDay) === getYear(lastDay);
  return `${isOneYear ? formatMonthAndDay(firstDay) : formatDay(firstDay)} – ${formatDay(lastDay)}`;
}
