import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { createLocalHerd } from '../../dev/localHerd.js';
import { generateHerd } from '../../dev/sample-herd/generateHerd.js';
import { MAX_HERD_COPY_RECORDS } from '../../src/herd/herdCopy.js';
import { createId } from '../../src/herd/ids.js';
import { REPORT_TYPES } from '../../src/herd/reports/reportTypes.js';
import { buildHerdCopy } from '../../src/store/herdCopy.js';
import { markHerdRemoved } from '../../src/store/herds.js';
import { getReport } from '../../src/store/queries/reports.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { writeCsv } from '../../src/transfer/csvWriter.js';
import { encodeHerdCopy } from '../../src/transfer/herdCopyFile.js';
import { openNodePhone } from '../support/nodePhone.js';
import { buildBull, buildCow, buildRecord } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

let testServer;
before(async () => {
  testServer = await startTestServer();
});
after(() => testServer.stop());

async function openOwnerPhone(herdOptions) {
  const { owner, herd } = await testServer.addHerd(herdOptions);
  return { ...(await openNodePhone(testServer, { user: owner, herd })), owner };
}

async function uploadCopy(user, text, id = createId()) {
  const { accessToken } = await testServer.signIn(user);
  const file = await encodeHerdCopy(Buffer.from(text));
  return (await createHttpApi(testServer.url).openHerdCopy({ id, file }, { accessToken })).herd;
}

async function openCopyAsNewUser(sourcePhone) {
  const user = await testServer.addUser();
  const herd = await uploadCopy(user, await buildHerdCopy(sourcePhone.store, sourcePhone.herdId));
  return openNodePhone(testServer, { user, herd });
}

async function buildCopyText(overrides) {
  const { store, herdId } = await createLocalHerd();
  return JSON.stringify({ ...JSON.parse(await buildHerdCopy(store, herdId)), ...overrides });
}

async function readReport(phone, type) {
  const { figures, tables } = await phone.runQuery(getReport, { type, season: 2025 });
  return { figures, tables: tables.map(writeCsv) };
}

test('an opened copy has the same records and reports', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      const { settings, records } = generateHerd({
        seed,
        cowCount: 25,
        seasonCount: 2,
        today: '2026-06-01',
      });
      const source = await openOwnerPhone({
        settings: { ...settings, gestationDays: 287 },
        records,
      });
      const copy = await openCopyAsNewUser(source);
      assert.deepEqual(
        omit(await copy.readRecords(), [copy.herdId]),
        omit(await source.readRecords(), [source.herdId]),
      );
      for (const type of Object.keys(REPORT_TYPES)) {
        assert.deepEqual(await readReport(copy, type), await readReport(source, type));
      }
    }),
    { seed: 20260601, numRuns: 3, endOnFailure: true },
  ));

test('a copy of several pages holds every record once', async () => {
  const records = Array.from({ length: 5001 }, (value, index) => buildCow(String(index)));
  const { store, herdId } = await createLocalHerd({ records });
  assert.deepEqual(JSON.parse(await buildHerdCopy(store, herdId)).records, records);
});

test('a copy keeps deleted records and tables from a newer app', async () => {
  const records = [buildCow('1', { deleted: true }), buildRecord('pastureMoves', { acres: 40 })];
  const copiedFields = await (
    await openCopyAsNewUser(await openOwnerPhone({ records }))
  ).readRecords();
  for (const { id, fields } of records) assert.deepEqual(copiedFields[id], fields);
});

test('a removed member’s copy holds their unsent work', async () => {
  const phone = await openOwnerPhone();
  const cow = buildCow('101');
  await phone.saveRecords(cow);
  await phone.store.database.runTransaction((sql) => markHerdRemoved(sql, phone.herdId));
  assert.deepEqual(JSON.parse(await buildHerdCopy(phone.store, phone.herdId)).records, [cow]);
});

test('a copy carries no plan, owner or members', async () => {
  const phone = await openOwnerPhone();
  assert.doesNotMatch(await buildHerdCopy(phone.store, phone.herdId), /premier|owner|members/i);
});

test('a plan and an owner written into the file are ignored', async () => {
  const user = await testServer.addUser();
  const { settings } = JSON.parse(await buildCopyText());
  const herd = await uploadCopy(
    user,
    await buildCopyText({ settings: { ...settings, plan: 'premier', ownerId: createId() } }),
  );
  assert.deepEqual([herd.plan, herd.ownerId], ['basic', user.id]);
});

test('records above the new herd’s plan are readable and not editable', async () => {
  const bull = buildBull('B1');
  const copy = await openCopyAsNewUser(await openOwnerPhone({ records: [bull] }));
  assert.deepEqual((await copy.readRecords())[bull.id], bull.fields);
  await assert.rejects(copy.saveRecords({ ...bull, fields: { name: 'Duke' } }), {
    name: 'FeatureLockedError',
  });
});

test('a copy beside its original gets a name of its own', async () => {
  const { owner, store, herdId } = await openOwnerPhone();
  assert.equal(
    (await uploadCopy(owner, await buildHerdCopy(store, herdId))).name,
    'Willow Creek (copy)',
  );
});

test('repeating the call with one id returns the same herd', async () => {
  const user = await testServer.addUser();
  const text = await buildCopyText();
  const herd = await uploadCopy(user, text);
  assert.deepEqual(await uploadCopy(user, text, herd.id), herd);
});

test('another herd’s user cannot open a copy into an existing herd', async () => {
  const phone = await openOwnerPhone();
  const { owner: otherOwner } = await testServer.addHerd();
  const text = await buildCopyText({ records: [buildCow('1')] });
  await assert.rejects(uploadCopy(otherOwner, text, phone.herdId), { code: 'not_member' });
  await phone.syncHerds();
  assert.deepEqual(Object.keys(await phone.readRecords()), [phone.herdId]);
});

test('opening a copy needs a sign-in', async () => {
  await assert.rejects(createHttpApi(testServer.url).openHerdCopy({ id: createId(), file: '' }), {
    status: 401,
  });
});

const COW = buildCow('101');
const REFUSED_COPIES = [
  ['a CSV file', () => 'Tag\n101', /not a whole Calfside herd copy/],
  ['a truncated copy', async () => (await buildCopyText()).slice(0, -3), /not a whole/],
  ['a newer version', () => buildCopyText({ version: 2 }), /newer version/],
  ['a repeated id', () => buildCopyText({ records: [COW, COW] }), /record 2: its id is used twice/],
  [
    'an invalid record',
    () => buildCopyText({ records: [COW, buildCow(null)] }),
    /record 2: Tag is required/,
  ],
  [
    'a member row',
    () => buildCopyText({ records: [buildRecord('members', {})] }),
    /cannot be in a copy/,
  ],
  ['invalid settings', () => buildCopyText({ settings: {} }), /Herd name is required/],
  [
    'too many records',
    () => buildCopyText({ records: Array(MAX_HERD_COPY_RECORDS + 1).fill(0) }),
    /too large/,
  ],
];

for (const [description, buildText, message] of REFUSED_COPIES) {
  test(`opening refuses ${description} and makes no herd`, async () => {
    const id = createId();
    await assert.rejects(uploadCopy(await testServer.addUser(), await buildText(), id), {
      message,
    });
    assert.equal(
      (await testServer.pool.query('SELECT FROM herds WHERE id = $1', [id])).rowCount,
      0,
    );
  });
}
