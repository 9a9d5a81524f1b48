import { findNextCalf, isChecked } from '../../herd/breedings.js';
import { formatDay, toLocalDate } from '../../herd/dates.js';
import { findConfirmedSpan } from '../../herd/due.js';
import { getStrawMovementId } from '../../herd/ids.js';
import { getLotBalance, getLotSire, LOT_KINDS_BY_METHOD } from '../../herd/tank.js';
import { parseRecordInput } from '../../herd/validation.js';
import { ValidationError } from '../errors.js';
import {
  closeMatchingBreedings,
  linkBreedingToCalf,
  listOutrankedBreedings,
  unlinkMismatchedBreeding,
} from './calvingLinks.js';

export const NO_STRAWS_MESSAGE = 'No straws left in this lot';
const SERVICE_FIELD_NAMES = ['cowId', 'method', 'date', 'exposureEnd'];
const GROUP_FIELD_NAMES = [...SERVICE_FIELD_NAMES, 'sireId', 'sireName'];

/** Local noon keeps the instant on the same calendar day for a crew in nearby time zones. */
function toMiddayInstant(day) {
  const date = toLocalDate(day);
  date.setHours(12);
  return date.toISOString();
}

/** Makes the breeding's one "used" movement agree with its lot, or gives the straw back. */
async function updateStrawMovement(context, breeding) {
  const movementId = getStrawMovementId(breeding.id);
  await context.loadRecord(movementId);
  const movement = context.herd.getLiveRecord(movementId);
  if (!breeding.lotId || breeding.deleted) {
    if (movement) context.deleteRecord(movement);
    return;
  }
  if (movement?.lotId !== breeding.lotId) {
    await context.loadChildren([breeding.lotId]);
    if (getLotBalance(context.herd, breeding.lotId) < 1) {
      throw new ValidationError({ lotId: NO_STRAWS_MESSAGE });
    }
  }
  context.saveRecord('tankMovements', movementId, {
    lotId: breeding.lotId,
    date: toMiddayInstant(breeding.date),
    delta: -1,
    reason: 'used',
    breedingId: breeding.id,
  });
}

/** Clears what the method or the check result does not use, and fills what follows from the lot. */
async function getDependentFields(context, breeding, enteredFields) {
  const fields =
    breeding.method === 'natural' ? { lotId: null, technician: null } : { exposureEnd: null };
  fields.checkDate = isChecked(breeding) ? (breeding.checkDate ?? context.today) : null;
  if (breeding.status !== 'confirmed') fields.daysPregnant = null;
  const lot = breeding.method !== 'natural' && (await context.loadRecord(enteredFields.lotId));
  if (lot && !enteredFields.sireId && !enteredFields.sireName)
    Object.assign(fields, getLotSire(lot));
  if (lot && !enteredFields.donorTag) fields.donorTag = lot.donorTag;
  if (breeding.method !== 'embryo') fields.donorTag = null;
  return fields;
}

async function validateLotKind(context, breeding) {
  const lot = await context.loadRecord(breeding.lotId);
  const expectedKind = LOT_KINDS_BY_METHOD[breeding.method];
  if (lot && lot.kind !== expectedKind) {
    throw new ValidationError({ lotId: `Choose one of the ${expectedKind} lots for this method` });
  }
}

/** A check dated after the calving would make the cow pregnant or open again. */
function validateCheckDate({ herd }, breeding) {
  const calf = findNextCalf(herd, breeding);
  if (calf && breeding.checkDate > calf.birthDate) {
    throw new ValidationError({
      checkDate: `The check cannot come after her calving on ${formatDay(calf.birthDate)}`,
    });
  }
}

/** The new service takes her confirmed pregnancy off the due list, and may be a mistyped tag. */
function confirmRebreeding(context, cow, confirmedSpan) {
  context.askConfirmation({
    key: 'alreadyPregnant',
    title: `Cow ${cow.tag} was checked pregnant`,
    message: `She is due by ${formatDay(confirmedSpan.lastDay)}. This breeding replaces that date.`,
  });
}

async function isInGroup(context, breeding) {
  const group = await context.loadRecord(breeding.groupId);
  return Boolean(group) && !group.deleted;
}

/** Creates or edits a breeding. A pregnancy check is an edit of `status` and `checkDate`. */
export async function saveBreeding(context, { id, values }) {
  const previousBreeding = await context.loadRecord(id);
  const fields = parseRecordInput('breedings', values);
  const enteredBreeding = { ...previousBreeding, ...fields };
  await context.loadFamilies([enteredBreeding.cowId, previousBreeding?.cowId]);
  const cow = context.herd.getRecord(enteredBreeding.cowId);
  const isNewInsemination = cow && !previousBreeding && fields.method !== 'natural';
  const confirmedSpan = isNewInsemination && findConfirmedSpan(context.herd, cow, fields.date);

  context.startAction(`${previousBreeding ? 'Edit' : 'Add'} breeding of cow ${cow?.tag}`);
  const { record: breeding, changedFields } = context.saveRecord('breedings', id, {
    ...fields,
    status: enteredBreeding.status ?? 'pending',
    ...(await getDependentFields(context, enteredBreeding, fields)),
  });
  const hasChanged = (fieldNames) => fieldNames.some((fieldName) => fieldName in changedFields);
  // After a downgrade, a group's breedings can still be checked and calved.
  if (hasChanged(GROUP_FIELD_NAMES) && (await isInGroup(context, breeding))) {
    context.requireFeature('breedingGroups');
  }
  if (hasChanged(['lotId', 'method'])) await validateLotKind(context, breeding);
  if (changedFields.checkDate) validateCheckDate(context, breeding);
  if (hasChanged(['lotId', 'date', 'deleted'])) await updateStrawMovement(context, breeding);
  if (hasChanged(SERVICE_FIELD_NAMES)) unlinkMismatchedBreeding(context, breeding);
  if (hasChanged([...SERVICE_FIELD_NAMES, 'deleted'])) {
    for (const outrankedBreeding of listOutrankedBreedings(context.herd, breeding)) {
      await linkBreedingToCalf(context, outrankedBreeding, null);
    }
  }
  if (hasChanged([...SERVICE_FIELD_NAMES, 'deleted', 'status'])) {
    await closeMatchingBreedings(context, breeding.cowId);
  }
  if (previousBreeding && changedFields.cowId) {
    await closeMatchingBreedings(context, previousBreeding.cowId);
  }
  if (confirmedSpan) confirmRebreeding(context, cow, confirmedSpan);
  return context.herd.getRecord(id);
}

export async function deleteBreeding(context, { id }) {
  const breeding = await context.loadRecord(id);
  const cow = await context.loadFamily(breeding.cowId);
  context.startAction(`Delete breeding of cow ${cow?.tag}`);
  if (await isInGroup(context, breeding)) {
    context.requireFeature('breedingGroups');
    context.writeFields('breedings', id, { groupId: null });
  }
  context.deleteRecord(breeding);
  await updateStrawMovement(context, context.herd.getRecord(id));
  await closeMatchingBreedings(context, breeding.cowId);
}
