import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createId } from '../../src/herd/ids.js';
import { buildCow } from '../support/records.js';
import { createEmail, PASSWORD, startTestServer } from '../support/testServer.js';

const backend = await startTestServer();
const { sendRequest } = backend;
after(backend.stop);

function deleteAccount(user, password = PASSWORD) {
  return sendRequest('POST /account/deletion', { user, body: { password } });
}

async function pushEditedCow(herd, user) {
  const cow = buildCow('101');
  const changes = [
    { ...cow, actionId: createId(), updatedAt: 1000, create: true },
    { ...cow, actionId: createId(), updatedAt: 2000, fields: { name: 'Hazel' } },
  ];
  await sendRequest('POST /sync/push', { user, body: { herdId: herd.id, changes } });
  return cow;
}

async function listTablesContaining(text) {
  const { rows } = await backend.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const tableNames = [];
  for (const { tablename: tableName } of rows) {
    const query = `SELECT FROM ${tableName} AS entry WHERE strpos(entry::text, $1) > 0`;
    if ((await backend.pool.query(query, [text])).rowCount > 0) tableNames.push(tableName);
  }
  return tableNames;
}

test('the preview tells owned herds from those that the user helps with', async () => {
  const { herd } = await backend.addHerd({ settings: { name: 'Helped' } });
  const user = await backend.addHelper(herd);
  await backend.addHerd({ owner: user, settings: { name: 'Owned' } });
  const { body } = await sendRequest('GET /account/deletion', { user });
  assert.deepEqual(
    body.herds.map(({ name, isOwner, helperCount }) => [name, isOwner, helperCount]),
    [
      ['Helped', false, 1],
      ['Owned', true, 0],
    ],
  );
});

test('a wrong password deletes nothing', async () => {
  const { owner, herd } = await backend.addHerd();
  assert.equal((await deleteAccount(owner, 'a wrong password')).status, 403);
  assert.deepEqual((await sendRequest('GET /herds', { user: owner })).body.herds, [herd]);
});

test('deleting an owner leaves no row that names them or their herd', async () => {
  const { owner, herd } = await backend.addHerd();
  const other = await backend.addHerd();
  await pushEditedCow(herd, await backend.addHelper(herd));
  await sendRequest(`POST /herds/${herd.id}/invitations`, {
    user: owner,
    body: { email: createEmail() },
  });
  const body = { email: owner.email };
  await sendRequest(`POST /herds/${other.herd.id}/invitations`, { user: other.owner, body });
  await sendRequest('POST /auth/password-reset/code', { body });
  assert.equal((await listTablesContaining(owner.email)).length, 3);

  await deleteAccount(owner);
  for (const text of [herd.id, owner.id, owner.email]) {
    assert.deepEqual(await listTablesContaining(text), []);
  }
});

test('what a deleted helper recorded stays with the owner', async () => {
  const { owner, herd } = await backend.addHerd();
  const helper = await backend.addHelper(herd);
  const cow = await pushEditedCow(herd, helper);
  await deleteAccount(helper);
  const { records } = (await sendRequest('GET /sync/pull', { user: owner })).body;
  const getName = (recordId) => records.find(({ id }) => id === recordId).fields.name;
  assert.deepEqual([getName(cow.id), getName(helper.id)], ['Hazel', 'A former helper']);
});

test('a deleted user’s name is erased from a herd that they had already left', async () => {
  const { herd } = await backend.addHerd();
  const helper = await backend.addHelper(herd, { name: 'Departed helper' });
  await sendRequest(`DELETE /herds/${herd.id}/members/${helper.id}`, { user: helper });
  await deleteAccount(helper);
  assert.deepEqual(await listTablesContaining(helper.name), []);
});
