import { clamp } from 'es-toolkit';
import { createId } from '../herd/ids.js';
import { MAX_ACTION_CHANGES, MAX_PUSH_CHANGES } from '../herd/limits.js';
import { insertRows, JSON_LIST, selectJson } from './statements.js';
import { replayOutbox } from './replay.js';

// Bounds how many changes are read for one batch.
const TYPICAL_CHANGE_CHARACTERS = 256;

/** The stamp is the lowest that is later than everything this phone has seen or written. */
async function getNextPosition(sql, { key, clockOffset, highestReceipt }, time) {
  const { lastStamp, lastSequence } = await sql.getFirstAsync(
    `SELECT (SELECT coalesce(max(stamp), 0) FROM outbox WHERE herd_key = ?) AS lastStamp,
            (SELECT coalesce(max(sequence), 0) FROM outbox) AS lastSequence`,
    [key],
  );
  return {
    stamp: Math.max(time + clockOffset, highestReceipt + 1, lastStamp + 1),
    sequence: lastSequence + 1,
  };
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
export async function enqueueActions(sql, herdState, actions, { time, userId }) {
  if (actions.length === 0) return;
  const { stamp, sequence } = await getNextPosition(sql, herdState, time);
  const stampedActions = actions.map((action, index) => ({ ...action, stamp: stamp + index }));
  await insertActions(sql, herdState.key, stampedActions, sequence);
  const recordIds = actions.flatMap(({ changes }) => changes.map((change) => change.id));
  await replayOutbox(sql, { herdKey: herdState.key, userId }, recordIds);
}

/**
 * Returns `{ changes, hasMore }` for the next push, in wire format: whole actions, oldest first, at
 * least one. `excludedActionIds` are those of a push whose reply is not stored yet.
 */
export async function loadPendingBatch(sql, herdKey, options = {}) {
  const { maxCharacters = Infinity, excludedActionIds = [] } = options;
  const maxChangeCount = clamp(
    Math.ceil(maxCharacters / TYPICAL_CHANGE_CHARACTERS),
    MAX_ACTION_CHANGES,
    MAX_PUSH_CHANGES,
  );
  const rows = await selectJson(
    sql,
    `SELECT '[' || json_quote(action_id) || ',' || stamp || ',' || length(change) || ',' || change || ']' AS json
     FROM outbox JOIN outbox_changes USING (sequence)
     WHERE herd_key = ? AND state = 'pending' AND action_id NOT IN ${JSON_LIST}
     ORDER BY sequence, position LIMIT ?`,
    [herdKey, JSON.stringify(excludedActionIds), maxChangeCount + 1],
  );
  const changes = [];
  let characterCount = 0;
  for (const [actionId, updatedAt, length, change] of rows) {
    characterCount += length;
    const isFull = changes.length === maxChangeCount || characterCount > maxCharacters;
    if (isFull && actionId !== rows[0][0]) {
      return { changes: changes.filter((other) => other.actionId !== actionId), hasMore: true };
    }
    changes.push(Object.assign(change, { actionId, updatedAt }));
  }
  return { changes, hasMore: false };
}

export function countActions(sql, herdKey) {
  return sql.getFirstAsync(
    `SELECT count(*) FILTER (WHERE state = 'pending') AS pendingCount,
            count(*) FILTER (WHERE state = 'refused') AS refusedCount
     FROM outbox WHERE herd_key = ?`,
    [herdKey],
  );
}
