import { getBirthCowId } from './animals.js';
import { countDaysBetween } from './dates.js';
import { getSeason } from './seasons.js';

export const WEANING_STANDARD_DAYS = 205;
export const POST_WEANING_STANDARD_DAYS = 160;
export const WEANING_AGE_RANGE = { min: 160, max: 250 };
export const YEARLING_AGE_RANGE = { min: 320, max: 410 };

// Beef Improvement Federation additions, in pounds.
const DAM_AGE_ADDITIONS = [
  { maxAgeDays: 1003, male: 60, heifer: 54 },
  { maxAgeDays: 1369, male: 40, heifer: 36 },
  { maxAgeDays: 1734, male: 20, heifer: 18 },
  { maxAgeDays: 3925, male: 0, heifer: 0 },
  { maxAgeDays: Infinity, male: 20, heifer: 18 },
];

function getStandardBirthWeight(sex) {
  return sex === 'heifer' ? 70 : 75;
}

export function getDamAgeAddition(damAgeDays, sex) {
  const additions = DAM_AGE_ADDITIONS.find(({ maxAgeDays }) => damAgeDays <= maxAgeDays);
  return sex === 'heifer' ? additions.heifer : additions.male;
}

export function isWithinRange(ageDays, range) {
  return ageDays >= range.min && ageDays <= range.max;
}

function computeWeaning(calf, damBirthDate) {
  if (!calf.weanWeight || !calf.weanDate) return null;
  const ageDays = countDaysBetween(calf.birthDate, calf.weanDate);
  // Edits merged from two phones can put the weaning before the birth.
  if (ageDays <= 0) return null;
  const birthWeight = calf.birthWeight ?? getStandardBirthWeight(calf.sex);
  const adjustedWeight =
    birthWeight + ((calf.weanWeight - birthWeight) * WEANING_STANDARD_DAYS) / ageDays;
  const damAgeDays = damBirthDate ? countDaysBetween(damBirthDate, calf.birthDate) : null;
  const damAgeAddition = damAgeDays === null ? null : getDamAgeAddition(damAgeDays, calf.sex);
  return {
    ageDays,
    isInRange: isWithinRange(ageDays, WEANING_AGE_RANGE),
    birthWeight,
    isEstimated: calf.birthWeight == null,
    adjustedWeight,
    damAgeDays,
    damAgeAddition,
    damAdjustedWeight: damAgeAddition === null ? null : adjustedWeight + damAgeAddition,
  };
}

function computeYearling(calf, weaning) {
  if (!weaning || !calf.yearlingWeight || !calf.yearlingDate) return null;
  const intervalDays = countDaysBetween(calf.weanDate, calf.yearlingDate);
  if (intervalDays <= 0) return null;
  const ageDays = weaning.ageDays + intervalDays;
  const gain =
    ((calf.yearlingWeight - calf.weanWeight) * POST_WEANING_STANDARD_DAYS) / intervalDays;
  return {
    ageDays,
    isInRange: isWithinRange(ageDays, YEARLING_AGE_RANGE),
    intervalDays,
    adjustedWeight: weaning.adjustedWeight + gain,
  };
}

/** Unrounded 205- and 365-day figures. `weaning` and `yearling` are null until computable. */
export function computeAdjustedWeights(herd, calf) {
  const weaning = computeWeaning(calf, herd.getRecord(getBirthCowId(calf))?.birthDate);
  return {
    groupKey: `${getSeason(calf.birthDate, herd.settings)}:${calf.sex}`,
    weaning,
    yearling: computeYearling(calf, weaning),
  };
}

export function describeAgeOutOfRange(ageDays, range) {
  return `Weighed at ${ageDays} days, outside ${range.min}–${range.max} days, so there is no ratio`;
}
