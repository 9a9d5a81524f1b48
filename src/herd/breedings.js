import { sortBy } from 'es-toolkit';
import { getBirthCowId } from './animals.js';
import { listBorneCalves } from './calvings.js';
import { addDays, countDaysBetween } from './dates.js';
import { getSeason } from './seasons.js';

const EMBRYO_AGE_DAYS = 7;
export const MATCHING_GESTATION_DAYS = { min: 150, max: 330 };
// Most calves arrive within this many days of the projected date.
export const GESTATION_TOLERANCE_DAYS = 10;

/** Oldest first. */
export function listBreedings(herd, cowId) {
  return sortBy(herd.listLinked('breedings', 'cowId', cowId), ['date', 'id']);
}

export function hasExposureWindow(breeding) {
  return breeding.method === 'natural' && Boolean(breeding.exposureEnd);
}

export function getLastServiceDay(breeding) {
  return hasExposureWindow(breeding) ? breeding.exposureEnd : breeding.date;
}

function getProjectedCalving(breeding, { gestationDays }) {
  return addDays(getLastServiceDay(breeding), gestationDays);
}

/** The first expected day. It equals the projected date for a single service. */
function getWatchFrom(breeding, { gestationDays }) {
  const embryoAgeDays = breeding.method === 'embryo' ? EMBRYO_AGE_DAYS : 0;
  return addDays(breeding.date, gestationDays - embryoAgeDays);
}

export function getVetEstimate(breeding, { gestationDays }) {
  if (breeding.status !== 'confirmed' || !breeding.checkDate || !breeding.daysPregnant) return null;
  return addDays(breeding.checkDate, gestationDays - breeding.daysPregnant);
}

/** The days on which the calf is expected. A vet's estimate replaces the computed span. */
export function getDueSpan(breeding, settings) {
  const vetEstimate = getVetEstimate(breeding, settings);
  return {
    firstDay: vetEstimate ?? getWatchFrom(breeding, settings),
    lastDay: vetEstimate ?? getProjectedCalving(breeding, settings),
    isVetEstimate: vetEstimate !== null,
  };
}

export function getBreedingSeason(breeding, settings) {
  return getSeason(getWatchFrom(breeding, settings), settings);
}

/** The dates to show for a breeding. `watchFrom` is null where it equals `projectedCalving`. */
export function getProjection(breeding, settings) {
  const projectedCalving = getProjectedCalving(breeding, settings);
  const watchFrom = getWatchFrom(breeding, settings);
  return {
    projectedCalving,
    watchFrom: watchFrom < projectedCalving ? watchFrom : null,
    vetEstimate: getVetEstimate(breeding, settings),
  };
}

export function isChecked(breeding) {
  return breeding.status === 'confirmed' || breeding.status === 'open';
}

/** One phone may link a calf while another moves it to a different cow, which voids the link. */
export function getLinkedCalf(herd, breeding) {
  const calf = herd.getLiveRecord(breeding.calfId);
  return calf && getBirthCowId(calf) === breeding.cowId ? calf : undefined;
}

export function isCalved(herd, breeding) {
  return getLinkedCalf(herd, breeding) !== undefined;
}

/** The data model's status: pending, confirmed, open or calved. */
export function getBreedingStatus(herd, breeding) {
  return isCalved(herd, breeding) ? 'calved' : (breeding.status ?? 'pending');
}

/** True when some service day of `breeding` is 150–330 days before `birthDate`. */
export function canExplainBirth(breeding, birthDate) {
  return (
    countDaysBetween(breeding.date, birthDate) >= MATCHING_GESTATION_DAYS.min &&
    countDaysBetween(getLastServiceDay(breeding), birthDate) <= MATCHING_GESTATION_DAYS.max
  );
}

/**
 * The first calf that the cow has borne since `breeding`, whichever breeding it is linked to. A live
 * calf within 150 days of the service is from her previous pregnancy, and is ignored.
 */
export function findNextCalf(herd, breeding) {
  return listBorneCalves(herd, breeding.cowId).find(
    ({ birthDate, status }) =>
      countDaysBetween(breeding.date, birthDate) >= MATCHING_GESTATION_DAYS.min ||
      (status === 'stillborn' && birthDate > getLastServiceDay(breeding)),
  );
}

export function hasPregnancyEnded(herd, breeding) {
  return findNextCalf(herd, breeding) !== undefined;
}

/** As `getBreedingStatus`, but `superseded` where the cow calved from another breeding. */
export function getBreedingDisplayStatus(herd, breeding) {
  const status = getBreedingStatus(herd, breeding);
  const isAwaitingCalf = status === 'pending' || status === 'confirmed';
  return isAwaitingCalf && hasPregnancyEnded(herd, breeding) ? 'superseded' : status;
}

/**
 * Days by which `birthDate` misses the span of the service days. A dated service has a tolerance; a
 * window has none. The vet's estimate is ignored: it dates the pregnancy, and names no sire.
 */
function getMatchDistance(breeding, birthDate, settings) {
  const distance = Math.max(
    countDaysBetween(birthDate, getWatchFrom(breeding, settings)),
    countDaysBetween(getProjectedCalving(breeding, settings), birthDate),
    0,
  );
  const tolerance = hasExposureWindow(breeding) ? 0 : GESTATION_TOLERANCE_DAYS;
  return { distance, excessDistance: Math.max(distance - tolerance, 0) };
}

/**
 * Finds the cow's breeding that best explains a birth, among those not open and not closed by
 * another calving. Where several fit, a confirmed breeding wins, then a dated service over a window.
 * `calfIds` are the calves of this calving, whose existing links do not exclude a breeding.
 */
export function findMatchingBreeding(herd, cowId, birthDate, calfIds = []) {
  const candidates = listBreedings(herd, cowId)
    .filter((breeding) => breeding.status !== 'open' && canExplainBirth(breeding, birthDate))
    .filter((breeding) => !isCalved(herd, breeding) || calfIds.includes(breeding.calfId))
    .map((breeding) => ({ breeding, ...getMatchDistance(breeding, birthDate, herd.settings) }));
  const rankedCandidates = sortBy(candidates, [
    'excessDistance',
    ({ breeding }) => (breeding.status === 'confirmed' ? 0 : 1),
    ({ breeding }) => (hasExposureWindow(breeding) ? 1 : 0),
    'distance',
  ]);
  return rankedCandidates[0]?.breeding;
}
