import { replayOutbox } from './replay.js';
import { CACHE_INVALIDATION } from './schema/cacheInvalidation.js';
import { CACHE_TABLES } from './schema/cacheTables.js';
import { RECORD_TABLES } from './schema/recordTables.js';
import { selectJson } from './statements.js';

// Append only. `PRAGMA user_version` is the number of migrations applied.
const MIGRATIONS = [
  RECORD_TABLES,
  `ALTER TABLE herds ADD COLUMN is_cache_stale INTEGER NOT NULL DEFAULT 0;
   CREATE INDEX health_events_by_product ON records (herd_key, fields ->> '$.product')
     WHERE table_name = 'healthEvents' AND fields ->> '$.deleted' IS NOT TRUE`,
  `CREATE TABLE pulled_rows (
     herd_key INTEGER NOT NULL,
     id TEXT NOT NULL,
     row TEXT,
     PRIMARY KEY (herd_key, id)
   ) WITHOUT ROWID;
   INSERT INTO pulled_rows
   SELECT herd_key, id, iif(stamps IS NULL, NULL, json_object(
     'id', id, 'table', table_name, 'fields', json(coalesce(pulled_fields, fields)),
     'stamps', json(stamps), 'updatedAt', updated_at, 'updatedBy', updated_by
   )) FROM records WHERE id IN (SELECT record_id FROM outbox_changes) OR stamps IS NULL;
   ALTER TABLE records DROP COLUMN pulled_fields`,
];

/** The cache holds nothing that the records do not, so it is rebuilt instead of migrated. */
async function recreateCache(sql) {
  const triggers = await sql.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'trigger'");
  for (const { name } of triggers) await sql.execAsync(`DROP TRIGGER ${name}`);
  await sql.execAsync(`${CACHE_TABLES} ${CACHE_INVALIDATION} UPDATE herds SET is_cache_stale = 1`);
}

/** What a replay writes can differ between versions. */
async function replayAllOutboxes(sql, userId) {
  for (const { key: herdKey } of await sql.getAllAsync('SELECT key FROM herds')) {
    const recordIds = await selectJson(
      sql,
      'SELECT json_quote(id) AS json FROM pulled_rows WHERE herd_key = ?',
      [herdKey],
    );
    await replayOutbox(sql, { herdKey, userId }, recordIds);
  }
}

export async function migrateDatabase(database, userId) {
  await database.runTransaction(async (sql) => {
    const { user_version: version } = await sql.getFirstAsync('PRAGMA user_version');
    if (version > MIGRATIONS.length) {
      throw new Error(`Database version ${version} is newer than supported ${MIGRATIONS.length}`);
    }
    if (version === MIGRATIONS.length) return;
    for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
    await recreateCache(sql);
    await replayAllOutboxes(sql, userId);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
