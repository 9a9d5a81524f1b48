import { selectJson } from './statements.js';

// The triggers on `records` mark the animals whose cached rows are out of date. A herd's
// `is_cache_stale` stands for a mark on every animal, until `expandHerdMark` writes those marks.

const ANIMAL_CONDITION = "table_name IN ('cows', 'bulls', 'calves')";

export async function markHerdStale(sql, herdKey) {
  await sql.runAsync('UPDATE herds SET is_cache_stale = 1 WHERE key = ?', [herdKey]);
}

/** The marks take priority in storage order, so that a batch reads and writes few pages. */
export async function expandHerdMark(sql, { key, isCacheStale }) {
  if (!isCacheStale) return;
  await sql.runAsync(
    `INSERT INTO stale_animals SELECT herd_key, 1, coalesce(parent_id, id), -min(rowid) FROM records
     WHERE herd_key = ? AND ${ANIMAL_CONDITION} GROUP BY 3 ON CONFLICT DO NOTHING`,
    [key],
  );
  await sql.runAsync('UPDATE herds SET is_cache_stale = 0 WHERE key = ?', [key]);
}

/**
 * Returns `[{ id, includesCalves }]`. Marks that include calves come first, since they cover others,
 * and among them the highest priority, then the newest animal.
 */
export function listStaleMarks(sql, herdKey, limit) {
  return selectJson(
    sql,
    `SELECT json_object('id', id, 'includesCalves', includes_calves) AS json FROM stale_animals
     WHERE herd_key = ? ORDER BY includes_calves DESC, priority DESC, id DESC LIMIT ?`,
    [herdKey, limit],
  );
}

export function toFamilyMarks(ids) {
  return ids.map((id) => ({ id, includesCalves: true }));
}

/** Returns `[{ rowid, id }]` for the cows and bulls that were stored after the row `afterRowid`. */
export function listNewerAdults(sql, herdKey, { afterRowid, limit }) {
  return sql.getAllAsync(
    `SELECT rowid, id FROM records INDEXED BY records_by_table
     WHERE herd_key = ? AND table_name IN ('cows', 'bulls') AND rowid > ? ORDER BY rowid LIMIT ?`,
    [herdKey, afterRowid, limit],
  );
}

export async function countStaleAnimals(sql, herdKey) {
  const { staleCount } = await sql.getFirstAsync(
    'SELECT count(DISTINCT id) AS staleCount FROM stale_animals WHERE herd_key = ?',
    [herdKey],
  );
  return staleCount;
}

export async function hasMoreAnimalsThan(sql, herdKey, animalCount) {
  const row = await sql.getFirstAsync(
    `SELECT 1 FROM records WHERE herd_key = ? AND ${ANIMAL_CONDITION} LIMIT 1 OFFSET ?`,
    [herdKey, animalCount],
  );
  return row !== null;
}
