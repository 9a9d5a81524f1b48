import { clamp, difference } from 'es-toolkit';
import { insertRows, JSON_LIST, selectJson } from './database.js';
import { replayOutbox } from './replay.js';

// `herdState` is the state from which a request was built. An exchange is `{ reply, requestTime,
// time }`, with the phone's clock when the request was sent and when its reply arrived.

/**
 * The server read its clock between `requestTime` and `time`. An offset that fits this interval is
 * kept, so that a reply which waited while the app was suspended does not distort it.
 */
export function getClockOffset(herdState, { reply, time, requestTime = time }) {
  return clamp(herdState.clockOffset, reply.serverTime - time, reply.serverTime - requestTime);
}

/** Returns false, and writes nothing, when another reply has been applied since `herdState`. */
export async function claimReply(sql, herdState, claim) {
  const { receipt, clockOffset, cursor = herdState.cursor, syncedAt = herdState.syncedAt } = claim;
  const { changes } = await sql.runAsync(
    `UPDATE herds SET reply_count = reply_count + 1, highest_receipt = max(highest_receipt, ?),
       clock_offset = ?, cursor = ?, synced_at = ?
     WHERE key = ? AND reply_count = ?`,
    [receipt, clockOffset, cursor, syncedAt, herdState.key, herdState.replyCount],
  );
  return changes === 1;
}

/** Deletes the accepted actions that `cursor` covers, and returns the ids of their records. */
export async function retireAcceptedActions(sql, herdKey, cursor) {
  const condition = "state = 'accepted' AND receipt <= ?";
  const recordIds = await selectJson(
    sql,
    `SELECT json_quote(record_id) AS json FROM outbox JOIN outbox_changes USING (sequence)
     WHERE herd_key = ? AND ${condition}`,
    [herdKey, cursor],
  );
  if (recordIds.length === 0) return [];
  await sql.runAsync(`DELETE FROM outbox WHERE herd_key = ? AND ${condition}`, [herdKey, cursor]);
  return recordIds;
}

/** Those of `recordIds` that the outbox changes. */
export async function listQueuedIds(sql, recordIds) {
  if (recordIds.length === 0) return [];
  return selectJson(
    sql,
    `SELECT json_quote(record_id) AS json FROM outbox_changes WHERE record_id IN ${JSON_LIST}`,
    [JSON.stringify(recordIds)],
  );
}

/**
 * A page passes over rows that were since rewritten with later receipts, and a restore would move
 * them back behind the cursor. Holding the herd's latest receipt turns that restore into a reset.
 */
function getSeenReceipt(pullReply) {
  return pullReply.lastReceipt ?? pullReply.since;
}

/** The state that `applyPullReply` leaves after a page that is not the last. */
export function getStateAfterPage(herdState, exchange) {
  const { since: cursor } = exchange.reply;
  return {
    ...herdState,
    cursor,
    highestReceipt: Math.max(herdState.highestReceipt, getSeenReceipt(exchange.reply)),
    replyCount: herdState.replyCount + 1,
    clockOffset: getClockOffset(herdState, exchange),
  };
}

function storePulledRows(sql, herdKey, records) {
  return insertRows(
    sql,
    'records',
    records.map((record) => ({
      herd_key: herdKey,
      id: record.id,
      table_name: record.table,
      fields: record.fields,
      stamps: record.stamps,
      updated_at: record.updatedAt,
      updated_by: record.updatedBy,
    })),
    `ON CONFLICT DO UPDATE SET table_name = excluded.table_name, fields = excluded.fields,
       pulled_fields = NULL, stamps = excluded.stamps,
       updated_at = excluded.updated_at, updated_by = excluded.updated_by`,
  );
}

/** Runs in a transaction. Returns false, as `claimReply` does, for a reply that is dropped. */
export async function applyPullReply(sql, herdState, exchange) {
  const { records, since: cursor, hasMore, serverTime } = exchange.reply;
  const herdKey = herdState.key;
  const isClaimed = await claimReply(sql, herdState, {
    cursor,
    receipt: getSeenReceipt(exchange.reply),
    clockOffset: getClockOffset(herdState, exchange),
    ...(!hasMore && { syncedAt: serverTime }),
  });
  if (!isClaimed) return false;
  await storePulledRows(sql, herdKey, records);
  const pulledIds = records.map((record) => record.id);
  const retiredIds = hasMore ? [] : await retireAcceptedActions(sql, herdKey, cursor);
  const queuedIds = await listQueuedIds(sql, pulledIds);
  await replayOutbox(sql, herdKey, difference(retiredIds, pulledIds).concat(queuedIds));
  return true;
}
