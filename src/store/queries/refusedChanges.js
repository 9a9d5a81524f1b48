import { describeFields, listLinkedIds } from '../../herd/recordLabels.js';
import { findLockedFeature } from '../../herd/validation.js';
import { listRefusedActions } from '../refusals.js';

/**
 * The oldest `limit` refused actions. `facts` is what the action's first change holds, so that the
 * user can enter it again. `needsUpgrade` is true while the herd's plan would refuse a retry too.
 */
export async function listRefusedChanges(reader, { limit }) {
  const actions = (await listRefusedActions(reader)).slice(0, limit);
  await reader.loadRecords(
    actions.flatMap(({ changes: [change] }) => listLinkedIds(change.table, change.fields)),
  );
  return actions.map(({ changes, ...action }) => ({
    ...action,
    facts: describeFields(reader.herd, changes[0].table, changes[0].fields),
    needsUpgrade: changes.some(({ table, fields }) =>
      findLockedFeature(reader.settings.plan, table, fields),
    ),
  }));
}
