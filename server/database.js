import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

// Receipts and stamps are bigint milliseconds, well inside the safe integer range.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export async function migrateDatabase(databaseUrl) {
  await runMigrations({
    databaseUrl,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
}

export function createPool(databaseUrl, onIdleError) {
  return new pg.Pool({ connectionString: databaseUrl }).on('error', onIdleError);
}

export async function runTransaction(pool, work) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
