import { difference, pickBy } from 'es-toolkit';
import { getBreedingStatus } from '../../herd/breedings.js';
import { getGroupBreedingId } from '../../herd/ids.js';
import { ValidationError } from '../errors.js';
import { loadDeletedGroupBreedings, loadGroupBreedings } from '../queries/breedingGroups.js';
import { closeMatchingBreedings, listOutrankedBreedings } from './calvingLinks.js';

// A cow that is put back reuses her deleted row, which may hold an earlier result.
const UNCHECKED_FIELDS = { status: 'pending', checkDate: null, daysPregnant: null, calfId: null };

/** Maps group fields to the breeding fields that follow them. Absent fields stay absent. */
function toServiceFields({ bullId, start, end }) {
  const fields = pickBy({ sireId: bullId, date: start, exposureEnd: end }, Boolean);
  return bullId ? { ...fields, sireName: null } : fields;
}

function isPending(herd, breeding) {
  return getBreedingStatus(herd, breeding) === 'pending';
}

/** Reports a refusal under `cowIds`, since the group's form has none of a breeding's fields. */
function saveGroupBreeding(context, { id, cowId }, fields) {
  try {
    const { record, changedFields } = context.saveRecord('breedings', id, { ...fields, cowId });
    if (Object.keys(changedFields).length === 0) return;
    for (const outrankedBreeding of listOutrankedBreedings(context.herd, record)) {
      context.writeFields('breedings', outrankedBreeding.id, { calfId: null });
    }
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const { tag } = context.herd.getRecord(cowId);
    throw new ValidationError({ cowIds: `Cow ${tag}: ${error.message}` });
  }
}

function addCow(context, group, cowId) {
  const id = getGroupBreedingId(group.id, cowId);
  const keptBreeding = context.herd.getLiveRecord(id);
  if (keptBreeding && !isPending(context.herd, keptBreeding)) {
    context.writeFields('breedings', id, { groupId: group.id });
    return;
  }
  saveGroupBreeding(
    context,
    { id, cowId },
    { groupId: group.id, method: 'natural', ...toServiceFields(group), ...UNCHECKED_FIELDS },
  );
}

/** A breeding with a check or a calf leaves the group but stays in the cow's history. */
function removeCow(context, breeding) {
  context.writeFields('breedings', breeding.id, { groupId: null });
  if (isPending(context.herd, breeding)) context.deleteRecord(breeding);
}

/**
 * Creates or edits a group and its breedings. `values.cowIds` is compared with `initialCowIds`, the
 * cows that the form opened with, so that a cow added on another phone meanwhile is not removed.
 */
export async function saveBreedingGroup(context, { id, values, initialCowIds = [] }) {
  context.requireFeature('breedingGroups');
  const previousGroup = await context.loadRecord(id);
  const breedings = await loadGroupBreedings(context, id);
  const memberIds = breedings.map((breeding) => breeding.cowId);
  const selectedIds = values.cowIds ?? initialCowIds;
  const addedIds = difference(selectedIds, [...initialCowIds, ...memberIds]);
  const removedIds = new Set(difference(initialCowIds, selectedIds));
  await context.loadFamilies([...memberIds, ...addedIds]);

  const name = values.name ?? previousGroup?.name;
  context.startAction(`${previousGroup ? 'Edit' : 'Add'} breeding group ${name}`);
  const { record: group, changedFields } = context.saveRecord('breedingGroups', id, values);
  if (!previousGroup && selectedIds.length === 0) {
    throw new ValidationError({ cowIds: 'Choose at least one cow' });
  }
  for (const breeding of breedings) {
    if (removedIds.has(breeding.cowId)) {
      removeCow(context, breeding);
    } else if (isPending(context.herd, breeding)) {
      saveGroupBreeding(context, breeding, toServiceFields(changedFields));
    }
  }
  for (const cowId of addedIds) addCow(context, group, cowId);
  for (const cowId of [...memberIds, ...addedIds]) await closeMatchingBreedings(context, cowId);
  return group;
}

/** Also deletes the group's breedings that have neither a check nor a calf. */
export async function deleteBreedingGroup(context, { id }) {
  const group = await context.loadRecord(id);
  const breedings = await loadGroupBreedings(context, id);
  await context.loadRecords(breedings.map((breeding) => breeding.calfId));
  context.startAction(`Delete breeding group ${group.name}`);
  context.deleteRecord(group);
  for (const breeding of breedings) {
    if (isPending(context.herd, breeding)) context.deleteRecord(breeding);
  }
}

/** Also restores the breedings deleted with the group. One removed earlier has no `groupId`. */
export async function restoreBreedingGroup(context, { id }) {
  const group = await context.loadRecord(id);
  const breedings = await loadDeletedGroupBreedings(context, id);
  await context.loadFamilies(breedings.map((breeding) => breeding.cowId));
  context.startAction(`Restore breeding group ${group.name}`);
  for (const record of [group, ...breedings]) {
    context.writeFields(record.table, record.id, { deleted: false });
  }
  for (const { cowId } of breedings) await closeMatchingBreedings(context, cowId);
}
