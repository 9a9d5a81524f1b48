import { DEFAULT_HERD_SETTINGS } from '../herd/records.js';
import { selectJson } from './statements.js';

const HERDS_QUERY = `
  SELECT json_object(
    'key', key, 'id', herds.id, 'settings', json(fields), 'cursor', cursor, 'syncedAt', synced_at,
    'highestReceipt', highest_receipt, 'replyCount', reply_count, 'clockOffset', clock_offset,
    'isRemoved', ${toJsonBoolean('is_removed')},
    'isPartlyDownloaded', ${toJsonBoolean('cursor > 0 AND synced_at IS NULL')},
    'isCacheStale', ${toJsonBoolean('is_cache_stale')},
    'hasStaleAnimals', ${toJsonBoolean('EXISTS (SELECT 1 FROM stale_animals WHERE herd_key = key)')},
    'hasPendingActions', ${toJsonBoolean(buildActionCondition('pending'))},
    'hasAcceptedActions', ${toJsonBoolean(buildActionCondition('accepted'))}
  ) AS json
  FROM herds CROSS JOIN records ON records.herd_key = key AND records.id = herds.id ORDER BY key`;

function buildActionCondition(state) {
  return `EXISTS (SELECT 1 FROM outbox WHERE herd_key = key AND state = '${state}')`;
}

function toJsonBoolean(condition) {
  return `json(iif(${condition}, 'true', 'false'))`;
}

export async function listHerdStates(sql) {
  return (await selectJson(sql, HERDS_QUERY)).map((state) => ({
    ...state,
    settings: { ...DEFAULT_HERD_SETTINGS, ...state.settings, id: state.id },
  }));
}

/** A user has few herds, and one statement for all callers lets them share its cached result. */
export async function getHerdState(sql, herdId) {
  const herdState = (await listHerdStates(sql)).find(({ id }) => id === herdId);
  if (!herdState) throw new Error(`No herd with herdId ${herdId} is stored`);
  return herdState;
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
