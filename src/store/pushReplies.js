import { uniq } from 'es-toolkit';
import { mergeRow } from '../herd/merge.js';
import { JSON_ITEMS, JSON_LIST } from './statements.js';
import { loadPulledRows, replayOutbox } from './replay.js';
import {
  advanceState,
  claimReply,
  getClockOffset,
  listQueuedIds,
  retireAcceptedActions,
} from './syncReplies.js';

function isRefusal(verdict) {
  return verdict !== undefined && verdict.status !== 'accepted';
}

async function storeVerdicts(sql, verdicts) {
  if (verdicts.length === 0) return;
  await sql.runAsync(
    `UPDATE outbox SET
       state = iif(value ->> '$.status' = 'accepted', 'accepted', 'refused'),
       stamp = coalesce(value ->> '$.stamp', stamp),
       receipt = value ->> '$.receipt',
       reason = nullif(value ->> '$.status', 'accepted'),
       message = value ->> '$.message'
     FROM ${JSON_ITEMS} WHERE action_id = value ->> '$.actionId'`,
    [JSON.stringify(verdicts)],
  );
}

/** Returns the rows, by id, that the server made of the accepted `changes`. */
async function buildServerRows(sql, herdKey, { changes, verdictsById, userId }) {
  const recordIds = changes.map((change) => change.id);
  const rowsById = await loadPulledRows(sql, herdKey, recordIds);
  for (const change of changes) {
    const stamp = verdictsById.get(change.actionId)?.stamp ?? change.updatedAt;
    rowsById.set(change.id, mergeRow(rowsById.get(change.id), change, { stamp, userId }));
  }
  return rowsById;
}

/**
 * Stores `rowsById` as pulled. `fields` is left alone: it already equals such a row, unless the row
 * is in `replayIds`, which the caller must then replay.
 */
async function markRowsPulled(sql, herdKey, rowsById, replayIds) {
  const values = [...rowsById].map(([id, row]) => [
    id,
    replayIds.has(id) ? row.fields : null,
    row.stamps,
    row.updatedAt,
    row.updatedBy,
  ]);
  await sql.runAsync(
    `UPDATE records SET pulled_fields = value ->> '$[1]', stamps = value ->> '$[2]',
       updated_at = value ->> '$[3]', updated_by = value ->> '$[4]'
     FROM ${JSON_ITEMS}
     WHERE records.rowid = (SELECT rowid FROM records WHERE herd_key = ? AND id = value ->> '$[0]')`,
    [JSON.stringify(values), herdKey],
  );
}

/** Leaves the tables as storing the verdicts and then pulling the accepted rows would. */
async function applyAsLastPage(sql, herdKey, push) {
  const { reply, verdictsById, changedIds } = push;
  await storeVerdicts(sql, reply.verdicts.filter(isRefusal));
  const changes = push.changes.filter(({ actionId }) => !isRefusal(verdictsById.get(actionId)));
  await sql.runAsync(`DELETE FROM outbox WHERE action_id IN ${JSON_LIST}`, [
    JSON.stringify(uniq(changes.map((change) => change.actionId))),
  ]);
  const retiredIds = await retireAcceptedActions(sql, herdKey, reply.since);
  const rowsById = await buildServerRows(sql, herdKey, { ...push, changes });
  const queuedIds = await listQueuedIds(sql, [...rowsById.keys()]);
  const replayIds = [...changedIds, ...retiredIds, ...queuedIds];
  await markRowsPulled(sql, herdKey, rowsById, new Set(replayIds));
  await replayOutbox(sql, herdKey, replayIds);
}

/** The state that `applyPushReply` leaves. */
export function getStateAfterPush(herdState, exchange) {
  const { verdicts, since: cursor, serverTime } = exchange.reply;
  return advanceState(herdState, {
    receipt: verdicts.reduce((highest, { receipt = 0 }) => Math.max(highest, receipt), cursor ?? 0),
    clockOffset: getClockOffset(herdState, exchange),
    ...(cursor && { cursor, syncedAt: serverTime }),
  });
}

/**
 * Runs in a transaction, and returns false without writing when another reply has been applied
 * since `herdState` was read. `exchange` also holds the pushed `changes` and their `userId`.
 *
 * A reply with `since` says that the herd has had no other write since the cursor, and lists no
 * verdict for an action that was accepted as sent. The phone then works out the rows that a pull
 * would return, instead of downloading them.
 */
export async function applyPushReply(sql, herdState, exchange) {
  const { changes, userId, reply } = exchange;
  const { verdicts, since: cursor } = reply;
  const herdKey = herdState.key;
  if (!(await claimReply(sql, herdState, getStateAfterPush(herdState, exchange)))) return false;

  // The replay changes only for an action that was refused or given an earlier stamp.
  const verdictsById = new Map(verdicts.map((verdict) => [verdict.actionId, verdict]));
  const changedIds = changes
    .filter(({ actionId }) => verdictsById.has(actionId))
    .filter(({ actionId, updatedAt }) => verdictsById.get(actionId).stamp !== updatedAt)
    .map((change) => change.id);
  if (cursor) {
    await applyAsLastPage(sql, herdKey, { changes, reply, userId, verdictsById, changedIds });
  } else {
    await storeVerdicts(sql, verdicts);
    await replayOutbox(sql, herdKey, changedIds);
  }
  return true;
}
