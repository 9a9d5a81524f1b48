export const MAX_HISTORY_EDITS = 500;

/** Returns the record's latest edits, newest first, including those that lost a conflict. */
export async function listRecordEdits(pool, { herdId, recordId }) {
  const { rows } = await pool.query(
    'SELECT body FROM record_edits WHERE herd_id = $1 AND record_id = $2 ORDER BY receipt DESC LIMIT $3',
    [herdId, recordId, MAX_HISTORY_EDITS],
  );
  return rows.map((row) => JSON.parse(row.body));
}
