import { getBirthCowId } from './animals.js';
import { formatCount, formatNumber, formatWeight, roundNumber } from './numbers.js';
import { computeCalfPerformance, getTraitWeights } from './ratios.js';
import { formatSeason, getSeason } from './seasons.js';
import {
  describeAgeOutOfRange,
  POST_WEANING_STANDARD_DAYS,
  WEANING_AGE_RANGE,
  WEANING_STANDARD_DAYS,
  YEARLING_AGE_RANGE,
} from './weights.js';

/** One decimal, so that a sum that is redone by hand reaches the figure shown. */
export function formatOperand(value) {
  return formatNumber(value, Number.isInteger(roundNumber(value, 1)) ? 0 : 1);
}

function describeMissingWeaning(calf) {
  if (calf.status === 'stillborn') return 'This calf was stillborn.';
  if (!calf.weanWeight) return 'No weaning weight is recorded.';
  if (!calf.weanDate) return 'No weaning date is recorded.';
  return 'The weaning date is not after the birth date. Correct one of them.';
}

function describeMissingYearling(calf, weaning) {
  if (!weaning) return `This builds on the 205-day weight. ${describeMissingWeaning(calf)}`;
  if (!calf.yearlingWeight) return 'No yearling weight is recorded.';
  if (!calf.yearlingDate) return 'No yearling date is recorded.';
  return 'The yearling date is not after the weaning date. Correct one of them.';
}

function explainWeaningWeight(calf, { weaning }) {
  if (!weaning) return { missingReason: describeMissingWeaning(calf) };
  const value = formatWeight(weaning.adjustedWeight);
  const [birthWeight, weanWeight] = [weaning.birthWeight, calf.weanWeight].map(formatOperand);
  return {
    value,
    inputs: {
      'Birth weight': `${birthWeight} lb${weaning.isEstimated ? ' (estimated)' : ''}`,
      'Weaning weight': `${weanWeight} lb`,
      'Age at weaning': formatCount(weaning.ageDays, 'day'),
    },
    formula: `${birthWeight} + (${weanWeight} − ${birthWeight}) ÷ ${weaning.ageDays} × ${WEANING_STANDARD_DAYS} = ${value}`,
    notes: [
      weaning.isEstimated &&
        `No birth weight is recorded, so the standard ${birthWeight} lb is used.`,
      !weaning.isInRange && `${describeAgeOutOfRange(weaning.ageDays, WEANING_AGE_RANGE)}.`,
    ].filter(Boolean),
  };
}

function explainDamAdjustedWeight(calf, { weaning }, birthCow) {
  if (!weaning) return { missingReason: describeMissingWeaning(calf) };
  const role = calf.recipId ? 'recipient' : 'dam';
  if (weaning.damAdjustedWeight === null) {
    const missingReason = birthCow
      ? `The ${role}, ${birthCow.tag}, has no birth date, so her age is not known.`
      : 'The cow that carried this calf is not recorded.';
    return { missingReason };
  }
  const value = formatWeight(weaning.damAdjustedWeight);
  return {
    value,
    inputs: {
      '205-day weight': `${formatOperand(weaning.adjustedWeight)} lb`,
      [`Age of ${role} at calving`]: formatCount(weaning.damAgeDays, 'day'),
      [`Addition for a ${calf.sex} calf`]: formatWeight(weaning.damAgeAddition),
    },
    formula: `${formatOperand(weaning.adjustedWeight)} + ${weaning.damAgeAddition} = ${value}`,
    notes: ['The additions are the Beef Improvement Federation’s. Cows of five to ten get none.'],
  };
}

function explainYearlingWeight(calf, { weaning, yearling }) {
  if (!yearling) return { missingReason: describeMissingYearling(calf, weaning) };
  const value = formatWeight(yearling.adjustedWeight);
  const adjustedWeight = formatOperand(weaning.adjustedWeight);
  const [weanWeight, yearlingWeight] = [calf.weanWeight, calf.yearlingWeight].map(formatOperand);
  return {
    value,
    inputs: {
      '205-day weight': `${adjustedWeight} lb`,
      'Weaning weight': `${weanWeight} lb`,
      'Yearling weight': `${yearlingWeight} lb`,
      'Between weighings': formatCount(yearling.intervalDays, 'day'),
    },
    formula: `${adjustedWeight} + (${yearlingWeight} − ${weanWeight}) ÷ ${yearling.intervalDays} × ${POST_WEANING_STANDARD_DAYS} = ${value}`,
    notes: yearling.isInRange
      ? []
      : [`${describeAgeOutOfRange(yearling.ageDays, YEARLING_AGE_RANGE)}.`],
  };
}

function describeMissingRatio(calf, { weaning, yearling }, trait, seasonLabel) {
  const isYearling = trait === 'yearling';
  const weighing = isYearling ? yearling : weaning;
  if (!weighing) {
    return isYearling ? describeMissingYearling(calf, weaning) : describeMissingWeaning(calf);
  }
  const range = isYearling ? YEARLING_AGE_RANGE : WEANING_AGE_RANGE;
  if (!weighing.isInRange) return `${describeAgeOutOfRange(weighing.ageDays, range)}.`;
  return `No other ${calf.sex} calf of ${seasonLabel} was weighed at ${range.min}–${range.max} days, so there is none to compare with.`;
}

function explainRatio(calf, performance, trait, seasonLabel) {
  if (performance.ratios[trait] === null) {
    return { missingReason: describeMissingRatio(calf, performance, trait, seasonLabel) };
  }
  const value = formatNumber(performance.ratios[trait]);
  const { sum, count } = performance.totals[trait];
  const [weight, average] = [getTraitWeights(performance)[trait], sum / count].map(formatOperand);
  return {
    value,
    inputs: {
      'This calf': `${weight} lb`,
      [`Average of ${formatNumber(count)} ${calf.sex} calves of ${seasonLabel}`]: `${average} lb`,
    },
    formula: `${weight} ÷ ${average} × 100 = ${value}`,
    notes: ['100 is the average of the calves of the same sex and season.'],
  };
}

/** The part of each explanation that depends on the calf, by figure name. */
export function deriveCalfFigures(herd, calf, groupTotals) {
  const performance = computeCalfPerformance(herd, calf, groupTotals);
  const seasonLabel = formatSeason(getSeason(calf.birthDate, herd.settings), herd.settings);
  const birthCow = herd.getRecord(getBirthCowId(calf));
  return {
    adjustedWeaningWeight: explainWeaningWeight(calf, performance),
    weaningRatio: explainRatio(calf, performance, 'weaning', seasonLabel),
    damAdjustedWeight: explainDamAdjustedWeight(calf, performance, birthCow),
    damAdjustedRatio: explainRatio(calf, performance, 'damAdjusted', seasonLabel),
    adjustedYearlingWeight: explainYearlingWeight(calf, performance),
    yearlingRatio: explainRatio(calf, performance, 'yearling', seasonLabel),
  };
}
