import { deleteRows, insertRows, JSON_ITEMS, JSON_LIST, selectJson } from './statements.js';

// A row of `records` is the pulled row with the outbox replayed on top. While the two can differ,
// `pulled_rows` holds the pulled one, or NULL for a record that has never been pulled.

/** Selects `json`, the row as the server last sent it. Callers append conditions on `records`. */
const PULLED_ROWS_QUERY = `
  SELECT coalesce(row, json_object(
    'id', id, 'table', table_name, 'fields', json(fields), 'stamps', json(stamps),
    'updatedAt', updated_at, 'updatedBy', updated_by
  )) AS json
  FROM records LEFT JOIN pulled_rows USING (herd_key, id)
  WHERE herd_key = ? AND (pulled_rows.id IS NULL OR row IS NOT NULL)`;

/** Returns the rows by id. */
export async function loadPulledRows(sql, herdKey, recordIds) {
  if (recordIds.length === 0) return new Map();
  const rows = await selectJson(sql, `${PULLED_ROWS_QUERY} AND id IN ${JSON_LIST}`, [
    herdKey,
    JSON.stringify(recordIds),
  ]);
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns at most `limit` rows, in order of id. */
export function listPulledRows(sql, herdKey, { afterId, limit }) {
  return selectJson(sql, `${PULLED_ROWS_QUERY} AND id > ? ORDER BY id LIMIT ?`, [
    herdKey,
    afterId,
    limit,
  ]);
}

/** Stores the pulled row of each of `recordIds`. One that `rowsById` lacks has never been pulled. */
export function keepPulledRows(sql, herdKey, recordIds, rowsById) {
  const rows = recordIds.map((id) => ({ herd_key: herdKey, id, row: rowsById.get(id) }));
  return insertRows(sql, 'pulled_rows', rows, 'ON CONFLICT DO UPDATE SET row = excluded.row');
}

/** For records that equal their pulled rows. */
export function dropPulledRows(sql, herdKey, recordIds) {
  return deleteRows(sql, 'pulled_rows', herdKey, recordIds);
}

/** `rowsJson` is a JSON array of rows as the server sends them. Returns their count. */
export async function writeRecordRows(sql, herdKey, rowsJson) {
  const { changes } = await sql.runAsync(
    `INSERT INTO records (herd_key, id, table_name, fields, stamps, updated_at, updated_by)
     SELECT ?, value ->> '$.id', value ->> '$.table', value ->> '$.fields', value ->> '$.stamps',
       value ->> '$.updatedAt', value ->> '$.updatedBy'
     FROM ${JSON_ITEMS} WHERE true
     ON CONFLICT DO UPDATE SET table_name = excluded.table_name, fields = excluded.fields,
       stamps = excluded.stamps, updated_at = excluded.updated_at, updated_by = excluded.updated_by`,
    [herdKey, rowsJson],
  );
  return changes;
}
