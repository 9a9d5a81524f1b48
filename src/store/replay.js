import { uniq } from 'es-toolkit';
import { mergeChange } from '../herd/merge.js';
import { insertRows, JSON_LIST, selectJson } from './database.js';

async function loadPulledRows(sql, parameters) {
  const rows = await selectJson(
    sql,
    `SELECT '[' || json_quote(id) || ',' || json_quote(table_name) || ','
       || coalesce(pulled_fields, fields) || ',' || stamps || ']' AS json
     FROM records WHERE herd_key = ? AND id IN ${JSON_LIST} AND stamps IS NOT NULL`,
    parameters,
  );
  return new Map(rows.map(([id, table, fields, stamps]) => [id, { table, fields, stamps }]));
}

function loadReplayedChanges(sql, parameters) {
  return selectJson(
    sql,
    `SELECT '[' || change || ',' || stamp || ']' AS json
     FROM outbox_changes CROSS JOIN outbox USING (sequence)
     WHERE herd_key = ? AND record_id IN ${JSON_LIST} AND state <> 'refused'
     ORDER BY sequence, position`,
    parameters,
  );
}

/** Restores the invariant for `recordIds`: `fields` is the pulled row with the outbox on top. */
export async function replayOutbox(sql, herdKey, recordIds) {
  if (recordIds.length === 0) return;
  const parameters = [herdKey, JSON.stringify(uniq(recordIds))];
  const pulledRows = await loadPulledRows(sql, parameters);
  const replayedRows = new Map(pulledRows);
  for (const [change, stamp] of await loadReplayedChanges(sql, parameters)) {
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
