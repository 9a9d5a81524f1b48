import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { resolveInBatch } from '../../src/state/queryBatch.js';

test('a result waits for the others of its tick', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const events = [];
  await Promise.all([
    resolveInBatch(Promise.resolve()).then(() => events.push('first delivered')),
    resolveInBatch(yieldToEventLoop().then(() => events.push('second loaded'))),
  ]);
  assert.deepEqual(events, ['second loaded', 'first delivered']);
});

test('a query that never ends does not block the others', async () => {
  resolveInBatch(new Promise(noop));
  assert.equal(await resolveInBatch(Promise.resolve('rows')), 'rows');
});

test('a failed query does not fail the others', async () => {
  const failure = assert.rejects(resolveInBatch(Promise.reject(new Error('SQL error'))));
  assert.equal(await resolveInBatch(Promise.resolve('rows')), 'rows');
  await failure;
});
