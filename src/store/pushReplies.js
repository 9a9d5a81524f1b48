import { partition } from 'es-toolkit';
import { mergeRow } from '../herd/merge.js';
import { dropPulledRows, keepPulledRows, loadPulledRows } from './pulledRows.js';
import { JSON_ITEMS, JSON_LIST } from './statements.js';
import { replayOutbox } from './replay.js';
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

function listRecordIds(changes) {
  return changes.map((change) => change.id);
}

/** Merges the accepted `changes` into the pulled rows, as the server did. */
async function advancePulledRows(sql, herdKey, { changes, verdictsById, userId }) {
  const rowsById = await loadPulledRows(sql, herdKey, listRecordIds(changes));
  for (const change of changes) {
    const stamp = verdictsById.get(change.actionId)?.stamp ?? change.updatedAt;
    rowsById.set(change.id, mergeRow(rowsById.get(change.id), change, { stamp, userId }));
  }
  await keepPulledRows(sql, herdKey, [...rowsById.keys()], rowsById);
}

/** Leaves the tables as storing the verdicts and then pulling the accepted rows would. */
async function applyAsLastPage(sql, herdKey, push) {
  const { reply, verdictsById, changedIds, userId } = push;
  await storeVerdicts(sql, reply.verdicts.filter(isRefusal));
  const changes = push.changes.filter(({ actionId }) => !isRefusal(verdictsById.get(actionId)));
  await sql.runAsync(`DELETE FROM outbox WHERE action_id IN ${JSON_LIST}`, [
    JSON.stringify(changes.map((change) => change.actionId)),
  ]);
  const retiredIds = await retireAcceptedActions(sql, herdKey, reply.since);
  const queuedIds = await listQueuedIds(sql, JSON.stringify(changes.map(({ id }) => ({ id }))));
  const replayIds = new Set([...changedIds, ...retiredIds, ...queuedIds]);
  // The replay has already made the other records equal to the server's rows.
  const [replayedChanges, settledChanges] = partition(changes, ({ id }) => replayIds.has(id));
  await dropPulledRows(sql, herdKey, listRecordIds(settledChanges));
  await advancePulledRows(sql, herdKey, { ...push, changes: replayedChanges });
  await replayOutbox(sql, { herdKey, userId }, [...replayIds]);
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
    await replayOutbox(sql, { herdKey, userId }, changedIds);
  }
  return true;
}
