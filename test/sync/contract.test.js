import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { createMemoryServer } from '../support/memoryServer.js';
import { buildBull, buildCalf, buildCow, buildRecord } from '../support/records.js';
import {
  buildCreateAction,
  buildEditAction,
  createSyncClient,
  listStatuses,
} from '../support/syncClient.js';
import { PASSWORD, startTestServer } from '../support/testServer.js';

const YEAR_MS = 365 * 86_400_000;

function defineContractTests(server, api) {
  async function logIn({ email }, herdId) {
    return createSyncClient(api, await api.logIn({ email, password: PASSWORD }), herdId);
  }

  async function openHerdWithCow(options) {
    const { owner, herd } = await server.addHerd(options);
    const client = await logIn(owner, herd.id);
    const cow = buildCow('101');
    const [{ receipt }] = await client.pushActions(buildCreateAction(cow));
    return { owner, herd, client, cow, receipt };
  }

  test('a wrong password gets 401', async () => {
    const { email } = await server.addUser();
    await assert.rejects(api.logIn({ email, password: 'wrong password' }), { status: 401 });
  });

  for (const [name, parameters] of [
    ['pushChanges', { changes: [] }],
    ['pullRecords', {}],
  ]) {
    test(`${name} without a token gets 401`, async () => {
      await assert.rejects(api[name](parameters), { status: 401 });
    });

    test(`${name} by another herd's user gets not_member`, async () => {
      const [{ herd }, { owner: outsider }] = [await server.addHerd(), await server.addHerd()];
      const client = await logIn(outsider, herd.id);
      await assert.rejects(client.callApi(name, { ...parameters, lastReceipt: 1 }), {
        status: 403,
        code: 'not_member',
      });
    });

    test(`${name} with a lastReceipt that was never issued gets reset`, async () => {
      const { client, receipt } = await openHerdWithCow();
      await client.callApi(name, { ...parameters, lastReceipt: receipt });
      for (const lastReceipt of [1, receipt + 1]) {
        await assert.rejects(client.callApi(name, { ...parameters, lastReceipt }), {
          status: 409,
          code: 'reset',
        });
      }
    });

    test(`${name} needs herdId only from a user with several herds`, async () => {
      const { owner } = await server.addHerd();
      const client = await logIn(owner);
      await client.callApi(name, parameters);
      await server.addHerd({ owner });
      await assert.rejects(client.callApi(name, parameters), { code: 'herd_required' });
    });
  }

  test('a helper pulls the whole row that the owner edited', async () => {
    const { owner, herd, client, cow } = await openHerdWithCow();
    const edit = buildEditAction(cow, { deleted: true }, Date.now() + YEAR_MS);
    const [{ stamp, receipt }] = await client.pushActions(edit);
    const helperClient = await logIn(await server.addHelper(herd), herd.id);
    assert.deepEqual(await helperClient.pullRow(cow.id), {
      ...cow,
      fields: { ...cow.fields, deleted: true },
      stamps: { deleted: stamp },
      updatedAt: stamp,
      updatedBy: owner.id,
      receipt,
    });
  });

  test('each field keeps the edit with the greatest updatedAt, in any order', async () => {
    const { client, cow } = await openHerdWithCow();
    await client.pushActions(
      buildEditAction(cow, { name: 'later' }, 2000),
      buildEditAction(cow, { name: 'earlier', notes: 'earlier' }, 1000),
    );
    const { fields } = await client.pullRow(cow.id);
    assert.deepEqual([fields.name, fields.notes], ['later', 'earlier']);
  });

  test('a stamp is at most its receipt', async () => {
    const { client, cow } = await openHerdWithCow();
    const [verdict] = await client.pushActions(
      buildEditAction(cow, { name: 'fast' }, Date.now() + YEAR_MS),
    );
    assert.ok(verdict.stamp <= verdict.receipt);
  });

  test('a second create fills only absent fields', async () => {
    const { client, cow } = await openHerdWithCow();
    await client.pushActions(buildCreateAction({ ...cow, fields: { tag: '999', name: 'added' } }));
    assert.deepEqual((await client.pullRow(cow.id)).fields, { ...cow.fields, name: 'added' });
  });

  test('a repeated action gets the same verdict and writes nothing', async () => {
    const { client, cow } = await openHerdWithCow();
    const action = buildEditAction(cow, { name: 'once' });
    const verdicts = await client.pushActions(action);
    assert.deepEqual(await client.pushActions(action), verdicts);
    assert.equal((await client.pullRow(cow.id)).receipt, verdicts[0].receipt);
  });

  test('each action gets its own verdict', async () => {
    const { client, cow } = await openHerdWithCow({ plan: 'basic' });
    const verdicts = await client.pushActions(
      buildCreateAction(buildBull('B1')),
      buildCreateAction(buildCalf(cow, { birthWeight: -1 })),
      buildEditAction(buildCow('102'), { name: 'absent' }),
      buildCreateAction(buildCalf(cow)),
    );
    assert.deepEqual(listStatuses(verdicts), ['forbidden', 'invalid', 'missing', 'accepted']);
  });

  test('a refused action writes none of its changes', async () => {
    const { client, cow } = await openHerdWithCow({ plan: 'basic' });
    const calf = buildCalf(cow);
    await client.pushActions(buildCreateAction(calf, buildBull('B1')));
    assert.equal(await client.pullRow(calf.id), undefined);
  });

  test('neither a repeated tag nor an unknown dam is refused', async () => {
    const { client } = await openHerdWithCow();
    const verdicts = await client.pushActions(
      buildCreateAction(buildCow('101'), buildCalf(buildCow('102'))),
    );
    assert.deepEqual(listStatuses(verdicts), ['accepted']);
  });

  test('an unknown table is kept', async () => {
    const { client } = await openHerdWithCow();
    const record = buildRecord('futureRecords', { readings: [1, { unit: 'kg' }] });
    await client.pushActions(buildCreateAction(record));
    assert.deepEqual((await client.pullRow(record.id)).fields, record.fields);
  });

  test('a page can end inside an action, and the next page continues it', async () => {
    const { client, receipt } = await openHerdWithCow();
    const cows = ['1', '2', '3'].map((tag) => buildCow(tag));
    await client.pushActions(buildCreateAction(...cows));
    const firstPage = await client.pullPage({ since: receipt, limit: 2 });
    const lastPage = await client.pullPage({ since: firstPage.since, limit: 2 });
    assert.deepEqual(
      [firstPage, lastPage].map((page) => [
        page.records.map((row) => row.fields.tag),
        page.hasMore,
        page.remainingCount,
      ]),
      [
        [['1', '2'], true, 1],
        [['3'], false, 0],
      ],
    );
  });
}

const testServer = await startTestServer();
after(() => testServer.stop());
const memoryServer = createMemoryServer({ password: PASSWORD });

describe('sync contract: the real server', () =>
  defineContractTests(testServer, createHttpApi(testServer.url)));
describe('sync contract: the in-memory stand-in', () =>
  defineContractTests(memoryServer, memoryServer.api));
