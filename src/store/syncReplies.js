import { isSameMinute } from 'date-fns/isSameMinute';
import { clamp, difference } from 'es-toolkit';
import { insertRows, JSON_LIST, selectJson } from './statements.js';
import { replayOutbox } from './replay.js';
import { markHerdStale } from './staleAnimals.js';

// `herdState` is the state from which a request was built. An exchange is `{ reply, requestTime,
// time }`, with the phone's clock when the request was sent and when its reply arrived.

const CLOCK_TOLERANCE_MS = 100;

/**
 * The server read its clock between `requestTime` and `time`. An offset that fits this interval is
 * kept, so that a reply which waited while the app was suspended does not distort it.
 */
export function getClockOffset(herdState, { reply, time, requestTime = time }) {
  return clamp(herdState.clockOffset, reply.serverTime - time, reply.serverTime - requestTime);
}

/** The herd's state after a reply that showed it `receipt` and set `fields`. */
export function advanceState(herdState, { receipt, ...fields }) {
  return {
    ...herdState,
    ...fields,
    highestReceipt: Math.max(herdState.highestReceipt, receipt),
    replyCount: herdState.replyCount + 1,
  };
}

/** Stores `nextState`. Returns false, and writes nothing, unless the herd is still in `herdState`. */
export async function claimReply(sql, { key, replyCount, cursor }, nextState) {
  const { highestReceipt, clockOffset, syncedAt } = nextState;
  const { changes } = await sql.runAsync(
    `UPDATE herds SET reply_count = reply_count + 1, highest_receipt = ?, clock_offset = ?,
       synced_at = ?, cursor = ?
     WHERE key = ? AND reply_count = ? AND cursor = ?`,
    [highestReceipt, clockOffset, syncedAt, nextState.cursor, key, replyCount, cursor],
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

/** The state that `applyPullReply` leaves. */
export function getStateAfterPage(herdState, exchange) {
  const { since: cursor, hasMore, serverTime } = exchange.reply;
  return advanceState(herdState, {
    cursor,
    receipt: getSeenReceipt(exchange.reply),
    clockOffset: getClockOffset(herdState, exchange),
    ...(!hasMore && { syncedAt: serverTime }),
  });
}

/** True when storing the page would change nothing that matters. Screens show `syncedAt` in minutes. */
export function isRedundantPage(herdState, exchange) {
  const { records, hasMore, serverTime } = exchange.reply;
  if (records.length > 0 || hasMore || herdState.hasAcceptedActions) return false;
  const clockChangeMs = Math.abs(getClockOffset(herdState, exchange) - herdState.clockOffset);
  return clockChangeMs < CLOCK_TOLERANCE_MS && isSameMinute(serverTime, herdState.syncedAt ?? 0);
}

async function isOutboxEmpty(sql, herdKey) {
  return (
    (await sql.getFirstAsync('SELECT 1 FROM outbox WHERE herd_key = ? LIMIT 1', [herdKey])) === null
  );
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
  const { records, since: cursor, hasMore } = exchange.reply;
  const herdKey = herdState.key;
  if (!(await claimReply(sql, herdState, getStateAfterPage(herdState, exchange)))) return false;
  // A first download touches every animal, so marking each row's would be wasted work.
  if (hasMore && herdState.syncedAt === null) await markHerdStale(sql, herdKey);
  await storePulledRows(sql, herdKey, records);
  if (await isOutboxEmpty(sql, herdKey)) return true;
  const pulledIds = records.map((record) => record.id);
  const retiredIds = hasMore ? [] : await retireAcceptedActions(sql, herdKey, cursor);
  const queuedIds = await listQueuedIds(sql, pulledIds);
  await replayOutbox(sql, herdKey, difference(retiredIds, pulledIds).concat(queuedIds));
  return true;
}
