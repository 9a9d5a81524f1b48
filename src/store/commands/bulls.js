import { getBullLabel, hasDeparted } from '../../herd/animals.js';
import { ValidationError } from '../errors.js';
import { countBullCalves, loadRecordsWithTypedSire } from '../queries/bulls.js';
import { checkAdultTag, checkWithdrawal, needsTagCheck } from './animalChecks.js';

/**
 * Links every record whose typed sire is `sireName` to a bull.
 * The typed name stays on each record, so that it is not lost if the server refuses a new bull.
 */
export async function linkSireName(context, { sireName, bullId }) {
  context.requireFeature('bulls');
  const bull = await context.loadRecord(bullId);
  const records = await loadRecordsWithTypedSire(context, sireName);
  context.startAction(`Link “${sireName}” to bull ${getBullLabel(bull)}`);
  for (const { table, id } of records) {
    context.writeFields(table, id, table === 'semenLots' ? { bullId } : { sireId: bullId });
  }
}

/** Creates or edits a bull. `sireName` is a typed name to link to him in the same save. */
export async function saveBull(context, { id, values, sireName }) {
  context.requireFeature('bulls');
  const existingBull = await context.loadFamily(id);
  const enteredBull = { ...existingBull, ...values };
  const statusFields = ('status' in values || 'statusDate' in values) && {
    statusDate: hasDeparted(enteredBull) ? enteredBull.statusDate || context.today : null,
  };

  context.startAction(`${existingBull ? 'Edit' : 'Add'} bull ${enteredBull.tag}`);
  const { record: bull, changedFields } = context.saveRecord('bulls', id, {
    ...values,
    ...statusFields,
  });
  if (needsTagCheck(existingBull, changedFields)) await checkAdultTag(context, bull);
  if (changedFields.status || changedFields.statusDate) checkWithdrawal(context, bull);
  if (sireName) await linkSireName(context, { sireName, bullId: id });
  return bull;
}

export async function deleteBull(context, { id }) {
  const bull = await context.loadRecord(id);
  if ((await countBullCalves(context, { id })) > 0) {
    throw new ValidationError({
      form: `Bull ${bull.tag} has calves, so he cannot be deleted. Mark him sold, dead or culled instead.`,
    });
  }
  context.startAction(`Delete bull ${bull.tag}`);
  context.deleteRecord(bull);
}
