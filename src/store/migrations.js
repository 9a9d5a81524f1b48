import { CACHE_INVALIDATION } from './schema/cacheInvalidation.js';
import { CACHE_TABLES } from './schema/cacheTables.js';
import { RECORD_TABLES } from './schema/recordTables.js';

// Append only. `PRAGMA user_version` is the number of migrations applied.
const MIGRATIONS = [RECORD_TABLES + CACHE_TABLES + CACHE_INVALIDATION];

export async function migrateDatabase(database) {
  await database.runTransaction(async (sql) => {
    const { user_version: version } = await sql.getFirstAsync('PRAGMA user_version');
    if (version > MIGRATIONS.length) {
      throw new Error(`Database version ${version} is newer than supported ${MIGRATIONS.length}`);
    }
    if (version === MIGRATIONS.length) return;
    for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
