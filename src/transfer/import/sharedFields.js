import { pickBy } from 'es-toolkit';
import { getField } from '../../herd/records.js';
import { normalizeTag } from '../../herd/tags.js';
import { UNKNOWN_PARENT_ID } from './animalIndex.js';
import { getStatusFields } from './statusFields.js';

/**
 * Returns `unifySpelling(text)`, which gives a breed or pasture the letter case that it first had in
 * `records` or in the file, so that `NORTH` and `North` are one pasture.
 */
export function createSpellingUnifier(records) {
  const spellings = new Map();
  function unifySpelling(text) {
    if (!text) return null;
    const key = normalizeTag(text);
    if (!spellings.has(key)) spellings.set(key, text);
    return spellings.get(key);
  }
  records.flatMap(({ breed, pasture }) => [breed, pasture]).forEach(unifySpelling);
  return unifySpelling;
}

function getSireFields(draft, { animalIndex }) {
  const { sire, birthDate } = draft.values;
  if (!sire) return {};
  const { bull, warning } = animalIndex.findSire(sire, birthDate);
  if (warning) draft.markCell('sire', warning);
  if (bull) return { sireId: bull.id };
  if (sire !== UNKNOWN_PARENT_ID) return { sireName: sire };
  draft.markCell('sire', 'stands for an unknown sire, so it is left blank');
  return {};
}

/** Builds a record from the draft's values, its sire and status, and `extraFields`. */
export function buildRecord(draft, planner, extraFields) {
  const { table } = planner;
  const fields = {
    ...draft.values,
    breed: planner.unifySpelling(draft.values.breed),
    pasture: planner.unifySpelling(draft.values.pasture),
    ...getSireFields(draft, planner),
    ...getStatusFields(draft, planner),
    ...extraFields,
  };
  const storedFields = pickBy(fields, (value, name) => value != null && getField(table, name));
  return { ...storedFields, id: planner.createId(), table };
}
