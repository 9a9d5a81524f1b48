import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { delay, range } from 'es-toolkit';
import { createLocalHerd, storePulledHerd } from '../../dev/localHerd.js';
import { openNodeDatabase } from '../../dev/nodeSqlite.js';
import { createId } from '../../src/herd/ids.js';
import { saveCalf } from '../../src/store/commands/calvings.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { saveHerdSettings } from '../../src/store/commands/herdSettings.js';
import { getHerdState } from '../../src/store/herds.js';
import { enqueueActions } from '../../src/store/outbox.js';
import { getCalfDetail } from '../../src/store/queries/animalDetails.js';
import { countAnimals, getAnimal, listAnimals } from '../../src/store/queries/animals.js';
import { listHerdBreedings } from '../../src/store/queries/breedings.js';
import { getHomeSummary } from '../../src/store/queries/home.js';
import { getReport } from '../../src/store/queries/reports.js';
import { findOnlyAnimal } from '../../src/store/queries/search.js';
import { openStore } from '../../src/store/store.js';
import { buildBreeding, buildCalf, buildCow } from '../support/records.js';
import { waitUntil } from '../support/waitUntil.js';

const COW_COUNT = 1000;
// A rebuild takes the newest cows first, so it reaches this one last.
const OLDEST_COW = buildCow('A07', { electronicId: '840 003 123 456 789' });
const COWS = [OLDEST_COW, ...range(1, COW_COUNT).map((index) => buildCow(`C${index}`))];
const WEANING = { weanDate: '2025-09-22', weanWeight: 500 };
const CALF = buildCalf(OLDEST_COW, { tag: '501', ...WEANING });
const OTHER_CALVES = COWS.slice(-2).map((cow) =>
  buildCalf(cow, { tag: cow.fields.tag, ...WEANING }),
);
const BREEDING = buildBreeding(OLDEST_COW, { date: '2025-06-01' });
const RECORDS = [...COWS, CALF, ...OTHER_CALVES, BREEDING];
const TODAY = '2025-10-01';

/** Unlike a command, this refreshes no summary. */
function writeUncached({ store, herdId }, changes) {
  return store.database.runTransaction(async (sql) =>
    enqueueActions(sql, await getHerdState(sql, herdId), [{ label: 'Write', changes }], {
      time: store.getTime(),
      userId: store.userId,
    }),
  );
}

async function createUncachedHerd() {
  const herd = await createLocalHerd({ today: TODAY });
  await writeUncached(
    herd,
    RECORDS.map((record) => ({ ...record, create: true })),
  );
  return herd;
}

/** A cached herd in which `record` has just changed, along with every other cow. */
async function createOutdatedHerd(record, fields) {
  const herd = await createLocalHerd({ today: TODAY, records: RECORDS });
  const otherEdits = COWS.slice(1).map((cow) => ({ ...cow, fields: { pasture: 'North' } }));
  await writeUncached(herd, [{ ...record, fields }, ...otherEdits]);
  return herd;
}

/** An uncached herd whose cache writes fail as on a disk error, until `writeMock` is restored. */
async function createFailingHerd(context) {
  const connection = openNodeDatabase();
  const errors = [];
  const onError = (error) => errors.push(error);
  const store = await openStore(connection, { userId: createId(), onError });
  const herdId = await storePulledHerd(store, {});
  await writeUncached(
    { store, herdId },
    COWS.map((cow) => ({ ...cow, create: true })),
  );
  const { runAsync } = connection;
  const writeMock = context.mock.method(connection, 'runAsync', async (source, parameters) => {
    if (!source.startsWith('INSERT INTO animals')) return runAsync(source, parameters);
    connection.execSync('ROLLBACK');
    throw new Error('disk I/O error');
  }).mock;
  return { store, herdId, errors, writeMock };
}

function addCow(herd, tag) {
  return herd.runCommand(saveCow, { id: createId(), values: { tag } });
}

test('Home has no counts until a rebuild has finished', async () => {
  const herd = await createUncachedHerd();
  assert.equal((await herd.runQuery(getHomeSummary)).cowCount, undefined);
  await herd.store.waitForCompleteCache(herd.herdId);
  assert.equal((await herd.runQuery(getHomeSummary)).cowCount, COW_COUNT);
});

test('a rebuild reports its progress, and then null', async () => {
  const herd = await createUncachedHerd();
  const reports = [];
  herd.store.subscribe(({ rebuildProgress }) => reports.push(rebuildProgress));
  await herd.store.waitForCompleteCache(herd.herdId);
  assert.deepEqual(reports, [
    { refreshedCount: 0, totalCount: 0 },
    { refreshedCount: 0, totalCount: COW_COUNT },
    { refreshedCount: 800, totalCount: COW_COUNT },
    null,
  ]);
});

