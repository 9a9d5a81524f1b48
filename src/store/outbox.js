import { clamp } from 'es-toolkit';
import { createId } from '../herd/ids.js';
import { MAX_ACTION_CHANGES, MAX_PUSH_CHANGES } from '../herd/limits.js';
import { insertRows, selectJson } from './database.js';
import { replayOutbox } from './replay.js';

// Bounds how many changes are read for one batch.
const TYPICAL_CHANGE_CHARACTERS = 256;

/** The lowest stamp that is later than everything this phone has seen or written. */
async function getNextStamp(sql, herdState, time) {
  const { stamp } = await sql.getFirstAsync(
    'SELECT max(stamp) AS stamp FROM outbox WHERE herd_key = ?',
    [herdState.key],
  );
  return Math.max(time + herdState.clockOffset, herdState.highestReceipt + 1, (stamp ?? 0) + 1);
}

/** Inserts `[{ label, stamp, changes }]` at consecutive positions from `firstSequence`. */
export async function insertActions(sql, herdKey, actions, firstSequence) {
  const actionRows = actions.map(({ label, stamp }, index) => ({
    sequence: firstSequence + index,
    herd_key: herdKey,
    action_id: createId(),
    label,
    stamp,
  }));
  const changeRows = actions.flatMap(({ changes }, index) =>
    changes.map((change, position) => ({
      sequence: firstSequence + index,
      position,
      record_id: change.id,
      change,
    })),
  );
  await insertRows(sql, 'outbox', actionRows);
  await insertRows(sql, 'outbox_changes', changeRows);
}

/** Queues `[{ label, changes }]` and applies the changes to the records that screens read. */
export async function enqueueActions(sql, herdState, actions, time) {
  const firstStamp = await getNextStamp(sql, herdState, time);
  const { firstSequence } = await sql.getFirstAsync(
    'SELECT coalesce(max(sequence), 0) + 1 AS firstSequence FROM outbox',
  );
  const stampedActions = actions.map((action, index) => ({ ...action, stamp: firstStamp + index }));
  await insertActions(sql, herdState.key, stampedActions, firstSequence);
  const recordIds = actions.flatMap(({ changes }) => changes.map((change) => change.id));
  await replayOutbox(sql, herdState.key, recordIds);
}

/** The changes of the next push, in wire format: whole actions, oldest first, at least one. */
export async function listPendingChanges(sql, herdKey, maxCharacters = Infinity) {
  const maxChangeCount = clamp(
    Math.ceil(maxCharacters / TYPICAL_CHANGE_CHARACTERS),
    MAX_ACTION_CHANGES,
    MAX_PUSH_CHANGES,
  );
  const rows = await selectJson(
    sql,
    `SELECT '[' || json_quote(action_id) || ',' || stamp || ',' || length(change) || ',' || change || ']' AS json
     FROM outbox JOIN outbox_changes USING (sequence)
     WHERE herd_key = ? AND state = 'pending' ORDER BY sequence, position LIMIT ?`,
    [herdKey, maxChangeCount + 1],
  );
  const changes = [];
  let characterCount = 0;
  for (const [actionId, updatedAt, length, change] of rows) {
    characterCount += length;
    const isFull = changes.length === maxChangeCount || characterCount > maxCharacters;
    if (isFull && actionId !== rows[0][0]) {
      return changes.filter((included) => included.actionId !== actionId);
    }
    changes.push(Object.assign(change, { actionId, updatedAt }));
  }
  return changes;
}

export async function hasPendingActions(sql, herdKey) {
  const row = await sql.getFirstAsync(
    "SELECT 1 FROM outbox WHERE herd_key = ? AND state = 'pending' LIMIT 1",
    [herdKey],
  );
  return row !== null;
}

export function countActions(sql, herdKey) {
  return sql.getFirstAsync(
    `SELECT count(*) FILTER (WHERE state = 'pending') AS pendingCount,
            count(*) FILTER (WHERE state = 'refused') AS refusedCount
     FROM outbox WHERE herd_key = ?`,
    [herdKey],
  );
}
