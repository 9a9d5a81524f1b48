import { clamp, difference } from 'es-toolkit';
import { JSON_LIST, selectJson } from './database.js';
import { replayOutbox } from './replay.js';

// `herdState` is the state from which the request was built. Both functions run in a transaction,
// and return false without writing when another reply has been applied since. `requestTime` and
// `time` are the phone's clock when the request was sent and when its reply arrived.

/**
 * The server read its clock between `requestTime` and `time`. An offset that fits this interval is
 * kept, so that a reply which waited while the app was suspended does not distort it.
 */
function getClockOffset(herdState, { reply, time, requestTime = time }) {
  return clamp(herdState.clockOffset, reply.serverTime - time, reply.serverTime - requestTime);
}

export async function claimReply(sql, herdState, { receipt, clockOffset }) {
  const { changes } = await sql.runAsync(
    `UPDATE herds
     SET reply_count = reply_count + 1, highest_receipt = max(highest_receipt, ?), clock_offset = ?
     WHERE key = ? AND reply_count = ?`,
    [receipt, clockOffset, herdState.key, herdState.replyCount],
  );
  return changes === 1;
}

export async function applyPushReply(sql, herdState, exchange) {
  const { changes } = exchange;
  const { verdicts } = exchange.reply;
  const receipt = verdicts.reduce((highest, verdict) => Math.max(highest, verdict.receipt ?? 0), 0);
  const clockOffset = getClockOffset(herdState, exchange);
  if (!(await claimReply(sql, herdState, { receipt, clockOffset }))) return false;
  await sql.runAsync(
    `UPDATE outbox SET
       state = iif(value ->> 'status' = 'accepted', 'accepted', 'refused'),
       stamp = coalesce(value ->> 'stamp', stamp),
       receipt = value ->> 'receipt',
       reason = nullif(value ->> 'status', 'accepted'),
       message = value ->> 'message'
     FROM json_each(?) WHERE action_id = value ->> 'actionId'`,
    [JSON.stringify(verdicts)],
  );
  // The replay changes only for an action that was refused or given an earlier stamp.
  const stampsByActionId = new Map(verdicts.map((verdict) => [verdict.actionId, verdict.stamp]));
  const recordIds = changes
    .filter((change) => change.updatedAt !== stampsByActionId.get(change.actionId))
    .map((change) => change.id);
  await replayOutbox(sql, herdState.key, recordIds);
  return true;
}

/** Deletes the accepted actions that `cursor` covers, and returns the ids of their records. */
async function retireAcceptedActions(sql, herdKey, cursor) {
  const condition = "state = 'accepted' AND receipt <= ?";
  const recordIds = await selectJson(
    sql,
    `SELECT json_quote(record_id) AS json FROM outbox JOIN outbox_changes USING (sequence)
     WHERE herd_key = ? AND ${condition}`,
    [herdKey, cursor],
  );
  await sql.runAsync(`DELETE FROM outbox WHERE herd_key = ? AND ${condition}`, [herdKey, cursor]);
  return recordIds;
}

/** Those of `recordIds` that the outbox changes. */
function listQueuedIds(sql, recordIds) {
  return selectJson(
    sql,
    `SELECT json_quote(record_id) AS json FROM outbox_changes WHERE record_id IN ${JSON_LIST}`,
    [JSON.stringify(recordIds)],
  );
}

export async function applyPullReply(sql, herdState, exchange) {
  const { records, since: cursor, hasMore, serverTime } = exchange.reply;
  const herdKey = herdState.key;
  const claim = { receipt: cursor, clockOffset: getClockOffset(herdState, exchange) };
  if (!(await claimReply(sql, herdState, claim))) return false;
  await sql.runAsync(
    `INSERT INTO records (herd_key, id, table_name, fields, stamps, updated_at, updated_by)
     SELECT ?, value ->> 'id', value ->> 'table', value -> 'fields', value -> 'stamps',
       value ->> 'updatedAt', value ->> 'updatedBy'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET table_name = excluded.table_name, fields = excluded.fields,
       pulled_fields = NULL, stamps = excluded.stamps,
       updated_at = excluded.updated_at, updated_by = excluded.updated_by`,
    [herdKey, JSON.stringify(records)],
  );
  await sql.runAsync(
    'UPDATE herds SET cursor = ?, synced_at = coalesce(?, synced_at) WHERE key = ?',
    [cursor, hasMore ? null : serverTime, herdKey],
  );
  const pulledIds = records.map((record) => record.id);
  const retiredIds = hasMore ? [] : await retireAcceptedActions(sql, herdKey, cursor);
  const queuedIds = await listQueuedIds(sql, pulledIds);
  await replayOutbox(sql, herdKey, difference(retiredIds, pulledIds).concat(queuedIds));
  return true;
}
