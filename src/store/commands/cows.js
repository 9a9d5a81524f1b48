import { hasDeparted } from '../../herd/animals.js';
import { getCowStatusFields } from '../../herd/cowStatus.js';
import { ValidationError } from '../errors.js';
import { checkAdultTag, checkWithdrawal, needsTagCheck } from './animalChecks.js';

/** `values.status` is any of the data model's six statuses. */
export async function saveCow(context, { id, values }) {
  const existingCow = await context.loadFamily(id);
  const statusFields =
    values.status &&
    getCowStatusFields(context.herd, existingCow ?? { id }, values.status, context.today);
  const enteredDate = hasDeparted(values) && values.statusDate && { statusDate: values.statusDate };

  context.startAction(`${existingCow ? 'Edit' : 'Add'} cow ${values.tag ?? existingCow?.tag}`);
  const { record: cow, changedFields } = context.saveRecord('cows', id, {
    ...values,
    ...statusFields,
    ...enteredDate,
  });
  if (needsTagCheck(existingCow, changedFields)) await checkAdultTag(context, cow);
  if (changedFields.status || changedFields.statusDate) checkWithdrawal(context, cow);
  return cow;
}

export async function deleteCow(context, { id }) {
  const cow = await context.loadFamily(id);
  if (context.herd.hasLinkedCalves(id)) {
    throw new ValidationError({
      form: `Cow ${cow.tag} has calves, so she cannot be deleted. Mark her sold, dead or culled instead.`,
    });
  }
  context.startAction(`Delete cow ${cow.tag}`);
  context.deleteRecord(cow);
}
