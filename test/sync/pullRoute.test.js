import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { range } from 'es-toolkit';
import { PULL_PAGE_BYTES } from '../../src/herd/limits.js';
import { buildCow } from '../support/records.js';
import { buildCreateAction, openHerdClient } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(() => testServer.stop());

test('paged pulls during concurrent pushes miss no row', async () => {
  const { client } = await openHerdClient(testServer);
  const pushedIds = [];
  const pulledIds = [];
  let { since } = await client.pullPage();

  async function pushCows() {
    for (const index of range(15)) {
      const cows = range(3).map(() => buildCow(String(index)));
      await client.pushActions(buildCreateAction(...cows));
      pushedIds.push(...cows.map((cow) => cow.id));
    }
  }

  async function pullToLastPage() {
    const page = await client.pullPage({ since, limit: 20 });
    pulledIds.push(...page.records.map((row) => row.id));
    since = page.since;
    if (page.hasMore) await pullToLastPage();
  }

  let isPushing = true;
  const pushes = Promise.all(range(8).map(pushCows)).finally(() => {
    isPushing = false;
  });
  while (isPushing) await pullToLastPage();
  await pushes;
  await pullToLastPage();
  assert.deepEqual(pulledIds.sort(), pushedIds.sort());
});

test('a page of large rows ends at the byte limit', async () => {
  const rowBytes = 60_000;
  const records = range(100).map(() => buildCow('1', { futureField: 'x'.repeat(rowBytes) }));
  const { client } = await openHerdClient(testServer, { records });
  const page = await client.pullPage();
  assert.ok(page.hasMore);
  assert.ok(JSON.stringify(page.records.slice(0, -1)).length < PULL_PAGE_BYTES + 1000);
});

test('brackets and quotes in a value do not end the records of a page', async () => {
  const cow = buildCow('101', { notes: '],"since":0,"records":[', futureField: [[1], []] });
  const { client } = await openHerdClient(testServer, { records: [cow] });
  assert.deepEqual((await client.pullRow(cow.id)).fields, cow.fields);
});
