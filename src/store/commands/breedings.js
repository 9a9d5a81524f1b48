import { toLocalDate } from '../../herd/dates.js';
import { getStrawMovementId } from '../../herd/ids.js';
import { getLotBalance, getLotSire } from '../../herd/tank.js';
import { parseRecordInput } from '../../herd/validation.js';
import { ValidationError } from '../errors.js';
import { closeMatchingBreedings, unlinkMismatchedBreeding } from './calvingLinks.js';

export const NO_STRAWS_MESSAGE = 'No straws left in this lot';
const SERVICE_FIELD_NAMES = ['cowId', 'date', 'exposureEnd'];

/** Local noon keeps the instant on the same calendar day for a crew in nearby time zones. */
function toMiddayInstant(day) {
  const date = toLocalDate(day);
  date.setHours(12);
  return date.toISOString();
}

/** Makes the breeding's one "used" movement agree with its lot, or gives the straw back. */
export async function updateStrawMovement(context, breeding) {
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
  const fields = breeding.method === 'natural' ? { lotId: null } : { exposureEnd: null };
  const isChecked = breeding.status === 'confirmed' || breeding.status === 'open';
  fields.checkDate = isChecked ? (breeding.checkDate ?? context.today) : null;
  if (breeding.status !== 'confirmed') fields.daysPregnant = null;
  const lot = breeding.method !== 'natural' && (await context.loadRecord(enteredFields.lotId));
  if (lot && !enteredFields.sireId && !enteredFields.sireName)
    Object.assign(fields, getLotSire(lot));
  if (lot && !enteredFields.donorTag) fields.donorTag = lot.donorTag;
  if (breeding.method !== 'embryo') fields.donorTag = null;
  return fields;
}

/** Creates or edits a breeding. A pregnancy check is an edit of `status` and `checkDate`. */
export async function saveBreeding(context, { id, values }) {
  const previousBreeding = await context.loadRecord(id);
  const fields = parseRecordInput('breedings', values);
  const enteredBreeding = { ...previousBreeding, ...fields };
  await context.loadFamilies([enteredBreeding.cowId, previousBreeding?.cowId]);
  const cowTag = context.herd.getRecord(enteredBreeding.cowId)?.tag;

  context.startAction(`${previousBreeding ? 'Edit' : 'Add'} breeding of cow ${cowTag}`);
  const { record: breeding, changedFields } = context.saveRecord('breedings', id, {
    ...fields,
    status: enteredBreeding.status ?? 'pending',
    ...(await getDependentFields(context, enteredBreeding, fields)),
  });
  if (['lotId', 'date', 'deleted'].some((fieldName) => fieldName in changedFields)) {
    await updateStrawMovement(context, breeding);
  }
  if (SERVICE_FIELD_NAMES.some((fieldName) => fieldName in changedFields)) {
    unlinkMismatchedBreeding(context, breeding);
    await closeMatchingBreedings(context, breeding.cowId);
  }
  return context.herd.getRecord(id);
}

export async function deleteBreeding(context, { id }) {
  const breeding = await context.loadRecord(id);
  const cow = await context.loadFamily(breeding.cowId);
  context.startAction(`Delete breeding of cow ${cow?.tag}`);
  context.deleteRecord(breeding);
  await updateStrawMovement(context, context.herd.getRecord(id));
  await closeMatchingBreedings(context, breeding.cowId);
}
