import { sortBy } from 'es-toolkit';
import { ANIMAL_KINDS } from '../../herd/records.js';
import { normalizeElectronicId, normalizeTag } from '../../herd/tags.js';
import { listAnimals, selectAnimalsByIdentifier } from './animals.js';

/** Animals of any kind whose whole tag or whole electronic id is `text`. */
export async function listAnimalsByIdentifier(reader, { text }) {
  if (!normalizeTag(text)) return [];
  return selectAnimalsByIdentifier(
    reader,
    { tables: Object.keys(ANIMAL_KINDS), text },
    `id IN (SELECT id FROM animals WHERE herd_key = ? AND tag_key = ?
            UNION ALL SELECT id FROM animals WHERE herd_key = ? AND electronic_id = ?)`,
    [reader.herdKey, normalizeTag(text), reader.herdKey, normalizeElectronicId(text)],
  );
}

/** Cows, bulls and calves: exact tags, then tag prefixes, and within each those still here first. */
export async function searchAnimals(reader, { search, limit }) {
  const searchKey = normalizeTag(search);
  if (!searchKey) return [];
  const animalsByKind = [];
  for (const kind of Object.values(ANIMAL_KINDS)) {
    animalsByKind.push(await listAnimals(reader, { kind, search, limit }));
  }
  return sortBy(animalsByKind.flat(), [
    ({ tag }) => normalizeTag(tag) !== searchKey,
    ({ tag }) => !normalizeTag(tag).startsWith(searchKey),
    ({ isPresent }) => !isPresent,
  ]).slice(0, limit);
}

/** The one animal that `text` identifies, or null. A heifer added to the cows counts as her cow. */
export async function findOnlyAnimal(reader, { text }) {
  const animals = await listAnimalsByIdentifier(reader, { text });
  const distinctAnimals = animals.filter(({ isPromoted }) => !isPromoted);
  return distinctAnimals.length === 1 ? distinctAnimals[0] : null;
}
