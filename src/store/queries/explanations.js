import { getTagLabel } from '../../herd/animals.js';
import { listBorneCalves } from '../../herd/calvings.js';
import { explainFigures } from '../../herd/explanations.js';
import { RECORD_TYPES } from '../../herd/records.js';
import { computeAdjustedWeights } from '../../herd/weights.js';
import { requireWholeHerd } from '../incompleteCache.js';
import { loadGroupTotals } from './groupTotals.js';

/** One entry of `explainFigures`, with `animalLabel` added. Null for an unknown `animalId`. */
export async function getExplanation(reader, { animalId, figure }) {
  requireWholeHerd(reader);
  const { herd } = reader;
  const animal = await reader.loadFamily(animalId);
  if (!animal) return null;
  const calves = animal.table === 'calves' ? [animal] : listBorneCalves(herd, animalId);
  const groupKeys = calves.map((calf) => computeAdjustedWeights(herd, calf).groupKey);
  const groupTotals = await loadGroupTotals(reader, groupKeys);
  return {
    animalLabel: `${RECORD_TYPES[animal.table].label} ${getTagLabel(animal)}`,
    ...explainFigures(herd, animal, groupTotals)[figure],
  };
}
