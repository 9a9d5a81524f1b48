import { Semaphore } from 'async-mutex';
import { noop } from 'es-toolkit';
import { createReadCache } from './readCache.js';
import { createTransactionRunner } from './transactions.js';

// A read takes one unit of the semaphore, and a transaction takes all of them.
const MAX_READER_COUNT = 100;
const INTERACTIVE_PRIORITY = 1;
const BACKGROUND_PRIORITY = 0;

/**
 * Only a durable transaction is flushed to disk at its commit. A power loss can undo the latest of
 * the others, each as a whole, and the next sync or query then repeats them.
 */
const TRANSACTION_MODES = {
  save: { priority: INTERACTIVE_PRIORITY, isDurable: true },
  cleanup: { priority: BACKGROUND_PRIORITY, isDurable: true },
  cacheRefresh: { priority: INTERACTIVE_PRIORITY },
  background: { priority: BACKGROUND_PRIORITY },
  bulk: { priority: BACKGROUND_PRIORITY, defersCommit: true },
};

/**
 * Controls all access to an expo-sqlite connection, which has no isolation of its own: a statement
 * joins whichever transaction is open. Reads run together, and a transaction runs alone.
 */
export async function createDatabase(connection) {
  await connection.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA journal_size_limit = 8388608;
    PRAGMA foreign_keys = ON;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -65536;
  `);
  const semaphore = new Semaphore(MAX_READER_COUNT);
  const transactions = createTransactionRunner(connection);
  const readCache = createReadCache(connection);

  /** Returns the result of `work(sql)`, where `sql` can only read. */
  function runRead(work) {
    return semaphore.runExclusive(() => work(readCache.sql), 1, INTERACTIVE_PRIORITY);
  }

  /** As `runRead`, but once no screen is loading, so that it takes no time from one. */
  function runBackgroundRead(work) {
    return semaphore.runExclusive(() => work(readCache.sql), MAX_READER_COUNT, BACKGROUND_PRIORITY);
  }

  function runExclusive(work, priority = BACKGROUND_PRIORITY) {
    // Cleared afterwards, because a branch of a failed read can still cache a result during `work`.
    const runAndClear = () => work().finally(readCache.clear);
    return semaphore.runExclusive(runAndClear, MAX_READER_COUNT, priority);
  }

  /**
   * Returns the result of `work(sql)`. `modeName` is a key of `TRANSACTION_MODES`. A series of `bulk`
   * transactions must end with `commitDeferred` or `checkpoint`.
   */
  function runTransaction(work, modeName = 'save') {
    const mode = TRANSACTION_MODES[modeName];
    return runExclusive(() => transactions.runTransaction(work, mode), mode.priority);
  }

  async function commitDeferred() {
    if (transactions.isOpen()) await runExclusive(transactions.commit);
  }

  /** Also empties the write-ahead log, which SQLite would read and copy again after a restart. */
  async function commitAndTruncateLog() {
    await transactions.commit();
    // A failure loses nothing: the committed pages stay in the log.
    await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)').catch(noop);
  }

  return {
    runRead,
    runBackgroundRead,
    runTransaction,
    commitDeferred,
    checkpoint: () => runExclusive(commitAndTruncateLog),
    close: () => runExclusive(() => transactions.commit().finally(() => connection.closeAsync())),
  };
}
