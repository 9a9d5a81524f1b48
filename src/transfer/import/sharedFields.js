import { pickBy } from 'es-toolkit';
import { hasDeparted } from '../../herd/animals.js';
import { getField } from '../../herd/records.js';
import { normalizeTag } from '../../herd/tags.js';
import { STATUS_LOOKUPS } from './choiceValues.js';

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
  return bull ? { sireId: bull.id } : { sireName: sire };
}

/** A date under a header such as `Date sold` also gives the status. */
function getStatusFields(draft, { table }) {
  const { statusDate, birthDate } = draft.values;
  const headerWords = statusDate ? draft.getColumn('statusDate').header.split(/[^a-z]|date/i) : [];
  const status =
    draft.values.status ??
    headerWords.map(STATUS_LOOKUPS[table]).find(Boolean) ??
    (table === 'calves' ? 'alive' : 'active');
  if (status === 'stillborn') return { status, statusDate: birthDate };
  if (hasDeparted({ status })) return { status, statusDate };
  if (statusDate)
    draft.markCell('statusDate', 'is left blank, because the animal is not sold or dead');
  return { status, statusDate: null, statusReason: null };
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
