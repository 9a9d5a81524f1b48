import { getBullLabel } from '../../herd/animals.js';
import { createId } from '../../herd/ids.js';
import {
  COUNT_FIELD,
  formatLotCount,
  getLotBalance,
  getMovementDelta,
  getOnHand,
} from '../../herd/tank.js';
import {
  findFieldErrors,
  findValueError,
  parseFieldInput,
  parseRecordInput,
} from '../../herd/validation.js';
import { ValidationError } from '../errors.js';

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

/** Creates or edits the movement `id` of lot `lotId`. `values` is `{ reason, count }`. */
export async function adjustLot(context, { id, lotId, values }) {
  const { reason } = values;
  const count = parseMovementCount(values);
  const lot = await context.loadRecord(lotId);
  await context.loadChildren([lotId]);
  const previousMovement = context.herd.getLiveRecord(id);
  const previousDelta = previousMovement?.delta ?? 0;
  const balance = getLotBalance(context.herd, lotId);
  const delta = getMovementDelta({ reason, count }, balance - previousDelta);
  if (previousDelta - delta > getOnHand(balance)) {
    throw new ValidationError({
      count: `This lot has ${formatLotCount(lot, getOnHand(balance))} left, and cannot go below 0`,
    });
  }
  context.startAction(`Adjust lot ${lot.bullLabel}`);
  const date = previousMovement?.date ?? new Date(context.time).toISOString();
  return context.saveRecord('tankMovements', id, { lotId, date, delta, reason }).record;
}

export async function deleteMovement(context, { id }) {
  const movement = await context.loadRecord(id);
  const lot = await context.loadRecord(movement.lotId);
  await context.loadChildren([lot.id]);
  if (movement.delta > getOnHand(getLotBalance(context.herd, lot.id))) {
    throw new ValidationError({
      form: 'Without this entry the lot would go below 0. Correct the count instead.',
    });
  }
  context.startAction(`Delete an entry of lot ${lot.bullLabel}`);
  context.deleteRecord(movement);
}
