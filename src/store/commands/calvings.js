import { omit, pickBy } from 'es-toolkit';
import {
  getBirthCowId,
  getPasture,
  getSireKey,
  getTagLabel,
  hasDeparted,
  SIRE_FIELD_NAMES,
} from '../../herd/animals.js';
import { canExplainBirth } from '../../herd/breedings.js';
import { countDaysBetween } from '../../herd/dates.js';
import { getSeason } from '../../herd/seasons.js';
import { findFieldErrors, parseRecordInput } from '../../herd/validation.js';
import { throwIfInvalid } from '../errors.js';
import { checkWithdrawal } from './animalChecks.js';
import {
  askTwinOrSameCalf,
  checkCalfTag,
  checkCalvingInterval,
  confirmTwins,
  findCalfOfSameCalving,
  warnAboutAges,
} from './calfChecks.js';
import { closeMatchingBreedings, linkBreedingToCalf } from './calvingLinks.js';
import { copyCorrectionsToCow, promoteCalf } from './promotions.js';

const BIRTH_FIELD_NAMES = ['damId', 'recipId', 'birthDate'];

/** Keeps what the first entry recorded, and adds what only the second one has. */
function fillBlankFields(calf, fields) {
  const sireFieldNames = getSireKey(calf) ? SIRE_FIELD_NAMES : [];
  const addedFields = omit(fields, [...BIRTH_FIELD_NAMES, 'donorTag', ...sireFieldNames]);
  return pickBy(addedFields, (value, fieldName) => calf[fieldName] == null);
}

function hasSeasonChanged(previousCalf, calf, settings) {
  if (!previousCalf) return false;
  return getSeason(previousCalf.birthDate, settings) !== getSeason(calf.birthDate, settings);
}

function getStatusDate(calf, today) {
  if (calf.status === 'stillborn') return calf.birthDate;
  return hasDeparted(calf) ? (calf.statusDate ?? today) : null;
}

async function closeOwnBreeding(context, calf, breedingId) {
  context.requireFeature('calvingFromBreeding');
  const breeding = await context.loadRecord(breedingId);
  // The user may have chosen another cow in the prefilled form.
  if (breeding.cowId !== getBirthCowId(calf)) return;
  if (!canExplainBirth(breeding, calf.birthDate)) {
    const dayCount = countDaysBetween(breeding.date, calf.birthDate);
    context.addWarning(`Check the dates: the calf came ${dayCount} days after this breeding`);
  }
  await linkBreedingToCalf(context, breeding, calf.id);
}

async function updateBreedingLinks(context, calf, { previousCalf, breedingId }) {
  for (const breeding of context.herd.listLinked('breedings', 'calfId', calf.id)) {
    // Only "Create calving" links a breeding whose dates are odd, and matching could not restore it.
    const isExplicitLink =
      previousCalf &&
      breeding.cowId === getBirthCowId(calf) &&
      !canExplainBirth(breeding, previousCalf.birthDate);
    if (!isExplicitLink) context.writeFields('breedings', breeding.id, { calfId: null });
  }
  if (breedingId) await closeOwnBreeding(context, calf, breedingId);
  await closeMatchingBreedings(context, getBirthCowId(calf));
  if (previousCalf) await closeMatchingBreedings(context, getBirthCowId(previousCalf));
}

/**
 * Creates or edits a calf: its birth data, weights, status or foster cow. Returns the calf, which
 * is an existing one when the user answers that this is "the same calf".
 *
 * `breedingId` is the breeding that "Create calving" started from. `promotion` is `{ tag? }` to add
 * the heifer to the cows. `values.isConfirmedTwin` skips the twin question.
 */
export async function saveCalf(context, { id, values, breedingId, promotion }) {
  const fields = parseRecordInput('calves', values);
  await context.loadFamilies([id, fields.damId, fields.recipId]);
  const previousCalf = context.herd.getRecord(id);
  const enteredCalf = { ...previousCalf, ...fields, id };

  const otherCalf = findCalfOfSameCalving(context.herd, enteredCalf);
  const wasTwin = previousCalf && findCalfOfSameCalving(context.herd, previousCalf);
  if (otherCalf && !wasTwin && !fields.isConfirmedTwin) {
    throwIfInvalid(findFieldErrors('calves', fields, { isCreate: !previousCalf }));
    if (previousCalf) {
      confirmTwins(context, otherCalf);
    } else if (askTwinOrSameCalf(context, otherCalf) === 'same') {
      const addedValues = fillBlankFields(otherCalf, fields);
      return saveCalf(context, { id: otherCalf.id, values: addedValues, breedingId, promotion });
    }
    fields.isConfirmedTwin = true;
  }
  if ('status' in fields || enteredCalf.status === 'stillborn') {
    fields.statusDate = getStatusDate(enteredCalf, context.today);
  }
  // A weaned calf no longer follows its dam, so it keeps the pasture that it was in.
  if (fields.weanDate && previousCalf && !previousCalf.weanDate) {
    fields.pasture ??= getPasture(context.herd, previousCalf) ?? undefined;
  }

  context.startAction(`${previousCalf ? 'Edit' : 'Add'} calf ${getTagLabel(enteredCalf)}`);
  const { record: calf, changedFields } = context.saveRecord('calves', id, fields);
  const hasBirthChanged = BIRTH_FIELD_NAMES.some((fieldName) => fieldName in changedFields);
  if (hasBirthChanged) checkCalvingInterval(context, calf);
  if (calf.tag && (changedFields.tag || hasSeasonChanged(previousCalf, calf, context.settings))) {
    await checkCalfTag(context, calf);
  }
  if (changedFields.status || changedFields.statusDate) checkWithdrawal(context, calf);
  warnAboutAges(context, calf, changedFields);
  if (previousCalf) copyCorrectionsToCow(context, previousCalf, calf);
  if (hasBirthChanged || breedingId || 'deleted' in changedFields) {
    await updateBreedingLinks(context, calf, { previousCalf, breedingId });
  }
  context.splitAction(`Set the recipient of calf ${getTagLabel(calf)}`, id, 'recipId');
  if (promotion) await promoteCalf(context, { id, ...promotion });
  return context.herd.getRecord(id);
}

export async function deleteCalf(context, { id }) {
  const calf = await context.loadFamily(id);
  context.startAction(`Delete calf ${getTagLabel(calf)}`);
  // The breeding keeps `calfId`, so that restoring the calf closes it again. A twin takes it over.
  context.deleteRecord(calf);
  await closeMatchingBreedings(context, getBirthCowId(calf));
}
