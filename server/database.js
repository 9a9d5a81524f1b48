import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 30_000;
// Frees a herd's lock when the machine of the process that holds it goes down.
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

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

/** A connection that fails is reported to `onConnectionError`, and replaced on the next query. */
export function createPool(databaseUrl, onConnectionError) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    keepAlive: true,
    // Queries that are issued together on one client share a round trip, and still run in order.
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // The pool listens only to idle clients. An unheard error on a checked-out one ends the process.
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (error, client) => client.off('error', onConnectionError));
  return pool.on('error', onConnectionError);
}

/** Returns the result of `work(client)`, and rolls its transaction back if it rejects. */
async function runWithClient(pool, work) {
  const client = await pool.connect();
  let rollbackError;
  try {
    return await work(client);
  } catch (error) {
    await client.query('ROLLBACK').catch((failure) => {
      rollbackError = failure;
    });
    throw error;
  } finally {
    // Releasing with an error discards the connection.
    client.release(rollbackError);
  }
}

export function runTransaction(pool, work) {
  return runWithClient(pool, async (client) => {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  });
}

/**
 * As `runTransaction`, but sends BEGIN with the first queries of `work(client, startWrite)`, and
 * COMMIT with its last. `startWrite(query)` does not wait for the write's result.
 */
export function runPipelinedTransaction(pool, work) {
  return runWithClient(pool, async (client) => {
    const begin = client.query('BEGIN');
    const writes = [];

    function startWrite(query) {
      // After a failed BEGIN, a write would commit by itself.
      const write = begin.then(() => client.query(query));
      // A failure is thrown below, and PostgreSQL turns the COMMIT after it into a rollback.
      write.catch(noop);
      writes.push(write);
    }

    const [, result] = await Promise.all([begin, work(client, startWrite)]);
    await Promise.all([...writes, client.query('COMMIT')]);
    return result;
  });
}
