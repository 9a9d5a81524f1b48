import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { asyncNoop, memoize } from 'es-toolkit';

/** The part of expo-sqlite's connection that the store and its tests use, on better-sqlite3, for Node. */
export function openNodeDatabase(path = ':memory:') {
  const database = new Database(path);
  const prepare = memoize((source) => database.prepare(source));

  async function execAsync(source) {
    // expo-sqlite works on a thread of its own, so it holds up no request that is about to be sent.
    await yieldToEventLoop();
    database.exec(source);
  }

  async function prepareAsync(source) {
    const statement = prepare(source);

    async function executeAsync(parameters) {
      if (!statement.reader) return statement.run(parameters);
      const rows = statement.all(parameters);
      return {
        getFirstAsync: async () => rows[0] ?? null,
        getAllAsync: async () => rows,
        resetAsync: asyncNoop,
      };
    }

    return { executeAsync, finalizeAsync: asyncNoop };
  }

  return {
    prepareAsync,
    execAsync,
    execSync: (source) => void database.exec(source),
    isInTransactionSync: () => database.inTransaction,
    runAsync: async (source, parameters = []) => prepare(source).run(parameters),
    getAllAsync: async (source, parameters = []) => prepare(source).all(parameters),
    getFirstAsync: async (source, parameters = []) => prepare(source).get(parameters) ?? null,
    closeAsync: async () => void database.close(),
  };
}
