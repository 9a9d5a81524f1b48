import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { range } from 'es-toolkit';
import { PULL_PAGE_BYTES } from '../../src/herd/limits.js';
import { buildCow } from '../support/records.js';
import { deleteHelper, insertHelper } from '../support/serverHerd.js';
import {
  buildCreateAction,
  buildEditAction,
  openHerdClient,
  signInClient,
} from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(() => testServer.stop());

/** Starts a long poll at the herd's current cursor, and lets it reach the server. */
async function startWait(client, herd) {
  const { since } = await client.pullPage();
  const reply = client.callApi('waitForChanges', { cursors: { [herd.id]: since } });
  await client.pullPage();
  return { reply };
}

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

test('a wait ends with the row that was written', async () => {
  const { herd, client } = await openHerdClient(testServer);
  const { reply } = await startWait(client, herd);
  const cow = buildCow('101');
  await client.pushActions(buildCreateAction(cow));
  const { changedHerdIds, pages } = await reply;
  assert.deepEqual(changedHerdIds, [herd.id]);
  assert.deepEqual(pages[herd.id].records, [await client.pullRow(cow.id)]);
});

test('a wait ends without a page when many rows are written', async () => {
  const { herd, client } = await openHerdClient(testServer);
  const { reply } = await startWait(client, herd);
  await client.pushActions(buildCreateAction(...range(50).map(() => buildCow('101'))));
  assert.deepEqual(await reply, { changedHerdIds: [herd.id], pages: {} });
});

test('a wait from a cursor that was never issued gets no page', async () => {
  const { herd, client } = await openHerdClient(testServer);
  const reply = await client.callApi('waitForChanges', { cursors: { [herd.id]: 1 } });
  assert.deepEqual(reply, { changedHerdIds: [herd.id], pages: {} });
});

test('a wait ends when the user joins another herd', async () => {
  const { owner, herd, client } = await openHerdClient(testServer);
  const { reply } = await startWait(client, herd);
  const { herd: otherHerd } = await testServer.addHerd();
  await insertHelper(testServer.pool, otherHerd.id, owner);
  assert.deepEqual(await reply, { changedHerdIds: [otherHerd.id], pages: {} });
});

test('a wait ends when the user is removed', async () => {
  const { herd } = await testServer.addHerd();
  const helper = await testServer.addHelper(herd);
  const { reply } = await startWait(await signInClient(testServer, helper, herd), herd);
  await deleteHelper(testServer.pool, herd.id, helper);
  assert.deepEqual(await reply, { changedHerdIds: [herd.id], pages: {} });
});

test("a wait tells another herd's user nothing about its cursor", async () => {
  const { herd, client } = await openHerdClient(testServer);
  const { since } = await client.pullPage();
  const outsiderClient = await signInClient(testServer, await testServer.addUser());
  for (const cursor of [since, since - 1]) {
    const reply = await outsiderClient.callApi('waitForChanges', {
      cursors: { [herd.id]: cursor },
    });
    assert.deepEqual(reply, { changedHerdIds: [herd.id], pages: {} });
  }
});

test('a wait gets a small write as the page that a pull returns', async () => {
  const { herd, client } = await openHerdClient(testServer);
  const { since } = await client.pullPage();
  const { reply } = await startWait(client, herd);
  const cow = buildCow('101');
  await client.pushActions(
    buildCreateAction(cow, buildCow('102')),
    buildEditAction(cow, { name: 'Niña\0' }),
  );
  const page = (await reply).pages[herd.id];
  const pulledPage = await client.pullPage({ since });
  assert.deepEqual([page.records, page.since], [pulledPage.records, pulledPage.since]);
});

test('a wait gets a write that is too large for a notification', async () => {
  const { herd, client } = await openHerdClient(testServer);
  const { reply } = await startWait(client, herd);
  const notes = 'ñ'.repeat(4000);
  await client.pushActions(buildCreateAction(buildCow('101', { notes })));
  assert.equal((await reply).pages[herd.id].records[0].fields.notes, notes);
});

test('a shutdown answers the open waits', async () => {
  const closingServer = await startTestServer();
  const { herd, client } = await openHerdClient(closingServer);
  const { reply } = await startWait(client, herd);
  await closingServer.stop();
  assert.deepEqual(await reply, { changedHerdIds: [], pages: {} });
});
