import { groupBy } from 'es-toolkit';
import { hasDeparted } from '../animals.js';
import {
  canExplainBirth,
  findMatchingBreeding,
  getBreedingSeason,
  getDueSpan,
  getProjection,
  listBreedings,
} from '../breedings.js';
import { listCalvings } from '../calvings.js';
import { addDays, getLatestDay } from '../dates.js';
import { listDueBreedings, MAX_OVERDUE_DAYS } from '../due.js';
import { createHerdView } from '../herdView.js';
import { getSeason } from '../seasons.js';
import { isAwaitingWeaning, isWeaned } from './calfOutcomes.js';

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

/** The `calvings` that followed `breedings`, each with its `breeding`, which may be another season's. */
function listResultingCalvings(herd, cowId, breedings, calvings) {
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
  // Other seasons' breedings must not change this season's outcome.
  const seasonView = createHerdView(settings, laterBreedings);
  // A cow's departure does not show that a service failed, so she is treated as present here.
  return listDueBreedings(seasonView, { ...cow, status: 'active' });
}

/**
 * Returns `calved`, `confirmed`, `open`, `pending`, `failed` (she conceived later, or was bred
 * again) or `alreadyPregnant` (a clean-up bull's exposure after a service that held).
 */
function getBreedingOutcome({ calvings, possibleBreedings }, breeding) {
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

/** The last day on which a calf from `possibleBreedings` is still expected, or null. */
function getAwaitedUntil(settings, cow, possibleBreedings) {
  if (hasDeparted(cow) || possibleBreedings.length === 0) return null;
  const lastDays = possibleBreedings.map((breeding) => getDueSpan(breeding, settings).lastDay);
  return addDays(getLatestDay(lastDays), MAX_OVERDUE_DAYS);
}

function summarizeBreeding(settings, breeding, { cow, calvings, possibleBreedings, awaitedUntil }) {
  const outcome = getBreedingOutcome({ calvings, possibleBreedings }, breeding);
  const { projectedCalving, watchFrom, vetEstimate } = getProjection(breeding, settings);
  return {
    id: breeding.id,
    cowId: cow.id,
    cowTag: cow.tag,
    method: breeding.method,
    date: breeding.date,
    exposureEnd: breeding.exposureEnd,
    checkDate: breeding.checkDate,
    technician: breeding.technician,
    sireId: breeding.sireId,
    sireName: breeding.sireName,
    projectedCalving,
    watchFrom,
    vetEstimate,
    outcome,
    calvingDate: calvings.find((calving) => calving.breeding === breeding)?.date,
    awaitedUntil: outcome === 'pending' ? awaitedUntil : null,
  };
}

function summarizeCalfOutcome(settings, calf) {
  return {
    season: getSeason(calf.birthDate, settings),
    isWeaned: isWeaned(calf),
    isAwaitingWeaning: isAwaitingWeaning(calf),
    weanWeight: calf.weanWeight,
  };
}

function summarizeExposure(herd, cow, breedings, allCalvings) {
  const { settings } = herd;
  const calvings = listResultingCalvings(herd, cow.id, breedings, allCalvings);
  const calves = calvings
    .filter((calving) => breedings.includes(calving.breeding))
    .flatMap((calving) => calving.calves);
  const possibleBreedings = listPossibleBreedings(settings, cow, breedings, calvings.at(-1));
  const awaitedUntil = getAwaitedUntil(settings, cow, possibleBreedings);
  return {
    season: getBreedingSeason(breedings[0], settings),
    isPregnant: calves.length > 0 || breedings.some(({ status }) => status === 'confirmed'),
    awaitedUntil,
    calves: calves.map((calf) => summarizeCalfOutcome(settings, calf)),
    breedings: breedings.map((breeding) =>
      summarizeBreeding(settings, breeding, { cow, calvings, possibleBreedings, awaitedUntil }),
    ),
  };
}

/**
 * One entry for each season in which `cow` has breedings, with what came of them. Like an animal's
 * summary, it depends only on her family and the herd's settings.
 */
export function summarizeExposures(herd, cow) {
  const calvings = listCalvings(herd, cow.id);
  const breedingsBySeason = groupBy(listBreedings(herd, cow.id), (breeding) =>
    getBreedingSeason(breeding, herd.settings),
  );
  return Object.values(breedingsBySeason).map((breedings) =>
    summarizeExposure(herd, cow, breedings, calvings),
  );
}

/** Whether an exposure may still give a calf, or one of its breedings a result. */
export function isAwaited({ awaitedUntil }, today) {
  return awaitedUntil !== null && today <= awaitedUntil;
}
