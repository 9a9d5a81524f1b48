import assert from 'node:assert/strict';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { omit } from 'es-toolkit';
import { openNodeDatabase } from '../../dev/nodeSqlite.js';
import { createId } from '../../src/herd/ids.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { encodeHerdCopy } from '../../src/transfer/herdCopyFile.js';
import { createNodePhone, openNodePhone } from '../support/nodePhone.js';
import { startTestServer } from '../support/testServer.js';
import { listCowTags, RELEASES_DIRECTORY } from './releases.js';

/** Starts the current server on a release's dump, and the current store on its phone database. */
async function openRelease(context, version, { phoneSql = '' } = {}) {
  const getPath = (fileName) => join(RELEASES_DIRECTORY, version, fileName);
  const expected = JSON.parse(readFileSync(getPath('expected.json')));
  const backend = await startTestServer({ dumpPath: getPath('server.sql') });
  const phoneDirectory = mkdtempSync(join(tmpdir(), 'calfside-'));
  context.after(async () => {
    await backend.stop();
    rmSync(phoneDirectory, { recursive: true });
  });

  copyFileSync(getPath('phone.db'), join(phoneDirectory, 'phone.db'));
  const connection = openNodeDatabase(join(phoneDirectory, 'phone.db'));
  await connection.execAsync(phoneSql);
  const api = createHttpApi(backend.url);
  const signInReply = await api.logIn(expected.login);
  const phone = await createNodePhone({ api, signInReply, herdId: expected.herdId, connection });
  const openNewPhone = (herdId) =>
    openNodePhone(backend, { user: signInReply.user, herd: { id: herdId } });
  return { expected, phone, openNewPhone, herdCopy: readFileSync(getPath('herd-copy.json')) };
}

for (const version of readdirSync(RELEASES_DIRECTORY)) {
  test(`the phone database of ${version} opens with every record`, async (context) => {
    const { expected, phone } = await openRelease(context, version);
    assert.deepEqual(await phone.readRecords(), expected.phoneRecords);
    assert.deepEqual(await listCowTags(phone), expected.cowTags);
  });

  test(`the server dump of ${version} serves every record`, async (context) => {
    const { expected, openNewPhone } = await openRelease(context, version);
    const newPhone = await openNewPhone(expected.herdId);
    assert.deepEqual(await newPhone.readRecords(), expected.syncedRecords);
  });

  test(`work left unsent by ${version} reaches another phone`, async (context) => {
    const { expected, phone, openNewPhone } = await openRelease(context, version);
    await phone.syncHerds();
    const newPhone = await openNewPhone(expected.herdId);
    assert.deepEqual(await newPhone.readRecords(), expected.phoneRecords);
  });

  test(`the herd copy of ${version} opens with every record`, async (context) => {
    const { expected, phone, openNewPhone, herdCopy } = await openRelease(context, version);
    const id = createId();
    await phone.client.callApi('openHerdCopy', { id, file: await encodeHerdCopy(herdCopy) });
    const records = await (await openNewPhone(id)).readRecords();
    assert.deepEqual(omit(records, [id]), omit(expected.phoneRecords, [expected.herdId]));
  });
}

// An edit of the cow Niña as 1.1.0 saved it, which the server refuses.
const UNSENT_EDIT_SQL = `
  UPDATE records SET pulled_fields = fields, fields = json_set(fields, '$.birthDate', 'never')
  WHERE fields ->> '$.name' = 'Niña';
  INSERT INTO outbox (sequence, herd_key, action_id, label, stamp)
  SELECT 100, herd_key, '${createId()}', 'Edit cow', stamp + 1 FROM outbox;
  INSERT INTO outbox_changes
  SELECT 100, 0, id, json_object('id', id, 'table', 'cows', 'fields', json_object('birthDate', 'never'))
  FROM records WHERE pulled_fields IS NOT NULL`;

test('an edit left unsent by 1.1.0 is still shown', async (context) => {
  const { phone } = await openRelease(context, '1.1.0', { phoneSql: UNSENT_EDIT_SQL });
  const cow = Object.values(await phone.readRecords()).find(({ name }) => name === 'Niña');
  assert.equal(cow.birthDate, 'never');
});

test("the refusal of an edit left unsent by 1.1.0 brings back the server's value", async (context) => {
  const { expected, phone } = await openRelease(context, '1.1.0', { phoneSql: UNSENT_EDIT_SQL });
  await phone.syncHerds();
  assert.deepEqual(await phone.readRecords(), expected.phoneRecords);
});
