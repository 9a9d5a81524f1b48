import { sortBy } from 'es-toolkit';
import { countDaysBetween } from './dates.js';
import { averageRecorded } from './numbers.js';
import { getBirthCowId } from './animals.js';

const TWIN_WINDOW_DAYS = 2;
export const MIN_CALVING_INTERVAL_DAYS = 280;

function listUnsortedBorneCalves(herd, cowId) {
  const ownCalves = herd.listLinked('calves', 'damId', cowId).filter((calf) => !calf.recipId);
  return ownCalves.concat(herd.listLinked('calves', 'recipId', cowId));
}

/** The calves that a cow carried, oldest first: her own, and embryos that she received. */
export function listBorneCalves(herd, cowId) {
  return sortBy(listUnsortedBorneCalves(herd, cowId), ['birthDate', 'id']);
}

/** A donor's calves that other cows carried, oldest first. */
export function listDonatedCalves(herd, cowId) {
  const calves = herd.listLinked('calves', 'damId', cowId).filter((calf) => calf.recipId);
  return sortBy(calves, ['birthDate', 'id']);
}

export function isSameCalving(firstBirthDate, secondBirthDate) {
  return Math.abs(countDaysBetween(firstBirthDate, secondBirthDate)) <= TWIN_WINDOW_DAYS;
}

/** Returns `[{ date, calves }]`, oldest first. Twins are one calving. */
export function listCalvings(herd, cowId) {
  const calvings = [];
  for (const calf of listBorneCalves(herd, cowId)) {
    const previousCalving = calvings.at(-1);
    if (previousCalving && isSameCalving(previousCalving.calves.at(-1).birthDate, calf.birthDate)) {
      previousCalving.calves.push(calf);
    } else {
      calvings.push({ date: calf.birthDate, calves: [calf] });
    }
  }
  return calvings;
}

export function listCalvingIntervals(calvings) {
  return calvings
    .slice(1)
    .map((calving, index) => countDaysBetween(calvings[index].date, calving.date));
}

export function computeCalvingInterval(calvings) {
  return averageRecorded(listCalvingIntervals(calvings));
}

/** The other calves of the cow that bore `calf`. */
export function listSiblings(herd, calf) {
  return listUnsortedBorneCalves(herd, getBirthCowId(calf)).filter(
    (sibling) => sibling.id !== calf.id,
  );
}

export function listTwins(herd, calf) {
  return listSiblings(herd, calf).filter((sibling) =>
    isSameCalving(sibling.birthDate, calf.birthDate),
  );
}

export const CALF_MARK_LABELS = { twin: 'Twin', embryo: 'Embryo', grafted: 'Grafted' };

/** A calf with any mark keeps its ratios, but is excluded from every cow's average and MPPA. */
export function listCalfMarks(herd, calf) {
  const marks = [];
  if (listTwins(herd, calf).length > 0) marks.push('twin');
  if (calf.recipId || calf.donorTag) marks.push('embryo');
  if (calf.fosterId) marks.push('grafted');
  return marks;
}
