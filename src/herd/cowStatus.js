import { sortBy } from 'es-toolkit';
import { hasDeparted } from './animals.js';
import { getLastServiceDay, isCalved, isChecked, MATCHING_GESTATION_DAYS } from './breedings.js';
import { listBorneCalves } from './calvings.js';
import { countDaysBetween } from './dates.js';

// No new pregnancy can be detected this soon after a calving.
const MIN_DAYS_TO_NEXT_PREGNANCY = 45;

// Orders events that share a day: the highest precedence is the last to apply.
const PRECEDENCE = { manual: 0, open: 1, pregnant: 2, calving: 3, manualOverride: 4 };

/** An open result then says only that this service failed, whenever it was entered. */
function isFailedBeforeConception(breeding, breedings) {
  return (
    breeding.status === 'open' &&
    breedings.some(
      ({ status, date }) => status === 'confirmed' && date > getLastServiceDay(breeding),
    )
  );
}

/** `checkDate` defaults to the day of entry, which for an old breeding is past any pregnancy. */
function getEffectiveCheckDay(breeding) {
  const checkDay = breeding.checkDate ?? breeding.date;
  const lastServiceDay = getLastServiceDay(breeding);
  return countDaysBetween(lastServiceDay, checkDay) > MATCHING_GESTATION_DAYS.max
    ? lastServiceDay
    : checkDay;
}

function listCheckEvents(herd, cowId) {
  const breedings = herd.listLinked('breedings', 'cowId', cowId);
  return breedings
    .filter((breeding) => isChecked(breeding) && !isCalved(herd, breeding))
    .filter((breeding) => !isFailedBeforeConception(breeding, breedings))
    .map((breeding) => {
      const status = breeding.status === 'open' ? 'open' : 'pregnant';
      const date = getEffectiveCheckDay(breeding);
      return { id: breeding.id, date, status, precedence: PRECEDENCE[status] };
    });
}

function listCalvingEvents(herd, cowId) {
  return listBorneCalves(herd, cowId).map((calf) => ({
    id: calf.id,
    date: calf.birthDate,
    status: 'active',
    precedence: PRECEDENCE.calving,
  }));
}

function sortEvents(events) {
  return sortBy(events, ['date', 'precedence', 'id']);
}

/** A cow's pregnancy checks and calvings as `{ id, date, status }`, oldest first. */
function listRecordedEvents(herd, cowId) {
  return sortEvents([...listCheckEvents(herd, cowId), ...listCalvingEvents(herd, cowId)]);
}

/** The recorded events together with the status set by hand, oldest first. */
export function listStatusEvents(herd, cow) {
  const events = listRecordedEvents(herd, cow.id);
  if (!cow.pregnancyStatus) return events;
  const isOverride = Boolean(cow.overriddenEventId) && cow.overriddenEventId === events.at(-1)?.id;
  const manualEvent = {
    id: cow.id,
    date: cow.pregnancyStatusDate ?? '',
    status: cow.pregnancyStatus,
    precedence: isOverride ? PRECEDENCE.manualOverride : PRECEDENCE.manual,
  };
  return sortEvents([...events, manualEvent]);
}

function isBredSince(herd, cowId, day) {
  return herd
    .listLinked('breedings', 'cowId', cowId)
    .some((breeding) => (breeding.status ?? 'pending') === 'pending' && breeding.date >= day);
}

/** True for a cow that was marked pregnant on `day`, when her calf had not been found yet. */
function hasJustCalved(events, day) {
  const lastCalving = events.findLast(({ precedence }) => precedence === PRECEDENCE.calving);
  if (!lastCalving) return false;
  return countDaysBetween(lastCalving.date, day) < MIN_DAYS_TO_NEXT_PREGNANCY;
}

/** The data model's status: active, open, pregnant, sold, dead or culled. */
export function getCowStatus(herd, cow) {
  if (hasDeparted(cow)) return cow.status;
  const events = listStatusEvents(herd, cow);
  const latestEvent = events.at(-1);
  if (!latestEvent) return 'active';
  const isOverride = latestEvent.precedence === PRECEDENCE.manualOverride;
  if (latestEvent.status === 'pregnant' && !isOverride && hasJustCalved(events, latestEvent.date)) {
    return 'active';
  }
  const isRebred = latestEvent.status === 'open' && isBredSince(herd, cow.id, latestEvent.date);
  return isRebred ? 'active' : latestEvent.status;
}

/** Converts one of the six statuses that users choose to the stored fields that yield it. */
export function getCowStatusFields(herd, cow, status, day) {
  if (hasDeparted({ status })) return { status, statusDate: cow.statusDate ?? day };
  const presenceFields = { status: 'active', statusDate: null, statusReason: null };
  if (getCowStatus(herd, { ...cow, ...presenceFields }) === status) return presenceFields;
  return {
    ...presenceFields,
    pregnancyStatus: status,
    pregnancyStatusDate: day,
    overriddenEventId: listRecordedEvents(herd, cow.id).at(-1)?.id ?? null,
  };
}
