import { Mutex } from 'async-mutex';

// In pages of the write-ahead log. The first is SQLite's default.
const CHECKPOINT_THRESHOLD = 1000;
const BULK_CHECKPOINT_THRESHOLD = 16_000;

/** Returns the result of `work(sql)`. The caller must hold the database exclusively. */
export async function runInTransaction(sql, work) {
  let result;
  await sql.withTransactionAsync(async () => {
    result = await work(sql);
  });
  return result;
}

/**
 * Serializes all access to an expo-sqlite connection. Its own `withTransactionAsync` would take in
 * any unrelated query that runs during the transaction.
 */
export async function createDatabase(connection) {
  // FULL makes a saved record survive a battery that dies right after the commit.
  await connection.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA journal_size_limit = 8388608;
    PRAGMA foreign_keys = ON;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -65536;
  `);
  const mutex = new Mutex();
  let isBulkWriting = false;
  let accessCount = 0;

  function runExclusive(work, priority = 0) {
    return mutex.runExclusive(() => {
      accessCount += 1;
      return work(connection);
    }, priority);
  }

  /** As `runExclusive`, but ahead of any queued sync or rebuild work. */
  function runInteractive(work) {
    return runExclusive(work, 1);
  }

  function runTransaction(work) {
    return runExclusive((sql) => runInTransaction(sql, work));
  }

  /**
   * Makes checkpoints rare during a series of large transactions. These rewrite the same index
   * pages, which a checkpoint after each would copy to the database file again and again.
   */
  async function setBulkWriting(isEnabled) {
    if (isEnabled === isBulkWriting) return;
    isBulkWriting = isEnabled;
    const threshold = isEnabled ? BULK_CHECKPOINT_THRESHOLD : CHECKPOINT_THRESHOLD;
    await runExclusive((sql) => sql.execAsync(`PRAGMA wal_autocheckpoint = ${threshold}`));
  }

  return {
    runExclusive,
    runInteractive,
    runTransaction,
    setBulkWriting,
    getAccessCount: () => accessCount,
    close: () => runExclusive((sql) => sql.closeAsync()),
  };
}

/** Two equal results mean that no row was written between the two calls. */
export async function getWriteCount(sql) {
  return (await sql.getFirstAsync('SELECT total_changes() AS writeCount')).writeCount;
}

/**
 * Runs a query that selects one column of JSON text named `json`, and returns the parsed values.
 * One concatenated string crosses to the JavaScript thread much faster than a result set does.
 */
export async function selectJson(sql, query, parameters = []) {
  const row = await sql.getFirstAsync(
    `SELECT group_concat(json) AS items FROM (${query})`,
    parameters,
  );
  return JSON.parse(`[${row.items ?? ''}]`);
}

/**
 * A table with one column, `value`, for one parameter that holds a JSON array. OFFSET keeps SQLite
 * from flattening the subquery, which would render an item again for each use of `value`.
 */
export const JSON_ITEMS = '(SELECT value FROM json_each(?) LIMIT -1 OFFSET 0)';

/** Inserts `rows`, whose keys are column names, with one statement. */
export async function insertRows(sql, tableName, rows, conflictClause = '') {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  await sql.runAsync(
    `INSERT INTO ${tableName} (${columns})
     SELECT ${columns.map((column, index) => `value ->> '$[${index}]'`)} FROM ${JSON_ITEMS}
     WHERE true ${conflictClause}`,
    [JSON.stringify(rows.map(Object.values))],
  );
}

/** The right-hand side of `column IN …` for one parameter that holds a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';
