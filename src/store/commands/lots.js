import { getBullLabel } from '../../herd/animals.js';
import { createId } from '../../herd/ids.js';
import {
  COUNT_FIELD,
  formatLotCount,
  getLotBalance,
  getOnHand,
  getRecountFields,
} from '../../herd/tank.js';
import {
  findFieldErrors,
  findValueError,
  parseFieldInput,
  parseRecordInput,
} from '../../herd/validation.js';
import { PartialHerdError, ValidationError } from '../errors.js';

/** Creates or edits a lot. A new lot is stocked with `values.count`. */
export async function saveLot(context, { id, values }) {
  const previousLot = await context.loadRecord(id);
  const fields = parseRecordInput('semenLots', values);
  const enteredLot = { ...previousLot, ...fields };
  const bull = await context.loadRecord(enteredLot.bullId);
  if (bull) fields.bullLabel = getBullLabel(bull);
  if (enteredLot.kind !== 'embryo') fields.donorTag = null;

  const count = previousLot ? 0 : parseFieldInput(COUNT_FIELD, values.count);
  const countError = findValueError(COUNT_FIELD, count);
  if (countError) {
    const fieldErrors = findFieldErrors('semenLots', fields, { isCreate: true });
    throw new ValidationError({ ...fieldErrors, count: countError });
  }

  const bullLabel = fields.bullLabel ?? enteredLot.bullLabel;
  context.startAction(`${previousLot ? 'Edit' : 'Add'} lot ${bullLabel}`);
  const { record: lot } = context.saveRecord('semenLots', id, fields);
  if (count > 0) {
    context.saveRecord('tankMovements', createId(), {
      lotId: id,
      date: new Date(context.time).toISOString(),
      delta: count,
      reason: 'received',
    });
  }
  return lot;
}

/** The lot's movements stay, so that restoring it restores its count. */
export async function deleteLot(context, { id }) {
  const lot = await context.loadRecord(id);
  context.startAction(`Delete lot ${lot.bullLabel}`);
  context.deleteRecord(lot);
}

function parseMovementCount({ reason, count: enteredCount }) {
  const count = parseFieldInput(COUNT_FIELD, enteredCount);
  const countError = findValueError(COUNT_FIELD, count);
  if (countError) throw new ValidationError({ count: countError });
  if (count === 0 && reason !== 'correction') {
    throw new ValidationError({ count: 'Count must be greater than 0' });
  }
  return count;
}

/** A correction's `count` is what the lot now holds. For other reasons it is what went in or out. */
function getMovementFields({ herd, time }, { id, lotId, reason, count }) {
  if (reason === 'correction') {
    const otherMovements = herd
      .listLinked('tankMovements', 'lotId', lotId)
      .filter((movement) => movement.id !== id);
    return getRecountFields(otherMovements, count, time);
  }
  return {
    date: herd.getLiveRecord(id)?.date ?? new Date(time).toISOString(),
    delta: reason === 'received' ? count : -count,
    correctionTotal: null,
  };
}

/** True when staged changes took a lot below 0, or lowered a `previousBalance` that already was. */
export function hasNewOverdraft(herd, lotId, previousBalance) {
  return getLotBalance(herd, lotId) < Math.min(previousBalance, 0);
}

/** Creates or edits the movement `id` of lot `lotId`. `values` is `{ reason, count }`. */
export async function adjustLot(context, { id, lotId, values }) {
  const { reason } = values;
  // The movements that download later would be counted a second time.
  if (reason === 'correction' && context.isPartlyDownloaded) throw new PartialHerdError();
  const count = parseMovementCount(values);
  const lot = await context.loadRecord(lotId);
  await context.loadChildren([lotId]);
  const previousBalance = getLotBalance(context.herd, lotId);
  context.startAction(`Adjust lot ${lot.bullLabel}`);
  const { record: movement } = context.saveRecord('tankMovements', id, {
    lotId,
    reason,
    ...getMovementFields(context, { id, lotId, reason, count }),
  });
  if (hasNewOverdraft(context.herd, lotId, previousBalance)) {
    throw new ValidationError({
      count: `This lot has ${formatLotCount(lot, getOnHand(previousBalance))} left, and cannot go below 0`,
    });
  }
  return movement;
}

export async function deleteMovement(context, { id }) {
  const movement = await context.loadRecord(id);
  const lot = await context.loadRecord(movement.lotId);
  await context.loadChildren([lot.id]);
  const previousBalance = getLotBalance(context.herd, lot.id);
  context.startAction(`Delete an entry of lot ${lot.bullLabel}`);
  context.deleteRecord(movement);
  if (hasNewOverdraft(context.herd, lot.id, previousBalance)) {
    throw new ValidationError({
      form: 'Without this entry the lot would go below 0. Correct the count instead.',
    });
  }
}
