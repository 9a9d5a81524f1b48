import { hasFeature } from '../../herd/plans.js';
import { parseRecordInput } from '../../herd/validation.js';
import { WEIGHINGS } from '../../herd/weighings.js';
import { ValidationError } from '../errors.js';
import { findCowByTag } from '../queries/cows.js';
import { saveCalf } from './calvings.js';

/**
 * The form may hold an embryo calf as the cow that calved plus a donor tag. Where the plan has
 * recipients, that cow becomes the recipient, and a donor who is in the herd becomes the dam.
 */
async function resolveEmbryoFields(context, { damId, recipId, donorTag }) {
  if (!donorTag || !hasFeature(context.settings.plan, 'recipients')) return {};
  if (recipId) return damId ? { donorTag: null } : {};
  if (!damId) throw new ValidationError({ recipId: 'Choose the cow that carried this calf' });
  const donor = await findCowByTag(context, donorTag);
  if (donor?.id === damId) return { donorTag: null };
  return { recipId: damId, damId: donor?.id ?? null, donorTag: donor ? null : donorTag };
}

/** Saves the Calving form, whose `values` add `isStillborn`, `addsToCows` and `cowTag` to a calf's. */
export async function saveCalving(context, { id, values, breedingId }) {
  const { isStillborn, addsToCows, cowTag } = values;
  const fields = parseRecordInput('calves', values);
  if (isStillborn !== undefined) fields.status = isStillborn ? 'stillborn' : 'alive';
  const enteredCalf = { ...(await context.loadRecord(id)), ...fields };
  if (['damId', 'recipId', 'donorTag'].some((fieldName) => fieldName in fields)) {
    Object.assign(fields, await resolveEmbryoFields(context, enteredCalf));
  }
  // The form keeps `addsToCows` after a change of sex has hidden its checkbox.
  const isPromoted = addsToCows && enteredCalf.sex === 'heifer' && !isStillborn;
  const promotion = isPromoted ? { tag: cowTag } : undefined;
  return saveCalf(context, { id, values: fields, breedingId, promotion });
}

/** `weighing` is a key of `WEIGHINGS`. Only a weaning may be recorded without a weight. */
export async function saveWeighing(context, { id, weighing, values }) {
  const enteredCalf = { ...(await context.loadRecord(id)), ...parseRecordInput('calves', values) };
  if (weighing === 'yearling' && enteredCalf.yearlingWeight == null) {
    throw new ValidationError({ yearlingWeight: 'Yearling weight is required' });
  }
  return saveCalf(context, { id, values });
}

export function removeWeighing(context, { id, weighing }) {
  const { dateField, weightField } = WEIGHINGS[weighing];
  return saveCalf(context, { id, values: { [dateField]: null, [weightField]: null } });
}
