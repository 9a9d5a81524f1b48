import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createId } from '../../src/herd/ids.js';
import { buildCow } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';

const backend = await startTestServer();
const { sendRequest } = backend;
after(backend.stop);

async function listHerds(user, server = backend) {
  return (await server.sendRequest('GET /herds', { user })).body.herds;
}

/** Sends `receipt` for a new Basic herd, and returns the reply and the plan stored afterwards. */
async function purchasePlan(server, receipt) {
  const { owner, herd } = await server.addHerd({ plan: 'basic' });
  const body = { receipt, plan: 'premier' };
  const reply = await server.sendRequest(`POST /herds/${herd.id}/purchases`, { user: owner, body });
  const [{ plan }] = await listHerds(owner, server);
  return { ...reply, storedPlan: plan };
}

function renameCow({ owner, herd }, cow, name, updatedAt) {
  const change = { actionId: createId(), id: cow.id, table: 'cows', fields: { name }, updatedAt };
  return sendRequest('POST /sync/push', {
    user: owner,
    body: { herdId: herd.id, changes: [change] },
  });
}

test('a new herd is on Basic and owned by its creator, whatever the request says', async () => {
  const user = await backend.addUser();
  const body = { name: ' Dry Fork ', defaultBreed: 'Angus', plan: 'premier', ownerId: createId() };
  const { herd } = (await sendRequest('POST /herds', { user, body })).body;
  assert.deepEqual(
    [herd.name, herd.defaultBreed, herd.plan, herd.ownerId, herd.gestationDays],
    ['Dry Fork', 'Angus', 'basic', user.id, 283],
  );
});

test('a repeated request with the same id creates one herd', async () => {
  const user = await backend.addUser();
  const options = { user, body: { id: createId(), name: 'Dry Fork' } };
  await Promise.all([sendRequest('POST /herds', options), sendRequest('POST /herds', options)]);
  assert.equal((await listHerds(user)).length, 1);
});

test('the id of an existing herd gives an outsider no access to it', async () => {
  const { herd } = await backend.addHerd();
  const user = await backend.addUser();
  const reply = await sendRequest('POST /herds', { user, body: { id: herd.id, name: 'Mine' } });
  assert.equal(reply.status, 403);
  assert.deepEqual(await listHerds(user), []);
});

test('a herd needs a name', async () => {
  const reply = await sendRequest('POST /herds', {
    user: await backend.addUser(),
    body: { name: ' ' },
  });
  assert.deepEqual(reply.body.fieldErrors, { name: 'Herd name is required' });
});

test('a purchase sets the plan of the receipt, not the one that the phone names', async () => {
  const { body, storedPlan } = await purchasePlan(backend, 'local:plus:1');
  assert.deepEqual([body, storedPlan], [{ plan: 'plus' }, 'plus']);
});

test('a refused receipt leaves the plan unchanged', async () => {
  const { body, storedPlan } = await purchasePlan(backend, 'forged:premier');
  assert.deepEqual([body.code, storedPlan], ['purchase_refused', 'basic']);
});

test('a server with no receipt checker refuses purchases', async (context) => {
  const server = await startTestServer({ receiptChecker: undefined });
  context.after(server.stop);
  const { body, storedPlan } = await purchasePlan(server, 'local:plus:1');
  assert.deepEqual([body.code, storedPlan], ['purchases_unavailable', 'basic']);
});

test('a receipt checker that fails gives a 503, whatever status its error has', async (context) => {
  const error = Object.assign(new Error('Store credentials rejected'), { statusCode: 401 });
  const receiptChecker = { checkReceipt: () => Promise.reject(error) };
  const server = await startTestServer({ receiptChecker, logger: false });
  context.after(server.stop);
  const { status, storedPlan } = await purchasePlan(server, 'local:plus:1');
  assert.deepEqual([status, storedPlan], [503, 'basic']);
});

test('history lists edits newest first, and marks one that lost a conflict', async () => {
  const cow = buildCow('101');
  const { owner, herd } = await backend.addHerd({ records: [cow] });
  await renameCow({ owner, herd }, cow, 'Later', 2000);
  await renameCow({ owner, herd }, cow, 'Earlier', 1000);
  const { body } = await sendRequest(`GET /herds/${herd.id}/history/${cow.id}`, { user: owner });
  assert.deepEqual(
    body.edits.map((edit) => [edit.userId, edit.fields.name, edit.lostFieldNames]),
    [
      [owner.id, 'Earlier', ['name']],
      [owner.id, 'Later', []],
    ],
  );
});

test('history does not reach a record of another herd', async () => {
  const cow = buildCow('101');
  await renameCow(await backend.addHerd({ records: [cow] }), cow, 'Private', 1000);
  const { owner, herd } = await backend.addHerd();
  const { body } = await sendRequest(`GET /herds/${herd.id}/history/${cow.id}`, { user: owner });
  assert.deepEqual(body, { edits: [] });
});
