import { sortBy } from 'es-toolkit';
import { getBirthCowId } from '../animals.js';
import { isSameCalving, MIN_CALVING_INTERVAL_DAYS } from '../calvings.js';
import { countDaysBetween } from '../dates.js';

export const PERIOD_DAYS = 21;
export const PERIOD_LABELS = ['1–21', '22–42', '43–63', 'Later'];
export const LAST_ON_TIME_DAY = 63;
const MATURE_COW_COUNT = 3;
// The Beef Improvement Federation counts a dam as three years old from this age.
const MATURE_AGE_DAYS = 1004;

/** A cow of unknown age counts as mature. */
export function isDamMature(herd, calf) {
  const damBirthDate = herd.getRecord(getBirthCowId(calf))?.birthDate;
  return !damBirthDate || countDaysBetween(damBirthDate, calf.birthDate) >= MATURE_AGE_DAYS;
}

/**
 * Groups `births` (`[{ birthDate, birthCowId, isDamMature }]`, one for each calf) into calvings
 * `[{ date, isDamMature, births }]`, oldest first. Twins are one calving.
 */
export function groupBirths(births) {
  const calvings = [];
  const latestByCowId = new Map();
  for (const birth of sortBy(births, ['birthDate'])) {
    const latestCalving = birth.birthCowId && latestByCowId.get(birth.birthCowId);
    if (latestCalving && isSameCalving(latestCalving.births.at(-1).birthDate, birth.birthDate)) {
      latestCalving.births.push(birth);
    } else {
      calvings.push({ date: birth.birthDate, isDamMature: birth.isDamMature, births: [birth] });
      latestByCowId.set(birth.birthCowId, calvings.at(-1));
    }
  }
  return calvings;
}

/** The day on which the third mature cow calved, or else the first of `calvings`. */
export function findDayOne(calvings) {
  const matureCalvings = calvings.filter((calving) => calving.isDamMature);
  return (matureCalvings[MATURE_COW_COUNT - 1] ?? calvings[0])?.date;
}

/** An index into `PERIOD_LABELS`. A day before `dayOne` is in the first period. */
export function getPeriodIndex(dayOne, day) {
  const index = Math.floor(countDaysBetween(dayOne, day) / PERIOD_DAYS);
  return Math.min(Math.max(index, 0), PERIOD_LABELS.length - 1);
}

/** Day 1 of each calving group in one season's `calvings`: a spring and a fall herd have one each. */
export function listGroupStartDays(calvings) {
  const groups = [];
  for (const calving of calvings) {
    const previousDay = groups.at(-1)?.at(-1).date;
    if (!previousDay || countDaysBetween(previousDay, calving.date) > LAST_ON_TIME_DAY) {
      groups.push([]);
    }
    groups.at(-1).push(calving);
  }
  return groups.filter((group) => group.length >= MATURE_COW_COUNT).map(findDayOne);
}

/** A calving that is a whole gestation after day 1 is early for the next group, and not late. */
export function isLateCalving(day, groupStartDays) {
  const dayOne = groupStartDays.findLast(
    (startDay) => countDaysBetween(day, startDay) <= LAST_ON_TIME_DAY,
  );
  if (!dayOne) return false;
  const dayNumber = countDaysBetween(dayOne, day) + 1;
  return dayNumber > LAST_ON_TIME_DAY && dayNumber < MIN_CALVING_INTERVAL_DAYS;
}
