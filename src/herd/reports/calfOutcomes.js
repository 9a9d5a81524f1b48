import { hasDeparted } from '../animals.js';
import { countDaysBetween } from '../dates.js';
import { WEANING_AGE_RANGE } from '../weights.js';

function isSoldAtWeaningAge({ status, statusDate, birthDate }) {
  if (status !== 'sold' || !statusDate) return false;
  return countDaysBetween(birthDate, statusDate) >= WEANING_AGE_RANGE.min;
}

/** True for a recorded weaning, and for a later event that implies one. */
export function isWeaned(calf) {
  const { weanDate, weanWeight, yearlingWeight, promotedCowId } = calf;
  return (
    Boolean(weanDate || weanWeight || yearlingWeight || promotedCowId) || isSoldAtWeaningAge(calf)
  );
}

export function isLostBeforeWeaning(calf) {
  return calf.status === 'stillborn' || (calf.status === 'died' && !isWeaned(calf));
}

export function isAwaitingWeaning(calf) {
  return !hasDeparted(calf) && !isWeaned(calf);
}
