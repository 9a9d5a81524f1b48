import { sortBy } from 'es-toolkit';
import { addDays, formatDay, getLatestDay } from './dates.js';
import { formatCount } from './numbers.js';

/** Returns null when the withdrawal days are unknown. */
export function getWithdrawalEnd(event) {
  return event.withdrawalDays == null ? null : addDays(event.date, event.withdrawalDays);
}

/** Oldest first. A heifer added to the cows has one history across both of her records. */
export function listHealthEvents(herd, animal) {
  const events = [animal.id, animal.sourceCalfId, animal.promotedCowId].flatMap((animalId) =>
    herd.listLinked('healthEvents', 'animalId', animalId),
  );
  return sortBy(events, ['date', 'id']);
}

/** The end of the animal's longest withdrawal, which may be in the past, or null. */
export function getLatestWithdrawalEnd(herd, animal) {
  const events = listHealthEvents(herd, animal).filter((event) => event.withdrawalDays > 0);
  return getLatestDay(events.map(getWithdrawalEnd));
}

/** The end day itself counts as under withdrawal, since the hour of the dose is not recorded. */
export function isUnderWithdrawal(withdrawalEnd, day) {
  return Boolean(withdrawalEnd) && day <= withdrawalEnd;
}

export function describeWithdrawal(withdrawalEnd) {
  return `Withdrawal until ${formatDay(withdrawalEnd)}`;
}

/** What one event's withdrawal means on `day`. Returns null for an event with no product. */
export function describeEventWithdrawal(event, day) {
  if (event.withdrawalDays == null) return event.product ? 'Not known' : null;
  if (event.withdrawalDays === 0) return 'None';
  const withdrawalEnd = getWithdrawalEnd(event);
  const state = isUnderWithdrawal(withdrawalEnd, day) ? 'ends' : 'ended';
  return `${formatCount(event.withdrawalDays, 'day')}, ${state} ${formatDay(withdrawalEnd)}`;
}