test('a report waits for the rebuild', async () => {
  const herd = await createUncachedHerd();
  const report = await herd.runQuery(getReport, { type: 'cow-ranking' });
  assert.equal(report.tables[0].rows.length, COW_COUNT);
});

test('a calf opens during a rebuild, without a ratio', async () => {
  const herd = await createUncachedHerd();
  const { calf, performance } = await herd.runQuery(getCalfDetail, { id: CALF.id });
  assert.deepEqual([calf.tag, performance.ratios.weaning], ['501', null]);
});

test('the tag of a cow that is not cached yet is refused', async () => {
  await assert.rejects(addCow(await createUncachedHerd(), 'a07'), /already used/);
});

test('a tag that differs only in zeros from that of an uncached cow is questioned', async () => {
  await assert.rejects(
    addCow(await createUncachedHerd(), 'A7'),
    (error) => error.question.key === 'similarTag',
  );
});

test('the tag of a calf that is not cached yet is questioned', async () => {
  const herd = await createUncachedHerd();
  const values = { damId: COWS[1].id, tag: '501', sex: 'bull', birthDate: '2025-03-05' };
  await assert.rejects(
    herd.runCommand(saveCalf, { id: createId(), values }),
    (error) => error.question.key === 'repeatedTag',
  );
});

test('a tag that only an outdated summary has is free', async () => {
  const herd = await createOutdatedHerd(OLDEST_COW, { tag: 'B1' });
  await assert.doesNotReject(addCow(herd, 'A07'));
});

test('an electronic id finds a cow that is not cached yet', async () => {
  const herd = await createUncachedHerd();
  const cow = await herd.runQuery(findOnlyAnimal, { text: '840003123456789' });
  assert.equal(cow.id, OLDEST_COW.id);
});

test('a list shows an edit that was saved during a rebuild', async () => {
  const herd = await createUncachedHerd();
  await herd.runCommand(saveCow, { id: OLDEST_COW.id, values: { name: 'Hazel' } });
  const cows = await herd.runQuery(listAnimals, { kind: 'cow', search: 'Hazel' });
  assert.equal(cows.length, 1);
});

test('a deleted breeding that is still cached is not listed', async () => {
  const herd = await createOutdatedHerd(BREEDING, { deleted: true });
  assert.deepEqual(await herd.runQuery(listHerdBreedings), []);
});

test('a cow has her new due date right after a gestation change', async () => {
  const herd = await createLocalHerd({ today: TODAY, records: RECORDS });
  await herd.runCommand(saveHerdSettings, { id: herd.herdId, values: { gestationDays: 280 } });
  const { dueSpans } = await herd.runQuery(getAnimal, { id: OLDEST_COW.id });
  assert.equal(dueSpans[0].lastDay, '2026-03-08');
});

test('a first download lists its cows, and keeps the cache incomplete until it ends', async () => {
  const herd = await createUncachedHerd();
  await herd.store.database.runTransaction((sql) =>
    sql.runAsync('UPDATE herds SET synced_at = NULL'),
  );
  herd.store.setDownloading(herd.herdId, true);
  await waitUntil(async () => (await herd.runQuery(countAnimals, { kind: 'cow' })) === COW_COUNT);
  assert.equal((await herd.runQuery(getHomeSummary)).cowCount, undefined);

  const completion = herd.store.waitForCompleteCache(herd.herdId);
  herd.store.setDownloading(herd.herdId, false);
  await completion;
  assert.equal((await herd.runQuery(getHomeSummary)).cowCount, COW_COUNT);
});

test('a failed rebuild is not restarted by the queries that its progress caused', async (context) => {
  const { store, herdId, errors } = await createFailingHerd(context);
  const queryHome = () => store.runQuery(herdId, getHomeSummary);
  store.subscribe(queryHome);
  await queryHome();
  await waitUntil(() => errors.length > 0);
  await delay(200);
  assert.equal(errors.length, 1);
});

test('a later query restarts a failed rebuild', async (context) => {
  const { store, herdId, writeMock } = await createFailingHerd(context);
  await assert.rejects(store.waitForCompleteCache(herdId), /disk I\/O error/);
  writeMock.restore();
  const laterTime = performance.now() + 60_000;
  context.mock.method(performance, 'now', () => laterTime);
  await store.waitForCompleteCache(herdId);
  assert.equal((await store.runQuery(herdId, getHomeSummary)).cowCount, COW_COUNT);
});

test('a rebuild leaves no write-ahead log for the next start to recover', async (context) => {
  const directory = mkdtempSync(join(tmpdir(), 'calfside-'));
  context.after(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'phone.db');
  const store = await openStore(openNodeDatabase(path), { userId: createId() });
  await storePulledHerd(store, { records: RECORDS });
  assert.equal(statSync(`${path}-wal`).size, 0);
  await store.database.close();
});
