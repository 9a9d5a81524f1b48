import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { createLocalHerd } from '../../dev/localHerd.js';
import { openNodeDatabase } from '../../dev/nodeSqlite.js';
import { createId } from '../../src/herd/ids.js';
import { MAX_ACTION_CHANGES } from '../../src/herd/limits.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { countActions } from '../../src/store/outbox.js';
import { countAnimals, listAnimals } from '../../src/store/queries/animals.js';
import { getRecord } from '../../src/store/queries/records.js';
import { openStore } from '../../src/store/store.js';
import { buildCow } from '../support/records.js';

async function countPendingActions({ sql, herdKey }) {
  return (await countActions(sql, herdKey)).pendingCount;
}

async function listCowTags(tags, filters) {
  const herd = await createLocalHerd({ records: tags.map((tag) => buildCow(tag)) });
  return (await herd.runQuery(listAnimals, { kind: 'cow', ...filters })).map((cow) => cow.tag);
}

test('a write that fails part-way leaves neither a record nor an outbox entry', async () => {
  const herd = await createLocalHerd();
  await herd.store.database.runTransaction((sql) =>
    sql.execAsync(
      "CREATE TRIGGER fail BEFORE INSERT ON records BEGIN SELECT raise(ABORT, 'disk full'); END",
    ),
  );
  await assert.rejects(
    herd.runCommand(saveCow, { id: createId(), values: { tag: '1' } }),
    /disk full/,
  );
  assert.equal(await herd.runQuery(countAnimals, { kind: 'cow' }), 0);
  assert.equal(await herd.runQuery(countPendingActions), 0);
});

test('a refused command does not roll back a concurrent one', async () => {
  const herd = await createLocalHerd();
  const outcomes = await Promise.allSettled(
    ['', '1', ''].map((tag) => herd.runCommand(saveCow, { id: createId(), values: { tag } })),
  );
  assert.deepEqual(
    outcomes.map((outcome) => outcome.status),
    ['rejected', 'fulfilled', 'rejected'],
  );
  assert.equal(await herd.runQuery(countAnimals, { kind: 'cow' }), 1);
});

test('a save that changes nothing queues nothing', async () => {
  const cow = buildCow('1');
  const herd = await createLocalHerd({ records: [cow] });
  await herd.runCommand(saveCow, { id: cow.id, values: { tag: ' 1 ', name: '' } });
  assert.equal(await herd.runQuery(countPendingActions), 0);
});

test('a large command is queued as several small actions', async () => {
  const herd = await createLocalHerd();
  await herd.runCommand((context) => {
    context.startAction('Add cows');
    for (const index of range(MAX_ACTION_CHANGES + 1))
      context.saveRecord('cows', createId(), { tag: String(index) });
  });
  assert.equal(await herd.runQuery(countPendingActions), 2);
});

test('text that looks like SQL or JSON is stored as typed', async () => {
  const herd = await createLocalHerd();
  const id = createId();
  const values = {
    tag: '{"a":1}',
    notes: `'); DROP TABLE records; -- "Niña" \\u0000 🐄\nline two`,
  };
  await herd.runCommand(saveCow, { id, values });
  const { tag, notes } = await herd.runQuery(getRecord, { id });
  assert.deepEqual({ tag, notes }, values);
});

test('a database from a newer app version is refused', async () => {
  const connection = openNodeDatabase();
  await connection.execAsync('PRAGMA user_version = 999');
  await assert.rejects(openStore(connection, { userId: createId() }), /version 999 is newer/);
});

test('animals are listed in natural tag order', async () => {
  assert.deepEqual(await listCowTags(['10A', 'b1', '10', '2', '007']), [
    '2',
    '007',
    '10',
    '10A',
    'b1',
  ]);
});

test('a search lists the exact tag, then prefixes, then other matches', async () => {
  assert.deepEqual(await listCowTags(['120', '201', '20', '3'], { search: '20' }), [
    '20',
    '201',
    '120',
  ]);
});

test('SQL wildcards in a search match only themselves', async () => {
  assert.deepEqual(await listCowTags(['1%', '12'], { search: '%' }), ['1%']);
});

test('preparing for a save changes no record and queues no action', async () => {
  const herd = await createLocalHerd();
  await herd.runCommand(saveCow, { id: createId(), values: { tag: '101' } });
  const readTables = ({ sql }) =>
    Promise.all(
      ['records', 'pulled_rows', 'outbox', 'animals'].map((name) =>
        sql.getAllAsync(`SELECT * FROM ${name}`),
      ),
    );
  const expectedTables = await herd.runQuery(readTables);
  await herd.store.prepareForSave(herd.herdId);
  assert.deepEqual(await herd.runQuery(readTables), expectedTables);
});
