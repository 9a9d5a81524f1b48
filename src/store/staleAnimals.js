import { selectJson } from './database.js';

// The triggers on `records` mark the animals whose cached rows are out of date.

/** Adults first, since a cow's mark also covers her calves, and the newest of those first. */
export function listStaleIds(sql, herdKey, limit) {
  return selectJson(
    sql,
    `SELECT json_quote(id) AS json FROM stale_animals WHERE herd_key = ?
     ORDER BY is_adult DESC, id DESC LIMIT ?`,
    [herdKey, limit],
  );
}

/** Marked cows and bulls that no list shows yet. */
export function listUncachedAdultIds(sql, herdKey, limit) {
  return selectJson(
    sql,
    `SELECT json_quote(id) AS json FROM stale_animals AS stale WHERE herd_key = ? AND is_adult = 1
       AND NOT EXISTS (SELECT 1 FROM animals WHERE herd_key = stale.herd_key AND id = stale.id)
     ORDER BY id DESC LIMIT ?`,
    [herdKey, limit],
  );
}

export async function countStaleAnimals(sql, herdId) {
  const { staleCount } = await sql.getFirstAsync(
    `SELECT count(*) AS staleCount FROM stale_animals
     WHERE herd_key = (SELECT key FROM herds WHERE id = ?)`,
    [herdId],
  );
  return staleCount;
}
