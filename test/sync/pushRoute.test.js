import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { createId } from '../../src/herd/ids.js';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES, MAX_RECORD_CHARACTERS } from '../../src/herd/limits.js';
import { encodePushBody } from '../../src/sync/requestBody.js';
import { buildBreeding, buildBull, buildCalf, buildCow, buildRecord } from '../support/records.js';
import {
  buildAction,
  buildCreateAction,
  buildEditAction,
  listStatuses,
  openHerdClient,
  signInClient,
} from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(() => testServer.stop());

const cow = buildCow('101');

const GATED_RECORDS = {
  bull: buildBull('B1'),
  recipId: buildCalf(cow, { recipId: createId() }),
  promotedCowId: buildCalf(cow, { promotedCowId: createId() }),
  healthEvent: buildRecord('healthEvents', { animalId: cow.id, date: '2025-04-01', type: 'other' }),
  group: buildRecord('breedingGroups', {
    name: 'North',
    bullId: createId(),
    start: '2025-05-01',
    end: '2025-07-01',
  }),
  groupId: buildBreeding(cow, { groupId: createId() }),
};

const ALLOWED_BY_PLAN = {
  basic: [],
  plus: ['bull', 'recipId', 'promotedCowId'],
  premier: Object.keys(GATED_RECORDS),
};

for (const [plan, allowedNames] of Object.entries(ALLOWED_BY_PLAN)) {
  for (const [kind, extraFields] of [
    ['create', {}],
    ['restored row', { stamps: {} }],
  ]) {
    test(`${plan} accepts a gated ${kind} only if the plan has it`, async () => {
      const { client } = await openHerdClient(testServer, { plan });
      for (const [name, record] of Object.entries(GATED_RECORDS)) {
        const [{ status }] = await client.pushActions(
          buildCreateAction({ ...record, ...extraFields }),
        );
        assert.equal(status, allowedNames.includes(name) ? 'accepted' : 'forbidden', name);
      }
    });
  }
}

test('after a downgrade a bull is read-only, and a calf with a recipient can be weighed', async () => {
  const { bull, recipId: calf } = GATED_RECORDS;
  const { client } = await openHerdClient(testServer, { plan: 'basic', records: [bull, calf] });
  const verdicts = await client.pushActions(
    buildEditAction(bull, { deleted: true }),
    buildEditAction(calf, { birthWeight: 80 }),
  );
  assert.deepEqual(listStatuses(verdicts), ['forbidden', 'accepted']);
});

test('only the owner changes the settings', async () => {
  const { herd, client } = await openHerdClient(testServer);
  const helperClient = await signInClient(testServer, await testServer.addHelper(herd), herd);
  const change = { id: herd.id, table: 'herds', fields: { gestationDays: 290 } };
  const restoredRow = { ...change, create: true, stamps: { gestationDays: Date.now() } };
  const verdicts = [
    ...(await helperClient.pushActions(buildAction([change]), buildAction([restoredRow]))),
    ...(await client.pushActions(buildAction([change]))),
  ];
  assert.deepEqual(listStatuses(verdicts), ['forbidden', 'forbidden', 'accepted']);
});

test('the plan, the owner and the members never change through a push', async () => {
  const { herd, owner, client } = await openHerdClient(testServer, { plan: 'basic' });
  const { since } = await client.pullPage();
  const herdRow = { id: herd.id, table: 'herds' };
  await client.pushActions(
    buildEditAction(herdRow, { plan: 'premier' }),
    buildEditAction(herdRow, { ownerId: createId() }),
    buildEditAction({ ...herdRow, table: 'futureRecords' }, { plan: 'premier' }),
    buildCreateAction({ ...herdRow, fields: { plan: 'premier' }, stamps: { plan: Date.now() } }),
    buildEditAction({ id: owner.id, table: 'members' }, { role: 'helper' }),
    buildCreateAction(buildRecord('members', { role: 'owner' })),
  );
  assert.deepEqual((await client.pullPage({ since })).records, []);
});

test('the same id in two herds is two rows', async () => {
  const { client } = await openHerdClient(testServer, { records: [cow] });
  const { client: otherClient } = await openHerdClient(testServer, { records: [cow] });
  await otherClient.pushActions(buildEditAction(cow, { tag: '999' }));
  assert.equal((await client.pullRow(cow.id)).fields.tag, '101');
});

