import { mean } from 'es-toolkit';
import { computeAdjustedWeights } from './weights.js';

const MIN_GROUP_SIZE = 2;
export const REPEATABILITY = 0.4;
const TRAITS = ['weaning', 'damAdjusted', 'yearling'];

/**
 * The weight that a calf contributes to its contemporary group for each trait, or null.
 * A calf whose dam's age is unknown enters the age-of-dam trait with no addition.
 */
export function getTraitWeights({ weaning, yearling }) {
  return {
    weaning: weaning?.isInRange ? weaning.adjustedWeight : null,
    damAdjusted: weaning?.isInRange ? (weaning.damAdjustedWeight ?? weaning.adjustedWeight) : null,
    yearling: yearling?.isInRange ? yearling.adjustedWeight : null,
  };
}

/** Returns `Map<groupKey, { [trait]: { sum, count } }>`. `calves` must hold whole groups. */
export function computeGroupTotals(herd, calves) {
  const groupTotals = new Map();
  for (const calf of calves) {
    const adjustedWeights = computeAdjustedWeights(herd, calf);
    const traitWeights = getTraitWeights(adjustedWeights);
    const totals = groupTotals.get(adjustedWeights.groupKey) ?? {};
    groupTotals.set(adjustedWeights.groupKey, totals);
    for (const trait of TRAITS) {
      totals[trait] ??= { sum: 0, count: 0 };
      if (traitWeights[trait] === null) continue;
      totals[trait].sum += traitWeights[trait];
      totals[trait].count += 1;
    }
  }
  return groupTotals;
}

function computeRatio(weight, total) {
  if (weight == null || !total || total.count < MIN_GROUP_SIZE) return null;
  return (weight / (total.sum / total.count)) * 100;
}

/** Returns the unrounded ratio for each trait, or null where the calf has none. */
export function computeRatios(traitWeights, totals) {
  return {
    weaning: computeRatio(traitWeights.weaning, totals?.weaning),
    damAdjusted: computeRatio(traitWeights.damAdjusted, totals?.damAdjusted),
    yearling: computeRatio(traitWeights.yearling, totals?.yearling),
  };
}

/** Adjusted weights, ratios, and the totals of the contemporary group behind those ratios. */
export function computeCalfPerformance(herd, calf, groupTotals) {
  const adjustedWeights = computeAdjustedWeights(herd, calf);
  const totals = groupTotals.get(adjustedWeights.groupKey);
  const ratios = computeRatios(getTraitWeights(adjustedWeights), totals);
  return { ...adjustedWeights, totals, ratios };
}

/** Most probable producing ability. Returns null for an empty `ratios`. */
export function computeMppa(ratios) {
  const count = ratios.length;
  if (count === 0) return null;
  const weighting = (REPEATABILITY * count) / (1 + REPEATABILITY * (count - 1));
  return 100 + weighting * (mean(ratios) - 100);
}
