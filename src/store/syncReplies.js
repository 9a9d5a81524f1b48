import { isSameMinute } from 'date-fns/isSameMinute';
import { clamp } from 'es-toolkit';
import { listHerdStates } from './herds.js';
import { dropPulledRows, writeRecordRows } from './pulledRows.js';
import { selectJson } from './statements.js';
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
  const { since: cursor, hasMore, serverTime } = exchange.reply;
  if (cursor !== herdState.cursor || hasMore || herdState.hasAcceptedActions) return false;
  const clockChangeMs = Math.abs(getClockOffset(herdState, exchange) - herdState.clockOffset);
  return clockChangeMs < CLOCK_TOLERANCE_MS && isSameMinute(serverTime, herdState.syncedAt ?? 0);
}

async function isOutboxEmpty(sql, herdKey) {
  return (
    (await sql.getFirstAsync('SELECT 1 FROM outbox WHERE herd_key = ? LIMIT 1', [herdKey])) === null
  );
}

/** The ids that the outbox changes, among those of `recordsJson`, a JSON array of `{ id }`. */
export function listQueuedIds(sql, recordsJson) {
  return selectJson(
    sql,
    `SELECT json_quote(record_id) AS json FROM outbox_changes
     WHERE record_id IN (SELECT value ->> '$.id' FROM json_each(?))`,
    [recordsJson],
  );
}

/**
 * Runs in a transaction. Returns `{ recordCount }`, or null where `claimReply` drops the reply.
 * `exchange` also holds the phone's `userId`.
 */
export async function applyPullReply(sql, herdState, exchange) {
  const { recordsJson, since: cursor, hasMore } = exchange.reply;
  const herdKey = herdState.key;
  if (!(await claimReply(sql, herdState, getStateAfterPage(herdState, exchange)))) return null;
  // A first download touches every animal, so marking each row's would be wasted work.
  if (hasMore && herdState.syncedAt === null) await markHerdStale(sql, herdKey);
  const recordCount = await writeRecordRows(sql, herdKey, recordsJson);
  if (await isOutboxEmpty(sql, herdKey)) return { recordCount };
  const queuedIds = await listQueuedIds(sql, recordsJson);
  await dropPulledRows(sql, herdKey, queuedIds);
  const retiredIds = hasMore ? [] : await retireAcceptedActions(sql, herdKey, cursor);
  await replayOutbox(sql, { herdKey, userId: exchange.userId }, [...queuedIds, ...retiredIds]);
  return { recordCount };
}

/** As `applyPullReply`, for a long poll's page. The phone's own pushes may have moved its cursor. */
export async function applyPolledPage(sql, herdId, exchange) {
  const herdState = (await listHerdStates(sql)).find(({ id }) => id === herdId);
  const { previousSince, since } = exchange.reply;
  // Storing an empty page would count as progress, and the next poll would not back off.
  if (!herdState || since === previousSince) return null;
  // The server checked only the cursor for a reset, and not any receipt above it.
  const isNextPage =
    herdState.cursor === previousSince && herdState.highestReceipt === previousSince;
  return isNextPage ? applyPullReply(sql, herdState, exchange) : null;
}
