import { pickBy } from 'es-toolkit';
import {
  getDamTag,
  getPasture,
  getSireKey,
  getTagLabel,
  hasDeparted,
  SIRE_FIELD_NAMES,
} from '../../herd/animals.js';
import { getPromotedCowId } from '../../herd/ids.js';
import { ValidationError } from '../errors.js';
import { checkAdultTag } from './animalChecks.js';

function getInheritedFields(herd, calf) {
  return {
    electronicId: calf.electronicId ?? null,
    breed: calf.breed ?? null,
    birthDate: calf.birthDate,
    sireId: calf.sireId ?? null,
    sireName: calf.sireName ?? null,
    damTag: getDamTag(herd, calf),
  };
}

/** Applies an edit of a heifer's birth data to her cow record, except where that was edited itself. */
export function copyCorrectionsToCow(context, previousCalf, calf) {
  const cow = context.herd.getLiveRecord(calf.promotedCowId);
  if (!cow) return;
  const previousFields = getInheritedFields(context.herd, previousCalf);
  const isInherited = (fieldName) =>
    SIRE_FIELD_NAMES.includes(fieldName)
      ? getSireKey(cow) === getSireKey(previousCalf)
      : (cow[fieldName] ?? null) === previousFields[fieldName];
  const fields = pickBy(getInheritedFields(context.herd, calf), (value, name) => isInherited(name));
  context.writeFields('cows', cow.id, fields);
}

/** Stages the cow and her link within the current action. The caller checks her tag for clashes. */
export function stagePromotion(context, calf, tag) {
  const { herd } = context;
  const { record: cow } = context.saveRecord('cows', getPromotedCowId(calf.id), {
    ...getInheritedFields(herd, calf),
    tag: tag || calf.tag,
    pasture: getPasture(herd, calf),
    status: 'active',
    statusDate: null,
    statusReason: null,
    sourceCalfId: calf.id,
  });
  context.writeFields('calves', calf.id, { promotedCowId: cow.id });
  return cow;
}

/**
 * Adds a heifer to the cows, and returns the cow. `tag` replaces the calf's tag; an error on the
 * cow's tag is reported under `cowTag`, since the form also has the calf's own `tag`.
 */
export async function promoteCalf(context, { id, tag }) {
  context.requireFeature('promotion');
  const cowId = getPromotedCowId(id);
  await context.loadFamilies([id, cowId]);
  const calf = context.herd.getRecord(id);
  if (calf.sex !== 'heifer' || hasDeparted(calf)) {
    throw new ValidationError({
      form: 'Only a heifer that is still here can be added to the cows',
    });
  }
  context.startAction(`Add calf ${getTagLabel(calf)} to cows list`);
  const existingCow = context.herd.getLiveRecord(cowId);
  if (existingCow) {
    context.writeFields('calves', id, { promotedCowId: cowId });
    return existingCow;
  }
  try {
    const cow = stagePromotion(context, calf, tag);
    await checkAdultTag(context, cow);
    return cow;
  } catch (error) {
    if (error.fieldErrors?.tag) throw new ValidationError({ cowTag: error.fieldErrors.tag });
    throw error;
  }
}
