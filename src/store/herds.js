import { DEFAULT_HERD_SETTINGS } from '../herd/records.js';

const HERD_QUERY = `
  SELECT herds.*, records.fields,
    EXISTS (SELECT 1 FROM outbox WHERE herd_key = key AND state = 'pending') AS has_pending,
    EXISTS (SELECT 1 FROM outbox WHERE herd_key = key AND state = 'accepted') AS has_accepted
  FROM herds
  CROSS JOIN records ON records.herd_key = herds.key AND records.id = herds.id`;

function toHerdState(row) {
  return {
    key: row.key,
    id: row.id,
    settings: { ...DEFAULT_HERD_SETTINGS, ...JSON.parse(row.fields), id: row.id },
    isRemoved: Boolean(row.is_removed),
    isCacheStale: Boolean(row.is_cache_stale),
    cursor: row.cursor,
    highestReceipt: row.highest_receipt,
    replyCount: row.reply_count,
    clockOffset: row.clock_offset,
    syncedAt: row.synced_at,
    hasPendingActions: Boolean(row.has_pending),
    hasAcceptedActions: Boolean(row.has_accepted),
  };
}

export async function listHerdStates(sql) {
  return (await sql.getAllAsync(`${HERD_QUERY} ORDER BY herds.key`)).map(toHerdState);
}

export async function getHerdState(sql, herdId) {
  const row = await sql.getFirstAsync(`${HERD_QUERY} WHERE herds.id = ?`, [herdId]);
  if (!row) throw new Error(`No herd with herdId ${herdId} is stored`);
  return toHerdState(row);
}

/** Stores a herd as the API lists it, so that it opens before its first pull has finished. */
export async function addHerd(sql, { id, ...fields }) {
  await sql.runAsync(
    'INSERT INTO herds (id) VALUES (?) ON CONFLICT DO UPDATE SET is_removed = 0 WHERE is_removed',
    [id],
  );
  await sql.runAsync(
    `INSERT INTO records (herd_key, id, table_name, fields, stamps)
     SELECT key, id, 'herds', ?, '{}' FROM herds WHERE id = ? ON CONFLICT DO NOTHING`,
    [JSON.stringify(fields), id],
  );
}

/** A herd that the user no longer belongs to keeps its records and its outbox. */
export async function markHerdRemoved(sql, herdId) {
  await sql.runAsync('UPDATE herds SET is_removed = 1 WHERE id = ?', [herdId]);
}

/** Only adds. A list can be older than a herd just created, so removal waits for `not_member`. */
export async function applyHerdList(sql, herds) {
  for (const herd of herds) await addHerd(sql, herd);
}
