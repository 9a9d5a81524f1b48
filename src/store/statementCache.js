import { noop } from 'es-toolkit';

/**
 * Wraps an expo-sqlite `connection` so that it reuses prepared statements. Its own shorthands prepare
 * and finalize on every call: four round trips to the SQLite thread for a read and three for a
 * write, where this waits for two and one.
 */
export function cacheStatements(connection) {
  const idleStatementsBySource = new Map();
  const pendingReleases = new Set();

  function getIdleStatements(source) {
    if (!idleStatementsBySource.has(source)) idleStatementsBySource.set(source, []);
    return idleStatementsBySource.get(source);
  }

  /** Finalizing repeats the error of the statement's last step, which the caller already has. */
  function discardStatement(statement) {
    return statement.finalizeAsync().catch(noop);
  }

  /** `readResult(result)` returns the value. With `needsReset`, it leaves the cursor open. */
  async function executeStatement(source, parameters, { readResult, needsReset }) {
    const idleStatements = getIdleStatements(source);
    const statement = idleStatements.pop() ?? (await connection.prepareAsync(source));
    try {
      const result = await statement.executeAsync(parameters ?? []);
      const value = await readResult(result);
      if (needsReset) releaseAfterReset(result, statement, idleStatements);
      else idleStatements.push(statement);
      return value;
    } catch (error) {
      await discardStatement(statement);
      throw error;
    }
  }

  function releaseAfterReset(result, statement, idleStatements) {
    const release = result
      .resetAsync()
      .then(
        () => idleStatements.push(statement),
        () => discardStatement(statement),
      )
      .finally(() => pendingReleases.delete(release));
    pendingReleases.add(release);
  }

  function runAsync(source, parameters) {
    return executeStatement(source, parameters, { readResult: ({ changes }) => ({ changes }) });
  }

  function getAllAsync(source, parameters) {
    return executeStatement(source, parameters, { readResult: (result) => result.getAllAsync() });
  }

  function getFirstAsync(source, parameters) {
    return executeStatement(source, parameters, {
      readResult: (result) => result.getFirstAsync(),
      needsReset: true,
    });
  }

  /** A cursor that is open at a commit would keep SQLite from checkpointing its log. */
  async function execAsync(source) {
    await Promise.all(pendingReleases);
    await connection.execAsync(source);
  }

  async function closeAsync() {
    await Promise.all(pendingReleases);
    const statements = [...idleStatementsBySource.values()].flat();
    idleStatementsBySource.clear();
    for (const statement of statements) await discardStatement(statement);
    await connection.closeAsync();
  }

  return { execAsync, runAsync, getAllAsync, getFirstAsync, closeAsync };
}
