import { getDamTag, getPasture, getTagLabel, hasDeparted } from '../../herd/animals.js';
import { getPromotedCowId } from '../../herd/ids.js';
import { ValidationError } from '../errors.js';
import { checkAdultTag } from './animalChecks.js';

async function createCowFromCalf(context, calf, tag) {
  const { herd } = context;
  const { record: cow } = context.saveRecord('cows', getPromotedCowId(calf.id), {
    tag: tag || calf.tag,
    electronicId: calf.electronicId,
    breed: calf.breed,
    birthDate: calf.birthDate,
    sireId: calf.sireId,
    sireName: calf.sireName,
    damTag: getDamTag(herd, calf),
    pasture: getPasture(herd, calf),
    status: 'active',
    sourceCalfId: calf.id,
  });
  await checkAdultTag(context, cow);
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
  try {
    const cow = context.herd.getLiveRecord(cowId) ?? (await createCowFromCalf(context, calf, tag));
    context.writeFields('calves', id, { promotedCowId: cowId });
    return cow;
  } catch (error) {
    if (error.fieldErrors?.tag) throw new ValidationError({ cowTag: error.fieldErrors.tag });
    throw error;
  }
}
