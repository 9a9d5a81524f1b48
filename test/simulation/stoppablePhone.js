import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { openNodeDatabase } from '../../dev/nodeSqlite.js';
import { loadCredentials } from '../../src/sync/credentials.js';
import { createNodePhone, readFieldsById } from '../support/nodePhone.js';

class PhoneStoppedError extends Error {}

/** A connection that fails for good after a given number of statements, as a killed app's does. */
function createStoppableConnection(database) {
  let remainingCount = Infinity;

  function countStatement() {
    remainingCount -= 1;
    if (remainingCount >= 0) return;
    // Whatever the app had not committed is lost.
    if (remainingCount === -1 && database.isInTransactionSync()) database.execSync('ROLLBACK');
    throw new PhoneStoppedError();
  }

  function wrapMethod(name) {
    return async (...parameters) => {
      countStatement();
      return database[name](...parameters);
    };
  }

  return {
    execAsync: (source) => yieldToEventLoop(source).then(wrapMethod('execSync')),
    runAsync: wrapMethod('runAsync'),
    getAllAsync: wrapMethod('getAllAsync'),
    getFirstAsync: wrapMethod('getFirstAsync'),
    scheduleStop(statementCount) {
      if (remainingCount >= 0) remainingCount = statementCount;
    },
  };
}

/** A phone whose app can be stopped between any two SQL statements, and whose clock can be set. */
export async function createStoppablePhone({ api, signInReply, herdId }) {
  const database = openNodeDatabase();
  let clockErrorMs = 0;
  let startup;

  async function startApp(credentials) {
    const connection = createStoppableConnection(database);
    const getTime = () => Date.now() + clockErrorMs;
    const app = await createNodePhone({
      api,
      signInReply: credentials,
      herdId,
      connection,
      getTime,
    });
    return { ...app, connection };
  }

  /** Runs `work(app)`. If the app stops meanwhile, it is started again, once, on the same database. */
  async function runInApp(work) {
    const usedStartup = startup;
    const app = await usedStartup;
    try {
      await work(app);
    } catch (error) {
      if (!(error instanceof PhoneStoppedError)) throw error;
      if (startup === usedStartup) startup = loadCredentials(app.secureStorage).then(startApp);
      await startup;
    }
  }

  startup = startApp(signInReply);
  await startup;
  return {
    user: signInReply.user,
    runInApp,
    scheduleStop: async (statementCount) => (await startup).connection.scheduleStop(statementCount),
    setClockError(errorMs) {
      clockErrorMs = errorMs;
    },
    readRecords: () => readFieldsById(database, herdId),
    close: () => database.closeAsync(),
  };
}
