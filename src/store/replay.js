import { chunk, partition, uniq } from 'es-toolkit';
import { mergeRow } from '../herd/merge.js';
import { dropPulledRows, keepPulledRows, loadPulledRows, writeRecordRows } from './pulledRows.js';
import { deleteRows, JSON_LIST, selectJson } from './statements.js';

// A reset ends with a replay of the whole herd, which is too large for one string on a phone.
const REPLAY_BATCH_SIZE = 5000;

function loadReplayedChanges(sql, herdKey, recordIds) {
  return selectJson(
    sql,
    `SELECT '[' || change || ',' || stamp || ']' AS json
     FROM outbox_changes CROSS JOIN outbox USING (sequence)
     WHERE herd_key = ? AND record_id IN ${JSON_LIST} AND state <> 'refused'
     ORDER BY sequence, position`,
    [herdKey, JSON.stringify(recordIds)],
  );
}

async function replayBatch(sql, { herdKey, userId }, recordIds) {
  const [pulledRows, replayedChanges] = await Promise.all([
    loadPulledRows(sql, herdKey, recordIds),
    loadReplayedChanges(sql, herdKey, recordIds),
  ]);
  const replayedRows = new Map(pulledRows);
  for (const [change, stamp] of replayedChanges) {
    const row = mergeRow(replayedRows.get(change.id), change, { stamp, userId });
    if (row) replayedRows.set(change.id, row);
  }
  const [changedIds, unchangedIds] = partition(
    recordIds,
    (id) => replayedRows.get(id) !== pulledRows.get(id),
  );
  // A row disappears when the only action that created it has been refused.
  const orphanedIds = unchangedIds.filter((id) => !pulledRows.has(id));
  await writeRecordRows(sql, herdKey, JSON.stringify([...replayedRows.values()]));
  await keepPulledRows(sql, herdKey, changedIds, pulledRows);
  await dropPulledRows(sql, herdKey, unchangedIds);
  await deleteRows(sql, 'records', herdKey, orphanedIds);
}

/**
 * Restores the invariant for `recordIds`: each is the pulled row with the outbox on top. `outbox` is
 * `{ herdKey, userId }`.
 */
export async function replayOutbox(sql, outbox, recordIds) {
  for (const batchIds of chunk(uniq(recordIds), REPLAY_BATCH_SIZE)) {
    await replayBatch(sql, outbox, batchIds);
  }
}
