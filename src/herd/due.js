import { sortBy } from 'es-toolkit';
import { hasDeparted } from './animals.js';
import {
  getDueSpan,
  getLastServiceDay,
  hasPregnancyEnded,
  isCalved,
  listBreedings,
} from './breedings.js';
import { listStatusEvents } from './cowStatus.js';
import { countDaysBetween } from './dates.js';

export const DUE_SOON_DAYS = 30;
export const HEAT_WATCH_DAYS = { min: 18, max: 24 };
// A longer gap between services separates two attempts at pregnancy.
const MAX_SERVICE_GAP_DAYS = 100;
// A check cannot detect a pregnancy younger than this.
const MIN_DETECTABLE_DAYS = 28;
// Two inseminations this close together belong to one heat.
const SAME_HEAT_DAYS = 3;

/** The breedings of the cow's latest attempt at pregnancy, unless she has calved since. */
export function listCurrentBreedings(herd, cowId) {
  const breedings = listBreedings(herd, cowId);
  const latestDay = breedings.at(-1)?.date;
  return breedings.filter(
    (breeding) =>
      countDaysBetween(getLastServiceDay(breeding), latestDay) <= MAX_SERVICE_GAP_DAYS &&
      !isCalved(herd, breeding) &&
      !hasPregnancyEnded(herd, breeding),
  );
}

function isRuledOutByCheck(breeding, latestEvent) {
  if (breeding.status === 'open') return true;
  if (latestEvent?.status !== 'open') return false;
  if (breeding.status === 'confirmed') return true;
  return countDaysBetween(getLastServiceDay(breeding), latestEvent.date) >= MIN_DETECTABLE_DAYS;
}

/** A cow that is inseminated again came back into heat, so the earlier service failed. */
function isRepeated(breeding, breedings) {
  return breedings.some(
    (other) =>
      other.method !== 'natural' &&
      countDaysBetween(getLastServiceDay(breeding), other.date) > SAME_HEAT_DAYS,
  );
}

/** The breedings from which the cow may still calve. A confirmed one excludes pending ones. */
export function listDueBreedings(herd, cow) {
  if (hasDeparted(cow)) return [];
  const currentBreedings = listCurrentBreedings(herd, cow.id);
  if (currentBreedings.length === 0) return [];
  const latestEvent = listStatusEvents(herd, cow).at(-1);
  const candidates = currentBreedings.filter(
    (breeding) => !isRuledOutByCheck(breeding, latestEvent),
  );
  const confirmedBreedings = candidates.filter((breeding) => breeding.status === 'confirmed');
  if (confirmedBreedings.length > 0) return confirmedBreedings;
  return candidates.filter((breeding) => !isRepeated(breeding, currentBreedings));
}

/** One span for each breeding from which the cow may calve, earliest first. */
export function listDueSpans(herd, cow) {
  const spans = listDueBreedings(herd, cow).map((breeding) => ({
    ...getDueSpan(breeding, herd.settings),
    breedingId: breeding.id,
    sireId: breeding.sireId,
    sireName: breeding.sireName,
  }));
  return sortBy(spans, ['firstDay', 'lastDay']);
}

/** The first span that has not ended, or the last one when the cow is overdue on all of them. */
export function selectDueSpan(dueSpans, today) {
  return dueSpans.find((span) => span.lastDay >= today) ?? dueSpans.at(-1);
}

/** The day of the cow's latest service if it is an unchecked AI, which starts her heat watch. */
export function getPendingAiDay(herd, cow) {
  const latestAi = listDueBreedings(herd, cow).findLast((breeding) => breeding.method === 'ai');
  return latestAi && latestAi.status !== 'confirmed' ? latestAi.date : null;
}
