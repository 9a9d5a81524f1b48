import { pick } from 'es-toolkit';
import { getBirthCowId, getDamTag, getPasture, hasDeparted } from './animals.js';
import { computeCalvingInterval, listCalfMarks, listCalvings } from './calvings.js';
import { getCowStatus } from './cowStatus.js';
import { getPendingAiDay, listDueSpans } from './due.js';
import { isPossibleDuplicate } from './duplicates.js';
import { getLatestWithdrawalEnd } from './health.js';
import { listCountedWeanings } from './productivity.js';
import { ANIMAL_KINDS } from './records.js';
import { isDamMature } from './reports/calvingPeriods.js';
import { isLostBeforeWeaning } from './reports/calfOutcomes.js';
import { getSeason } from './seasons.js';
import { computeAdjustedWeights } from './weights.js';

export const WEIGHING_FIELD_NAMES = ['ageDays', 'isInRange', 'adjustedWeight'];
export const WEANING_FIELD_NAMES = [...WEIGHING_FIELD_NAMES, 'isEstimated', 'damAdjustedWeight'];

function summarizeCow(herd, cow) {
  const calvings = listCalvings(herd, cow.id);
  return {
    status: getCowStatus(herd, cow),
    damTag: cow.damTag,
    calvingCount: calvings.length,
    lastCalvingDate: calvings.at(-1)?.date,
    hasLostLastCalf: calvings.at(-1)?.calves.every(isLostBeforeWeaning),
    calvingInterval: computeCalvingInterval(calvings),
    countedWeanings: listCountedWeanings(herd, cow.id),
    dueSpans: listDueSpans(herd, cow),
    pendingAiDay: getPendingAiDay(herd, cow),
  };
}

function summarizeBull(herd, bull) {
  return { status: bull.status ?? 'active', regNumber: bull.regNumber };
}

function summarizeCalf(herd, calf) {
  const { groupKey, weaning, yearling } = computeAdjustedWeights(herd, calf);
  const isPromoted = herd.getLiveRecord(calf.promotedCowId) !== undefined;
  return {
    status: calf.status ?? 'alive',
    statusDate: calf.statusDate,
    // A promoted heifer is present as a cow, and must not be counted twice.
    isPresent: !hasDeparted(calf) && !isPromoted,
    isPromoted,
    promotedCowId: calf.promotedCowId,
    season: getSeason(calf.birthDate, herd.settings),
    sex: calf.sex,
    damTag: getDamTag(herd, calf),
    linkedDamTag: herd.getRecord(calf.damId)?.tag,
    donorTag: calf.donorTag,
    recipientTag: herd.getRecord(calf.recipId)?.tag,
    fosterTag: herd.getRecord(calf.fosterId)?.tag,
    birthCowId: getBirthCowId(calf),
    isDamMature: isDamMature(herd, calf),
    birthWeight: calf.birthWeight,
    easeScore: calf.easeScore,
    weanDate: calf.weanDate,
    weanWeight: calf.weanWeight,
    yearlingDate: calf.yearlingDate,
    yearlingWeight: calf.yearlingWeight,
    isPossibleDuplicate: isPossibleDuplicate(herd, calf) || undefined,
    marks: listCalfMarks(herd, calf),
    ownPasture: calf.pasture,
    notes: calf.notes,
    groupKey,
    weaning: weaning && pick(weaning, WEANING_FIELD_NAMES),
    yearling: yearling && pick(yearling, WEIGHING_FIELD_NAMES),
  };
}

const SUMMARIZERS = { cows: summarizeCow, bulls: summarizeBull, calves: summarizeCalf };

/**
 * What lists and reports show for one animal. A summary depends only on the animal's family and
 * the herd's settings, never on the current day, so the store can cache it.
 */
export function summarizeAnimal(herd, animal) {
  return {
    id: animal.id,
    kind: ANIMAL_KINDS[animal.table],
    tag: animal.tag,
    name: animal.name,
    electronicId: animal.electronicId,
    breed: animal.breed,
    birthDate: animal.birthDate,
    sireId: animal.sireId,
    sireName: animal.sireName,
    isPresent: !hasDeparted(animal),
    pasture: getPasture(herd, animal),
    withdrawalEnd: getLatestWithdrawalEnd(herd, animal),
    ...SUMMARIZERS[animal.table](herd, animal),
  };
}
