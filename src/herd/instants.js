import { format } from 'date-fns/format';

/** Formats epoch milliseconds in the phone's time zone. */
export function formatInstant(time) {
  return format(time, "MMM d, yyyy 'at' h:mm a");
}

/** `month` is 1 for January. */
export function formatMonthName(month) {
  return format(new Date(2000, month - 1), 'MMMM');
}
