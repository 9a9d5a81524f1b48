import { createId } from '../herd/ids.js';
import { JSON_LIST, selectJson } from './statements.js';
import { getHerdState } from './herds.js';
import { replayOutbox } from './replay.js';

/**
 * Returns `[{ actionId, label, reason, message, changes }]`, oldest first. `reason` is `forbidden`,
 * `invalid` or `missing`; `label` and `message` are shown to the user.
 */
export async function listRefusedActions({ sql, herdKey }) {
  const rows = await selectJson(
    sql,
    `SELECT json_array(action_id, label, reason, message, json(change)) AS json
     FROM outbox JOIN outbox_changes USING (sequence)
     WHERE herd_key = ? AND state = 'refused' ORDER BY sequence, position`,
    [herdKey],
  );
  const actionsById = new Map();
  for (const [actionId, label, reason, message, change] of rows) {
    if (!actionsById.has(actionId)) {
      actionsById.set(actionId, { actionId, label, reason, message, changes: [] });
    }
    actionsById.get(actionId).changes.push(change);
  }
  return [...actionsById.values()];
}

function listRecordIds(actions, predicate = () => true) {
  return actions.flatMap((action) => action.changes.filter(predicate).map((change) => change.id));
}

function listCreatedIds(actions) {
  return listRecordIds(actions, (change) => change.create);
}

/** The ids of the records that `actions` change and that this phone does not have. */
async function findAbsentIds(sql, herdKey, actions) {
  const absentIds = await selectJson(
    sql,
    `SELECT json_quote(value) AS json FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM records WHERE herd_key = ? AND records.id = value)`,
    [JSON.stringify(listRecordIds(actions)), herdKey],
  );
  return new Set(absentIds);
}

/** `action` and every action that is connected to it through a record in `absentIds`. */
function listConnectedActions(action, actions, absentIds) {
  const connectedActions = new Set([action]);
  // Iterating a Set also visits the members that are added meanwhile.
  for (const member of connectedActions) {
    const sharedIds = listRecordIds([member], (change) => absentIds.has(change.id));
    for (const other of actions) {
      if (other.changes.some(({ id }) => sharedIds.includes(id))) connectedActions.add(other);
    }
  }
  return [...connectedActions];
}

/** An edit of a record whose create was discarded would get the rest of its action refused again. */
async function deleteOrphanedEdits(sql, actions, absentIds) {
  const createdIds = new Set(listCreatedIds(actions));
  for (const action of actions) {
    const orphanedIds = listRecordIds(
      [action],
      ({ id }) => absentIds.has(id) && !createdIds.has(id),
    );
    if (orphanedIds.length === 0 || orphanedIds.length === action.changes.length) continue;
    await sql.runAsync(
      `DELETE FROM outbox_changes
       WHERE sequence = (SELECT sequence FROM outbox WHERE action_id = ?) AND record_id IN ${JSON_LIST}`,
      [action.actionId, JSON.stringify(orphanedIds)],
    );
  }
}

/**
 * Each action gets a new id, because the server repeats its verdict for a known one. It keeps its
 * position and its stamp, so that it does not overwrite an edit made after it.
 */
async function requeueActions({ sql, herdKey, userId, absentIds }, actions) {
  await deleteOrphanedEdits(sql, actions, absentIds);
  await sql.runAsync(
    `UPDATE outbox SET action_id = value ->> 1, state = 'pending', reason = NULL, message = NULL
     FROM json_each(?) WHERE action_id = value ->> 0`,
    [JSON.stringify(actions.map(({ actionId }) => [actionId, createId()]))],
  );
  await replayOutbox(sql, { herdKey, userId }, listRecordIds(actions));
}

async function updateRefusedActions(store, herdId, update) {
  await store.database.runTransaction(async (sql) => {
    const { key: herdKey } = await getHerdState(sql, herdId);
    const actions = await listRefusedActions({ sql, herdKey });
    const absentIds = await findAbsentIds(sql, herdKey, actions);
    await update({ sql, herdKey, userId: store.userId, actions, absentIds });
  });
  store.notifyListeners({ herdId, hasRecordChanges: true, hasNewActions: true });
}

/** Also retries the refused create that the action needs, and the refused edits that need it. */
export function retryAction(store, { herdId, actionId }) {
  return updateRefusedActions(store, herdId, async (context) => {
    const { actions, absentIds } = context;
    const action = actions.find((candidate) => candidate.actionId === actionId);
    if (!action) return;
    await requeueActions(context, listConnectedActions(action, actions, absentIds));
  });
}

export function retryAllActions(store, { herdId }) {
  return updateRefusedActions(store, herdId, (context) => requeueActions(context, context.actions));
}

/** Also discards the refused actions that only edit records which this action alone creates. */
export function discardAction(store, { herdId, actionId }) {
  return updateRefusedActions(store, herdId, async ({ sql, actions, absentIds }) => {
    const action = actions.find((candidate) => candidate.actionId === actionId);
    if (!action) return;
    const otherActions = actions.filter((other) => other !== action);
    const otherCreatedIds = new Set(listCreatedIds(otherActions));
    const discardedIds = listCreatedIds([action]).filter(
      (id) => absentIds.has(id) && !otherCreatedIds.has(id),
    );
    const dependentActions = otherActions.filter(({ changes }) =>
      changes.every(({ id }) => discardedIds.includes(id)),
    );
    await sql.runAsync(`DELETE FROM outbox WHERE action_id IN ${JSON_LIST}`, [
      JSON.stringify([action, ...dependentActions].map((discarded) => discarded.actionId)),
    ]);
  });
}
