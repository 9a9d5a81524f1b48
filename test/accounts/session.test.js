import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { browserFiles } from '../../dev/browser/files.js';
import { openNodeDatabase } from '../../dev/nodeSqlite.js';
import { createId } from '../../src/herd/ids.js';
import { createSession } from '../../src/state/session.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { eraseHerd } from '../../src/store/herdErasure.js';
import { listAnimals } from '../../src/store/queries/animals.js';
import { createUnreachableError } from '../../src/sync/apiError.js';
import { loadCredentials } from '../../src/sync/credentials.js';
import { createHttpApi } from '../../src/sync/httpApi.js';
import { createMemorySecureStorage } from '../support/nodePhone.js';
import { buildCow } from '../support/records.js';
import { PASSWORD, startTestServer } from '../support/testServer.js';

const backend = await startTestServer();
after(backend.stop);

/** A session on database files of its own, signed in and synced with a herd that has cow 101. */
async function openSession(context) {
  const directory = await mkdtemp(join(tmpdir(), 'calfside-'));
  context.after(() => rm(directory, { recursive: true }));
  const secureStorage = createMemorySecureStorage();
  const crashErrors = [];
  const api = createHttpApi(backend.url);
  const session = createSession({
    api,
    openDatabase: (name) => openNodeDatabase(join(directory, name)),
    deleteDatabase: (name) => rm(join(directory, name)),
    files: browserFiles,
    secureStorage,
    crashReports: { recordError: (error) => crashErrors.push(error), setUserId() {} },
  });
  const { owner, herd } = await backend.addHerd({ records: [buildCow('101')] });
  await session.actions.signIn(await backend.signIn(owner));
  await session.actions.openNewHerd(herd);
  const { store, scheduler } = session.getState().account;
  await scheduler.requestSync();

  async function addUnsentCow() {
    context.mock.method(api, 'pushChanges', () => Promise.reject(createUnreachableError()));
    await store.runCommand(herd.id, saveCow, {
      id: createId(),
      values: { tag: '7', status: 'active' },
    });
    await scheduler.requestSync();
  }

  return {
    ...session,
    directory,
    secureStorage,
    crashErrors,
    owner,
    herd,
    store,
    scheduler,
    addUnsentCow,
  };
}

async function listCowTags(store, herd) {
  const cows = await store.runQuery(herd.id, listAnimals, { kind: 'cow', limit: 10 });
  return cows.map(({ tag }) => tag);
}

test('signing out keeps unsent work for the next sign-in', async (context) => {
  const { actions, getState, owner, herd, addUnsentCow } = await openSession(context);
  await addUnsentCow();
  await actions.signOut();
  await actions.signIn(await backend.signIn(owner));
  assert.equal(getState().outboxes[herd.id].pendingCount, 1);
});

test('signing in as another user shows none of the first user’s herds', async (context) => {
  const { actions, getState } = await openSession(context);
  await actions.signIn(await backend.signIn(await backend.addUser()));
  assert.deepEqual([getState().herds, getState().herdId], [[], null]);
});

test('signing out during a sync reports no crash', async (context) => {
  const { actions, scheduler, crashErrors } = await openSession(context);
  await Promise.all([scheduler.requestSync(), scheduler.requestSync(), actions.signOut()]);
  assert.deepEqual(crashErrors, []);
});

test('deleting the account erases its database and tokens from the phone', async (context) => {
  const { actions, directory, secureStorage } = await openSession(context);
  await actions.deleteAccount({ password: PASSWORD });
  assert.deepEqual([await readdir(directory), await loadCredentials(secureStorage)], [[], null]);
});

test('a refused account deletion erases nothing from the phone', async (context) => {
  const { actions, store, herd } = await openSession(context);
  await assert.rejects(actions.deleteAccount({ password: 'wrong' }), { code: 'wrong_password' });
  assert.deepEqual(await listCowTags(store, herd), ['101']);
});

test('an erased herd leaves no rows for the next herd to inherit', async (context) => {
  const { actions, store, scheduler, owner, herd } = await openSession(context);
  assert.deepEqual(await listCowTags(store, herd), ['101']);
  await eraseHerd(store, herd.id);
  const { herd: nextHerd } = await backend.addHerd({ owner, records: [buildCow('202')] });
  await actions.openNewHerd(nextHerd);
  await scheduler.requestSync();
  assert.deepEqual(await listCowTags(store, nextHerd), ['202']);
});

test('a herd with unsent work cannot be erased', async (context) => {
  const { store, herd, addUnsentCow } = await openSession(context);
  await addUnsentCow();
  await assert.rejects(eraseHerd(store, herd.id), { message: /never sent/ });
  assert.deepEqual(await listCowTags(store, herd), ['7', '101']);
});

test('another user of the phone sees none of the first user’s exported files', async (context) => {
  const { actions } = await openSession(context);
  await browserFiles.saveFile('calves.csv', 'Calf tag');
  await actions.signIn(await backend.signIn(await backend.addUser()));
  assert.deepEqual(await browserFiles.listSavedFiles(), []);
});
