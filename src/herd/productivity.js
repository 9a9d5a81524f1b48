import { listBorneCalves, listCalfMarks } from './calvings.js';
import { averageRecorded } from './numbers.js';
import { computeMppa, computeRatios, getTraitWeights } from './ratios.js';
import { computeAdjustedWeights } from './weights.js';

/** Returns `[{ groupKey, weaning, damAdjusted }]` for the calves that count in a cow's averages. */
export function listCountedWeanings(herd, cowId) {
  return listBorneCalves(herd, cowId).flatMap((calf) => {
    const adjustedWeights = computeAdjustedWeights(herd, calf);
    const { weaning, damAdjusted } = getTraitWeights(adjustedWeights);
    if (weaning === null || listCalfMarks(herd, calf).length > 0) return [];
    return [{ groupKey: adjustedWeights.groupKey, weaning, damAdjusted }];
  });
}

export function computeCowProductivity(countedWeanings, groupTotals) {
  const weaningRatios = [];
  const damAdjustedRatios = [];
  for (const weights of countedWeanings) {
    const { weaning, damAdjusted } = computeRatios(weights, groupTotals.get(weights.groupKey));
    if (weaning === null) continue;
    weaningRatios.push(weaning);
    damAdjustedRatios.push(damAdjusted);
  }
  return {
    weaningRatios,
    damAdjustedRatios,
    averageWeaningRatio: averageRecorded(weaningRatios),
    mppa: computeMppa(damAdjustedRatios),
  };
}
