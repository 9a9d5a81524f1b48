import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { range } from 'es-toolkit';
import pg from 'pg';
import { buildCow } from '../support/records.js';
import { readServerRecords } from '../support/serverHerd.js';
import { buildCreateAction, openHerdClient } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer({ logger: false });
after(() => testServer.stop());

/** Makes PostgreSQL reject one use of the query with this name or text. */
function failQuery(context, queryName, failingUseNumber) {
  const { query } = pg.Client.prototype;
  let useCount = 0;
  context.mock.method(pg.Client.prototype, 'query', function sendQuery(config, ...otherArguments) {
    const isMatch = (config.name ?? config) === queryName;
    if (isMatch) useCount += 1;
    if (isMatch && useCount === failingUseNumber) return query.call(this, 'SELECT 1 / 0');
    return query.call(this, config, ...otherArguments);
  });
}

for (const [queryName, useNumber] of [
  ['BEGIN', 1],
  ['lock-herd', 1],
  ['load-rows', 3],
  ['write-rows', 2],
  ['write-receipts', 1],
]) {
  test(`a long push writes nothing when ${queryName} fails`, async (context) => {
    const { herd, client } = await openHerdClient(testServer);
    failQuery(context, queryName, useNumber);
    const actions = range(200).map((index) => buildCreateAction(buildCow(String(index))));
    await assert.rejects(client.pushActions(...actions), { status: 500 });
    assert.deepEqual(Object.keys(await readServerRecords(testServer.pool, herd.id)), [herd.id]);
  });
}
