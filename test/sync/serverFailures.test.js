import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { openNodePhone, syncInOrder } from '../support/nodePhone.js';
import { buildCalf, buildCow } from '../support/records.js';
import { readServerRecords, waitUntilPastLastReceipt } from '../support/serverHerd.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

const PHONE_COUNT = 50;
const EDITS_PER_PHONE = 4;

/** The processes are killed before their database is dropped. */
async function startServerProcesses(context, processCount) {
  const testServer = await startTestServer();
  const processes = await Promise.all(
    range(processCount).map(() => startServerProcess(testServer.environment)),
  );
  context.after(async () => {
    await Promise.all(processes.map(({ killProcess }) => killProcess()));
    await testServer.stop();
  });
  return { testServer, processes };
}

/** Stands for a load balancer: a call that gets no reply is repeated on `fallbackApi`. */
function createFailoverApi(api, fallbackApi, onFailover) {
  return Object.fromEntries(
    Object.keys(api).map((name) => [
      name,
      (...parameters) =>
        api[name](...parameters).catch((error) => {
          if (error.code !== 'unreachable') throw error;
          onFailover(name);
          return fallbackApi[name](...parameters);
        }),
    ]),
  );
}

test('50 phones on two processes, one killed mid-push: no change is lost or applied twice', async (context) => {
  const { testServer, processes } = await startServerProcesses(context, 2);
  const [killedApi, survivingApi] = processes.map(({ url }) => createHttpApi(url));
  const failedCallNames = [];
  const apis = [
    createFailoverApi(killedApi, survivingApi, (name) => failedCallNames.push(name)),
    survivingApi,
  ];
  const cows = range(PHONE_COUNT).map((index) => buildCow(String(index)));
  const { owner, herd } = await testServer.addHerd({ records: cows });
  const phones = await Promise.all(
    cows.map((cow, index) =>
      openNodePhone(testServer, { user: owner, herd, api: apis[index % 2] }),
    ),
  );

  // The kill follows a push that has committed and whose reply is then lost, while others run.
  const { pushChanges } = killedApi;
  context.mock
    .method(killedApi, 'pushChanges')
    .mock.mockImplementationOnce(async (...parameters) => {
      await pushChanges(...parameters);
      await processes[0].killProcess();
      return pushChanges(...parameters);
    }, PHONE_COUNT / 2);

  const savedNotes = [];
  await Promise.all(
    phones.map(async (phone, index) => {
      for (const editIndex of range(EDITS_PER_PHONE)) {
        const notes = `${index}:${editIndex}`;
        await phone.saveRecords(
          { ...cows[index], fields: { notes } },
          buildCalf(cows[index], { notes }),
        );
        savedNotes.push(notes);
        await phone.syncHerds();
      }
    }),
  );
  await Promise.all(phones.map((phone) => phone.syncHerds()));

  assert.ok(failedCallNames.includes('pushChanges'));
  const { rows: edits } = await testServer.pool.query('SELECT body FROM record_edits');
  assert.deepEqual(
    edits.map(({ body }) => JSON.parse(body).fields.notes).sort(),
    savedNotes.sort(),
  );
  const serverRecords = await readServerRecords(testServer.pool, herd.id);
  const calves = Object.values(serverRecords).filter((fields) => fields.damId);
  assert.deepEqual(calves.map((calf) => calf.notes).sort(), savedNotes);
  for (const phone of phones) assert.deepEqual(await phone.readRecords(), serverRecords);
});

test('after a restore from an older pg_dump, the phones put the missing records back', async (context) => {
  const testServer = await startTestServer();
  context.after(() => testServer.stop());
  const { pool, environment } = testServer;
  const [cow, soldCow] = [buildCow('101'), buildCow('102')];
  const { owner, herd } = await testServer.addHerd({ records: [cow, soldCow] });
  const helper = await testServer.addHelper(herd);
  const phones = await Promise.all(
    [helper, helper, owner].map((user) => openNodePhone(testServer, { user, herd })),
  );
  const [offlinePhone, helperPhone, ownerPhone] = phones;
  const dump = execFileSync('pg_dump', ['--clean', environment.DATABASE_URL]);

  const calf = buildCalf(cow);
  await helperPhone.saveRecords(calf, { ...soldCow, fields: { status: 'sold' } });
  await ownerPhone.saveRecords({ id: herd.id, table: 'herds', fields: { gestationDays: 290 } });
  await syncInOrder(helperPhone, ownerPhone);
  const expectedRecords = await readServerRecords(pool, herd.id);

  await waitUntilPastLastReceipt(pool, herd.id);
  execFileSync('psql', ['--set=ON_ERROR_STOP=1', environment.DATABASE_URL], { input: dump });
  assert.equal((await readServerRecords(pool, herd.id))[calf.id], undefined);

  // This phone needs no reset. Its push takes the latest receipt past those of the other two.
  const newCow = buildCow('103');
  await offlinePhone.saveRecords(newCow);
  expectedRecords[newCow.id] = newCow.fields;
  await syncInOrder(...phones, ...phones);

  assert.deepEqual(await readServerRecords(pool, herd.id), expectedRecords);
  for (const phone of phones) {
    assert.deepEqual(await phone.readRecords(), expectedRecords);
    assert.deepEqual(await phone.countActions(), { pendingCount: 0, refusedCount: 0 });
  }
});
