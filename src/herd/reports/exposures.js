import { groupBy, sortBy } from 'es-toolkit';
import { hasDeparted } from '../animals.js';
import { canExplainBirth, findMatchingBreeding, getDueSpan, listBreedings } from '../breedings.js';
import { listCalvings } from '../calvings.js';
import { countDaysBetween } from '../dates.js';
import { listDueBreedings, MAX_OVERDUE_DAYS } from '../due.js';
import { createHerdView } from '../herdView.js';

function isLinked(breeding, calving) {
  return calving.calves.some((calf) => calf.id === breeding.calfId);
}

/** A calving has no link when two phones recorded it and its breeding, or after a wrong open check. */
function findSourceBreeding(herd, cowId, calving) {
  const breedings = listBreedings(herd, cowId);
  return (
    breedings.find((breeding) => isLinked(breeding, calving)) ??
    findMatchingBreeding(herd, cowId, calving.date) ??
    breedings.findLast((breeding) => canExplainBirth(breeding, calving.date))
  );
}

/** The calvings that followed `breedings`, each with its `breeding`, which may be another season's. */
function listResultingCalvings(herd, cowId, breedings) {
  const calvings = listCalvings(herd, cowId);
  const linkedCalvings = calvings.flatMap((calving) => {
    const breeding = breedings.find((candidate) => isLinked(candidate, calving));
    return breeding ? [{ ...calving, breeding }] : [];
  });
  if (linkedCalvings.length > 0) return linkedCalvings;
  return calvings
    .filter(({ date }) => breedings.some((breeding) => canExplainBirth(breeding, date)))
    .map((calving) => ({ ...calving, breeding: findSourceBreeding(herd, cowId, calving) }));
}

/** Those of one season's `breedings` from which the cow may calve. She can calve twice in a season. */
function listPossibleBreedings(settings, cow, breedings, lastCalving) {
  const laterBreedings = lastCalving
    ? breedings.filter(
        (breeding) => breeding.date > lastCalving.date && breeding !== lastCalving.breeding,
      )
    : breedings;
  if (laterBreedings.length === 0) return [];
  // Other seasons' breedings must not affect the outcome, since the phone does not load them.
  const seasonView = createHerdView(settings, laterBreedings);
  // A cow's departure does not show that a service failed, so she is treated as present here.
  return listDueBreedings(seasonView, { ...cow, status: 'active' });
}

function buildExposure({ herd, today }, breedings) {
  const cow = herd.getRecord(breedings[0].cowId);
  const calvings = listResultingCalvings(herd, cow.id, breedings);
  const calves = calvings
    .filter((calving) => breedings.includes(calving.breeding))
    .flatMap((calving) => calving.calves);
  const possibleBreedings = listPossibleBreedings(herd.settings, cow, breedings, calvings.at(-1));
  const canStillCalve = (breeding) =>
    countDaysBetween(getDueSpan(breeding, herd.settings).lastDay, today) <= MAX_OVERDUE_DAYS;
  return {
    cow,
    breedings,
    calvings,
    calves,
    possibleBreedings,
    isPregnant: calves.length > 0 || breedings.some(({ status }) => status === 'confirmed'),
    isAwaitingCalf: !hasDeparted(cow) && possibleBreedings.some(canStillCalve),
  };
}

/** One entry for each cow with a breeding in the source's season, with what came of them. */
export function listExposures(source) {
  return Object.values(groupBy(source.breedings, (breeding) => breeding.cowId)).map((breedings) =>
    buildExposure(source, sortBy(breedings, ['date', 'id'])),
  );
}

/**
 * Returns `calved`, `confirmed`, `open`, `pending`, `failed` (she conceived later, or was bred
 * again) or `alreadyPregnant` (a clean-up bull's exposure after a service that held).
 */
export function getBreedingOutcome({ calvings, possibleBreedings }, breeding) {
  if (calvings.some((calving) => calving.breeding === breeding)) return 'calved';
  if (breeding.status === 'open') return 'open';
  const conception =
    calvings.find(({ date }) => date >= breeding.date)?.breeding ??
    possibleBreedings.find(({ status }) => status === 'confirmed');
  if (conception && conception !== breeding) {
    return conception.date <= breeding.date ? 'alreadyPregnant' : 'failed';
  }
  if (breeding.status === 'confirmed') return 'confirmed';
  return possibleBreedings.includes(breeding) ? 'pending' : 'failed';
}
