import { CACHE_INVALIDATION } from './schema/cacheInvalidation.js';
import { CACHE_TABLES } from './schema/cacheTables.js';
import { RECORD_TABLES } from './schema/recordTables.js';

// Append only. `PRAGMA user_version` is the number of migrations applied.
const MIGRATIONS = [
  RECORD_TABLES,
  `ALTER TABLE herds ADD COLUMN is_cache_stale INTEGER NOT NULL DEFAULT 0;
   CREATE INDEX health_events_by_product ON records (herd_key, fields ->> '$.product')
     WHERE table_name = 'healthEvents' AND fields ->> '$.deleted' IS NOT TRUE`,
];

/** The cache holds nothing that the records do not, so it is rebuilt instead of migrated. */
async function recreateCache(sql) {
  const triggers = await sql.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'trigger'");
  for (const { name } of triggers) await sql.execAsync(`DROP TRIGGER ${name}`);
  await sql.execAsync(`${CACHE_TABLES} ${CACHE_INVALIDATION} UPDATE herds SET is_cache_stale = 1`);
}

export async function migrateDatabase(database) {
  await database.runTransaction(async (sql) => {
    const { user_version: version } = await sql.getFirstAsync('PRAGMA user_version');
    if (version > MIGRATIONS.length) {
      throw new Error(`Database version ${version} is newer than supported ${MIGRATIONS.length}`);
    }
    if (version === MIGRATIONS.length) return;
    for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
    await recreateCache(sql);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
