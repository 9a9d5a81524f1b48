import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { range } from 'es-toolkit';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { buildCow } from '../support/records.js';
import { deleteHelper, insertHelper } from '../support/serverHerd.js';
import {
  buildCreateAction,
  buildEditAction,
  createSyncClient,
  openHerdClient,
  signInClient,
} from '../support/syncClient.js';
import { PASSWORD, startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const httpApi = createHttpApi(testServer.url);
after(() => testServer.stop());

/** Starts a long poll at the herd's current cursor. Resolves once the server has found no change. */
async function startWait(client, herd, { server = testServer, ...parameters } = {}) {
  const { since } = await client.pullPage();
  const firstCheck = once(server.pool, 'release');
  const reply = client.callApi('waitForChanges', { cursors: { [herd.id]: since }, ...parameters });
  await firstCheck;
  return { reply };
}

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
  const { reply } = await startWait(client, herd, { server: closingServer });
  await closingServer.stop();
  assert.deepEqual(await reply, { changedHerdIds: [], pages: {} });
});

test("a wait that skips its own pushes ends with the next phone's write", async () => {
  const { owner, herd, client } = await openHerdClient(testServer);
  const otherClient = await signInClient(testServer, owner, herd);
  const { reply } = await startWait(client, herd, { skipsOwnPushes: true });
  const [{ receipt }] = await client.pushActions(buildCreateAction(buildCow('101')));
  const cow = buildCow('102');
  await otherClient.pushActions(buildCreateAction(cow));
  const { previousSince, records } = (await reply).pages[herd.id];
  assert.deepEqual([previousSince, records.map(({ id }) => id)], [receipt, [cow.id]]);
});

const SESSION_ENDINGS = {
  'a sign-out': ({ refreshToken }) => httpApi.logOut({ refreshToken }),
  'a password change on another phone': async ({ user }) =>
    httpApi.changePassword(
      { password: PASSWORD, newPassword: 'another long password' },
      await testServer.signIn(user),
    ),
};

for (const [description, endSession] of Object.entries(SESSION_ENDINGS)) {
  test(`${description} ends an open wait before it gets any later row`, async () => {
    const { owner, herd } = await testServer.addHerd();
    const signInReply = await testServer.signIn(owner);
    const { reply } = await startWait(createSyncClient(httpApi, signInReply, herd.id), herd);
    const rejection = assert.rejects(reply, { status: 401 });
    await endSession(signInReply);
    const otherClient = await signInClient(testServer, owner, herd);
    await otherClient.pushActions(buildCreateAction(buildCow('101')));
    await rejection;
  });
}
