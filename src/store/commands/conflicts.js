import { getBirthCowId, getTagLabel } from '../../herd/animals.js';
import { listTwins } from '../../herd/calvings.js';
import { getMissingFields } from '../../herd/duplicates.js';
import { getGroupBreedingId } from '../../herd/ids.js';
import { ANIMAL_KINDS } from '../../herd/records.js';
import { parseRecordInput } from '../../herd/validation.js';
import { ValidationError } from '../errors.js';
import { closeMatchingBreedings } from './calvingLinks.js';

const ANIMAL_LINK_NAMES = [
  'damId',
  'recipId',
  'fosterId',
  'cowId',
  'calfId',
  'animalId',
  'sireId',
  'bullId',
  'promotedCowId',
  'sourceCalfId',
];

/** Marks the calves of one calving as separate animals. */
export async function confirmTwins(context, { calfIds }) {
  const calves = await context.loadRecords(calfIds);
  context.startAction(`Confirm twins ${calves.map(getTagLabel).join(' and ')}`);
  for (const calf of calves) context.writeFields('calves', calf.id, { isConfirmedTwin: true });
}

/** A group breeding's id is derived from its cow's, so it moves as a copy under the new id. */
async function moveGroupBreeding(context, breeding, cowId) {
  const id = getGroupBreedingId(breeding.groupId, cowId);
  await context.loadRecord(id);
  const keptBreeding = context.herd.getLiveRecord(id);
  const isKeptChecked = Boolean(keptBreeding?.checkDate);
  if (!isKeptChecked) {
    const fields = parseRecordInput('breedings', breeding);
    context.writeFields('breedings', id, { ...fields, cowId, deleted: false });
  }
  context.deleteRecord(breeding);
}

async function loadLinkingRecords(context, animal) {
  if (animal.table === 'bulls') {
    // Unindexed, which is acceptable only because two bulls are merged so rarely.
    return context.loadWhere("? IN (fields ->> 'sireId', fields ->> 'bullId')", [animal.id]);
  }
  return ['cows', 'calves', 'breedings', 'healthEvents'].flatMap(context.herd.listRecords);
}

async function moveLinks(context, duplicate, keptId) {
  for (const record of await loadLinkingRecords(context, duplicate)) {
    if (record.groupId && record.cowId === duplicate.id) {
      await moveGroupBreeding(context, record, keptId);
      continue;
    }
    for (const linkName of ANIMAL_LINK_NAMES.filter((name) => record[name] === duplicate.id)) {
      context.writeFields(record.table, record.id, { [linkName]: keptId });
    }
  }
}

/** Twins that two phones both recorded would otherwise pass as triplets after the first merge. */
function reopenTwinQuestion(context, calf) {
  const calves = [calf, ...listTwins(context.herd, calf)];
  if (calves.length <= 2) return;
  for (const { id } of calves) context.writeFields('calves', id, { isConfirmedTwin: null });
}

/**
 * Merges the two records of one animal that `ids` name. The kept record takes the duplicate's linked
 * records and the fields that only the duplicate has, and the duplicate is deleted. The lower id is
 * always kept: two offline phones that merged in opposite directions would delete both records.
 */
export async function mergeAnimals(context, { ids }) {
  const [keptId, duplicateId] = [...ids].sort();
  const { herd } = context;
  await context.loadFamilies([keptId, duplicateId]);
  const keptAnimal = herd.getLiveRecord(keptId);
  const duplicate = herd.getLiveRecord(duplicateId);
  if (!keptAnimal || !duplicate) {
    throw new ValidationError({ form: 'One of these records has already been deleted' });
  }
  const { table } = keptAnimal;
  if (duplicate.table !== table) {
    throw new ValidationError({ form: 'A cow and a bull cannot be merged' });
  }

  context.startAction(`Merge two records of ${ANIMAL_KINDS[table]} ${getTagLabel(keptAnimal)}`);
  const mergedAnimal = context.writeFields(table, keptId, getMissingFields(keptAnimal, duplicate));
  await moveLinks(context, duplicate, keptId);
  context.deleteRecord(duplicate);
  if (table === 'calves') reopenTwinQuestion(context, mergedAnimal);
  await closeMatchingBreedings(context, table === 'calves' ? getBirthCowId(mergedAnimal) : keptId);
}
