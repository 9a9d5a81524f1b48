import { createId } from '../herd/ids.js';
import { MAX_PUSH_CHANGES } from '../herd/limits.js';
import { insertRows, selectJson } from './database.js';
import { replayOutbox } from './replay.js';

// Keeps a request short enough to finish on a weak signal.
const PUSH_BATCH_CHARACTERS = 500_000;

/** The lowest stamp that is later than everything this phone has seen or written. */
export async function getNextStamp(sql, herdState, time) {
  const { stamp } = await sql.getFirstAsync(
    "SELECT max(stamp) AS stamp FROM outbox WHERE herd_key = ? AND state <> 'refused'",
    [herdState.key],
  );
  return Math.max(time + herdState.clockOffset, herdState.highestReceipt + 1, (stamp ?? 0) + 1);
}

/** Queues `[{ label, changes }]` and applies the changes to the records that screens read. */
export async function enqueueActions(sql, herdState, actions, time) {
  const firstStamp = await getNextStamp(sql, herdState, time);
  const { firstSequence } = await sql.getFirstAsync(
    'SELECT coalesce(max(sequence), 0) + 1 AS firstSequence FROM outbox',
  );
  const actionRows = actions.map(({ label }, index) => ({
    sequence: firstSequence + index,
    herd_key: herdState.key,
    action_id: createId(),
    label,
    stamp: firstStamp + index,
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
  await replayOutbox(
    sql,
    herdState.key,
    changeRows.map((row) => row.record_id),
  );
}

/** The changes of the next push, in wire format: whole actions, oldest first, at least one. */
export async function listPendingChanges(sql, herdKey) {
  const rows = await selectJson(
    sql,
    `SELECT '[' || json_quote(action_id) || ',' || stamp || ',' || length(change) || ',' || change || ']' AS json
     FROM outbox JOIN outbox_changes USING (sequence)
     WHERE herd_key = ? AND state = 'pending' ORDER BY sequence, position LIMIT ?`,
    [herdKey, MAX_PUSH_CHANGES + 1],
  );
  const changes = [];
  let characterCount = 0;
  for (const [actionId, updatedAt, length, change] of rows) {
    characterCount += length;
    const isFull = changes.length === MAX_PUSH_CHANGES || characterCount > PUSH_BATCH_CHARACTERS;
    if (isFull && actionId !== rows[0][0]) {
      return changes.filter((included) => included.actionId !== actionId);
    }
    changes.push({ ...change, actionId, updatedAt });
  }
  return changes;
}

export function countActions(sql, herdKey) {
  return sql.getFirstAsync(
    `SELECT count(*) FILTER (WHERE state = 'pending') AS pendingCount,
            count(*) FILTER (WHERE state = 'refused') AS refusedCount
     FROM outbox WHERE herd_key = ?`,
    [herdKey],
  );
}
