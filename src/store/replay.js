import { chunk } from 'es-toolkit';
import { mergeChange } from '../herd/merge.js';
import { insertRows, JSON_LIST, selectJson } from './statements.js';

// A reset ends with a replay of the whole herd, which is too large for one string on a phone.
const REPLAY_BATCH_SIZE = 5000;

/** Returns the rows as the server last sent them, by id. */
export async function loadPulledRows(sql, herdKey, recordIds) {
  const rows = await selectJson(
    sql,
    `SELECT '[' || json_array(id, table_name, updated_at, updated_by) || ','
       || coalesce(pulled_fields, fields) || ',' || stamps || ']' AS json
     FROM records WHERE herd_key = ? AND id IN ${JSON_LIST} AND stamps IS NOT NULL`,
    [herdKey, JSON.stringify(recordIds)],
  );
  return new Map(
    rows.map(([[id, table, updatedAt, updatedBy], fields, stamps]) => [
      id,
      { table, fields, stamps, updatedAt, updatedBy },
    ]),
  );
}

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

async function replayBatch(sql, herdKey, recordIds) {
  const [pulledRows, replayedChanges] = await Promise.all([
    loadPulledRows(sql, herdKey, recordIds),
    loadReplayedChanges(sql, herdKey, recordIds),
  ]);
  const replayedRows = new Map(pulledRows);
  for (const [change, stamp] of replayedChanges) {
    const row = mergeChange(replayedRows.get(change.id), change, stamp);
    if (row) replayedRows.set(change.id, { ...row, table: change.table });
  }
  await insertRows(
    sql,
    'records',
    [...replayedRows].map(([id, row]) => ({
      herd_key: herdKey,
      id,
      table_name: row.table,
      fields: row.fields,
      pulled_fields: row === pulledRows.get(id) ? null : pulledRows.get(id)?.fields,
    })),
    'ON CONFLICT DO UPDATE SET fields = excluded.fields, pulled_fields = excluded.pulled_fields',
  );
  // A row disappears when the only action that created it has been refused.
  const orphanedIds = recordIds.filter((id) => !replayedRows.has(id));
  if (orphanedIds.length === 0) return;
  await sql.runAsync(`DELETE FROM records WHERE herd_key = ? AND id IN ${JSON_LIST}`, [
    herdKey,
    JSON.stringify(orphanedIds),
  ]);
}

/** Restores the invariant for `recordIds`: `fields` is the pulled row with the outbox on top. */
export async function replayOutbox(sql, herdKey, recordIds) {
  for (const batchIds of chunk(recordIds, REPLAY_BATCH_SIZE)) {
    await replayBatch(sql, herdKey, batchIds);
  }
}
