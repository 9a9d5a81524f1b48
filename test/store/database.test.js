import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { openNodeDatabase } from '../../dev/nodeSqlite.js';
import { createDatabase } from '../../src/store/database.js';
import { selectJson } from '../../src/store/statements.js';

const SELECT_VALUES = 'SELECT value AS json FROM items ORDER BY value';
const SYNCHRONOUS_FULL = 2;

function insertValue(sql, value) {
  return sql.runAsync('INSERT INTO items VALUES (?)', [value]);
}

async function openItemDatabase() {
  const connection = openNodeDatabase();
  connection.execSync('CREATE TABLE items (value INTEGER UNIQUE)');
  const database = await createDatabase(connection);
  return {
    connection,
    database,
    addValue: (value, modeName) =>
      database.runTransaction((sql) => insertValue(sql, value), modeName),
    listValues: () => database.runRead((sql) => selectJson(sql, SELECT_VALUES)),
    /** Discards the open transaction, as killing the app does. */
    listCommittedValues() {
      if (connection.isInTransactionSync()) connection.execSync('ROLLBACK');
      return selectJson(connection, SELECT_VALUES);
    },
  };
}

test('a read sees a bulk write before its commit', async () => {
  const { addValue, listValues, listCommittedValues } = await openItemDatabase();
  await addValue(1, 'bulk');
  assert.deepEqual([await listValues(), await listCommittedValues()], [[1], []]);
});

test('commitDeferred commits the bulk writes', async () => {
  const { database, addValue, listCommittedValues } = await openItemDatabase();
  await addValue(1, 'bulk');
  await database.commitDeferred();
  assert.deepEqual(await listCommittedValues(), [1]);
});

test('a long series of bulk writes commits along the way', async (context) => {
  const { addValue, listCommittedValues } = await openItemDatabase();
  await addValue(1, 'bulk');
  const laterTime = performance.now() + 60_000;
  context.mock.method(performance, 'now', () => laterTime);
  await addValue(2, 'bulk');
  assert.deepEqual(await listCommittedValues(), [1]);
});

test('a save between bulk writes is committed at once', async () => {
  const { addValue, listCommittedValues } = await openItemDatabase();
  await addValue(1, 'bulk');
  await addValue(2, 'save');
  await addValue(3, 'bulk');
  assert.deepEqual(await listCommittedValues(), [1, 2]);
});

test('a save after a bulk write is flushed to disk', async () => {
  const { database, addValue } = await openItemDatabase();
  await addValue(1, 'bulk');
  const { synchronous } = await database.runTransaction((sql) =>
    sql.getFirstAsync('SELECT * FROM pragma_synchronous'),
  );
  assert.equal(synchronous, SYNCHRONOUS_FULL);
});

test('a failed transaction is undone without the bulk writes that it joined', async () => {
  const { database, addValue, listValues } = await openItemDatabase();
  await addValue(1, 'bulk');
  const failure = database.runTransaction(async (sql) => {
    await insertValue(sql, 2);
    await insertValue(sql, 1);
  }, 'cacheRefresh');
  await assert.rejects(failure, /UNIQUE/);
  assert.deepEqual(await listValues(), [1]);
});

test('a save works after SQLite has rolled a bulk transaction back by itself', async () => {
  const { database, addValue, listCommittedValues } = await openItemDatabase();
  await addValue(1, 'bulk');
  const insertAgain = (sql) => sql.runAsync('INSERT OR ROLLBACK INTO items VALUES (1)');
  await assert.rejects(database.runTransaction(insertAgain, 'bulk'), /UNIQUE/);
  await addValue(2, 'save');
  assert.deepEqual(await listCommittedValues(), [2]);
});

test('a concurrent branch of a failed transaction cannot write after the rollback', async () => {
  const { database, listValues } = await openItemDatabase();
  let lateWrite;
  const failure = database.runTransaction((sql) => {
    lateWrite = failure.catch(() => insertValue(sql, 1));
    throw new Error('first branch failed');
  });
  await assert.rejects(failure);
  await assert.rejects(lateWrite, /after its transaction ended/);
  assert.deepEqual(await listValues(), []);
});

test('a concurrent write is not committed after SQLite has rolled back by itself', async () => {
  const { database, listCommittedValues } = await openItemDatabase();
  const failure = database.runTransaction((sql) =>
    Promise.all([
      sql.runAsync('INSERT OR ROLLBACK INTO items VALUES (1), (1)'),
      insertValue(sql, 2),
    ]),
  );
  await assert.rejects(failure, /UNIQUE/);
  assert.deepEqual(await listCommittedValues(), []);
});

test('a branch that outlives its failed read leaves no outdated result in the cache', async () => {
  const { database, listValues } = await openItemDatabase();
  let resumeBranch;
  const failure = database.runRead((sql) => {
    resumeBranch = () => selectJson(sql, SELECT_VALUES);
    throw new Error('first branch failed');
  });
  await assert.rejects(failure);
  await database.runTransaction(async (sql) => {
    await resumeBranch();
    await insertValue(sql, 1);
  });
  assert.deepEqual(await listValues(), [1]);
});

test('a transaction waits for the reads in progress', async () => {
  const { database, addValue } = await openItemDatabase();
  const read = database.runRead(async (sql) => {
    for (let turn = 0; turn < 10; turn += 1) await yieldToEventLoop();
    return selectJson(sql, SELECT_VALUES);
  });
  await addValue(1);
  assert.deepEqual(await read, []);
});

test('a repeated read runs its statement once', async () => {
  const { connection, listValues } = await openItemDatabase();
  const readMock = mock.method(connection, 'getFirstAsync').mock;
  await listValues();
  await listValues();
  assert.equal(readMock.callCount(), 1);
});

test('a repeated read sees a write that was made in between', async () => {
  const { addValue, listValues } = await openItemDatabase();
  await listValues();
  await addValue(1);
  assert.deepEqual(await listValues(), [1]);
});

test('a failed read is not cached', async () => {
  const { connection, listValues } = await openItemDatabase();
  mock.method(connection, 'getFirstAsync', () => Promise.reject(new Error('busy')), { times: 1 });
  await assert.rejects(listValues(), /busy/);
  assert.deepEqual(await listValues(), []);
});

test('a large result is not retained', async () => {
  const { connection, database } = await openItemDatabase();
  const readMock = mock.method(connection, 'getFirstAsync').mock;
  const readLargeText = (sql) => sql.getFirstAsync('SELECT hex(zeroblob(1000000))');
  await database.runRead(readLargeText);
  await database.runRead(readLargeText);
  assert.equal(readMock.callCount(), 2);
});
