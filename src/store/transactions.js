import { noop } from 'es-toolkit';

// Bounds the work that a killed app repeats, and the commit for which a save may have to wait.
const MAX_COMMIT_DELAY_MS = 3000;
const STATEMENT_METHOD_NAMES = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];

/**
 * Returns the result of `work(sql)`, and lets none of its statements outlive it. Where `work` runs
 * several at once and one fails, the others must not write after the rollback.
 */
async function runInScope(connection, work) {
  const statements = [];
  let isEnded = false;

  function scopeMethod(name) {
    return async (source, parameters) => {
      if (isEnded) throw new Error(`${name} was called after its transaction ended`);
      statements.push(connection[name](source, parameters));
      return statements.at(-1);
    };
  }

  try {
    return await work(
      Object.fromEntries(STATEMENT_METHOD_NAMES.map((name) => [name, scopeMethod(name)])),
    );
  } finally {
    isEnded = true;
    await Promise.allSettled(statements);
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
