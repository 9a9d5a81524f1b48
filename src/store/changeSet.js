import { chunk, mapValues, omit, pick } from 'es-toolkit';
import { MAX_ACTION_CHANGES } from '../herd/limits.js';

/** Collects a command's changes into actions, and applies each to `herd` as it is staged. */
export function createChangeSet(herd) {
  const actions = [];
  const undoChanges = new Map();

  /** Changes staged from here on form one action. `label` names it in the list of refusals. */
  function startAction(label) {
    actions.push({ label, changes: new Map() });
  }

  function stageChange(table, id, fields) {
    if (actions.length === 0) throw new Error(`startAction must precede a change to ${table}`);
    const record = herd.getRecord(id);
    const { changes } = actions.at(-1);
    // The changes of an action share one stamp, so a row can have only one change in it.
    const change = changes.get(id) ?? { id, table, ...(!record && { create: true }) };
    changes.set(id, { ...change, fields: { ...change.fields, ...fields } });

    const previousFields = record
      ? mapValues(fields, (value, fieldName) => record[fieldName] ?? null)
      : { deleted: true };
    undoChanges.set(id, {
      id,
      table,
      fields: { ...previousFields, ...undoChanges.get(id)?.fields },
    });
    herd.putRecords([{ ...record, ...fields, id, table }]);
  }

  /** Moves a staged field to a new action, so that a refusal of that field spares the rest. */
  function splitAction(label, id, fieldName) {
    const action = actions.find(({ changes }) => changes.get(id)?.fields[fieldName] != null);
    if (!action) return;
    const change = action.changes.get(id);
    action.changes.set(id, { ...change, fields: omit(change.fields, [fieldName]) });
    startAction(label);
    const fields = pick(change.fields, [fieldName]);
    actions.at(-1).changes.set(id, { id, table: change.table, fields });
  }

  function listActions() {
    return actions.flatMap(({ label, changes }) => {
      const nonEmptyChanges = [...changes.values()].filter(
        (change) => Object.keys(change.fields).length > 0,
      );
      return chunk(nonEmptyChanges, MAX_ACTION_CHANGES).map((part) => ({ label, changes: part }));
    });
  }

  function listUndoChanges() {
    return [...undoChanges.values()];
  }

  return { startAction, splitAction, stageChange, listActions, listUndoChanges };
}
