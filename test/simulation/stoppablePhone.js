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
  let connection;
  let app;

  async function startApp(credentials) {
    connection = createStoppableConnection(database);
    const getTime = () => Date.now() + clockErrorMs;
    app = await createNodePhone({ api, signInReply: credentials, herdId, connection, getTime });
  }

  /** Runs `work(app)`. If the app stops meanwhile, it is started again on the same database. */
  async function runInApp(work) {
    const runningApp = app;
    try {
      await work(runningApp);
    } catch (error) {
      if (!(error instanceof PhoneStoppedError)) throw error;
      if (app === runningApp) await startApp(await loadCredentials(app.secureStorage));
    }
  }

  await startApp(signInReply);
  return {
    user: signInReply.user,
    runInApp,
    scheduleStop: (statementCount) => connection.scheduleStop(statementCount),
    setClockError(errorMs) {
      clockErrorMs = errorMs;
    },
    readRecords: () => readFieldsById(database, herdId),
    close: () => database.closeAsync(),
  };
}
