import { hasDeparted } from '../../herd/animals.js';
import { ANIMAL_KINDS } from '../../herd/records.js';
import { normalizeTag } from '../../herd/tags.js';
import { buildRecord } from './sharedFields.js';

const MAX_ANIMALS_PER_TAG = 20;
const IDENTIFYING_FIELD_NAMES = ['birthDate', 'name', 'electronicId', 'regNumber', 'statusDate'];

/** For two animals with one tag. A tag may repeat only where one has left and they are distinct. */
function isDuplicate(record, other) {
  if (!hasDeparted(record) && !hasDeparted(other)) return true;
  if (record.table !== other.table) return false;
  if (record.birthDate && record.birthDate === other.birthDate) return true;
  const hasConflict = IDENTIFYING_FIELD_NAMES.some(
    (name) =>
      record[name] && other[name] && normalizeTag(record[name]) !== normalizeTag(other[name]),
  );
  return hasDeparted(record) && hasDeparted(other) && !hasConflict;
}

function checkAnimalKind(draft, table) {
  const expectedKind = ANIMAL_KINDS[table];
  const fieldName = ['sex', 'animalKind'].find(
    (name) => (draft.values[name] ?? expectedKind) !== expectedKind,
  );
  if (fieldName) draft.skipForCell(fieldName, `is not a ${expectedKind}`);
}

function checkTag(draft, record, { animalIndex, rowNumbersById }) {
  const sameTagAnimals = animalIndex.listEqual('tag', record.tag);
  const duplicate = sameTagAnimals.find((other) => isDuplicate(record, other));
  if (duplicate) {
    const original = rowNumbersById.has(duplicate.id)
      ? `row ${rowNumbersById.get(duplicate.id)}`
      : `a ${ANIMAL_KINDS[duplicate.table]} already in the herd`;
    draft.skipForCell('tag', `is a duplicate of ${original}`);
    return;
  }
  if (sameTagAnimals.length >= MAX_ANIMALS_PER_TAG) {
    draft.skipForCell('tag', `has already been used by ${MAX_ANIMALS_PER_TAG} animals`);
  }
  if (hasDeparted(record)) return;
  const similarAnimal = animalIndex
    .listSimilar('tag', record.tag)
    .find((other) => !hasDeparted(other));
  if (similarAnimal) {
    draft.markCell('tag', `is added as a different animal from ${similarAnimal.tag}`);
  }
}

/** Returns `{ record }` for a row of cows or bulls. A skipped `draft` has no `record`. */
export function planAdultRow(draft, planner) {
  const { herd, table, today } = planner;
  checkAnimalKind(draft, table);
  if (draft.isSkipped()) return {};
  const record = buildRecord(draft, planner);
  draft.checkRecord(herd, record, today);
  checkTag(draft, record, planner);
  return draft.isSkipped() ? {} : { record };
}
