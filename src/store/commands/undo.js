import { uniq } from 'es-toolkit';
import { getLotBalance } from '../../herd/tank.js';
import { ValidationError } from '../errors.js';
import { NO_STRAWS_MESSAGE } from './breedings.js';
import { hasNewOverdraft } from './lots.js';

/** Returns `[{ lotId, balance }]` for each lot in which `undoChanges` leave a movement. */
async function loadLotBalances({ herd, loadChildren }, undoChanges) {
  const lotIds = uniq(
    undoChanges
      .filter(({ table }) => table === 'tankMovements')
      .map(({ id, fields }) => fields.lotId ?? herd.getRecord(id)?.lotId),
  );
  await loadChildren(lotIds);
  return lotIds.map((lotId) => ({ lotId, balance: getLotBalance(herd, lotId) }));
}

/** Reverts a command, given the `undoChanges` that it returned. */
export async function undoCommand(context, { undoChanges, label = 'Undo' }) {
  await context.loadRecords(undoChanges.map((change) => change.id));
  const previousBalances = await loadLotBalances(context, undoChanges);
  context.startAction(label);
  for (const { id, table, fields } of undoChanges) {
    // A record whose creation the server refused is already gone.
    if (context.herd.getRecord(id)) context.writeFields(table, id, fields);
  }
  if (
    previousBalances.some(({ lotId, balance }) => hasNewOverdraft(context.herd, lotId, balance))
  ) {
    throw new ValidationError({ form: NO_STRAWS_MESSAGE });
  }
}
