import { sortBy } from 'es-toolkit';
import { getSireLabel } from '../animals.js';
import { getLastServiceDay, hasExposureWindow } from '../breedings.js';
import { countDaysBetween, formatMonthAndDay } from '../dates.js';
import { listCurrentBreedings, listDueBreedings } from '../due.js';
import { formatCount } from '../numbers.js';
import { getChoiceLabel, getField } from '../records.js';

const MAX_DAYS_PREGNANT = getField('breedings', 'daysPregnant').max;
// Half a heat cycle: an estimate further than this from a service points to another heat.
const ESTIMATE_TOLERANCE_DAYS = 10;

/** The breedings from which the cow could be pregnant on `checkDate`, oldest first. */
export function listCheckableBreedings(herd, cow, checkDate) {
  return listCurrentBreedings(herd, cow.id).filter(
    (breeding) =>
      breeding.date <= checkDate &&
      countDaysBetween(getLastServiceDay(breeding), checkDate) <= MAX_DAYS_PREGNANT,
  );
}

/** The breedings that a pregnant result can confirm. Ruled-out ones count only as a last resort. */
export function listConfirmableBreedings(herd, cow, checkDate) {
  const breedings = listCheckableBreedings(herd, cow, checkDate);
  const dueBreedings = listDueBreedings(herd, cow).filter((due) => breedings.includes(due));
  return dueBreedings.length > 0 ? dueBreedings : breedings;
}

/** The breeding nearest to `conceptionDay`. A dated service within tolerance beats a window. */
export function findBreedingByConception(breedings, conceptionDay) {
  function getDistance(breeding) {
    return Math.max(
      countDaysBetween(conceptionDay, breeding.date),
      countDaysBetween(getLastServiceDay(breeding), conceptionDay),
      0,
    );
  }
  function isMatchingService(breeding) {
    return !hasExposureWindow(breeding) && getDistance(breeding) <= ESTIMATE_TOLERANCE_DAYS;
  }
  const nearestFirst = sortBy(breedings, [getDistance]);
  return nearestFirst.find(isMatchingService) ?? nearestFirst[0];
}

function describeDaysSinceService(breeding, checkDate) {
  const maxDays = countDaysBetween(breeding.date, checkDate);
  const minDays = Math.max(countDaysBetween(getLastServiceDay(breeding), checkDate), 0);
  return minDays === maxDays ? formatCount(maxDays, 'day') : `${minDays}–${maxDays} days`;
}

export function describeService(breeding) {
  const methodLabel = getChoiceLabel('breedings', 'method', breeding.method);
  return `${methodLabel} ${formatMonthAndDay(breeding.date)}`;
}

export function describeBreeding(herd, breeding) {
  return [describeService(breeding), getSireLabel(herd, breeding)].filter(Boolean).join(', ');
}

/** How far along `breeding` would make the cow on `checkDate`, and by which sire. */
export function describePossiblePregnancy(herd, breeding, checkDate) {
  return [describeDaysSinceService(breeding, checkDate), getSireLabel(herd, breeding)]
    .filter(Boolean)
    .join(', ');
}