const MALFORMED_CHANGES = {
  'an id that is not a UUID': { id: 'cow\0' },
  'an id that is not text': { id: [cow.id] },
  'a NUL in the table name': { table: 'cows\0' },
  'no fields': { fields: null },
  'a lone surrogate in a field name': { fields: { tag: '1', '\ud800': 1 } },
  'a negative updatedAt': { updatedAt: -1 },
  'a fractional updatedAt': { updatedAt: 1.5 },
  'a stamp that is not a number': { stamps: { tag: 'now' } },
  'a deeply nested value': {
    fields: { tag: '1', tree: JSON.parse('['.repeat(1200) + ']'.repeat(1200)) },
  },
  'notes over the length limit': { fields: { tag: '1', notes: 'x'.repeat(4001) } },
};

for (const [description, overrides] of Object.entries(MALFORMED_CHANGES)) {
  test(`a change with ${description} is invalid and holds up no other`, async () => {
    const { client } = await openHerdClient(testServer);
    const verdicts = await client.pushActions(
      buildCreateAction({ ...cow, ...overrides }),
      buildCreateAction(cow),
    );
    assert.deepEqual(listStatuses(verdicts), ['invalid', 'accepted']);
  });
}

test('edits cannot grow a record past the size limit', async () => {
  const { client } = await openHerdClient(testServer, { records: [cow] });
  const text = 'x'.repeat(MAX_RECORD_CHARACTERS / 2);
  const verdicts = await client.pushActions(
    buildEditAction(cow, { first: text }),
    buildEditAction(cow, { second: text }),
  );
  assert.deepEqual(listStatuses(verdicts), ['accepted', 'invalid']);
});

test('a batch of too many changes gets 400', async () => {
  const { client } = await openHerdClient(testServer);
  const action = buildCreateAction(...Array(MAX_PUSH_CHANGES + 1).fill(cow));
  await assert.rejects(client.pushActions(action), { status: 400 });
});

async function sendPushBody(body, headers) {
  const { owner } = await testServer.addHerd();
  return testServer.sendRequest('POST /sync/push', { user: owner, body, headers });
}

const OVERSIZED_PUSH = { changes: [], padding: 'x'.repeat(MAX_PUSH_BYTES) };
const GZIP_HEADERS = { 'content-type': 'application/json', 'content-encoding': 'gzip' };

test('a body over the size limit gets 413', async () => {
  assert.equal((await sendPushBody(OVERSIZED_PUSH)).status, 413);
});

test('a small gzip body that expands past the size limit gets 413', async () => {
  const body = gzipSync(JSON.stringify(OVERSIZED_PUSH));
  assert.equal((await sendPushBody(body, GZIP_HEADERS)).status, 413);
});

test('a compressed push is accepted without Content-Encoding, which Android drops', async () => {
  const changes = buildCreateAction(buildCow('101', { notes: 'x'.repeat(2000) }));
  const { data, headers } = encodePushBody({ changes });
  const reply = await sendPushBody(Buffer.from(data), { 'content-type': headers['Content-Type'] });
  assert.equal(reply.status, 200);
});

test('a truncated gzip body gets 400', async () => {
  const body = gzipSync(JSON.stringify({ changes: buildCreateAction(cow) })).subarray(0, -10);
  assert.equal((await sendPushBody(body, GZIP_HEADERS)).status, 400);
});

test('concurrent repeats of one action are applied once', async () => {
  const { client } = await openHerdClient(testServer);
  const action = buildCreateAction(cow);
  const verdicts = await Promise.all(Array.from({ length: 8 }, () => client.pushActions(action)));
  assert.equal(new Set(verdicts.flat().map((verdict) => verdict.receipt)).size, 1);
});

test('a long push applies every edit to a row that its first action creates', async () => {
  const { client } = await openHerdClient(testServer);
  const newCow = buildCow('101');
  const fields = Object.fromEntries(range(200).map((index) => [`field${index}`, index]));
  await client.pushActions(
    buildCreateAction(newCow),
    ...Object.entries(fields).map(([name, value]) => buildEditAction(newCow, { [name]: value })),
  );
  assert.deepEqual((await client.pullRow(newCow.id)).fields, { ...newCow.fields, ...fields });
});
