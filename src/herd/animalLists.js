import { sortBy } from 'es-toolkit';
import { getTagLabel } from './animals.js';
import { formatCount, formatNumber } from './numbers.js';
import { ANIMAL_KINDS } from './records.js';
import { getTagSortKey } from './tags.js';

const MAX_LISTED_ANIMALS = 30;

/** Such as "3 calves", for an animal `table`, whose name is the plural. */
export function formatAnimalCount(count, table) {
  return formatCount(count, ANIMAL_KINDS[table], table);
}

/** One label for each animal in tag order. A long list is truncated and ends with a count. */
export function listAnimalLabels(animals, getLabel = getTagLabel) {
  const sortableAnimals = animals.map((animal) => ({ animal, sortKey: getTagSortKey(animal.tag) }));
  const labels = sortBy(sortableAnimals, ['sortKey'])
    .slice(0, MAX_LISTED_ANIMALS)
    .map(({ animal }) => getLabel(animal));
  const omittedCount = animals.length - labels.length;
  return omittedCount > 0 ? [...labels, `and ${formatNumber(omittedCount)} more`] : labels;
}
