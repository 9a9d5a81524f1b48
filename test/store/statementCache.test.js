import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { openNodeDatabase } from '../../dev/nodeSqlite.js';
import { cacheStatements } from '../../src/store/statementCache.js';

const INSERT = 'INSERT INTO items VALUES (?)';

async function openCachedConnection() {
  const connection = openNodeDatabase();
  await connection.execAsync('CREATE TABLE items (value INTEGER UNIQUE)');
  const prepareMock = mock.method(connection, 'prepareAsync').mock;
  return { sql: cacheStatements(connection), prepareMock };
}

test('a repeated statement is prepared once', async () => {
  const { sql, prepareMock } = await openCachedConnection();
  await sql.runAsync(INSERT, [1]);
  await sql.runAsync(INSERT, [2]);
  assert.equal(prepareMock.callCount(), 1);
});

test('concurrent reads do not share a statement', async () => {
  const { sql, prepareMock } = await openCachedConnection();
  await Promise.all([1, 2].map((value) => sql.getFirstAsync('SELECT ? AS value', [value])));
  assert.equal(prepareMock.callCount(), 2);
});

test('a statement that failed is prepared again', async () => {
  const { sql, prepareMock } = await openCachedConnection();
  await sql.runAsync(INSERT, [1]);
  await assert.rejects(sql.runAsync(INSERT, [1]), /UNIQUE/);
  await sql.runAsync(INSERT, [2]);
  assert.equal(prepareMock.callCount(), 2);
});

test('closing finalizes the cached statements', async () => {
  const { sql, prepareMock } = await openCachedConnection();
  await sql.getFirstAsync('SELECT 1');
  const finalizeMock = mock.method(await prepareMock.calls[0].result, 'finalizeAsync').mock;
  await sql.closeAsync();
  assert.equal(finalizeMock.callCount(), 1);
});
