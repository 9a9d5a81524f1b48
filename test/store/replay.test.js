import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { range } from 'es-toolkit';
import { createLocalHerd } from '../../dev/localHerd.js';
import { getHerdState } from '../../src/store/herds.js';
import { insertActions } from '../../src/store/outbox.js';
import { replayOutbox } from '../../src/store/replay.js';
import { buildCow } from '../support/records.js';

test('a replay of many records writes them in batches', async () => {
  const { store, herdId } = await createLocalHerd();
  const changes = range(6000).map((index) => ({ ...buildCow(String(index)), create: true }));
  const recordIds = changes.map(({ id }) => id);
  const rowCounts = await store.database.runTransaction(async (sql) => {
    const { key } = await getHerdState(sql, herdId);
    await insertActions(sql, key, [{ label: 'Add cows', stamp: 1, changes }], 1);
    const runAsync = mock.fn(sql.runAsync);
    await replayOutbox({ ...sql, runAsync }, { herdKey: key, userId: store.userId }, recordIds);
    return Promise.all(runAsync.mock.calls.map(async ({ result }) => (await result).changes));
  });
  // Each batch writes its records, and then their pulled rows.
  assert.deepEqual(rowCounts, [5000, 5000, 1000, 1000]);
});
