import { noop } from 'es-toolkit';

// Bounds the work that a killed app repeats, and the commit for which a save may have to wait.
const MAX_COMMIT_DELAY_MS = 3000;

/**
 * Returns the result of `work(sql)`, and lets none of its statements outlive it. Its writes run in
 * order and stop at the first failure: SQLite may answer a disk error with a rollback of its own,
 * and would commit each later write by itself.
 */
async function runInScope(connection, work) {
  const reads = [];
  let lastWrite = Promise.resolve();
  let isEnded = false;

  function assertNotEnded(name) {
    if (isEnded) throw new Error(`${name} was called after its transaction ended`);
  }

  function scopeRead(name) {
    return async (source, parameters) => {
      assertNotEnded(name);
      reads.push(connection[name](source, parameters));
      return reads.at(-1);
    };
  }

  function scopeWrite(name) {
    return async (source, parameters) => {
      assertNotEnded(name);
      lastWrite = lastWrite.then(() => connection[name](source, parameters));
      return lastWrite;
    };
  }

  try {
    return await work({
      getAllAsync: scopeRead('getAllAsync'),
      getFirstAsync: scopeRead('getFirstAsync'),
      execAsync: scopeWrite('execAsync'),
      runAsync: scopeWrite('runAsync'),
    });
  } finally {
    isEnded = true;
    await Promise.allSettled([...reads, lastWrite]);
  }
}

/**
 * Runs transactions on a connection that the caller holds exclusively.
 *
 * With `defersCommit` the transaction stays open, and later work that is not durable joins it as a
 * savepoint. Successive pages of a download rewrite the same index pages, which a commit after each
 * would write to disk again and again.
 */
export function createTransactionRunner(sql) {
  // Null while no transaction is open.
  let beginTime = null;

  async function begin(isDurable) {
    await sql.execAsync(`PRAGMA synchronous = ${isDurable ? 'FULL' : 'NORMAL'}; BEGIN`);
    beginTime = performance.now();
  }

  /** After some errors SQLite has already rolled back, and then refuses the statement. */
  async function rollBack() {
    beginTime = null;
    await sql.execAsync('ROLLBACK').catch(noop);
  }

  async function rollBackOnError(work) {
    try {
      return await work();
    } catch (error) {
      await rollBack();
      throw error;
    }
  }

  async function commit() {
    if (beginTime === null) return;
    await rollBackOnError(() => sql.execAsync('COMMIT'));
    beginTime = null;
  }

  async function runInSavepoint(work) {
    await sql.execAsync('SAVEPOINT work');
    try {
      const result = await work();
      await sql.execAsync('RELEASE work');
      return result;
    } catch (error) {
      await sql.execAsync('ROLLBACK TO work; RELEASE work').catch(rollBack);
      throw error;
    }
  }

  async function runTransaction(work, { isDurable, defersCommit }) {
    const isCommitDue = defersCommit && performance.now() - beginTime > MAX_COMMIT_DELAY_MS;
    if (isDurable || isCommitDue) await commit();
    const runWork = () => runInScope(sql, work);
    if (beginTime !== null) return runInSavepoint(runWork);
    await begin(isDurable);
    const result = await rollBackOnError(runWork);
    if (!defersCommit) await commit();
    return result;
  }

  return { runTransaction, commit, isOpen: () => beginTime !== null };
}
