import { sortBy } from 'es-toolkit';
import { hasDeparted } from './animals.js';
import {
  GESTATION_TOLERANCE_DAYS,
  getDueSpan,
  getLastServiceDay,
  hasPregnancyEnded,
  isCalved,
  isChecked,
  listBreedings,
} from './breedings.js';
import { listStatusEvents } from './cowStatus.js';
import { addDays, countDaysBetween } from './dates.js';

export const DUE_SOON_DAYS = 30;
/** No calf comes this long after its span. The cow stays listed, but is no longer counted as due. */
export const MAX_OVERDUE_DAYS = 47;
export const HEAT_WATCH_DAYS = { min: 18, max: 24 };
// A longer gap between services separates two attempts at pregnancy.
const MAX_SERVICE_GAP_DAYS = 100;
// A check cannot detect a pregnancy younger than this.
const MIN_DETECTABLE_DAYS = 28;
// Two inseminations this close together belong to one heat.
const SAME_HEAT_DAYS = 3;
const MIN_DAY = '0000-01-01';
const MAX_DAY = '9999-12-31';

function listUncalvedBreedings(herd, cowId) {
  return listBreedings(herd, cowId).filter(
    (breeding) => !isCalved(herd, breeding) && !hasPregnancyEnded(herd, breeding),
  );
}

function isLaterAttempt(laterBreeding, breeding) {
  return countDaysBetween(getLastServiceDay(breeding), laterBreeding.date) > MAX_SERVICE_GAP_DAYS;
}

/** The breedings of the cow's latest attempt at pregnancy, unless she has calved since. */
export function listCurrentBreedings(herd, cowId) {
  const latestBreeding = listBreedings(herd, cowId).at(-1);
  return listUncalvedBreedings(herd, cowId).filter(
    (breeding) => !isLaterAttempt(latestBreeding, breeding),
  );
}

function isRuledOutByCheck(breeding, latestEvent) {
  if (breeding.status === 'open') return true;
  if (latestEvent?.status !== 'open') return false;
  if (breeding.status === 'confirmed') return true;
  return countDaysBetween(getLastServiceDay(breeding), latestEvent.date) >= MIN_DETECTABLE_DAYS;
}

/** A cow that is inseminated again came back into heat, unless a later check confirms `breeding`. */
function isRepeatedBy(breeding, other) {
  return (
    other.method !== 'natural' &&
    countDaysBetween(getLastServiceDay(breeding), other.date) > SAME_HEAT_DAYS &&
    (breeding.status !== 'confirmed' || other.date > (breeding.checkDate ?? breeding.date))
  );
}

/** A confirmed breeding displaces earlier attempts, and the unchecked services of its pregnancy. */
function isDisplacedBy(breeding, other) {
  if (other.status !== 'confirmed') return false;
  if (breeding.status === 'confirmed') return isLaterAttempt(other, breeding);
  return !isLaterAttempt(breeding, other) || breeding.date <= (other.checkDate ?? other.date);
}

/** The breedings from which the cow may still calve. A planned turnout does not end a pregnancy. */
export function listDueBreedings(herd, cow) {
  if (hasDeparted(cow)) return [];
  const breedings = listUncalvedBreedings(herd, cow.id);
  if (breedings.length === 0) return [];
  const latestEvent = listStatusEvents(herd, cow).at(-1);
  const candidates = breedings.filter(
    (breeding) =>
      !isRuledOutByCheck(breeding, latestEvent) &&
      !breedings.some((other) => isRepeatedBy(breeding, other)),
  );
  return candidates.filter(
    (breeding) => !candidates.some((other) => isDisplacedBy(breeding, other)),
  );
}

/** A cow that is late on `span` shows as overdue for a while before `nextSpan` takes over. */
function getCurrentUntil(span, nextSpan) {
  if (!nextSpan) return MAX_DAY;
  const gapDays = Math.max(countDaysBetween(span.lastDay, nextSpan.firstDay) - 1, 0);
  const overdueDays = gapDays > MAX_SERVICE_GAP_DAYS ? MAX_OVERDUE_DAYS : GESTATION_TOLERANCE_DAYS;
  return addDays(span.lastDay, Math.min(gapDays, overdueDays));
}

/**
 * The spans in which the cow may calve, earliest first. Every day is within `currentFrom` to
 * `currentUntil` of exactly one span, which is the one that lists show on that day.
 */
export function listDueSpans(herd, cow) {
  const allSpans = listDueBreedings(herd, cow).map((breeding) => ({
    ...getDueSpan(breeding, herd.settings),
    breedingId: breeding.id,
    sireId: breeding.sireId,
    sireName: breeding.sireName,
  }));
  const sortedSpans = sortBy(allSpans, ['firstDay', 'lastDay']);
  // A span that lies within an earlier one adds no days to watch.
  const spans = sortedSpans.filter((span, index) =>
    sortedSpans.slice(0, index).every((earlierSpan) => earlierSpan.lastDay < span.lastDay),
  );
  return spans.map((span, index) => ({
    ...span,
    currentFrom: index === 0 ? MIN_DAY : addDays(getCurrentUntil(spans[index - 1], span), 1),
    currentUntil: getCurrentUntil(span, spans[index + 1]),
  }));
}

export function selectDueSpan(dueSpans, today) {
  return dueSpans.find((span) => span.currentUntil >= today);
}

/** True for an unchecked breeding of a pregnant cow that is due from a different breeding. */
export function isDueFromOtherBreeding(breeding, { status, dueSpans }) {
  return (
    !isChecked(breeding) &&
    status === 'pregnant' &&
    dueSpans.length > 0 &&
    dueSpans.every((span) => span.breedingId !== breeding.id)
  );
}

/** The span of a confirmed pregnancy that should still be under way on `day`, or undefined. */
export function findConfirmedSpan(herd, cow, day) {
  return listDueSpans(herd, cow).find((span) => {
    const { status, checkDate } = herd.getRecord(span.breedingId);
    return status === 'confirmed' && checkDate < day && day <= span.lastDay;
  });
}

/** The day of the cow's latest service if it is an unchecked AI, which starts her heat watch. */
export function getPendingAiDay(herd, cow) {
  const latestAi = listDueBreedings(herd, cow).findLast((breeding) => breeding.method === 'ai');
  return latestAi && latestAi.status !== 'confirmed' ? latestAi.date : null;
}
